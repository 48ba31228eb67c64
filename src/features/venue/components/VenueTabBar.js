import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { VENUE_TABS } from '../venueTabs';

export const VenueTabBar = memo(function VenueTabBarView({ tabName, onChange }) {
  const { t } = useTranslation();
  const options = VENUE_TABS.map(tab => ({ value: tab.name, label: t(tab.titleKey) }));
  return <SegmentedControl options={options} value={tabName} onChange={onChange} />;
});
