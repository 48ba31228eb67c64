import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListTeachersQuery, useListVenueClassesQuery } from '../../../../api';
import { Avatar } from '../../../../components/Avatar';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { ListGroup } from '../../../../components/ListGroup';
import { ListRow } from '../../../../components/ListRow';
import { QueryView } from '../../../../components/QueryView';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { CardSkeletons } from '../../../../components/Skeleton';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { formatSports } from '../../../../utils/sports';
import { OccupancyCard } from '../components/OccupancyCard';

/** Route parameter: `venueId`. */
export function OwnerClassesScreen({ navigation, route }) {
  const { venueId } = route.params;
  const { t } = useTranslation('ownerClasses');
  const isOffline = useIsOffline();
  const [segment, setSegment] = useState('classes');
  const isClasses = segment === 'classes';

  return (
    <Screen
      header={<ScreenHeader title={t('list.title')} />}
      offlineMessage={t('ownerVenues:offline')}
      footer={
        <Button
          icon="plus"
          label={t(isClasses ? 'list.addClass' : 'list.addTeacher')}
          isDisabled={isOffline}
          onPress={() =>
            navigation.navigate(isClasses ? 'ClassEditor' : 'TeacherEditor', { venueId })
          }
        />
      }
    >
      <SegmentedControl
        options={['classes', 'teachers'].map(value => ({ value, label: t(`list.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      {isClasses ? <VenueClassList venueId={venueId} /> : <TeacherList venueId={venueId} />}
    </Screen>
  );
}

function VenueClassList({ venueId }) {
  const { t } = useTranslation('ownerClasses');
  const navigation = useNavigation();
  return (
    <QueryView
      query={useListVenueClassesQuery({ id: venueId })}
      skeleton={<CardSkeletons heights={[130, 130, 130]} />}
      isEmpty={classGroups => classGroups.length === 0}
      empty={
        <EmptyState
          icon="whistle-outline"
          title={t('list.noClassesTitle')}
          message={t('list.noClassesMessage')}
        />
      }
    >
      {classGroups =>
        classGroups.map(classGroup => (
          <OccupancyCard
            key={classGroup.id}
            classGroup={classGroup}
            onPress={() => navigation.navigate('ClassRoster', { classId: classGroup.id })}
          />
        ))
      }
    </QueryView>
  );
}

function TeacherList({ venueId }) {
  const { t } = useTranslation('ownerClasses');
  const navigation = useNavigation();
  return (
    <QueryView
      query={useListTeachersQuery({ id: venueId })}
      skeleton={<CardSkeletons heights={[210]} />}
      isEmpty={teachers => teachers.length === 0}
      empty={
        <EmptyState
          icon="account-plus-outline"
          title={t('list.noTeachersTitle')}
          message={t('list.noTeachersMessage')}
        />
      }
    >
      {teachers => (
        <ListGroup>
          {teachers.map(teacher => (
            <ListRow
              key={teacher.id}
              leading={<Avatar name={teacher.name} />}
              title={teacher.name}
              subtitle={formatSports(teacher.sports)}
              onPress={() => navigation.navigate('TeacherEditor', { venueId, teacher })}
            />
          ))}
        </ListGroup>
      )}
    </QueryView>
  );
}
