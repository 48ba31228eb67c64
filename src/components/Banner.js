import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// A banner is fixed above the content, which larger text would push off the screen.
const MAX_FONT_SCALE = 1.4;

/** A dark strip for a toast, or for a condition that affects the whole screen. */
export function Banner({ icon, title, message, actionLabel, onAction, onDismiss, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const textProps = { color: 'onStrong', maxFontSizeMultiplier: MAX_FONT_SCALE };
  useAnnouncement([title, message].filter(Boolean).join(' '));

  return (
    <View role="alert" style={[styles.banner, style]}>
      <View style={styles.content}>
        <Icon name={icon} size={19} color="onStrong" />
        <Text variant="caption" {...textProps} style={styles.message}>
          {title ? (
            <Text variant="captionStrong" {...textProps}>
              {title}{' '}
            </Text>
          ) : null}
          {message}
        </Text>
      </View>
      {onAction && (
        <Touchable onPress={onAction} style={styles.action}>
          <Text variant="captionStrong" {...textProps} style={styles.actionLabel}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <Touchable
          aria-label={t('actions.dismiss')}
          onPress={onDismiss}
          style={[styles.action, styles.dismiss]}
        >
          <Icon name="close" size={19} color="onStrongMuted" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.strong,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  dismiss: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
}));
