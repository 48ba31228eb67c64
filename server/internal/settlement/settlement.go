// Package settlement applies what happens at the payment partner to the thing that was bought.
package settlement

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"temquadra/server/internal/account"
	"temquadra/server/internal/apperror"
	"temquadra/server/internal/checkout"
	"temquadra/server/internal/clock"
	"temquadra/server/internal/database"
	"temquadra/server/internal/notification"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/payout"
	"temquadra/server/internal/realtime"
)

const eventRetention = 30 * 24 * time.Hour

// paymentEvent records a webhook event that has been applied.
type paymentEvent struct {
	ID        string
	CreatedAt time.Time
}

// Service settles payments from webhooks, from polling and from the clock.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Gateway  payment.Gateway
	Payments *payment.Service
	Live     *realtime.Publisher
	Subjects map[payment.SubjectKind]payment.Subject

	Payouts       *payout.Service
	Notifications *notification.Service
}

// HandleEvent applies a webhook event once. The body is trusted only to say what to fetch. The event
// is recorded last, so that the partner's redelivery repeats one that failed.
func (s *Service) HandleEvent(ctx context.Context, body []byte) error {
	event, err := s.Gateway.ParseEvent(body)
	if err != nil {
		return apperror.New(apperror.Invalid, "invalid_request", "the body is not an event of the payment partner").WithCause(err)
	}
	db := s.DB.WithContext(ctx)
	if lookup := db.Find(&paymentEvent{}, "id = ?", event.ID); lookup.Error != nil || lookup.RowsAffected > 0 {
		return lookup.Error
	}
	if err := s.applyEvent(ctx, event); err != nil {
		return apperror.New(apperror.Unavailable, "service_unavailable", "the event could not be applied; deliver it again").WithCause(err)
	}
	return db.Clauses(clause.OnConflict{DoNothing: true}).Create(&paymentEvent{ID: event.ID}).Error
}

func (s *Service) applyEvent(ctx context.Context, event payment.Event) error {
	if event.RecipientRef != "" {
		return s.synchronizeRecipient(ctx, event.RecipientRef)
	}
	eventPayment, err := payment.Find(s.DB.WithContext(ctx), event.PaymentID)
	if apperror.HasCode(err, "not_found") {
		return nil
	}
	if err != nil {
		return err
	}
	return s.Payments.Synchronize(ctx, eventPayment, s.Subjects[eventPayment.SubjectKind])
}

// PollPayments synchronises the payments that are due, which covers webhooks that never arrive.
func (s *Service) PollPayments(ctx context.Context) error {
	return database.ProcessDueRows(ctx, s.DB, "next_poll_at", func(duePayment payment.Payment) error {
		return errors.Join(
			s.restartCharge(ctx, duePayment),
			s.Payments.Synchronize(ctx, duePayment, s.Subjects[duePayment.SubjectKind]))
	})
}

// restartCharge starts a charge whose request was interrupted. A wallet's token is not stored, so
// only the player's own retry can restart that one.
func (s *Service) restartCharge(ctx context.Context, duePayment payment.Payment) error {
	if !duePayment.NeedsCharge(s.Clock.Now()) || duePayment.Method == payment.MethodWallet {
		return nil
	}
	player, err := account.FindUser(s.DB.WithContext(ctx), duePayment.PlayerID)
	if err != nil {
		return err
	}
	return s.Payments.StartCharge(ctx, &duePayment, s.Subjects[duePayment.SubjectKind], checkout.NewPayer(player), nil)
}

// ExpirePayments ends the payments whose time has run out, and with them their holds.
func (s *Service) ExpirePayments(ctx context.Context) error {
	overduePayments, err := payment.ListOverdue(s.DB.WithContext(ctx), s.Clock.Now())
	if err != nil {
		return err
	}
	return database.ProcessEach(overduePayments, func(overduePayment payment.Payment) error {
		return s.Payments.Expire(ctx, overduePayment, s.Subjects[overduePayment.SubjectKind])
	})
}

// DeleteOldEvents forgets the webhook events that the partner no longer redelivers.
func (s *Service) DeleteOldEvents(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&paymentEvent{}, "created_at <= ?", s.Clock.Now().Add(-eventRetention)).Error
}
