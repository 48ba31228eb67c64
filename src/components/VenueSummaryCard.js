import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Card } from './Card';
import { Photo } from './Photo';
import { Text } from './Text';

/**
 * A venue's photo and name, with what is played there (`subtitle`) and when (`schedule`).
 *
 * @param {object} props
 * @param {import('../api/generated/schema').components['schemas']['VenueSummary']} props.venue
 */
export function VenueSummary({ venue, subtitle, schedule, photoSize = 68 }) {
  return (
    <View accessible style={styles.summary}>
      <Photo url={venue.thumbnailUrl} size={photoSize} />
      <View style={styles.texts}>
        <Text variant="subheading" numberOfLines={3}>
          {venue.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
        {schedule ? <Text variant="captionStrong">{schedule}</Text> : null}
      </View>
    </View>
  );
}

export function VenueSummaryCard(summaryProps) {
  return (
    <Card style={styles.card}>
      <VenueSummary {...summaryProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
