import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { getClassSummary } from '../utils/classes';
import { formatShortDate, formatTime } from '../utils/datetime';
import { getEnrollmentBadge, getEnrollmentState } from '../utils/enrollments';
import { formatAmount, formatPrice } from '../utils/money';
import { CalendarEventButton } from './AddToCalendarButton';
import { Badge } from './Badge';
import { Card } from './Card';
import { DetailRow } from './DetailRow';
import { Divider } from './Divider';
import { Text } from './Text';
import { VenueSummary } from './VenueSummaryCard';

/** @param {{enrollment: import('../utils/enrollments').Enrollment}} props */
export function EnrollmentCard({ enrollment, style }) {
  const { t } = useTranslation('classes');
  const { classGroup, kind, subscription, nextSessions, refundedCents } = enrollment;
  const [nextSession] = nextSessions;

  return (
    <Card style={[styles.card, style]}>
      <VenueSummary {...getClassSummary(classGroup)} />
      <Badge {...getEnrollmentBadge(enrollment)} style={styles.badge} />
      <Divider />
      <DetailRow label={t('enrollment.teacher')} value={classGroup.teacher.name} />
      {nextSession && (
        <DetailRow
          label={t(kind === 'trial' ? 'enrollment.date' : 'enrollment.nextSession')}
          value={`${formatShortDate(nextSession.start)} · ${formatTime(nextSession.start)}`}
        />
      )}
      {!nextSession && kind === 'trial' && (
        <DetailRow label={t('enrollment.date')} value={formatShortDate(enrollment.date)} />
      )}
      {kind === 'trial' && (
        <DetailRow
          label={t('enrollment.price')}
          value={t('enrollment.free')}
          valueColor="success"
        />
      )}
      {refundedCents > 0 && (
        <DetailRow
          label={t('enrollment.refundTotal')}
          value={formatAmount(refundedCents)}
          valueColor="success"
        />
      )}
      {getEnrollmentState(enrollment) === 'active' && <NextCharge subscription={subscription} />}
    </Card>
  );
}

/** Adds the enrolment's next class to the calendar. Renders nothing without one, or before the payment. */
export function AddSessionToCalendarButton({ enrollment: { classGroup, status, nextSessions } }) {
  const { t } = useTranslation('classes');
  if (status === 'held' || nextSessions.length === 0) {
    return null;
  }
  const { sport, venue, court, teacher } = classGroup;
  const [{ start, end }] = nextSessions;
  const title = t('calendarTitle', { sport: t(`common:sports.${sport}`), venueName: venue.name });
  const notes = `${court.name} · ${t('teacherName', { name: teacher.name })}`;
  return <CalendarEventButton venue={venue} event={{ title, notes, start, end }} />;
}

function NextCharge({ subscription: { nextChargeAt, priceCents, laterPriceCents, savedCard } }) {
  const { t } = useTranslation('classes');
  return (
    <>
      <DetailRow
        label={t('enrollment.nextCharge')}
        value={`${formatShortDate(nextChargeAt)} · ${formatPrice(priceCents)}`}
      />
      {laterPriceCents && (
        <DetailRow label={t('enrollment.laterPrice')} value={formatPrice(laterPriceCents)} />
      )}
      <Text variant="caption" color="textMuted">
        {savedCard ? t('enrollment.byCard', savedCard) : t('enrollment.byReminder')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  badge: { alignSelf: 'flex-start' },
});
