import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListOwnerVenuesQuery } from '../../../../api';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { QueryView } from '../../../../components/QueryView';
import { Screen } from '../../../../components/Screen';
import { TabHeader } from '../../../../components/ScreenHeader';
import { CardSkeletons } from '../../../../components/Skeleton';
import { Text } from '../../../../components/Text';
import { spacing } from '../../../../theme';
import { NoVenuesState } from '../../components/NoVenuesState';
import { formatCourts } from '../checklist';
import { OwnerVenueCard } from '../components/OwnerVenueCard';

export function OwnerVenuesScreen({ navigation }) {
  const { t } = useTranslation('ownerVenues');
  const query = useListOwnerVenuesQuery();
  const addVenue = () => navigation.navigate('VenueEditor');

  const header = (
    <TabHeader
      title={t('list.title')}
      action={<IconButton icon="plus" label={t('list.add')} onPress={addVenue} />}
    />
  );

  return (
    <Screen header={header} offlineMessage={t('offline')}>
      <QueryView
        query={query}
        skeleton={<CardSkeletons heights={[260, 260]} />}
        isEmpty={({ items }) => items.length === 0}
        empty={<NoVenuesState />}
      >
        {({ items }) =>
          items.map(venue => (
            <OwnerVenueCard
              key={venue.id}
              venue={venue}
              onPress={() => navigation.navigate('VenueChecklist', { venueId: venue.id })}
            >
              <View style={styles.summary}>
                <Text variant="bodyStrong" style={styles.summaryText}>
                  {venue.status === 'draft' ? t('list.continueDraft') : formatCourts(venue.courts)}
                </Text>
                <Icon name="chevron-right" color="textMuted" />
              </View>
            </OwnerVenueCard>
          ))
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.sm },
  summaryText: { flex: 1 },
});
