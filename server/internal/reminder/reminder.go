// Package reminder notifies players before their games.
package reminder

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"temquadra/server/internal/booking"
	"temquadra/server/internal/brazil"
	"temquadra/server/internal/clock"
	"temquadra/server/internal/database"
	"temquadra/server/internal/notification"
)

const leadTime = 2 * time.Hour

// bookingReminder records that a booking's reminder was handled.
type bookingReminder struct {
	BookingID uuid.UUID
}

// Service sends reminders.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Notifications *notification.Service
}

// SendReminders notifies the player of each booking that starts within leadTime, once. A booking
// made within leadTime gets none, because its confirmation has just arrived.
func (s *Service) SendReminders(ctx context.Context) error {
	now := s.Clock.Now()
	var bookingIDs []uuid.UUID
	// The literal status lets a prepared statement use the partial index.
	err := s.DB.WithContext(ctx).Model(&booking.Booking{}).
		Where("status = 'confirmed' AND starts_at > ? AND starts_at <= ?", now, now.Add(leadTime)).
		Where("created_at < starts_at - make_interval(secs => ?)", leadTime.Seconds()).
		Where("NOT EXISTS (SELECT FROM booking_reminders WHERE booking_id = bookings.id)").
		Pluck("id", &bookingIDs).Error
	if err != nil {
		return err
	}
	return database.ProcessEach(bookingIDs, func(bookingID uuid.UUID) error {
		return database.Transact(ctx, s.DB, func(tx *database.Tx) error { return s.sendReminder(tx, bookingID) })
	})
}

func (s *Service) sendReminder(tx *database.Tx, bookingID uuid.UUID) error {
	upcoming, err := booking.Lock(tx, bookingID)
	if err != nil || upcoming.Status != booking.StatusConfirmed {
		return err
	}
	insert := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&bookingReminder{BookingID: bookingID})
	if insert.Error != nil || insert.RowsAffected == 0 {
		return insert.Error
	}
	return s.Notifications.Notify(tx, upcoming.PlayerID, newReminderMessage(upcoming))
}

func newReminderMessage(upcoming booking.Booking) notification.Message {
	portuguese := notification.Text{Title: "Seu jogo está chegando", Body: fmt.Sprintf("%s. Código %s.", upcoming.Describe(), upcoming.Code)}
	english := notification.Text{Title: "Your game is coming up", Body: fmt.Sprintf("%s. Code %s.", upcoming.Describe(), upcoming.Code)}
	if upcoming.BalanceCents > 0 {
		balance := brazil.FormatAmount(upcoming.BalanceCents)
		portuguese.Body += " A pagar na quadra: " + balance + "."
		english.Body += " Due at the court: " + balance + "."
	}
	message := upcoming.NewPlayerMessage(portuguese, english)
	message.Category = notification.CategoryReminder
	return message
}
