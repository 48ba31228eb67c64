import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { Icon } from '../../../../components/Icon';
import { ListGroup } from '../../../../components/ListGroup';
import { ListRow } from '../../../../components/ListRow';
import { Notice } from '../../../../components/Notice';
import { Sheet } from '../../../../components/Sheet';
import { tones } from '../../../../theme';
import { formatTime } from '../../../../utils/datetime';
import { formatAmount } from '../../../../utils/money';
import { describeEntry, formatPeriod } from '../entryTexts';

function ConflictList({ conflicts }) {
  return (
    <ListGroup>
      {conflicts.map(entry => {
        const { title, status, icon, tone } = describeEntry(entry);
        return (
          <ListRow
            key={`${entry.sourceId}:${entry.start}`}
            accessible
            leading={<Icon name={icon} color={tones[tone].foreground} />}
            title={`${title} · ${status}`}
            subtitle={formatPeriod(entry)}
          />
        );
      })}
    </ListGroup>
  );
}

/** States what a block over `conflicts` does to each kind of entry among them. */
function BlockConsequences({ conflicts }) {
  const { t } = useTranslation('ownerSchedule');
  const sumCents = field => conflicts.reduce((total, entry) => total + (entry[field] ?? 0), 0);
  const hasKind = kind => conflicts.some(entry => entry.kind === kind);
  const [refundCents, paidOnSiteCents] = [sumCents('paidCents'), sumCents('paidOnSiteCents')];
  const sentences = [
    refundCents > 0 &&
      t('conflict.refund', {
        count: conflicts.filter(entry => entry.paidCents > 0).length,
        amount: formatAmount(refundCents),
      }),
    paidOnSiteCents > 0 && t('booking.returnOnSite', { amount: formatAmount(paidOnSiteCents) }),
    (hasKind('plan') || hasKind('class')) && t('conflict.skippedDates'),
    hasKind('class') && t('conflict.classRefund'),
    hasKind('customer') && t('conflict.tellCustomers'),
  ];
  return (
    <Notice tone="warning" icon="alert-outline" message={sentences.filter(Boolean).join(' ')} />
  );
}

/** Lists the entries of a `block_conflict` or `customer_conflict`, and asks when they can be confirmed. */
export function ConflictSheet({ problem, onClose, ...confirmProps }) {
  const { t } = useTranslation('ownerSchedule');
  const { code, conflicts, isConfirmable } = problem;

  if (!isConfirmable) {
    const hold = conflicts.find(entry => entry.expiresAt);
    const message = hold
      ? t('conflict.heldMessage', { time: formatTime(hold.expiresAt) })
      : t('conflict.takenMessage');
    return (
      <Sheet title={t('conflict.takenTitle')} message={message} onClose={onClose}>
        <ConflictList conflicts={conflicts} />
        <Button variant="secondary" label={t('conflict.changeTime')} onPress={onClose} />
      </Sheet>
    );
  }

  const isBlock = code === 'block_conflict';
  const keyPrefix = isBlock ? 'conflict.block' : 'conflict.weekly';
  return (
    <ConfirmSheet
      title={t(`${keyPrefix}.title`, { count: conflicts.length })}
      message={t(`${keyPrefix}.message`)}
      confirmLabel={t(`${keyPrefix}.confirm`)}
      confirmVariant={isBlock ? 'danger' : 'primary'}
      cancelLabel={t('conflict.changeTime')}
      onClose={onClose}
      {...confirmProps}
    >
      <ConflictList conflicts={conflicts} />
      {isBlock && <BlockConsequences conflicts={conflicts} />}
    </ConfirmSheet>
  );
}
