CREATE TABLE bookings (
    id                 uuid PRIMARY KEY,
    code               text NOT NULL,
    court_id           uuid NOT NULL REFERENCES courts,
    venue_id           uuid NOT NULL REFERENCES venues,
    player_id          uuid NOT NULL REFERENCES users,
    payment_id         uuid NOT NULL REFERENCES payments,
    date               date NOT NULL,
    starts_at          timestamptz NOT NULL,
    ends_at            timestamptz NOT NULL,
    total_cents        integer NOT NULL CHECK (total_cents > 0),
    paid_cents         integer NOT NULL CHECK (paid_cents >= 0),
    balance_cents      integer NOT NULL CHECK (balance_cents >= 0),
    pay_mode           text NOT NULL,
    status             text NOT NULL,
    cancellation_cause text,
    hold_expires_at    timestamptz NOT NULL,
    created_at         timestamptz NOT NULL,
    UNIQUE (venue_id, code)
);
CREATE INDEX bookings_player ON bookings (player_id, starts_at);
CREATE INDEX bookings_player_holds ON bookings (player_id) WHERE status = 'held';
CREATE INDEX bookings_confirmed_end ON bookings (ends_at) WHERE status = 'confirmed';
