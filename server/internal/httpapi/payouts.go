package httpapi

import (
	"context"
	"time"

	"temquadra/server/internal/brazil"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/payout"
)

func (s *Server) GetPayoutAccount(ctx context.Context, _ openapi.GetPayoutAccountRequestObject) (openapi.GetPayoutAccountResponseObject, error) {
	payoutAccount, err := s.Payouts.GetAccount(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	if payoutAccount == nil {
		return openapi.GetPayoutAccount200JSONResponse{Status: openapi.PayoutAccountStatusNone}, nil
	}
	return openapi.GetPayoutAccount200JSONResponse(toPayoutAccount(*payoutAccount)), nil
}

func (s *Server) CreatePayoutAccount(ctx context.Context, request openapi.CreatePayoutAccountRequestObject) (openapi.CreatePayoutAccountResponseObject, error) {
	payoutAccount, err := s.Payouts.CreateAccount(ctx, getUserID(ctx), request.Params.IdempotencyKey, fromPayoutAccountInput(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreatePayoutAccount201JSONResponse(toPayoutAccount(payoutAccount)), nil
}

func (s *Server) CreateIdentityCheckLink(ctx context.Context, _ openapi.CreateIdentityCheckLinkRequestObject) (openapi.CreateIdentityCheckLinkResponseObject, error) {
	link, err := s.Payouts.CreateIdentityCheckLink(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.CreateIdentityCheckLink201JSONResponse{URL: link.URL}, nil
}

func (s *Server) ListPayouts(ctx context.Context, request openapi.ListPayoutsRequestObject) (openapi.ListPayoutsResponseObject, error) {
	page, err := s.Payouts.ListPayouts(ctx, getUserID(ctx), getValue(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListPayouts200JSONResponse{Items: convertAll(page.Payouts, toPayout), NextCursor: omitZero(page.NextCursor)}, nil
}

func toPayoutAccount(source payout.Account) openapi.PayoutAccount {
	return openapi.PayoutAccount{ID: &source.ID, Status: openapi.PayoutAccountStatus(source.Status)}
}

// toPayout uses Brasília time, which the banks follow, because a payout belongs to no single venue.
func toPayout(source payment.Payout) openapi.Payout {
	return openapi.Payout{
		ID:          source.Ref,
		Status:      openapi.PayoutStatus(source.Status),
		AmountCents: source.AmountCents,
		FeeCents:    source.FeeCents,
		ArrivesAt:   source.ArrivesAt.In(brazil.GetLocation(brazil.DefaultTimeZone)),
	}
}

func fromPayoutAccountInput(input *openapi.PayoutAccountInput) (details payout.Details) {
	if input.Individual != nil {
		details.Individual = new(fromPayoutPerson(*input.Individual))
	}
	if corporation := input.Corporation; corporation != nil {
		details.Corporation = &payment.Corporation{
			LegalName:          corporation.LegalName,
			TradeName:          corporation.TradeName,
			CNPJ:               corporation.Cnpj,
			Email:              corporation.Email,
			Phone:              corporation.Phone,
			AnnualRevenueCents: corporation.AnnualRevenueCents,
			Address:            fromPostalAddress(corporation.Address),
			Representative:     fromPayoutPerson(corporation.Representative),
		}
	}
	if bankAccount := input.BankAccount; bankAccount != nil {
		details.BankAccount = &payment.BankAccount{
			BankCode:          bankAccount.BankCode,
			BranchNumber:      bankAccount.BranchNumber,
			BranchCheckDigit:  getValue(bankAccount.BranchCheckDigit),
			AccountNumber:     bankAccount.AccountNumber,
			AccountCheckDigit: bankAccount.AccountCheckDigit,
			Type:              payment.BankAccountType(bankAccount.Type),
		}
	}
	if input.PixKey != nil {
		details.PixKey = &payout.PixKey{Kind: brazil.PixKeyKind(input.PixKey.Kind), Key: input.PixKey.Key}
	}
	return details
}

func fromPayoutPerson(person openapi.PayoutPerson) payment.Person {
	return payment.Person{
		Name:               person.Name,
		CPF:                person.Cpf,
		Email:              person.Email,
		Phone:              person.Phone,
		BirthDate:          person.BirthDate.At(0, time.UTC),
		MonthlyIncomeCents: person.MonthlyIncomeCents,
		Occupation:         person.Occupation,
		Address:            fromPostalAddress(person.Address),
	}
}

func fromPostalAddress(address openapi.PostalAddress) payment.PostalAddress {
	return payment.PostalAddress{
		Street:     address.Street,
		Number:     address.Number,
		Complement: getValue(address.Complement),
		District:   address.District,
		City:       address.City,
		State:      address.State,
		PostalCode: address.PostalCode,
	}
}
