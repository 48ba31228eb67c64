import { useCallback, useLayoutEffect, useReducer } from 'react';

import { useVenueToday } from '../../hooks/useServerTime';
import { addDays, BOOKABLE_DAY_COUNT } from '../../utils/datetime';
import { createGridState, gridReducer } from './gridReducer';
import { EMPTY_SELECTION } from './selection';
import { useCourtSlots } from './useCourtSlots';

function findCourt(courts, courtId, sport) {
  return (
    courts.find(court => court.id === courtId) ??
    courts.find(court => court.sports.includes(sport)) ??
    courts[0]
  );
}

function isBookableDate(date, today) {
  return date >= today && date < addDays(today, BOOKABLE_DAY_COUNT);
}

/** Returns why `venue` cannot be booked, or null. */
function getRestriction(venue) {
  if (venue.isOwnVenue) {
    return 'ownVenue';
  }
  return venue.status === 'live' ? null : 'paused';
}

/**
 * The state of the slot grid of `venue`, which has at least one court: the court and date on
 * display, their slots and the selection. Its callbacks are stable.
 *
 * @typedef {ReturnType<typeof useSlotGrid>} SlotGrid
 */
export function useSlotGrid(venue, params) {
  const [state, dispatch] = useReducer(gridReducer, params, createGridState);
  if (state.params !== params) {
    dispatch({ type: 'paramsChanged', params });
  }

  // The chosen court can be deleted, and the chosen date can pass, while the screen is open.
  const today = useVenueToday(venue.timeZone);
  const court = findCourt(venue.courts, state.courtId, params.sport);
  const date = isBookableDate(state.date, today) ? state.date : today;
  const { query, isSettled, isStale } = useCourtSlots(court.id, date);
  const slots = query.currentData;
  const restriction = getRestriction(venue);

  useLayoutEffect(() => {
    if (isSettled) {
      dispatch({ type: 'slotsReceived', slots });
    }
  }, [isSettled, slots, state.pendingRange]);

  return {
    today,
    court,
    date,
    query,
    isStale,
    restriction,
    selection: restriction ? EMPTY_SELECTION : state.selection,
    scrollTarget: state.scrollTarget,
    selectCourt: useCallback(courtId => dispatch({ type: 'courtSelected', courtId }), []),
    selectDate: useCallback(nextDate => dispatch({ type: 'dateSelected', date: nextDate }), []),
    pressSlot: useCallback(slot => dispatch({ type: 'slotPressed', slot }), []),
  };
}
