import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useShowToast } from '../../../components/Toast';
import { useServices } from '../../../services/ServicesContext';
import { createStyles, radii, spacing, useTheme } from '../../../theme';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { WaitingIndicator } from './WaitingIndicator';

const QR_CODE_SIZE = 184;
const COMPACT_QR_CODE_SIZE = 156;
const STEP_KEYS = ['pix.copyStep', 'pix.pasteStep', 'pix.returnStep'];

/** The QR code, its text and the steps. Waits while the partner has not issued `pixCode`. */
export function PixInstructions({ pixCode }) {
  const { t } = useTranslation('checkout');
  const styles = useStyles();
  const { colors } = useTheme();
  const isShortWindow = useIsShortWindow();

  if (!pixCode) {
    return <WaitingIndicator message={t('pix.waiting')} />;
  }
  return (
    <>
      <View accessible role="img" aria-label={t('pix.qrCode')} style={styles.qrCode}>
        <QRCode
          value={pixCode}
          size={isShortWindow ? COMPACT_QR_CODE_SIZE : QR_CODE_SIZE}
          color={colors.qrForeground}
          backgroundColor={colors.qrBackground}
        />
      </View>
      <View style={styles.code}>
        <Text selectable variant="caption" color="textMuted" numberOfLines={1}>
          {pixCode}
        </Text>
      </View>
      <View style={styles.steps}>
        {STEP_KEYS.map((stepKey, index) => (
          <View key={stepKey} accessible style={styles.step}>
            <View style={styles.stepNumber}>
              <Text variant="label" color="accentText" maxFontSizeMultiplier={1.4}>
                {index + 1}
              </Text>
            </View>
            <Text style={styles.stepText}>{t(stepKey)}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

export function CopyPixCodeButton({ pixCode }) {
  const { t } = useTranslation('checkout');
  const { device } = useServices();
  const showToast = useShowToast();

  function copyCode() {
    device.copyText(pixCode);
    showToast({ message: t('pix.copied') });
  }

  return (
    <Button icon="content-copy" label={t('pix.copy')} isDisabled={!pixCode} onPress={copyCode} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  qrCode: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.qrBackground,
  },
  code: { padding: 14, borderRadius: radii.tile, backgroundColor: colors.surfaceMuted },
  steps: { gap: spacing.sm },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stepNumber: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentSoft,
  },
  stepText: { flex: 1 },
}));
