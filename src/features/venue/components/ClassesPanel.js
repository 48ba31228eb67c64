import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useListVenueClassesQuery } from '../../../api';
import { Button } from '../../../components/Button';
import { ClassCard } from '../../../components/ClassCard';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { CardSkeletons } from '../../../components/Skeleton';

export function ClassesPanel({ venue }) {
  const { t } = useTranslation('classes');
  const navigation = useNavigation();
  const classesQuery = useListVenueClassesQuery({ id: venue.id });

  return (
    <QueryView
      query={classesQuery}
      skeleton={<CardSkeletons heights={[130, 130]} />}
      isEmpty={classGroups => classGroups.length === 0}
      empty={
        <EmptyState
          icon="whistle-outline"
          title={t('venue.emptyTitle')}
          message={t('venue.emptyMessage')}
        >
          {venue.isOwnVenue ? (
            <Button
              label={t('ownerClasses:list.addClass')}
              onPress={() => navigation.navigate('OwnerClasses', { venueId: venue.id })}
            />
          ) : (
            <Button
              label={t('search.find')}
              onPress={() => navigation.popTo('Home', { screen: 'Classes' })}
            />
          )}
        </EmptyState>
      }
    >
      {classGroups =>
        classGroups.map(classGroup => (
          <ClassCard key={classGroup.id} isInVenue classGroup={classGroup} />
        ))
      }
    </QueryView>
  );
}
