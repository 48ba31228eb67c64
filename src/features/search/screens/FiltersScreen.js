import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { MoneyField } from '../../../components/MoneyField';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { SportChips } from '../../../components/SportChips';
import { DEFAULT_RADIUS_KM, RADIUS_OPTIONS_KM } from '../../../state/searchAreaSlice';
import { spacing } from '../../../theme';
import { TimeFilter } from '../components/TimeFilter';
import { NO_FILTERS } from '../filters';
import { venuePagesEndpoint } from '../searchApi';
import { usePriceFilterForm } from '../usePriceFilterForm';
import { useSearchFilters } from '../useSearchFilters';

const PRICE_FIELD_MIN_WIDTH = 130;

/** Each choice applies at once, so the button can tell how many venues remain. */
export function FiltersScreen({ navigation }) {
  const { t } = useTranslation('search');
  const { fontScale } = useWindowDimensions();
  const criteria = useSearchFilters();
  const { area, filters, args, changeFilters, changeRadius } = criteria;
  const priceForm = usePriceFilterForm(criteria);
  const venueCount = venuePagesEndpoint.useInfiniteQuery(args).currentData?.pages[0].totalCount;

  function clearFilters() {
    priceForm.reset({ minPriceCents: '', maxPriceCents: '' });
    changeFilters(NO_FILTERS);
    changeRadius(DEFAULT_RADIUS_KM);
  }

  const showResults = priceForm.handleSubmit(priceRange => {
    changeFilters(priceRange);
    navigation.goBack();
  });

  const clearButton = (
    <Button
      variant="link"
      label={t('filters.clearShort')}
      aria-label={t('filters.clear')}
      onPress={clearFilters}
    />
  );
  const resultsLabel =
    venueCount === undefined ? t('filters.show') : t('filters.showCount', { count: venueCount });

  return (
    <Screen
      header={<ScreenHeader title={t('filters.title')} action={clearButton} />}
      offlineMessage={t('filters.offline')}
      footer={<Button label={resultsLabel} onPress={showResults} />}
    >
      <TimeFilter criteria={criteria} />
      <Section title={t('filters.price')}>
        <View style={styles.priceFields}>
          {['minPriceCents', 'maxPriceCents'].map(name => (
            <MoneyField
              key={name}
              control={priceForm.control}
              name={name}
              label={t(`filters.${name}`)}
              placeholder={t('filters.anyPrice')}
              style={[styles.priceField, { minWidth: PRICE_FIELD_MIN_WIDTH * fontScale }]}
            />
          ))}
        </View>
      </Section>
      <Section title={t('filters.radius')}>
        <ChipRow isInsideGutter label={t('filters.radius')}>
          {RADIUS_OPTIONS_KM.map(radiusKm => (
            <Chip
              key={radiusKm}
              label={`${radiusKm} km`}
              isSelected={radiusKm === area.radiusKm}
              onPress={() => changeRadius(radiusKm)}
            />
          ))}
        </ChipRow>
      </Section>
      <Section title={t('sports.label')}>
        <SportChips
          isWrapping
          selectedSport={filters.sport}
          onSelect={sport => changeFilters({ sport })}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  priceFields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  priceField: { flex: 1 },
});
