import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';

export function useOpenDirections({ name, lat, lng }) {
  const { t } = useTranslation('bookings');
  const { device } = useServices();
  const showToast = useShowToast();
  return () =>
    device
      .openDirections({ label: name, lat, lng })
      .catch(() =>
        showToast({ icon: 'alert-circle-outline', message: t('actions.directionsError') }),
      );
}
