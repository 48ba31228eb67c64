import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { ListGroup } from '../../../../components/ListGroup';
import { ListRow } from '../../../../components/ListRow';
import { Sheet } from '../../../../components/Sheet';
import { formatSports } from '../../../../utils/sports';
import { formatPriceRange } from '../courtForm';

/** A button that offers `courts` as the source of `tab`, and calls `onCopy` with the chosen one. */
export function CopyCourtAction({ tab, courts, onCopy }) {
  const { t } = useTranslation('ownerVenues');
  const [isChoosing, setIsChoosing] = useState(false);

  function chooseCourt(court) {
    setIsChoosing(false);
    onCopy(court);
  }

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="content-copy"
        label={t('courtEditor.copy')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet
          title={t('courtEditor.copy')}
          message={t(`courtEditor.copyMessages.${tab}`)}
          onClose={() => setIsChoosing(false)}
        >
          <ListGroup>
            {courts.map(court => (
              <ListRow
                key={court.id}
                title={court.name}
                subtitle={tab === 'prices' ? formatPriceRange(court) : formatSports(court.sports)}
                onPress={() => chooseCourt(court)}
              />
            ))}
          </ListGroup>
          <Button
            variant="secondary"
            label={t('common:actions.cancel')}
            onPress={() => setIsChoosing(false)}
          />
        </Sheet>
      )}
    </>
  );
}
