ALTER TABLE monthly_plans ADD COLUMN end_reason text;
