import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetCurrentUserQuery, useUpdateProfileMutation } from '../../../api';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ErrorNotice } from '../../../components/Notice';
import { ProfileFields } from '../../../components/ProfileFields';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { CardSkeletons } from '../../../components/Skeleton';
import { useShowToast } from '../../../components/Toast';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { useApiForm } from '../../../hooks/useApiForm';
import { formatCpf, formatPhone } from '../../../utils/identifiers';
import { profileSchema } from '../../../utils/profileSchema';
import { maskCpf } from '../formatProfile';

function MaskedCpf({ cpf, onEdit }) {
  const { t } = useTranslation('profile');
  return (
    <ListGroup>
      <ListRow
        title={t('summary.cpf', { cpf: maskCpf(cpf) })}
        subtitle={t('auth:profileFields.cpfHint')}
        trailing={<Button variant="link" label={t('edit.changeCpf')} onPress={onEdit} />}
      />
    </ListGroup>
  );
}

function ProfileForm({ user }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [isCpfMasked, setIsCpfMasked] = useState(true);
  const [updateProfile, { isSuccess }] = useUpdateProfileMutation();
  const { form, submit, isSubmitting, requestError } = useApiForm({
    schema: profileSchema,
    defaultValues: { name: user.name, phone: formatPhone(user.phone), cpf: formatCpf(user.cpf) },
    sendRequest: profileInput => updateProfile({ profileInput }),
    onSuccess: () => showToast({ message: t('edit.saved') }),
  });
  const { isDirty } = form.formState;

  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  return (
    <Screen
      header={<ScreenHeader title={t('edit.title')} />}
      offlineMessage={t('offlineMessage')}
      footer={
        <>
          <ErrorNotice error={requestError} />
          <Button label={t('common:actions.save')} isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <ProfileFields form={form} hasCpfField={!isCpfMasked} onSubmit={submit} />
      {isCpfMasked && <MaskedCpf cpf={user.cpf} onEdit={() => setIsCpfMasked(false)} />}
      <ListGroup>
        <ListRow icon="email-outline" title={user.email} subtitle={t('edit.emailHint')} />
      </ListGroup>
      <UnsavedChangesGuard hasChanges={isDirty && !isSuccess} />
    </Screen>
  );
}

export function EditProfileScreen() {
  const { t } = useTranslation('profile');
  const query = useGetCurrentUserQuery();

  return query.currentData ? (
    <ProfileForm user={query.currentData} />
  ) : (
    <Screen header={<ScreenHeader title={t('edit.title')} />}>
      <QueryView query={query} skeleton={<CardSkeletons heights={[76, 100, 84, 64]} />} />
    </Screen>
  );
}
