import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { groupByPeriod, isSelectable } from '../slots';
import { CourtDetails } from './CourtDetails';
import { PeriodSection } from './PeriodSection';
import { EmptyDay, FullDayCard } from './UnavailableDay';
import { SlotGridSkeleton } from './VenueSkeleton';

const RESTRICTION_ICONS = { ownVenue: 'store-outline', paused: 'pause-circle-outline' };

function findScrollPeriod(periods, scrollTarget) {
  const endsAfterTarget = slot => Date.parse(slot.end) > Date.parse(scrollTarget.start);
  return scrollTarget && periods.find(period => period.slots.some(endsAfterTarget));
}

function DaySlots({ slots, grid }) {
  const periods = groupByPeriod(slots, grid.date);
  const scrollPeriod = findScrollPeriod(periods, grid.scrollTarget);
  return (
    <>
      {!slots.some(isSelectable) && <FullDayCard grid={grid} />}
      {periods.map(period => (
        <PeriodSection
          key={period.name}
          period={period}
          selectedSlots={grid.selection.selectedSlots}
          scrollTarget={period === scrollPeriod ? grid.scrollTarget : null}
          isReadOnly={grid.restriction !== null}
          isStale={grid.isStale}
          onPressSlot={grid.pressSlot}
        />
      ))}
    </>
  );
}

/**
 * The chosen court's details and its slots on the chosen date.
 *
 * @param {{grid: import('../useSlotGrid').SlotGrid, liveStatus: string}} props
 */
export function TimesPanel({ grid, liveStatus }) {
  const { t } = useTranslation('venue');
  const { court, query, restriction, isStale } = grid;
  return (
    <>
      <CourtDetails court={court} liveStatus={isStale ? null : liveStatus} />
      {restriction && (
        <Notice
          tone="info"
          icon={RESTRICTION_ICONS[restriction]}
          message={t(`restrictions.${restriction}`)}
        />
      )}
      <QueryView
        query={query}
        skeleton={<SlotGridSkeleton />}
        isEmpty={slots => slots.length === 0}
        empty={<EmptyDay grid={grid} />}
      >
        {slots => <DaySlots slots={slots} grid={grid} />}
      </QueryView>
    </>
  );
}
