ALTER TABLE classes ADD COLUMN earlier_session_starts jsonb;
