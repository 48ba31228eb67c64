import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCreateIdentityCheckLinkMutation } from '../../../../api';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { ErrorNotice } from '../../../../components/Notice';
import { Text } from '../../../../components/Text';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { useServices } from '../../../../services/ServicesContext';
import { spacing } from '../../../../theme';
import { ToneIcon } from '../../components/ToneIcon';

const APPEARANCES = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  identity_check: { tone: 'info', icon: 'face-recognition' },
  verified: { tone: 'success', icon: 'check' },
  rejected: { tone: 'danger', icon: 'alert-circle-outline' },
};

function IdentityCheckButton() {
  const { t } = useTranslation('ownerPayouts');
  const { device } = useServices();
  const isOffline = useIsOffline();
  const [createLink, { isLoading }] = useCreateIdentityCheckLinkMutation();
  const [error, setError] = useState();

  // The check needs the camera, which the system browser can ask for and an embedded page cannot.
  async function openIdentityCheck() {
    setError(undefined);
    try {
      const { url } = await createLink().unwrap();
      await device.openUrl(url);
    } catch (openError) {
      setError(openError);
    }
  }

  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('statuses.identity_check.action')}
        trailingIcon="open-in-new"
        isBusy={isLoading}
        isDisabled={isOffline}
        onPress={openIdentityCheck}
      />
    </>
  );
}

/** Explains the status of an existing account, and offers the action that the status calls for. */
export function AccountStatusCard({ status, onReplace }) {
  const { t } = useTranslation('ownerPayouts');
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <ToneIcon {...APPEARANCES[status]} />
        <Text role="heading" variant="subheading" style={styles.title}>
          {t(`statuses.${status}.title`)}
        </Text>
      </View>
      <Text color="textMuted">{t(`statuses.${status}.message`)}</Text>
      {status === 'identity_check' && <IdentityCheckButton />}
      {status === 'rejected' && (
        <Button label={t('statuses.rejected.action')} onPress={onReplace} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
