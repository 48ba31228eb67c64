import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes } from '../../../theme';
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
          <ListGroup>
            {SORT_OPTIONS.map(option => (
              <ListRow
                key={option}
                role="radio"
                aria-checked={option === sort}
                title={t(`sort.${option}`)}
                trailing={<Icon name={option === sort ? 'check-circle' : 'circle-outline'} />}
                onPress={() => selectSort(option)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
