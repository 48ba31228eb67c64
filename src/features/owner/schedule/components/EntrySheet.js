import { useTranslation } from 'react-i18next';

import { useCancelCustomerBookingMutation, useDeleteBlockMutation } from '../../../../api';
import { Button } from '../../../../components/Button';
import { DetailRow } from '../../../../components/DetailRow';
import { ErrorNotice, Notice } from '../../../../components/Notice';
import { Sheet } from '../../../../components/Sheet';
import { useShowToast } from '../../../../components/Toast';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { formatTime } from '../../../../utils/datetime';
import { formatPhone } from '../../../../utils/identifiers';
import { ContactButtons } from '../../components/ContactButtons';
import { describeEntry, formatPeriod, getDisplayKind } from '../entryTexts';

/** Runs the mutation of `useMutation`, and on success shows `message` and calls `onDone`. */
function useRemoval(useMutation, message, onDone) {
  const showToast = useShowToast();
  const [sendRequest, request] = useMutation();

  async function removeEntry(requestArguments) {
    const { error } = await sendRequest(requestArguments);
    if (!error) {
      showToast({ message });
      onDone();
    }
  }

  return { removeEntry, request, isOffline: useIsOffline() };
}

function HoldDetails({ entry }) {
  const { t } = useTranslation('ownerSchedule');
  const message = t('sheet.holdNotice', { time: formatTime(entry.expiresAt) });
  return <Notice tone="warning" icon="timer-sand" message={message} />;
}

function BlockDetails({ entry, onClose }) {
  const { t } = useTranslation('ownerSchedule');
  const { removeEntry, request, isOffline } = useRemoval(
    useDeleteBlockMutation,
    t('sheet.blockRemoved'),
    onClose,
  );
  return (
    <>
      <DetailRow label={t('reason.label')} value={entry.reason} />
      <Notice message={t('sheet.blockNotice')} />
      <ErrorNotice error={request.error} />
      <Button
        variant="danger"
        label={t('sheet.removeBlock')}
        isBusy={request.isLoading}
        isDisabled={isOffline}
        onPress={() => removeEntry({ id: entry.sourceId })}
      />
    </>
  );
}

function CustomerDetails({ entry, onClose }) {
  const { t } = useTranslation('ownerSchedule');
  const { removeEntry, request, isOffline } = useRemoval(
    useCancelCustomerBookingMutation,
    t('sheet.customerRemoved'),
    onClose,
  );

  function renderRemoveButton(label, includesLaterDates) {
    const isBusy =
      request.isLoading &&
      request.originalArgs.customerCancellationInput.includesLaterDates === includesLaterDates;
    const customerCancellationInput = { start: entry.start, includesLaterDates };
    return (
      <Button
        variant="danger"
        label={label}
        isBusy={isBusy}
        isDisabled={isOffline || (request.isLoading && !isBusy)}
        onPress={() => removeEntry({ id: entry.sourceId, customerCancellationInput })}
      />
    );
  }

  return (
    <>
      {entry.phone && (
        <>
          <DetailRow label={t('contact.phone')} value={formatPhone(entry.phone)} />
          <ContactButtons phone={entry.phone} />
        </>
      )}
      <Notice message={t(entry.isWeekly ? 'sheet.weeklyNotice' : 'sheet.customerNotice')} />
      <ErrorNotice error={request.error} />
      {renderRemoveButton(t(entry.isWeekly ? 'sheet.removeDate' : 'sheet.removeCustomer'), false)}
      {entry.isWeekly && renderRemoveButton(t('sheet.removeLaterDates'), true)}
    </>
  );
}

const DETAILS_BY_KIND = { hold: HoldDetails, block: BlockDetails, customer: CustomerDetails };

/** The details and actions of a hold, a block or a customer's booking. */
export function EntrySheet({ entry, court, onClose }) {
  const { t } = useTranslation();
  const Details = DETAILS_BY_KIND[getDisplayKind(entry)];
  return (
    <Sheet
      title={describeEntry(entry).title}
      message={`${court.name}\n${formatPeriod(entry)}`}
      onClose={onClose}
    >
      <Details entry={entry} onClose={onClose} />
      <Button variant="secondary" label={t('actions.close')} onPress={onClose} />
    </Sheet>
  );
}
