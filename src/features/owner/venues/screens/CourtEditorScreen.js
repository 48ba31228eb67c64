import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../../components/Button';
import { ErrorNotice, Notice } from '../../../../components/Notice';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { useShowToast } from '../../../../components/Toast';
import { UnsavedChangesGuard } from '../../../../components/UnsavedChangesGuard';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { spacing } from '../../../../theme';
import { formatWeekday } from '../../../../utils/datetime';
import { CommitmentsSheet } from '../../components/CommitmentsSheet';
import { useExitAfterSave } from '../../hooks/useExitAfterSave';
import { CopyCourtAction } from '../components/CopyCourtAction';
import { CourtFields } from '../components/CourtFields';
import { DeleteCourtAction } from '../components/DeleteCourtAction';
import { HoursFields } from '../components/HoursFields';
import { ListingView } from '../components/ListingView';
import { PriceFields } from '../components/PriceFields';
import { COURT_TABS, useCourtForm } from '../hooks/useCourtForm';

/** Shows the first error of the fields that cannot take focus, and so may be scrolled out of view. */
function FormErrorNotice({ errors, weekday }) {
  const { t } = useTranslation();
  const error = errors.openingHours ?? errors.sports ?? errors.surface;
  if (!error) {
    return null;
  }
  const hasWeekday = errors.openingHours && weekday !== undefined;
  const prefix = hasWeekday ? `${formatWeekday(weekday, 'dddd')}: ` : '';
  return (
    <Notice isAlert tone="danger" icon="alert-circle-outline" message={prefix + t(error.message)} />
  );
}

function CourtForm({ venue, courtId, sourceCourtId }) {
  const { t } = useTranslation('ownerVenues');
  const navigation = useNavigation();
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  const { isExiting, exitScreen } = useExitAfterSave();
  // The form keeps its court when a refetch no longer lists it, as after its deletion.
  const [court] = useState(venue.courts.find(({ id }) => id === courtId));
  const sourceCourt = venue.courts.find(({ id }) => id === sourceCourtId);
  const otherCourts = venue.courts.filter(({ id }) => id !== courtId);

  function returnToCourts(messageKey) {
    exitScreen(t(messageKey), () => navigation.popTo('VenueCourts', { venueId: venue.id }));
  }

  const editor = useCourtForm({
    venue,
    court,
    sourceCourt,
    onSaved: () => returnToCourts('courtEditor.saved'),
  });
  const { form, tab, saveError, requestError } = editor;
  const { errors, isDirty } = form.formState;
  const isStepByStep = !court && !sourceCourt;

  function handleCopy(source) {
    editor.copyTabFromCourt(source);
    showToast({ message: t('courtEditor.copied', { name: source.name }) });
  }

  const header = (
    <>
      <ScreenHeader
        title={court?.name ?? t('courtEditor.createTitle')}
        onBack={isStepByStep && tab !== COURT_TABS[0] ? editor.showPreviousTab : undefined}
        action={
          court && (
            <DeleteCourtAction
              court={court}
              onDeleted={() => returnToCourts('courtEditor.deleted')}
            />
          )
        }
      />
      <SegmentedControl
        options={COURT_TABS.map(value => ({ value, label: t(`courtEditor.tabs.${value}`) }))}
        value={tab}
        onChange={editor.setTab}
        style={styles.tabs}
      />
    </>
  );
  const footer = (
    <>
      <FormErrorNotice errors={errors} weekday={saveError?.weekday} />
      <ErrorNotice error={requestError} />
      {isStepByStep && tab !== COURT_TABS.at(-1) ? (
        <Button label={t('common:actions.continue')} onPress={editor.advanceTab} />
      ) : (
        <Button
          label={t('courtEditor.save')}
          isBusy={editor.isSubmitting || isExiting}
          isDisabled={isOffline}
          onPress={editor.submit}
        />
      )}
    </>
  );

  // The key returns the scroll position to the top on each tab.
  return (
    <>
      <Screen key={tab} header={header} footer={footer} offlineMessage={t('offline')}>
        {tab === 'details' && <CourtFields control={form.control} />}
        {tab === 'hours' && (
          <HoursFields control={form.control} refusedWeekday={saveError?.weekday} />
        )}
        {tab === 'prices' && <PriceFields form={form} />}
        {tab !== 'details' && otherCourts.length > 0 && (
          <CopyCourtAction tab={tab} courts={otherCourts} onCopy={handleCopy} />
        )}
      </Screen>
      {saveError?.conflicts && (
        <CommitmentsSheet
          title={t('commitments.hoursTitle')}
          conflicts={saveError.conflicts}
          onClose={editor.clearSaveError}
        />
      )}
      <UnsavedChangesGuard hasChanges={isDirty && !isExiting} />
    </>
  );
}

/** Edits `courtId`, or adds a court to `venueId`, starting from `sourceCourtId` if that is given. */
export function CourtEditorScreen({ route }) {
  const { t } = useTranslation('ownerVenues');
  const { venueId, courtId, sourceCourtId } = route.params;
  return (
    <ListingView
      venueId={venueId}
      title={t('courtEditor.tabs.details')}
      skeletonHeights={[44, 72, 220, 130]}
    >
      {({ venue }) => <CourtForm venue={venue} courtId={courtId} sourceCourtId={sourceCourtId} />}
    </ListingView>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
