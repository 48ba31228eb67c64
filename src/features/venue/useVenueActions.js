import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';

/** `Rua Harmonia, 820, Vila Madalena, São Paulo - SP` */
export function formatFullAddress({ address, district, city, state }) {
  return [address, district, `${city} - ${state}`].filter(Boolean).join(', ');
}

/** The actions that hand `venue` to another app. */
export function useVenueActions(venue) {
  const { t } = useTranslation('venue');
  const { device, share } = useServices();
  const showToast = useShowToast();
  const reportFailure = messageKey => () =>
    showToast({ icon: 'alert-circle-outline', message: t(messageKey) });

  function openDirections() {
    const { lat, lng, name } = venue;
    device.openDirections({ lat, lng, label: name }).catch(reportFailure('directions.failed'));
  }

  function shareVenue() {
    const message = t('share.message', {
      name: venue.name,
      address: formatFullAddress(venue),
      link: `temquadra://venues/${venue.id}`,
    });
    share.shareText(message).catch(reportFailure('share.failed'));
  }

  return { openDirections, shareVenue };
}
