CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE court_reservations (
    source_id  uuid NOT NULL,
    court_id   uuid NOT NULL REFERENCES courts,
    kind       text NOT NULL,
    starts_at  timestamptz NOT NULL,
    ends_at    timestamptz NOT NULL,
    expires_at timestamptz,
    PRIMARY KEY (source_id, starts_at),
    -- The 24-hour limit lets a read find every overlapping row through the btree on starts_at.
    CHECK (ends_at > starts_at AND ends_at - starts_at <= interval '24 hours'),
    EXCLUDE USING gist (court_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
);
-- It covers every column, so that a day's rows, which lie scattered in the table, come from one index page.
CREATE INDEX court_reservations_start ON court_reservations (court_id, starts_at) INCLUDE (ends_at, kind, source_id, expires_at);
CREATE INDEX court_reservations_expiry ON court_reservations (court_id, expires_at) WHERE expires_at IS NOT NULL;

CREATE TABLE weekly_reservations (
    source_id        uuid PRIMARY KEY,
    court_id         uuid NOT NULL REFERENCES courts,
    kind             text NOT NULL,
    first_date       date NOT NULL,
    last_date        date,
    start_minute     integer NOT NULL CHECK (start_minute BETWEEN 0 AND 2879),
    duration_minutes integer NOT NULL CHECK (duration_minutes BETWEEN 1 AND 1440),
    skipped_dates    jsonb NOT NULL,
    expires_at       timestamptz
);
CREATE INDEX weekly_reservations_court ON weekly_reservations (court_id);

CREATE TABLE blocks (
    id         uuid PRIMARY KEY,
    court_id   uuid NOT NULL REFERENCES courts,
    starts_at  timestamptz NOT NULL,
    ends_at    timestamptz NOT NULL,
    reason     text NOT NULL,
    created_at timestamptz NOT NULL
);
