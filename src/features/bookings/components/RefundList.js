import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { formatInlineDate } from '../../../utils/datetime';
import { formatAmount } from '../../../utils/money';

const STATUS_BADGES = {
  pending: { tone: 'warning', icon: 'timer-sand' },
  completed: { tone: 'success', icon: 'check' },
};

/** Each refund with its status. Renders nothing without a refund. */
export function RefundList({ booking: { refunds, method } }) {
  const { t } = useTranslation('bookings');
  if (refunds.length === 0) {
    return null;
  }
  return (
    <Section title={t('refunds.title')}>
      <ListGroup>
        {refunds.map(({ id, amountCents, status, createdAt }) => (
          <ListRow
            key={id}
            accessible
            title={formatAmount(amountCents)}
            subtitle={t('refunds.requested', { date: formatInlineDate(createdAt) })}
            trailing={<Badge label={t(`refunds.${status}`)} {...STATUS_BADGES[status]} />}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textMuted">
        {t(method === 'pix' ? 'refunds.pixHint' : 'refunds.hint')}
      </Text>
    </Section>
  );
}
