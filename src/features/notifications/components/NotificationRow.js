import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { createStyles, radii, spacing } from '../../../theme';
import { parseVenueTime } from '../../../utils/datetime';

const ICONS_BY_LINK_ROOT = {
  bookings: 'calendar-check-outline',
  plans: 'repeat',
  classes: 'whistle-outline',
  enrollments: 'whistle-outline',
  owner: 'stadium-outline',
};

export function NotificationRow({ notification, serverTimeMs, onOpen }) {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { title, body, link, isRead, createdAt } = notification;
  // `serverTimeMs` advances once a minute, so it can precede a new notification.
  const age = parseVenueTime(createdAt).from(Math.max(serverTimeMs, Date.parse(createdAt)));

  return (
    <Card
      aria-label={[!isRead && t('unread'), title, body, age].filter(Boolean).join(', ')}
      onPress={() => onOpen(notification)}
      style={styles.card}
    >
      <View style={[styles.icon, !isRead && styles.unreadIcon]}>
        <Icon
          name={ICONS_BY_LINK_ROOT[link.split('/')[0]] ?? 'bell-outline'}
          size={20}
          color={isRead ? 'textMuted' : 'onAccent'}
        />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color={isRead ? 'textMuted' : 'text'}>
          {body}
        </Text>
        <Text variant="label" color="textMuted">
          {age}
        </Text>
      </View>
      {!isRead && <View style={styles.unreadDot} />}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: 14 },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  unreadIcon: { backgroundColor: colors.accent },
  texts: { flex: 1, gap: 2 },
  unreadDot: {
    width: spacing.sm,
    height: spacing.sm,
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
