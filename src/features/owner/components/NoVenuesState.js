import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

export function NoVenuesState() {
  const { t } = useTranslation('ownerVenues');
  const navigation = useNavigation();
  return (
    <EmptyState icon="stadium-outline" title={t('list.emptyTitle')} message={t('list.empty')}>
      <Button label={t('list.addFirst')} onPress={() => navigation.navigate('VenueEditor')} />
    </EmptyState>
  );
}
