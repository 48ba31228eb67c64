package payout_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/dev/fakepartner"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/payout"
	"temquadra/server/internal/venue"
)

const accountPath = "/owner/payout-account"

func createOwnerWithoutAccount(env *apitest.Environment) apitest.Client {
	owner := env.CreatePlayer()
	require.NoError(env.T, env.App.DB.Model(&owner.User).Update("is_owner", true).Error)
	return owner
}

func getStatus(owner apitest.Client) openapi.PayoutAccountStatus {
	return apitest.Decode[openapi.PayoutAccount](owner.Get(accountPath)).Status
}

func fireRecipientEvent(env *apitest.Environment, owner apitest.Client, status string) {
	payoutAccount, err := payout.FindAccount(env.App.DB, owner.User.ID)
	require.NoError(env.T, err)
	require.NoError(env.T, env.Partner.FireRecipientEvent(env.T.Context(), payoutAccount.RecipientRef, status))
}

func listNotificationTitles(env *apitest.Environment, owner apitest.Client) (titles []string) {
	require.NoError(env.T, env.App.DB.Table("notifications").Where("user_id = ?", owner.User.ID).Order("id").Pluck("english_title", &titles).Error)
	return titles
}

func TestAccountIsPendingUntilThePartnerVerifiesItAndNotifiesOnce(t *testing.T) {
	env := apitest.Start(t)
	owner := createOwnerWithoutAccount(env)
	require.Equal(t, openapi.PayoutAccountStatusNone, getStatus(owner))
	owner.Post(accountPath, apitest.NewPayoutAccountInput()).RequireSuccess()
	require.Equal(t, openapi.PayoutAccountStatusPending, getStatus(owner))
	connection := owner.ConnectLive()

	fireRecipientEvent(env, owner, "verified")
	fireRecipientEvent(env, owner, "verified")

	connection.WaitForChange("payouts")
	assert.Equal(t, openapi.PayoutAccountStatusVerified, getStatus(owner))
	assert.Equal(t, []string{"Payout account verified"}, listNotificationTitles(env, owner))
}

func TestCorporationWithAnAlphanumericCNPJIsAcceptedAndNotLogged(t *testing.T) {
	env := apitest.Start(t)
	owner := createOwnerWithoutAccount(env)
	input := apitest.NewPayoutAccountInput()
	person := *input.Individual
	input.Individual, input.Corporation = nil, &openapi.PayoutCorporation{
		LegalName: "Praia Pinheiros Ltda", TradeName: "Praia Pinheiros", Cnpj: "12.abc.345/01de-35", Email: person.Email,
		Phone: person.Phone, AnnualRevenueCents: 60000000, Address: person.Address, Representative: person,
	}

	owner.Post(accountPath, input).RequireSuccess()

	assert.NotRegexp(t, `(?i)Pinheiros|Roberto|12\.?abc\.?345|529\.?982\.?247`, env.GetLog())
}

func TestInvalidDetailsNameEveryInvalidField(t *testing.T) {
	env := apitest.Start(t)
	input := apitest.NewPayoutAccountInput()
	input.Individual.Cpf = "529.982.247-24"
	input.Individual.BirthDate = apitest.MarchDate(1).AddDays(-17 * 365)
	input.Individual.Address.PostalCode = "0543"
	input.BankAccount.BranchNumber = "12345"
	input.PixKey = &openapi.PixKey{Kind: openapi.PixKeyKindEmail, Key: "11987654321"}

	problem := createOwnerWithoutAccount(env).Post(accountPath, input).RequireProblem(http.StatusBadRequest, "invalid_payout_details")

	assert.ElementsMatch(t, []string{
		"individual.cpf", "individual.birthDate", "individual.address.postalCode", "bankAccount.branchNumber", "pixKey",
	}, *problem.Fields)
}

func TestPixKeyAloneIsRefusedUntilABankAccountIsAdded(t *testing.T) {
	env := apitest.Start(t)
	owner := createOwnerWithoutAccount(env).WithHeader("Idempotency-Key", "form")
	input := apitest.NewPayoutAccountInput()
	input.PixKey = &openapi.PixKey{Kind: openapi.PixKeyKindPhone, Key: "(11) 98765-4321"}

	owner.Post(accountPath, openapi.PayoutAccountInput{Individual: input.Individual, PixKey: input.PixKey}).
		RequireProblem(http.StatusBadRequest, "bank_account_required")

	owner.Post(accountPath, input).RequireSuccess()
}

