package settlement

import (
	"context"

	"github.com/google/uuid"

	"temquadra/server/internal/account"
	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
	"temquadra/server/internal/notification"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/payout"
	"temquadra/server/internal/venue"
)

var messagesByRecipientStatus = map[payment.RecipientStatus]notification.Message{
	payment.RecipientIdentityCheck: newPayoutAccountMessage(
		notification.Text{Title: "Confirme sua identidade", Body: "Falta uma verificação rápida para aprovar sua conta de repasse."},
		notification.Text{Title: "Confirm your identity", Body: "Your payout account needs a quick identity check to be approved."}),
	payment.RecipientVerified: newPayoutAccountMessage(
		notification.Text{Title: "Conta de repasse aprovada", Body: "Você já pode publicar suas arenas. Os repasses saem toda semana."},
		notification.Text{Title: "Payout account verified", Body: "You can now publish your venues. Payouts are sent every week."}),
	payment.RecipientRejected: newPayoutAccountMessage(
		notification.Text{Title: "Conta de repasse recusada", Body: "Suas arenas ficam fora do mapa até uma nova conta ser aprovada. As reservas já feitas continuam valendo."},
		notification.Text{Title: "Payout account rejected", Body: "Your venues stay off the map until a new account is verified. Existing bookings still stand."}),
}

func newPayoutAccountMessage(portuguese, english notification.Text) notification.Message {
	return notification.Message{Category: notification.CategoryOwner, Link: "owner/payout-account", Portuguese: portuguese, English: english}
}

// PollPayoutAccounts synchronises the accounts under review, which covers webhooks that never arrive.
func (s *Service) PollPayoutAccounts(ctx context.Context) error {
	return database.ProcessDueRows(ctx, s.DB, "next_poll_at", func(dueAccount payout.Account) error {
		return s.synchronizeRecipient(ctx, dueAccount.RecipientRef)
	})
}

// synchronizeRecipient applies the partner's current status to the recipient's account. It ignores
// a recipient that is unknown or was replaced.
func (s *Service) synchronizeRecipient(ctx context.Context, recipientRef string) error {
	storedAccount, err := payout.FindAccountByRecipient(s.DB.WithContext(ctx), recipientRef)
	if apperror.HasCode(err, "not_found") {
		return nil
	}
	if err != nil {
		return err
	}
	recipient, err := s.Payouts.Gateway.GetRecipient(ctx, recipientRef)
	if err != nil || recipient.Status == storedAccount.Status {
		return err
	}

	var hasChangedMeanwhile bool
	err = database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		if _, err := account.FindUser(tx.LockRows(), storedAccount.OwnerID); err != nil {
			return err
		}
		lockedAccount, err := payout.FindAccount(tx.DB, storedAccount.OwnerID)
		hasChangedMeanwhile = lockedAccount.Status != storedAccount.Status || lockedAccount.RecipientRef != recipientRef
		if err != nil || hasChangedMeanwhile {
			return err
		}
		return s.applyRecipientStatus(tx, lockedAccount, recipient.Status)
	})
	// Either of two concurrent reads may be the newer, so only a third one settles the status.
	if err == nil && hasChangedMeanwhile {
		return s.synchronizeRecipient(ctx, recipientRef)
	}
	return err
}

func (s *Service) applyRecipientStatus(tx *database.Tx, payoutAccount payout.Account, status payment.RecipientStatus) error {
	payoutAccount.SetStatus(status, s.Clock.Now())
	if err := s.Payouts.SaveAccount(tx, payoutAccount); err != nil {
		return err
	}
	if status == payment.RecipientRejected {
		if err := s.pauseVenues(tx, payoutAccount.OwnerID); err != nil {
			return err
		}
	}
	if message, hasMessage := messagesByRecipientStatus[status]; hasMessage {
		return s.Notifications.Notify(tx, payoutAccount.OwnerID, message)
	}
	return nil
}

// pauseVenues locks every venue of the owner, because one that is not live may be about to be published.
func (s *Service) pauseVenues(tx *database.Tx, ownerID uuid.UUID) error {
	var venues []venue.Venue
	if err := tx.LockRows().Order("id").Find(&venues, "owner_id = ?", ownerID).Error; err != nil {
		return err
	}
	for _, ownedVenue := range venues {
		s.Live.PublishToVenue(tx, ownedVenue.ID, "venues", ownedVenue.ID)
	}
	return tx.Model(&venue.Venue{}).Where("owner_id = ? AND status = ?", ownerID, venue.StatusLive).
		Update("status", venue.StatusPaused).Error
}
