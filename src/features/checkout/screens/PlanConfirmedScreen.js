import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetMonthlyPlanQuery } from '../../../api';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { Notice } from '../../../components/Notice';
import { PlanGameList } from '../../../components/PlanGameList';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { CardSkeletons } from '../../../components/Skeleton';
import { VenueSummary } from '../../../components/VenueSummaryCard';
import { spacing } from '../../../theme';
import { formatInlineDate } from '../../../utils/datetime';
import { formatAmount } from '../../../utils/money';
import { getPlanSummary } from '../../../utils/plans';
import { ConfirmationBackdrop, ConfirmationHero } from '../components/ConfirmationHero';

/** Route parameter: `planId`. */
export function PlanConfirmedScreen({ navigation, route }) {
  const { t } = useTranslation('plans');
  const { planId } = route.params;
  const planQuery = useGetMonthlyPlanQuery({ id: planId });
  const footer = (
    <>
      <Button
        label={t('confirmed.seePlan')}
        onPress={() => navigation.replace('PlanDetail', { planId })}
      />
      <Button
        variant="quiet"
        label={t('checkout:confirmed.seeBookings')}
        onPress={() =>
          navigation.popTo('Home', { screen: 'Bookings', params: { segment: 'upcoming' } })
        }
      />
    </>
  );

  return (
    <Screen header={planQuery.currentData && <ConfirmationBackdrop />} footer={footer}>
      <QueryView query={planQuery} skeleton={<CardSkeletons heights={[160, 90, 170]} />}>
        {plan => (
          <ConfirmationHero title={t('confirmed.title')} message={t('confirmed.message')}>
            <View style={styles.cards}>
              <PlanGameList
                header={
                  <>
                    <VenueSummary {...getPlanSummary(plan)} />
                    <Divider />
                  </>
                }
                title={t('games.firstCycle')}
                games={plan.games}
                laterSkippedDates={plan.laterSkippedDates}
              />
              {plan.nextChargeAt && <NextChargeNotice plan={plan} />}
            </View>
          </ConfirmationHero>
        )}
      </QueryView>
    </Screen>
  );
}

function NextChargeNotice({ plan }) {
  const { t } = useTranslation('plans');
  const message = t(plan.subscription.savedCard ? 'confirmed.savedCard' : 'confirmed.reminder', {
    date: formatInlineDate(plan.nextChargeAt),
    amount: formatAmount(plan.nextChargeCents),
  });
  return <Notice tone="plan" icon="repeat" message={message} />;
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
