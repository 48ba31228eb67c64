import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { OptionRow } from '../../../components/OptionCard';
import { Sheet } from '../../../components/Sheet';
import { setLanguage } from '../../../state/settingsSlice';
import { spacing } from '../../../theme';

// Each name is in its own language, so that a user can leave one that they cannot read.
const LANGUAGE_NAMES = { pt: 'Português', en: 'English' };

export function LanguageRow() {
  const { t, i18n } = useTranslation('profile');
  const dispatch = useDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  function selectLanguage(language) {
    dispatch(setLanguage(language));
    closeSheet();
  }

  return (
    <>
      <ListRow
        icon="translate"
        title={t('language.title')}
        value={LANGUAGE_NAMES[i18n.language]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('language.title')} message={t('language.message')} onClose={closeSheet}>
          <View role="radiogroup" style={styles.options}>
            {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
              <OptionRow
                key={language}
                title={name}
                isSelected={language === i18n.language}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </View>
          <Button variant="secondary" label={t('common:actions.close')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
