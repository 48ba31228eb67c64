import { useTranslation } from 'react-i18next';

import { useGetOwnerPlanQuery } from '../../../../api';
import { Button } from '../../../../components/Button';
import { PlanOverview } from '../../../../components/PlanOverview';
import { QueryView } from '../../../../components/QueryView';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { CardSkeletons } from '../../../../components/Skeleton';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { usePollingOptions } from '../../../../hooks/usePollingOptions';
import { PlayerCard } from '../../components/PlayerCard';

/** Route parameter: `planId`. */
export function OwnerPlanDetailScreen({ navigation, route }) {
  const { t } = useTranslation('plans');
  const isOffline = useIsOffline();
  const { planId } = route.params;
  const planQuery = useGetOwnerPlanQuery({ id: planId }, usePollingOptions());

  return (
    <Screen
      header={<ScreenHeader title={t('owner.title')} />}
      offlineMessage={t('ownerSchedule:offlineMessage')}
    >
      <QueryView query={planQuery} skeleton={<CardSkeletons heights={[130, 130, 240]} />}>
        {({ plan, playerName, playerPhone }) => (
          <>
            <PlayerCard name={playerName} phone={playerPhone} />
            <PlanOverview
              plan={plan}
              viewer="owner"
              onPressBooking={bookingId => navigation.navigate('OwnerBookingDetail', { bookingId })}
            />
            {plan.status !== 'ended' && (
              <Button
                variant="danger"
                label={t('ending.title')}
                isDisabled={isOffline}
                onPress={() => navigation.navigate('OwnerPlanEnd', { planId })}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
