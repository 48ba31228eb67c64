import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';

const APPEARANCES = {
  held: { tone: 'warning', icon: 'timer-sand' },
  played: { tone: 'neutral', icon: 'flag-checkered' },
  expired: { tone: 'neutral', icon: 'timer-off-outline' },
  cancelled: { tone: 'danger', icon: 'close-circle-outline' },
};
const NOTICES_BY_CAUSE = { player: 'cancelledByPlayer', owner: 'cancelledByOwner' };

/** Says why a booking is not a game ahead. Renders nothing for one that is. */
export function PhaseNotice({ booking: { cancellationCause, cancellationReason: reason }, phase }) {
  const { t } = useTranslation('bookings');
  if (!APPEARANCES[phase]) {
    return null;
  }
  const notice = t(`detail.notices.${NOTICES_BY_CAUSE[cancellationCause] ?? phase}`);
  return (
    <Notice
      isAlert={phase === 'cancelled'}
      message={reason ? t('detail.notices.reason', { notice, reason }) : notice}
      {...APPEARANCES[phase]}
    />
  );
}
