import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';

function LegalLink({ routeName, label }) {
  const navigation = useNavigation();
  return (
    <Touchable role="link" onPress={() => navigation.navigate(routeName)} style={styles.link}>
      <Text variant="caption" color="textMuted" style={styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The consent sentence. Its links are separate views, because inline text is too small to tap. */
export function LegalLinks() {
  const { t } = useTranslation('auth');
  return (
    <View style={styles.sentence}>
      <Text variant="caption" color="textMuted">
        {t('welcome.consent')}
      </Text>
      <View style={styles.links}>
        <LegalLink routeName="Terms" label={t('legal:terms.title')} />
        <Text variant="caption" color="textMuted">
          {t('welcome.consentConjunction')}
        </Text>
        <LegalLink routeName="PrivacyNotice" label={t('legal:privacy.title')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sentence: { alignItems: 'center' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    // The links' touch targets extend over the surrounding space.
    marginVertical: -spacing.md,
  },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
