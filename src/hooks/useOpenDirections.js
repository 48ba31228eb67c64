import { useTranslation } from 'react-i18next';

import { useShowToast } from '../components/Toast';
import { useServices } from '../services/ServicesContext';

/** Returns a function that opens the route to a venue in the maps app, or says that it failed. */
export function useOpenDirections({ name, lat, lng }) {
  const { t } = useTranslation('venue');
  const { device } = useServices();
  const showToast = useShowToast();
  return () =>
    device
      .openDirections({ label: name, lat, lng })
      .catch(() => showToast({ icon: 'alert-circle-outline', message: t('directions.failed') }));
}
