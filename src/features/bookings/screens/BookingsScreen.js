import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NotificationBell } from '../../../components/NotificationBell';
import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/ScreenHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { spacing } from '../../../theme';

/**
 * Route parameter: `segment`, the name of the segment to show.
 *
 * @typedef {object} Segment
 * @property {string} name
 * @property {string} titleKey
 * @property {import('react').ComponentType} component Its own scrolling list, such as a `PagedList`.
 *
 * @param {{segments: Segment[]}} props
 */
export function BookingsScreen({ navigation, route, segments }) {
  const { t } = useTranslation();
  const selectedSegment =
    segments.find(({ name }) => name === route.params?.segment) ?? segments[0];

  return (
    <Screen
      isScrollable={false}
      header={<TabHeader title={t('bookings:title')} action={<NotificationBell />} />}
      offlineMessage={t('offline.savedData')}
    >
      <SegmentedControl
        options={segments.map(({ name, titleKey }) => ({ value: name, label: t(titleKey) }))}
        value={selectedSegment.name}
        onChange={segment => navigation.setParams({ segment })}
        style={styles.segments}
      />
      <selectedSegment.component />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
