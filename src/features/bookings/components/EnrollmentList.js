import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { PagedList } from '../../../components/PagedList';
import { Photo } from '../../../components/Photo';
import { CardSkeletons } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { usePagedList } from '../../../hooks/usePagedList';
import { spacing } from '../../../theme';
import { formatClassName, formatClassTime } from '../../../utils/classes';
import { formatShortDate } from '../../../utils/datetime';
import { getEnrollmentBadge, getResumePaymentParams } from '../../../utils/enrollments';
import { enrollmentPages } from '../bookingsApi';

export function EnrollmentList() {
  const { t } = useTranslation('classes');
  const navigation = useNavigation();
  const list = usePagedList(enrollmentPages);

  return (
    <PagedList
      list={list}
      skeleton={<CardSkeletons heights={[110, 110, 110]} />}
      empty={
        <EmptyState
          icon="whistle-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        >
          <Button label={t('search.find')} onPress={() => navigation.navigate('Classes')} />
        </EmptyState>
      }
      renderItem={({ item }) => <EnrollmentRow enrollment={item} />}
    />
  );
}

/** Opens the enrolment, or its payment while that is pending. */
function EnrollmentRow({ enrollment }) {
  const navigation = useNavigation();
  const { id, kind, status, date, classGroup } = enrollment;
  const badge = getEnrollmentBadge(enrollment);
  const name = formatClassName(classGroup);
  const schedule =
    kind === 'trial' ? `${formatShortDate(date)}, ${classGroup.time}` : formatClassTime(classGroup);
  const details = `${schedule} · ${classGroup.venue.name}`;

  function openEnrollment() {
    if (status === 'held') {
      navigation.navigate('Payment', getResumePaymentParams(enrollment));
    } else {
      navigation.navigate('EnrollmentDetail', { enrollmentId: id });
    }
  }

  return (
    <Card
      aria-label={`${name}, ${details}, ${badge.label}`}
      onPress={openEnrollment}
      style={styles.card}
    >
      <Photo url={classGroup.venue.thumbnailUrl} size={64} />
      <View style={styles.texts}>
        <Text variant="subheading">{name}</Text>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
        <Badge {...badge} style={styles.badge} />
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
