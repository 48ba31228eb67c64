import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetOwnerPlanQuery } from '../../../../api';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { PlanOverview } from '../../../../components/PlanOverview';
import { QueryView } from '../../../../components/QueryView';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { CardSkeletons } from '../../../../components/Skeleton';
import { Text } from '../../../../components/Text';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { usePollingOptions } from '../../../../hooks/usePollingOptions';
import { spacing } from '../../../../theme';
import { formatPhone } from '../../../../utils/identifiers';
import { ContactButtons } from '../../schedule/components/ContactButtons';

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
            {playerPhone ? <PlayerCard name={playerName} phone={playerPhone} /> : null}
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

function PlayerCard({ name, phone }) {
  return (
    <Card style={styles.playerCard}>
      <View accessible>
        <Text variant="headline">{name}</Text>
        <Text color="textMuted">{formatPhone(phone)}</Text>
      </View>
      <ContactButtons phone={phone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  playerCard: { gap: spacing.md },
});
