package privacy

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
)

// An export holds megabytes in memory and keeps a database connection busy.
const maxConcurrentExportCount = 2

var exportSemaphore = semaphore.NewWeighted(maxConcurrentExportCount)

// exportSections name their columns, so that no credential and no other user's details are exported.
var exportSections = map[string]string{
	"account":          "SELECT id, email, name, phone, cpf, language, is_owner, created_at FROM users WHERE id = @user",
	"identities":       "SELECT provider_id, issuer, subject, created_at FROM identities WHERE user_id = @user ORDER BY created_at",
	"sessions":         "SELECT created_at, expires_at FROM sessions WHERE user_id = @user ORDER BY id",
	"email_codes":      "SELECT client_ip, created_at FROM email_codes WHERE email = (SELECT email FROM users WHERE id = @user) ORDER BY id",
	"support_requests": "SELECT created_at FROM support_requests WHERE user_id = @user ORDER BY id",

	"notification_preferences": `SELECT is_player_enabled, is_owner_enabled, is_reminder_enabled
		FROM notification_preferences WHERE user_id = @user`,
	"push_tokens": "SELECT token FROM push_tokens JOIN sessions ON sessions.id = session_id WHERE user_id = @user",
	"notifications": `SELECT category, portuguese_title, portuguese_body, english_title, english_body, read_at, created_at
		FROM notifications WHERE user_id = @user ORDER BY id`,

	"bookings": `SELECT bookings.id, code, venues.name AS venue, courts.name AS court, starts_at, ends_at, total_cents, paid_cents,
			paid_on_site_cents, balance_cents, pay_mode, bookings.status, cancellation_cause, payment_id, bookings.created_at
		FROM bookings JOIN courts ON courts.id = court_id JOIN venues ON venues.id = bookings.venue_id
		WHERE player_id = @user ORDER BY starts_at`,
	"subscriptions": `SELECT subscriptions.id, kind, venues.name AS venue, subscriptions.status, end_cause, price_cents, paid_until,
			subscriptions.created_at
		FROM subscriptions JOIN venues ON venues.id = venue_id WHERE player_id = @user ORDER BY id`,
	"monthly_plans": `SELECT id, start_date, start_minute, hour_count
		FROM monthly_plans JOIN subscriptions USING (id) WHERE player_id = @user ORDER BY id`,
	"enrollments": `SELECT enrollments.id, kind, venues.name AS venue, sport, level, starts_at, trial_end_cause, enrollments.created_at
		FROM enrollments JOIN classes ON classes.id = class_id JOIN venues ON venues.id = venue_id WHERE player_id = @user ORDER BY id`,
	"payments": `SELECT id, description, amount_cents, method, installments, status, saved_card->>'brand' AS card_brand,
			saved_card->>'lastFourDigits' AS card_last_four_digits, paid_at, created_at
		FROM payments WHERE player_id = @user ORDER BY id`,
	"refunds": `SELECT payment_id, amount_cents, status, completed_at, created_at
		FROM refunds WHERE payment_id IN (SELECT id FROM payments WHERE player_id = @user) ORDER BY id`,

	"payout_accounts": "SELECT status, created_at FROM payout_accounts WHERE owner_id = @user",
	"venues": `SELECT id, name, address, district, city, state, lat, lng, time_zone, photo_ids, amenities, allows_deposit,
			allows_monthly, status, created_at
		FROM venues WHERE owner_id = @user ORDER BY id`,
	"courts": `SELECT id, venue_id, name, sports, surface, opening_hours, base_price_cents, price_rules, created_at, deleted_at
		FROM courts WHERE venue_id IN ` + ownedVenueIDs + " ORDER BY id",
	"blocks":   "SELECT court_id, starts_at, ends_at, reason FROM blocks WHERE court_id IN " + ownedCourtIDs + " ORDER BY starts_at",
	"teachers": "SELECT id, venue_id, name, sports, bio FROM teachers WHERE venue_id IN " + ownedVenueIDs + " ORDER BY id",
	"classes": `SELECT court_id, teacher_id, sport, level, weekday, start_time AS start_minute, duration_minutes, capacity,
			monthly_price_cents, is_trial_offered, ended_at
		FROM classes WHERE venue_id IN ` + ownedVenueIDs + " ORDER BY id",
	"customer_bookings": "SELECT court_id, name, phone, is_weekly, created_at FROM customer_bookings WHERE court_id IN " +
		ownedCourtIDs + " ORDER BY id",
	"venue_bookings": `SELECT code, court_id, starts_at, ends_at, total_cents, paid_cents, paid_on_site_cents, balance_cents, status
		FROM bookings WHERE paid_cents > 0 AND venue_id IN ` + ownedVenueIDs + " ORDER BY starts_at",
}

// ExportData returns each section of a user's data as a JSON array of rows.
func (s *Service) ExportData(ctx context.Context, userID uuid.UUID) (map[string]json.RawMessage, error) {
	if err := exportSemaphore.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer exportSemaphore.Release(1)

	sections := map[string]json.RawMessage{}
	for name, query := range exportSections {
		var rowsJSON string
		err := s.DB.WithContext(ctx).
			Raw("SELECT coalesce(json_agg(section), '[]') FROM ("+query+") AS section", s.newArguments(userID)...).Scan(&rowsJSON).Error
		if err != nil {
			return nil, fmt.Errorf("export section %s: %w", name, err)
		}
		sections[name] = json.RawMessage(rowsJSON)
	}
	return sections, nil
}
