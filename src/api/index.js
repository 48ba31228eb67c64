import { generatedApi } from './generated/endpoints';

const provideTagById =
  type =>
  (_result, _error, { id }) => [{ type, id }];

/** Endpoints provide the tags of openapi.yaml. Those that live updates name by ID add that ID. */
export const api = generatedApi.enhanceEndpoints({
  endpoints: {
    getVenue: { providesTags: provideTagById('venues') },
    listSlots: { providesTags: provideTagById('slots') },
    getNextFreeDate: { providesTags: provideTagById('slots') },
    getSchedule: {
      providesTags: (schedule, _error, { id }) => [
        'bookings',
        'classes',
        { type: 'venues', id },
        ...(schedule?.courts ?? []).map(({ court }) => ({ type: 'slots', id: court.id })),
      ],
    },
    getQuote: { providesTags: provideTagById('slots') },
    listPlanOptions: { providesTags: provideTagById('slots') },
    getPlanQuote: { providesTags: provideTagById('slots') },
    listWeeklyPrices: { providesTags: provideTagById('slots') },
  },
});

export * from './generated/endpoints';
