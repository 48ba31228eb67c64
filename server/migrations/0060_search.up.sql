-- Search reads each nearby venue's cheapest court of a sport from this index alone.
CREATE INDEX courts_cheapest ON courts (venue_id, min_price_cents, id) INCLUDE (sports) WHERE deleted_at IS NULL;
