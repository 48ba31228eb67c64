import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Photo } from '../../../components/Photo';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radii, spacing } from '../../../theme';
import { formatDistance } from '../../../utils/geo';
import { formatPrice } from '../../../utils/money';
import { formatSports } from '../../../utils/sports';
import { FreeHourChips } from './FreeHourChips';

const PHOTO_SIZE = 108;
// On a narrow phone, a smaller photo leaves room for three free hours.
const NARROW_PHOTO_SIZE = 84;
const NARROW_WINDOW_WIDTH = 360;
// With larger text, a long word would not fit beside the photo.
const MAX_HEADING_FONT_SCALE = 1.5;
const SKELETON_COUNT = 4;

/** With a start time, `minPriceCents` is that time's price and not a lower bound. */
function Price({ venue, hasStartTime }) {
  const { t } = useTranslation('search');
  const totalCents = venue.nextFreeHours[0]?.totalCents;
  return (
    <Text variant="caption" color="textMuted">
      {!hasStartTime && `${t('card.pricePrefix')} `}
      <Text variant="subheading" maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}>
        {formatPrice(venue.minPriceCents)}
      </Text>
      {t('card.priceSuffix')}
      {hasStartTime &&
        totalCents > venue.minPriceCents &&
        ` · ${t('card.total', { total: formatPrice(totalCents) })}`}
    </Text>
  );
}

/**
 * @param {object} props
 * @param {string} props.baseDate The searched date, or else today.
 * @param {boolean} props.isStale Hides the free hours, which may have been taken since.
 * @param {(venue: object, freeHours?: object) => void} props.onOpen
 */
function VenueCardContent({ venue, baseDate, hasStartTime, isStale, isSelected, onOpen }) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const photoSize =
    useWindowDimensions().width < NARROW_WINDOW_WIDTH ? NARROW_PHOTO_SIZE : PHOTO_SIZE;
  const hasFreeHours = !isStale && venue.nextFreeHours.length > 0;
  const openVenue = () =>
    onOpen(venue, hasStartTime && hasFreeHours ? venue.nextFreeHours[0] : undefined);

  return (
    <View style={[styles.card, isSelected && styles.selected]}>
      <Pressable aria-hidden accessible={false} onPress={openVenue}>
        <Photo url={venue.thumbnailUrl} size={photoSize} />
      </Pressable>
      <View style={styles.details}>
        <Touchable onPress={openVenue} style={styles.summary}>
          <Text
            variant="subheading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          >
            {venue.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {formatDistance(venue.distanceKm)} · {formatSports(venue.sports)}
          </Text>
          <Price venue={venue} hasStartTime={hasStartTime} />
        </Touchable>
        {hasFreeHours ? (
          <FreeHourChips
            venue={venue}
            baseDate={baseDate}
            onSelect={hours => onOpen(venue, hours)}
          />
        ) : (
          <Text variant="caption" color="textMuted" style={styles.note}>
            {t(isStale ? 'card.stale' : 'card.noFreeHours')}
          </Text>
        )}
      </View>
    </View>
  );
}

export const VenueCard = memo(VenueCardContent);

export function VenueCardSkeletons() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.skeletons}>
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <View key={index} style={styles.card}>
          <Skeleton width={PHOTO_SIZE} height={PHOTO_SIZE} />
          <View style={[styles.details, styles.skeletonLines]}>
            <Skeleton width="80%" height={18} />
            <Skeleton width="60%" height={12} />
            <Skeleton width="50%" height={12} />
            <Skeleton width="40%" height={18} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.gutter - 7,
    padding: 5,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent },
  details: { flex: 1, justifyContent: 'space-between' },
  summary: { gap: 3 },
  note: { paddingVertical: spacing.xs },
  skeletons: { gap: 0 },
  skeletonLines: { gap: 10 },
}));
