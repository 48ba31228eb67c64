import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetUnreadNotificationsQuery } from '../api';
import { createStyles, radii, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

/** The `action` of a `TabHeader`: opens the notifications and shows how many are unread. */
export function NotificationBell() {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useGetUnreadNotificationsQuery().data?.count ?? 0;

  return (
    <IconButton
      icon="bell-outline"
      label={count > 0 ? t('bell', { count }) : t('title')}
      onPress={() => navigation.navigate('Notifications')}
    >
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.2} numberOfLines={1}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
