import { Image, ScrollView, useWindowDimensions, View } from 'react-native';

import welcomePhoto from '../../../../assets/images/welcome.jpg';
import { Fade } from '../../../components/Fade';
import { createStyles } from '../../../theme';

const PHOTO_ASPECT_RATIO = 1.5;
const PHOTO_HEIGHT_RATIO = 0.62;
// The ball's horizontal position, as a fraction of the photo's width and of the screen's.
const BALL_PHOTO_X = 0.275;
const BALL_SCREEN_X = 0.4;
const FADE_HEIGHT = 96;

/** A photo that fades into the background behind `children`, whatever their height. */
export function WelcomeBackdrop({ children }) {
  const styles = useStyles();
  const screen = useWindowDimensions();
  const height = Math.max(screen.height * PHOTO_HEIGHT_RATIO, screen.width);
  const width = height * PHOTO_ASPECT_RATIO;
  const left = screen.width * BALL_SCREEN_X - width * BALL_PHOTO_X;

  return (
    <View style={styles.backdrop}>
      <Image aria-hidden source={welcomePhoto} style={[styles.photo, { width, height, left }]} />
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <Fade opacities={[0.7, 0]} height={FADE_HEIGHT} />
        <View style={styles.spacer} />
        <Fade opacities={[0, 1]} height={FADE_HEIGHT} />
        <View style={styles.panel}>{children}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  photo: { position: 'absolute', top: 0 },
  scrollContent: { flexGrow: 1 },
  spacer: { flexGrow: 1 },
  // The overlap hides the seam that pixel rounding leaves under the fade.
  panel: { marginTop: -1, backgroundColor: colors.background },
}));
