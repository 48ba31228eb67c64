import { EMPTY_SELECTION, reconcileSelection, selectRange, toggleSlot } from './selection';

/**
 * @typedef {object} GridState
 * @property {object} params The route parameters that were last applied.
 * @property {string} [courtId]
 * @property {string} [date]
 * @property {import('./selection').Selection} selection
 * @property {{start: string, end: string} | null} pendingRange Selected once its slots arrive.
 * @property {{start: string} | null} scrollTarget Each new object scrolls to the slot at `start`.
 */

const EMPTY_GRID = { selection: EMPTY_SELECTION, pendingRange: null, scrollTarget: null };

/** @returns {GridState} Keeps the court and date of `previousState` unless `params` name others. */
export function createGridState(params, previousState = {}) {
  const { start, end } = params;
  return {
    ...EMPTY_GRID,
    params,
    courtId: params.courtId ?? previousState.courtId,
    date: params.date ?? previousState.date,
    pendingRange: start && end ? { start, end } : null,
  };
}

function receiveSlots(state, slots) {
  if (!state.pendingRange) {
    return { ...state, selection: reconcileSelection(state.selection, slots) };
  }
  return {
    ...state,
    selection: selectRange(state.pendingRange, slots),
    pendingRange: null,
    scrollTarget: { start: state.pendingRange.start },
  };
}

/** @param {GridState} state */
export function gridReducer(state, action) {
  switch (action.type) {
    case 'paramsChanged':
      return createGridState(action.params, state);
    case 'courtSelected':
      return { ...state, ...EMPTY_GRID, courtId: action.courtId };
    case 'dateSelected':
      return { ...state, ...EMPTY_GRID, date: action.date };
    case 'slotPressed':
      return { ...state, selection: toggleSlot(state.selection, action.slot), pendingRange: null };
    case 'slotsReceived':
      return receiveSlots(state, action.slots);
    default:
      throw new Error(`Unknown action type: ${action.type}`);
  }
}
