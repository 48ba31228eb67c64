import { useMemo, useState } from 'react';

import { api } from '../api';
import { useOfflineFallback } from './useOfflineFallback';

/**
 * Defines an endpoint that accumulates the pages of a route that takes `cursor` and returns `items`
 * and `nextCursor`. The generated endpoint of such a route returns only one page.
 *
 * @param {string} name Unique among the API's endpoints.
 * @param {object} options
 * @param {(queryArg: any) => {url: string, params?: object}} options.getRequest
 * @param {string[]} options.tags The route's tags in openapi.yaml.
 */
export function createPagedEndpoint(name, { getRequest, tags }) {
  const { endpoints } = api.injectEndpoints({
    endpoints: build => ({
      [name]: build.infiniteQuery({
        query: ({ queryArg, pageParam }) => {
          const { url, params } = getRequest(queryArg);
          return { url, params: { ...params, cursor: pageParam } };
        },
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: lastPage => lastPage.nextCursor,
        },
        providesTags: tags,
      }),
    }),
  });
  return endpoints[name];
}

/**
 * Subscribes to an endpoint of `createPagedEndpoint`. `items` joins the pages loaded so far or,
 * offline, those that the persisted cache has for the endpoint; `fallbackOptions` go to
 * `useOfflineFallback`.
 *
 * @returns {{query: object, items: any[], loadNextPage: () => void, refresh: () => Promise<void>,
 *   isRefreshing: boolean}} The `list` of a `PagedList`.
 */
export function usePagedList(endpoint, queryArg, queryOptions, fallbackOptions) {
  const onlineQuery = endpoint.useInfiniteQuery(queryArg, queryOptions);
  const query = useOfflineFallback(onlineQuery, endpoint.name, queryArg, fallbackOptions);
  // `query.isFetching` would also show the spinner for refetches that the user did not ask for.
  const [isRefreshing, setIsRefreshing] = useState(false);
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  async function refresh() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return { query, items, loadNextPage, refresh, isRefreshing };
}
