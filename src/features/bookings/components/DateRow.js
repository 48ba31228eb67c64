import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { createStyles, radii, spacing } from '../../../theme';
import { formatDate, formatLongDate } from '../../../utils/datetime';

/** A date tile has no month, so a heading names that of `start` unless `previousStart` shares it. */
export function MonthSection({ start, previousStart, children }) {
  const { t } = useTranslation('bookings');
  const styles = useStyles();
  const formatMonth = time => formatDate(time, t('monthFormat'));
  const isNewMonth = !previousStart || formatMonth(previousStart) !== formatMonth(start);

  return (
    <View style={styles.section}>
      {isNewMonth && (
        <Text role="heading" variant="overline" color="textMuted">
          {formatMonth(start)}
        </Text>
      )}
      {children}
    </View>
  );
}

/** @param {{entry: import('../dateEntries').DateEntry}} props */
export function DateRow({ entry: { start, title, subtitle, badge, route } }) {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Card
      aria-label={[title, formatLongDate(start), subtitle, badge.label].join(', ')}
      onPress={() => navigation.navigate(route.name, route.params)}
      style={styles.card}
    >
      <View style={styles.dateTile}>
        <Text variant="label" color="textMuted">
          {formatDate(start, 'ddd')}
        </Text>
        <Text variant="headline">{formatDate(start, 'D')}</Text>
      </View>
      <View style={styles.texts}>
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
        <Badge {...badge} style={styles.badge} />
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { gap: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  dateTile: {
    minWidth: 56,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
}));
