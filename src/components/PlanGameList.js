import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { formatDate, formatShortDate } from '../utils/datetime';
import { formatPrice } from '../utils/money';
import { formatDayAndMonth } from '../utils/plans';
import { Badge } from './Badge';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Above this font scale, a date with its month in full would wrap. */
const LONG_DATE_MAX_FONT_SCALE = 1.2;

const STATUS_BADGES = {
  paid: { tone: 'success', icon: 'check' },
  reserved: { tone: 'plan', icon: 'lock-outline' },
  skipped: { tone: 'neutral', icon: 'calendar-remove-outline' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

/**
 * A plan's dates: each with its price or, when there is `onPressBooking`, with its status.
 *
 * @param {object} props
 * @param {import('../utils/plans').Schemas['PlanGame'][]} props.games
 * @param {string[]} [props.laterSkippedDates]
 * @param {(bookingId: string) => void} [props.onPressBooking]
 */
export function PlanGameList({
  header,
  title,
  hint,
  games,
  laterSkippedDates = [],
  onPressBooking,
}) {
  const { t } = useTranslation('plans');
  const isDateShort = useWindowDimensions().fontScale > LONG_DATE_MAX_FONT_SCALE;
  const Row = onPressBooking ? StatusRow : PriceRow;
  return (
    <Card style={!onPressBooking && styles.priceCard}>
      {header}
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {games.map(game => (
        <Row
          key={game.date}
          game={game}
          dateText={
            isDateShort ? formatShortDate(game.date) : formatDate(game.date, t('formats.gameDate'))
          }
          onPressBooking={onPressBooking}
        />
      ))}
      {laterSkippedDates.length > 0 && (
        <Text variant="caption" color="warning">
          {t('games.laterSkipped', {
            count: laterSkippedDates.length,
            dates: laterSkippedDates.map(formatDayAndMonth).join('; '),
          })}
        </Text>
      )}
      {hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Card>
  );
}

function PriceRow({ game, dateText }) {
  return (
    <View accessible style={styles.row}>
      <Icon name="check-circle" size={20} color="success" />
      <Text style={styles.date}>{dateText}</Text>
      <Text color="textMuted">{formatPrice(game.priceCents)}</Text>
    </View>
  );
}

function StatusRow({ game: { date, status, bookingId }, dateText, onPressBooking }) {
  const { t } = useTranslation('plans');
  const statusText = t(`games.statuses.${status}`);
  const isScheduled = status === 'paid' || status === 'reserved';
  const content = (
    <>
      <Text color={isScheduled ? 'text' : 'textMuted'} style={styles.date}>
        {dateText}
      </Text>
      <Badge {...STATUS_BADGES[status]} label={statusText} style={styles.badge} />
    </>
  );

  if (!bookingId) {
    return (
      <View accessible style={[styles.row, styles.statusRow]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${formatDate(date, t('formats.gameDate'))}, ${statusText}`}
      onPress={() => onPressBooking(bookingId)}
      style={[styles.row, styles.statusRow]}
    >
      {content}
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  priceCard: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusRow: { minHeight: sizes.touchTarget },
  date: { flex: 1 },
  badge: { maxWidth: '50%' },
});
