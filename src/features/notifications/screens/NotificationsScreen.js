import { useTranslation } from 'react-i18next';

import { useGetUnreadNotificationsQuery, useMarkAllNotificationsReadMutation } from '../../../api';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ErrorNotice } from '../../../components/Notice';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { CardSkeletons } from '../../../components/Skeleton';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { createPagedEndpoint, usePagedList } from '../../../hooks/usePagedList';
import { useServerTime } from '../../../hooks/useServerTime';
import { NotificationRow } from '../components/NotificationRow';
import { useOpenNotification } from '../useOpenNotification';

const notificationPages = createPagedEndpoint('listNotificationPages', {
  getRequest: () => ({ url: '/notifications' }),
  tags: ['notifications'],
});

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const list = usePagedList(notificationPages);
  const hasUnread = useGetUnreadNotificationsQuery().data?.count > 0;
  const [markAllRead, { isLoading, error }] = useMarkAllNotificationsReadMutation();
  const openNotification = useOpenNotification();
  const serverTimeMs = useServerTime();
  const isOffline = useIsOffline();

  const markAllButton = hasUnread && (
    <IconButton
      icon="check-all"
      label={t('markAllRead')}
      isBusy={isLoading}
      isDisabled={isOffline}
      onPress={() => markAllRead()}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('title')} action={markAllButton} />}
    >
      <PagedList
        list={list}
        header={error ? <ErrorNotice error={error} /> : null}
        skeleton={<CardSkeletons heights={[104, 104, 104, 104]} />}
        empty={
          <EmptyState icon="bell-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
            <Button
              variant="secondary"
              label={t('openSettings')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          </EmptyState>
        }
        renderItem={({ item }) => (
          <NotificationRow
            notification={item}
            serverTimeMs={serverTimeMs}
            onOpen={openNotification}
          />
        )}
      />
    </Screen>
  );
}
