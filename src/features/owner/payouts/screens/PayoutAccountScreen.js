import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { api, useGetCurrentUserQuery, useGetPayoutAccountQuery } from '../../../../api';
import { Button } from '../../../../components/Button';
import { QueryView } from '../../../../components/QueryView';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { CardSkeletons } from '../../../../components/Skeleton';
import { AccountStatusCard } from '../components/AccountStatusCard';
import { PayoutAccountForm } from '../components/PayoutAccountForm';
import { PayoutExplanation } from '../components/PayoutExplanation';

/** The form while there is no account, or a rejected one `isReplacing`; otherwise its status. */
export function PayoutAccountScreen({ navigation, route }) {
  const { t } = useTranslation('ownerPayouts');
  const dispatch = useDispatch();
  const accountQuery = useGetPayoutAccountQuery();
  const userQuery = useGetCurrentUserQuery();
  const status = accountQuery.currentData?.status;
  const needsForm = status === 'none' || (status === 'rejected' && route.params?.isReplacing);

  function showAccount(account) {
    dispatch(api.util.updateQueryData('getPayoutAccount', undefined, () => account));
    navigation.setParams({ isReplacing: false });
  }

  if (needsForm && userQuery.currentData) {
    return <PayoutAccountForm user={userQuery.currentData} onCreated={showAccount} />;
  }
  return (
    <Screen
      header={<ScreenHeader title={t('account.title')} />}
      footer={
        ['pending', 'verified'].includes(status) && (
          <Button label={t('account.done')} onPress={() => navigation.goBack()} />
        )
      }
    >
      <QueryView
        query={needsForm ? userQuery : accountQuery}
        skeleton={<CardSkeletons heights={[140, 260]} />}
      >
        {() => (
          <>
            <AccountStatusCard
              status={status}
              onReplace={() => navigation.setParams({ isReplacing: true })}
            />
            <PayoutExplanation />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
