// Code generated from server/api/openapi.yaml by `npm run generate`. DO NOT EDIT.
import { baseApi as api } from '../baseApi';
export const addTagTypes = [
  'health',
  'auth',
  'user',
  'privacy',
  'notifications',
  'preferences',
  'search',
  'places',
  'venues',
  'slots',
  'bookings',
  'pricePreviews',
  'payouts',
  'classes',
  'teachers',
  'push',
  'settings',
  'export',
  'support',
];
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getHealth: build.query({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      createEmailCode: build.mutation({
        query: queryArg => ({
          url: `/auth/email-codes`,
          method: 'POST',
          body: queryArg.emailCodeInput,
        }),
        invalidatesTags: ['auth'],
      }),
      createSession: build.mutation({
        query: queryArg => ({
          url: `/auth/sessions`,
          method: 'POST',
          body: queryArg.sessionInput,
        }),
        invalidatesTags: ['auth'],
      }),
      createAuthorization: build.mutation({
        query: queryArg => ({
          url: `/auth/providers/${encodeURIComponent(String(queryArg.providerId))}/authorizations`,
          method: 'POST',
          body: queryArg.authorizationInput,
        }),
        invalidatesTags: ['auth'],
      }),
      createSocialSession: build.mutation({
        query: queryArg => ({
          url: `/auth/social-sessions`,
          method: 'POST',
          body: queryArg.socialSessionInput,
        }),
        invalidatesTags: ['auth'],
      }),
      deleteSession: build.mutation({
        query: () => ({ url: `/auth/sessions/current`, method: 'DELETE' }),
        invalidatesTags: ['auth'],
      }),
      getCurrentUser: build.query({
        query: () => ({ url: `/me` }),
        providesTags: ['user'],
      }),
      deleteAccount: build.mutation({
        query: () => ({ url: `/me`, method: 'DELETE' }),
        invalidatesTags: ['privacy'],
      }),
      updateLanguage: build.mutation({
        query: queryArg => ({
          url: `/me/language`,
          method: 'PUT',
          body: queryArg.languageInput,
        }),
        invalidatesTags: ['user', 'notifications'],
      }),
      getNotificationPreferences: build.query({
        query: () => ({ url: `/me/notification-preferences` }),
        providesTags: ['preferences'],
      }),
      updateNotificationPreferences: build.mutation({
        query: queryArg => ({
          url: `/me/notification-preferences`,
          method: 'PUT',
          body: queryArg.notificationPreferences,
        }),
        invalidatesTags: ['preferences'],
      }),
      updateProfile: build.mutation({
        query: queryArg => ({
          url: `/me/profile`,
          method: 'PUT',
          body: queryArg.profileInput,
        }),
        invalidatesTags: ['user'],
      }),
      searchVenues: build.query({
        query: queryArg => ({
          url: `/venues`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            radiusKm: queryArg.radiusKm,
            sport: queryArg.sport,
            minPriceCents: queryArg.minPriceCents,
            maxPriceCents: queryArg.maxPriceCents,
            date: queryArg.date,
            startTime: queryArg.startTime,
            hourCount: queryArg.hourCount,
            sort: queryArg.sort,
            venueId: queryArg.venueId,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['search'],
      }),
      listVenuePins: build.query({
        query: queryArg => ({
          url: `/venue-pins`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            radiusKm: queryArg.radiusKm,
            sport: queryArg.sport,
            minPriceCents: queryArg.minPriceCents,
            maxPriceCents: queryArg.maxPriceCents,
            date: queryArg.date,
            startTime: queryArg.startTime,
            hourCount: queryArg.hourCount,
          },
        }),
        providesTags: ['search'],
      }),
      listPlaces: build.query({
        query: queryArg => ({
          url: `/places`,
          params: {
            query: queryArg.query,
          },
        }),
        providesTags: ['places'],
      }),
      getNearestPlace: build.query({
        query: queryArg => ({
          url: `/places/nearest`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ['places'],
      }),
      getVenue: build.query({
        query: queryArg => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['venues'],
      }),
      listSlots: build.query({
        query: queryArg => ({
          url: `/courts/${encodeURIComponent(String(queryArg.id))}/slots`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: ['slots'],
      }),
      getNextFreeDate: build.query({
        query: queryArg => ({
          url: `/courts/${encodeURIComponent(String(queryArg.id))}/next-free-date`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: ['slots'],
      }),
      listWeeklyPrices: build.query({
        query: queryArg => ({
          url: `/courts/${encodeURIComponent(String(queryArg.id))}/weekly-prices`,
        }),
        providesTags: ['venues'],
      }),
      getQuote: build.query({
        query: queryArg => ({
          url: `/courts/${encodeURIComponent(String(queryArg.id))}/quote`,
          params: {
            start: queryArg.start,
            end: queryArg.end,
          },
        }),
        providesTags: ['slots'],
      }),
      listBookings: build.query({
        query: queryArg => ({
          url: `/bookings`,
          params: {
            scope: queryArg.scope,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['bookings'],
      }),
      createBooking: build.mutation({
        query: queryArg => ({
          url: `/bookings`,
          method: 'POST',
          body: queryArg.bookingInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['bookings', 'slots', 'search'],
      }),
      listHolds: build.query({
        query: () => ({ url: `/holds` }),
        providesTags: ['bookings'],
      }),
      getBooking: build.query({
        query: queryArg => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['bookings'],
      }),
      releaseHold: build.mutation({
        query: queryArg => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/release`,
          method: 'POST',
        }),
        invalidatesTags: ['bookings', 'slots', 'search'],
      }),
      cancelBooking: build.mutation({
        query: queryArg => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
          body: queryArg.cancellationInput,
        }),
        invalidatesTags: ['bookings', 'slots', 'search'],
      }),
      listOwnerVenues: build.query({
        query: () => ({ url: `/owner/venues` }),
        providesTags: ['venues'],
      }),
      createVenue: build.mutation({
        query: queryArg => ({
          url: `/owner/venues`,
          method: 'POST',
          body: queryArg.venueInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['venues', 'user'],
      }),
      getListing: build.query({
        query: queryArg => ({
          url: `/owner/venues/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['venues'],
      }),
      updateVenue: build.mutation({
        query: queryArg => ({
          url: `/owner/venues/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.venueInput,
        }),
        invalidatesTags: ['venues', 'search'],
      }),
      deleteVenue: build.mutation({
        query: queryArg => ({
          url: `/owner/venues/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['venues'],
      }),
      publishVenue: build.mutation({
        query: queryArg => ({
          url: `/owner/venues/${encodeURIComponent(String(queryArg.id))}/publish`,
          method: 'POST',
        }),
        invalidatesTags: ['venues', 'search'],
      }),
      pauseVenue: build.mutation({
        query: queryArg => ({
          url: `/owner/venues/${encodeURIComponent(String(queryArg.id))}/pause`,
          method: 'POST',
        }),
        invalidatesTags: ['venues', 'search'],
      }),
      addPhoto: build.mutation({
        query: queryArg => ({
          url: `/owner/venues/${encodeURIComponent(String(queryArg.id))}/photos`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['venues', 'search'],
      }),
      removePhoto: build.mutation({
        query: queryArg => ({
          url: `/owner/venues/${encodeURIComponent(String(queryArg.id))}/photos/${encodeURIComponent(String(queryArg.photoId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['venues', 'search'],
      }),
      orderPhotos: build.mutation({
        query: queryArg => ({
          url: `/owner/venues/${encodeURIComponent(String(queryArg.id))}/photo-order`,
          method: 'PUT',
          body: queryArg.photoOrderInput,
        }),
        invalidatesTags: ['venues', 'search'],
      }),
      previewPrices: build.query({
        query: queryArg => ({
          url: `/price-previews`,
          method: 'POST',
          body: queryArg.pricePreviewInput,
        }),
        providesTags: ['pricePreviews'],
      }),
      createCourt: build.mutation({
        query: queryArg => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/courts`,
          method: 'POST',
          body: queryArg.courtInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['venues'],
      }),
      updateCourt: build.mutation({
        query: queryArg => ({
          url: `/courts/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.courtInput,
        }),
        invalidatesTags: ['venues', 'slots'],
      }),
      deleteCourt: build.mutation({
        query: queryArg => ({
          url: `/courts/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['venues', 'search'],
      }),
      getSchedule: build.query({
        query: queryArg => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/schedule`,
          params: {
            date: queryArg.date,
            dayCount: queryArg.dayCount,
            courtId: queryArg.courtId,
          },
        }),
        providesTags: ['slots', 'bookings', 'venues'],
      }),
      findBookingByCode: build.query({
        query: queryArg => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/booking-by-code`,
          params: {
            code: queryArg.code,
          },
        }),
        providesTags: ['bookings'],
      }),
      markBalancePaid: build.mutation({
        query: queryArg => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/balance-payment`,
          method: 'POST',
        }),
        invalidatesTags: ['bookings'],
      }),
      cancelBookingByOwner: build.mutation({
        query: queryArg => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/owner-cancellation`,
          method: 'POST',
          body: queryArg.ownerCancellationInput,
        }),
        invalidatesTags: ['bookings', 'slots'],
      }),
      createCustomerBooking: build.mutation({
        query: queryArg => ({
          url: `/courts/${encodeURIComponent(String(queryArg.id))}/customer-bookings`,
          method: 'POST',
          body: queryArg.customerBookingInput,
        }),
        invalidatesTags: ['slots'],
      }),
      cancelCustomerBooking: build.mutation({
        query: queryArg => ({
          url: `/customer-bookings/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
          body: queryArg.customerCancellationInput,
        }),
        invalidatesTags: ['slots'],
      }),
      createBlock: build.mutation({
        query: queryArg => ({
          url: `/courts/${encodeURIComponent(String(queryArg.id))}/blocks`,
          method: 'POST',
          body: queryArg.blockInput,
        }),
        invalidatesTags: ['slots', 'bookings'],
      }),
      deleteBlock: build.mutation({
        query: queryArg => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['slots'],
      }),
      getDashboard: build.query({
        query: queryArg => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/dashboard`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: ['bookings'],
      }),
      listPendingBalances: build.query({
        query: queryArg => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/pending-balances`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['bookings'],
      }),
      listTransactions: build.query({
        query: queryArg => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/transactions`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['bookings'],
      }),
      getPayoutAccount: build.query({
        query: () => ({ url: `/owner/payout-account` }),
        providesTags: ['payouts'],
      }),
      createPayoutAccount: build.mutation({
        query: queryArg => ({
          url: `/owner/payout-account`,
          method: 'POST',
          body: queryArg.payoutAccountInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['payouts', 'venues'],
      }),
      createIdentityCheckLink: build.mutation({
        query: () => ({
          url: `/owner/payout-account/identity-check-links`,
          method: 'POST',
        }),
        invalidatesTags: ['payouts'],
      }),
      listPayouts: build.query({
        query: queryArg => ({
          url: `/owner/payouts`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['payouts'],
      }),
      resumeSubscription: build.mutation({
        query: queryArg => ({
          url: `/subscriptions/${encodeURIComponent(String(queryArg.id))}/resume`,
          method: 'POST',
        }),
        invalidatesTags: ['bookings', 'classes', 'slots', 'search'],
      }),
      getRenewalQuote: build.query({
        query: queryArg => ({
          url: `/subscriptions/${encodeURIComponent(String(queryArg.id))}/renewal-quote`,
        }),
        providesTags: ['bookings'],
      }),
      createRenewal: build.mutation({
        query: queryArg => ({
          url: `/subscriptions/${encodeURIComponent(String(queryArg.id))}/renewals`,
          method: 'POST',
          body: queryArg.renewalInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['bookings'],
      }),
      getRenewal: build.query({
        query: queryArg => ({
          url: `/renewals/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['bookings'],
      }),
      releaseRenewal: build.mutation({
        query: queryArg => ({
          url: `/renewals/${encodeURIComponent(String(queryArg.id))}/release`,
          method: 'POST',
        }),
        invalidatesTags: ['bookings'],
      }),
      listPlanOptions: build.query({
        query: queryArg => ({
          url: `/courts/${encodeURIComponent(String(queryArg.id))}/plan-options`,
          params: {
            weekday: queryArg.weekday,
            hourCount: queryArg.hourCount,
          },
        }),
        providesTags: ['slots'],
      }),
      getPlanQuote: build.query({
        query: queryArg => ({
          url: `/courts/${encodeURIComponent(String(queryArg.id))}/plan-quote`,
          params: {
            startDate: queryArg.startDate,
            startTime: queryArg.startTime,
            hourCount: queryArg.hourCount,
          },
        }),
        providesTags: ['slots'],
      }),
      createMonthlyPlan: build.mutation({
        query: queryArg => ({
          url: `/monthly-plans`,
          method: 'POST',
          body: queryArg.monthlyPlanInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['bookings', 'slots', 'search'],
      }),
      listMonthlyPlans: build.query({
        query: queryArg => ({
          url: `/monthly-plans`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['bookings'],
      }),
      listPlanHolds: build.query({
        query: () => ({ url: `/plan-holds` }),
        providesTags: ['bookings'],
      }),
      getMonthlyPlan: build.query({
        query: queryArg => ({
          url: `/monthly-plans/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['bookings'],
      }),
      releaseMonthlyPlan: build.mutation({
        query: queryArg => ({
          url: `/monthly-plans/${encodeURIComponent(String(queryArg.id))}/release`,
          method: 'POST',
        }),
        invalidatesTags: ['bookings', 'slots', 'search'],
      }),
      cancelMonthlyPlan: build.mutation({
        query: queryArg => ({
          url: `/monthly-plans/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['bookings', 'slots', 'search'],
      }),
      getOwnerPlan: build.query({
        query: queryArg => ({
          url: `/owner/monthly-plans/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['bookings'],
      }),
      endMonthlyPlan: build.mutation({
        query: queryArg => ({
          url: `/owner/monthly-plans/${encodeURIComponent(String(queryArg.id))}/end`,
          method: 'POST',
          body: queryArg.planEndInput,
        }),
        invalidatesTags: ['bookings', 'slots', 'search'],
      }),
      searchClasses: build.query({
        query: queryArg => ({
          url: `/classes`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            radiusKm: queryArg.radiusKm,
            sport: queryArg.sport,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['classes'],
      }),
      listVenueClasses: build.query({
        query: queryArg => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/classes`,
        }),
        providesTags: ['classes'],
      }),
      createClass: build.mutation({
        query: queryArg => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/classes`,
          method: 'POST',
          body: queryArg.classInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['classes', 'slots', 'search'],
      }),
      getClass: build.query({
        query: queryArg => ({
          url: `/classes/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['classes', 'bookings'],
      }),
      updateClass: build.mutation({
        query: queryArg => ({
          url: `/classes/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.classInput,
        }),
        invalidatesTags: ['classes', 'slots', 'search'],
      }),
      getClassRoster: build.query({
        query: queryArg => ({
          url: `/classes/${encodeURIComponent(String(queryArg.id))}/roster`,
        }),
        providesTags: ['classes', 'bookings'],
      }),
      endClass: build.mutation({
        query: queryArg => ({
          url: `/classes/${encodeURIComponent(String(queryArg.id))}/end`,
          method: 'POST',
          body: queryArg.cancellationInput,
        }),
        invalidatesTags: ['classes', 'slots', 'search'],
      }),
      createTrial: build.mutation({
        query: queryArg => ({
          url: `/classes/${encodeURIComponent(String(queryArg.id))}/trials`,
          method: 'POST',
          body: queryArg.trialInput,
        }),
        invalidatesTags: ['classes'],
      }),
      getEnrollmentQuote: build.query({
        query: queryArg => ({
          url: `/classes/${encodeURIComponent(String(queryArg.id))}/quote`,
        }),
        providesTags: ['classes'],
      }),
      listEnrollments: build.query({
        query: queryArg => ({
          url: `/enrollments`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['classes', 'bookings'],
      }),
      createEnrollment: build.mutation({
        query: queryArg => ({
          url: `/enrollments`,
          method: 'POST',
          body: queryArg.enrollmentInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['classes', 'bookings'],
      }),
      listEnrollmentHolds: build.query({
        query: () => ({ url: `/enrollment-holds` }),
        providesTags: ['classes', 'bookings'],
      }),
      getEnrollment: build.query({
        query: queryArg => ({
          url: `/enrollments/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['classes', 'bookings'],
      }),
      releaseEnrollment: build.mutation({
        query: queryArg => ({
          url: `/enrollments/${encodeURIComponent(String(queryArg.id))}/release`,
          method: 'POST',
        }),
        invalidatesTags: ['classes', 'bookings'],
      }),
      cancelEnrollment: build.mutation({
        query: queryArg => ({
          url: `/enrollments/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
          body: queryArg.cancellationInput,
        }),
        invalidatesTags: ['classes', 'bookings'],
      }),
      listTeachers: build.query({
        query: queryArg => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/teachers`,
        }),
        providesTags: ['teachers'],
      }),
      createTeacher: build.mutation({
        query: queryArg => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/teachers`,
          method: 'POST',
          body: queryArg.teacherInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['teachers'],
      }),
      updateTeacher: build.mutation({
        query: queryArg => ({
          url: `/teachers/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.teacherInput,
        }),
        invalidatesTags: ['teachers', 'classes'],
      }),
      deleteTeacher: build.mutation({
        query: queryArg => ({
          url: `/teachers/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['teachers'],
      }),
      listNotifications: build.query({
        query: queryArg => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['notifications'],
      }),
      getUnreadNotifications: build.query({
        query: () => ({ url: `/notifications/unread` }),
        providesTags: ['notifications'],
      }),
      markAllNotificationsRead: build.mutation({
        query: () => ({ url: `/notifications/read`, method: 'POST' }),
        invalidatesTags: ['notifications'],
      }),
      markNotificationRead: build.mutation({
        query: queryArg => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.id))}/read`,
          method: 'POST',
        }),
        invalidatesTags: ['notifications'],
      }),
      registerPushToken: build.mutation({
        query: queryArg => ({
          url: `/me/push-token`,
          method: 'PUT',
          body: queryArg.pushTokenInput,
        }),
        invalidatesTags: ['push'],
      }),
      getPublicSettings: build.query({
        query: () => ({ url: `/public-settings` }),
        providesTags: ['settings'],
      }),
      exportData: build.query({
        query: () => ({ url: `/me/export` }),
        providesTags: ['export'],
      }),
      listCommitments: build.query({
        query: () => ({ url: `/me/commitments` }),
        providesTags: ['privacy', 'bookings'],
      }),
      createSupportRequest: build.mutation({
        query: queryArg => ({
          url: `/support-requests`,
          method: 'POST',
          body: queryArg.supportRequestInput,
        }),
        invalidatesTags: ['support'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useCreateEmailCodeMutation,
  useCreateSessionMutation,
  useCreateAuthorizationMutation,
  useCreateSocialSessionMutation,
  useDeleteSessionMutation,
  useGetCurrentUserQuery,
  useLazyGetCurrentUserQuery,
  useDeleteAccountMutation,
  useUpdateLanguageMutation,
  useGetNotificationPreferencesQuery,
  useLazyGetNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
  useUpdateProfileMutation,
  useSearchVenuesQuery,
  useLazySearchVenuesQuery,
  useListVenuePinsQuery,
  useLazyListVenuePinsQuery,
  useListPlacesQuery,
  useLazyListPlacesQuery,
  useGetNearestPlaceQuery,
  useLazyGetNearestPlaceQuery,
  useGetVenueQuery,
  useLazyGetVenueQuery,
  useListSlotsQuery,
  useLazyListSlotsQuery,
  useGetNextFreeDateQuery,
  useLazyGetNextFreeDateQuery,
  useListWeeklyPricesQuery,
  useLazyListWeeklyPricesQuery,
  useGetQuoteQuery,
  useLazyGetQuoteQuery,
  useListBookingsQuery,
  useLazyListBookingsQuery,
  useCreateBookingMutation,
  useListHoldsQuery,
  useLazyListHoldsQuery,
  useGetBookingQuery,
  useLazyGetBookingQuery,
  useReleaseHoldMutation,
  useCancelBookingMutation,
  useListOwnerVenuesQuery,
  useLazyListOwnerVenuesQuery,
  useCreateVenueMutation,
  useGetListingQuery,
  useLazyGetListingQuery,
  useUpdateVenueMutation,
  useDeleteVenueMutation,
  usePublishVenueMutation,
  usePauseVenueMutation,
  useAddPhotoMutation,
  useRemovePhotoMutation,
  useOrderPhotosMutation,
  usePreviewPricesQuery,
  useLazyPreviewPricesQuery,
  useCreateCourtMutation,
  useUpdateCourtMutation,
  useDeleteCourtMutation,
  useGetScheduleQuery,
  useLazyGetScheduleQuery,
  useFindBookingByCodeQuery,
  useLazyFindBookingByCodeQuery,
  useMarkBalancePaidMutation,
  useCancelBookingByOwnerMutation,
  useCreateCustomerBookingMutation,
  useCancelCustomerBookingMutation,
  useCreateBlockMutation,
  useDeleteBlockMutation,
  useGetDashboardQuery,
  useLazyGetDashboardQuery,
  useListPendingBalancesQuery,
  useLazyListPendingBalancesQuery,
  useListTransactionsQuery,
  useLazyListTransactionsQuery,
  useGetPayoutAccountQuery,
  useLazyGetPayoutAccountQuery,
  useCreatePayoutAccountMutation,
  useCreateIdentityCheckLinkMutation,
  useListPayoutsQuery,
  useLazyListPayoutsQuery,
  useResumeSubscriptionMutation,
  useGetRenewalQuoteQuery,
  useLazyGetRenewalQuoteQuery,
  useCreateRenewalMutation,
  useGetRenewalQuery,
  useLazyGetRenewalQuery,
  useReleaseRenewalMutation,
  useListPlanOptionsQuery,
  useLazyListPlanOptionsQuery,
  useGetPlanQuoteQuery,
  useLazyGetPlanQuoteQuery,
  useCreateMonthlyPlanMutation,
  useListMonthlyPlansQuery,
  useLazyListMonthlyPlansQuery,
  useListPlanHoldsQuery,
  useLazyListPlanHoldsQuery,
  useGetMonthlyPlanQuery,
  useLazyGetMonthlyPlanQuery,
  useReleaseMonthlyPlanMutation,
  useCancelMonthlyPlanMutation,
  useGetOwnerPlanQuery,
  useLazyGetOwnerPlanQuery,
  useEndMonthlyPlanMutation,
  useSearchClassesQuery,
  useLazySearchClassesQuery,
  useListVenueClassesQuery,
  useLazyListVenueClassesQuery,
  useCreateClassMutation,
  useGetClassQuery,
  useLazyGetClassQuery,
  useUpdateClassMutation,
  useGetClassRosterQuery,
  useLazyGetClassRosterQuery,
  useEndClassMutation,
  useCreateTrialMutation,
  useGetEnrollmentQuoteQuery,
  useLazyGetEnrollmentQuoteQuery,
  useListEnrollmentsQuery,
  useLazyListEnrollmentsQuery,
  useCreateEnrollmentMutation,
  useListEnrollmentHoldsQuery,
  useLazyListEnrollmentHoldsQuery,
  useGetEnrollmentQuery,
  useLazyGetEnrollmentQuery,
  useReleaseEnrollmentMutation,
  useCancelEnrollmentMutation,
  useListTeachersQuery,
  useLazyListTeachersQuery,
  useCreateTeacherMutation,
  useUpdateTeacherMutation,
  useDeleteTeacherMutation,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useGetUnreadNotificationsQuery,
  useLazyGetUnreadNotificationsQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useRegisterPushTokenMutation,
  useGetPublicSettingsQuery,
  useLazyGetPublicSettingsQuery,
  useExportDataQuery,
  useLazyExportDataQuery,
  useListCommitmentsQuery,
  useLazyListCommitmentsQuery,
  useCreateSupportRequestMutation,
} = injectedRtkApi;
