CREATE INDEX notifications_unread ON notifications (user_id, id) WHERE read_at IS NULL;

-- A token ends with its session, so a device that signs out is no longer the account's.
CREATE TABLE push_tokens (
    token      text PRIMARY KEY,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
);
