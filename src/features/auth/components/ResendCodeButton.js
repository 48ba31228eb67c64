import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/Notice';
import { useServerTime } from '../../../hooks/useServerTime';
import { formatCountdown } from '../../../utils/datetime';
import { useSendEmailCode } from '../useSendEmailCode';

const RESEND_DELAY_MS = 30000;
const TICK_INTERVAL_MS = 1000;

/** Sends another code to `email`, after a delay from its mount that `isImmediate` skips. */
export function ResendCodeButton({ email, isImmediate, onSent }) {
  const { t } = useTranslation('auth');
  const [sendEmailCode, { isLoading, error }] = useSendEmailCode();
  const nowMs = useServerTime(TICK_INTERVAL_MS);
  const [mountedAtMs] = useState(nowMs);
  const remainingMs = isImmediate ? 0 : mountedAtMs + RESEND_DELAY_MS - nowMs;
  const isWaiting = remainingMs > 0;

  async function resendCode() {
    const result = await sendEmailCode(email);
    if (!result.error) {
      onSent();
    }
  }

  return (
    <>
      <Button
        variant="link"
        icon="refresh"
        label={
          isWaiting
            ? t('code.resendCountdown', { countdown: formatCountdown(remainingMs) })
            : t('code.resend')
        }
        isBusy={isLoading}
        isDisabled={isWaiting}
        onPress={resendCode}
      />
      <ErrorNotice error={error} />
    </>
  );
}
