import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { MAX_RADIUS_KM } from '../filters';

/** The empty result, with a button for each filter that can still be relaxed. */
export function NoVenues({ filters, onChangeFilters }) {
  const { t } = useTranslation('search');
  const { radiusKm, sport } = filters;
  const canWidenRadius = radiusKm < MAX_RADIUS_KM;
  const message = sport
    ? t('empty.sportMessage', { radiusKm, sport: t(`common:sports.${sport}`) })
    : t('empty.message', { radiusKm });

  return (
    <EmptyState icon="magnify" title={t('empty.title')} message={message}>
      {canWidenRadius && (
        <Button
          isCompact={Boolean(sport)}
          label={t('empty.widenRadius', { radiusKm: MAX_RADIUS_KM })}
          onPress={() => onChangeFilters({ radiusKm: MAX_RADIUS_KM })}
        />
      )}
      {sport && (
        <Button
          variant={canWidenRadius ? 'secondary' : 'primary'}
          isCompact={canWidenRadius}
          label={t('empty.clearSport')}
          onPress={() => onChangeFilters({ sport: null })}
        />
      )}
    </EmptyState>
  );
}
