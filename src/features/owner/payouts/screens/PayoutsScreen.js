import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetPayoutAccountQuery } from '../../../../api';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { PagedList } from '../../../../components/PagedList';
import { QueryView } from '../../../../components/QueryView';
import { Screen } from '../../../../components/Screen';
import { TabHeader } from '../../../../components/ScreenHeader';
import { Section } from '../../../../components/Section';
import { CardSkeletons } from '../../../../components/Skeleton';
import { Text } from '../../../../components/Text';
import { createPagedEndpoint, usePagedList } from '../../../../hooks/usePagedList';
import { spacing } from '../../../../theme';
import { AccountStatusCard } from '../components/AccountStatusCard';
import { PayoutCard } from '../components/PayoutCard';
import { PayoutExplanation } from '../components/PayoutExplanation';

const payoutPages = createPagedEndpoint('listPayoutPages', {
  getRequest: () => ({ url: '/owner/payouts' }),
  tags: ['payouts'],
});

function PayoutList({ statusCard }) {
  const { t } = useTranslation('ownerPayouts');
  const list = usePagedList(payoutPages);
  return (
    <PagedList
      list={list}
      header={
        <View style={styles.stack}>
          {statusCard}
          <Section title={t('payouts.title')} />
        </View>
      }
      skeleton={<CardSkeletons heights={[64, 64, 64]} />}
      empty={
        <View style={styles.stack}>
          <Text color="textMuted">{t('payouts.empty')}</Text>
          <PayoutExplanation />
        </View>
      }
      renderItem={({ item }) => <PayoutCard payout={item} />}
    />
  );
}

export function PayoutsScreen({ navigation }) {
  const { t } = useTranslation('ownerPayouts');
  const query = useGetPayoutAccountQuery();
  const status = query.currentData?.status;
  const hasAccount = status !== undefined && status !== 'none';

  return (
    <Screen header={<TabHeader title={t('title')} />} isScrollable={!hasAccount}>
      <QueryView
        query={query}
        skeleton={<CardSkeletons heights={[140, 64, 64, 64]} />}
        isEmpty={() => !hasAccount}
        empty={
          <EmptyState
            icon="bank-outline"
            title={t('statuses.none.title')}
            message={t('statuses.none.message')}
          >
            <Button
              label={t('statuses.none.action')}
              onPress={() => navigation.navigate('PayoutAccount')}
            />
          </EmptyState>
        }
      >
        {() => (
          <PayoutList
            statusCard={
              <AccountStatusCard
                status={status}
                onReplace={() => navigation.navigate('PayoutAccount', { isReplacing: true })}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.xl },
});
