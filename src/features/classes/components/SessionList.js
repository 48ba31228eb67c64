import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Section } from '../../../components/Section';
import { spacing } from '../../../theme';
import { formatShortDate, formatTimeRange } from '../../../utils/datetime';

/** The coming dates of a class. Renders nothing without one. */
export function SessionList({ sessions }) {
  const { t } = useTranslation('classes');
  if (sessions.length === 0) {
    return null;
  }
  return (
    <Section title={t('detail.nextSessions')}>
      <Card style={styles.card}>
        {sessions.map(({ date, start, end }) => (
          <DetailRow
            key={date}
            label={formatShortDate(date)}
            labelColor="text"
            value={formatTimeRange(start, end)}
            valueColor="textMuted"
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
