import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useCreateSessionMutation } from '../../../api';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useShowToast } from '../../../components/Toast';
import { startSession } from '../../../state/sessionSlice';
import { CODE_LENGTH, CodeInput } from '../components/CodeInput';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { StepHeading } from '../components/StepHeading';
import { getCodeErrorMessage, isCodeRefused, isNewCodeRequired } from '../codeErrors';

export function CodeScreen({ route }) {
  const { email, linkToken } = route.params;
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const inputRef = useRef(null);
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const [createSession, { isLoading, error, reset: clearError }] = useCreateSessionMutation();

  async function submitCode(completeCode) {
    const result = await createSession({ sessionInput: { email, code: completeCode, linkToken } });
    if (result.data) {
      dispatch(startSession(result.data));
    } else if (isCodeRefused(result.error)) {
      setCode('');
    }
  }

  function handleChange(nextCode) {
    // Ignoring edits keeps the keyboard open, which a read-only input would close.
    if (isLoading || nextCode === code) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  function handleCodeSent() {
    setResendCount(resendCount + 1);
    clearError();
    setCode('');
    inputRef.current?.focus();
    showToast({ message: t('code.resent') });
  }

  return (
    <Screen
      header={<ScreenHeader />}
      offlineMessage={t('offlineMessage')}
      footer={
        <>
          {!isCodeRefused(error) && <ErrorNotice error={error} />}
          <Button
            label={t('code.submit')}
            isBusy={isLoading}
            isDisabled={code.length < CODE_LENGTH}
            onPress={() => submitCode(code)}
          />
        </>
      }
    >
      <StepHeading title={t('code.title')}>
        {t(linkToken ? 'code.linkMessage' : 'code.message')}
        {'\n'}
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.4}>
          {email}
        </Text>
      </StepHeading>
      <CodeInput
        ref={inputRef}
        autoFocus
        label={t('code.label')}
        value={code}
        errorMessage={isCodeRefused(error) ? getCodeErrorMessage(error) : undefined}
        onChange={handleChange}
      />
      <Text variant="caption" color="textMuted">
        {t('code.hint')}
      </Text>
      <ResendCodeButton
        key={resendCount}
        email={email}
        isImmediate={isNewCodeRequired(error)}
        onSent={handleCodeSent}
      />
    </Screen>
  );
}
