import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { useNotificationPreferences } from '../useNotificationPreferences';

function getSummaryKey(preferences, categories) {
  if (categories.every(category => preferences[category])) {
    return 'all';
  }
  return categories.some(category => preferences[category]) ? 'some' : 'none';
}

export function NotificationsRow() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { query, categories } = useNotificationPreferences();

  return (
    <ListRow
      icon="bell-outline"
      title={t('notifications.title')}
      value={query.data && t(`notifications.summary.${getSummaryKey(query.data, categories)}`)}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
