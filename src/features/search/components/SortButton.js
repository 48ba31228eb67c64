import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { OptionRow } from '../../../components/OptionCard';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';
import { SORT_OPTIONS } from '../filters';

export function SortButton({ sort, onChange }) {
  const { t } = useTranslation('search');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`sort.${sort}`);

  function selectSort(option) {
    setIsSheetOpen(false);
    onChange(option);
  }

  return (
    <>
      <Touchable
        aria-label={`${t('sort.title')}: ${label}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Text variant="captionStrong" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
        <Icon name="chevron-down" size={20} />
      </Touchable>
      {isSheetOpen && (
        <Sheet title={t('sort.title')} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" style={styles.options}>
            {SORT_OPTIONS.map(option => (
              <OptionRow
                key={option}
                title={t(`sort.${option}`)}
                isSelected={option === sort}
                onPress={() => selectSort(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 2 },
  options: { gap: spacing.sm },
});
