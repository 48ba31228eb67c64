import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../../components/Badge';
import { Icon } from '../../../../components/Icon';
import { Photo } from '../../../../components/Photo';
import { Touchable } from '../../../../components/Touchable';
import { createStyles, radii, spacing } from '../../../../theme';

/** The cover at full width, and the other photos in two columns. */
export function PhotoGrid({ listing: { venue, photos }, onPress }) {
  const { t } = useTranslation('ownerVenues');
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {photos.map(({ id, thumbnailUrl }, index) => {
        const isCover = index === 0;
        return (
          <Touchable
            key={id}
            aria-label={t(isCover ? 'photos.coverLabel' : 'photos.label', { number: index + 1 })}
            onPress={() => onPress(id)}
            style={[styles.cell, isCover && styles.coverCell]}
          >
            <Photo
              url={isCover ? venue.photos[0] : thumbnailUrl}
              style={[styles.photo, isCover && styles.cover]}
            >
              <Badge
                tone={isCover ? 'accent' : 'photo'}
                label={isCover ? t('photos.cover') : String(index + 1)}
                style={styles.badge}
              />
              <View style={styles.editMark}>
                <Icon name="dots-horizontal" size={20} color="onStrong" />
              </View>
            </Photo>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  coverCell: { width: '100%' },
  photo: { aspectRatio: 4 / 3, borderRadius: radii.button },
  cover: { aspectRatio: 16 / 9, borderRadius: radii.card },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  editMark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.photoScrim,
  },
}));
