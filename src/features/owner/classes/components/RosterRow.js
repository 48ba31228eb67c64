import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../../components/Avatar';
import { Button } from '../../../../components/Button';
import { ListRow } from '../../../../components/ListRow';
import { Sheet } from '../../../../components/Sheet';
import { formatDate, formatShortDate } from '../../../../utils/datetime';
import { getEnrollmentState } from '../../../../utils/enrollments';
import { formatPhone } from '../../../../utils/identifiers';
import { ContactButtons } from '../../components/ContactButtons';

/** One player of a class. It opens a sheet with the ways to contact them. */
export function RosterRow({ entry }) {
  const { t } = useTranslation('ownerClasses');
  const [isOpen, setIsOpen] = useState(false);
  const { playerName, playerPhone } = entry;
  const state = getEnrollmentState(entry);
  const date =
    state === 'trial' ? formatShortDate(entry.date) : formatDate(entry.date, 'D MMM YYYY');
  const close = () => setIsOpen(false);

  return (
    <>
      <ListRow
        leading={<Avatar name={playerName} tone={state === 'trial' ? 'info' : 'accentSoft'} />}
        title={playerName || t('profile:deletedAccount')}
        subtitle={t(`roster.states.${state}`, { date })}
        onPress={playerPhone ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <Sheet title={playerName} message={formatPhone(playerPhone)} onClose={close}>
          <ContactButtons phone={playerPhone} />
          <Button variant="secondary" label={t('common:actions.close')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
