ALTER TABLE users ADD COLUMN deleted_at timestamptz;
ALTER TABLE payments ADD COLUMN is_void boolean NOT NULL DEFAULT false;

CREATE TABLE identities (
    issuer                  text NOT NULL,
    subject                 text NOT NULL,
    provider_id             text NOT NULL,
    user_id                 uuid NOT NULL REFERENCES users,
    encrypted_refresh_token bytea,
    created_at              timestamptz NOT NULL,
    PRIMARY KEY (issuer, subject)
);
CREATE INDEX identities_user ON identities (user_id);

CREATE TABLE sign_in_attempts (
    id                      uuid PRIMARY KEY,
    provider_id             text NOT NULL,
    stage                   text NOT NULL,
    secret_hash             bytea NOT NULL UNIQUE,
    app_verifier_hash       bytea NOT NULL,
    provider_verifier       text NOT NULL,
    nonce                   text NOT NULL,
    language                text NOT NULL,
    client_ip               text NOT NULL,
    issuer                  text NOT NULL,
    subject                 text NOT NULL,
    email                   text NOT NULL,
    is_email_proven         boolean NOT NULL,
    name                    text NOT NULL,
    encrypted_refresh_token bytea,
    expires_at              timestamptz NOT NULL,
    created_at              timestamptz NOT NULL
);
CREATE INDEX sign_in_attempts_client_ip ON sign_in_attempts (client_ip, created_at);

CREATE TABLE token_revocations (
    id                      uuid PRIMARY KEY,
    provider_id             text NOT NULL,
    encrypted_refresh_token bytea NOT NULL,
    next_attempt_at         timestamptz NOT NULL,
    created_at              timestamptz NOT NULL
);

CREATE TABLE card_deletions (
    id              uuid PRIMARY KEY,
    card            jsonb NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    created_at      timestamptz NOT NULL
);

CREATE TABLE notification_preferences (
    user_id             uuid PRIMARY KEY REFERENCES users,
    is_player_enabled   boolean NOT NULL,
    is_owner_enabled    boolean NOT NULL,
    is_reminder_enabled boolean NOT NULL
);

CREATE TABLE booking_reminders (
    booking_id uuid PRIMARY KEY REFERENCES bookings
);
CREATE INDEX bookings_confirmed_start ON bookings (starts_at) WHERE status = 'confirmed';

-- A row only counts towards the rate limit. The message is e-mailed and never stored.
CREATE TABLE support_requests (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL
);
CREATE INDEX support_requests_user ON support_requests (user_id, created_at);
