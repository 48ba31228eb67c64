import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '../../../components/FocusedStatusBar';
import { IconButton } from '../../../components/IconButton';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { createStyles, durations, sizes, spacing } from '../../../theme';
import { useVenueActions } from '../useVenueActions';

/** The height of a `ScreenHeader`. */
export const HEADER_HEIGHT = sizes.touchTarget + spacing.lg;

/** Back and share buttons over the photos, which become the compact header while `isCollapsed`. */
export const CollapsingHeader = memo(function CollapsingHeaderView({ venue, isCollapsed }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { shareVenue } = useVenueActions(venue);
  const shareButton = (
    <IconButton
      isFloating={!isCollapsed}
      icon="share-variant-outline"
      label={t('venue:share.open')}
      onPress={shareVenue}
    />
  );

  if (isCollapsed) {
    return (
      <Animated.View
        entering={FadeIn.duration(durations.short)}
        style={[styles.compact, { paddingTop: insets.top }]}
      >
        <ScreenHeader title={venue.name} action={shareButton} />
      </Animated.View>
    );
  }
  return (
    <View style={[styles.floating, { top: insets.top + spacing.sm }]}>
      <FocusedStatusBar barStyle="light-content" />
      <IconButton
        isFloating
        icon="arrow-left"
        label={t('actions.back')}
        onPress={() => navigation.goBack()}
      />
      {shareButton}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  compact: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    backgroundColor: colors.background,
  },
  floating: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
}));
