import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { PagedList } from '../../../../components/PagedList';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { CardSkeletons } from '../../../../components/Skeleton';
import { Text } from '../../../../components/Text';
import { usePagedList } from '../../../../hooks/usePagedList';

/** A screen that lists a venue's pages from `endpoint`, with the texts under `keyPrefix`. */
export function VenueListScreen({ endpoint, venueId, keyPrefix, emptyIcon, ...listProps }) {
  const { t } = useTranslation('ownerDashboard');
  const navigation = useNavigation();
  const list = usePagedList(endpoint, venueId);
  return (
    <Screen header={<ScreenHeader title={t(`${keyPrefix}.title`)} />} isScrollable={false}>
      <PagedList
        list={list}
        header={
          list.items.length > 0 ? <Text color="textMuted">{t(`${keyPrefix}.message`)}</Text> : null
        }
        skeleton={<CardSkeletons heights={[82, 82, 82, 82, 82]} />}
        empty={
          <EmptyState
            icon={emptyIcon}
            title={t(`${keyPrefix}.emptyTitle`)}
            message={t(`${keyPrefix}.emptyMessage`)}
          >
            <Button
              label={t('today.openSchedule')}
              onPress={() => navigation.popTo('Home', { screen: 'Schedule' })}
            />
          </EmptyState>
        }
        {...listProps}
      />
    </Screen>
  );
}
