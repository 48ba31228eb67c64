import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { IconButton } from '../../../../components/IconButton';
import { ListGroup } from '../../../../components/ListGroup';
import { ListRow } from '../../../../components/ListRow';
import { Notice } from '../../../../components/Notice';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { spacing } from '../../../../theme';
import { formatSports, SPORT_ICONS } from '../../../../utils/sports';
import { ListingView } from '../components/ListingView';
import { formatPriceRange } from '../courtForm';

function CourtRow({ court, onEdit, onDuplicate }) {
  const { t } = useTranslation('ownerVenues');
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          icon={SPORT_ICONS[court.sports[0]]}
          title={court.name}
          subtitle={`${formatSports(court.sports)}\n${formatPriceRange(court)}`}
          trailing={false}
          onPress={onEdit}
        />
      </View>
      <IconButton
        icon="content-copy"
        label={t('courts.duplicate', { name: court.name })}
        onPress={onDuplicate}
      />
    </View>
  );
}

export function VenueCourtsScreen({ navigation, route }) {
  const { t } = useTranslation('ownerVenues');
  const { venueId } = route.params;
  const openEditor = params => navigation.navigate('CourtEditor', { venueId, ...params });

  return (
    <ListingView venueId={venueId} title={t('courts.title')} skeletonHeights={[320]}>
      {({ venue: { courts } }) => (
        <Screen
          header={<ScreenHeader title={t('courts.title')} />}
          offlineMessage={t('offline')}
          footer={<Button icon="plus" label={t('courts.add')} onPress={() => openEditor()} />}
        >
          {courts.length === 0 ? (
            <EmptyState icon="plus" title={t('courts.emptyTitle')} message={t('courts.empty')} />
          ) : (
            <>
              <ListGroup>
                {courts.map(court => (
                  <CourtRow
                    key={court.id}
                    court={court}
                    onEdit={() => openEditor({ courtId: court.id })}
                    onDuplicate={() => openEditor({ sourceCourtId: court.id })}
                  />
                ))}
              </ListGroup>
              <Notice icon="content-copy" message={t('courts.duplicateHint')} />
            </>
          )}
        </Screen>
      )}
    </ListingView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
});
