import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../../components/EmptyState';
import { PagedList } from '../../../../components/PagedList';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { CardSkeletons } from '../../../../components/Skeleton';
import { Text } from '../../../../components/Text';
import { usePagedList } from '../../../../hooks/usePagedList';

/** A screen that lists a venue's pages from `endpoint`, with the texts under `keyPrefix`. */
export function VenueListScreen({ endpoint, venueId, keyPrefix, emptyIcon, ...listProps }) {
  const { t } = useTranslation('ownerDashboard', { keyPrefix });
  const list = usePagedList(endpoint, venueId);
  return (
    <Screen header={<ScreenHeader title={t('title')} />} isScrollable={false}>
      <PagedList
        list={list}
        header={list.items.length > 0 ? <Text color="textMuted">{t('message')}</Text> : null}
        skeleton={<CardSkeletons heights={[82, 82, 82, 82, 82]} />}
        empty={<EmptyState icon={emptyIcon} title={t('emptyTitle')} message={t('emptyMessage')} />}
        {...listProps}
      />
    </Screen>
  );
}
