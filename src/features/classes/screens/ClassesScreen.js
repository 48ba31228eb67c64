import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../../../components/Button';
import { ClassCard, ClassCardSkeletons } from '../../../components/ClassCard';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/ScreenHeader';
import { SportChips } from '../../../components/SportChips';
import { createPagedEndpoint, usePagedList } from '../../../hooks/usePagedList';
import { useSearchArea } from '../../../hooks/useSearchArea';
import { MAX_RADIUS_KM, setSearchRadius } from '../../../state/searchAreaSlice';
import { spacing } from '../../../theme';
import { RadiusPicker } from '../components/RadiusPicker';

const classPages = createPagedEndpoint('listClassPages', {
  getRequest: params => ({ url: '/classes', params }),
  tags: ['classes'],
});

export function ClassesScreen() {
  const { t } = useTranslation('classes');
  const area = useSearchArea();
  const [sport, setSport] = useState(null);
  const { center, radiusKm, source } = area;
  // After a cold start the device has usually moved, so offline its last search applies until a filter changes.
  const [initialRadiusKm] = useState(radiusKm);
  const acceptsLatest = source === 'device' && !sport && radiusKm === initialRadiusKm;
  const queryArg = { ...center, radiusKm, sport };
  const list = usePagedList(classPages, queryArg, undefined, { acceptsLatest });

  return (
    <Screen
      isScrollable={false}
      header={<TabHeader title={t('title')} action={<RadiusPicker area={area} />} />}
      offlineMessage={list.query.currentData && t('common:offline.savedData')}
    >
      <View style={styles.sports}>
        <SportChips selectedSport={sport} onSelect={setSport} />
      </View>
      <PagedList
        list={list}
        skeleton={<ClassCardSkeletons />}
        empty={<NoClasses area={area} sport={sport} onClearSport={() => setSport(null)} />}
        renderItem={({ item }) => <ClassCard classGroup={item} />}
      />
    </Screen>
  );
}

function NoClasses({ area, sport, onClearSport }) {
  const { t } = useTranslation('classes');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return (
    <EmptyState
      icon="whistle-outline"
      title={t('search.emptyTitle')}
      message={t(sport ? 'search.emptySportMessage' : 'search.emptyMessage', {
        radiusKm: area.radiusKm,
      })}
    >
      {area.radiusKm < MAX_RADIUS_KM && (
        <Button
          label={t('search.widenRadius', { radiusKm: MAX_RADIUS_KM })}
          onPress={() => dispatch(setSearchRadius(MAX_RADIUS_KM))}
        />
      )}
      {sport ? (
        <Button variant="secondary" label={t('search.allSports')} onPress={onClearSport} />
      ) : (
        <Button
          variant="secondary"
          label={t('search.changeArea')}
          onPress={() => navigation.navigate('PlaceSearch')}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  sports: { paddingBottom: spacing.xs },
});
