import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, sizes, spacing, tones, useTheme } from '../theme';
import { getErrorMessage } from '../utils/errors';
import { Icon } from './Icon';
import { Text } from './Text';

/** A tinted message. `isAlert` also has the screen reader speak it when it appears. */
export function Notice({ message, tone = 'neutral', icon, isAlert = false, style, ...textProps }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  useAnnouncement(isAlert && message);

  return (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon ?? 'information-outline'} size={20} color={foreground} />
      <Text variant="captionStrong" color={foreground} style={styles.message} {...textProps}>
        {message}
      </Text>
    </View>
  );
}

/** Shows the message of a failed request, and nothing while `error` is undefined. */
export function ErrorNotice({ error, style }) {
  if (!error) {
    return null;
  }
  return (
    <Notice
      isAlert
      tone="danger"
      icon="alert-circle-outline"
      message={getErrorMessage(error)}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.tile,
  },
  message: { flex: 1 },
});
