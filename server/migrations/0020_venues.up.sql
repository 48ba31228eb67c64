CREATE TABLE payout_accounts (
    id            uuid PRIMARY KEY,
    owner_id      uuid NOT NULL UNIQUE REFERENCES users,
    recipient_ref text NOT NULL UNIQUE,
    status        text NOT NULL,
    created_at    timestamptz NOT NULL
);

CREATE TABLE venues (
    id             uuid PRIMARY KEY,
    owner_id       uuid NOT NULL REFERENCES users,
    name           text NOT NULL,
    address        text NOT NULL,
    district       text NOT NULL,
    city           text NOT NULL,
    state          text NOT NULL,
    lat            double precision NOT NULL,
    lng            double precision NOT NULL,
    time_zone      text NOT NULL,
    photo_ids      jsonb NOT NULL,
    amenities      jsonb NOT NULL,
    allows_deposit boolean NOT NULL,
    allows_monthly boolean NOT NULL,
    status         text NOT NULL CHECK (status IN ('draft', 'live', 'paused')),
    created_at     timestamptz NOT NULL
);
CREATE INDEX venues_owner ON venues (owner_id);
CREATE INDEX venues_position ON venues (lat, lng) WHERE status = 'live';

CREATE TABLE courts (
    id               uuid PRIMARY KEY,
    venue_id         uuid NOT NULL REFERENCES venues,
    name             text NOT NULL,
    sports           jsonb NOT NULL,
    surface          text NOT NULL,
    opening_hours    jsonb NOT NULL,
    base_price_cents integer NOT NULL CHECK (base_price_cents > 0),
    price_rules      jsonb NOT NULL,
    min_price_cents  integer NOT NULL,
    max_price_cents  integer NOT NULL,
    created_at       timestamptz NOT NULL,
    deleted_at       timestamptz
);
CREATE INDEX courts_venue ON courts (venue_id);
