import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCreateTeacherMutation,
  useDeleteTeacherMutation,
  useUpdateTeacherMutation,
} from '../../../../api';
import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { ErrorNotice } from '../../../../components/Notice';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { FormTextField } from '../../../../components/TextField';
import { UnsavedChangesGuard } from '../../../../components/UnsavedChangesGuard';
import { useApiForm } from '../../../../hooks/useApiForm';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { SPORTS } from '../../../../utils/sports';
import { ChipField } from '../../components/ChipField';
import { useExitAfterSave } from '../../hooks/useExitAfterSave';
import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
import {
  createSportOption,
  MAX_BIO_LENGTH,
  MAX_TEACHER_NAME_LENGTH,
  teacherSchema,
} from '../forms';

/** Route parameters: `venueId`, and the `teacher` to edit or the `sport` that a new one starts with. */
export function TeacherEditorScreen({ route }) {
  const { venueId, teacher, sport } = route.params;
  const { t } = useTranslation('ownerClasses');
  const isOffline = useIsOffline();
  const [sendCreateRequest] = useCreateTeacherMutation();
  const createTeacher = useIdempotentRequest(sendCreateRequest);
  const [updateTeacher] = useUpdateTeacherMutation();
  const [isDeleting, setIsDeleting] = useState(false);
  const { isExiting, exitScreen } = useExitAfterSave();
  const { form, submit, isSubmitting, requestError } = useApiForm({
    schema: teacherSchema,
    defaultValues: {
      name: teacher?.name ?? '',
      sports: teacher?.sports ?? (sport ? [sport] : []),
      bio: teacher?.bio ?? '',
    },
    sendRequest: teacherInput =>
      teacher
        ? updateTeacher({ id: teacher.id, teacherInput })
        : createTeacher({ id: venueId, teacherInput }),
    onSuccess: () => exitScreen(t('teacher.saved')),
  });
  const { control } = form;

  return (
    <Screen
      header={<ScreenHeader title={t(teacher ? 'teacher.editTitle' : 'list.addTeacher')} />}
      offlineMessage={t('ownerVenues:offline')}
      footer={
        <>
          <ErrorNotice error={requestError} />
          <Button
            label={t('teacher.save')}
            isBusy={isSubmitting}
            isDisabled={isOffline}
            onPress={submit}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('teacher.name')}
        autoCapitalize="words"
        autoComplete="off"
        maxLength={MAX_TEACHER_NAME_LENGTH}
      />
      <ChipField
        isMultiple
        control={control}
        name="sports"
        label={t('teacher.sports')}
        options={SPORTS.map(createSportOption)}
      />
      <FormTextField
        multiline
        control={control}
        name="bio"
        label={t('teacher.bio')}
        hint={t('teacher.bioHint', { maxLength: MAX_BIO_LENGTH })}
        maxLength={MAX_BIO_LENGTH}
      />
      {teacher && (
        <Button
          variant="danger"
          label={t('teacher.delete')}
          isDisabled={isOffline}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {isDeleting && (
        <DeleteTeacherSheet
          teacher={teacher}
          onDeleted={() => exitScreen(t('teacher.deleted'))}
          onClose={() => setIsDeleting(false)}
        />
      )}
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isExiting} />
    </Screen>
  );
}

function DeleteTeacherSheet({ teacher, onDeleted, onClose }) {
  const { t } = useTranslation('ownerClasses');
  const [deleteTeacher, { isLoading, error }] = useDeleteTeacherMutation();

  async function confirmDeletion() {
    const result = await deleteTeacher({ id: teacher.id });
    if (!result.error) {
      onDeleted();
    }
  }

  return (
    <ConfirmSheet
      title={t('teacher.deleteTitle', { name: teacher.name })}
      message={t('teacher.deleteMessage')}
      confirmLabel={t('teacher.delete')}
      cancelLabel={t('common:actions.back')}
      isBusy={isLoading}
      error={error}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
