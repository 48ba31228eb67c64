import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useCreateSupportRequestMutation } from '../../../api';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorNotice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { FormTextField } from '../../../components/TextField';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { useApiForm } from '../../../hooks/useApiForm';
import { useServices } from '../../../services/ServicesContext';
import { QuestionList } from '../components/QuestionList';

const supportSchema = object({
  message: string()
    .trim()
    .required('profile:help.messageRequired')
    .max(4000, 'profile:help.messageTooLong'),
});

export function HelpScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const deviceDetails = useServices().device.getDetails();
  const [createSupportRequest, { isSuccess }] = useCreateSupportRequestMutation();
  const { form, submit, isSubmitting, requestError } = useApiForm({
    schema: supportSchema,
    defaultValues: { message: '' },
    sendRequest: ({ message }) =>
      createSupportRequest({ supportRequestInput: { message, ...deviceDetails } }),
  });
  const { isDirty } = form.formState;
  const header = <ScreenHeader title={t('help.title')} />;

  if (isSuccess) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="email-check-outline"
          title={t('help.sentTitle')}
          message={t('help.sentMessage')}
        >
          <Button label={t('help.done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      offlineMessage={t('help.offlineMessage')}
      footer={
        <>
          <ErrorNotice error={requestError} />
          <Button label={t('help.submit')} isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <Section title={t('help.questionsTitle')}>
        <QuestionList />
      </Section>
      <Section title={t('help.contactTitle')}>
        <FormTextField
          multiline
          control={form.control}
          name="message"
          label={t('help.messageLabel')}
          placeholder={t('help.messagePlaceholder')}
          hint={t('help.deviceDetails', deviceDetails)}
        />
      </Section>
      <UnsavedChangesGuard hasChanges={isDirty} />
    </Screen>
  );
}
