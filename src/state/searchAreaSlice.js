import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_CENTER, roundCoordinates } from '../utils/geo';

/**
 * Where the player searches for courts and classes.
 *
 * @typedef {object} SearchArea
 * @property {import('../services/types').Coordinates} center
 * @property {'default' | 'device' | 'place' | 'map'} source What gave `center`.
 * @property {string | null} label A place's name, or null while `center` has none.
 * @property {number} radiusKm
 */

export const DEFAULT_RADIUS_KM = 10;
export const MAX_RADIUS_KM = 50;
export const RADIUS_OPTIONS_KM = [2, 5, DEFAULT_RADIUS_KM, 20, MAX_RADIUS_KM];

export const searchAreaSlice = createSlice({
  name: 'searchArea',
  /** @type {SearchArea} */
  initialState: {
    center: DEFAULT_CENTER,
    source: 'default',
    label: 'São Paulo, SP',
    radiusKm: DEFAULT_RADIUS_KM,
  },
  reducers: {
    setSearchCenter(state, { payload: { center, source, label } }) {
      const { lat, lng } = roundCoordinates(center);
      const isSameCenter = lat === state.center.lat && lng === state.center.lng;
      state.label = label ?? (isSameCenter ? state.label : null);
      state.center = { lat, lng };
      state.source = source;
    },
    setSearchLabel(state, { payload: label }) {
      state.label = label;
    },
    setSearchRadius(state, { payload: radiusKm }) {
      state.radiusKm = radiusKm;
    },
  },
  selectors: {
    selectSearchArea: state => state,
  },
});

export const { setSearchCenter, setSearchLabel, setSearchRadius } = searchAreaSlice.actions;
export const { selectSearchArea } = searchAreaSlice.selectors;
