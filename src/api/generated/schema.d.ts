// Code generated from server/api/openapi.yaml by `npm run generate`. DO NOT EDIT.
export interface paths {
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Reports whether the database answers. */
    get: operations['getHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/email-codes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** E-mails a 6-digit code that is valid for 10 minutes and 5 attempts. */
    post: operations['createEmailCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/sessions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Exchanges an e-mail code for a session token, creating the account on first use. */
    post: operations['createSession'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/providers/{providerId}/authorizations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Starts a social sign-in, which is valid for 10 minutes. */
    post: operations['createAuthorization'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/providers/{providerId}/callback': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Receives a provider's answer in the query. */
    get: operations['receiveQueryCallback'];
    put?: never;
    /** Receives a provider's answer as a form, as Apple sends it. */
    post: operations['receiveFormCallback'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/social-sessions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Exchanges the deep link's code, which is valid once and for 60 seconds. */
    post: operations['createSocialSession'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/sessions/current': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Revokes the caller's session token. */
    delete: operations['deleteSession'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the caller's account. */
    get: operations['getCurrentUser'];
    put?: never;
    post?: never;
    /** Anonymises the caller's account and closes their venues, unless a commitment remains. */
    delete: operations['deleteAccount'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/language': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Sets the language of the caller's notifications. */
    put: operations['updateLanguage'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/notification-preferences': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the caller's notification preferences. */
    get: operations['getNotificationPreferences'];
    /** Replaces the caller's notification preferences. */
    put: operations['updateNotificationPreferences'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/profile': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Stores the caller's name, mobile phone and CPF. Punctuation is optional. */
    put: operations['updateProfile'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/venues': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the live venues near a point, each with its next free hours. */
    get: operations['searchVenues'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/venue-pins': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the nearest 300 results of a search, for the map. */
    get: operations['listVenuePins'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/places': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Suggests cities and districts for a partial name or a full address. */
    get: operations['listPlaces'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/places/nearest': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the city or district nearest to a point, or 404 if none is within 50 km. */
    get: operations['getNearestPlace'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/venues/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a live or paused venue with its courts. Only its owner can read a draft. */
    get: operations['getVenue'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/photos/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Serves a venue photo. */
    get: operations['getPhoto'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/courts/{id}/slots': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the slots that open on a date and have not started. */
    get: operations['listSlots'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/courts/{id}/next-free-date': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Finds the first bookable date after `date` that has a free slot. */
    get: operations['getNextFreeDate'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/courts/{id}/weekly-prices': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists each weekday's open hours, merged into bands of equal price. */
    get: operations['listWeeklyPrices'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/courts/{id}/quote': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Prices 1 to 8 consecutive slots. It does not check that they are free. */
    get: operations['getQuote'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's bookings. Those that await payment are in `GET /holds`. */
    get: operations['listBookings'];
    put?: never;
    /**
     * Holds consecutive slots and starts their payment.
     * @description The same `Idempotency-Key` returns the same booking. A request identical to the caller's
     *     live hold resumes it, and an overlapping one replaces it.
     */
    post: operations['createBooking'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/holds': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's bookings that await payment. */
    get: operations['listHolds'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a booking to its player or, with `player`, to its venue's owner. */
    get: operations['getBooking'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings/{id}/release': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Gives up an unpaid hold. A booking that is no longer held is returned unchanged. */
    post: operations['releaseHold'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings/{id}/cancel': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Cancels the caller's booking. It is refunded in full until 24 hours before it starts. */
    post: operations['cancelBooking'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/webhooks/payments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Receives an event of the payment partner, whose state is then fetched and applied. */
    post: operations['receivePaymentEvent'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/owner/venues': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's venues. */
    get: operations['listOwnerVenues'];
    put?: never;
    /** Creates a draft venue, up to 20, and gives the caller the owner role. */
    post: operations['createVenue'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/owner/venues/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns one of the caller's venues with its checklist. */
    get: operations['getListing'];
    /** Replaces a venue's details. Its time zone cannot change while it has commitments. */
    put: operations['updateVenue'];
    post?: never;
    /** Deletes a draft that has no commitments, with its courts and photos. */
    delete: operations['deleteVenue'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/owner/venues/{id}/publish': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Makes a draft or paused venue live, if its checklist is complete. */
    post: operations['publishVenue'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/owner/venues/{id}/pause': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Takes a live venue out of search and off sale. Its commitments stand. */
    post: operations['pauseVenue'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/owner/venues/{id}/photos': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Appends a photo, up to 10. It is stored upright at 1600 px, without metadata. */
    post: operations['addPhoto'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/owner/venues/{id}/photos/{photoId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Removes a photo. A live venue keeps at least one. */
    delete: operations['removePhoto'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/owner/venues/{id}/photo-order': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Orders the photos. The first is the cover. */
    put: operations['orderPhotos'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/price-previews': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Prices each open hour of a week from unsaved hours and rules. */
    post: operations['previewPrices'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/venues/{id}/courts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Adds a court to one of the caller's venues. */
    post: operations['createCourt'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/courts/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Replaces a court's details, hours and prices. Holds and bookings keep their price. */
    put: operations['updateCourt'];
    post?: never;
    /** Deletes a court that has no commitments. A live venue keeps at least one. */
    delete: operations['deleteCourt'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/venues/{id}/schedule': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the open hours and entries of a venue's courts on 1 to 7 dates, past ones too. */
    get: operations['getSchedule'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/venues/{id}/booking-by-code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Finds a venue's booking by its code, in any case and with any spaces or punctuation. */
    get: operations['findBookingByCode'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings/{id}/balance-payment': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Records that the balance was paid at the court. Repeating it changes nothing. */
    post: operations['markBalancePaid'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings/{id}/owner-cancellation': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Cancels a booking that has not ended, and refunds everything paid in the app. */
    post: operations['cancelBookingByOwner'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/courts/{id}/customer-bookings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Enters a booking taken outside the app, once or weekly. It carries no payment. */
    post: operations['createCustomerBooking'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/customer-bookings/{id}/cancel': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Frees one date of a customer's booking, or that date and all later ones. */
    post: operations['cancelCustomerBooking'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/courts/{id}/blocks': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Takes a range of up to 90 days off sale.
     * @description A range that covers bookings, customers or class dates is refused with `block_conflict`
     *     unless `confirmedSourceIds` names them all; they are then cancelled, with a full refund.
     *     A live hold or another block always refuses it. An unpaid plan date is skipped. The block
     *     starts after any entry in its range that has already ended.
     */
    post: operations['createBlock'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/blocks/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Puts a blocked range back on sale. */
    delete: operations['deleteBlock'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/venues/{id}/dashboard': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a venue's revenue this month and what is due at its courts. */
    get: operations['getDashboard'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/venues/{id}/pending-balances': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the past and upcoming bookings that have a balance due at the court. */
    get: operations['listPendingBalances'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/venues/{id}/transactions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists a venue's incoming payments and refunds. */
    get: operations['listTransactions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/owner/payout-account': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the status of the caller's payout account. */
    get: operations['getPayoutAccount'];
    put?: never;
    /**
     * Registers the caller at the payment partner, replacing a rejected account.
     * @description The details are never stored. The same `Idempotency-Key` returns the same account.
     */
    post: operations['createPayoutAccount'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/owner/payout-account/identity-check-links': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Returns a short-lived link to the partner's identity check. */
    post: operations['createIdentityCheckLink'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/owner/payouts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the transfers to the caller's bank account. */
    get: operations['listPayouts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/subscriptions/{id}/resume': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Restarts the renewals of the caller's cancelling plan or enrolment.
     * @description Another weekly reservation on a plan's time gives `slot_taken`; any other taken date is skipped.
     */
    post: operations['resumeSubscription'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/subscriptions/{id}/renewal-quote': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Prices the open renewal of one of the caller's plans or enrolments. */
    get: operations['getRenewalQuote'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/subscriptions/{id}/renewals': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Starts the payment of an open renewal, resuming or replacing a pending one. */
    post: operations['createRenewal'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/renewals/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns one of the caller's attempts to pay a renewal. */
    get: operations['getRenewal'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/renewals/{id}/release': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Gives up a pending payment. The renewal stays open. */
    post: operations['releaseRenewal'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/courts/{id}/plan-options': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists a weekday's start times for a plan, each from its next occurrence. */
    get: operations['listPlanOptions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/courts/{id}/plan-quote': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Prices the first four dates of a plan. It does not check that they are free. */
    get: operations['getPlanQuote'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/monthly-plans': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the plans that the caller has paid for. */
    get: operations['listMonthlyPlans'];
    put?: never;
    /** Holds a weekly time and starts the payment of its first four dates. */
    post: operations['createMonthlyPlan'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/plan-holds': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's plans that await their first payment. */
    get: operations['listPlanHolds'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/monthly-plans/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns one of the caller's plans. */
    get: operations['getMonthlyPlan'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/monthly-plans/{id}/release': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Gives up an unpaid plan. A plan that is no longer held is returned unchanged. */
    post: operations['releaseMonthlyPlan'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/monthly-plans/{id}/cancel': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Cancels the caller's plan from its next cycle. The paid dates stay booked. */
    post: operations['cancelMonthlyPlan'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/owner/monthly-plans/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a plan at one of the caller's venues. */
    get: operations['getOwnerPlan'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/owner/monthly-plans/{id}/end': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Ends a plan at one of the caller's venues, and refunds its future dates. */
    post: operations['endMonthlyPlan'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the classes of the live venues near a point. */
    get: operations['searchClasses'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/venues/{id}/classes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists a venue's classes that have not ended. A venue has at most 200. */
    get: operations['listVenueClasses'];
    put?: never;
    /** Creates a class, which takes its court every week. */
    post: operations['createClass'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a class with its next four dates and the caller's enrolments in it. */
    get: operations['getClass'];
    /** Replaces a class's details. Its players are told of a new time or court. */
    put: operations['updateClass'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}/roster': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the players who have a trial or a paid seat in one of the caller's classes. */
    get: operations['getClassRoster'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}/end': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Ends a class, frees its court and refunds its unused dates pro rata. */
    post: operations['endClass'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}/trials': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Books the caller's one free trial of a class. Repeating the request returns the same trial. */
    post: operations['createTrial'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}/quote': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Prices the first month of a class. It does not check that a seat is free. */
    get: operations['getEnrollmentQuote'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/enrollments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's enrolments and trials, without holds that were never paid. */
    get: operations['listEnrollments'];
    put?: never;
    /**
     * Holds a seat and starts the payment of its first month.
     * @description A request identical to the caller's live hold in that class resumes it, and any other replaces it.
     */
    post: operations['createEnrollment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/enrollment-holds': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's enrolments that await their first payment. */
    get: operations['listEnrollmentHolds'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/enrollments/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns one of the caller's enrolments. */
    get: operations['getEnrollment'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/enrollments/{id}/release': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Gives up an unpaid seat. An enrolment that is no longer held is returned unchanged. */
    post: operations['releaseEnrollment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/enrollments/{id}/cancel': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Cancels a trial, or a paid enrolment from its next month.
     * @description Until 24 hours before the paid month's first class, that month is refunded and the seat is
     *     freed at once. Later, the seat stays until the month ends.
     */
    post: operations['cancelEnrollment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/venues/{id}/teachers': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the teachers of one of the caller's venues. A venue has at most 50. */
    get: operations['listTeachers'];
    put?: never;
    /** Adds a teacher to one of the caller's venues. */
    post: operations['createTeacher'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/teachers/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Replaces a teacher's profile, which must keep the sports of their classes. */
    put: operations['updateTeacher'];
    post?: never;
    /** Deletes a teacher who has no class. */
    delete: operations['deleteTeacher'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's notifications in the account's language. */
    get: operations['listNotifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/unread': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Counts the caller's unread notifications and returns the newest of them. */
    get: operations['getUnreadNotifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Marks all of the caller's notifications as read. */
    post: operations['markAllNotificationsRead'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/{id}/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Marks one of the caller's notifications as read. */
    post: operations['markNotificationRead'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/push-token': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Stores the device's push token for as long as the caller's session lasts. */
    put: operations['registerPushToken'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/public-settings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the settings that the app needs before sign-in. */
    get: operations['getPublicSettings'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/export': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns all of the caller's own data. */
    get: operations['exportData'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/commitments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists what prevents the deletion of the caller's account. */
    get: operations['listCommitments'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/support-requests': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** E-mails a message to the configured contact. A user may send 5 an hour. */
    post: operations['createSupportRequest'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** @enum {string} */
    ErrorCode:
      | 'invalid_request'
      | 'unauthenticated'
      | 'forbidden'
      | 'not_found'
      | 'request_too_large'
      | 'rate_limited'
      | 'service_unavailable'
      | 'internal_error'
      | 'invalid_email'
      | 'email_unavailable'
      | 'code_incorrect'
      | 'code_expired'
      | 'code_attempts_exceeded'
      | 'invalid_name'
      | 'invalid_phone'
      | 'invalid_cpf'
      | 'profile_incomplete'
      | 'sign_in_cancelled'
      | 'sign_in_failed'
      | 'sign_in_unavailable'
      | 'date_out_of_range'
      | 'invalid_slot_range'
      | 'slot_started'
      | 'slot_taken'
      | 'price_changed'
      | 'venue_unavailable'
      | 'own_court'
      | 'hold_limit_reached'
      | 'too_many_unpaid_holds'
      | 'idempotency_key_reused'
      | 'deposit_not_allowed'
      | 'invalid_installments'
      | 'payment_refused'
      | 'payment_unavailable'
      | 'booking_not_cancellable'
      | 'refund_changed'
      | 'opening_hours_overlap'
      | 'opening_hours_empty'
      | 'court_limit_reached'
      | 'court_has_commitments'
      | 'venue_limit_reached'
      | 'time_zone_has_commitments'
      | 'venue_not_draft'
      | 'venue_has_commitments'
      | 'checklist_incomplete'
      | 'live_venue_requirement'
      | 'invalid_photo'
      | 'photo_too_large'
      | 'photo_limit_reached'
      | 'photos_changed'
      | 'invalid_block_range'
      | 'block_conflict'
      | 'no_balance_due'
      | 'invalid_customer_range'
      | 'outside_opening_hours'
      | 'customer_conflict'
      | 'invalid_payout_details'
      | 'payout_details_refused'
      | 'bank_account_required'
      | 'payout_account_exists'
      | 'identity_check_not_needed'
      | 'plans_not_allowed'
      | 'renewal_not_due'
      | 'renewal_in_progress'
      | 'class_full'
      | 'class_ended'
      | 'class_conflict'
      | 'class_outside_hours'
      | 'class_limit_reached'
      | 'capacity_below_enrolled'
      | 'sport_not_on_court'
      | 'sport_not_taught'
      | 'teacher_has_classes'
      | 'teacher_unavailable'
      | 'court_has_classes'
      | 'teacher_limit_reached'
      | 'already_enrolled'
      | 'trial_not_offered'
      | 'trial_already_used'
      | 'invalid_trial_date'
      | 'enrollment_not_cancellable'
      | 'account_has_commitments';
    Problem: {
      title: string;
      status: number;
      code: components['schemas']['ErrorCode'];
      /** @description Technical English. The app translates `code`. */
      detail: string;
      /** @description The parameter or body field that was refused. */
      field?: string;
      /** @description The dotted paths of the payout account's fields that were refused. */
      fields?: string[];
      /** @description Sent with status 429. */
      retryAfterSeconds?: number;
      /** @description Sent with `code_incorrect`. */
      remainingAttemptCount?: number;
      /** @description The current total, sent with `price_changed`. */
      totalCents?: number;
      /** @description The current refund, sent with `refund_changed`. */
      refundCents?: number;
      /** @description Sent with `opening_hours_overlap`. */
      weekday?: number;
      /** @description Sent with `checklist_incomplete` and `live_venue_requirement`. */
      missingRequirements?: components['schemas']['ListingRequirement'][];
      date?: components['schemas']['CalendarDate'];
      /** @description Sent with `slot_taken`. */
      alternatives?: components['schemas']['SlotAlternative'][];
      /** @description Sent with `block_conflict`, `class_conflict` and `court_has_commitments`. */
      conflicts?: components['schemas']['Occupancy'][];
      /**
       * @description Sent with `block_conflict` and `customer_conflict`, whose `conflicts` are ScheduleEntry
       *     objects. True if repeating the request with their `confirmedSourceIds` resolves them.
       */
      isConfirmable?: boolean;
    };
    Health: {
      /** @example ok */
      status: string;
    };
    /** @enum {string} */
    Language: 'pt' | 'en';
    /** Format: double */
    Latitude: number;
    /** Format: double */
    Longitude: number;
    /** Format: date */
    CalendarDate: string;
    /** @example 18:00 */
    TimeOfDay: string;
    Weekday: number;
    PriceCents: number;
    /** @enum {string} */
    Sport:
      | 'society'
      | 'football'
      | 'futsal'
      | 'volleyball'
      | 'beach_volleyball'
      | 'footvolley'
      | 'beach_tennis'
      | 'tennis'
      | 'padel'
      | 'basketball'
      | 'handball'
      | 'squash'
      | 'peteca'
      | 'pickleball';
    EmailCodeInput: {
      email: string;
      language?: components['schemas']['Language'];
    };
    SessionInput: {
      email: string;
      code: string;
      /** @description From `UnprovenEmail`. Links that identity to the account. */
      linkToken?: string;
    };
    AuthorizationInput: {
      language: components['schemas']['Language'];
    };
    Authorization: {
      url: string;
      /** @description The secret that must accompany the deep link's code. */
      verifier: string;
    };
    CallbackForm: {
      state?: string;
      code?: string;
      error?: string;
      /** @description Apple's JSON with the user's name. */
      user?: string;
    };
    SocialSessionInput: {
      code: string;
      verifier: string;
    };
    /** @description Has exactly one of its properties. */
    SocialSignInResult: {
      session?: components['schemas']['Session'];
      unprovenEmail?: components['schemas']['UnprovenEmail'];
    };
    /** @description The provider does not prove this address, so the user signs in with an e-mail code. */
    UnprovenEmail: {
      email: string;
      linkToken: string;
    };
    LanguageInput: {
      language: components['schemas']['Language'];
    };
    /** @description Whether each category is e-mailed and pushed. Only reminders also leave the list. */
    NotificationPreferences: {
      player: boolean;
      owner: boolean;
      reminder: boolean;
    };
    Session: {
      token: string;
      user: components['schemas']['User'];
    };
    /** @enum {string} */
    Role: 'player' | 'owner';
    User: {
      /** Format: uuid */
      id: string;
      email: string;
      name: string;
      /** @description Area code and number: 11 digits, or empty. */
      phone: string;
      /** @description 11 digits, or empty. */
      cpf: string;
      roles: components['schemas']['Role'][];
      language: components['schemas']['Language'];
      isProfileComplete: boolean;
      /** Format: date-time */
      createdAt: string;
    };
    ProfileInput: {
      name: string;
      phone: string;
      cpf: string;
    };
    /**
     * @default distance
     * @enum {string}
     */
    SearchSort: 'distance' | 'price';
    FreeHours: {
      /** Format: uuid */
      courtId: string;
      date: components['schemas']['CalendarDate'];
      /** Format: date-time */
      start: string;
      /** Format: date-time */
      end: string;
      totalCents: number;
    };
    VenuePin: {
      /** Format: uuid */
      id: string;
      name: string;
      lat: components['schemas']['Latitude'];
      lng: components['schemas']['Longitude'];
      sport: components['schemas']['Sport'];
      minPriceCents: number;
    };
    VenueSearchResult: {
      /** Format: uuid */
      id: string;
      name: string;
      address: string;
      lat: components['schemas']['Latitude'];
      lng: components['schemas']['Longitude'];
      timeZone: string;
      /** Format: double */
      distanceKm: number;
      sports: components['schemas']['Sport'][];
      /**
       * @description The lowest price of an open hour on a court of the filtered sport. With `date`, the
       *     lowest hourly price of the free hours asked for.
       */
      minPriceCents: number;
      /** @description Up to 3 ranges of `hourCount` hours, on `date` or else in the next 24 hours. */
      nextFreeHours: components['schemas']['FreeHours'][];
      thumbnailUrl?: string;
    };
    VenueSearchPage: {
      items: components['schemas']['VenueSearchResult'][];
      totalCount: number;
      nextCursor?: string;
    };
    Place: {
      /** @description The district, or else the city. */
      name: string;
      /** @description Empty for a whole city. */
      district: string;
      city: string;
      /** @example SP */
      state: string;
      lat: components['schemas']['Latitude'];
      lng: components['schemas']['Longitude'];
    };
    PlaceList: {
      items: components['schemas']['Place'][];
      /** @description Part of the query, such as its street, was not used. */
      isApproximate: boolean;
    };
    /** @enum {string} */
    VenueStatus: 'draft' | 'live' | 'paused';
    /** @enum {string} */
    PhotoSize: 'full' | 'thumbnail';
    /** @enum {string} */
    Amenity:
      | 'parking'
      | 'locker_room'
      | 'shower'
      | 'barbecue'
      | 'bar'
      | 'lighting'
      | 'covered'
      | 'equipment_rental'
      | 'wifi'
      | 'wheelchair_access';
    Venue: {
      /** Format: uuid */
      id: string;
      name: string;
      /** @description Street and number. */
      address: string;
      district: string;
      city: string;
      /** @example SP */
      state: string;
      lat: components['schemas']['Latitude'];
      lng: components['schemas']['Longitude'];
      /** @example America/Sao_Paulo */
      timeZone: string;
      /** @description Photo URLs in display order. */
      photos: string[];
      thumbnailUrl?: string;
      amenities: components['schemas']['Amenity'][];
      allowsDeposit: boolean;
      allowsMonthly: boolean;
      status: components['schemas']['VenueStatus'];
      /** @description Owners cannot book their own courts. */
      isOwnVenue: boolean;
      courts: components['schemas']['Court'][];
    };
    VenueList: {
      items: components['schemas']['Venue'][];
    };
    VenueSummary: {
      /** Format: uuid */
      id: string;
      name: string;
      address: string;
      city: string;
      lat: components['schemas']['Latitude'];
      lng: components['schemas']['Longitude'];
      timeZone: string;
      photoUrl?: string;
      thumbnailUrl?: string;
    };
    /** @description `close <= open` means that the interval ends on the next day. */
    OpeningInterval: {
      open: components['schemas']['TimeOfDay'];
      close: components['schemas']['TimeOfDay'];
    };
    /** @description Intervals by weekday, with keys "0" to "6". A missing weekday is closed. */
    OpeningHours: {
      [key: string]: components['schemas']['OpeningInterval'][];
    };
    /** @description Matches slots that start in [from, to). `to <= from` wraps past midnight. */
    PriceRule: {
      weekdays: components['schemas']['Weekday'][];
      from: components['schemas']['TimeOfDay'];
      to: components['schemas']['TimeOfDay'];
      priceCents: components['schemas']['PriceCents'];
    };
    /**
     * @description The owner's own words, or one of the values that the app translates: synthetic_grass,
     *     natural_grass, sand, clay, hard_court, wood, concrete, rubber.
     */
    Surface: string;
    CourtInput: {
      name: string;
      sports: components['schemas']['Sport'][];
      surface: components['schemas']['Surface'];
      openingHours: components['schemas']['OpeningHours'];
      basePriceCents: components['schemas']['PriceCents'];
      /** @description The first matching rule wins. */
      priceRules?: components['schemas']['PriceRule'][];
    };
    Court: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      venueId: string;
      name: string;
      sports: components['schemas']['Sport'][];
      surface: components['schemas']['Surface'];
      openingHours: components['schemas']['OpeningHours'];
      basePriceCents: number;
      priceRules: components['schemas']['PriceRule'][];
      /** @description The lowest price of an open hour. */
      minPriceCents: number;
      /** @description The highest price of an open hour. */
      maxPriceCents: number;
    };
    CourtSummary: {
      /** Format: uuid */
      id: string;
      name: string;
      sports: components['schemas']['Sport'][];
      surface: components['schemas']['Surface'];
    };
    /** @enum {string} */
    SlotState: 'free' | 'held' | 'booked' | 'blocked';
    Slot: {
      /** Format: uuid */
      courtId: string;
      /** Format: date-time */
      start: string;
      /** Format: date-time */
      end: string;
      priceCents: number;
      state: components['schemas']['SlotState'];
    };
    SlotAlternative: {
      /** Format: uuid */
      courtId: string;
      courtName: string;
      date: components['schemas']['CalendarDate'];
      /** Format: date-time */
      start: string;
      /** Format: date-time */
      end: string;
      totalCents: number;
    };
    NextFreeDate: {
      date?: components['schemas']['CalendarDate'];
    };
    PriceBand: {
      from: components['schemas']['TimeOfDay'];
      to: components['schemas']['TimeOfDay'];
      priceCents: number;
    };
    WeekdayPrices: {
      weekday: components['schemas']['Weekday'];
      bands: components['schemas']['PriceBand'][];
    };
    Quote: {
      venue: components['schemas']['VenueSummary'];
      court: components['schemas']['CourtSummary'];
      date: components['schemas']['CalendarDate'];
      /** Format: date-time */
      start: string;
      /** Format: date-time */
      end: string;
      slotPricesCents: number[];
      totalCents: number;
      paymentOptions: components['schemas']['PaymentOption'][];
      /**
       * Format: date-time
       * @description Absent when a cancellation would already refund nothing.
       */
      freeCancellationUntil?: string;
    };
    /** @enum {string} */
    PayMode: 'full' | 'deposit';
    /** @enum {string} */
    PaymentMethod: 'pix' | 'card' | 'wallet';
    /** @enum {string} */
    PaymentStatus: 'pending' | 'paid' | 'failed' | 'refunded' | 'expired';
    /** @enum {string} */
    WalletKind: 'apple_pay' | 'google_pay';
    /** @description Required with method `wallet`. It is passed to the partner and never stored. */
    WalletToken: {
      kind: components['schemas']['WalletKind'];
      token: string;
      billingAddress: components['schemas']['BillingAddress'];
    };
    BillingAddress: {
      street: string;
      city: string;
      state: string;
      postalCode: string;
    };
    InstallmentOption: {
      count: number;
      amountsCents: number[];
    };
    PaymentOption: {
      payMode: components['schemas']['PayMode'];
      dueNowCents: number;
      /** @description Paid at the court. */
      balanceCents: number;
      /** @description The splits that a card allows, starting with one instalment. */
      installmentOptions: components['schemas']['InstallmentOption'][];
    };
    Payment: {
      /** Format: uuid */
      id: string;
      amountCents: number;
      method: components['schemas']['PaymentMethod'];
      installments: number;
      status: components['schemas']['PaymentStatus'];
      /** @description Absent until the partner has issued it. */
      pixCode?: string;
      /** @description Absent until the partner has issued it. */
      cardPageUrl?: string;
      /** Format: date-time */
      expiresAt: string;
      /** Format: date-time */
      createdAt: string;
    };
    /** @enum {string} */
    RefundStatus: 'pending' | 'completed';
    Refund: {
      /** Format: uuid */
      id: string;
      amountCents: number;
      status: components['schemas']['RefundStatus'];
      /** Format: date-time */
      createdAt: string;
    };
    /**
     * @description `upcoming` is confirmed and not yet ended, soonest first. `past` is played, or cancelled or
     *     expired after money moved, latest start first.
     * @enum {string}
     */
    BookingScope: 'upcoming' | 'past';
    BookingPage: {
      items: components['schemas']['Booking'][];
      nextCursor?: string;
    };
    /** @enum {string} */
    BookingStatus: 'held' | 'confirmed' | 'cancelled' | 'completed' | 'expired';
    /** @enum {string} */
    CancellationCause: 'released' | 'replaced' | 'payment_failed' | 'player' | 'owner';
    BookingInput: {
      /** Format: uuid */
      courtId: string;
      /** Format: date-time */
      start: string;
      /** Format: date-time */
      end: string;
      payMode: components['schemas']['PayMode'];
      method: components['schemas']['PaymentMethod'];
      /** @default 1 */
      installments: number;
      /** @description The total that the player saw. */
      expectedTotalCents: number;
      wallet?: components['schemas']['WalletToken'];
    };
    CancellationInput: {
      /** @description The refund that the player saw. */
      expectedRefundCents: number;
    };
    Booking: {
      /** Format: uuid */
      id: string;
      /** @example K7M2QD */
      code: string;
      /** Format: uuid */
      courtId: string;
      /** Format: uuid */
      venueId: string;
      /** Format: uuid */
      playerId: string;
      date: components['schemas']['CalendarDate'];
      /** Format: date-time */
      start: string;
      /** Format: date-time */
      end: string;
      totalCents: number;
      /** @description Paid in the app. */
      paidCents: number;
      /** @description Due at the court. */
      balanceCents: number;
      /** @description Collected at the court, and the owner's to return. */
      paidOnSiteCents: number;
      /** Format: date-time */
      paidOnSiteAt?: string;
      /** @description The owner's words to the player. */
      cancellationReason?: string;
      player?: components['schemas']['PlayerContact'];
      /** @description What cancelling now would refund or, once ended, what was refunded. */
      refundCents: number;
      refunds: components['schemas']['Refund'][];
      /**
       * Format: date-time
       * @description It may have passed.
       */
      freeCancellationUntil: string;
      payMode: components['schemas']['PayMode'];
      method: components['schemas']['PaymentMethod'];
      installments: number;
      status: components['schemas']['BookingStatus'];
      cancellationCause?: components['schemas']['CancellationCause'];
      /** Format: date-time */
      holdExpiresAt: string;
      /** Format: uuid */
      monthlyPlanId?: string;
      /** Format: uuid */
      paymentId: string;
      payment: components['schemas']['Payment'];
      venue: components['schemas']['VenueSummary'];
      court: components['schemas']['CourtSummary'];
      /** Format: date-time */
      createdAt: string;
    };
    VenueInput: {
      name: string;
      /** @description Street and number. */
      address: string;
      district: string;
      city: string;
      /** @description Sets the time zone. */
      state: string;
      /**
       * Format: double
       * @description Within Brazil.
       */
      lat: number;
      /**
       * Format: double
       * @description Within Brazil.
       */
      lng: number;
      /**
       * @description The owner has checked the position against the address. When false, an earlier
       *     confirmation stands only if neither changed.
       */
      confirmsPin: boolean;
      amenities: components['schemas']['Amenity'][];
      allowsDeposit: boolean;
      allowsMonthly: boolean;
    };
    /** @enum {string} */
    ListingRequirement: 'pin' | 'photo' | 'court' | 'payout_account';
    ListingPhoto: {
      /** Format: uuid */
      id: string;
      thumbnailUrl: string;
    };
    /** @description A venue as its owner manages it. */
    Listing: {
      venue: components['schemas']['Venue'];
      photos: components['schemas']['ListingPhoto'][];
      payoutStatus: components['schemas']['PayoutAccountStatus'];
      /** @description Empty when the venue can be published. */
      missingRequirements: components['schemas']['ListingRequirement'][];
    };
    PhotoOrderInput: {
      photoIds: string[];
    };
    PricePreviewInput: {
      openingHours: components['schemas']['OpeningHours'];
      basePriceCents: components['schemas']['PriceCents'];
      priceRules: components['schemas']['PriceRule'][];
    };
    PreviewHour: {
      /** @description Minutes since the midnight of the day that opens. */
      startMinute: number;
      priceCents: number;
      /** @description The rule that sets the price; absent for the base price. */
      ruleIndex?: number;
    };
    WeekdayPreview: {
      weekday: components['schemas']['Weekday'];
      hours: components['schemas']['PreviewHour'][];
      bands: components['schemas']['PriceBand'][];
    };
    /**
     * @description `customer` is a booking that the owner entered.
     * @enum {string}
     */
    OccupancyKind: 'hold' | 'booking' | 'block' | 'plan' | 'class' | 'customer';
    Occupancy: {
      kind: components['schemas']['OccupancyKind'];
      /** Format: uuid */
      sourceId: string;
      /** Format: date-time */
      start: string;
      /** Format: date-time */
      end: string;
      /**
       * Format: date-time
       * @description Set while it awaits payment.
       */
      expiresAt?: string;
    };
    ScheduleEntry: components['schemas']['Occupancy'] & {
      /** @description The player, customer or teacher. */
      name?: string;
      /** @description The customer's. */
      phone?: string;
      /** @description Set on a weekly customer. */
      isWeekly?: boolean;
      /** @description The block's. */
      reason?: string;
      /**
       * Format: uuid
       * @description Set on a booking and on a plan's paid date.
       */
      bookingId?: string;
      /** @description Set with `bookingId`. */
      paidCents?: number;
      /** @description Set with `bookingId`. */
      balanceCents?: number;
      /** @description Set with `bookingId`. */
      paidOnSiteCents?: number;
      sport?: components['schemas']['Sport'];
      /** @description The class's. */
      enrolledCount?: number;
      /** @description The class's. */
      capacity?: number;
    };
    Period: {
      /** Format: date-time */
      start: string;
      /** Format: date-time */
      end: string;
    };
    /** @description It runs from midnight to midnight, or from closing time when that is later. */
    ScheduleDay: {
      date: components['schemas']['CalendarDate'];
      /** Format: date-time */
      start: string;
      /** Format: date-time */
      end: string;
      openSlots: components['schemas']['Period'][];
      /** @description What overlaps the day, in start order. A block keeps its whole range. */
      entries: components['schemas']['ScheduleEntry'][];
    };
    CourtSchedule: {
      court: components['schemas']['CourtSummary'];
      days: components['schemas']['ScheduleDay'][];
    };
    Schedule: {
      courts: components['schemas']['CourtSchedule'][];
    };
    /** @description Sent only to the venue's owner, once the booking was paid. */
    PlayerContact: {
      name: string;
      phone: string;
    };
    OwnerCancellationInput: {
      /** @description The player reads it. */
      reason: string;
      /** @description Blocks the range instead of putting it back on sale. */
      shouldBlock?: boolean;
    };
    /** @description The `bookingId`, or else the `sourceId`, of each conflict that the owner saw and confirmed. */
    ConfirmedSourceIds: string[];
    /** @description A weekly booking skips the later dates whose conflicts are confirmed. */
    CustomerBookingInput: {
      /** Format: date-time */
      start: string;
      /** Format: date-time */
      end: string;
      name: string;
      phone?: string;
      isWeekly?: boolean;
      confirmedSourceIds?: components['schemas']['ConfirmedSourceIds'];
    };
    CustomerBooking: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      courtId: string;
      name: string;
      /** @description Area code and number: 11 digits, or empty. */
      phone: string;
      isWeekly: boolean;
    };
    CustomerCancellationInput: {
      /**
       * Format: date-time
       * @description The start of the entry to remove.
       */
      start: string;
      includesLaterDates?: boolean;
    };
    BlockInput: {
      /** Format: date-time */
      start: string;
      /** Format: date-time */
      end: string;
      reason: string;
      confirmedSourceIds?: components['schemas']['ConfirmedSourceIds'];
    };
    Block: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      courtId: string;
      /** Format: date-time */
      start: string;
      /** Format: date-time */
      end: string;
      reason: string;
    };
    /** @description Bookings and plans count on their play date, and enrolments on their payment date. */
    Dashboard: {
      date: components['schemas']['CalendarDate'];
      /** @description Paid in the app for the whole month of `date`, net of refunds. */
      revenueCents: number;
      /** @description Collected at the court for the month's bookings. */
      onSiteCents: number;
      /** @description Every date of the month, in order. */
      days: components['schemas']['DayRevenue'][];
      pendingBalanceCents: number;
      pendingBalanceCount: number;
    };
    DayRevenue: {
      date: components['schemas']['CalendarDate'];
      revenueCents: number;
    };
    PendingBalance: {
      /** Format: uuid */
      bookingId: string;
      /** @description Empty for a deleted account. */
      playerName: string;
      courtName: string;
      /** Format: date-time */
      start: string;
      /** Format: date-time */
      end: string;
      balanceCents: number;
    };
    PendingBalancePage: {
      items: components['schemas']['PendingBalance'][];
      nextCursor?: string;
    };
    Transaction: {
      /** Format: uuid */
      id: string;
      /** @enum {string} */
      kind: 'payment' | 'refund';
      /** Format: date-time */
      occurredAt: string;
      /** @description Positive for both kinds. */
      amountCents: number;
      /** @description Marks a refund that the partner has not yet accepted. */
      isPending: boolean;
      method: components['schemas']['PaymentMethod'];
      /** @enum {string} */
      subjectKind: 'booking' | 'plan' | 'enrollment';
      /** @description Empty for a deleted account. */
      playerName: string;
      /**
       * Format: uuid
       * @description Set for a booking and for one date of a plan.
       */
      bookingId?: string;
      /** @description Set with `bookingId`. */
      courtName?: string;
      /**
       * Format: date-time
       * @description Set with `bookingId`.
       */
      bookingStart?: string;
    };
    TransactionPage: {
      items: components['schemas']['Transaction'][];
      nextCursor?: string;
    };
    /** @enum {string} */
    PayoutAccountStatus: 'none' | 'pending' | 'identity_check' | 'verified' | 'rejected';
    PayoutAccount: {
      /**
       * Format: uuid
       * @description Absent with status `none`.
       */
      id?: string;
      status: components['schemas']['PayoutAccountStatus'];
    };
    /**
     * @description Has exactly one of `individual` and `corporation`, and at least one of `bankAccount` and
     *     `pixKey`. Punctuation is optional.
     */
    PayoutAccountInput: {
      individual?: components['schemas']['PayoutPerson'];
      corporation?: components['schemas']['PayoutCorporation'];
      bankAccount?: components['schemas']['BankAccount'];
      pixKey?: components['schemas']['PixKey'];
    };
    IncomeCents: number;
    PayoutPerson: {
      name: string;
      cpf: string;
      email: string;
      phone: string;
      birthDate: components['schemas']['CalendarDate'];
      monthlyIncomeCents: components['schemas']['IncomeCents'];
      occupation: string;
      address: components['schemas']['PostalAddress'];
    };
    PayoutCorporation: {
      legalName: string;
      tradeName: string;
      cnpj: string;
      email: string;
      phone: string;
      annualRevenueCents: components['schemas']['IncomeCents'];
      address: components['schemas']['PostalAddress'];
      representative: components['schemas']['PayoutPerson'];
    };
    PostalAddress: {
      street: string;
      number: string;
      complement?: string;
      district: string;
      city: string;
      /** @example SP */
      state: string;
      postalCode: string;
    };
    /** @description Its holder is the individual or the corporation. */
    BankAccount: {
      /** @example 341 */
      bankCode: string;
      branchNumber: string;
      branchCheckDigit?: string;
      accountNumber: string;
      accountCheckDigit: string;
      /** @enum {string} */
      type: 'checking' | 'savings';
    };
    PixKey: {
      /** @enum {string} */
      kind: 'cpf' | 'cnpj' | 'phone' | 'email' | 'random';
      key: string;
    };
    IdentityCheckLink: {
      url: string;
    };
    Payout: {
      id: string;
      /** @enum {string} */
      status: 'pending' | 'paid' | 'failed';
      amountCents: number;
      feeCents: number;
      /**
       * Format: date-time
       * @description In Brasília time; an estimate while pending.
       */
      arrivesAt: string;
    };
    PayoutPage: {
      items: components['schemas']['Payout'][];
      nextCursor?: string;
    };
    /** @enum {string} */
    SubscriptionKind: 'plan' | 'enrollment';
    /** @enum {string} */
    SubscriptionStatus: 'held' | 'active' | 'cancelling' | 'ended';
    /** @enum {string} */
    SubscriptionEndCause:
      'expired' | 'payment_failed' | 'released' | 'replaced' | 'unpaid' | 'player' | 'owner';
    /** @description The card that the next renewal is charged to. */
    SavedCard: {
      brand: string;
      lastFourDigits: string;
    };
    /** @description The billing state of a plan or a paid enrolment, whose ID it shares. */
    Subscription: {
      /** Format: uuid */
      id: string;
      kind: components['schemas']['SubscriptionKind'];
      status: components['schemas']['SubscriptionStatus'];
      endCause?: components['schemas']['SubscriptionEndCause'];
      /** @description The price of the next cycle, if it is whole. */
      priceCents: number;
      /** @description Applies from the cycle after the next. */
      laterPriceCents?: number;
      paidCycleCount: number;
      /** Format: date-time */
      paidUntil: string;
      /**
       * Format: date-time
       * @description Absent if it will not renew.
       */
      nextChargeAt?: string;
      /**
       * Format: date-time
       * @description Present while a renewal awaits the player's payment.
       */
      graceEndsAt?: string;
      savedCard?: components['schemas']['SavedCard'];
      payment: components['schemas']['Payment'];
    };
    RenewalQuote: {
      /** Format: uuid */
      subscriptionId: string;
      kind: components['schemas']['SubscriptionKind'];
      venue: components['schemas']['VenueSummary'];
      court: components['schemas']['CourtSummary'];
      /** Format: date-time */
      cycleStart: string;
      /** Format: date-time */
      cycleEnd: string;
      totalCents: number;
      paymentOptions: components['schemas']['PaymentOption'][];
    };
    RenewalInput: {
      method: components['schemas']['PaymentMethod'];
      /** @default 1 */
      installments: number;
      expectedTotalCents: number;
      wallet?: components['schemas']['WalletToken'];
    };
    /** @description One attempt to pay a renewal. Its ID is that of its payment. */
    Renewal: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      subscriptionId: string;
      kind: components['schemas']['SubscriptionKind'];
      venue: components['schemas']['VenueSummary'];
      court: components['schemas']['CourtSummary'];
      /** Format: date-time */
      cycleStart: string;
      /** Format: date-time */
      cycleEnd: string;
      /** @description A paid renewal that is not delivered is refunded. */
      isDelivered: boolean;
      /** @description It was given up before its time ran out. */
      isReleased: boolean;
      payment: components['schemas']['Payment'];
    };
    PlanHourCount: number;
    /** @enum {string} */
    PlanGameStatus: 'reserved' | 'paid' | 'skipped' | 'cancelled';
    /** @description One date of a plan. It has a booking once it is paid; a skipped one is never charged. */
    PlanGame: {
      date: components['schemas']['CalendarDate'];
      /** Format: date-time */
      start: string;
      /** Format: date-time */
      end: string;
      priceCents: number;
      status: components['schemas']['PlanGameStatus'];
      /** Format: uuid */
      bookingId?: string;
    };
    /** @description `takenDate` refuses the option. `skippedDates` are later dates that are taken. */
    PlanOption: {
      startDate: components['schemas']['CalendarDate'];
      startTime: components['schemas']['TimeOfDay'];
      games: components['schemas']['PlanGame'][];
      totalCents: number;
      takenDate?: components['schemas']['CalendarDate'];
      skippedDates: components['schemas']['CalendarDate'][];
    };
    PlanQuote: {
      venue: components['schemas']['VenueSummary'];
      court: components['schemas']['CourtSummary'];
      weekday: components['schemas']['Weekday'];
      startDate: components['schemas']['CalendarDate'];
      startTime: components['schemas']['TimeOfDay'];
      endTime: components['schemas']['TimeOfDay'];
      hourCount: components['schemas']['PlanHourCount'];
      games: components['schemas']['PlanGame'][];
      totalCents: number;
      paymentOptions: components['schemas']['PaymentOption'][];
    };
    MonthlyPlanInput: {
      /** Format: uuid */
      courtId: string;
      startDate: components['schemas']['CalendarDate'];
      startTime: components['schemas']['TimeOfDay'];
      hourCount: components['schemas']['PlanHourCount'];
      method: components['schemas']['PaymentMethod'];
      /** @default 1 */
      installments: number;
      expectedTotalCents: number;
      wallet?: components['schemas']['WalletToken'];
    };
    /** @description `games` are the next four dates, and `laterSkippedDates` the skipped ones after them. */
    MonthlyPlan: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      courtId: string;
      /** Format: uuid */
      playerId: string;
      weekday: components['schemas']['Weekday'];
      startDate: components['schemas']['CalendarDate'];
      startTime: components['schemas']['TimeOfDay'];
      endTime: components['schemas']['TimeOfDay'];
      hourCount: components['schemas']['PlanHourCount'];
      /** @description The price of four dates. */
      priceCentsPerMonth: number;
      status: components['schemas']['SubscriptionStatus'];
      /** @description What the owner who ended the plan told the player. */
      endReason?: string;
      /** Format: date-time */
      nextChargeAt?: string;
      /** @description Leaves out the skipped dates. */
      nextChargeCents?: number;
      /**
       * Format: uuid
       * @description The latest payment.
       */
      paymentId: string;
      /** @description Money returned because it bought no date. */
      refundCents: number;
      subscription: components['schemas']['Subscription'];
      games: components['schemas']['PlanGame'][];
      laterSkippedDates: components['schemas']['CalendarDate'][];
      venue: components['schemas']['VenueSummary'];
      court: components['schemas']['CourtSummary'];
    };
    MonthlyPlanPage: {
      items: components['schemas']['MonthlyPlan'][];
      nextCursor?: string;
    };
    OwnerPlan: {
      plan: components['schemas']['MonthlyPlan'];
      playerName: string;
      playerPhone: string;
      /** @description What ending the plan now would refund. */
      endRefundCents: number;
    };
    PlanEndInput: {
      reason: string;
      expectedRefundCents: number;
    };
    TeacherInput: {
      name: string;
      sports: components['schemas']['Sport'][];
      bio: string;
    };
    Teacher: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      venueId: string;
      name: string;
      sports: components['schemas']['Sport'][];
      bio: string;
    };
    /** @enum {string} */
    ClassLevel: 'all_levels' | 'beginner' | 'intermediate' | 'advanced';
    ClassInput: {
      sport: components['schemas']['Sport'];
      /** Format: uuid */
      teacherId: string;
      /** Format: uuid */
      courtId: string;
      weekday: components['schemas']['Weekday'];
      time: components['schemas']['TimeOfDay'];
      durationMin: number;
      level: components['schemas']['ClassLevel'];
      capacity: number;
      monthlyPriceCents: components['schemas']['PriceCents'];
      /**
       * @description Among the venue's photos.
       * @default 0
       */
      photoIndex: number;
      trialOffered: boolean;
    };
    ClassGroup: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      venueId: string;
      /** Format: uuid */
      courtId: string;
      /** Format: uuid */
      teacherId: string;
      sport: components['schemas']['Sport'];
      level: components['schemas']['ClassLevel'];
      weekday: components['schemas']['Weekday'];
      time: components['schemas']['TimeOfDay'];
      durationMin: number;
      capacity: number;
      /** @description The players with a paid seat, a live hold or a trial to come. */
      enrolledCount: number;
      monthlyPriceCents: number;
      trialOffered: boolean;
      /** @description The venue's photo that `venue` shows. */
      photoIndex: number;
      isEnded: boolean;
      teacher: components['schemas']['Teacher'];
      venue: components['schemas']['VenueSummary'];
      court: components['schemas']['CourtSummary'];
      /**
       * Format: double
       * @description Sent by the search.
       */
      distanceKm?: number;
    };
    ClassSearchPage: {
      items: components['schemas']['ClassGroup'][];
      nextCursor?: string;
    };
    ClassSession: {
      date: components['schemas']['CalendarDate'];
      /** Format: date-time */
      start: string;
      /** Format: date-time */
      end: string;
    };
    ClassDetail: {
      classGroup: components['schemas']['ClassGroup'];
      nextSessions: components['schemas']['ClassSession'][];
      isOwnVenue: boolean;
      /** @description False once the class ends or its venue is paused. */
      isOnSale: boolean;
      enrollment?: components['schemas']['EnrollmentReference'];
      trial?: components['schemas']['EnrollmentReference'];
    };
    /** @enum {string} */
    EnrollmentKind: 'trial' | 'paid';
    /**
     * @description `cancelling` keeps the seat until the paid month ends. `used` is a trial that started.
     * @enum {string}
     */
    EnrollmentStatus: 'held' | 'active' | 'cancelling' | 'cancelled' | 'used';
    /** @enum {string} */
    TrialEndCause: 'player' | 'owner' | 'converted';
    EnrollmentReference: {
      /** Format: uuid */
      id: string;
      status: components['schemas']['EnrollmentStatus'];
      date: components['schemas']['CalendarDate'];
    };
    RosterEntry: {
      /** Format: uuid */
      enrollmentId: string;
      kind: components['schemas']['EnrollmentKind'];
      status: components['schemas']['EnrollmentStatus'];
      date: components['schemas']['CalendarDate'];
      playerName: string;
      playerPhone: string;
    };
    ClassRoster: {
      classGroup: components['schemas']['ClassGroup'];
      entries: components['schemas']['RosterEntry'][];
      /** @description What ending the class now would refund. */
      endRefundCents: number;
    };
    TrialInput: {
      date: components['schemas']['CalendarDate'];
    };
    EnrollmentQuote: {
      classGroup: components['schemas']['ClassGroup'];
      venue: components['schemas']['VenueSummary'];
      firstSession: components['schemas']['ClassSession'];
      renewalDate: components['schemas']['CalendarDate'];
      totalCents: number;
      paymentOptions: components['schemas']['PaymentOption'][];
      /** Format: date-time */
      freeCancellationUntil?: string;
    };
    EnrollmentInput: {
      /** Format: uuid */
      classId: string;
      method: components['schemas']['PaymentMethod'];
      /** @default 1 */
      installments: number;
      expectedTotalCents: number;
      wallet?: components['schemas']['WalletToken'];
    };
    Enrollment: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      classId: string;
      /** Format: uuid */
      playerId: string;
      kind: components['schemas']['EnrollmentKind'];
      status: components['schemas']['EnrollmentStatus'];
      date: components['schemas']['CalendarDate'];
      classGroup: components['schemas']['ClassGroup'];
      nextSessions: components['schemas']['ClassSession'][];
      subscription?: components['schemas']['Subscription'];
      trialEndCause?: components['schemas']['TrialEndCause'];
      /** @description What cancelling now would refund. */
      cancellationRefundCents: number;
      refundedCents: number;
      isRefundPending: boolean;
      /** Format: date-time */
      createdAt: string;
    };
    EnrollmentPage: {
      items: components['schemas']['Enrollment'][];
      nextCursor?: string;
    };
    Notification: {
      /**
       * Format: uuid
       * @description IDs sort by creation.
       */
      id: string;
      title: string;
      body: string;
      /** @description The path of the deep link to its subject. */
      link: string;
      isRead: boolean;
      /**
       * Format: date-time
       * @description In UTC.
       */
      createdAt: string;
    };
    NotificationPage: {
      items: components['schemas']['Notification'][];
      nextCursor?: string;
    };
    UnreadNotifications: {
      count: number;
      newest?: components['schemas']['Notification'];
    };
    PushTokenInput: {
      token: string;
    };
    SignInProvider: {
      /** @example apple */
      id: string;
      /** @example Apple */
      label: string;
    };
    PublicSettings: {
      contactEmail: string;
      signInProviders: components['schemas']['SignInProvider'][];
    };
    DataExport: {
      /** Format: date-time */
      exportedAt: string;
      /** @description Rows by section, such as `account` or `bookings`. */
      sections: {
        [key: string]: Record<string, never>[];
      };
    };
    AccountCommitment: {
      /** @enum {string} */
      kind: 'booking' | 'customer' | 'plan' | 'enrollment' | 'trial' | 'refund';
      /** @description It is at one of the caller's venues. */
      isOwnerSide: boolean;
      /** Format: uuid */
      venueId: string;
      venueName: string;
      /** Format: date-time */
      start?: string;
      /** @description A deep link's path. Absent for kind `customer`. */
      link?: string;
    };
    AccountCommitmentList: {
      items: components['schemas']['AccountCommitment'][];
      totalCount: number;
    };
    SupportRequestInput: {
      message: string;
      appVersion: string;
      system: string;
      model: string;
    };
    /**
     * @description The first message must be `authenticate`, within 5 seconds; it also subscribes to the
     *     caller's own changes. A connection may subscribe to 20 venues. Close code 4401 means that
     *     the token is invalid or revoked.
     */
    LiveClientMessage: {
      /** @enum {string} */
      type: 'authenticate' | 'subscribe' | 'unsubscribe';
      token?: string;
      /** Format: uuid */
      venueId?: string;
    };
    /**
     * @description `ready` follows authentication, and repeats when messages may have been lost: refetch
     *     everything. `subscribed` names the venue in `id`. `changed` names a tag of this file in
     *     `resource`, with the court in `id` for `slots` and the venue for `venues`. `ping` arrives
     *     every 25 seconds.
     */
    LiveServerMessage: {
      /** @enum {string} */
      type: 'ready' | 'subscribed' | 'changed' | 'ping';
      resource?: string;
      /** Format: uuid */
      id?: string;
    };
  };
  responses: {
    /**
     * @description Opens `temquadra://auth/callback` with a `code`, or with an `error` that is
     *     `sign_in_cancelled` or `sign_in_failed`.
     */
    AppRedirect: {
      headers: {
        Location: string;
        [name: string]: unknown;
      };
      content?: never;
    };
    /** @description The request failed. */
    Problem: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/problem+json': components['schemas']['Problem'];
      };
    };
  };
  parameters: {
    Id: string;
    /** @description A date in the venue's time zone. */
    Date: components['schemas']['CalendarDate'];
    /** @description The `nextCursor` of the previous page. */
    Cursor: string;
    Lat: components['schemas']['Latitude'];
    Lng: components['schemas']['Longitude'];
    RadiusKm: number;
    SportFilter: components['schemas']['Sport'];
    /** @description Bounds the venue's lowest hourly price or, with `date`, that of the free hours. */
    MinPriceCents: number;
    MaxPriceCents: number;
    /** @description Keeps the venues with `hourCount` consecutive free hours on one court that day. */
    FreeDate: components['schemas']['CalendarDate'];
    /** @description When the free hours start, in venue time. It requires `date`. */
    FreeStartTime: components['schemas']['TimeOfDay'];
    FreeHourCount: number;
    ProviderId: string;
    /** @description A retry with the same key, within 7 days, returns what the first request created. */
    OptionalIdempotencyKey: string;
    IdempotencyKey: string;
  };
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The database answers. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Health'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  createEmailCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EmailCodeInput'];
      };
    };
    responses: {
      /** @description The code was sent. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Problem'];
    };
  };
  createSession: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SessionInput'];
      };
    };
    responses: {
      /** @description The new session. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  createAuthorization: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        providerId: components['parameters']['ProviderId'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AuthorizationInput'];
      };
    };
    responses: {
      /** @description The provider's page, to open in the system browser. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Authorization'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  receiveQueryCallback: {
    parameters: {
      query?: {
        state?: string;
        code?: string;
        error?: string;
      };
      header?: never;
      path: {
        providerId: components['parameters']['ProviderId'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      303: components['responses']['AppRedirect'];
      default: components['responses']['Problem'];
    };
  };
  receiveFormCallback: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        providerId: components['parameters']['ProviderId'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/x-www-form-urlencoded': components['schemas']['CallbackForm'];
      };
    };
    responses: {
      303: components['responses']['AppRedirect'];
      default: components['responses']['Problem'];
    };
  };
  createSocialSession: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SocialSessionInput'];
      };
    };
    responses: {
      /** @description The result. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SocialSignInResult'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  deleteSession: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The token is revoked. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Problem'];
    };
  };
  getCurrentUser: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The caller's account. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  deleteAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The account is deleted and its tokens are revoked. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Problem'];
    };
  };
  updateLanguage: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['LanguageInput'];
      };
    };
    responses: {
      /** @description The language is stored. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Problem'];
    };
  };
  getNotificationPreferences: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The preferences. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NotificationPreferences'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  updateNotificationPreferences: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NotificationPreferences'];
      };
    };
    responses: {
      /** @description The preferences are stored. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Problem'];
    };
  };
  updateProfile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProfileInput'];
      };
    };
    responses: {
      /** @description The caller's account. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  searchVenues: {
    parameters: {
      query: {
        lat: components['parameters']['Lat'];
        lng: components['parameters']['Lng'];
        radiusKm?: components['parameters']['RadiusKm'];
        sport?: components['parameters']['SportFilter'];
        /** @description Bounds the venue's lowest hourly price or, with `date`, that of the free hours. */
        minPriceCents?: components['parameters']['MinPriceCents'];
        maxPriceCents?: components['parameters']['MaxPriceCents'];
        /** @description Keeps the venues with `hourCount` consecutive free hours on one court that day. */
        date?: components['parameters']['FreeDate'];
        /** @description When the free hours start, in venue time. It requires `date`. */
        startTime?: components['parameters']['FreeStartTime'];
        hourCount?: components['parameters']['FreeHourCount'];
        sort?: components['schemas']['SearchSort'];
        /** @description Narrows the search to the venue of one pin. */
        venueId?: string;
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description One page of up to 20 venues. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VenueSearchPage'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  listVenuePins: {
    parameters: {
      query: {
        lat: components['parameters']['Lat'];
        lng: components['parameters']['Lng'];
        radiusKm?: components['parameters']['RadiusKm'];
        sport?: components['parameters']['SportFilter'];
        /** @description Bounds the venue's lowest hourly price or, with `date`, that of the free hours. */
        minPriceCents?: components['parameters']['MinPriceCents'];
        maxPriceCents?: components['parameters']['MaxPriceCents'];
        /** @description Keeps the venues with `hourCount` consecutive free hours on one court that day. */
        date?: components['parameters']['FreeDate'];
        /** @description When the free hours start, in venue time. It requires `date`. */
        startTime?: components['parameters']['FreeStartTime'];
        hourCount?: components['parameters']['FreeHourCount'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The pins, nearest first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VenuePin'][];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  listPlaces: {
    parameters: {
      query: {
        query: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Up to 8 places, best match first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PlaceList'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  getNearestPlace: {
    parameters: {
      query: {
        lat: components['parameters']['Lat'];
        lng: components['parameters']['Lng'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The place. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Place'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  getVenue: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The venue. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Venue'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  getPhoto: {
    parameters: {
      query?: {
        size?: components['schemas']['PhotoSize'];
      };
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The photo, which never changes. */
      200: {
        headers: {
          'Cache-Control': string;
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': string;
        };
      };
      default: components['responses']['Problem'];
    };
  };
  listSlots: {
    parameters: {
      query: {
        /** @description A date in the venue's time zone. */
        date: components['parameters']['Date'];
      };
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The slots in start order; empty on a closed day. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Slot'][];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  getNextFreeDate: {
    parameters: {
      query: {
        /** @description A date in the venue's time zone. */
        date: components['parameters']['Date'];
      };
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The date, which is absent when no later date has a free slot. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NextFreeDate'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  listWeeklyPrices: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Seven entries, Sunday first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['WeekdayPrices'][];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  getQuote: {
    parameters: {
      query: {
        start: string;
        end: string;
      };
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The quote. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Quote'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  listBookings: {
    parameters: {
      query: {
        scope: components['schemas']['BookingScope'];
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description One page of bookings. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingPage'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  createBooking: {
    parameters: {
      query?: never;
      header: {
        'Idempotency-Key': components['parameters']['IdempotencyKey'];
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BookingInput'];
      };
    };
    responses: {
      /** @description The booking. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Booking'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  listHolds: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The live holds, first to expire first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Booking'][];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  getBooking: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The booking. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Booking'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  releaseHold: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The booking. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Booking'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  cancelBooking: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CancellationInput'];
      };
    };
    responses: {
      /** @description The booking. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Booking'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  receivePaymentEvent: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': Record<string, never>;
      };
    };
    responses: {
      /** @description The event was applied or needs no action. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Problem'];
    };
  };
  listOwnerVenues: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The venues, oldest first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VenueList'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  createVenue: {
    parameters: {
      query?: never;
      header?: {
        /** @description A retry with the same key, within 7 days, returns what the first request created. */
        'Idempotency-Key'?: components['parameters']['OptionalIdempotencyKey'];
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['VenueInput'];
      };
    };
    responses: {
      /** @description The venue with its checklist. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Listing'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  getListing: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The venue with its checklist. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Listing'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  updateVenue: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['VenueInput'];
      };
    };
    responses: {
      /** @description The venue with its checklist. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Listing'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  deleteVenue: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The draft is deleted. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Problem'];
    };
  };
  publishVenue: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The venue with its checklist. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Listing'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  pauseVenue: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The venue with its checklist. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Listing'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  addPhoto: {
    parameters: {
      query?: never;
      header?: {
        /** @description A retry with the same key, within 7 days, returns what the first request created. */
        'Idempotency-Key'?: components['parameters']['OptionalIdempotencyKey'];
      };
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': {
          /**
           * Format: binary
           * @description A JPEG of at most 4096 pixels a side.
           */
          photo: string;
        };
      };
    };
    responses: {
      /** @description The venue with its checklist. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Listing'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  removePhoto: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
        photoId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The venue with its checklist. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Listing'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  orderPhotos: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PhotoOrderInput'];
      };
    };
    responses: {
      /** @description The venue with its checklist. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Listing'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  previewPrices: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PricePreviewInput'];
      };
    };
    responses: {
      /** @description Seven entries, Sunday first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['WeekdayPreview'][];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  createCourt: {
    parameters: {
      query?: never;
      header?: {
        /** @description A retry with the same key, within 7 days, returns what the first request created. */
        'Idempotency-Key'?: components['parameters']['OptionalIdempotencyKey'];
      };
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CourtInput'];
      };
    };
    responses: {
      /** @description The court. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Court'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  updateCourt: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CourtInput'];
      };
    };
    responses: {
      /** @description The court. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Court'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  deleteCourt: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The court is deleted. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Problem'];
    };
  };
  getSchedule: {
    parameters: {
      query: {
        /** @description A date in the venue's time zone. */
        date: components['parameters']['Date'];
        dayCount?: number;
        /** @description Leaves out the other courts. */
        courtId?: string;
      };
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The schedule. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Schedule'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  findBookingByCode: {
    parameters: {
      query: {
        code: string;
      };
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The booking. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Booking'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  markBalancePaid: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The booking. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Booking'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  cancelBookingByOwner: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['OwnerCancellationInput'];
      };
    };
    responses: {
      /** @description The booking. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Booking'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  createCustomerBooking: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CustomerBookingInput'];
      };
    };
    responses: {
      /** @description The customer's booking. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CustomerBooking'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  cancelCustomerBooking: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CustomerCancellationInput'];
      };
    };
    responses: {
      /** @description The dates are free. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Problem'];
    };
  };
  createBlock: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BlockInput'];
      };
    };
    responses: {
      /** @description The block. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Block'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  deleteBlock: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The block is deleted. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Problem'];
    };
  };
  getDashboard: {
    parameters: {
      query?: {
        /** @description The day to report on. The default is today in venue time. */
        date?: components['schemas']['CalendarDate'];
      };
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The figures. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Dashboard'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  listPendingBalances: {
    parameters: {
      query?: {
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description One page of balances, oldest game first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PendingBalancePage'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  listTransactions: {
    parameters: {
      query?: {
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description One page of transactions, newest first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TransactionPage'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  getPayoutAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The account. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PayoutAccount'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  createPayoutAccount: {
    parameters: {
      query?: never;
      header: {
        'Idempotency-Key': components['parameters']['IdempotencyKey'];
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PayoutAccountInput'];
      };
    };
    responses: {
      /** @description The account. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PayoutAccount'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  createIdentityCheckLink: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The link. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['IdentityCheckLink'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  listPayouts: {
    parameters: {
      query?: {
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description One page of payouts, newest first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PayoutPage'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  resumeSubscription: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description It is active, or was not cancelling and is unchanged. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Problem'];
    };
  };
  getRenewalQuote: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The quote. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RenewalQuote'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  createRenewal: {
    parameters: {
      query?: never;
      header: {
        'Idempotency-Key': components['parameters']['IdempotencyKey'];
      };
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RenewalInput'];
      };
    };
    responses: {
      /** @description The renewal. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Renewal'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  getRenewal: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The renewal. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Renewal'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  releaseRenewal: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The renewal. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Renewal'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  listPlanOptions: {
    parameters: {
      query: {
        weekday: components['schemas']['Weekday'];
        hourCount: components['schemas']['PlanHourCount'];
      };
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The options in time order; empty on a closed day. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PlanOption'][];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  getPlanQuote: {
    parameters: {
      query: {
        startDate: components['schemas']['CalendarDate'];
        startTime: components['schemas']['TimeOfDay'];
        hourCount: components['schemas']['PlanHourCount'];
      };
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The quote. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PlanQuote'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  listMonthlyPlans: {
    parameters: {
      query?: {
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description One page, with the ended plans last. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MonthlyPlanPage'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  createMonthlyPlan: {
    parameters: {
      query?: never;
      header: {
        'Idempotency-Key': components['parameters']['IdempotencyKey'];
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MonthlyPlanInput'];
      };
    };
    responses: {
      /** @description The plan. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MonthlyPlan'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  listPlanHolds: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The live holds, first to expire first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MonthlyPlan'][];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  getMonthlyPlan: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The plan. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MonthlyPlan'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  releaseMonthlyPlan: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The plan. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MonthlyPlan'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  cancelMonthlyPlan: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The plan. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MonthlyPlan'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  getOwnerPlan: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The plan. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OwnerPlan'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  endMonthlyPlan: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PlanEndInput'];
      };
    };
    responses: {
      /** @description The plan. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OwnerPlan'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  searchClasses: {
    parameters: {
      query: {
        lat: components['schemas']['Latitude'];
        lng: components['schemas']['Longitude'];
        radiusKm?: number;
        sport?: components['schemas']['Sport'];
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description One page of classes, nearest first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClassSearchPage'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  listVenueClasses: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The classes by weekday and time. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClassGroup'][];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  createClass: {
    parameters: {
      query?: never;
      header?: {
        /** @description A retry with the same key, within 7 days, returns what the first request created. */
        'Idempotency-Key'?: components['parameters']['OptionalIdempotencyKey'];
      };
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ClassInput'];
      };
    };
    responses: {
      /** @description The class. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClassGroup'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  getClass: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The class. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClassDetail'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  updateClass: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ClassInput'];
      };
    };
    responses: {
      /** @description The class. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClassGroup'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  getClassRoster: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The roster. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClassRoster'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  endClass: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CancellationInput'];
      };
    };
    responses: {
      /** @description The class. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClassGroup'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  createTrial: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TrialInput'];
      };
    };
    responses: {
      /** @description The trial. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Enrollment'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  getEnrollmentQuote: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The quote. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['EnrollmentQuote'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  listEnrollments: {
    parameters: {
      query?: {
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description One page of enrolments, current ones first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['EnrollmentPage'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  createEnrollment: {
    parameters: {
      query?: never;
      header: {
        'Idempotency-Key': components['parameters']['IdempotencyKey'];
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EnrollmentInput'];
      };
    };
    responses: {
      /** @description The enrolment. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Enrollment'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  listEnrollmentHolds: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The live holds, oldest first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Enrollment'][];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  getEnrollment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The enrolment. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Enrollment'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  releaseEnrollment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The enrolment. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Enrollment'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  cancelEnrollment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CancellationInput'];
      };
    };
    responses: {
      /** @description The enrolment. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Enrollment'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  listTeachers: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The teachers by name. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Teacher'][];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  createTeacher: {
    parameters: {
      query?: never;
      header?: {
        /** @description A retry with the same key, within 7 days, returns what the first request created. */
        'Idempotency-Key'?: components['parameters']['OptionalIdempotencyKey'];
      };
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TeacherInput'];
      };
    };
    responses: {
      /** @description The teacher. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Teacher'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  updateTeacher: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TeacherInput'];
      };
    };
    responses: {
      /** @description The teacher. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Teacher'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  deleteTeacher: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The teacher is deleted. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Problem'];
    };
  };
  listNotifications: {
    parameters: {
      query?: {
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description One page of notifications, newest first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NotificationPage'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  getUnreadNotifications: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The count. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UnreadNotifications'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  markAllNotificationsRead: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description None is unread. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Problem'];
    };
  };
  markNotificationRead: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The notification is read. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Problem'];
    };
  };
  registerPushToken: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PushTokenInput'];
      };
    };
    responses: {
      /** @description The token is stored. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Problem'];
    };
  };
  getPublicSettings: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The settings. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PublicSettings'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  exportData: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The data. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DataExport'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  listCommitments: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The first 20 commitments. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AccountCommitmentList'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
  createSupportRequest: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SupportRequestInput'];
      };
    };
    responses: {
      /** @description The message was sent. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Problem'];
    };
  };
}
