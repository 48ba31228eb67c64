import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { FormTextField } from '../../../components/TextField';
import { useApiForm } from '../../../hooks/useApiForm';
import { StepHeading } from '../components/StepHeading';
import { useSendEmailCode } from '../useSendEmailCode';

const emailSchema = object({
  email: string()
    .trim()
    .lowercase()
    .max(254, 'errors:invalid_email')
    .email('errors:invalid_email')
    // yup accepts a domain without a dot.
    .matches(/@.+\./, 'errors:invalid_email'),
});

export function EmailScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const [sendEmailCode] = useSendEmailCode();
  const { form, submit, isSubmitting, requestError } = useApiForm({
    schema: emailSchema,
    defaultValues: { email: '' },
    sendRequest: ({ email }) => sendEmailCode(email),
    onSuccess: (_data, { email }) => navigation.navigate('Code', { email }),
  });

  return (
    <Screen
      header={<ScreenHeader />}
      offlineMessage={t('offlineMessage')}
      footer={
        <>
          <ErrorNotice error={requestError} />
          <Button label={t('email.submit')} isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <StepHeading title={t('email.title')}>{t('email.message')}</StepHeading>
      <FormTextField
        control={form.control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        icon="email-outline"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
