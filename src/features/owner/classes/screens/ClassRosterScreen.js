import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetClassRosterQuery } from '../../../../api';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { IconButton } from '../../../../components/IconButton';
import { ListGroup } from '../../../../components/ListGroup';
import { Notice } from '../../../../components/Notice';
import { QueryView } from '../../../../components/QueryView';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { Section } from '../../../../components/Section';
import { CardSkeletons } from '../../../../components/Skeleton';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { EndClassSheet } from '../components/EndClassSheet';
import { OccupancyCard } from '../components/OccupancyCard';
import { RosterRow } from '../components/RosterRow';

/** Route parameter: `classId`. */
export function ClassRosterScreen({ navigation, route }) {
  const { t } = useTranslation('ownerClasses');
  const isOffline = useIsOffline();
  const rosterQuery = useGetClassRosterQuery({ id: route.params.classId });
  const classGroup = rosterQuery.currentData?.classGroup;
  const editButton = classGroup && !classGroup.isEnded && (
    <IconButton
      icon="pencil-outline"
      label={t('editor.editTitle')}
      isDisabled={isOffline}
      onPress={() =>
        navigation.navigate('ClassEditor', { venueId: classGroup.venueId, classGroup })
      }
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('roster.title')} action={editButton} />}
      offlineMessage={t('ownerVenues:offline')}
    >
      <QueryView query={rosterQuery} skeleton={<CardSkeletons heights={[140, 280]} />}>
        {roster => (
          <>
            <OccupancyCard classGroup={classGroup} />
            {classGroup.isEnded ? (
              <Notice isAlert message={t('errors:class_ended')} />
            ) : (
              <RunningClass roster={roster} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function RunningClass({ roster }) {
  const { t } = useTranslation('ownerClasses');
  const isOffline = useIsOffline();
  const [isEnding, setIsEnding] = useState(false);
  const { classGroup, entries } = roster;
  const holdCount = classGroup.enrolledCount - entries.length;

  return (
    <>
      {holdCount > 0 && (
        <Notice
          tone="warning"
          icon="timer-sand"
          message={t('roster.holds', { count: holdCount })}
        />
      )}
      {entries.length === 0 ? (
        <EmptyState
          icon="account-group-outline"
          title={t('roster.emptyTitle')}
          message={t('roster.emptyMessage')}
        />
      ) : (
        <Section title={t('roster.players')}>
          <ListGroup>
            {entries.map(entry => (
              <RosterRow key={entry.enrollmentId} entry={entry} />
            ))}
          </ListGroup>
        </Section>
      )}
      <Button
        variant="danger"
        label={t('end.action')}
        isDisabled={isOffline}
        onPress={() => setIsEnding(true)}
      />
      {isEnding && <EndClassSheet roster={roster} onClose={() => setIsEnding(false)} />}
    </>
  );
}
