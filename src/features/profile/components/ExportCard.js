import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLazyExportDataQuery } from '../../../api';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorNotice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';

/** Downloads the user's data and opens it in the system's share sheet. */
export function ExportCard({ buttonVariant }) {
  const { t } = useTranslation('profile');
  const { share } = useServices();
  const [exportData] = useLazyExportDataQuery({ refetchOnFocus: false, refetchOnReconnect: false });
  const [isExporting, setIsExporting] = useState(false);
  const [error, setError] = useState();

  async function shareExport() {
    setError(undefined);
    setIsExporting(true);
    try {
      const json = JSON.stringify(await exportData().unwrap(), null, 2);
      await share.shareJsonFile({ name: t('export.fileName'), json });
    } catch (exportError) {
      setError(exportError);
    }
    setIsExporting(false);
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="subheading">
        {t('export.title')}
      </Text>
      <Text color="textMuted">{t('export.message')}</Text>
      <ErrorNotice error={error} />
      <Button
        isCompact
        variant={buttonVariant}
        icon="tray-arrow-down"
        label={t('export.submit')}
        isBusy={isExporting}
        onPress={shareExport}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
  button: { marginTop: spacing.xs },
});
