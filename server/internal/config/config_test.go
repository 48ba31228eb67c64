package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/internal/config"
)

const strongSecret = "4f9c1b7e0a6d3852f1e8c7b4a09d6e35"

func newEnvironment() map[string]string {
	return map[string]string{
		"PUBLIC_URL": "https://api.example.com", "SESSION_SECRET": strongSecret, "DATABASE_URL": "postgres://db/temquadra",
		"SMTP_URL": "smtps://mail.example.com", "MAIL_FROM": "ola@example.com", "CONTACT_EMAIL": "ajuda@example.com",
		"S3_REGION": "sa-east-1", "S3_BUCKET": "photos", "S3_ACCESS_KEY_ID": "id", "S3_SECRET_ACCESS_KEY": "key",
		"PAYMENTS_SECRET_KEY": "sk", "PAYMENTS_WEBHOOK_USERNAME": "partner", "PAYMENTS_WEBHOOK_PASSWORD": strongSecret,
	}
}

func TestRequiredSettingsAreEnough(t *testing.T) {
	settings, err := config.Load(newEnvironment())

	require.NoError(t, err)
	assert.Equal(t, 8080, settings.Port)
}

func TestMissingSettingIsNamed(t *testing.T) {
	for name := range newEnvironment() {
		environment := newEnvironment()
		delete(environment, name)

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestWeakSecretIsRefused(t *testing.T) {
	for _, secret := range []string{"short", strings.Repeat("changeme", 8)} {
		environment := newEnvironment()
		environment["SESSION_SECRET"] = secret

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, "SESSION_SECRET")
	}
}

func TestSignInProvidersAreNumberedFromZero(t *testing.T) {
	environment := newEnvironment()
	for _, name := range []string{"ID", "LABEL", "ISSUER", "CLIENT_ID"} {
		environment["OIDC_0_"+name], environment["OIDC_1_"+name] = "apple", "google"
	}

	settings, err := config.Load(environment)

	require.NoError(t, err)
	require.Len(t, settings.SignInProviders, 2)
	assert.Equal(t, "google", settings.SignInProviders[1].ID)
}
