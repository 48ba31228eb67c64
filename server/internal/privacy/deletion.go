// Package privacy exports and deletes a user's data. It reads every feature's tables, so a new table
// with personal data needs an entry in exportSections and, unless it is retained, in erasureStatements.
package privacy

import (
	"context"
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/account"
	"temquadra/server/internal/apperror"
	"temquadra/server/internal/clock"
	"temquadra/server/internal/database"
	"temquadra/server/internal/identity"
	"temquadra/server/internal/payment"
)

const (
	ownedVenueIDs = "(SELECT id FROM venues WHERE owner_id = @user)"
	ownedCourtIDs = "(SELECT id FROM courts WHERE venue_id IN " + ownedVenueIDs + ")"
)

// closureStatements stop new commitments. They lock in the usual order, so a purchase in progress
// either commits first and refuses the deletion, or finds its court gone or its payment void.
var closureStatements = []string{
	"UPDATE venues SET status = 'draft' WHERE owner_id = @user",
	"UPDATE courts SET deleted_at = @now WHERE deleted_at IS NULL AND venue_id IN " + ownedVenueIDs,
	"UPDATE payments SET is_void = true WHERE paid_at IS NULL AND (player_id = @user OR venue_id IN " + ownedVenueIDs + ")",
}

var erasureStatements = []string{
	"DELETE FROM notifications WHERE user_id = @user",
	"DELETE FROM notification_preferences WHERE user_id = @user",
	"DELETE FROM support_requests WHERE user_id = @user",
	"DELETE FROM idempotency_keys WHERE player_id = @user",
	"UPDATE payments SET saved_card = NULL, pix_code = '', card_page_url = '' WHERE player_id = @user",
	`INSERT INTO photo_deletions (id, due_at, created_at)
	SELECT uuid(jsonb_array_elements_text(photo_ids)), @now, @now FROM venues WHERE owner_id = @user ON CONFLICT DO NOTHING`,
	"UPDATE venues SET photo_ids = '[]' WHERE owner_id = @user",
	"UPDATE classes SET ended_at = @now WHERE ended_at IS NULL AND venue_id IN " + ownedVenueIDs,
	"UPDATE teachers SET name = '', bio = '' WHERE venue_id IN " + ownedVenueIDs,
	"UPDATE customer_bookings SET name = '', phone = '' WHERE court_id IN " + ownedCourtIDs,
	"UPDATE bookings SET cancellation_reason = NULL WHERE cancellation_reason IS NOT NULL AND venue_id IN " + ownedVenueIDs,
	`UPDATE monthly_plans SET end_reason = NULL
	WHERE end_reason IS NOT NULL AND id IN (SELECT id FROM subscriptions WHERE venue_id IN ` + ownedVenueIDs + ")",
	"UPDATE blocks SET reason = '' WHERE court_id IN " + ownedCourtIDs,
}

// Service exports and deletes accounts.
type Service struct {
	DB      *gorm.DB
	Clock   clock.Clock
	Gateway payment.Gateway
}

// DeleteAccount anonymises a user and closes their venues, unless a commitment remains. Bookings,
// payments and refunds stay, for the other party's records.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		user, err := account.FindUser(tx.LockRows(), userID)
		if err != nil {
			return err
		}
		if err := s.runStatements(tx, userID, closureStatements); err != nil {
			return err
		}
		commitments, err := s.findCommitments(tx.DB, userID)
		if err != nil {
			return err
		}
		if commitments.TotalCount > 0 {
			return apperror.New(apperror.Conflict, "account_has_commitments",
				"%d commitments remain; GET /me/commitments lists them", commitments.TotalCount)
		}

		if err := queueCardDeletions(tx, userID); err != nil {
			return err
		}
		if err := identity.DeleteIdentities(tx, user); err != nil {
			return err
		}
		if err := account.Anonymize(tx, user); err != nil {
			return err
		}
		return s.runStatements(tx, userID, erasureStatements)
	})
}

func (s *Service) runStatements(tx *database.Tx, userID uuid.UUID, statements []string) error {
	for _, statement := range statements {
		if err := tx.Exec(statement, s.newArguments(userID)...).Error; err != nil {
			return err
		}
	}
	return nil
}

// newArguments returns the values of @user and @now.
func (s *Service) newArguments(userID uuid.UUID) []any {
	return []any{sql.Named("user", userID), sql.Named("now", s.Clock.Now())}
}
