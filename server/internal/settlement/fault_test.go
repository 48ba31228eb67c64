package settlement_test

import (
	"errors"
	"fmt"
	"math/rand/v2"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"temquadra/server/dev/apitest"
	"temquadra/server/dev/fakepartner"
	"temquadra/server/dev/ledger"
	"temquadra/server/internal/booking"
	"temquadra/server/internal/httpapi/openapi"
)

const (
	faultSequenceCount = 5
	faultStepCount     = 120
)

var errServerKilled = errors.New("the server was killed")

// faultSimulation buys, pays and cancels at random while the partner misbehaves and the server dies.
// Its steps ignore every refusal and error: only the final ledgers are judged.
type faultSimulation struct {
	*apitest.Environment
	random  *rand.Rand
	court   openapi.Court
	players map[string]apitest.Client
	// remainingStatementCount, once it reaches zero, fails every SQL statement, as if the process had died there.
	remainingStatementCount atomic.Int64
	isKillScheduled         atomic.Bool
}

func TestLedgersAgreeAfterRandomFaults(t *testing.T) {
	for seed := range uint64(faultSequenceCount) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			s := &faultSimulation{Environment: apitest.Start(t), random: rand.New(rand.NewPCG(seed, 0)), players: map[string]apitest.Client{}}
			_, s.court = s.CreateCourt()
			s.installKillSwitch()

			steps := []func(){s.buy, s.buy, s.buy, s.fireEvent, s.fireEvent, s.fireEvent, s.cancel, s.runJobs, s.changeFaults, s.flushWebhooks}
			for range faultStepCount {
				steps[s.random.IntN(len(steps))]()
			}
			s.recoverFromFaults()

			report, err := ledger.Reconcile(s.App.DB, s.Partner)
			require.NoError(t, err)
			require.Empty(t, report.Mismatches)
			require.Positive(t, report.ConfirmedCount)
			require.Positive(t, report.RefundedCents)
		})
	}
}

func (s *faultSimulation) installKillSwitch() {
	failIfKilled := func(db *gorm.DB) {
		if s.isKillScheduled.Load() && s.remainingStatementCount.Add(-1) < 0 {
			_ = db.AddError(errServerKilled)
		}
	}
	callbacks := s.App.DB.Callback()
	require.NoError(s.T, errors.Join(
		callbacks.Create().Before("gorm:create").Register("kill", failIfKilled),
		callbacks.Update().Before("gorm:update").Register("kill", failIfKilled),
		callbacks.Delete().Before("gorm:delete").Register("kill", failIfKilled)))
}

// runMaybeKilled runs action, and one time in four kills the server at one of its writes.
func (s *faultSimulation) runMaybeKilled(action func()) {
	s.remainingStatementCount.Store(s.random.Int64N(8))
	s.isKillScheduled.Store(s.random.IntN(4) == 0)
	action()
	s.Partner.WaitForWebhooks()
	s.isKillScheduled.Store(false)
}

func (s *faultSimulation) buy() {
	player := s.CreatePlayer()
	s.players[player.User.ID.String()] = player
	input := apitest.NewBookingInput(s.court, apitest.March(5, "06:00").Add(time.Duration(s.random.IntN(12))*time.Hour), 1, 10000)
	[]func(*openapi.BookingInput){apitest.WithDeposit, apitest.WithCard, withWallet}[s.random.IntN(3)](&input)
	s.runMaybeKilled(func() { player.Post("/bookings", input) })
}

// pickBooking reads the database, since a player whose request failed may still have a booking.
func (s *faultSimulation) pickBooking() (picked booking.Booking) {
	require.NoError(s.T, s.App.DB.Order("id DESC").Offset(s.random.IntN(5)).Limit(1).Find(&picked).Error)
	return picked
}

func (s *faultSimulation) fireEvent() {
	paymentID, status := s.pickBooking().PaymentID, []string{"paid", "paid", "paid", "failed", "expired"}[s.random.IntN(5)]
	s.runMaybeKilled(func() { _ = s.Partner.FireEvent(s.T.Context(), paymentID, status) })
}

func (s *faultSimulation) cancel() {
	picked := s.pickBooking()
	if player, exists := s.players[picked.PlayerID.String()]; exists {
		input := openapi.CancellationInput{ExpectedRefundCents: picked.PaidCents}
		s.runMaybeKilled(func() { player.Post("/bookings/"+picked.ID.String()+"/cancel", input) })
	}
}

func (s *faultSimulation) runJobs() {
	s.Clock.Advance(time.Duration(s.random.IntN(20)) * time.Minute)
	s.runMaybeKilled(func() { _ = s.App.RunDueJobs(s.T.Context()) })
}

func (s *faultSimulation) changeFaults() {
	faults := []fakepartner.Faults{
		{}, {DuplicateWebhooks: true}, {HoldWebhooks: true}, {DropWebhooks: true},
		{LoseResponses: true, DropWebhooks: true}, {RefuseRefunds: true}, {Down: true},
	}
	s.Partner.SetFaults(faults[s.random.IntN(len(faults))])
}

func (s *faultSimulation) flushWebhooks() {
	s.runMaybeKilled(func() { _ = s.Partner.FlushWebhooks(s.T.Context()) })
}

// recoverFromFaults waits out the longest backoff, twice: a refund may queue behind another.
func (s *faultSimulation) recoverFromFaults() {
	s.Partner.SetFaults(fakepartner.Faults{})
	for range 2 {
		s.AdvanceAndRunJobs(2 * time.Hour)
	}
}
