package payout

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/account"
	"temquadra/server/internal/apperror"
	"temquadra/server/internal/clock"
	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/realtime"
)

// Service creates and reads payout accounts.
type Service struct {
	DB      *gorm.DB
	Clock   clock.Clock
	Gateway payment.RecipientGateway
	Live    *realtime.Publisher
}

// GetAccount returns the payout account of an owner, or nil if the owner has none.
func (s *Service) GetAccount(ctx context.Context, ownerID uuid.UUID) (*Account, error) {
	return findOwnerAccount(s.DB.WithContext(ctx), ownerID)
}

func findOwnerAccount(db *gorm.DB, ownerID uuid.UUID) (*Account, error) {
	owner, err := account.FindUser(db, ownerID)
	if err != nil {
		return nil, err
	}
	if !owner.IsOwner {
		return nil, apperror.New(apperror.Forbidden, "forbidden", "a payout account requires the owner role")
	}
	payoutAccount, err := FindAccount(db, ownerID)
	if apperror.HasCode(err, "not_found") {
		return nil, nil
	}
	return &payoutAccount, err
}

// CreateAccount registers an owner at the partner, replacing a rejected account. A retry with the
// same idempotencyKey returns the same account.
func (s *Service) CreateAccount(ctx context.Context, ownerID uuid.UUID, idempotencyKey string, details Details) (Account, error) {
	// Deriving the partner's key lets a retry find a recipient whose response was lost, with nothing stored first.
	requestID := uuid.NewSHA1(ownerID, []byte(idempotencyKey))
	payoutAccount, err := findAccountForRequest(s.DB.WithContext(ctx), ownerID, requestID)
	if err != nil || payoutAccount.RequestID == requestID {
		return payoutAccount, err
	}
	request, err := details.Normalize(s.Clock.Now())
	if err != nil {
		return Account{}, err
	}
	request.AccountID = requestID
	recipient, err := s.Gateway.CreateRecipient(ctx, request)
	if err != nil {
		return Account{}, translateCreationError(err)
	}

	err = database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		if _, err := account.FindUser(tx.LockRows(), ownerID); err != nil {
			return err
		}
		payoutAccount, err = findAccountForRequest(tx.DB, ownerID, requestID)
		if err != nil || payoutAccount.RequestID == requestID {
			return err
		}
		now := s.Clock.Now()
		payoutAccount.RequestID, payoutAccount.RecipientRef, payoutAccount.CreatedAt = requestID, recipient.Ref, now
		payoutAccount.SetStatus(recipient.Status, now)
		return s.SaveAccount(tx, payoutAccount)
	})
	return payoutAccount, err
}

// findAccountForRequest returns the account that requestID has created or may overwrite: a new one,
// or the owner's rejected one.
func findAccountForRequest(db *gorm.DB, ownerID, requestID uuid.UUID) (Account, error) {
	existing, err := findOwnerAccount(db, ownerID)
	switch {
	case err != nil:
		return Account{}, err
	case existing == nil:
		return Account{ID: database.NewID(), OwnerID: ownerID}, nil
	case existing.RequestID == requestID || existing.Status == payment.RecipientRejected:
		return *existing, nil
	default:
		return Account{}, apperror.New(apperror.Conflict, "payout_account_exists", "the owner has a payout account with status %s", existing.Status)
	}
}

// SaveAccount stores the account of a locked owner, and has the owner's devices refetch it.
func (s *Service) SaveAccount(tx *database.Tx, payoutAccount Account) error {
	s.Live.PublishToUser(tx, payoutAccount.OwnerID, "payouts")
	// The publishing checklist shows the account's status.
	s.Live.PublishToUser(tx, payoutAccount.OwnerID, "venues")
	return tx.Save(&payoutAccount).Error
}

// CreateIdentityCheckLink returns the partner's page for an account that awaits its identity check.
func (s *Service) CreateIdentityCheckLink(ctx context.Context, ownerID uuid.UUID) (payment.IdentityCheckLink, error) {
	payoutAccount, err := s.GetAccount(ctx, ownerID)
	if err != nil {
		return payment.IdentityCheckLink{}, err
	}
	refusal := apperror.New(apperror.Conflict, "identity_check_not_needed", "the payout account does not await an identity check")
	if payoutAccount == nil || payoutAccount.Status != payment.RecipientIdentityCheck {
		return payment.IdentityCheckLink{}, refusal
	}
	link, err := s.Gateway.CreateIdentityCheckLink(ctx, payoutAccount.RecipientRef)
	if errors.Is(err, payment.ErrRefused) {
		return link, refusal.WithCause(err)
	}
	return link, translatePartnerError(err)
}

// ListPayouts returns one page of the transfers to an owner's bank, newest first.
func (s *Service) ListPayouts(ctx context.Context, ownerID uuid.UUID, cursor string) (payment.PayoutPage, error) {
	payoutAccount, err := s.GetAccount(ctx, ownerID)
	if err != nil || payoutAccount == nil {
		return payment.PayoutPage{}, err
	}
	page, err := s.Gateway.ListPayouts(ctx, payoutAccount.RecipientRef, cursor)
	if cursor != "" && errors.Is(err, payment.ErrRefused) {
		return page, apperror.NewInvalidField("cursor", "invalid_request", "cursor is not the nextCursor of a page").WithCause(err)
	}
	return page, translatePartnerError(err)
}

func translateCreationError(err error) error {
	refusal, isRefusal := errors.AsType[*payment.InvalidRecipientError](err)
	if !isRefusal {
		return translatePartnerError(err)
	}
	code := "payout_details_refused"
	if refusal.BankAccountRequired {
		code = "bank_account_required"
	}
	return apperror.New(apperror.Invalid, code, "the payment partner refused fields %v", refusal.Fields).
		With("fields", append([]string{}, refusal.Fields...))
}

func translatePartnerError(err error) error {
	if err == nil {
		return nil
	}
	return apperror.New(apperror.Unavailable, "service_unavailable", "the payment partner did not answer").WithCause(err)
}
