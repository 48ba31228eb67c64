import { control } from '../control';
import { formatCents } from '../formatCents';
import { ActionButton, Section } from './Section';
import { usePolledList } from './usePolledList';

const MAX_ITEM_COUNT = 3;

function EventItem({ title, detail, statuses, onSend }) {
  return (
    <div className="item" role="group" aria-label={title}>
      <p>{title}</p>
      <p className="muted">{detail}</p>
      <div className="row">
        {statuses.map(status => (
          <ActionButton key={status} onPress={() => onSend(status)}>
            Mark {status}
          </ActionButton>
        ))}
      </div>
    </div>
  );
}

export function PaymentsSection() {
  const { items: payments, error } = usePolledList(control.listPayments);

  return (
    <Section title="Payments" error={error}>
      {payments.length === 0 && <p className="muted">Start a checkout to pay it here.</p>}
      {payments.slice(0, MAX_ITEM_COUNT).map(payment => (
        <EventItem
          key={payment.id}
          title={payment.description}
          detail={`${formatCents(payment.amountCents)} · ${payment.method} · ${payment.status}`}
          statuses={['paid', 'failed', 'expired']}
          onSend={status => control.sendPaymentEvent(payment.id, status)}
        />
      ))}
    </Section>
  );
}

export function PayoutAccountsSection() {
  const { items: accounts, error } = usePolledList(control.listPayoutAccounts);

  return (
    <Section title="Payout accounts" error={error} isInitiallyOpen={false}>
      {accounts.length === 0 && <p className="muted">No owner has submitted an account.</p>}
      {accounts.slice(0, MAX_ITEM_COUNT).map(account => (
        <EventItem
          key={account.id}
          title={account.ownerEmail}
          detail={account.status}
          statuses={['verified', 'rejected']}
          onSend={status => control.sendPayoutAccountEvent(account.id, status)}
        />
      ))}
    </Section>
  );
}
