package fakepartner_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/fakepartner"
	"temquadra/server/internal/payment"
)

func TestPaidOrderIsRefundableAfterARestart(t *testing.T) {
	stateDirectory, paymentID := t.TempDir(), uuid.New()
	h := startHarness(t, stateDirectory)
	_, chargeRef := h.partner.AddPaidOrder(paymentID, payment.MethodCard, amountCents, h.recipientRef)
	require.NoError(t, h.refundCharge(chargeRef, 100))
	h.partner.Close()

	h = startHarness(t, stateDirectory)

	require.NoError(t, h.refundCharge(chargeRef, 200))
	assert.Equal(t, fakepartner.Ledger{ChargedCents: amountCents, RefundedCents: 300}, h.getLedger(paymentID))
}

func TestIdempotencyKeySurvivesARestart(t *testing.T) {
	stateDirectory := t.TempDir()
	h := startHarness(t, stateDirectory)
	request := h.newRequest(payment.MethodCard)
	expected, err := h.client.CreateCharge(t.Context(), request)
	require.NoError(t, err)
	h.partner.Close()

	actual, err := startHarness(t, stateDirectory).client.CreateCharge(t.Context(), request)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestUnterminatedJournalLineIsDiscarded(t *testing.T) {
	stateDirectory, paymentID := t.TempDir(), uuid.New()
	require.NoError(t, os.WriteFile(filepath.Join(stateDirectory, "journal.jsonl"), []byte(`[{"Order":{"ID`), 0o600))
	h := startHarness(t, stateDirectory)
	h.partner.AddPaidOrder(paymentID, payment.MethodPix, amountCents, h.recipientRef)
	h.partner.Close()

	h = startHarness(t, stateDirectory)

	assert.Equal(t, amountCents, h.getLedger(paymentID).ChargedCents)
}
