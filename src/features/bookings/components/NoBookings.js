import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

/** @param {{scope: 'upcoming' | 'past', icon: string}} props */
export function NoBookings({ scope, icon }) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  return (
    <EmptyState icon={icon} title={t(`${scope}.emptyTitle`)} message={t(`${scope}.emptyMessage`)}>
      <Button label={t('findCourt')} onPress={() => navigation.navigate('Map')} />
    </EmptyState>
  );
}
