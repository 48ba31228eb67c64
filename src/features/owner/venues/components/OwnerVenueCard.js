import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../../components/Badge';
import { Card } from '../../../../components/Card';
import { CourtIllustration } from '../../../../components/CourtIllustration';
import { Photo } from '../../../../components/Photo';
import { Text } from '../../../../components/Text';
import { createStyles, spacing } from '../../../../theme';

const STATUS_BADGES = {
  draft: { tone: 'photo' },
  live: { tone: 'success', icon: 'check' },
  paused: { tone: 'warning', icon: 'pause' },
};

/** A venue's cover, status, name and address. `children` go below the address. */
export function OwnerVenueCard({ venue, children, ...cardProps }) {
  const { t } = useTranslation('ownerVenues');
  const styles = useStyles();
  return (
    <Card isFlush {...cardProps}>
      <Photo url={venue.photos[0]} style={styles.cover}>
        {venue.photos.length === 0 && (
          <View style={[StyleSheet.absoluteFill, styles.illustration]}>
            <CourtIllustration icon="camera-outline" />
          </View>
        )}
        <Badge
          label={t(`status.${venue.status}`)}
          style={styles.badge}
          {...STATUS_BADGES[venue.status]}
        />
      </Photo>
      <View style={styles.texts}>
        <Text variant="headline" numberOfLines={2}>
          {venue.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {venue.address} · {venue.city}
        </Text>
        {children}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: { aspectRatio: 2.2 },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  texts: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
