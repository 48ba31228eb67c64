ALTER TABLE refunds ADD COLUMN venue_id uuid REFERENCES venues;
UPDATE refunds SET venue_id = payments.venue_id FROM payments WHERE payments.id = refunds.payment_id;
ALTER TABLE refunds ALTER COLUMN venue_id SET NOT NULL;

CREATE INDEX refunds_venue ON refunds (venue_id, created_at, id);
CREATE INDEX payments_venue ON payments (venue_id, paid_at, id) WHERE paid_at IS NOT NULL;
CREATE INDEX bookings_venue_date ON bookings (venue_id, date);
CREATE INDEX bookings_pending_balance ON bookings (venue_id, starts_at, id)
    WHERE balance_cents > 0 AND status IN ('confirmed', 'completed');

-- Neither branch has a WHERE clause, so that a page is a merge of the two venue indexes.
CREATE VIEW venue_transactions AS
SELECT id, venue_id, paid_at AS occurred_at, 'payment' AS kind, id AS payment_id, subject_id, amount_cents,
       false AS is_pending, false AS is_surplus
FROM payments
UNION ALL
SELECT id, venue_id, created_at, 'refund', payment_id, subject_id, amount_cents, status = 'pending', is_surplus
FROM refunds;
