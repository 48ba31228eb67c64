import { i18n } from '../../../i18n';
import { formatPrice } from '../../../utils/money';

export const MAX_PHOTO_COUNT = 10;

const translate = (key, values) => i18n.t(`ownerVenues:checklist.${key}`, values);

/** `6 quadras · a partir de R$ 80/h` */
export function formatCourts(courts) {
  if (courts.length === 0) {
    return translate('court.missing');
  }
  const price = formatPrice(Math.min(...courts.map(court => court.minPriceCents)));
  return translate('court.summary', { count: courts.length, price });
}

/**
 * Returns the rows of the publishing checklist. A `state` is `done`, `pending`, `failed` or `missing`.
 *
 * @param {import('../../../api/generated/schema').components['schemas']['Listing']} listing
 */
export function listChecklistItems({ venue, photos, payoutStatus, missingRequirements }) {
  const params = { venueId: venue.id };
  const getState = requirement => (missingRequirements.includes(requirement) ? 'missing' : 'done');
  const payoutStates = { pending: 'pending', identity_check: 'failed', rejected: 'failed' };

  return [
    {
      requirement: 'pin',
      icon: 'map-marker-outline',
      state: getState('pin'),
      subtitle: translate(`pin.${getState('pin')}`),
      route: ['VenueEditor', params],
    },
    {
      requirement: 'photo',
      icon: 'camera-outline',
      state: getState('photo'),
      subtitle: translate(`photo.${getState('photo')}`, {
        photoCount: photos.length,
        maxCount: MAX_PHOTO_COUNT,
      }),
      route: ['VenuePhotos', params],
    },
    {
      requirement: 'court',
      icon: 'soccer-field',
      state: getState('court'),
      subtitle: formatCourts(venue.courts),
      route: [venue.courts.length > 0 ? 'VenueCourts' : 'CourtEditor', params],
    },
    {
      requirement: 'payout_account',
      icon: 'bank-outline',
      state: payoutStates[payoutStatus] ?? getState('payout_account'),
      subtitle: translate(`payout_account.${payoutStatus}`),
      route: ['PayoutAccount'],
    },
  ];
}
