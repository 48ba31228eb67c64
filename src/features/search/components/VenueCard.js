import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Photo } from '../../../components/Photo';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radii, spacing } from '../../../theme';
import { formatDistance } from '../../../utils/geo';
import { formatPrice } from '../../../utils/money';
import { formatSports } from '../../../utils/sports';

const PHOTO_SIZE = 104;
const SKELETON_COUNT = 4;

function VenueCardContent({ venue, isSelected, onOpen }) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  return (
    <Touchable onPress={() => onOpen(venue)} style={[styles.card, isSelected && styles.selected]}>
      <Photo url={venue.thumbnailUrl} size={PHOTO_SIZE} />
      <View style={styles.details}>
        <Text variant="subheading" numberOfLines={2}>
          {venue.name}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {formatDistance(venue.distanceKm)} · {formatSports(venue.sports)}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {venue.address}
        </Text>
        <Text variant="caption" color="textMuted" style={styles.price}>
          {t('card.pricePrefix')}{' '}
          <Text variant="subheading">{formatPrice(venue.minPriceCents)}</Text>
          {t('card.priceSuffix')}
        </Text>
      </View>
    </Touchable>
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
    marginHorizontal: spacing.gutter - 6,
    padding: 6,
    borderRadius: radii.card,
  },
  selected: { backgroundColor: colors.accentSoft },
  details: { flex: 1, justifyContent: 'center', gap: 2 },
  price: { marginTop: spacing.xs },
  skeletons: { gap: 0 },
  skeletonLines: { gap: 10 },
}));
