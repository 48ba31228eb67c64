ALTER TABLE bookings
    ADD COLUMN paid_on_site_cents  integer NOT NULL DEFAULT 0 CHECK (paid_on_site_cents >= 0),
    ADD COLUMN paid_on_site_at     timestamptz,
    ADD COLUMN cancellation_reason text;

-- Its times are in court_reservations or weekly_reservations, under its ID.
CREATE TABLE customer_bookings (
    id         uuid PRIMARY KEY,
    court_id   uuid NOT NULL REFERENCES courts,
    name       text NOT NULL,
    phone      text NOT NULL,
    is_weekly  boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX customer_bookings_court ON customer_bookings (court_id);
