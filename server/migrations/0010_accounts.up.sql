CREATE TABLE users (
    id         uuid PRIMARY KEY,
    email      text NOT NULL UNIQUE,
    name       text NOT NULL,
    phone      text NOT NULL,
    cpf        text NOT NULL,
    language   text NOT NULL,
    is_owner   boolean NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE email_codes (
    id            uuid PRIMARY KEY,
    email         text NOT NULL,
    code_hash     bytea NOT NULL,
    language      text NOT NULL,
    client_ip     text NOT NULL,
    attempt_count integer NOT NULL,
    is_used       boolean NOT NULL,
    created_at    timestamptz NOT NULL
);
CREATE INDEX email_codes_email ON email_codes (email, created_at);
CREATE INDEX email_codes_client_ip ON email_codes (client_ip, created_at);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE notifications (
    id               uuid PRIMARY KEY,
    user_id          uuid NOT NULL REFERENCES users,
    category         text NOT NULL,
    link             text NOT NULL,
    portuguese_title text NOT NULL,
    portuguese_body  text NOT NULL,
    english_title    text NOT NULL,
    english_body     text NOT NULL,
    read_at          timestamptz,
    next_email_at    timestamptz,
    created_at       timestamptz NOT NULL
);
CREATE INDEX notifications_user ON notifications (user_id, id);
CREATE INDEX notifications_next_email ON notifications (next_email_at) WHERE next_email_at IS NOT NULL;
