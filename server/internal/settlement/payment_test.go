package settlement_test

import (
	"encoding/base64"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/dev/fakepartner"
	"temquadra/server/dev/fakes"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/payment"
)

var (
	gameStart     = apitest.March(3, "19:00")
	fullyRefunded = fakepartner.Ledger{ChargedCents: 15000, RefundedCents: 15000}
)

// holdScenario is a player's unpaid PIX hold of 15000 at gameStart.
type holdScenario struct {
	*apitest.Environment
	owner  apitest.Client
	player apitest.Client
	court  openapi.Court
	hold   openapi.Booking
}

func startWithHold(t *testing.T, edits ...func(*openapi.BookingInput)) holdScenario {
	t.Helper()
	s := holdScenario{Environment: apitest.Start(t)}
	s.owner, s.court = s.CreateCourt()
	s.player = s.CreatePlayer()
	s.hold = s.player.Hold(s.court, gameStart, 1, edits...)
	return s
}

func (s holdScenario) getStatus() openapi.BookingStatus {
	return s.player.GetBooking(s.hold.ID).Status
}

func withWallet(input *openapi.BookingInput) {
	token := fakepartner.NewWalletToken(payment.WalletGooglePay)
	address := token.BillingAddress
	input.Method = openapi.PaymentMethodWallet
	input.Wallet = &openapi.WalletToken{
		Kind: openapi.WalletKindGooglePay, Token: token.Token,
		BillingAddress: openapi.BillingAddress{Street: address.Street, City: address.City, State: address.State, PostalCode: address.PostalCode},
	}
}

func TestPaidEventNotifiesPlayerAndOwnerOnceHoweverOftenItArrives(t *testing.T) {
	s := startWithHold(t)
	s.Partner.SetFaults(fakepartner.Faults{DuplicateWebhooks: true})

	s.FirePaymentEvent(s.hold.PaymentID, "paid")
	s.FirePaymentEvent(s.hold.PaymentID, "paid")
	s.RunJobs()

	assert.Len(t, s.Mail.ListMessages(s.player.User.Email), 1)
	assert.Len(t, s.Mail.ListMessages(s.owner.User.Email), 1)
}

func TestFailedEventCancelsTheBookingAndFreesTheSlot(t *testing.T) {
	s := startWithHold(t)

	s.FirePaymentEvent(s.hold.PaymentID, "failed")

	assert.Equal(t, new(openapi.CancellationCausePaymentFailed), s.player.GetBooking(s.hold.ID).CancellationCause)
	assert.Equal(t, openapi.SlotStateFree, s.player.GetSlotState(s.court, gameStart))
}

func TestExpiredEventExpiresTheBooking(t *testing.T) {
	s := startWithHold(t)

	s.FirePaymentEvent(s.hold.PaymentID, "expired")

	assert.Equal(t, openapi.BookingStatusExpired, s.getStatus())
}

func TestStaleFailureEventLeavesTheBookingConfirmed(t *testing.T) {
	s := startWithHold(t)
	s.FirePaymentEvent(s.hold.PaymentID, "paid")

	s.FirePaymentEvent(s.hold.PaymentID, "failed")

	assert.Equal(t, openapi.BookingStatusConfirmed, s.getStatus())
}

func TestFailureOfAnEarlierCardAttemptLeavesTheLaterOneConfirmed(t *testing.T) {
	s := startWithHold(t, apitest.WithCard)
	s.Partner.SetFaults(fakepartner.Faults{HoldWebhooks: true})
	s.FirePaymentEvent(s.hold.PaymentID, "failed")
	s.AdvanceAndRunJobs(time.Minute)
	secondAttempt := s.player.Book(s.court, gameStart, 1, apitest.WithCard)

	require.NoError(t, s.Partner.FlushWebhooks(t.Context()))

	assert.Equal(t, openapi.BookingStatusConfirmed, s.player.GetBooking(secondAttempt.ID).Status)
	assert.Equal(t, openapi.SlotStateBooked, s.player.GetSlotState(s.court, gameStart))
}

func TestLatePaymentConfirmsASlotThatIsStillFree(t *testing.T) {
	s := startWithHold(t, apitest.WithDeposit)
	s.AdvanceAndRunJobs(16 * time.Minute)

	s.FirePaymentEvent(s.hold.PaymentID, "paid")

	booking := s.player.GetBooking(s.hold.ID)
	assert.Equal(t, []any{openapi.BookingStatusConfirmed, 7500}, []any{booking.Status, booking.BalanceCents})
}

