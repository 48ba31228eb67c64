ALTER TABLE venues ADD COLUMN is_pin_confirmed boolean NOT NULL DEFAULT false;
UPDATE venues SET is_pin_confirmed = true WHERE status <> 'draft';

CREATE TABLE photo_deletions (
    id         uuid PRIMARY KEY,
    due_at     timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX photo_deletions_due ON photo_deletions (due_at);
