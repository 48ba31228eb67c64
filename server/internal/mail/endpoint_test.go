package mail

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/fakemail"
)

func TestParseEndpointRequiresTLSExceptOnLoopback(t *testing.T) {
	for smtpURL, expected := range map[string]endpoint{
		"smtps://example.com":          {host: "example.com", port: 465, security: securityImplicitTLS},
		"smtp://example.com":           {host: "example.com", port: 587, security: securityStartTLS},
		"smtp://localhost.example.com": {host: "localhost.example.com", port: 587, security: securityStartTLS},
		"smtp://localhost:1025":        {host: "localhost", port: 1025, security: securityNone},
		"smtp://[::1]:1025":            {host: "::1", port: 1025, security: securityNone},
	} {
		actual, err := parseEndpoint(smtpURL)

		require.NoError(t, err)
		assert.Equal(t, expected, actual, smtpURL)
	}
}

func TestParseEndpointDecodesCredentials(t *testing.T) {
	actual, err := parseEndpoint("smtps://ana%40example.com:p%2Fss@example.com")

	require.NoError(t, err)
	assert.Equal(t, url.UserPassword("ana@example.com", "p/ss"), actual.credentials)
}

func TestSendNeverFallsBackToPlaintext(t *testing.T) {
	server, err := fakemail.Start()
	require.NoError(t, err)
	t.Cleanup(server.Close)
	sender, err := NewSender(server.URL(), "no-reply@example.com")
	require.NoError(t, err)

	for _, security := range []transportSecurity{securityStartTLS, securityImplicitTLS} {
		sender.endpoint.security = security
		require.Error(t, sender.Send(t.Context(), Message{To: "ana@example.com"}))
	}
	assert.Empty(t, server.ListMessages(""))
}
