import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCreateClassMutation,
  useGetVenueQuery,
  useListTeachersQuery,
  useUpdateClassMutation,
} from '../../../../api';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { ErrorNotice, Notice } from '../../../../components/Notice';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { UnsavedChangesGuard } from '../../../../components/UnsavedChangesGuard';
import { useApiForm } from '../../../../hooks/useApiForm';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { CommitmentsSheet } from '../../components/CommitmentsSheet';
import { PendingScreen } from '../../components/PendingScreen';
import { useExitAfterSave } from '../../hooks/useExitAfterSave';
import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
import { PhotoField } from '../components/PhotoField';
import { ScheduleAndPriceFields } from '../components/ScheduleAndPriceFields';
import { SportFields } from '../components/SportFields';
import { classSchema, createClassValues } from '../forms';

/** Route parameters: `venueId`, and the `classGroup` to edit, if any. */
export function ClassEditorScreen({ navigation, route }) {
  const { venueId, classGroup } = route.params;
  const { t } = useTranslation('ownerClasses');
  const venueQuery = useGetVenueQuery({ id: venueId });
  const teachersQuery = useListTeachersQuery({ id: venueId });
  const [venue, teachers] = [venueQuery.currentData, teachersQuery.currentData];
  const header = <ScreenHeader title={t(classGroup ? 'editor.editTitle' : 'list.addClass')} />;

  if (!venue || !teachers) {
    return (
      <PendingScreen
        query={venue ? teachersQuery : venueQuery}
        header={header}
        skeletonHeights={[70, 70, 70, 70, 140]}
      />
    );
  }
  if (venue.courts.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="plus"
          title={t('editor.noCourtsTitle')}
          message={t('editor.noCourtsMessage')}
        >
          <Button
            label={t('editor.addCourt')}
            onPress={() => navigation.navigate('CourtEditor', { venueId })}
          />
        </EmptyState>
      </Screen>
    );
  }
  return <ClassForm header={header} venue={venue} teachers={teachers} classGroup={classGroup} />;
}

function ClassForm({ header, venue, teachers, classGroup }) {
  const { t } = useTranslation('ownerClasses');
  const isOffline = useIsOffline();
  const [sendCreateRequest] = useCreateClassMutation();
  const createClass = useIdempotentRequest(sendCreateRequest);
  const [updateClass] = useUpdateClassMutation();
  const [conflicts, setConflicts] = useState();
  const { isExiting, exitScreen } = useExitAfterSave();
  const { form, submit, isSubmitting, requestError } = useApiForm({
    schema: classSchema,
    defaultValues: createClassValues(classGroup, venue),
    sendRequest: saveClass,
    onSuccess: () => exitScreen(t('editor.saved')),
  });
  const { submitCount, errors, isDirty } = form.formState;
  const hasRefusedFields = submitCount > 0 && Object.keys(errors).length > 0;

  async function saveClass(classInput) {
    const result = await (classGroup
      ? updateClass({ id: classGroup.id, classInput })
      : createClass({ id: venue.id, classInput }));
    setConflicts(result.error?.conflicts);
    return result;
  }

  return (
    <Screen
      header={header}
      offlineMessage={t('ownerVenues:offline')}
      footer={
        <>
          <ErrorNotice error={requestError} />
          {/* The field with the error may be scrolled out of view. */}
          {hasRefusedFields && (
            <Notice
              tone="danger"
              icon="alert-circle-outline"
              message={t('editor.errors.summary')}
            />
          )}
          <Button
            label={t('editor.save')}
            isBusy={isSubmitting}
            isDisabled={isOffline}
            onPress={submit}
          />
        </>
      }
    >
      {classGroup?.enrolledCount > 0 && <Notice tone="info" message={t('editor.playersNotice')} />}
      <SportFields form={form} venue={venue} teachers={teachers} />
      <ScheduleAndPriceFields control={form.control} />
      {venue.photos.length > 1 && <PhotoField control={form.control} photoUrls={venue.photos} />}
      {conflicts && (
        <CommitmentsSheet
          title={t('editor.conflictTitle')}
          message={t('editor.conflictMessage')}
          conflicts={conflicts}
          onClose={() => setConflicts(undefined)}
        />
      )}
      <UnsavedChangesGuard hasChanges={isDirty && !isExiting} />
    </Screen>
  );
}
