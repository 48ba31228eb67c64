import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { formatDateAndTimeRange } from '../../../utils/datetime';
import { ENTRY_ROUTES } from '../entryRoutes';

const MAX_LISTED_COUNT = 6;

/** Lists the holds, bookings, plans and classes that made the server refuse a change to a court. */
export function CommitmentsSheet({ title, message, conflicts, onClose }) {
  const { t } = useTranslation('ownerVenues');
  const navigation = useNavigation();
  const unlistedCount = conflicts.length - MAX_LISTED_COUNT;

  function openCommitment(kind, sourceId) {
    onClose();
    navigation.navigate(...ENTRY_ROUTES[kind](sourceId));
  }

  return (
    <Sheet title={title} message={message ?? t('commitments.message')} onClose={onClose}>
      <ListGroup>
        {conflicts.slice(0, MAX_LISTED_COUNT).map(({ kind, sourceId, start, end, expiresAt }) => (
          <ListRow
            key={sourceId}
            title={formatDateAndTimeRange(start, end)}
            subtitle={t(`commitments.kinds.${kind}`)}
            onPress={
              ENTRY_ROUTES[kind] && !expiresAt ? () => openCommitment(kind, sourceId) : undefined
            }
          />
        ))}
        {unlistedCount > 0 && <ListRow title={t('commitments.more', { unlistedCount })} />}
      </ListGroup>
      <Button variant="secondary" label={t('common:actions.close')} onPress={onClose} />
    </Sheet>
  );
}