func TestRetriesAfterALostResponseReturnOneAccount(t *testing.T) {
	env := apitest.Start(t)
	owner := createOwnerWithoutAccount(env).WithHeader("Idempotency-Key", "form")
	env.Partner.SetFaults(fakepartner.Faults{LoseResponses: true})
	owner.Post(accountPath, apitest.NewPayoutAccountInput()).RequireProblem(http.StatusServiceUnavailable, "service_unavailable")
	env.Partner.SetFaults(fakepartner.Faults{})

	responses := apitest.SendConcurrently(3, func(int) apitest.Response { return owner.Post(accountPath, apitest.NewPayoutAccountInput()) })

	expectedAccount := apitest.Decode[openapi.PayoutAccount](owner.Get(accountPath))
	for _, response := range responses {
		assert.Equal(t, expectedAccount, apitest.Decode[openapi.PayoutAccount](response))
	}
}

func TestOnlyARejectedAccountCanBeReplaced(t *testing.T) {
	env := apitest.Start(t)
	owner := env.CreateOwner()
	owner.Post(accountPath, apitest.NewPayoutAccountInput()).RequireProblem(http.StatusConflict, "payout_account_exists")
	fireRecipientEvent(env, owner, "rejected")

	owner.Post(accountPath, apitest.NewPayoutAccountInput()).RequireSuccess()

	assert.Equal(t, openapi.PayoutAccountStatusPending, getStatus(owner))
}

func TestRejectionPausesOnlyTheOwnersLiveVenues(t *testing.T) {
	env := apitest.Start(t)
	owner := env.CreateOwner()
	env.CreateVenue(owner)
	env.CreateVenue(owner, func(draft *venue.Venue) { draft.Status = venue.StatusDraft })
	env.CreateVenue(env.CreateOwner())

	fireRecipientEvent(env, owner, "rejected")

	var statuses []string
	require.NoError(t, env.App.DB.Model(&venue.Venue{}).Order("id").Pluck("status", &statuses).Error)
	assert.Equal(t, []string{"paused", "draft", "live"}, statuses)
	assert.Equal(t, []string{"Payout account rejected"}, listNotificationTitles(env, owner))
}

func TestPollingAppliesAStatusWhoseWebhookWasLost(t *testing.T) {
	env := apitest.Start(t)
	owner := createOwnerWithoutAccount(env)
	owner.Post(accountPath, apitest.NewPayoutAccountInput()).RequireSuccess()
	env.Partner.SetFaults(fakepartner.Faults{DropWebhooks: true})
	fireRecipientEvent(env, owner, "verified")
	require.Equal(t, openapi.PayoutAccountStatusPending, getStatus(owner))

	env.AdvanceAndRunJobs(time.Minute)

	assert.Equal(t, openapi.PayoutAccountStatusVerified, getStatus(owner))
}

func TestIdentityCheckLinkExistsOnlyWhileThePartnerAsksForIt(t *testing.T) {
	env := apitest.Start(t)
	owner := createOwnerWithoutAccount(env)
	owner.Post(accountPath, apitest.NewPayoutAccountInput()).RequireSuccess()
	owner.Post(accountPath+"/identity-check-links", nil).RequireProblem(http.StatusConflict, "identity_check_not_needed")
	fireRecipientEvent(env, owner, "identity_check")

	link := apitest.Decode[openapi.IdentityCheckLink](owner.Post(accountPath+"/identity-check-links", nil))

	assert.Contains(t, link.URL, "/kyc/")
}

func TestPayoutsListAWeeksPaymentsOnTheNextMonday(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	env.CreatePlayer().Book(court, apitest.March(2, "18:00"), 2)
	env.Clock.Advance(8 * 24 * time.Hour)

	page := apitest.Decode[openapi.PayoutPage](owner.Get("/owner/payouts"))

	require.Len(t, page.Items, 1)
	assert.Equal(t, 30000, page.Items[0].AmountCents)
	assert.Equal(t, openapi.PayoutStatusPaid, page.Items[0].Status)
	assert.True(t, apitest.March(8, "12:00").Equal(page.Items[0].ArrivesAt))
}
