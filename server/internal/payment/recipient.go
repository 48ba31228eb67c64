package payment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// RecipientGateway manages the partner's recipients: the accounts that owners are paid into.
type RecipientGateway interface {
	// CreateRecipient is idempotent on request.AccountID. A refusal of the data is an
	// *InvalidRecipientError, after which corrected data may be sent with the same AccountID.
	CreateRecipient(ctx context.Context, request RecipientRequest) (Recipient, error)
	// GetRecipient returns the current state of a recipient.
	GetRecipient(ctx context.Context, recipientRef string) (Recipient, error)
	// CreateIdentityCheckLink returns ErrRefused unless the status is RecipientIdentityCheck.
	CreateIdentityCheckLink(ctx context.Context, recipientRef string) (IdentityCheckLink, error)
	// ListPayouts returns one page, newest first. An empty cursor selects the first page.
	ListPayouts(ctx context.Context, recipientRef, cursor string) (PayoutPage, error)
}

// RecipientRequest is the partner's KYC data. It is never stored or logged. Exactly one of
// Individual and Corporation is set, and at least one of BankAccount and PixKey. Documents, phones
// and postal codes have no punctuation.
type RecipientRequest struct {
	AccountID   uuid.UUID
	Individual  *Person
	Corporation *Corporation
	BankAccount *BankAccount
	PixKey      string
}

// Person is an individual recipient or a corporation's legal representative. Phone is the area code
// and number, without the country code.
type Person struct {
	Name               string
	CPF                string
	Email              string
	Phone              string
	BirthDate          time.Time
	MonthlyIncomeCents int
	Occupation         string
	Address            PostalAddress
}

// Corporation is a recipient that has a CNPJ.
type Corporation struct {
	LegalName          string
	TradeName          string
	CNPJ               string
	Email              string
	Phone              string
	AnnualRevenueCents int
	Address            PostalAddress
	Representative     Person
}

// PostalAddress is a Brazilian address. Complement and ReferencePoint are optional.
type PostalAddress struct {
	Street         string
	Number         string
	Complement     string
	District       string
	City           string
	State          string
	PostalCode     string
	ReferencePoint string
}

// BankAccountType is the kind of a bank account.
type BankAccountType string

// The bank account types.
const (
	BankAccountChecking BankAccountType = "checking"
	BankAccountSavings  BankAccountType = "savings"
)

// BankAccount has no holder, because the partner requires the holder to be the recipient. BankCode
// is three digits, and BranchCheckDigit is optional.
type BankAccount struct {
	BankCode          string
	BranchNumber      string
	BranchCheckDigit  string
	AccountNumber     string
	AccountCheckDigit string
	Type              BankAccountType
}

// InvalidRecipientError is the partner's refusal of a RecipientRequest. It wraps ErrRefused.
type InvalidRecipientError struct {
	// Fields are sorted lowerCamelCase paths into RecipientRequest, such as "individual.cpf",
	// "corporation.representative.address.postalCode" and "bankAccount.branchNumber". It is empty if
	// the partner named no field that the owner entered.
	Fields []string
	// BankAccountRequired reports that a PIX key alone was refused. Fields then has "bankAccount".
	BankAccountRequired bool
}

func (e *InvalidRecipientError) Error() string {
	return fmt.Sprintf("%v: invalid recipient fields %v", ErrRefused, e.Fields)
}

func (e *InvalidRecipientError) Unwrap() error {
	return ErrRefused
}

// RecipientStatus is the result of the partner's review.
type RecipientStatus string

// The recipient statuses.
const (
	RecipientPending RecipientStatus = "pending"
	// RecipientIdentityCheck means that the review waits for the owner's liveness check.
	RecipientIdentityCheck RecipientStatus = "identity_check"
	RecipientVerified      RecipientStatus = "verified"
	RecipientRejected      RecipientStatus = "rejected"
)

// Recipient is the partner's view of a payout account.
type Recipient struct {
	Ref    string
	Status RecipientStatus
}

// IdentityCheckLink opens the partner's liveness check.
type IdentityCheckLink struct {
	URL       string
	ExpiresAt time.Time
}

// PayoutStatus is the state of a bank transfer.
type PayoutStatus string

// The payout statuses.
const (
	PayoutPending PayoutStatus = "pending"
	PayoutPaid    PayoutStatus = "paid"
	PayoutFailed  PayoutStatus = "failed"
)

// Payout is a transfer from a recipient's balance to its bank account.
type Payout struct {
	Ref         string
	Status      PayoutStatus
	AmountCents int
	FeeCents    int
	CreatedAt   time.Time
	// ArrivesAt is the funding time, or the partner's estimate of it, or else CreatedAt.
	ArrivesAt time.Time
}

// PayoutPage is one page of payouts. NextCursor is empty on the last page.
type PayoutPage struct {
	Payouts    []Payout
	NextCursor string
}
