import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { useShowToast } from '../../../components/Toast';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';

/** Calls `phone`, an area code and number, or opens its WhatsApp conversation. */
export function ContactButtons({ phone }) {
  const { t } = useTranslation('ownerSchedule');
  const { device } = useServices();
  const showToast = useShowToast();
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button };

  async function openUrl(url) {
    try {
      await device.openUrl(url);
    } catch {
      showToast({ icon: 'alert-circle-outline', message: t('contact.unavailable') });
    }
  }

  return (
    <View style={styles.row}>
      <Button
        {...buttonProps}
        icon="phone-outline"
        label={t('contact.call')}
        onPress={() => openUrl(`tel:+55${phone}`)}
      />
      <Button
        {...buttonProps}
        icon="whatsapp"
        label={t('contact.whatsApp')}
        onPress={() => openUrl(`https://wa.me/55${phone}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
