CREATE TABLE subscriptions (
    id                uuid PRIMARY KEY,
    kind              text NOT NULL,
    player_id         uuid NOT NULL REFERENCES users,
    venue_id          uuid NOT NULL REFERENCES venues,
    court_id          uuid NOT NULL REFERENCES courts,
    status            text NOT NULL CHECK (status IN ('held', 'active', 'cancelling', 'ended')),
    end_cause         text,
    price_cents       integer NOT NULL CHECK (price_cents > 0),
    later_price_cents integer CHECK (later_price_cents > 0),
    paid_cycle_count  integer NOT NULL,
    paid_until        timestamptz NOT NULL,
    renews_at         timestamptz NOT NULL,
    grace_ends_at     timestamptz,
    payment_id        uuid NOT NULL REFERENCES payments,
    paid_payment_id   uuid REFERENCES payments,
    hold_expires_at   timestamptz NOT NULL,
    next_action_at    timestamptz,
    created_at        timestamptz NOT NULL
);
CREATE INDEX subscriptions_player ON subscriptions (player_id, id);
CREATE INDEX subscriptions_court ON subscriptions (court_id) WHERE status <> 'ended';
CREATE INDEX subscriptions_next_action ON subscriptions (next_action_at) WHERE next_action_at IS NOT NULL;

CREATE TABLE cycle_payments (
    payment_id      uuid PRIMARY KEY REFERENCES payments,
    subscription_id uuid NOT NULL REFERENCES subscriptions,
    cycle_index     integer NOT NULL,
    starts_at       timestamptz NOT NULL,
    ends_at         timestamptz NOT NULL,
    is_delivered    boolean NOT NULL
);
CREATE UNIQUE INDEX cycle_payments_delivered ON cycle_payments (subscription_id, cycle_index) WHERE is_delivered;
