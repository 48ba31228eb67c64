import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { AMENITY_ICONS } from '../../../utils/amenities';
import { SPORT_ICONS } from '../../../utils/sports';
import { formatCourtKind, formatPriceRange, formatWeekdays } from '../courtTexts';
import { listTimetables } from '../openingHours';
import { formatFullAddress, useVenueActions } from '../useVenueActions';
import { WeeklyPricesSheet } from './WeeklyPricesSheet';

function Courts({ courts }) {
  const [pricedCourt, setPricedCourt] = useState(null);
  return (
    <>
      <ListGroup>
        {courts.map(court => (
          <ListRow
            key={court.id}
            icon={SPORT_ICONS[court.sports[0]]}
            title={court.name}
            subtitle={`${formatCourtKind(court)}\n${formatPriceRange(court)}`}
            onPress={() => setPricedCourt(court)}
          />
        ))}
      </ListGroup>
      {pricedCourt && (
        <WeeklyPricesSheet court={pricedCourt} onClose={() => setPricedCourt(null)} />
      )}
    </>
  );
}

function OpeningHours({ courts }) {
  const { t } = useTranslation('venue');
  const timetables = listTimetables(courts);
  return (
    <ListGroup>
      {timetables.map(({ courtNames, dayGroups }, index) => (
        <View key={index} style={styles.timetable}>
          {timetables.length > 1 && <Text variant="bodyStrong">{courtNames.join(', ')}</Text>}
          {dayGroups.map(({ weekdays, intervals }) => (
            <DetailRow
              key={weekdays[0]}
              label={formatWeekdays(weekdays)}
              value={intervals.join('\n') || t('prices.closed')}
            />
          ))}
        </View>
      ))}
    </ListGroup>
  );
}

function Amenities({ amenities }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.amenities}>
      {amenities.map(amenity => (
        <View key={amenity} style={styles.amenity}>
          <Icon name={AMENITY_ICONS[amenity]} size={20} color="textMuted" />
          <Text style={styles.amenityName}>{t(`amenities.${amenity}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

export function AboutPanel({ venue }) {
  const { t } = useTranslation('venue');
  const { openDirections } = useVenueActions(venue);
  const paymentKey = venue.allowsDeposit ? 'about.deposit' : 'about.fullPayment';

  return (
    <View style={styles.panel}>
      <ListGroup>
        <ListRow
          icon="directions"
          title={t('directions.open')}
          subtitle={formatFullAddress(venue)}
          onPress={openDirections}
        />
      </ListGroup>
      <Section title={t('about.courts')}>
        <Courts courts={venue.courts} />
      </Section>
      <Section title={t('about.openingHours')}>
        <OpeningHours courts={venue.courts} />
      </Section>
      {venue.amenities.length > 0 && (
        <Section title={t('amenities')}>
          <Amenities amenities={venue.amenities} />
        </Section>
      )}
      <Section title={t('about.policies')}>
        <ListGroup>
          <ListRow
            icon="shield-check-outline"
            title={t('about.cancellation.title')}
            subtitle={t('about.cancellation.message')}
          />
          <ListRow
            icon="wallet-outline"
            title={t(`${paymentKey}.title`)}
            subtitle={t(`${paymentKey}.message`)}
          />
        </ListGroup>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xl },
  timetable: { gap: spacing.sm, paddingVertical: spacing.md },
  amenities: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  amenity: { minWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  amenityName: { flexShrink: 1, paddingRight: spacing.sm },
});
