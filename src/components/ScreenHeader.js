import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBackButton } from '../hooks/useBackButton';
import { sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

// A larger title would be cut to a few letters, and would change the header's height.
const TITLE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

/**
 * The header of a pushed screen: back button, centred title and an optional `action` element.
 * `onBack` replaces going back, for Android's back button too.
 */
export function ScreenHeader({ title, action, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useBackButton(onBack, useIsFocused() && Boolean(onBack));

  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-left"
        label={t('actions.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="subheading" align="center" {...TITLE_PROPS}>
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

/** The header of a tab: a large title and an optional `action` element. */
export function TabHeader({ title, action }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" {...TITLE_PROPS} style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});
