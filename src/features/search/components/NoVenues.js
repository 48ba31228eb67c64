import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { MAX_RADIUS_KM } from '../../../state/searchAreaSlice';
import { countFilters, NO_FILTERS } from '../filters';

/** The empty result, with the first two actions that could still find a venue. */
export function NoVenues({ criteria, onOpenPlaceSearch }) {
  const { t } = useTranslation('search');
  const { area, filters, changeFilters, changeRadius } = criteria;
  const hasFilters = countFilters(filters) > 0;
  const isMaxRadius = area.radiusKm === MAX_RADIUS_KM;
  const unfilteredKey = isMaxRadius ? 'empty.maxRadiusMessage' : 'empty.message';
  const actions = [
    hasFilters && { label: t('filters.clear'), onPress: () => changeFilters(NO_FILTERS) },
    !isMaxRadius && {
      label: t('empty.widenRadius', { radiusKm: MAX_RADIUS_KM }),
      onPress: () => changeRadius(MAX_RADIUS_KM),
    },
    { label: t('empty.changeCity'), onPress: onOpenPlaceSearch },
  ];

  return (
    <EmptyState
      icon={hasFilters ? 'tune-variant' : 'magnify'}
      title={t(hasFilters ? 'empty.filteredTitle' : 'empty.title')}
      message={t(hasFilters ? 'empty.filteredMessage' : unfilteredKey, {
        radiusKm: area.radiusKm,
      })}
    >
      {actions
        .filter(Boolean)
        .slice(0, 2)
        .map((action, index) => (
          <Button
            key={action.label}
            isCompact
            variant={index === 0 ? 'primary' : 'secondary'}
            {...action}
          />
        ))}
    </EmptyState>
  );
}
