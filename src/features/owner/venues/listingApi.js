import { api } from '../../../api';

// The server allows an upload 40 seconds.
const UPLOAD_TIMEOUT_MS = 45000;

// Without this, the screen would show the previous listing until the refetch ends.
async function cacheReturnedListing({ id }, { dispatch, queryFulfilled }) {
  const [{ value }] = await Promise.allSettled([queryFulfilled]);
  if (value) {
    dispatch(api.util.updateQueryData('getListing', { id }, () => value.data));
  }
}

async function cacheReturnedCourt(_request, { dispatch, queryFulfilled }) {
  const [{ value }] = await Promise.allSettled([queryFulfilled]);
  if (value) {
    const court = value.data;
    dispatch(
      api.util.updateQueryData('getListing', { id: court.venueId }, ({ venue: { courts } }) => {
        const index = courts.findIndex(({ id }) => id === court.id);
        courts[index < 0 ? courts.length : index] = court;
      }),
    );
  }
}

const listingApi = api.enhanceEndpoints({
  endpoints: {
    addPhoto: {
      query: ({ id, idempotencyKey, body, onUploadProgress }) => ({
        url: `/owner/venues/${encodeURIComponent(id)}/photos`,
        method: 'POST',
        // On a phone, axios would otherwise label the form as URL-encoded.
        headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': idempotencyKey },
        timeout: UPLOAD_TIMEOUT_MS,
        body,
        onUploadProgress,
      }),
      onQueryStarted: cacheReturnedListing,
    },
    orderPhotos: { onQueryStarted: cacheReturnedListing },
    removePhoto: { onQueryStarted: cacheReturnedListing },
    updateVenue: { onQueryStarted: cacheReturnedListing },
    publishVenue: { onQueryStarted: cacheReturnedListing },
    pauseVenue: { onQueryStarted: cacheReturnedListing },
    createCourt: { onQueryStarted: cacheReturnedCourt },
    updateCourt: { onQueryStarted: cacheReturnedCourt },
  },
});

export const {
  useAddPhotoMutation,
  useOrderPhotosMutation,
  useRemovePhotoMutation,
  useUpdateVenueMutation,
  usePublishVenueMutation,
  usePauseVenueMutation,
  useCreateCourtMutation,
  useUpdateCourtMutation,
} = listingApi;
