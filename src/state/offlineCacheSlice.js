import { createSlice } from '@reduxjs/toolkit';
import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';

/**
 * The responses that are shown when the server cannot be reached, by endpoint and newest first.
 * RTK Query's own cache cannot serve for this: it drops an unused entry after a minute or when its
 * tag is invalidated.
 *
 * @typedef {{key: string, args: any, data: any, savedAtMs: number}} SavedResponse
 */

const createKey = (endpointName, queryArgs) =>
  defaultSerializeQueryArgs({ endpointName, queryArgs });

function listOtherResponses(state, { endpointName, args }) {
  const key = createKey(endpointName, args);
  return (state[endpointName] ?? []).filter(response => response.key !== key);
}

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  /** @type {Record<string, SavedResponse[]>} */
  initialState: {},
  reducers: {
    saveResponse(state, { payload }) {
      const { endpointName, args, data, savedAtMs, limit } = payload;
      const response = { key: createKey(endpointName, args), args, data, savedAtMs };
      state[endpointName] = [response, ...listOtherResponses(state, payload)].slice(0, limit);
    },
    removeResponse(state, { payload }) {
      state[payload.endpointName] = listOtherResponses(state, payload);
    },
  },
  selectors: {
    selectSavedResponse(state, endpointName, args) {
      const key = createKey(endpointName, args);
      return state[endpointName]?.find(response => response.key === key);
    },
    selectLatestResponse: (state, endpointName) => state[endpointName]?.[0],
  },
});

export const { saveResponse, removeResponse } = offlineCacheSlice.actions;
export const { selectSavedResponse, selectLatestResponse } = offlineCacheSlice.selectors;
