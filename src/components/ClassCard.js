import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { countFreeSeats, formatClassName, formatClassTime, getSeatsBadge } from '../utils/classes';
import { formatDistance } from '../utils/geo';
import { formatPrice } from '../utils/money';
import { Avatar } from './Avatar';
import { Badge } from './Badge';
import { Card } from './Card';
import { Photo } from './Photo';
import { Skeleton, SkeletonGroup } from './Skeleton';
import { Text } from './Text';

const PHOTO_HEIGHT = 104;
const NO_BREAK_SPACE = '\u00a0';

/**
 * Opens the class. With `isInVenue` it names the court, and leaves out the venue and its photo.
 *
 * @param {{classGroup: import('../utils/classes').ClassGroup, isInVenue?: boolean}} props
 */
export function ClassCard({ classGroup, isInVenue = false }) {
  const { t } = useTranslation('classes');
  const navigation = useNavigation();
  const { venue, court, teacher, distanceKm, trialOffered } = classGroup;
  const seatsBadge = getSeatsBadge(classGroup);
  const teacherName = t('teacherName', { name: teacher.name });
  const trialLabel = trialOffered && countFreeSeats(classGroup) > 0 ? t('trial.badge') : null;
  const location = isInVenue
    ? [court.name]
    : [venue.name, formatDistance(distanceKm).replace(' ', NO_BREAK_SPACE)];
  const details = [formatClassTime(classGroup), ...location].join(' · ');
  const price = formatPrice(classGroup.monthlyPriceCents) + t('perMonth');
  const labelParts = [
    formatClassName(classGroup),
    details,
    teacherName,
    price,
    seatsBadge.label,
    trialLabel,
  ];
  const trialBadge = trialLabel && (
    <Badge tone="accent" label={trialLabel} style={styles.trialBadge} />
  );

  return (
    <Card
      isFlush
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ClassDetail', { classId: classGroup.id })}
    >
      {!isInVenue && (
        <Photo url={venue.photoUrl} style={styles.photo}>
          <View style={styles.photoOverlay}>{trialBadge}</View>
        </Photo>
      )}
      <View style={styles.body}>
        {isInVenue && trialBadge}
        <View>
          <View style={styles.wrappingRow}>
            <Text variant="subheading" style={styles.flexibleText}>
              {t(`common:sports.${classGroup.sport}`)}
              <Text variant="captionStrong" color="textMuted">
                {' · '}
                {t(`levels.${classGroup.level}`)}
              </Text>
            </Text>
            <MonthlyPrice priceCents={classGroup.monthlyPriceCents} />
          </View>
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        </View>
        <View style={[styles.wrappingRow, styles.teacherRow]}>
          <View style={styles.teacher}>
            <Avatar name={teacher.name} size="small" />
            <Text numberOfLines={2} style={styles.flexibleText}>
              {teacherName}
            </Text>
          </View>
          <Badge {...seatsBadge} />
        </View>
      </View>
    </Card>
  );
}

export function ClassCardSkeletons() {
  return (
    <SkeletonGroup>
      {[0, 1, 2].map(index => (
        <Card key={index} isFlush>
          <Skeleton radius={0} height={PHOTO_HEIGHT} />
          <View style={styles.body}>
            <Skeleton width="50%" height={20} />
            <Skeleton width="80%" height={14} />
            <Skeleton width="40%" height={28} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function MonthlyPrice({ priceCents, variant = 'subheading' }) {
  const { t } = useTranslation('classes');
  return (
    <Text variant={variant}>
      {formatPrice(priceCents)}
      <Text variant="caption" color="textMuted">
        {t('perMonth')}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  photo: { height: PHOTO_HEIGHT },
  photoOverlay: { position: 'absolute', top: spacing.md, left: spacing.md, right: spacing.md },
  trialBadge: { alignSelf: 'flex-start' },
  body: { gap: spacing.sm, padding: 14 },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  teacherRow: { rowGap: spacing.sm },
  teacher: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexibleText: { flexShrink: 1 },
});
