CREATE TABLE monthly_plans (
    id           uuid PRIMARY KEY REFERENCES subscriptions,
    start_date   date NOT NULL,
    start_minute integer NOT NULL,
    hour_count   integer NOT NULL CHECK (hour_count BETWEEN 1 AND 3)
);

ALTER TABLE bookings ADD COLUMN monthly_plan_id uuid REFERENCES monthly_plans;
CREATE UNIQUE INDEX bookings_plan_date ON bookings (monthly_plan_id, date) WHERE monthly_plan_id IS NOT NULL;
