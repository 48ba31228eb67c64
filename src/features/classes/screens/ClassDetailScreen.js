import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetClassQuery } from '../../../api';
import { useLiveVenue } from '../../../api/live';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { MonthlyPrice } from '../../../components/ClassCard';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Photo } from '../../../components/Photo';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { CardSkeletons } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useOfflineFallback } from '../../../hooks/useOfflineFallback';
import { radii, spacing } from '../../../theme';
import { formatClassDuration, formatClassTime, getSeatsBadge } from '../../../utils/classes';
import { formatSports } from '../../../utils/sports';
import { ClassActions } from '../components/ClassActions';
import { SessionList } from '../components/SessionList';

/** Route parameter: `classId`. */
export function ClassDetailScreen({ route }) {
  const { t } = useTranslation('classes');
  const queryArg = { id: route.params.classId };
  const detailQuery = useOfflineFallback(useGetClassQuery(queryArg), 'getClass', queryArg);
  const detail = detailQuery.currentData;

  return (
    <Screen
      header={<ScreenHeader title={t('detail.title')} />}
      offlineMessage={t(detail?.enrollment ? 'common:offline.savedData' : 'detail.offline')}
      footer={detail && <ClassActions detail={detail} />}
    >
      <QueryView query={detailQuery} skeleton={<CardSkeletons heights={[150, 64, 124, 140]} />}>
        {() => <ClassOverview detail={detail} />}
      </QueryView>
    </Screen>
  );
}

function ClassOverview({ detail: { classGroup, nextSessions } }) {
  const { t } = useTranslation('classes');
  const navigation = useNavigation();
  const { venue, court, teacher } = classGroup;
  useLiveVenue(venue.id);

  return (
    <>
      <Photo url={venue.photoUrl} style={styles.photo} />
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="title">
            {t(`common:sports.${classGroup.sport}`)}
          </Text>
          <MonthlyPrice variant="headline" priceCents={classGroup.monthlyPriceCents} />
        </View>
        <View style={styles.badges}>
          <Badge tone="info" label={t(`levels.${classGroup.level}`)} />
          {!classGroup.isEnded && <Badge {...getSeatsBadge(classGroup)} />}
        </View>
      </View>
      <ListGroup>
        <ListRow
          icon="calendar-clock-outline"
          title={formatClassTime(classGroup)}
          subtitle={t('detail.format', {
            duration: formatClassDuration(classGroup.durationMin),
            count: classGroup.capacity,
          })}
        />
        <ListRow
          icon="map-marker-outline"
          title={venue.name}
          subtitle={`${court.name} · ${venue.address}`}
          onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
        />
      </ListGroup>
      <Card style={styles.teacher}>
        <ListRow
          leading={<Avatar name={teacher.name} />}
          title={t('teacherName', { name: teacher.name })}
          subtitle={formatSports(teacher.sports)}
        />
        {teacher.bio ? <Text style={styles.bio}>{teacher.bio}</Text> : null}
      </Card>
      <SessionList sessions={nextSessions} />
      {!classGroup.isEnded && <Notice tone="info" icon="repeat" message={t('detail.renewal')} />}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { height: 150, borderRadius: radii.card },
  heading: { gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  teacher: { paddingVertical: spacing.xs },
  bio: { paddingBottom: spacing.md },
});
