import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { api, useUpdateNotificationPreferencesMutation } from '../../../api';
import { ListGroup } from '../../../components/ListGroup';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { CardSkeletons } from '../../../components/Skeleton';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { useNotificationPreferences } from '../useNotificationPreferences';

const CATEGORY_ICONS = {
  player: 'calendar-check-outline',
  reminder: 'alarm',
  owner: 'stadium-outline',
};

export function NotificationSettingsScreen() {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const { query, categories } = useNotificationPreferences();
  const [updatePreferences, { isLoading, error }] = useUpdateNotificationPreferencesMutation();

  async function savePreferences(notificationPreferences) {
    const optimisticUpdate = dispatch(
      api.util.updateQueryData(
        'getNotificationPreferences',
        undefined,
        () => notificationPreferences,
      ),
    );
    const result = await updatePreferences({ notificationPreferences });
    if (result.error) {
      optimisticUpdate.undo();
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('notifications.title')} />}
      offlineMessage={t('offlineMessage')}
    >
      <QueryView query={query} skeleton={<CardSkeletons heights={[24, 160, 56]} />}>
        {preferences => (
          <>
            <Text color="textMuted">{t('notifications.message')}</Text>
            <ListGroup>
              {categories.map(category => (
                <SwitchRow
                  key={category}
                  icon={CATEGORY_ICONS[category]}
                  title={t(`notifications.${category}.title`)}
                  subtitle={t(`notifications.${category}.message`)}
                  isOn={preferences[category]}
                  isDisabled={isLoading}
                  onChange={isOn => savePreferences({ ...preferences, [category]: isOn })}
                />
              ))}
            </ListGroup>
            <ErrorNotice error={error} />
            <Notice message={t('notifications.listNote')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
