package fakepartner_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/internal/payment"
)

const week = 7 * 24 * time.Hour

func (h *harness) listPayouts(cursor string) payment.PayoutPage {
	h.t.Helper()
	page, err := h.client.ListPayouts(h.t.Context(), h.recipientRef, cursor)
	require.NoError(h.t, err)
	return page
}

func TestWeekIsPaidOutOnTheNextMondayNetOfRefunds(t *testing.T) {
	h := startHarness(t, "")
	_, chargeRef := h.partner.AddPaidOrder(uuid.New(), payment.MethodPix, 10000, h.recipientRef)
	h.partner.AddPaidOrder(uuid.New(), payment.MethodPix, 700, h.partner.AddRecipient("Other"))
	require.NoError(t, h.refundCharge(chargeRef, 1000))
	require.Empty(t, h.listPayouts("").Payouts)

	h.advanceClock(week)

	payouts := h.listPayouts("").Payouts
	require.Len(t, payouts, 1)
	assert.Equal(t, 9000, payouts[0].AmountCents)
	assert.Equal(t, payment.PayoutPaid, payouts[0].Status)
	assert.Equal(t, time.Date(2027, time.March, 8, 3, 0, 0, 0, time.UTC), payouts[0].CreatedAt)
}

func TestRefundAfterAPayoutReducesALaterPayout(t *testing.T) {
	h := startHarness(t, "")
	_, chargeRef := h.partner.AddPaidOrder(uuid.New(), payment.MethodPix, 10000, h.recipientRef)
	h.advanceClock(week)
	require.NoError(t, h.refundCharge(chargeRef, 10000))
	h.advanceClock(week)
	h.partner.AddPaidOrder(uuid.New(), payment.MethodPix, 15000, h.recipientRef)
	h.advanceClock(week)

	payouts := h.listPayouts("").Payouts

	require.Len(t, payouts, 2)
	assert.Equal(t, []int{5000, 10000}, []int{payouts[0].AmountCents, payouts[1].AmountCents})
}

func TestPayoutsArePagedByCursor(t *testing.T) {
	h := startHarness(t, "")
	for weekCount := 1; weekCount <= 21; weekCount++ {
		h.partner.AddPaidOrderAt(uuid.New(), payment.MethodPix, weekCount, h.recipientRef, startTime.AddDate(0, 0, -7*weekCount))
	}

	firstPage := h.listPayouts("")
	lastPage := h.listPayouts(firstPage.NextCursor)

	assert.Len(t, firstPage.Payouts, 20)
	require.Len(t, lastPage.Payouts, 1)
	assert.Equal(t, 21, lastPage.Payouts[0].AmountCents)
	assert.Empty(t, lastPage.NextCursor)
}
