import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Fade } from '../../../components/Fade';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { PendingPaymentBanner } from '../../../components/PendingPaymentBanner';
import { SportChips } from '../../../components/SportChips';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radii, shadows, sizes, spacing } from '../../../theme';
import { countFilters, formatFilterSummary } from '../filters';

const MAX_FONT_SCALE = 1.4;
// The fade keeps pins from competing with the status bar and the chips.
const FADE_OPACITIES = [1, 0.92, 0.75, 0];
const FADE_HEIGHT = 130;

/** Floats over the map: the searched area, the filters and the banners. */
export function SearchHeader({ areaName, criteria, onOpenPlaceSearch, onOpenFilters, onLayout }) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { area, filters, today, changeFilters } = criteria;
  const filterCount = countFilters(filters);
  const summary = formatFilterSummary(filters, area.radiusKm, today);

  return (
    <View onLayout={onLayout} style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <Fade opacities={FADE_OPACITIES} height={insets.top + FADE_HEIGHT} style={styles.fade} />
      <View style={styles.bar}>
        <Touchable
          aria-label={t('area.change', { areaName, summary })}
          onPress={onOpenPlaceSearch}
          style={styles.area}
        >
          <Icon name="magnify" />
          <View style={styles.areaTexts}>
            <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {areaName}
            </Text>
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {summary}
            </Text>
          </View>
        </Touchable>
        <IconButton
          isFloating
          icon="tune-variant"
          label={t('filters.open', { count: filterCount })}
          onPress={onOpenFilters}
          style={styles.filterButton}
        >
          {filterCount > 0 && (
            <View style={styles.filterCount}>
              <Text variant="label" color="onAccent" maxFontSizeMultiplier={1}>
                {filterCount}
              </Text>
            </View>
          )}
        </IconButton>
      </View>
      <SportChips
        isInsideGutter
        selectedSport={filters.sport}
        onSelect={sport => changeFilters({ sport })}
      />
      <OfflineBanner message={t('common:offline.savedData')} />
      <PendingPaymentBanner />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', top: 0, left: 0, right: 0 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  area: {
    flex: 1,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  areaTexts: { flex: 1 },
  filterButton: { width: sizes.field, height: sizes.field },
  filterCount: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
