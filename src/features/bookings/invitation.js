import { i18n } from '../../i18n';
import { formatLongDate, formatTimeRange } from '../../utils/datetime';
import { formatAmount } from '../../utils/money';

export const MIN_PLAYER_COUNT = 2;
export const MAX_PLAYER_COUNT = 40;

const DOUBLES_PLAYER_COUNT = 4;
const PLAYER_COUNTS_BY_SPORT = {
  society: 14,
  football: 22,
  futsal: 10,
  volleyball: 12,
  basketball: 10,
  handball: 14,
  squash: 2,
};

/** Returns the size of two full teams of the court's first sport. */
export function getDefaultPlayerCount({ sports }) {
  return PLAYER_COUNTS_BY_SPORT[sports[0]] ?? DOUBLES_PLAYER_COUNT;
}

/** Rounds up, so that the shares cover the total. */
export function calculateShareCents(totalCents, playerCount) {
  return Math.ceil(totalCents / playerCount);
}

/** The booking code is left out, because it is the player's proof at the front desk. */
export function formatInvitation({ venue, court, start, end, totalCents }, playerCount) {
  return i18n.t('bookings:invitation.message', {
    venueName: venue.name,
    courtName: court.name,
    address: `${venue.address}, ${venue.city}`,
    date: formatLongDate(start),
    timeRange: formatTimeRange(start, end),
    playerCount,
    amount: formatAmount(calculateShareCents(totalCents, playerCount)),
  });
}
