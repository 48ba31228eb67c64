CREATE TABLE teachers (
    id         uuid PRIMARY KEY,
    venue_id   uuid NOT NULL REFERENCES venues,
    name       text NOT NULL,
    sports     jsonb NOT NULL,
    bio        text NOT NULL,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX teachers_venue ON teachers (venue_id);

CREATE TABLE classes (
    id                  uuid PRIMARY KEY,
    venue_id            uuid NOT NULL REFERENCES venues,
    court_id            uuid NOT NULL REFERENCES courts,
    teacher_id          uuid NOT NULL REFERENCES teachers,
    sport               text NOT NULL,
    level               text NOT NULL,
    weekday             integer NOT NULL CHECK (weekday BETWEEN 0 AND 6),
    start_time          integer NOT NULL CHECK (start_time BETWEEN 0 AND 1439),
    duration_minutes    integer NOT NULL,
    capacity            integer NOT NULL CHECK (capacity > 0),
    monthly_price_cents integer NOT NULL CHECK (monthly_price_cents > 0),
    is_trial_offered    boolean NOT NULL,
    photo_id            uuid,
    ended_at            timestamptz,
    created_at          timestamptz NOT NULL
);
CREATE INDEX classes_venue ON classes (venue_id) WHERE ended_at IS NULL;

CREATE TABLE enrollments (
    id              uuid PRIMARY KEY,
    class_id        uuid NOT NULL REFERENCES classes,
    player_id       uuid NOT NULL REFERENCES users,
    kind            text NOT NULL CHECK (kind IN ('trial', 'paid')),
    subscription_id uuid REFERENCES subscriptions CHECK (subscription_id = id),
    starts_at       timestamptz NOT NULL,
    trial_end_cause text,
    created_at      timestamptz NOT NULL,
    CHECK ((kind = 'paid') = (subscription_id IS NOT NULL))
);
CREATE INDEX enrollments_class ON enrollments (class_id, player_id);
CREATE INDEX enrollments_player ON enrollments (player_id, id);
CREATE UNIQUE INDEX enrollments_trial ON enrollments (class_id, player_id)
    WHERE kind = 'trial' AND trial_end_cause IS NULL;
