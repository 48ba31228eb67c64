ALTER TABLE payout_accounts
    ADD COLUMN request_id   uuid,
    ADD COLUMN next_poll_at timestamptz;
CREATE INDEX payout_accounts_next_poll ON payout_accounts (next_poll_at) WHERE next_poll_at IS NOT NULL;
