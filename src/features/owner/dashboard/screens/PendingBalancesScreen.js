import { useTranslation } from 'react-i18next';

import { createPagedEndpoint } from '../../../../hooks/usePagedList';
import { useServerTime } from '../../../../hooks/useServerTime';
import { formatDateAndTimeRange } from '../../../../utils/datetime';
import { formatAmount } from '../../../../utils/money';
import { AmountCard } from '../components/AmountCard';
import { VenueListScreen } from '../components/VenueListScreen';

const balancePages = createPagedEndpoint('listPendingBalancePages', {
  getRequest: venueId => ({ url: `/venues/${venueId}/pending-balances` }),
  tags: ['bookings'],
});

export function PendingBalancesScreen({ route }) {
  const { t } = useTranslation('ownerDashboard');
  const nowMs = useServerTime();

  function renderBalance({ item: { bookingId, playerName, courtName, start, end, balanceCents } }) {
    const hasEnded = Date.parse(end) <= nowMs;
    return (
      <AmountCard
        icon={hasEnded ? 'clock-alert-outline' : 'cash'}
        tone={hasEnded ? 'danger' : 'warning'}
        playerName={playerName}
        amount={formatAmount(balanceCents)}
        details={[
          formatDateAndTimeRange(start, end),
          hasEnded ? `${courtName} · ${t('balances.ended')}` : courtName,
        ]}
        bookingId={bookingId}
      />
    );
  }

  return (
    <VenueListScreen
      endpoint={balancePages}
      venueId={route.params.venueId}
      keyPrefix="balances"
      emptyIcon="cash-check"
      keyExtractor={balance => balance.bookingId}
      renderItem={renderBalance}
    />
  );
}