func TestLatePaymentForATakenSlotIsRefunded(t *testing.T) {
	s := startWithHold(t)
	s.Clock.Advance(16 * time.Minute)
	s.CreatePlayer().Hold(s.court, gameStart, 1)

	s.FirePaymentEvent(s.hold.PaymentID, "paid")
	s.RunJobs()

	assert.Equal(t, fullyRefunded, s.GetLedger(s.hold.PaymentID))
	assert.Equal(t, openapi.SlotStateHeld, s.player.GetSlotState(s.court, gameStart))
}

func TestLatePaymentForASlotThatHasStartedIsRefunded(t *testing.T) {
	s := startWithHold(t)
	s.Clock.Set(gameStart)

	s.FirePaymentEvent(s.hold.PaymentID, "paid")
	s.RunJobs()

	assert.Equal(t, fullyRefunded, s.GetLedger(s.hold.PaymentID))
}

func TestPaymentAfterAReleaseIsRefunded(t *testing.T) {
	s := startWithHold(t)
	s.player.ReleaseHold(s.hold.ID)

	s.FirePaymentEvent(s.hold.PaymentID, "paid")
	s.RunJobs()

	assert.Equal(t, openapi.BookingStatusCancelled, s.getStatus())
	assert.Equal(t, fullyRefunded, s.GetLedger(s.hold.PaymentID))
}

func TestSecondPaymentOfABookingIsRefunded(t *testing.T) {
	s := startWithHold(t)
	s.FirePaymentEvent(s.hold.PaymentID, "paid")

	require.NoError(t, s.Partner.PayAgain(t.Context(), s.hold.PaymentID))
	s.AdvanceAndRunJobs(2 * time.Hour)

	assert.Equal(t, openapi.BookingStatusConfirmed, s.getStatus())
	assert.Equal(t, fakepartner.Ledger{ChargedCents: 30000, RefundedCents: 15000}, s.GetLedger(s.hold.PaymentID))
}

func TestPaymentOfTheWrongAmountConfirmsNothingAndIsRefunded(t *testing.T) {
	s := startWithHold(t)

	require.NoError(t, s.Partner.PayAmount(t.Context(), s.hold.PaymentID, 14999))
	s.RunJobs()

	assert.Equal(t, openapi.BookingStatusCancelled, s.getStatus())
	assert.Equal(t, fakepartner.Ledger{ChargedCents: 14999, RefundedCents: 14999}, s.GetLedger(s.hold.PaymentID))
}

func TestPollingConfirmsAPaymentWhoseWebhookIsLost(t *testing.T) {
	s := startWithHold(t)
	s.Partner.SetFaults(fakepartner.Faults{DropWebhooks: true})
	s.FirePaymentEvent(s.hold.PaymentID, "paid")

	s.AdvanceAndRunJobs(30 * time.Second)

	assert.Equal(t, openapi.BookingStatusConfirmed, s.getStatus())
}

func TestWalletPaymentConfirmsInItsOwnResponse(t *testing.T) {
	s := startWithHold(t, withWallet)

	assert.Equal(t, openapi.BookingStatusConfirmed, s.hold.Status)
}

func TestInstallmentsAboveTheLimitAreRefused(t *testing.T) {
	s := startWithHold(t)
	input := apitest.NewBookingInput(s.court, apitest.March(4, "19:00"), 1, 15000)
	input.Method, input.PayMode, input.Installments = openapi.PaymentMethodCard, openapi.PayModeDeposit, new(4)

	s.player.Post("/bookings", input).RequireProblem(http.StatusBadRequest, "invalid_installments")
}

func sendPaidWebhook(s holdScenario, password string) apitest.Response {
	credentials := base64.StdEncoding.EncodeToString([]byte(fakes.WebhookUsername + ":" + password))
	return s.NewClient("").WithHeader("Authorization", "Basic "+credentials).Post("/webhooks/payments", apitest.Object{
		"id": "hook_1", "type": "order.paid",
		"data": apitest.Object{"id": "or_1", "code": s.hold.PaymentID, "status": "paid", "amount": 15000},
	})
}

func TestWebhookWithTheWrongPasswordIsRefused(t *testing.T) {
	s := startWithHold(t)

	sendPaidWebhook(s, "wrong").RequireProblem(http.StatusUnauthorized, "unauthenticated")

	assert.Equal(t, openapi.BookingStatusHeld, s.getStatus())
}

func TestWebhookThatThePartnerDoesNotConfirmChangesNothing(t *testing.T) {
	s := startWithHold(t)

	sendPaidWebhook(s, fakes.WebhookPassword).RequireSuccess()

	assert.Equal(t, openapi.BookingStatusHeld, s.getStatus())
}
