import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useGetVenueQuery, useListPlanOptionsQuery } from '../../../api';
import { useLiveVenue } from '../../../api/live';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { PendingPaymentBanner } from '../../../components/PendingPaymentBanner';
import { PlanGameList } from '../../../components/PlanGameList';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { CardSkeletons } from '../../../components/Skeleton';
import { SummaryBar } from '../../../components/SummaryBar';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { useVenueToday } from '../../../hooks/useServerTime';
import { formatInlineDate, formatTimeRange, parseVenueTime } from '../../../utils/datetime';
import { formatPrice } from '../../../utils/money';
import { PlanChoices } from '../components/PlanChoices';
import { StartTimePicker } from '../components/StartTimePicker';

/**
 * Route parameters: `venueId` and the selection, all of it optional: `courtId`, `weekday`,
 * `hourCount` and `startTime`. The selection lives in them, so that a payment can return to it.
 */
export function PlanSetupScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('plans');
  const venueQuery = useGetVenueQuery({ id: params.venueId });
  useLiveVenue(params.venueId);
  const venue = venueQuery.currentData;
  const header = <ScreenHeader title={t('setup.title')} />;

  if (venue?.courts.length > 0) {
    return <PlanSetup header={header} venue={venue} params={params} navigation={navigation} />;
  }
  return (
    <Screen header={header}>
      <QueryView query={venueQuery} skeleton={<CardSkeletons heights={[70, 70, 44, 200]} />}>
        {() => (
          <EmptyState
            icon="plus"
            title={t('venue:noCourts.title')}
            message={t('venue:noCourts.message')}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function PlanSetup({ header, venue, params, navigation }) {
  const { t } = useTranslation('plans');
  const isOffline = useIsOffline();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const hasRevealedDatesRef = useRef(params.startTime !== undefined);
  const today = useVenueToday(venue.timeZone);
  const { weekday = parseVenueTime(today).day(), hourCount = 1, startTime } = params;
  const { id: courtId, name: courtName } =
    venue.courts.find(({ id }) => id === params.courtId) ?? venue.courts[0];
  const optionsQuery = useListPlanOptionsQuery(
    { id: courtId, weekday, hourCount },
    usePollingOptions(),
  );
  const option = optionsQuery.currentData?.find(item => item.startTime === startTime);
  const isAvailable = option !== undefined && !option.takenDate;

  // The first choice of a time adds its dates below the fold.
  function revealDates() {
    if (!hasRevealedDatesRef.current) {
      hasRevealedDatesRef.current = true;
      scrollRef.current.scrollToEnd({ animated: !isMotionReduced });
    }
  }

  function openCheckout() {
    navigation.navigate('Checkout', {
      purchaseKind: 'plan',
      courtId,
      startDate: option.startDate,
      startTime,
      hourCount,
      expectedTotalCents: option.totalCents,
    });
  }

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      offlineMessage={t('setup.offline')}
      footer={
        isAvailable && (
          <SummaryBar
            caption={t('everyFourWeeks')}
            value={formatPrice(option.totalCents)}
            actionLabel={t('common:actions.continue')}
            isDisabled={isOffline}
            onAction={openCheckout}
          />
        )
      }
    >
      <PendingPaymentBanner />
      <PlanChoices
        courts={venue.courts}
        courtId={courtId}
        weekday={weekday}
        hourCount={hourCount}
        onChange={navigation.setParams}
      />
      <Section title={t('setup.time')}>
        <QueryView
          query={optionsQuery}
          skeleton={<CardSkeletons heights={[44, 58, 58]} />}
          isEmpty={options => options.length === 0}
          empty={
            <EmptyState
              icon="calendar-remove-outline"
              title={t('setup.closedTitle')}
              message={t('setup.closedMessage')}
            />
          }
        >
          {options => (
            <StartTimePicker
              options={options}
              startTime={startTime}
              isStale={isOffline}
              onChange={value => navigation.setParams({ startTime: value })}
            />
          )}
        </QueryView>
      </Section>
      {option?.takenDate && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          message={t('setup.taken', { time: startTime, date: formatInlineDate(option.takenDate) })}
        />
      )}
      {isAvailable && (
        <View onLayout={revealDates}>
          <PlanGameList
            title={t('games.firstCycle')}
            hint={`${courtName} · ${formatTimeRange(option.games[0].start, option.games[0].end)}`}
            games={option.games}
            laterSkippedDates={option.skippedDates}
          />
        </View>
      )}
      <Notice tone="plan" icon="repeat" message={t('setup.terms')} />
    </Screen>
  );
}
