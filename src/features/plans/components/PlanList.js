import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { CardSkeletons } from '../../../components/Skeleton';
import { usePlanList } from '../../../hooks/usePlanList';
import { PlanCard } from './PlanCard';

export function PlanList() {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const list = usePlanList();

  return (
    <PagedList
      list={list}
      skeleton={<CardSkeletons heights={[190, 190]} />}
      empty={
        <EmptyState icon="repeat" title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
          <Button label={t('bookings:findCourt')} onPress={() => navigation.navigate('Map')} />
        </EmptyState>
      }
      renderItem={({ item: plan }) => (
        <PlanCard
          plan={plan}
          onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
        />
      )}
    />
  );
}
