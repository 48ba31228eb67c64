package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
	"temquadra/server/internal/mail"
	"temquadra/server/internal/ratelimit"
)

const (
	codeLifetime       = 10 * time.Minute
	maxAttemptsPerCode = 5
)

var (
	codesPerAddress  = ratelimit.Limit{Table: "email_codes", Column: "email", MaxCount: 5}
	codesPerClientIP = ratelimit.Limit{Table: "email_codes", Column: "client_ip", MaxCount: 50}
)

var codeMessageFormats = map[Language]struct{ subject, text string }{
	Portuguese: {
		subject: "%s é o seu código do Temquadra",
		text:    "Seu código para entrar no Temquadra é %s.\n\nEle vale por 10 minutos. Se você não pediu este código, ignore este e-mail.",
	},
	English: {
		subject: "%s is your Temquadra code",
		text:    "Your code to sign in to Temquadra is %s.\n\nIt is valid for 10 minutes. If you did not ask for it, ignore this e-mail.",
	},
}

// emailCode is a sign-in code. Only the newest code of an address can be used.
type emailCode struct {
	ID           uuid.UUID
	Email        string
	CodeHash     []byte
	Language     Language
	ClientIP     string
	AttemptCount int
	IsUsed       bool
	CreatedAt    time.Time
}

// NormalizeEmail returns an address in lower case without surrounding spaces.
func NormalizeEmail(typedEmail string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(typedEmail))
	parsed, err := netmail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || parsed.Address != email || !strings.Contains(domain, ".") || len(email) > maxEmailLength {
		return "", apperror.NewInvalidField("email", "invalid_email",
			"email must be an address of at most %d characters, such as name@example.com", maxEmailLength)
	}
	return email, nil
}

// SendEmailCode e-mails a new sign-in code, within the rate limits of the address and of clientIP.
func (s *Service) SendEmailCode(ctx context.Context, typedEmail string, language Language, clientIP string) error {
	email, err := NormalizeEmail(typedEmail)
	if err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", number)
	record := emailCode{
		ID: database.NewID(), Email: email, CodeHash: s.hashCode(email, code), Language: language, ClientIP: clientIP,
	}

	err = database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		if err := codesPerAddress.Check(tx, email); err != nil {
			return err
		}
		if err := codesPerClientIP.Check(tx, clientIP); err != nil {
			return err
		}
		return tx.Create(&record).Error
	})
	if err != nil {
		return err
	}

	formats := codeMessageFormats[language]
	err = s.Mail.Send(ctx, mail.Message{
		To: email, Subject: fmt.Sprintf(formats.subject, code), Text: fmt.Sprintf(formats.text, code),
	})
	if errors.Is(err, mail.ErrRejected) {
		return apperror.NewInvalidField("email", "invalid_email", "the mail server refused this address")
	}
	if err != nil {
		// An unsent code must neither replace the previous one nor count towards the rate limits.
		deleteErr := s.DB.WithContext(context.WithoutCancel(ctx)).Delete(&record).Error
		return apperror.New(apperror.Unavailable, "email_unavailable", "the mail server did not accept the message").
			WithCause(errors.Join(err, deleteErr))
	}
	return nil
}

// SignInWithEmailCode exchanges a code for a session, and creates the account on first use.
func (s *Service) SignInWithEmailCode(ctx context.Context, typedEmail, typedCode string) (token string, user User, err error) {
	email, err := NormalizeEmail(typedEmail)
	if err != nil {
		return "", User{}, err
	}

	var refusal error
	err = database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		var record emailCode
		if err := tx.LockRows().Where("email = ?", email).Order("created_at DESC, id DESC").Limit(1).Find(&record).Error; err != nil {
			return err
		}
		if err := s.checkCodeUsable(record); err != nil {
			return err
		}
		if !hmac.Equal(record.CodeHash, s.hashCode(email, strings.Join(strings.Fields(typedCode), ""))) {
			// The refusal is returned after the commit, because the attempt must count.
			refusal = apperror.NewInvalidField("code", "code_incorrect", "code does not match the newest code sent").
				With("remainingAttemptCount", maxAttemptsPerCode-record.AttemptCount-1)
			return tx.Model(&record).Update("attempt_count", record.AttemptCount+1).Error
		}

		if err := tx.Model(&record).Update("is_used", true).Error; err != nil {
			return err
		}
		if user, err = FindOrCreateUser(tx.DB, email, record.Language); err != nil {
			return err
		}
		token, err = s.CreateSession(tx.DB, user.ID)
		return err
	})
	if err != nil {
		return "", User{}, err
	}
	return token, user, refusal
}

// checkCodeUsable treats the zero record, of an address without a code, as expired.
func (s *Service) checkCodeUsable(record emailCode) error {
	if record.IsUsed || !s.Clock.Now().Before(record.CreatedAt.Add(codeLifetime)) {
		return apperror.NewInvalidField("code", "code_expired", "this address has no unused code from the last 10 minutes")
	}
	if record.AttemptCount >= maxAttemptsPerCode {
		return apperror.NewInvalidField("code", "code_attempts_exceeded", "the code was tried %d times", maxAttemptsPerCode)
	}
	return nil
}

// hashCode is keyed, because a million plain hashes would reveal any code in a leaked table.
func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, s.SessionSecret)
	mac.Write([]byte("email-code:" + email + ":" + code))
	return mac.Sum(nil)
}
