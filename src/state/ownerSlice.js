import { createSlice } from '@reduxjs/toolkit';

import { selectSessionUser } from './sessionSlice';

/** Which tabs an owner sees, and which venue the dashboard and the schedule show. */
export const ownerSlice = createSlice({
  name: 'owner',
  initialState: { isOwnerMode: false, selectedVenueId: null },
  reducers: {
    setOwnerMode(state, { payload: isOwnerMode }) {
      state.isOwnerMode = isOwnerMode;
    },
    setSelectedVenueId(state, { payload: venueId }) {
      state.selectedVenueId = venueId;
    },
  },
  selectors: {
    selectSelectedVenueId: state => state.selectedVenueId,
  },
});

export const { setOwnerMode, setSelectedVenueId } = ownerSlice.actions;
export const { selectSelectedVenueId } = ownerSlice.selectors;

export function selectIsOwner(state) {
  return selectSessionUser(state)?.roles.includes('owner') ?? false;
}

export function selectIsOwnerMode(state) {
  return state.owner.isOwnerMode && selectIsOwner(state);
}
