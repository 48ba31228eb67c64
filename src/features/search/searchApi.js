import { api } from '../../api';

/** The generated `searchVenues` returns one page; this endpoint accumulates them by cursor. */
const searchApi = api.injectEndpoints({
  endpoints: build => ({
    searchVenuePages: build.infiniteQuery({
      query: ({ queryArg, pageParam }) => ({
        url: '/venues',
        params: { ...queryArg, cursor: pageParam },
      }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      providesTags: ['search'],
    }),
  }),
});

export const { useSearchVenuePagesInfiniteQuery } = searchApi;
