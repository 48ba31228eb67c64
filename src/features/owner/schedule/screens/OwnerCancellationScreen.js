import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { boolean, object } from 'yup';

import { useCancelBookingByOwnerMutation, useGetBookingQuery } from '../../../../api';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { DetailRow } from '../../../../components/DetailRow';
import { Divider } from '../../../../components/Divider';
import { ListGroup } from '../../../../components/ListGroup';
import { ErrorNotice, Notice } from '../../../../components/Notice';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { Text } from '../../../../components/Text';
import { UnsavedChangesGuard } from '../../../../components/UnsavedChangesGuard';
import { useApiForm } from '../../../../hooks/useApiForm';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { spacing } from '../../../../theme';
import { formatAmount } from '../../../../utils/money';
import { PendingScreen } from '../../components/PendingScreen';
import { SwitchField } from '../../components/SwitchField';
import { useExitAfterSave } from '../../hooks/useExitAfterSave';
import { ReasonField } from '../components/ReasonField';
import { reasonSchema } from '../entryForm';
import { formatPeriod } from '../entryTexts';

const cancellationSchema = object({ reason: reasonSchema, shouldBlock: boolean() });

function RefundSummary({ booking }) {
  const { t } = useTranslation('ownerSchedule');
  return (
    <>
      <Card style={styles.card}>
        <Text variant="subheading">{booking.player?.name}</Text>
        <Text color="textMuted">{`${booking.court.name}\n${formatPeriod(booking)}`}</Text>
        <Divider />
        <DetailRow
          label={t('cancellation.refund')}
          value={formatAmount(booking.paidCents)}
          valueColor="success"
        />
        <Text variant="caption" color="textMuted">
          {t('cancellation.refundHint')}
        </Text>
      </Card>
      {booking.paidOnSiteCents > 0 && (
        <Notice
          tone="warning"
          icon="cash-refund"
          message={t('booking.returnOnSite', { amount: formatAmount(booking.paidOnSiteCents) })}
        />
      )}
    </>
  );
}

/** Cancels the booking in the route parameter `bookingId` as its venue's owner. */
export function OwnerCancellationScreen({ route }) {
  const { t } = useTranslation('ownerSchedule');
  const isOffline = useIsOffline();
  const id = route.params.bookingId;
  const query = useGetBookingQuery({ id });
  const [cancelBookingByOwner] = useCancelBookingByOwnerMutation();
  const { isExiting, exitScreen } = useExitAfterSave();
  const { form, submit, isSubmitting, requestError } = useApiForm({
    schema: cancellationSchema,
    defaultValues: { reason: '', shouldBlock: false },
    sendRequest: ownerCancellationInput => cancelBookingByOwner({ id, ownerCancellationInput }),
    onSuccess: () => exitScreen(t('cancellation.saved')),
  });
  const shouldBlock = useWatch({ control: form.control, name: 'shouldBlock' });
  const { isDirty } = form.formState;
  const booking = query.currentData;
  const header = <ScreenHeader title={t('cancellation.title')} />;

  if (!booking) {
    return <PendingScreen query={query} header={header} skeletonHeights={[160, 72, 72]} />;
  }
  return (
    <Screen
      header={header}
      offlineMessage={t('offlineMessage')}
      footer={
        <>
          <ErrorNotice error={requestError} />
          <Button
            variant="danger"
            label={t('cancellation.submit', { amount: formatAmount(booking.paidCents) })}
            isBusy={isSubmitting}
            isDisabled={isOffline || isExiting}
            onPress={submit}
          />
        </>
      }
    >
      <RefundSummary booking={booking} />
      <ReasonField form={form} hint={t('cancellation.reasonHint')} />
      <ListGroup>
        <SwitchField
          control={form.control}
          name="shouldBlock"
          icon="wrench-outline"
          title={t('cancellation.block')}
          subtitle={t(shouldBlock ? 'cancellation.blockOnHint' : 'cancellation.blockOffHint')}
        />
      </ListGroup>
      <UnsavedChangesGuard hasChanges={isDirty && !isExiting} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
