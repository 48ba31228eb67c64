import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { selectTheme, setTheme } from '../../../state/settingsSlice';
import { spacing } from '../../../theme';

const THEMES = ['system', 'light', 'dark'];

export function ThemeSelector() {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const selectedTheme = useSelector(selectTheme);

  return (
    <View style={styles.selector}>
      <Text role="heading" variant="overline" color="textMuted">
        {t('theme.title')}
      </Text>
      <SegmentedControl
        options={THEMES.map(theme => ({ value: theme, label: t(`theme.${theme}`) }))}
        value={selectedTheme}
        onChange={theme => dispatch(setTheme(theme))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { gap: spacing.sm },
});
