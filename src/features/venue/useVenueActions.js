import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../components/Toast';
import { useOpenDirections } from '../../hooks/useOpenDirections';
import { useServices } from '../../services/ServicesContext';

/** `Rua Harmonia, 820, Vila Madalena, São Paulo - SP` */
export function formatFullAddress({ address, district, city, state }) {
  return [address, district, `${city} - ${state}`].filter(Boolean).join(', ');
}

/** The actions that hand `venue` to another app. */
export function useVenueActions(venue) {
  const { t } = useTranslation('venue');
  const { share } = useServices();
  const showToast = useShowToast();
  const openDirections = useOpenDirections(venue);

  function shareVenue() {
    const message = t('share.message', {
      name: venue.name,
      address: formatFullAddress(venue),
      link: `temquadra://venues/${venue.id}`,
    });
    share
      .shareText(message)
      .catch(() => showToast({ icon: 'alert-circle-outline', message: t('share.failed') }));
  }

  return { openDirections, shareVenue };
}
