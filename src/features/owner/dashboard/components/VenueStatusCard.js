import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { ToneIcon } from '../../components/ToneIcon';

const ICONS_BY_STATUS = { draft: 'flag-checkered', paused: 'pause' };

/** Says why a draft or paused venue takes no bookings, and opens its checklist. */
export function VenueStatusCard({ venue }) {
  const { t } = useTranslation('ownerDashboard');
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<ToneIcon icon={ICONS_BY_STATUS[venue.status]} tone="accent" />}
        title={t(`${venue.status}.title`)}
        subtitle={t(`${venue.status}.message`)}
        onPress={() => navigation.navigate('VenueChecklist', { venueId: venue.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
