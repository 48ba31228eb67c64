import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object } from 'yup';

import { useEndMonthlyPlanMutation, useGetOwnerPlanQuery } from '../../../../api';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { DetailRow } from '../../../../components/DetailRow';
import { Divider } from '../../../../components/Divider';
import { ErrorNotice, Notice } from '../../../../components/Notice';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { Text } from '../../../../components/Text';
import { FormTextField } from '../../../../components/TextField';
import { UnsavedChangesGuard } from '../../../../components/UnsavedChangesGuard';
import { useApiForm } from '../../../../hooks/useApiForm';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { spacing } from '../../../../theme';
import { formatAmount } from '../../../../utils/money';
import { formatWeeklyTime } from '../../../../utils/plans';
import { PendingScreen } from '../../components/PendingScreen';
import { useExitAfterSave } from '../../hooks/useExitAfterSave';
import { MAX_REASON_LENGTH, reasonSchema } from '../../schedule/entryForm';

const endSchema = object({ reason: reasonSchema });

/** Ends the plan in the route parameter `planId` as its venue's owner. */
export function OwnerPlanEndScreen({ route }) {
  const { t } = useTranslation('plans');
  const isOffline = useIsOffline();
  const id = route.params.planId;
  const planQuery = useGetOwnerPlanQuery({ id });
  const { plan, playerName, endRefundCents } = planQuery.currentData ?? {};
  const [endPlan] = useEndMonthlyPlanMutation();
  const { isExiting, exitScreen } = useExitAfterSave();
  const { form, submit, isSubmitting, requestError } = useApiForm({
    schema: endSchema,
    defaultValues: { reason: '' },
    sendRequest: ({ reason }) =>
      endPlan({ id, planEndInput: { reason, expectedRefundCents: endRefundCents } }),
    onSuccess: () => exitScreen(t('ending.saved')),
  });
  const { isDirty } = form.formState;
  const header = <ScreenHeader title={t('ending.title')} />;

  if (!plan) {
    return <PendingScreen query={planQuery} header={header} skeletonHeights={[140, 60, 72]} />;
  }
  return (
    <Screen
      header={header}
      offlineMessage={t('ownerSchedule:offlineMessage')}
      footer={
        <>
          <ErrorNotice error={requestError} />
          <Button
            variant="danger"
            label={t(endRefundCents > 0 ? 'ending.submitWithRefund' : 'ending.submit', {
              amount: formatAmount(endRefundCents),
            })}
            isBusy={isSubmitting}
            isDisabled={isOffline || isExiting}
            onPress={submit}
          />
        </>
      }
    >
      <Card style={styles.card}>
        <Text variant="subheading">{playerName}</Text>
        <Text color="textMuted">{`${plan.court.name}\n${formatWeeklyTime(plan)}`}</Text>
        <Divider />
        <DetailRow label={t('ending.refund')} value={formatAmount(endRefundCents)} />
      </Card>
      <Notice tone="warning" message={t('ending.consequence')} />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('ownerSchedule:reason.label')}
        hint={t('ownerSchedule:cancellation.reasonHint')}
        maxLength={MAX_REASON_LENGTH}
        enterKeyHint="done"
      />
      <UnsavedChangesGuard hasChanges={isDirty && !isExiting} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
