ALTER TABLE classes ADD COLUMN earlier_skipped_starts jsonb;
