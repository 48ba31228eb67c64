package pagarme_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/internal/payment"
	"temquadra/server/internal/payment/pagarme"
)

func newIndividualRequest() payment.RecipientRequest {
	return payment.RecipientRequest{
		AccountID: uuid.New(),
		Individual: &payment.Person{
			Name: "Carlos Lima", CPF: "11144477735", Email: "carlos@example.com", Phone: "11987654321",
			BirthDate: time.Date(1985, time.March, 25, 0, 0, 0, 0, time.UTC), MonthlyIncomeCents: 800000, Occupation: "Empresário",
			Address: payment.PostalAddress{
				Street: "Rua Harmonia", Number: "820", District: "Sumarezinho", City: "São Paulo", State: "SP", PostalCode: "05435001",
			},
		},
		BankAccount: &payment.BankAccount{
			BankCode: "341", BranchNumber: "1234", AccountNumber: "12345", AccountCheckDigit: "6", Type: payment.BankAccountChecking,
		},
	}
}

func newCorporationRequest() payment.RecipientRequest {
	request := newIndividualRequest()
	request.Corporation = &payment.Corporation{
		LegalName: "Arena Esportes Ltda", TradeName: "Arena", CNPJ: "12ABC34501DE35", Email: "arena@example.com",
		Phone: "1133334444", AnnualRevenueCents: 50000000, Address: request.Individual.Address, Representative: *request.Individual,
	}
	request.Individual = nil
	return request
}

func requireRefusal(t *testing.T, client *pagarme.Client, request payment.RecipientRequest) payment.InvalidRecipientError {
	t.Helper()
	_, err := client.CreateRecipient(t.Context(), request)
	require.ErrorIs(t, err, payment.ErrRefused)
	var refusal *payment.InvalidRecipientError
	require.ErrorAs(t, err, &refusal)
	return *refusal
}

func TestCreateRecipientIsIdempotentAndStartsPending(t *testing.T) {
	f := newFixture(t)
	for _, request := range []payment.RecipientRequest{newIndividualRequest(), newCorporationRequest()} {
		first, err := f.client.CreateRecipient(t.Context(), request)
		require.NoError(t, err)

		second, err := f.client.CreateRecipient(t.Context(), request)

		require.NoError(t, err)
		assert.Equal(t, payment.Recipient{Ref: first.Ref, Status: payment.RecipientPending}, second)
	}
}

func TestRefusalNamesTheFieldsOfTheRequest(t *testing.T) {
	request := newCorporationRequest()
	request.Corporation.CNPJ = "1"
	request.Corporation.Representative.Address.PostalCode = "1"
	request.BankAccount.AccountNumber = "12345678901234"

	refusal := requireRefusal(t, newFixture(t).client, request)

	assert.Equal(t, payment.InvalidRecipientError{Fields: []string{
		"bankAccount.accountNumber", "corporation.cnpj", "corporation.representative.address.postalCode",
	}}, refusal)
}

func TestRefusedPixKeyCanBeResubmittedWithABankAccount(t *testing.T) {
	f := newFixture(t)
	request := newIndividualRequest()
	request.PixKey = "carlos@example.com"
	pixOnlyRequest := request
	pixOnlyRequest.BankAccount = nil

	refusal := requireRefusal(t, f.client, pixOnlyRequest)
	_, err := f.client.CreateRecipient(t.Context(), request)

	assert.Equal(t, payment.InvalidRecipientError{Fields: []string{"bankAccount"}, BankAccountRequired: true}, refusal)
	assert.NoError(t, err)
}

func TestRefusalOfAnotherFieldDoesNotRequireABankAccount(t *testing.T) {
	client := newStubClient(t, http.StatusUnprocessableEntity, `{"errors":{"RegisterInformation.BirthDate":["Invalid."]}}`)
	request := newIndividualRequest()
	request.BankAccount, request.PixKey = nil, "carlos@example.com"

	assert.Equal(t, payment.InvalidRecipientError{Fields: []string{"individual.birthDate"}}, requireRefusal(t, client, request))
}

func TestWrongSecretKeyIsNotARefusalOfTheOwnersData(t *testing.T) {
	config := newFixture(t).partner.Config()
	config.SecretKey = "sk_test_other"

	_, err := pagarme.NewClient(config).CreateRecipient(t.Context(), newIndividualRequest())

	require.ErrorContains(t, err, "status 401")
	_, isDataRefusal := errors.AsType[*payment.InvalidRecipientError](err)
	assert.False(t, isDataRefusal)
}

func TestGetRecipientConvertsThePartnersStatuses(t *testing.T) {
	for fields, expected := range map[string]payment.RecipientStatus{
		`"status":"registration"`: payment.RecipientPending,
		`"status":"active"`:       payment.RecipientVerified,
		`"status":"blocked"`:      payment.RecipientRejected,
		`"status":"affiliation","kyc_details":{"status":"partially_denied"}`: payment.RecipientIdentityCheck,
		`"status":"affiliation","kyc_details":{"status":"denied"}`:           payment.RecipientRejected,
	} {
		recipient, err := newStubClient(t, http.StatusOK, `{"id":"re_1",`+fields+`}`).GetRecipient(t.Context(), "re_1")

		require.NoError(t, err)
		assert.Equal(t, expected, recipient.Status, fields)
	}
}

func TestIdentityCheckLinkWithoutASchemeGetsHTTPS(t *testing.T) {
	client := newStubClient(t, http.StatusOK, `{"url":"www.example.com/kyc/1","expires_at":"2027-03-02T13:00:00Z"}`)

	link, err := client.CreateIdentityCheckLink(t.Context(), "re_1")

	require.NoError(t, err)
	assert.Equal(t, "https://www.example.com/kyc/1", link.URL)
}

func TestIdentityCheckLinkIsRefusedForAVerifiedRecipient(t *testing.T) {
	f := newFixture(t)

	_, err := f.client.CreateIdentityCheckLink(t.Context(), f.recipientRef)

	assert.ErrorIs(t, err, payment.ErrRefused)
}

func TestListPayoutsConvertsAFailedTransfer(t *testing.T) {
	client := newStubClient(t, http.StatusOK, `[{"id":7,"amount":9000,"fee":367,"status":"failed",
		"date_created":"2027-03-01T03:00:00.000Z","funding_date":null,"funding_estimated_date":"2027-03-02T03:00:00.000Z"}]`)

	page, err := client.ListPayouts(t.Context(), "re_1", "")

	require.NoError(t, err)
	createdAt := time.Date(2027, time.March, 1, 3, 0, 0, 0, time.UTC)
	assert.Equal(t, payment.PayoutPage{Payouts: []payment.Payout{{
		Ref: "7", Status: payment.PayoutFailed, AmountCents: 9000, FeeCents: 367,
		CreatedAt: createdAt, ArrivesAt: createdAt.AddDate(0, 0, 1),
	}}}, page)
}
