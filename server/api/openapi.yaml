openapi: 3.0.3
info:
  title: Temquadra API
  version: 1.0.0
  description: |
    Amounts are BRL cents. Times are RFC 3339 with the venue's UTC offset. Weekday 0 is Sunday.
    Errors are RFC 9457 problem documents with a stable `code`. Every response carries the
    server's clock in the `Server-Time` header.

    Tags are also the app's cache tags: a GET provides its tags, and any other method
    invalidates its tags.

    `GET /live` upgrades to a WebSocket that exchanges `LiveClientMessage` and `LiveServerMessage`.
security:
  - bearerAuth: []

paths:
  # Operations
  /health:
    get:
      operationId: getHealth
      tags: [health]
      summary: Reports whether the database answers.
      security: []
      responses:
        '200':
          description: The database answers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Problem' }

  # Sign-in
  /auth/email-codes:
    post:
      operationId: createEmailCode
      tags: [auth]
      summary: E-mails a 6-digit code that is valid for 10 minutes and 5 attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailCodeInput' }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sessions:
    post:
      operationId: createSession
      tags: [auth]
      summary: Exchanges an e-mail code for a session token, creating the account on first use.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionInput' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/providers/{providerId}/authorizations:
    post:
      operationId: createAuthorization
      tags: [auth]
      summary: Starts a social sign-in, which is valid for 10 minutes.
      security: []
      parameters: [{ $ref: '#/components/parameters/ProviderId' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AuthorizationInput' }
      responses:
        '201':
          description: The provider's page, to open in the system browser.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Authorization' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/providers/{providerId}/callback:
    get:
      operationId: receiveQueryCallback
      tags: [callbacks]
      summary: Receives a provider's answer in the query.
      security: []
      parameters:
        - { $ref: '#/components/parameters/ProviderId' }
        - { name: state, in: query, schema: { type: string, maxLength: 100 } }
        - { name: code, in: query, schema: { type: string, maxLength: 4000 } }
        - { name: error, in: query, schema: { type: string, maxLength: 100 } }
      responses:
        '303': { $ref: '#/components/responses/AppRedirect' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: receiveFormCallback
      tags: [callbacks]
      summary: Receives a provider's answer as a form, as Apple sends it.
      security: []
      parameters: [{ $ref: '#/components/parameters/ProviderId' }]
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema: { $ref: '#/components/schemas/CallbackForm' }
      responses:
        '303': { $ref: '#/components/responses/AppRedirect' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/social-sessions:
    post:
      operationId: createSocialSession
      tags: [auth]
      summary: Exchanges the deep link's code, which is valid once and for 60 seconds.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SocialSessionInput' }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SocialSignInResult' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sessions/current:
    delete:
      operationId: deleteSession
      tags: [auth]
      summary: Revokes the caller's session token.
      responses:
        '204': { description: The token is revoked. }
        default: { $ref: '#/components/responses/Problem' }

  # Profile
  /me:
    get:
      operationId: getCurrentUser
      tags: [user]
      summary: Returns the caller's account.
      responses:
        '200':
          description: The caller's account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAccount
      tags: [privacy]
      summary: Anonymises the caller's account and closes their venues, unless a commitment remains.
      responses:
        '204': { description: The account is deleted and its tokens are revoked. }
        default: { $ref: '#/components/responses/Problem' }
  /me/language:
    put:
      operationId: updateLanguage
      tags: [user, notifications]
      summary: Sets the language of the caller's notifications.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LanguageInput' }
      responses:
        '204': { description: The language is stored. }
        default: { $ref: '#/components/responses/Problem' }
  /me/notification-preferences:
    get:
      operationId: getNotificationPreferences
      tags: [preferences]
      summary: Returns the caller's notification preferences.
      responses:
        '200':
          description: The preferences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPreferences' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateNotificationPreferences
      tags: [preferences]
      summary: Replaces the caller's notification preferences.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationPreferences' }
      responses:
        '204': { description: The preferences are stored. }
        default: { $ref: '#/components/responses/Problem' }
  /me/profile:
    put:
      operationId: updateProfile
      tags: [user]
      summary: Stores the caller's name, mobile phone and CPF. Punctuation is optional.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '200':
          description: The caller's account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  # Search
  /venues:
    get:
      operationId: searchVenues
      tags: [search]
      summary: Lists the live venues near a point, each with its next free hours.
      parameters:
        - { $ref: '#/components/parameters/Lat' }
        - { $ref: '#/components/parameters/Lng' }
        - { $ref: '#/components/parameters/RadiusKm' }
        - { $ref: '#/components/parameters/SportFilter' }
        - { $ref: '#/components/parameters/MinPriceCents' }
        - { $ref: '#/components/parameters/MaxPriceCents' }
        - { $ref: '#/components/parameters/FreeDate' }
        - { $ref: '#/components/parameters/FreeStartTime' }
        - { $ref: '#/components/parameters/FreeHourCount' }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/SearchSort' } }
        - name: venueId
          in: query
          description: Narrows the search to the venue of one pin.
          schema: { type: string, format: uuid }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: One page of up to 20 venues.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VenueSearchPage' }
        default: { $ref: '#/components/responses/Problem' }
  /venue-pins:
    get:
      operationId: listVenuePins
      tags: [search]
      summary: Lists the nearest 300 results of a search, for the map.
      parameters:
        - { $ref: '#/components/parameters/Lat' }
        - { $ref: '#/components/parameters/Lng' }
        - { $ref: '#/components/parameters/RadiusKm' }
        - { $ref: '#/components/parameters/SportFilter' }
        - { $ref: '#/components/parameters/MinPriceCents' }
        - { $ref: '#/components/parameters/MaxPriceCents' }
        - { $ref: '#/components/parameters/FreeDate' }
        - { $ref: '#/components/parameters/FreeStartTime' }
        - { $ref: '#/components/parameters/FreeHourCount' }
      responses:
        '200':
          description: The pins, nearest first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/VenuePin' } }
        default: { $ref: '#/components/responses/Problem' }
  /places:
    get:
      operationId: listPlaces
      tags: [places]
      summary: Suggests cities and districts for a partial name or a full address.
      parameters:
        - { name: query, in: query, required: true, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: Up to 8 places, best match first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceList' }
        default: { $ref: '#/components/responses/Problem' }
  /places/nearest:
    get:
      operationId: getNearestPlace
      tags: [places]
      summary: Returns the city or district nearest to a point, or 404 if none is within 50 km.
      parameters:
        - { $ref: '#/components/parameters/Lat' }
        - { $ref: '#/components/parameters/Lng' }
      responses:
        '200':
          description: The place.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Place' }
        default: { $ref: '#/components/responses/Problem' }

  # Venues
  /venues/{id}:
    get:
      operationId: getVenue
      tags: [venues]
      summary: Returns a live or paused venue with its courts. Only its owner can read a draft.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The venue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Venue' }
        default: { $ref: '#/components/responses/Problem' }
  /photos/{id}:
    get:
      operationId: getPhoto
      tags: [photos]
      summary: Serves a venue photo.
      security: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: size, in: query, schema: { $ref: '#/components/schemas/PhotoSize' } }
      responses:
        '200':
          description: The photo, which never changes.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  # Slots and prices
  /courts/{id}/slots:
    get:
      operationId: listSlots
      tags: [slots]
      summary: Lists the slots that open on a date and have not started.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Date' }
      responses:
        '200':
          description: The slots in start order; empty on a closed day.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Slot' } }
        default: { $ref: '#/components/responses/Problem' }
  /courts/{id}/next-free-date:
    get:
      operationId: getNextFreeDate
      tags: [slots]
      summary: Finds the first bookable date after `date` that has a free slot.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Date' }
      responses:
        '200':
          description: The date, which is absent when no later date has a free slot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NextFreeDate' }
        default: { $ref: '#/components/responses/Problem' }
  /courts/{id}/weekly-prices:
    get:
      operationId: listWeeklyPrices
      tags: [venues]
      summary: Lists each weekday's open hours, merged into bands of equal price.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: Seven entries, Sunday first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/WeekdayPrices' } }
        default: { $ref: '#/components/responses/Problem' }
  /courts/{id}/quote:
    get:
      operationId: getQuote
      tags: [slots]
      summary: Prices 1 to 8 consecutive slots. It does not check that they are free.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: start, in: query, required: true, schema: { type: string, format: date-time } }
        - { name: end, in: query, required: true, schema: { type: string, format: date-time } }
      responses:
        '200':
          description: The quote.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quote' }
        default: { $ref: '#/components/responses/Problem' }

  # Bookings
  /bookings:
    get:
      operationId: listBookings
      tags: [bookings]
      summary: Lists the caller's bookings. Those that await payment are in `GET /holds`.
      parameters:
        - name: scope
          in: query
          required: true
          schema: { $ref: '#/components/schemas/BookingScope' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: One page of bookings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createBooking
      tags: [bookings, slots, search]
      summary: Holds consecutive slots and starts their payment.
      description: |
        The same `Idempotency-Key` returns the same booking. A request identical to the caller's
        live hold resumes it, and an overlapping one replaces it.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingInput' }
      responses:
        '201':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Problem' }
  /holds:
    get:
      operationId: listHolds
      tags: [bookings]
      summary: Lists the caller's bookings that await payment.
      responses:
        '200':
          description: The live holds, first to expire first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        default: { $ref: '#/components/responses/Problem' }
  /bookings/{id}:
    get:
      operationId: getBooking
      tags: [bookings]
      summary: Returns a booking to its player or, with `player`, to its venue's owner.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Problem' }
  /bookings/{id}/release:
    post:
      operationId: releaseHold
      tags: [bookings, slots, search]
      summary: Gives up an unpaid hold. A booking that is no longer held is returned unchanged.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Problem' }
  /bookings/{id}/cancel:
    post:
      operationId: cancelBooking
      tags: [bookings, slots, search]
      summary: Cancels the caller's booking. It is refunded in full until 24 hours before it starts.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CancellationInput' }
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Problem' }

  # Payments
  /webhooks/payments:
    post:
      operationId: receivePaymentEvent
      tags: [webhooks]
      summary: Receives an event of the payment partner, whose state is then fetched and applied.
      security:
        - webhookAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { type: object, x-go-type: json.RawMessage }
      responses:
        '204': { description: The event was applied or needs no action. }
        default: { $ref: '#/components/responses/Problem' }

  # Owner: venues and courts
  /owner/venues:
    get:
      operationId: listOwnerVenues
      tags: [venues]
      x-owner-only: true
      summary: Lists the caller's venues.
      responses:
        '200':
          description: The venues, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VenueList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createVenue
      tags: [venues, user]
      summary: Creates a draft venue, up to 20, and gives the caller the owner role.
      parameters: [{ $ref: '#/components/parameters/OptionalIdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VenueInput' }
      responses:
        '201':
          description: The venue with its checklist.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Problem' }
  /owner/venues/{id}:
    get:
      operationId: getListing
      tags: [venues]
      x-owner-only: true
      summary: Returns one of the caller's venues with its checklist.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The venue with its checklist.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateVenue
      tags: [venues, search]
      x-owner-only: true
      summary: Replaces a venue's details. Its time zone cannot change while it has commitments.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VenueInput' }
      responses:
        '200':
          description: The venue with its checklist.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteVenue
      tags: [venues]
      x-owner-only: true
      summary: Deletes a draft that has no commitments, with its courts and photos.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The draft is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /owner/venues/{id}/publish:
    post:
      operationId: publishVenue
      tags: [venues, search]
      x-owner-only: true
      summary: Makes a draft or paused venue live, if its checklist is complete.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The venue with its checklist.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Problem' }
  /owner/venues/{id}/pause:
    post:
      operationId: pauseVenue
      tags: [venues, search]
      x-owner-only: true
      summary: Takes a live venue out of search and off sale. Its commitments stand.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The venue with its checklist.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Problem' }
  /owner/venues/{id}/photos:
    post:
      operationId: addPhoto
      tags: [venues, search]
      x-owner-only: true
      summary: Appends a photo, up to 10. It is stored upright at 1600 px, without metadata.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/OptionalIdempotencyKey' }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [photo]
              properties:
                photo:
                  type: string
                  format: binary
                  maxLength: 5000000
                  description: A JPEG of at most 4096 pixels a side.
      responses:
        '201':
          description: The venue with its checklist.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Problem' }
  /owner/venues/{id}/photos/{photoId}:
    delete:
      operationId: removePhoto
      tags: [venues, search]
      x-owner-only: true
      summary: Removes a photo. A live venue keeps at least one.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: photoId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The venue with its checklist.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Problem' }
  /owner/venues/{id}/photo-order:
    put:
      operationId: orderPhotos
      tags: [venues, search]
      x-owner-only: true
      summary: Orders the photos. The first is the cover.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhotoOrderInput' }
      responses:
        '200':
          description: The venue with its checklist.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Problem' }
  /price-previews:
    post:
      operationId: previewPrices
      tags: [pricePreviews]
      summary: Prices each open hour of a week from unsaved hours and rules.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PricePreviewInput' }
      responses:
        '200':
          description: Seven entries, Sunday first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/WeekdayPreview' } }
        default: { $ref: '#/components/responses/Problem' }
  /venues/{id}/courts:
    post:
      operationId: createCourt
      tags: [venues]
      x-owner-only: true
      summary: Adds a court to one of the caller's venues.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/OptionalIdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CourtInput' }
      responses:
        '201':
          description: The court.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Court' }
        default: { $ref: '#/components/responses/Problem' }
  /courts/{id}:
    put:
      operationId: updateCourt
      tags: [venues, slots]
      x-owner-only: true
      summary: Replaces a court's details, hours and prices. Holds and bookings keep their price.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CourtInput' }
      responses:
        '200':
          description: The court.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Court' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteCourt
      tags: [venues, search]
      x-owner-only: true
      summary: Deletes a court that has no commitments. A live venue keeps at least one.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The court is deleted. }
        default: { $ref: '#/components/responses/Problem' }

  # Owner: schedule
  /venues/{id}/schedule:
    get:
      operationId: getSchedule
      x-owner-only: true
      tags: [slots, bookings, venues]
      summary: Returns the open hours and entries of a venue's courts on 1 to 7 dates, past ones too.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Date' }
        - name: dayCount
          in: query
          schema: { type: integer, minimum: 1, maximum: 7, default: 1 }
        - name: courtId
          in: query
          description: Leaves out the other courts.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The schedule.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Schedule' }
        default: { $ref: '#/components/responses/Problem' }
  /venues/{id}/booking-by-code:
    get:
      operationId: findBookingByCode
      x-owner-only: true
      tags: [bookings]
      summary: Finds a venue's booking by its code, in any case and with any spaces or punctuation.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: code, in: query, required: true, schema: { type: string, maxLength: 30 } }
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Problem' }
  /bookings/{id}/balance-payment:
    post:
      operationId: markBalancePaid
      x-owner-only: true
      tags: [bookings]
      summary: Records that the balance was paid at the court. Repeating it changes nothing.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Problem' }
  /bookings/{id}/owner-cancellation:
    post:
      operationId: cancelBookingByOwner
      x-owner-only: true
      tags: [bookings, slots]
      summary: Cancels a booking that has not ended, and refunds everything paid in the app.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OwnerCancellationInput' }
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Problem' }
  /courts/{id}/customer-bookings:
    post:
      operationId: createCustomerBooking
      x-owner-only: true
      tags: [slots]
      summary: Enters a booking taken outside the app, once or weekly. It carries no payment.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CustomerBookingInput' }
      responses:
        '201':
          description: The customer's booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CustomerBooking' }
        default: { $ref: '#/components/responses/Problem' }
  /customer-bookings/{id}/cancel:
    post:
      operationId: cancelCustomerBooking
      x-owner-only: true
      tags: [slots]
      summary: Frees one date of a customer's booking, or that date and all later ones.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CustomerCancellationInput' }
      responses:
        '204': { description: The dates are free. }
        default: { $ref: '#/components/responses/Problem' }
  /courts/{id}/blocks:
    post:
      operationId: createBlock
      x-owner-only: true
      tags: [slots, bookings]
      summary: Takes a range of up to 90 days off sale.
      description: |
        A range that covers bookings, customers or class dates is refused with `block_conflict`
        unless `confirmedSourceIds` names them all; they are then cancelled, with a full refund.
        A live hold or another block always refuses it. An unpaid plan date is skipped. The block
        starts after any entry in its range that has already ended.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BlockInput' }
      responses:
        '201':
          description: The block.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Block' }
        default: { $ref: '#/components/responses/Problem' }
  /blocks/{id}:
    delete:
      operationId: deleteBlock
      x-owner-only: true
      tags: [slots]
      summary: Puts a blocked range back on sale.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The block is deleted. }
        default: { $ref: '#/components/responses/Problem' }

  # Owner: dashboard and payouts
  /venues/{id}/dashboard:
    get:
      operationId: getDashboard
      tags: [bookings]
      x-owner-only: true
      summary: Returns a venue's revenue this month and what is due at its courts.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: date
          in: query
          description: The day to report on. The default is today in venue time.
          schema: { $ref: '#/components/schemas/CalendarDate' }
      responses:
        '200':
          description: The figures.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dashboard' }
        default: { $ref: '#/components/responses/Problem' }
  /venues/{id}/pending-balances:
    get:
      operationId: listPendingBalances
      tags: [bookings]
      x-owner-only: true
      summary: Lists the past and upcoming bookings that have a balance due at the court.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: One page of balances, oldest game first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PendingBalancePage' }
        default: { $ref: '#/components/responses/Problem' }
  /venues/{id}/transactions:
    get:
      operationId: listTransactions
      tags: [bookings]
      x-owner-only: true
      summary: Lists a venue's incoming payments and refunds.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: One page of transactions, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TransactionPage' }
        default: { $ref: '#/components/responses/Problem' }
  /owner/payout-account:
    get:
      operationId: getPayoutAccount
      tags: [payouts]
      x-owner-only: true
      summary: Returns the status of the caller's payout account.
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayoutAccount' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createPayoutAccount
      tags: [payouts, venues]
      x-owner-only: true
      summary: Registers the caller at the payment partner, replacing a rejected account.
      description: The details are never stored. The same `Idempotency-Key` returns the same account.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PayoutAccountInput' }
      responses:
        '201':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayoutAccount' }
        default: { $ref: '#/components/responses/Problem' }
  /owner/payout-account/identity-check-links:
    post:
      operationId: createIdentityCheckLink
      tags: [payouts]
      x-owner-only: true
      summary: Returns a short-lived link to the partner's identity check.
      responses:
        '201':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IdentityCheckLink' }
        default: { $ref: '#/components/responses/Problem' }
  /owner/payouts:
    get:
      operationId: listPayouts
      tags: [payouts]
      x-owner-only: true
      summary: Lists the transfers to the caller's bank account.
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: One page of payouts, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayoutPage' }
        default: { $ref: '#/components/responses/Problem' }

  # Renewals of monthly plans and enrolments
  /subscriptions/{id}/resume:
    post:
      operationId: resumeSubscription
      tags: [bookings, classes, slots, search]
      summary: Restarts the renewals of the caller's cancelling plan or enrolment.
      description: |
        Another weekly reservation on a plan's time gives `slot_taken`; any other taken date is skipped.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: 'It is active, or was not cancelling and is unchanged.' }
        default: { $ref: '#/components/responses/Problem' }
  /subscriptions/{id}/renewal-quote:
    get:
      operationId: getRenewalQuote
      tags: [bookings]
      summary: Prices the open renewal of one of the caller's plans or enrolments.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The quote.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RenewalQuote' }
        default: { $ref: '#/components/responses/Problem' }
  /subscriptions/{id}/renewals:
    post:
      operationId: createRenewal
      tags: [bookings]
      summary: Starts the payment of an open renewal, resuming or replacing a pending one.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RenewalInput' }
      responses:
        '201':
          description: The renewal.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Renewal' }
        default: { $ref: '#/components/responses/Problem' }
  /renewals/{id}:
    get:
      operationId: getRenewal
      tags: [bookings]
      summary: Returns one of the caller's attempts to pay a renewal.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The renewal.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Renewal' }
        default: { $ref: '#/components/responses/Problem' }
  /renewals/{id}/release:
    post:
      operationId: releaseRenewal
      tags: [bookings]
      summary: Gives up a pending payment. The renewal stays open.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The renewal.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Renewal' }
        default: { $ref: '#/components/responses/Problem' }

  # Monthly plans
  /courts/{id}/plan-options:
    get:
      operationId: listPlanOptions
      tags: [slots]
      summary: Lists a weekday's start times for a plan, each from its next occurrence.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: weekday
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Weekday' }
        - name: hourCount
          in: query
          required: true
          schema: { $ref: '#/components/schemas/PlanHourCount' }
      responses:
        '200':
          description: The options in time order; empty on a closed day.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/PlanOption' } }
        default: { $ref: '#/components/responses/Problem' }
  /courts/{id}/plan-quote:
    get:
      operationId: getPlanQuote
      tags: [slots]
      summary: Prices the first four dates of a plan. It does not check that they are free.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: startDate
          in: query
          required: true
          schema: { $ref: '#/components/schemas/CalendarDate' }
        - name: startTime
          in: query
          required: true
          schema: { $ref: '#/components/schemas/TimeOfDay' }
        - name: hourCount
          in: query
          required: true
          schema: { $ref: '#/components/schemas/PlanHourCount' }
      responses:
        '200':
          description: The quote.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlanQuote' }
        default: { $ref: '#/components/responses/Problem' }
  /monthly-plans:
    post:
      operationId: createMonthlyPlan
      tags: [bookings, slots, search]
      summary: Holds a weekly time and starts the payment of its first four dates.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MonthlyPlanInput' }
      responses:
        '201':
          description: The plan.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonthlyPlan' }
        default: { $ref: '#/components/responses/Problem' }
    get:
      operationId: listMonthlyPlans
      tags: [bookings]
      summary: Lists the plans that the caller has paid for.
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: One page, with the ended plans last.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonthlyPlanPage' }
        default: { $ref: '#/components/responses/Problem' }
  /plan-holds:
    get:
      operationId: listPlanHolds
      tags: [bookings]
      summary: Lists the caller's plans that await their first payment.
      responses:
        '200':
          description: The live holds, first to expire first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/MonthlyPlan' } }
        default: { $ref: '#/components/responses/Problem' }
  /monthly-plans/{id}:
    get:
      operationId: getMonthlyPlan
      tags: [bookings]
      summary: Returns one of the caller's plans.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The plan.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonthlyPlan' }
        default: { $ref: '#/components/responses/Problem' }
  /monthly-plans/{id}/release:
    post:
      operationId: releaseMonthlyPlan
      tags: [bookings, slots, search]
      summary: Gives up an unpaid plan. A plan that is no longer held is returned unchanged.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The plan.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonthlyPlan' }
        default: { $ref: '#/components/responses/Problem' }
  /monthly-plans/{id}/cancel:
    post:
      operationId: cancelMonthlyPlan
      tags: [bookings, slots, search]
      summary: Cancels the caller's plan from its next cycle. The paid dates stay booked.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The plan.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonthlyPlan' }
        default: { $ref: '#/components/responses/Problem' }
  /owner/monthly-plans/{id}:
    get:
      operationId: getOwnerPlan
      tags: [bookings]
      x-owner-only: true
      summary: Returns a plan at one of the caller's venues.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The plan.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnerPlan' }
        default: { $ref: '#/components/responses/Problem' }
  /owner/monthly-plans/{id}/end:
    post:
      operationId: endMonthlyPlan
      tags: [bookings, slots, search]
      x-owner-only: true
      summary: Ends a plan at one of the caller's venues, and refunds its future dates.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlanEndInput' }
      responses:
        '200':
          description: The plan.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnerPlan' }
        default: { $ref: '#/components/responses/Problem' }

  # Classes
  /classes:
    get:
      operationId: searchClasses
      tags: [classes]
      summary: Lists the classes of the live venues near a point.
      parameters:
        - name: lat
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lng
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Longitude' }
        - name: radiusKm
          in: query
          schema: { type: number, format: double, minimum: 0.1, maximum: 50, default: 10 }
        - { name: sport, in: query, schema: { $ref: '#/components/schemas/Sport' } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: One page of classes, nearest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClassSearchPage' }
        default: { $ref: '#/components/responses/Problem' }
  /venues/{id}/classes:
    get:
      operationId: listVenueClasses
      tags: [classes]
      summary: Lists a venue's classes that have not ended. A venue has at most 200.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The classes by weekday and time.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/ClassGroup' } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createClass
      tags: [classes, slots, search]
      x-owner-only: true
      summary: Creates a class, which takes its court every week.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/OptionalIdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClassInput' }
      responses:
        '201':
          description: The class.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClassGroup' }
        default: { $ref: '#/components/responses/Problem' }
  /classes/{id}:
    get:
      operationId: getClass
      tags: [classes, bookings]
      summary: Returns a class with its next four dates and the caller's enrolments in it.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The class.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClassDetail' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateClass
      tags: [classes, slots, search]
      x-owner-only: true
      summary: Replaces a class's details. Its players are told of a new time or court.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClassInput' }
      responses:
        '200':
          description: The class.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClassGroup' }
        default: { $ref: '#/components/responses/Problem' }
  /classes/{id}/roster:
    get:
      operationId: getClassRoster
      tags: [classes, bookings]
      x-owner-only: true
      summary: Lists the players who have a trial or a paid seat in one of the caller's classes.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The roster.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClassRoster' }
        default: { $ref: '#/components/responses/Problem' }
  /classes/{id}/end:
    post:
      operationId: endClass
      tags: [classes, slots, search]
      x-owner-only: true
      summary: Ends a class, frees its court and refunds its unused dates pro rata.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CancellationInput' }
      responses:
        '200':
          description: The class.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClassGroup' }
        default: { $ref: '#/components/responses/Problem' }
  /classes/{id}/trials:
    post:
      operationId: createTrial
      tags: [classes]
      summary: Books the caller's one free trial of a class. Repeating the request returns the same trial.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TrialInput' }
      responses:
        '201':
          description: The trial.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Enrollment' }
        default: { $ref: '#/components/responses/Problem' }
  /classes/{id}/quote:
    get:
      operationId: getEnrollmentQuote
      tags: [classes]
      summary: Prices the first month of a class. It does not check that a seat is free.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The quote.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EnrollmentQuote' }
        default: { $ref: '#/components/responses/Problem' }
  /enrollments:
    get:
      operationId: listEnrollments
      tags: [classes, bookings]
      summary: Lists the caller's enrolments and trials, without holds that were never paid.
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: One page of enrolments, current ones first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EnrollmentPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createEnrollment
      tags: [classes, bookings]
      summary: Holds a seat and starts the payment of its first month.
      description: |
        A request identical to the caller's live hold in that class resumes it, and any other replaces it.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EnrollmentInput' }
      responses:
        '201':
          description: The enrolment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Enrollment' }
        default: { $ref: '#/components/responses/Problem' }
  /enrollment-holds:
    get:
      operationId: listEnrollmentHolds
      tags: [classes, bookings]
      summary: Lists the caller's enrolments that await their first payment.
      responses:
        '200':
          description: The live holds, oldest first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Enrollment' } }
        default: { $ref: '#/components/responses/Problem' }
  /enrollments/{id}:
    get:
      operationId: getEnrollment
      tags: [classes, bookings]
      summary: Returns one of the caller's enrolments.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The enrolment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Enrollment' }
        default: { $ref: '#/components/responses/Problem' }
  /enrollments/{id}/release:
    post:
      operationId: releaseEnrollment
      tags: [classes, bookings]
      summary: Gives up an unpaid seat. An enrolment that is no longer held is returned unchanged.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The enrolment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Enrollment' }
        default: { $ref: '#/components/responses/Problem' }
  /enrollments/{id}/cancel:
    post:
      operationId: cancelEnrollment
      tags: [classes, bookings]
      summary: Cancels a trial, or a paid enrolment from its next month.
      description: |
        Until 24 hours before the paid month's first class, that month is refunded and the seat is
        freed at once. Later, the seat stays until the month ends.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CancellationInput' }
      responses:
        '200':
          description: The enrolment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Enrollment' }
        default: { $ref: '#/components/responses/Problem' }
  /venues/{id}/teachers:
    get:
      operationId: listTeachers
      tags: [teachers]
      x-owner-only: true
      summary: Lists the teachers of one of the caller's venues. A venue has at most 50.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The teachers by name.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Teacher' } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createTeacher
      tags: [teachers]
      x-owner-only: true
      summary: Adds a teacher to one of the caller's venues.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/OptionalIdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TeacherInput' }
      responses:
        '201':
          description: The teacher.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Teacher' }
        default: { $ref: '#/components/responses/Problem' }
  /teachers/{id}:
    put:
      operationId: updateTeacher
      tags: [teachers, classes]
      x-owner-only: true
      summary: Replaces a teacher's profile, which must keep the sports of their classes.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TeacherInput' }
      responses:
        '200':
          description: The teacher.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Teacher' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteTeacher
      tags: [teachers]
      x-owner-only: true
      summary: Deletes a teacher who has no class.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The teacher is deleted. }
        default: { $ref: '#/components/responses/Problem' }

  # Notifications
  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: Lists the caller's notifications in the account's language.
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: One page of notifications, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/unread:
    get:
      operationId: getUnreadNotifications
      tags: [notifications]
      summary: Counts the caller's unread notifications and returns the newest of them.
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadNotifications' }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      tags: [notifications]
      summary: Marks all of the caller's notifications as read.
      responses:
        '204': { description: None is unread. }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      tags: [notifications]
      summary: Marks one of the caller's notifications as read.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The notification is read. }
        default: { $ref: '#/components/responses/Problem' }
  /me/push-token:
    put:
      operationId: registerPushToken
      tags: [push]
      summary: Stores the device's push token for as long as the caller's session lasts.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenInput' }
      responses:
        '204': { description: The token is stored. }
        default: { $ref: '#/components/responses/Problem' }

  # Privacy and support
  /public-settings:
    get:
      operationId: getPublicSettings
      tags: [settings]
      summary: Returns the settings that the app needs before sign-in.
      security: []
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublicSettings' }
        default: { $ref: '#/components/responses/Problem' }
  /me/export:
    get:
      operationId: exportData
      tags: [export]
      summary: Returns all of the caller's own data.
      responses:
        '200':
          description: The data.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DataExport' }
        default: { $ref: '#/components/responses/Problem' }
  /me/commitments:
    get:
      operationId: listCommitments
      tags: [privacy, bookings]
      summary: Lists what prevents the deletion of the caller's account.
      responses:
        '200':
          description: The first 20 commitments.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountCommitmentList' }
        default: { $ref: '#/components/responses/Problem' }
  /support-requests:
    post:
      operationId: createSupportRequest
      tags: [support]
      summary: E-mails a message to the configured contact. A user may send 5 an hour.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SupportRequestInput' }
      responses:
        '204': { description: The message was sent. }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
    webhookAuth: { type: http, scheme: basic }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Date:
      name: date
      in: query
      required: true
      description: A date in the venue's time zone.
      schema: { $ref: '#/components/schemas/CalendarDate' }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 200 }
    Lat: { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
    Lng:
      name: lng
      in: query
      required: true
      schema: { $ref: '#/components/schemas/Longitude' }
    RadiusKm:
      name: radiusKm
      in: query
      schema: { type: number, format: double, minimum: 0.1, maximum: 50, default: 10 }
    SportFilter: { name: sport, in: query, schema: { $ref: '#/components/schemas/Sport' } }
    MinPriceCents:
      name: minPriceCents
      in: query
      description: Bounds the venue's lowest hourly price or, with `date`, that of the free hours.
      schema: { type: integer, minimum: 0, maximum: 100000000 }
    MaxPriceCents:
      name: maxPriceCents
      in: query
      schema: { type: integer, minimum: 0, maximum: 100000000 }
    FreeDate:
      name: date
      in: query
      description: Keeps the venues with `hourCount` consecutive free hours on one court that day.
      schema: { $ref: '#/components/schemas/CalendarDate' }
    FreeStartTime:
      name: startTime
      in: query
      description: When the free hours start, in venue time. It requires `date`.
      schema: { $ref: '#/components/schemas/TimeOfDay' }
    FreeHourCount:
      name: hourCount
      in: query
      schema: { type: integer, minimum: 1, maximum: 8, default: 1 }
    ProviderId:
      name: providerId
      in: path
      required: true
      schema: { type: string, maxLength: 50 }
    OptionalIdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A retry with the same key, within 7 days, returns what the first request created.
      schema: { type: string, minLength: 1, maxLength: 100 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      schema: { type: string, minLength: 1, maxLength: 100 }

  responses:
    AppRedirect:
      description: |
        Opens `temquadra://auth/callback` with a `code`, or with an `error` that is
        `sign_in_cancelled` or `sign_in_failed`.
      headers:
        Location: { required: true, schema: { type: string } }
    Problem:
      x-go-name: ProblemResponse
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    # Errors
    ErrorCode:
      type: string
      enum:
        # General
        - invalid_request
        - unauthenticated
        - forbidden
        - not_found
        - request_too_large
        - rate_limited
        - service_unavailable
        - internal_error
        # Sign-in and profile
        - invalid_email
        - email_unavailable
        - code_incorrect
        - code_expired
        - code_attempts_exceeded
        - invalid_name
        - invalid_phone
        - invalid_cpf
        - profile_incomplete
        - sign_in_cancelled
        - sign_in_failed
        - sign_in_unavailable
        # Slots and holds
        - date_out_of_range
        - invalid_slot_range
        - slot_started
        - slot_taken
        - price_changed
        - venue_unavailable
        - own_court
        - hold_limit_reached
        - too_many_unpaid_holds
        - idempotency_key_reused
        # Payments
        - deposit_not_allowed
        - invalid_installments
        - payment_refused
        - payment_unavailable
        - booking_not_cancellable
        - refund_changed
        # Owner: venues and courts
        - opening_hours_overlap
        - opening_hours_empty
        - court_limit_reached
        - court_has_commitments
        - venue_limit_reached
        - time_zone_has_commitments
        - venue_not_draft
        - venue_has_commitments
        - checklist_incomplete
        - live_venue_requirement
        - invalid_photo
        - photo_too_large
        - photo_limit_reached
        - photos_changed
        # Owner: schedule
        - invalid_block_range
        - block_conflict
        - no_balance_due
        - invalid_customer_range
        - outside_opening_hours
        - customer_conflict
        # Owner: dashboard and payouts
        - invalid_payout_details
        - payout_details_refused
        - bank_account_required
        - payout_account_exists
        - identity_check_not_needed
        # Monthly plans
        - plans_not_allowed
        - renewal_not_due
        - renewal_in_progress
        # Classes
        - class_full
        - class_ended
        - class_conflict
        - class_outside_hours
        - class_limit_reached
        - capacity_below_enrolled
        - sport_not_on_court
        - sport_not_taught
        - teacher_has_classes
        - teacher_unavailable
        - court_has_classes
        - teacher_limit_reached
        - already_enrolled
        - trial_not_offered
        - trial_already_used
        - invalid_trial_date
        - enrollment_not_cancellable
        # Privacy and support
        - account_has_commitments
    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ErrorCode' }
        detail: { type: string, description: Technical English. The app translates `code`. }
        field: { type: string, description: The parameter or body field that was refused. }
        fields:
          description: The dotted paths of the payout account's fields that were refused.
          type: array
          items: { type: string }
        retryAfterSeconds: { type: integer, description: Sent with status 429. }
        remainingAttemptCount: { type: integer, description: Sent with `code_incorrect`. }
        totalCents: { type: integer, description: 'The current total, sent with `price_changed`.' }
        refundCents:
          type: integer
          description: 'The current refund, sent with `refund_changed`.'
        weekday: { type: integer, description: Sent with `opening_hours_overlap`. }
        missingRequirements:
          description: Sent with `checklist_incomplete` and `live_venue_requirement`.
          type: array
          items: { $ref: '#/components/schemas/ListingRequirement' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        alternatives:
          description: Sent with `slot_taken`.
          type: array
          items: { $ref: '#/components/schemas/SlotAlternative' }
        conflicts:
          description: Sent with `block_conflict`, `class_conflict` and `court_has_commitments`.
          type: array
          items: { $ref: '#/components/schemas/Occupancy' }
        isConfirmable:
          type: boolean
          description: |
            Sent with `block_conflict` and `customer_conflict`, whose `conflicts` are ScheduleEntry
            objects. True if repeating the request with their `confirmedSourceIds` resolves them.

    # Common values
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, example: ok }
    Language: { type: string, enum: [pt, en] }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    CalendarDate:
      type: string
      format: date
      x-go-type: timerange.Date
      x-go-type-import: { path: temquadra/server/internal/timerange }
    TimeOfDay:
      type: string
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
      example: '18:00'
      x-go-type: timerange.TimeOfDay
      x-go-type-import: { path: temquadra/server/internal/timerange }
    Weekday: { type: integer, minimum: 0, maximum: 6 }
    PriceCents: { type: integer, minimum: 100, maximum: 1000000 }
    Sport:
      type: string
      enum:
        - society
        - football
        - futsal
        - volleyball
        - beach_volleyball
        - footvolley
        - beach_tennis
        - tennis
        - padel
        - basketball
        - handball
        - squash
        - peteca
        - pickleball

    # Sign-in and profile
    EmailCodeInput:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
        language: { $ref: '#/components/schemas/Language' }
    SessionInput:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string, maxLength: 20 }
        linkToken:
          type: string
          maxLength: 100
          description: From `UnprovenEmail`. Links that identity to the account.
    AuthorizationInput:
      type: object
      required: [language]
      properties:
        language: { $ref: '#/components/schemas/Language' }
    Authorization:
      type: object
      required: [url, verifier]
      properties:
        url: { type: string }
        verifier:
          type: string
          description: The secret that must accompany the deep link's code.
    CallbackForm:
      type: object
      properties:
        state: { type: string, maxLength: 100 }
        code: { type: string, maxLength: 4000 }
        error: { type: string, maxLength: 100 }
        user: { type: string, maxLength: 2000, description: Apple's JSON with the user's name. }
    SocialSessionInput:
      type: object
      required: [code, verifier]
      properties:
        code: { type: string, maxLength: 100 }
        verifier: { type: string, maxLength: 100 }
    SocialSignInResult:
      type: object
      description: Has exactly one of its properties.
      properties:
        session: { $ref: '#/components/schemas/Session' }
        unprovenEmail: { $ref: '#/components/schemas/UnprovenEmail' }
    UnprovenEmail:
      type: object
      description: The provider does not prove this address, so the user signs in with an e-mail code.
      required: [email, linkToken]
      properties:
        email: { type: string }
        linkToken: { type: string }
    LanguageInput:
      type: object
      required: [language]
      properties:
        language: { $ref: '#/components/schemas/Language' }
    NotificationPreferences:
      type: object
      description: Whether each category is e-mailed and pushed. Only reminders also leave the list.
      required: [player, owner, reminder]
      properties:
        player: { type: boolean }
        owner: { type: boolean }
        reminder: { type: boolean }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    Role: { type: string, enum: [player, owner] }
    User:
      type: object
      required: [id, email, name, phone, cpf, roles, language, isProfileComplete, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        name: { type: string }
        phone: { type: string, description: 'Area code and number: 11 digits, or empty.' }
        cpf: { type: string, description: '11 digits, or empty.' }
        roles: { type: array, items: { $ref: '#/components/schemas/Role' } }
        language: { $ref: '#/components/schemas/Language' }
        isProfileComplete: { type: boolean }
        createdAt: { type: string, format: date-time }
    ProfileInput:
      type: object
      required: [name, phone, cpf]
      properties:
        name: { type: string, maxLength: 200 }
        phone: { type: string, maxLength: 30 }
        cpf: { type: string, maxLength: 30 }

    # Search
    SearchSort: { type: string, enum: [distance, price], default: distance }
    FreeHours:
      type: object
      required: [courtId, date, start, end, totalCents]
      properties:
        courtId: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/CalendarDate' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        totalCents: { type: integer }
    VenuePin:
      type: object
      required: [id, name, lat, lng, sport, minPriceCents]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        sport: { $ref: '#/components/schemas/Sport' }
        minPriceCents: { type: integer }
    VenueSearchResult:
      type: object
      required:
        [id, name, address, lat, lng, timeZone, distanceKm, sports, minPriceCents, nextFreeHours]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        address: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        timeZone: { type: string }
        distanceKm: { type: number, format: double }
        sports: { type: array, items: { $ref: '#/components/schemas/Sport' } }
        minPriceCents:
          type: integer
          description: |
            The lowest price of an open hour on a court of the filtered sport. With `date`, the
            lowest hourly price of the free hours asked for.
        nextFreeHours:
          type: array
          description: Up to 3 ranges of `hourCount` hours, on `date` or else in the next 24 hours.
          items: { $ref: '#/components/schemas/FreeHours' }
        thumbnailUrl: { type: string }
    VenueSearchPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VenueSearchResult' } }
        totalCount: { type: integer }
        nextCursor: { type: string }
    Place:
      type: object
      required: [name, district, city, state, lat, lng]
      properties:
        name: { type: string, description: 'The district, or else the city.' }
        district: { type: string, description: Empty for a whole city. }
        city: { type: string }
        state: { type: string, example: SP }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    PlaceList:
      type: object
      required: [items, isApproximate]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Place' } }
        isApproximate:
          type: boolean
          description: Part of the query, such as its street, was not used.

    # Venues and courts
    VenueStatus: { type: string, enum: [draft, live, paused] }
    PhotoSize: { type: string, enum: [full, thumbnail] }
    Amenity:
      type: string
      enum:
        - parking
        - locker_room
        - shower
        - barbecue
        - bar
        - lighting
        - covered
        - equipment_rental
        - wifi
        - wheelchair_access
    Venue:
      type: object
      required:
        - id
        - name
        - address
        - district
        - city
        - state
        - lat
        - lng
        - timeZone
        - photos
        - amenities
        - allowsDeposit
        - allowsMonthly
        - status
        - isOwnVenue
        - courts
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        address: { type: string, description: Street and number. }
        district: { type: string }
        city: { type: string }
        state: { type: string, example: SP }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        timeZone: { type: string, example: America/Sao_Paulo }
        photos: { type: array, items: { type: string }, description: Photo URLs in display order. }
        thumbnailUrl: { type: string }
        amenities: { type: array, items: { $ref: '#/components/schemas/Amenity' } }
        allowsDeposit: { type: boolean }
        allowsMonthly: { type: boolean }
        status: { $ref: '#/components/schemas/VenueStatus' }
        isOwnVenue: { type: boolean, description: Owners cannot book their own courts. }
        courts: { type: array, items: { $ref: '#/components/schemas/Court' } }
    VenueList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Venue' } }
    VenueSummary:
      type: object
      required: [id, name, address, city, lat, lng, timeZone]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        address: { type: string }
        city: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        timeZone: { type: string }
        photoUrl: { type: string }
        thumbnailUrl: { type: string }
    OpeningInterval:
      type: object
      description: '`close <= open` means that the interval ends on the next day.'
      required: [open, close]
      properties:
        open: { $ref: '#/components/schemas/TimeOfDay' }
        close: { $ref: '#/components/schemas/TimeOfDay' }
    OpeningHours:
      type: object
      description: Intervals by weekday, with keys "0" to "6". A missing weekday is closed.
      maxProperties: 7
      additionalProperties:
        type: array
        maxItems: 6
        items: { $ref: '#/components/schemas/OpeningInterval' }
      x-go-type: venue.OpeningHours
      x-go-type-import: { path: temquadra/server/internal/venue }
    PriceRule:
      type: object
      description: Matches slots that start in [from, to). `to <= from` wraps past midnight.
      required: [weekdays, from, to, priceCents]
      properties:
        weekdays:
          type: array
          minItems: 1
          maxItems: 7
          items: { $ref: '#/components/schemas/Weekday' }
        from: { $ref: '#/components/schemas/TimeOfDay' }
        to: { $ref: '#/components/schemas/TimeOfDay' }
        priceCents: { $ref: '#/components/schemas/PriceCents' }
      x-go-type: venue.PriceRule
      x-go-type-import: { path: temquadra/server/internal/venue }
    Surface:
      type: string
      maxLength: 40
      description: |
        The owner's own words, or one of the values that the app translates: synthetic_grass,
        natural_grass, sand, clay, hard_court, wood, concrete, rubber.
    CourtInput:
      type: object
      required: [name, sports, surface, openingHours, basePriceCents]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        sports:
          type: array
          minItems: 1
          maxItems: 14
          uniqueItems: true
          items: { $ref: '#/components/schemas/Sport' }
        surface: { $ref: '#/components/schemas/Surface' }
        openingHours: { $ref: '#/components/schemas/OpeningHours' }
        basePriceCents: { $ref: '#/components/schemas/PriceCents' }
        priceRules:
          type: array
          maxItems: 20
          description: The first matching rule wins.
          items: { $ref: '#/components/schemas/PriceRule' }
          x-go-type-skip-optional-pointer: true
    Court:
      type: object
      required:
        - id
        - venueId
        - name
        - sports
        - surface
        - openingHours
        - basePriceCents
        - priceRules
        - minPriceCents
        - maxPriceCents
      properties:
        id: { type: string, format: uuid }
        venueId: { type: string, format: uuid }
        name: { type: string }
        sports: { type: array, items: { $ref: '#/components/schemas/Sport' } }
        surface: { $ref: '#/components/schemas/Surface' }
        openingHours: { $ref: '#/components/schemas/OpeningHours' }
        basePriceCents: { type: integer }
        priceRules: { type: array, items: { $ref: '#/components/schemas/PriceRule' } }
        minPriceCents: { type: integer, description: The lowest price of an open hour. }
        maxPriceCents: { type: integer, description: The highest price of an open hour. }
    CourtSummary:
      type: object
      required: [id, name, sports, surface]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        sports: { type: array, items: { $ref: '#/components/schemas/Sport' } }
        surface: { $ref: '#/components/schemas/Surface' }

    # Slots and prices
    SlotState: { type: string, enum: [free, held, booked, blocked] }
    Slot:
      type: object
      required: [courtId, start, end, priceCents, state]
      properties:
        courtId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        priceCents: { type: integer }
        state: { $ref: '#/components/schemas/SlotState' }
    SlotAlternative:
      type: object
      required: [courtId, courtName, date, start, end, totalCents]
      properties:
        courtId: { type: string, format: uuid }
        courtName: { type: string }
        date: { $ref: '#/components/schemas/CalendarDate' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        totalCents: { type: integer }
    NextFreeDate:
      type: object
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
    PriceBand:
      type: object
      required: [from, to, priceCents]
      properties:
        from: { $ref: '#/components/schemas/TimeOfDay' }
        to: { $ref: '#/components/schemas/TimeOfDay' }
        priceCents: { type: integer }
    WeekdayPrices:
      type: object
      required: [weekday, bands]
      properties:
        weekday: { $ref: '#/components/schemas/Weekday' }
        bands: { type: array, items: { $ref: '#/components/schemas/PriceBand' } }
    Quote:
      type: object
      required: [venue, court, date, start, end, slotPricesCents, totalCents, paymentOptions]
      properties:
        venue: { $ref: '#/components/schemas/VenueSummary' }
        court: { $ref: '#/components/schemas/CourtSummary' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        slotPricesCents: { type: array, items: { type: integer } }
        totalCents: { type: integer }
        paymentOptions: { type: array, items: { $ref: '#/components/schemas/PaymentOption' } }
        freeCancellationUntil:
          type: string
          format: date-time
          description: Absent when a cancellation would already refund nothing.

    # Payments
    PayMode: { type: string, enum: [full, deposit] }
    PaymentMethod: { type: string, enum: [pix, card, wallet] }
    PaymentStatus: { type: string, enum: [pending, paid, failed, refunded, expired] }
    WalletKind: { type: string, enum: [apple_pay, google_pay] }
    WalletToken:
      type: object
      description: Required with method `wallet`. It is passed to the partner and never stored.
      required: [kind, token, billingAddress]
      properties:
        kind: { $ref: '#/components/schemas/WalletKind' }
        token: { type: string, minLength: 1, maxLength: 20000 }
        billingAddress: { $ref: '#/components/schemas/BillingAddress' }
    BillingAddress:
      type: object
      required: [street, city, state, postalCode]
      properties:
        street: { type: string, maxLength: 200 }
        city: { type: string, maxLength: 100 }
        state: { type: string, maxLength: 50 }
        postalCode: { type: string, maxLength: 20 }
    InstallmentOption:
      type: object
      required: [count, amountsCents]
      properties:
        count: { type: integer }
        amountsCents: { type: array, items: { type: integer } }
    PaymentOption:
      type: object
      required: [payMode, dueNowCents, balanceCents, installmentOptions]
      properties:
        payMode: { $ref: '#/components/schemas/PayMode' }
        dueNowCents: { type: integer }
        balanceCents: { type: integer, description: Paid at the court. }
        installmentOptions:
          type: array
          description: The splits that a card allows, starting with one instalment.
          items: { $ref: '#/components/schemas/InstallmentOption' }
    Payment:
      type: object
      required: [id, amountCents, method, installments, status, expiresAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        amountCents: { type: integer }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        installments: { type: integer }
        status: { $ref: '#/components/schemas/PaymentStatus' }
        pixCode: { type: string, description: Absent until the partner has issued it. }
        cardPageUrl: { type: string, description: Absent until the partner has issued it. }
        expiresAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    RefundStatus: { type: string, enum: [pending, completed] }
    Refund:
      type: object
      required: [id, amountCents, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        amountCents: { type: integer }
        status: { $ref: '#/components/schemas/RefundStatus' }
        createdAt: { type: string, format: date-time }

    # Bookings
    BookingScope:
      type: string
      description: |
        `upcoming` is confirmed and not yet ended, soonest first. `past` is played, or cancelled or
        expired after money moved, latest start first.
      enum: [upcoming, past]
    BookingPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        nextCursor: { type: string }
    BookingStatus: { type: string, enum: [held, confirmed, cancelled, completed, expired] }
    CancellationCause:
      type: string
      enum: [released, replaced, payment_failed, player, owner]
    BookingInput:
      type: object
      required: [courtId, start, end, payMode, method, expectedTotalCents]
      properties:
        courtId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        payMode: { $ref: '#/components/schemas/PayMode' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        installments: { type: integer, minimum: 1, maximum: 6, default: 1 }
        expectedTotalCents:
          type: integer
          minimum: 0
          maximum: 100000000
          description: The total that the player saw.
        wallet: { $ref: '#/components/schemas/WalletToken' }
    CancellationInput:
      type: object
      required: [expectedRefundCents]
      properties:
        expectedRefundCents:
          type: integer
          minimum: 0
          maximum: 100000000
          description: The refund that the player saw.
    Booking:
      type: object
      required:
        - id
        - code
        - courtId
        - venueId
        - playerId
        - date
        - start
        - end
        - totalCents
        - paidCents
        - balanceCents
        - paidOnSiteCents
        - refundCents
        - refunds
        - freeCancellationUntil
        - payMode
        - method
        - installments
        - status
        - holdExpiresAt
        - paymentId
        - payment
        - venue
        - court
        - createdAt
      properties:
        id: { type: string, format: uuid }
        code: { type: string, example: K7M2QD }
        courtId: { type: string, format: uuid }
        venueId: { type: string, format: uuid }
        playerId: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/CalendarDate' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        totalCents: { type: integer }
        paidCents: { type: integer, description: Paid in the app. }
        balanceCents: { type: integer, description: Due at the court. }
        paidOnSiteCents:
          type: integer
          description: "Collected at the court, and the owner's to return."
        paidOnSiteAt: { type: string, format: date-time }
        cancellationReason: { type: string, description: The owner's words to the player. }
        player: { $ref: '#/components/schemas/PlayerContact' }
        refundCents:
          type: integer
          description: What cancelling now would refund or, once ended, what was refunded.
        refunds: { type: array, items: { $ref: '#/components/schemas/Refund' } }
        freeCancellationUntil: { type: string, format: date-time, description: It may have passed. }
        payMode: { $ref: '#/components/schemas/PayMode' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        installments: { type: integer }
        status: { $ref: '#/components/schemas/BookingStatus' }
        cancellationCause: { $ref: '#/components/schemas/CancellationCause' }
        holdExpiresAt: { type: string, format: date-time }
        monthlyPlanId: { type: string, format: uuid }
        paymentId: { type: string, format: uuid }
        payment: { $ref: '#/components/schemas/Payment' }
        venue: { $ref: '#/components/schemas/VenueSummary' }
        court: { $ref: '#/components/schemas/CourtSummary' }
        createdAt: { type: string, format: date-time }

    # Owner: venues and courts
    VenueInput:
      type: object
      required:
        - name
        - address
        - district
        - city
        - state
        - lat
        - lng
        - confirmsPin
        - amenities
        - allowsDeposit
        - allowsMonthly
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        address: { type: string, minLength: 1, maxLength: 160, description: Street and number. }
        district: { type: string, maxLength: 100 }
        city: { type: string, minLength: 1, maxLength: 100 }
        state:
          type: string
          description: Sets the time zone.
          maxLength: 2
          pattern: '^(A[CLMP]|BA|CE|DF|ES|GO|M[AGST]|P[ABEIR]|R[JNORS]|S[CEP]|TO)$'
        lat: { type: number, format: double, minimum: -34, maximum: 6, description: Within Brazil. }
        lng:
          type: number
          format: double
          minimum: -74
          maximum: -28
          description: Within Brazil.
        confirmsPin:
          type: boolean
          description: |
            The owner has checked the position against the address. When false, an earlier
            confirmation stands only if neither changed.
        amenities:
          type: array
          maxItems: 10
          uniqueItems: true
          items: { $ref: '#/components/schemas/Amenity' }
        allowsDeposit: { type: boolean }
        allowsMonthly: { type: boolean }
    ListingRequirement: { type: string, enum: [pin, photo, court, payout_account] }
    ListingPhoto:
      type: object
      required: [id, thumbnailUrl]
      properties:
        id: { type: string, format: uuid }
        thumbnailUrl: { type: string }
    Listing:
      type: object
      description: A venue as its owner manages it.
      required: [venue, photos, payoutStatus, missingRequirements]
      properties:
        venue: { $ref: '#/components/schemas/Venue' }
        photos: { type: array, items: { $ref: '#/components/schemas/ListingPhoto' } }
        payoutStatus: { $ref: '#/components/schemas/PayoutAccountStatus' }
        missingRequirements:
          type: array
          description: Empty when the venue can be published.
          items: { $ref: '#/components/schemas/ListingRequirement' }
    PhotoOrderInput:
      type: object
      required: [photoIds]
      properties:
        photoIds: { type: array, maxItems: 10, items: { type: string, format: uuid } }
    PricePreviewInput:
      type: object
      required: [openingHours, basePriceCents, priceRules]
      properties:
        openingHours: { $ref: '#/components/schemas/OpeningHours' }
        basePriceCents: { $ref: '#/components/schemas/PriceCents' }
        priceRules: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/PriceRule' } }
    PreviewHour:
      type: object
      required: [startMinute, priceCents]
      properties:
        startMinute:
          type: integer
          description: Minutes since the midnight of the day that opens.
        priceCents: { type: integer }
        ruleIndex:
          type: integer
          description: The rule that sets the price; absent for the base price.
    WeekdayPreview:
      type: object
      required: [weekday, hours, bands]
      properties:
        weekday: { $ref: '#/components/schemas/Weekday' }
        hours: { type: array, items: { $ref: '#/components/schemas/PreviewHour' } }
        bands: { type: array, items: { $ref: '#/components/schemas/PriceBand' } }

    # Owner: schedule
    OccupancyKind:
      type: string
      description: '`customer` is a booking that the owner entered.'
      enum: [hold, booking, block, plan, class, customer]
    Occupancy:
      type: object
      required: [kind, sourceId, start, end]
      properties:
        kind: { $ref: '#/components/schemas/OccupancyKind' }
        sourceId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time, description: Set while it awaits payment. }
    ScheduleEntry:
      allOf:
        - { $ref: '#/components/schemas/Occupancy' }
        - type: object
          properties:
            name: { type: string, description: 'The player, customer or teacher.' }
            phone: { type: string, description: The customer's. }
            isWeekly: { type: boolean, description: Set on a weekly customer. }
            reason: { type: string, description: The block's. }
            bookingId:
              type: string
              format: uuid
              description: Set on a booking and on a plan's paid date.
            paidCents: { type: integer, description: Set with `bookingId`. }
            balanceCents: { type: integer, description: Set with `bookingId`. }
            paidOnSiteCents: { type: integer, description: Set with `bookingId`. }
            sport: { $ref: '#/components/schemas/Sport' }
            enrolledCount: { type: integer, description: The class's. }
            capacity: { type: integer, description: The class's. }
      x-go-type: venueadmin.Entry
      x-go-type-import: { path: temquadra/server/internal/venueadmin }
    Period:
      type: object
      required: [start, end]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
    ScheduleDay:
      type: object
      description: It runs from midnight to midnight, or from closing time when that is later.
      required: [date, start, end, openSlots, entries]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        openSlots: { type: array, items: { $ref: '#/components/schemas/Period' } }
        entries:
          type: array
          description: What overlaps the day, in start order. A block keeps its whole range.
          items: { $ref: '#/components/schemas/ScheduleEntry' }
    CourtSchedule:
      type: object
      required: [court, days]
      properties:
        court: { $ref: '#/components/schemas/CourtSummary' }
        days: { type: array, items: { $ref: '#/components/schemas/ScheduleDay' } }
    Schedule:
      type: object
      required: [courts]
      properties:
        courts: { type: array, items: { $ref: '#/components/schemas/CourtSchedule' } }
    PlayerContact:
      type: object
      description: Sent only to the venue's owner, once the booking was paid.
      required: [name, phone]
      properties:
        name: { type: string }
        phone: { type: string }
    OwnerCancellationInput:
      type: object
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 200, description: The player reads it. }
        shouldBlock:
          type: boolean
          description: Blocks the range instead of putting it back on sale.
    ConfirmedSourceIds:
      type: array
      description: The `bookingId`, or else the `sourceId`, of each conflict that the owner saw and confirmed.
      maxItems: 1000
      items: { type: string, format: uuid }
    CustomerBookingInput:
      type: object
      description: A weekly booking skips the later dates whose conflicts are confirmed.
      required: [start, end, name]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        name: { type: string, minLength: 1, maxLength: 64 }
        phone: { type: string, maxLength: 30 }
        isWeekly: { type: boolean }
        confirmedSourceIds: { $ref: '#/components/schemas/ConfirmedSourceIds' }
    CustomerBooking:
      type: object
      required: [id, courtId, name, phone, isWeekly]
      properties:
        id: { type: string, format: uuid }
        courtId: { type: string, format: uuid }
        name: { type: string }
        phone: { type: string, description: 'Area code and number: 11 digits, or empty.' }
        isWeekly: { type: boolean }
    CustomerCancellationInput:
      type: object
      required: [start]
      properties:
        start: { type: string, format: date-time, description: The start of the entry to remove. }
        includesLaterDates: { type: boolean }
    BlockInput:
      type: object
      required: [start, end, reason]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        reason: { type: string, minLength: 1, maxLength: 200 }
        confirmedSourceIds: { $ref: '#/components/schemas/ConfirmedSourceIds' }
    Block:
      type: object
      required: [id, courtId, start, end, reason]
      properties:
        id: { type: string, format: uuid }
        courtId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        reason: { type: string }

    # Owner: dashboard and payouts
    Dashboard:
      type: object
      description: Bookings and plans count on their play date, and enrolments on their payment date.
      required: [date, revenueCents, onSiteCents, days, pendingBalanceCents, pendingBalanceCount]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        revenueCents:
          type: integer
          description: 'Paid in the app for the whole month of `date`, net of refunds.'
        onSiteCents:
          type: integer
          description: "Collected at the court for the month's bookings."
        days:
          type: array
          description: Every date of the month, in order.
          items: { $ref: '#/components/schemas/DayRevenue' }
        pendingBalanceCents: { type: integer }
        pendingBalanceCount: { type: integer }
    DayRevenue:
      type: object
      required: [date, revenueCents]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        revenueCents: { type: integer }
    PendingBalance:
      type: object
      required: [bookingId, playerName, courtName, start, end, balanceCents]
      properties:
        bookingId: { type: string, format: uuid }
        playerName: { type: string, description: Empty for a deleted account. }
        courtName: { type: string }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        balanceCents: { type: integer }
    PendingBalancePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PendingBalance' } }
        nextCursor: { type: string }
    Transaction:
      type: object
      required: [id, kind, occurredAt, amountCents, isPending, method, subjectKind, playerName]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, enum: [payment, refund] }
        occurredAt: { type: string, format: date-time }
        amountCents: { type: integer, description: Positive for both kinds. }
        isPending:
          type: boolean
          description: Marks a refund that the partner has not yet accepted.
        method: { $ref: '#/components/schemas/PaymentMethod' }
        subjectKind: { type: string, enum: [booking, plan, enrollment] }
        playerName: { type: string, description: Empty for a deleted account. }
        bookingId:
          type: string
          format: uuid
          description: Set for a booking and for one date of a plan.
        courtName: { type: string, description: Set with `bookingId`. }
        bookingStart: { type: string, format: date-time, description: Set with `bookingId`. }
    TransactionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Transaction' } }
        nextCursor: { type: string }
    PayoutAccountStatus: { type: string, enum: [none, pending, identity_check, verified, rejected] }
    PayoutAccount:
      type: object
      required: [status]
      properties:
        id: { type: string, format: uuid, description: Absent with status `none`. }
        status: { $ref: '#/components/schemas/PayoutAccountStatus' }
    PayoutAccountInput:
      type: object
      description: |
        Has exactly one of `individual` and `corporation`, and at least one of `bankAccount` and
        `pixKey`. Punctuation is optional.
      properties:
        individual: { $ref: '#/components/schemas/PayoutPerson' }
        corporation: { $ref: '#/components/schemas/PayoutCorporation' }
        bankAccount: { $ref: '#/components/schemas/BankAccount' }
        pixKey: { $ref: '#/components/schemas/PixKey' }
    IncomeCents: { type: integer, minimum: 100, maximum: 100000000000 }
    PayoutPerson:
      type: object
      required: [name, cpf, email, phone, birthDate, monthlyIncomeCents, occupation, address]
      properties:
        name: { type: string, maxLength: 100 }
        cpf: { type: string, maxLength: 30 }
        email: { type: string, maxLength: 254 }
        phone: { type: string, maxLength: 30 }
        birthDate: { $ref: '#/components/schemas/CalendarDate' }
        monthlyIncomeCents: { $ref: '#/components/schemas/IncomeCents' }
        occupation: { type: string, maxLength: 100 }
        address: { $ref: '#/components/schemas/PostalAddress' }
    PayoutCorporation:
      type: object
      required:
        [legalName, tradeName, cnpj, email, phone, annualRevenueCents, address, representative]
      properties:
        legalName: { type: string, maxLength: 100 }
        tradeName: { type: string, maxLength: 100 }
        cnpj: { type: string, maxLength: 30 }
        email: { type: string, maxLength: 254 }
        phone: { type: string, maxLength: 30 }
        annualRevenueCents: { $ref: '#/components/schemas/IncomeCents' }
        address: { $ref: '#/components/schemas/PostalAddress' }
        representative: { $ref: '#/components/schemas/PayoutPerson' }
    PostalAddress:
      type: object
      required: [street, number, district, city, state, postalCode]
      properties:
        street: { type: string, maxLength: 100 }
        number: { type: string, maxLength: 100 }
        complement: { type: string, maxLength: 100 }
        district: { type: string, maxLength: 100 }
        city: { type: string, maxLength: 100 }
        state: { type: string, maxLength: 10, example: SP }
        postalCode: { type: string, maxLength: 20 }
    BankAccount:
      type: object
      description: Its holder is the individual or the corporation.
      required: [bankCode, branchNumber, accountNumber, accountCheckDigit, type]
      properties:
        bankCode: { type: string, maxLength: 10, example: '341' }
        branchNumber: { type: string, maxLength: 10 }
        branchCheckDigit: { type: string, maxLength: 10 }
        accountNumber: { type: string, maxLength: 30 }
        accountCheckDigit: { type: string, maxLength: 10 }
        type: { type: string, enum: [checking, savings] }
    PixKey:
      type: object
      required: [kind, key]
      properties:
        kind: { type: string, enum: [cpf, cnpj, phone, email, random] }
        key: { type: string, maxLength: 100 }
    IdentityCheckLink:
      type: object
      required: [url]
      properties:
        url: { type: string }
    Payout:
      type: object
      required: [id, status, amountCents, feeCents, arrivesAt]
      properties:
        id: { type: string }
        status: { type: string, enum: [pending, paid, failed] }
        amountCents: { type: integer }
        feeCents: { type: integer }
        arrivesAt:
          type: string
          format: date-time
          description: In Brasília time; an estimate while pending.
    PayoutPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Payout' } }
        nextCursor: { type: string }

    # Renewals of monthly plans and enrolments
    SubscriptionKind: { type: string, enum: [plan, enrollment] }
    SubscriptionStatus: { type: string, enum: [held, active, cancelling, ended] }
    SubscriptionEndCause:
      type: string
      enum: [expired, payment_failed, released, replaced, unpaid, player, owner]
    SavedCard:
      type: object
      description: The card that the next renewal is charged to.
      required: [brand, lastFourDigits]
      properties:
        brand: { type: string }
        lastFourDigits: { type: string }
    Subscription:
      type: object
      description: The billing state of a plan or a paid enrolment, whose ID it shares.
      required: [id, kind, status, priceCents, paidCycleCount, paidUntil, payment]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/SubscriptionKind' }
        status: { $ref: '#/components/schemas/SubscriptionStatus' }
        endCause: { $ref: '#/components/schemas/SubscriptionEndCause' }
        priceCents: { type: integer, description: 'The price of the next cycle, if it is whole.' }
        laterPriceCents: { type: integer, description: Applies from the cycle after the next. }
        paidCycleCount: { type: integer }
        paidUntil: { type: string, format: date-time }
        nextChargeAt: { type: string, format: date-time, description: Absent if it will not renew. }
        graceEndsAt:
          type: string
          format: date-time
          description: Present while a renewal awaits the player's payment.
        savedCard: { $ref: '#/components/schemas/SavedCard' }
        payment: { $ref: '#/components/schemas/Payment' }
    RenewalQuote:
      type: object
      required:
        [subscriptionId, kind, venue, court, cycleStart, cycleEnd, totalCents, paymentOptions]
      properties:
        subscriptionId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/SubscriptionKind' }
        venue: { $ref: '#/components/schemas/VenueSummary' }
        court: { $ref: '#/components/schemas/CourtSummary' }
        cycleStart: { type: string, format: date-time }
        cycleEnd: { type: string, format: date-time }
        totalCents: { type: integer }
        paymentOptions: { type: array, items: { $ref: '#/components/schemas/PaymentOption' } }
    RenewalInput:
      type: object
      required: [method, expectedTotalCents]
      properties:
        method: { $ref: '#/components/schemas/PaymentMethod' }
        installments: { type: integer, minimum: 1, maximum: 6, default: 1 }
        expectedTotalCents: { type: integer, minimum: 0, maximum: 100000000 }
        wallet: { $ref: '#/components/schemas/WalletToken' }
    Renewal:
      type: object
      description: One attempt to pay a renewal. Its ID is that of its payment.
      required:
        - id
        - subscriptionId
        - kind
        - venue
        - court
        - cycleStart
        - cycleEnd
        - isDelivered
        - isReleased
        - payment
      properties:
        id: { type: string, format: uuid }
        subscriptionId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/SubscriptionKind' }
        venue: { $ref: '#/components/schemas/VenueSummary' }
        court: { $ref: '#/components/schemas/CourtSummary' }
        cycleStart: { type: string, format: date-time }
        cycleEnd: { type: string, format: date-time }
        isDelivered:
          type: boolean
          description: A paid renewal that is not delivered is refunded.
        isReleased: { type: boolean, description: It was given up before its time ran out. }
        payment: { $ref: '#/components/schemas/Payment' }

    # Monthly plans
    PlanHourCount: { type: integer, minimum: 1, maximum: 3 }
    PlanGameStatus: { type: string, enum: [reserved, paid, skipped, cancelled] }
    PlanGame:
      type: object
      description: One date of a plan. It has a booking once it is paid; a skipped one is never charged.
      required: [date, start, end, priceCents, status]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        priceCents: { type: integer }
        status: { $ref: '#/components/schemas/PlanGameStatus' }
        bookingId: { type: string, format: uuid }
    PlanOption:
      type: object
      description: '`takenDate` refuses the option. `skippedDates` are later dates that are taken.'
      required: [startDate, startTime, games, totalCents, skippedDates]
      properties:
        startDate: { $ref: '#/components/schemas/CalendarDate' }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        games: { type: array, items: { $ref: '#/components/schemas/PlanGame' } }
        totalCents: { type: integer }
        takenDate: { $ref: '#/components/schemas/CalendarDate' }
        skippedDates: { type: array, items: { $ref: '#/components/schemas/CalendarDate' } }
    PlanQuote:
      type: object
      required:
        - venue
        - court
        - weekday
        - startDate
        - startTime
        - endTime
        - hourCount
        - games
        - totalCents
        - paymentOptions
      properties:
        venue: { $ref: '#/components/schemas/VenueSummary' }
        court: { $ref: '#/components/schemas/CourtSummary' }
        weekday: { $ref: '#/components/schemas/Weekday' }
        startDate: { $ref: '#/components/schemas/CalendarDate' }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        endTime: { $ref: '#/components/schemas/TimeOfDay' }
        hourCount: { $ref: '#/components/schemas/PlanHourCount' }
        games: { type: array, items: { $ref: '#/components/schemas/PlanGame' } }
        totalCents: { type: integer }
        paymentOptions: { type: array, items: { $ref: '#/components/schemas/PaymentOption' } }
    MonthlyPlanInput:
      type: object
      required: [courtId, startDate, startTime, hourCount, method, expectedTotalCents]
      properties:
        courtId: { type: string, format: uuid }
        startDate: { $ref: '#/components/schemas/CalendarDate' }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        hourCount: { $ref: '#/components/schemas/PlanHourCount' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        installments: { type: integer, minimum: 1, maximum: 6, default: 1 }
        expectedTotalCents: { type: integer, minimum: 0, maximum: 100000000 }
        wallet: { $ref: '#/components/schemas/WalletToken' }
    MonthlyPlan:
      type: object
      description: '`games` are the next four dates, and `laterSkippedDates` the skipped ones after them.'
      required:
        - id
        - courtId
        - playerId
        - weekday
        - startDate
        - startTime
        - endTime
        - hourCount
        - priceCentsPerMonth
        - status
        - paymentId
        - refundCents
        - subscription
        - games
        - laterSkippedDates
        - venue
        - court
      properties:
        id: { type: string, format: uuid }
        courtId: { type: string, format: uuid }
        playerId: { type: string, format: uuid }
        weekday: { $ref: '#/components/schemas/Weekday' }
        startDate: { $ref: '#/components/schemas/CalendarDate' }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        endTime: { $ref: '#/components/schemas/TimeOfDay' }
        hourCount: { $ref: '#/components/schemas/PlanHourCount' }
        priceCentsPerMonth: { type: integer, description: The price of four dates. }
        status: { $ref: '#/components/schemas/SubscriptionStatus' }
        endReason: { type: string, description: What the owner who ended the plan told the player. }
        nextChargeAt: { type: string, format: date-time }
        nextChargeCents: { type: integer, description: Leaves out the skipped dates. }
        paymentId: { type: string, format: uuid, description: The latest payment. }
        refundCents: { type: integer, description: Money returned because it bought no date. }
        subscription: { $ref: '#/components/schemas/Subscription' }
        games: { type: array, items: { $ref: '#/components/schemas/PlanGame' } }
        laterSkippedDates: { type: array, items: { $ref: '#/components/schemas/CalendarDate' } }
        venue: { $ref: '#/components/schemas/VenueSummary' }
        court: { $ref: '#/components/schemas/CourtSummary' }
    MonthlyPlanPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MonthlyPlan' } }
        nextCursor: { type: string }
    OwnerPlan:
      type: object
      required: [plan, playerName, playerPhone, endRefundCents]
      properties:
        plan: { $ref: '#/components/schemas/MonthlyPlan' }
        playerName: { type: string }
        playerPhone: { type: string }
        endRefundCents: { type: integer, description: What ending the plan now would refund. }
    PlanEndInput:
      type: object
      required: [reason, expectedRefundCents]
      properties:
        reason: { type: string, minLength: 1, maxLength: 200 }
        expectedRefundCents: { type: integer, minimum: 0, maximum: 100000000 }

    # Classes
    TeacherInput:
      type: object
      required: [name, sports, bio]
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        sports:
          type: array
          minItems: 1
          maxItems: 14
          uniqueItems: true
          items: { $ref: '#/components/schemas/Sport' }
        bio: { type: string, maxLength: 600 }
    Teacher:
      type: object
      required: [id, venueId, name, sports, bio]
      properties:
        id: { type: string, format: uuid }
        venueId: { type: string, format: uuid }
        name: { type: string }
        sports: { type: array, items: { $ref: '#/components/schemas/Sport' } }
        bio: { type: string }
    ClassLevel: { type: string, enum: [all_levels, beginner, intermediate, advanced] }
    ClassInput:
      type: object
      required:
        - sport
        - teacherId
        - courtId
        - weekday
        - time
        - durationMin
        - level
        - capacity
        - monthlyPriceCents
        - trialOffered
      properties:
        sport: { $ref: '#/components/schemas/Sport' }
        teacherId: { type: string, format: uuid }
        courtId: { type: string, format: uuid }
        weekday: { $ref: '#/components/schemas/Weekday' }
        time: { $ref: '#/components/schemas/TimeOfDay' }
        durationMin: { type: integer, minimum: 30, maximum: 240 }
        level: { $ref: '#/components/schemas/ClassLevel' }
        capacity: { type: integer, minimum: 1, maximum: 60 }
        monthlyPriceCents: { $ref: '#/components/schemas/PriceCents' }
        photoIndex:
          type: integer
          minimum: 0
          maximum: 9
          default: 0
          description: Among the venue's photos.
        trialOffered: { type: boolean }
    ClassGroup:
      type: object
      required:
        - id
        - venueId
        - courtId
        - teacherId
        - sport
        - level
        - weekday
        - time
        - durationMin
        - capacity
        - enrolledCount
        - monthlyPriceCents
        - trialOffered
        - photoIndex
        - isEnded
        - teacher
        - venue
        - court
      properties:
        id: { type: string, format: uuid }
        venueId: { type: string, format: uuid }
        courtId: { type: string, format: uuid }
        teacherId: { type: string, format: uuid }
        sport: { $ref: '#/components/schemas/Sport' }
        level: { $ref: '#/components/schemas/ClassLevel' }
        weekday: { $ref: '#/components/schemas/Weekday' }
        time: { $ref: '#/components/schemas/TimeOfDay' }
        durationMin: { type: integer }
        capacity: { type: integer }
        enrolledCount:
          type: integer
          description: The players with a paid seat, a live hold or a trial to come.
        monthlyPriceCents: { type: integer }
        trialOffered: { type: boolean }
        photoIndex: { type: integer, description: The venue's photo that `venue` shows. }
        isEnded: { type: boolean }
        teacher: { $ref: '#/components/schemas/Teacher' }
        venue: { $ref: '#/components/schemas/VenueSummary' }
        court: { $ref: '#/components/schemas/CourtSummary' }
        distanceKm: { type: number, format: double, description: Sent by the search. }
    ClassSearchPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClassGroup' } }
        nextCursor: { type: string }
    ClassSession:
      type: object
      required: [date, start, end]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
    ClassDetail:
      type: object
      required: [classGroup, nextSessions, isOwnVenue, isOnSale]
      properties:
        classGroup: { $ref: '#/components/schemas/ClassGroup' }
        nextSessions: { type: array, items: { $ref: '#/components/schemas/ClassSession' } }
        isOwnVenue: { type: boolean }
        isOnSale: { type: boolean, description: False once the class ends or its venue is paused. }
        enrollment: { $ref: '#/components/schemas/EnrollmentReference' }
        trial: { $ref: '#/components/schemas/EnrollmentReference' }
    EnrollmentKind: { type: string, enum: [trial, paid] }
    EnrollmentStatus:
      type: string
      description: '`cancelling` keeps the seat until the paid month ends. `used` is a trial that started.'
      enum: [held, active, cancelling, cancelled, used]
    TrialEndCause:
      type: string
      enum: [player, owner, converted]
    EnrollmentReference:
      type: object
      required: [id, status, date]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/EnrollmentStatus' }
        date: { $ref: '#/components/schemas/CalendarDate' }
    RosterEntry:
      type: object
      required: [enrollmentId, kind, status, date, playerName, playerPhone]
      properties:
        enrollmentId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/EnrollmentKind' }
        status: { $ref: '#/components/schemas/EnrollmentStatus' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        playerName: { type: string }
        playerPhone: { type: string }
    ClassRoster:
      type: object
      required: [classGroup, entries, endRefundCents]
      properties:
        classGroup: { $ref: '#/components/schemas/ClassGroup' }
        entries: { type: array, items: { $ref: '#/components/schemas/RosterEntry' } }
        endRefundCents: { type: integer, description: What ending the class now would refund. }
    TrialInput:
      type: object
      required: [date]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
    EnrollmentQuote:
      type: object
      required: [classGroup, venue, firstSession, renewalDate, totalCents, paymentOptions]
      properties:
        classGroup: { $ref: '#/components/schemas/ClassGroup' }
        venue: { $ref: '#/components/schemas/VenueSummary' }
        firstSession: { $ref: '#/components/schemas/ClassSession' }
        renewalDate: { $ref: '#/components/schemas/CalendarDate' }
        totalCents: { type: integer }
        paymentOptions: { type: array, items: { $ref: '#/components/schemas/PaymentOption' } }
        freeCancellationUntil: { type: string, format: date-time }
    EnrollmentInput:
      type: object
      required: [classId, method, expectedTotalCents]
      properties:
        classId: { type: string, format: uuid }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        installments: { type: integer, minimum: 1, maximum: 6, default: 1 }
        expectedTotalCents: { type: integer, minimum: 0, maximum: 100000000 }
        wallet: { $ref: '#/components/schemas/WalletToken' }
    Enrollment:
      type: object
      required:
        - id
        - classId
        - playerId
        - kind
        - status
        - date
        - classGroup
        - nextSessions
        - cancellationRefundCents
        - refundedCents
        - isRefundPending
        - createdAt
      properties:
        id: { type: string, format: uuid }
        classId: { type: string, format: uuid }
        playerId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/EnrollmentKind' }
        status: { $ref: '#/components/schemas/EnrollmentStatus' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        classGroup: { $ref: '#/components/schemas/ClassGroup' }
        nextSessions: { type: array, items: { $ref: '#/components/schemas/ClassSession' } }
        subscription: { $ref: '#/components/schemas/Subscription' }
        trialEndCause: { $ref: '#/components/schemas/TrialEndCause' }
        cancellationRefundCents: { type: integer, description: What cancelling now would refund. }
        refundedCents: { type: integer }
        isRefundPending: { type: boolean }
        createdAt: { type: string, format: date-time }
    EnrollmentPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Enrollment' } }
        nextCursor: { type: string }

    # Notifications
    Notification:
      type: object
      required: [id, title, body, link, isRead, createdAt]
      properties:
        id: { type: string, format: uuid, description: IDs sort by creation. }
        title: { type: string }
        body: { type: string }
        link: { type: string, description: The path of the deep link to its subject. }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time, description: In UTC. }
    NotificationPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string }
    UnreadNotifications:
      type: object
      required: [count]
      properties:
        count: { type: integer }
        newest: { $ref: '#/components/schemas/Notification' }
    PushTokenInput:
      type: object
      required: [token]
      properties:
        token: { type: string, minLength: 1, maxLength: 1000, pattern: '^[!-~]+$' }

    # Privacy and support
    SignInProvider:
      type: object
      required: [id, label]
      properties:
        id: { type: string, example: apple }
        label: { type: string, example: Apple }
    PublicSettings:
      type: object
      required: [contactEmail, signInProviders]
      properties:
        contactEmail: { type: string }
        signInProviders: { type: array, items: { $ref: '#/components/schemas/SignInProvider' } }
    DataExport:
      type: object
      required: [exportedAt, sections]
      properties:
        exportedAt: { type: string, format: date-time }
        sections:
          type: object
          description: Rows by section, such as `account` or `bookings`.
          additionalProperties: { type: array, items: { type: object }, x-go-type: json.RawMessage }
    AccountCommitment:
      type: object
      required: [kind, isOwnerSide, venueId, venueName]
      properties:
        kind: { type: string, enum: [booking, customer, plan, enrollment, trial, refund] }
        isOwnerSide: { type: boolean, description: It is at one of the caller's venues. }
        venueId: { type: string, format: uuid }
        venueName: { type: string }
        start: { type: string, format: date-time }
        link: { type: string, description: A deep link's path. Absent for kind `customer`. }
    AccountCommitmentList:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AccountCommitment' } }
        totalCount: { type: integer }
    SupportRequestInput:
      type: object
      required: [message, appVersion, system, model]
      properties:
        message: { type: string, minLength: 1, maxLength: 4000 }
        appVersion: { type: string, maxLength: 200 }
        system: { type: string, maxLength: 200 }
        model: { type: string, maxLength: 200 }

    # Live updates
    LiveClientMessage:
      type: object
      description: |
        The first message must be `authenticate`, within 5 seconds; it also subscribes to the
        caller's own changes. A connection may subscribe to 20 venues. Close code 4401 means that
        the token is invalid or revoked.
      required: [type]
      properties:
        type: { type: string, enum: [authenticate, subscribe, unsubscribe] }
        token: { type: string }
        venueId: { type: string, format: uuid }
    LiveServerMessage:
      type: object
      description: |
        `ready` follows authentication, and repeats when messages may have been lost: refetch
        everything. `subscribed` names the venue in `id`. `changed` names a tag of this file in
        `resource`, with the court in `id` for `slots` and the venue for `venues`. `ping` arrives
        every 25 seconds.
      required: [type]
      properties:
        type: { type: string, enum: [ready, subscribed, changed, ping] }
        resource: { type: string }
        id: { type: string, format: uuid }
