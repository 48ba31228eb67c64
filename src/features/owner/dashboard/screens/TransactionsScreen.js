import { useTranslation } from 'react-i18next';

import { createPagedEndpoint } from '../../../../hooks/usePagedList';
import { formatAmount } from '../../../../utils/money';
import { formatDateAndTime } from '../../schedule/entryTexts';
import { AmountCard } from '../components/AmountCard';
import { VenueListScreen } from '../components/VenueListScreen';

const APPEARANCES = {
  payment: { sign: '+', icon: 'arrow-bottom-left', tone: 'success' },
  refund: { sign: '−', icon: 'arrow-u-left-top', tone: 'danger' },
};

const transactionPages = createPagedEndpoint('listTransactionPages', {
  getRequest: venueId => ({ url: `/venues/${venueId}/transactions` }),
  tags: ['bookings'],
});

function TransactionCard({ transaction }) {
  const { t } = useTranslation('ownerDashboard', { keyPrefix: 'transactions' });
  const { kind, method, isPending, subjectKind, bookingId, courtName, bookingStart } = transaction;
  const { sign, icon, tone } = APPEARANCES[kind];
  const refundLabel = t(isPending ? 'pendingRefund' : 'refund');
  return (
    <AmountCard
      icon={icon}
      tone={tone}
      playerName={transaction.playerName}
      amount={`${sign} ${formatAmount(transaction.amountCents)}`}
      details={[
        `${kind === 'refund' ? refundLabel : t(`methods.${method}`)} · ${formatDateAndTime(transaction.occurredAt)}`,
        bookingId
          ? t('game', { courtName, time: formatDateAndTime(bookingStart) })
          : t(`subjects.${subjectKind}`),
      ]}
      bookingId={bookingId}
    />
  );
}

export function TransactionsScreen({ route }) {
  return (
    <VenueListScreen
      endpoint={transactionPages}
      venueId={route.params.venueId}
      keyPrefix="transactions"
      emptyIcon="receipt-text-outline"
      renderItem={({ item }) => <TransactionCard transaction={item} />}
    />
  );
}
