package privacy_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/dev/fakepartner"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/payment/pagarme"
)

// findPartnerCard returns the card that paid paymentID, according to the partner.
func findPartnerCard(t *testing.T, env *apitest.Environment, paymentID uuid.UUID) *payment.SavedCard {
	t.Helper()
	charges, err := pagarme.NewClient(env.Partner.Config()).ListCharges(t.Context(), paymentID)
	require.NoError(t, err)
	require.Len(t, charges, 1)
	require.NotNil(t, charges[0].Card)
	return charges[0].Card
}

// chargeCardAgain asks the partner for a new charge on the card that paid paymentID.
func chargeCardAgain(t *testing.T, env *apitest.Environment, paymentID uuid.UUID) error {
	t.Helper()
	cardPayment, err := payment.Find(env.App.DB, paymentID)
	require.NoError(t, err)
	_, err = pagarme.NewClient(env.Partner.Config()).CreateCharge(t.Context(), payment.ChargeRequest{
		PaymentID: uuid.New(), Description: "Teste", AmountCents: 10000, Method: payment.MethodCard, Installments: 1,
		Payer:        payment.Payer{ID: cardPayment.PlayerID, Name: userName, Email: userEmail, CPF: userCPF, Phone: userPhone},
		RecipientRef: cardPayment.RecipientRef, SavedCard: findPartnerCard(t, env, paymentID),
	})
	return err
}

func TestSavedCardIsDeletedAtThePartnerAfterAnOutage(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	user, booking := createUserWithHistory(env, court)
	require.NoError(t, chargeCardAgain(t, env, booking.PaymentID))
	env.Partner.SetFaults(fakepartner.Faults{Down: true})
	user.Delete("/me").RequireSuccess()
	require.Error(t, env.App.RunDueJobs(t.Context()))

	env.Partner.SetFaults(fakepartner.Faults{})
	env.AdvanceAndRunJobs(time.Minute)

	assert.ErrorIs(t, chargeCardAgain(t, env, booking.PaymentID), payment.ErrRefused)
	assert.Empty(t, findTablesContaining(t, env, findPartnerCard(t, env, booking.PaymentID).CardRef))
}

func TestCardThatPaysAfterThePlayersDeletionIsDeletedEverywhere(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	hold := player.Hold(court, apitest.March(2, "19:00"), 1, apitest.WithCard)
	player.ReleaseHold(hold.ID)
	player.Delete("/me").RequireSuccess()

	env.FirePaymentEvent(hold.PaymentID, "paid")
	env.RunJobs()

	assert.Equal(t, 15000, env.GetLedger(hold.PaymentID).RefundedCents)
	assert.ErrorIs(t, chargeCardAgain(t, env, hold.PaymentID), payment.ErrRefused)
	assert.Empty(t, findTablesContaining(t, env, findPartnerCard(t, env, hold.PaymentID).CardRef))
}

func TestCardThatPaysAfterTheOwnersDeletionLastsUntilThePlayers(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	hold := player.Hold(court, apitest.March(2, "19:00"), 1, apitest.WithCard)
	player.ReleaseHold(hold.ID)
	owner.Delete("/me").RequireSuccess()
	env.FirePaymentEvent(hold.PaymentID, "paid")
	env.RunJobs()
	require.NoError(t, chargeCardAgain(t, env, hold.PaymentID))

	player.Delete("/me").RequireSuccess()
	env.RunJobs()

	assert.ErrorIs(t, chargeCardAgain(t, env, hold.PaymentID), payment.ErrRefused)
}
