import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { setOwnerMode, setSelectedVenueId } from '../../../state/ownerSlice';
import { formatShortDate, formatTime } from '../../../utils/datetime';

const KIND_ICONS = {
  booking: 'calendar-check-outline',
  customer: 'phone-outline',
  plan: 'repeat',
  enrollment: 'whistle-outline',
  trial: 'whistle-outline',
  refund: 'cash-refund',
};

function describeCommitment({ venueName, start }) {
  return start ? `${venueName} · ${formatShortDate(start)} · ${formatTime(start)}` : venueName;
}

/** Lists what prevents the deletion. Each row opens the screen where it can be ended. */
export function CommitmentList({ items, totalCount }) {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const linkTo = useLinkTo();

  function describeKind({ kind, isOwnerSide }) {
    const kindName = t(`deletion.kinds.${kind}`);
    return isOwnerSide ? t('deletion.atOwnVenue', { kindName }) : kindName;
  }

  function openCommitment({ link, venueId }) {
    if (link) {
      linkTo(`/${link}`);
    } else {
      dispatch(setSelectedVenueId(venueId));
      dispatch(setOwnerMode(true));
      navigation.popTo('Home', { screen: 'Schedule' });
    }
  }

  return (
    <>
      <ListGroup>
        {items.map((commitment, index) => (
          <ListRow
            key={index}
            icon={KIND_ICONS[commitment.kind]}
            title={describeKind(commitment)}
            subtitle={describeCommitment(commitment)}
            onPress={() => openCommitment(commitment)}
          />
        ))}
      </ListGroup>
      {totalCount > items.length && (
        <Text variant="caption" color="textMuted" align="center">
          {t('deletion.remainder', { remainingCount: totalCount - items.length })}
        </Text>
      )}
    </>
  );
}
