package httpapi_test

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/config"
	"temquadra/server/internal/httpapi/openapi"
)

func TestUserOverTheRateLimitIsRefusedWithoutAffectingOthers(t *testing.T) {
	env := apitest.Start(t, func(settings *config.Config) { settings.RequestsPerSecond = 1 })
	player := env.CreatePlayer()

	responses := apitest.SendConcurrently(60, func(int) apitest.Response { return player.Get("/me") })

	assert.Positive(t, apitest.CountStatuses(responses)[http.StatusTooManyRequests])
	env.CreatePlayer().Get("/me").RequireSuccess()
}

func TestClientIPComesFromTheHeaderOfAConfiguredProxy(t *testing.T) {
	env := apitest.Start(t, func(settings *config.Config) {
		settings.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}
	})

	env.NewClient("").WithHeader("X-Forwarded-For", "198.51.100.1, 203.0.113.7").
		Post("/auth/email-codes", openapi.EmailCodeInput{Email: "ana@example.com"}).RequireSuccess()

	var clientIP string
	require.NoError(t, env.App.DB.Raw("SELECT client_ip FROM email_codes").Scan(&clientIP).Error)
	assert.Equal(t, "203.0.113.7", clientIP)
}
