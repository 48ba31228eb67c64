package notification

import (
	"context"
	"errors"

	"temquadra/server/internal/account"
	"temquadra/server/internal/database"
	"temquadra/server/internal/mail"
)

// SendEmails e-mails the notifications that are due. A failed message is retried with backoff.
func (s *Service) SendEmails(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	return database.ProcessDueRows(ctx, s.DB, "next_email_at", func(notification Notification) error {
		user, err := account.FindUser(db, notification.UserID)
		if err != nil {
			return err
		}
		// A notification that raced the deletion of its account.
		if user.DeletedAt != nil {
			return db.Delete(&notification).Error
		}
		text := notification.GetText(user.Language)
		err = s.Mail.Send(ctx, mail.Message{To: user.Email, Subject: text.Title, Text: text.Body + "\n\nTemquadra"})
		if err != nil && !errors.Is(err, mail.ErrRejected) {
			return err
		}
		return db.Model(&notification).Update("next_email_at", nil).Error
	})
}
