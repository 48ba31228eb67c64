import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { api, useRegisterPushTokenMutation } from '../../api';
import { useShowToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';
import { createLiveNotifications } from './liveNotifications';
import { useOpenNotification } from './useOpenNotification';

// The list shows every arrival, and a wallet payment is confirmed before Checkout has closed.
const SILENT_ROUTE_NAMES = ['Notifications', 'Checkout'];

/** A link ends with its subject's ID, which every screen about that subject has as a parameter. */
function isShownOnRoute({ link }, route) {
  const subjectId = link.split('/').pop();
  return (
    SILENT_ROUTE_NAMES.includes(route.name) || Object.values(route.params ?? {}).includes(subjectId)
  );
}

/** Registers the device for push, and shows each message as a toast that opens its link. */
export function usePushMessages() {
  const { t } = useTranslation('notifications');
  const dispatch = useDispatch();
  const { createPushService } = useServices();
  const navigationContainer = useContext(NavigationContainerRefContext);
  const showToast = useShowToast();
  const openNotification = useOpenNotification();
  const [registerPushToken] = useRegisterPushTokenMutation();
  // Live updates refetch only queries that have a subscriber.
  api.endpoints.getUnreadNotifications.useQuerySubscription();

  const showMessage = useEffectEvent(message => {
    if (!isShownOnRoute(message, navigationContainer.getCurrentRoute())) {
      showToast({
        icon: 'bell-outline',
        title: `${message.title}.`,
        message: message.body,
        actionLabel: t('open'),
        onAction: () => openNotification(message),
      });
    }
  });

  useEffect(() => {
    let unsubscribe;

    async function startPushService() {
      const pushService = createPushService(createLiveNotifications(dispatch));
      unsubscribe = pushService.onMessage(message => showMessage(message));
      const token = await pushService.register();
      if (token) {
        registerPushToken({ pushTokenInput: { token } });
      }
    }

    // Push is optional: the screens, the notification list and e-mail carry the same news.
    startPushService().catch(() => {});
    return () => unsubscribe?.();
  }, [createPushService, dispatch, registerPushToken]);
}
