ALTER TABLE venues
    DROP CONSTRAINT venues_status_check,
    ADD CONSTRAINT venues_status_check CHECK (status IN ('draft', 'live', 'paused', 'deleted'));

CREATE TABLE creation_keys (
    parent_id  uuid NOT NULL,
    kind       text NOT NULL,
    key        text NOT NULL,
    created_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (parent_id, kind, key)
);
