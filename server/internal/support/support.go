// Package support e-mails users' requests for help to the configured contact.
package support

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/account"
	"temquadra/server/internal/apperror"
	"temquadra/server/internal/clock"
	"temquadra/server/internal/database"
	"temquadra/server/internal/mail"
	"temquadra/server/internal/ratelimit"
)

// The account's details come first, so that the user's text cannot pass for them.
const messageFormat = `Nome: %s
Conta: %s
Idioma: %s
Versão do app: %q
Sistema: %q
Aparelho: %q

%s`

var requestsPerUser = ratelimit.Limit{Table: "support_requests", Column: "user_id", MaxCount: 5}

type supportRequest struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
}

// Request is a user's message and the device that sent it.
type Request struct {
	Message    string
	AppVersion string
	System     string
	Model      string
}

// Service sends support requests.
type Service struct {
	DB           *gorm.DB
	Clock        clock.Clock
	Mail         *mail.Sender
	ContactEmail string
}

// SendRequest e-mails request to the contact, with the user's address as Reply-To.
func (s *Service) SendRequest(ctx context.Context, userID uuid.UUID, request Request) error {
	message := strings.TrimSpace(request.Message)
	if message == "" {
		return apperror.NewInvalidField("message", "invalid_request", "message must not be blank")
	}
	var user account.User
	record := supportRequest{ID: database.NewID(), UserID: userID}
	err := database.Transact(ctx, s.DB, func(tx *database.Tx) (err error) {
		if user, err = account.FindUser(tx.DB, userID); err != nil {
			return err
		}
		if err := requestsPerUser.Check(tx, userID.String()); err != nil {
			return err
		}
		return tx.Create(&record).Error
	})
	if err != nil {
		return err
	}

	err = s.Mail.Send(ctx, mail.Message{
		To: s.ContactEmail, ReplyTo: user.Email, Subject: "Pedido de ajuda de " + user.Email,
		Text: fmt.Sprintf(messageFormat, user.Name, user.ID, user.Language, request.AppVersion, request.System, request.Model, message),
	})
	if err != nil {
		// An unsent request must not count towards the rate limit.
		deleteErr := s.DB.WithContext(context.WithoutCancel(ctx)).Delete(&record).Error
		return apperror.New(apperror.Unavailable, "email_unavailable", "the mail server did not accept the message").
			WithCause(errors.Join(err, deleteErr))
	}
	return nil
}

// DeleteOldRequests removes the records that the rate limit no longer counts.
func (s *Service) DeleteOldRequests(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&supportRequest{}, "created_at <= ?", s.Clock.Now().Add(-ratelimit.Window)).Error
}
