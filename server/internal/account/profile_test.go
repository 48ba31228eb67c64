package account_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/account"
	"temquadra/server/internal/apperror"
	"temquadra/server/internal/httpapi/openapi"
)

func TestProfileIsStoredWithoutPunctuation(t *testing.T) {
	env := apitest.Start(t)
	input := openapi.ProfileInput{Name: "  Ana   Souza ", Phone: "+55 (11) 98765-4321", Cpf: "529.982.247-25"}

	user := apitest.Decode[openapi.User](env.CreatePlayer().Put("/me/profile", input))

	assert.Equal(t, []string{"Ana Souza", "11987654321", "52998224725"}, []string{user.Name, user.Phone, user.Cpf})
}

func TestInvalidCPFIsRefusedAndChangesNothing(t *testing.T) {
	env := apitest.Start(t)
	player := env.CreatePlayer()

	problem := player.Put("/me/profile", openapi.ProfileInput{Name: "Ana Souza", Phone: "11987654321", Cpf: "529.982.247-24"}).
		RequireProblem(http.StatusBadRequest, "invalid_cpf")

	assert.Equal(t, new("cpf"), problem.Field)
	assert.Equal(t, player.User.Name, apitest.Decode[openapi.User](player.Get("/me")).Name)
}

func TestHoldNeedsACompleteProfile(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	session := apitest.Decode[openapi.Session](submitCode(env, receiveCode(env)))

	env.NewClient(session.Token).Post("/bookings", apitest.NewBookingInput(court, apitest.March(2, "19:00"), 1, 15000)).
		RequireProblem(http.StatusForbidden, "profile_incomplete")
}

func TestSignOutRevokesTheToken(t *testing.T) {
	env := apitest.Start(t)
	player := env.CreatePlayer()

	player.Delete("/auth/sessions/current").RequireSuccess()

	player.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestTokenExpiresAfterAYear(t *testing.T) {
	env := apitest.Start(t)
	player := env.CreatePlayer()

	env.Clock.Advance(365 * 24 * time.Hour)

	player.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestConcurrentRequestsEachGetTheirOwnSession(t *testing.T) {
	env := apitest.Start(t)
	players := env.CreatePlayers(20)
	revokedPlayer := players[0]
	revokedPlayer.Delete("/auth/sessions/current").RequireSuccess()

	sessions, errs := make([]account.Session, len(players)), make([]error, len(players))
	var group sync.WaitGroup
	for index, player := range players {
		group.Go(func() {
			sessions[index], errs[index] = env.App.Services.Accounts.Authenticate(t.Context(), player.Token)
		})
	}
	group.Wait()

	assert.True(t, apperror.HasCode(errs[0], "unauthenticated"))
	for index := 1; index < len(players); index++ {
		require.NoError(t, errs[index])
		assert.Equal(t, players[index].User.ID, sessions[index].UserID)
	}
}
