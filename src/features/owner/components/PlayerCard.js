import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { formatPhone } from '../../../utils/identifiers';
import { ContactButtons } from './ContactButtons';

/** A player's name and the ways to contact them. A deleted account has neither. */
export function PlayerCard({ name, phone }) {
  const { t } = useTranslation('profile');
  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="headline">{name || t('deletedAccount')}</Text>
        {phone ? <Text color="textMuted">{formatPhone(phone)}</Text> : null}
      </View>
      {phone ? <ContactButtons phone={phone} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
