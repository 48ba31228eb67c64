import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Fade } from '../../../components/Fade';
import { Icon } from '../../../components/Icon';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { PendingPaymentBanner } from '../../../components/PendingPaymentBanner';
import { Text } from '../../../components/Text';
import { createStyles, radii, shadows, sizes, spacing } from '../../../theme';
import { SPORT_ICONS, SPORTS } from '../../../utils/sports';

const MAX_FONT_SCALE = 1.4;
// The fade keeps pins from competing with the status bar and the chips.
const FADE_OPACITIES = [1, 0.92, 0.75, 0];
const FADE_HEIGHT = 130;

/** Floats over the map: the searched area, the sport chips and the banners. */
export function SearchHeader({ areaName, filters, onChangeFilters, onLayout }) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View onLayout={onLayout} style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <Fade opacities={FADE_OPACITIES} height={insets.top + FADE_HEIGHT} style={styles.fade} />
      <View accessible style={styles.area}>
        <Icon name="map-marker-outline" />
        <View style={styles.areaTexts}>
          <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {areaName}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('area.radius', { radiusKm: filters.radiusKm })}
          </Text>
        </View>
      </View>
      <ChipRow isInsideGutter label={t('sports.label')}>
        <Chip
          label={t('sports.all')}
          isSelected={filters.sport === null}
          onPress={() => onChangeFilters({ sport: null })}
        />
        {SPORTS.map(sport => (
          <Chip
            key={sport}
            label={t(`common:sports.${sport}`)}
            icon={SPORT_ICONS[sport]}
            isSelected={filters.sport === sport}
            onPress={() => onChangeFilters({ sport })}
          />
        ))}
      </ChipRow>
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
  area: {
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
}));
