import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { ChipRow } from '../../../components/ChipRow';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { AMENITY_ICONS } from '../../../utils/amenities';
import { formatDistance } from '../../../utils/geo';
import { useVenueActions } from '../useVenueActions';
import { PhotoCarousel } from './PhotoCarousel';

/** The distance from the top of the screen to the card. */
export const CARD_TOP = 264;
const CARD_OVERLAP = radii.sheet;
// With larger text, a word such as "Poliesportivo" would be wider than a narrow screen.
const MAX_NAME_FONT_SCALE = 1.3;

/** The photos under a card with the venue's name, address and amenities. */
export const VenueOverview = memo(function VenueOverviewView({ venue, distanceKm }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openDirections } = useVenueActions(venue);
  const locationParts = [
    venue.address,
    venue.district || venue.city,
    distanceKm !== undefined && formatDistance(distanceKm),
  ];

  return (
    <>
      <PhotoCarousel
        photoUrls={venue.photos}
        height={CARD_TOP + CARD_OVERLAP}
        bottomInset={CARD_OVERLAP}
      />
      <View style={styles.card}>
        <View style={styles.heading}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
            {venue.name}
          </Text>
          <Touchable onPress={openDirections} style={styles.location}>
            <Icon name="map-marker-outline" size={16} color="textMuted" />
            <Text variant="caption" color="textMuted" style={styles.address}>
              {locationParts.filter(Boolean).join(' · ')} ·{' '}
              <Text variant="captionStrong" color="accentText">
                {t('venue:directions.open')}
              </Text>
            </Text>
          </Touchable>
        </View>
        {venue.amenities.length > 0 && (
          <ChipRow isInsideGutter label={t('venue:amenities')}>
            {venue.amenities.map(amenity => (
              <Badge
                key={amenity}
                icon={AMENITY_ICONS[amenity]}
                label={t(`amenities.${amenity}`)}
              />
            ))}
          </ChipRow>
        )}
      </View>
    </>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    marginTop: -CARD_OVERLAP,
    padding: spacing.gutter,
    paddingBottom: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  heading: { gap: 2 },
  location: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  address: { flex: 1 },
}));
