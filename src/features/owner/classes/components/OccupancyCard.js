import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../../components/Avatar';
import { Card } from '../../../../components/Card';
import { MonthlyPrice } from '../../../../components/ClassCard';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { spacing } from '../../../../theme';
import { formatClassDuration, formatClassName, formatClassTime } from '../../../../utils/classes';
import { ProgressBar } from '../../components/ProgressBar';

/** A class as its owner sees it, with a bar of its taken seats. It is a button when it has `onPress`. */
export function OccupancyCard({ classGroup, onPress }) {
  const { t } = useTranslation('ownerClasses');
  const { capacity, enrolledCount, court, teacher, isEnded } = classGroup;
  const schedule = [
    formatClassTime(classGroup),
    formatClassDuration(classGroup.durationMin),
    court.name,
  ];

  return (
    <Card onPress={onPress} style={styles.card}>
      <View>
        <View style={styles.row}>
          <Text variant="subheading" style={styles.flexible}>
            {formatClassName(classGroup)}
          </Text>
          {onPress && <Icon name="chevron-right" color="textMuted" />}
        </View>
        <Text variant="caption" color="textMuted">
          {schedule.join(' · ')}
        </Text>
      </View>
      <View style={[styles.row, styles.wrapping]}>
        <View style={[styles.row, styles.shrinking]}>
          <Avatar name={teacher.name} size="small" />
          <Text style={styles.shrinking}>{teacher.name}</Text>
        </View>
        <MonthlyPrice priceCents={classGroup.monthlyPriceCents} />
      </View>
      {!isEnded && (
        <View style={styles.row}>
          <ProgressBar ratio={enrolledCount / capacity} style={styles.flexible} />
          <Text variant="captionStrong">{t('seatsTaken', { enrolledCount, count: capacity })}</Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap', justifyContent: 'space-between' },
  shrinking: { flexShrink: 1 },
  flexible: { flex: 1 },
});
