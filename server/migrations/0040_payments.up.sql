CREATE TABLE payments (
    id            uuid PRIMARY KEY,
    player_id     uuid NOT NULL REFERENCES users,
    venue_id      uuid NOT NULL REFERENCES venues,
    subject_kind  text NOT NULL,
    subject_id    uuid NOT NULL,
    description   text NOT NULL,
    recipient_ref text NOT NULL,
    amount_cents  integer NOT NULL CHECK (amount_cents > 0),
    method        text NOT NULL,
    installments  integer NOT NULL,
    is_hold       boolean NOT NULL,
    status        text NOT NULL,
    provider_ref  text NOT NULL,
    charge_ref    text NOT NULL,
    pix_code      text NOT NULL,
    card_page_url text NOT NULL,
    saved_card    jsonb,
    expires_at    timestamptz NOT NULL,
    paid_at       timestamptz,
    next_poll_at  timestamptz,
    created_at    timestamptz NOT NULL
);
CREATE INDEX payments_player ON payments (player_id, created_at);
CREATE INDEX payments_next_poll ON payments (next_poll_at) WHERE next_poll_at IS NOT NULL;
CREATE INDEX payments_pending_expiry ON payments (expires_at) WHERE status = 'pending';

CREATE TABLE refunds (
    id              uuid PRIMARY KEY,
    payment_id      uuid NOT NULL REFERENCES payments,
    subject_id      uuid NOT NULL,
    charge_ref      text NOT NULL,
    amount_cents    integer NOT NULL CHECK (amount_cents > 0),
    is_surplus      boolean NOT NULL,
    status          text NOT NULL,
    next_attempt_at timestamptz,
    completed_at    timestamptz,
    created_at      timestamptz NOT NULL
);
CREATE INDEX refunds_payment ON refunds (payment_id);
CREATE INDEX refunds_subject ON refunds (subject_id);
CREATE INDEX refunds_next_attempt ON refunds (next_attempt_at) WHERE next_attempt_at IS NOT NULL;

CREATE TABLE payment_events (
    id         text PRIMARY KEY,
    created_at timestamptz NOT NULL
);

CREATE TABLE idempotency_keys (
    player_id    uuid NOT NULL REFERENCES users,
    key          text NOT NULL,
    request_hash bytea NOT NULL,
    payment_id   uuid NOT NULL REFERENCES payments,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (player_id, key)
);
