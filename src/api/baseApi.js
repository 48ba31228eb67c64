import { createApi } from '@reduxjs/toolkit/query/react';

import { sendRequest } from './baseQuery';

/** The API without endpoints; `generated/endpoints.js` injects them. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
});
