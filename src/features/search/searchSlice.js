import { createSlice } from '@reduxjs/toolkit';

import { NO_FILTERS } from './filters';

/** The persisted choices of the map. The searched area is in `searchAreaSlice`. */
export const searchSlice = createSlice({
  name: 'search',
  initialState: { filters: { ...NO_FILTERS, sort: 'distance' }, hasExplainedLocation: false },
  reducers: {
    updateFilters(state, { payload: changes }) {
      Object.assign(state.filters, changes);
    },
    markLocationExplained(state) {
      state.hasExplainedLocation = true;
    },
  },
  selectors: {
    selectFilters: state => state.filters,
    selectHasExplainedLocation: state => state.hasExplainedLocation,
  },
});

export const { updateFilters, markLocationExplained } = searchSlice.actions;
export const { selectFilters, selectHasExplainedLocation } = searchSlice.selectors;
