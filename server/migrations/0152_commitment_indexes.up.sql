-- An account's export and deletion find its venues' rows through these.
CREATE INDEX subscriptions_venue ON subscriptions (venue_id);
CREATE INDEX blocks_court ON blocks (court_id);
