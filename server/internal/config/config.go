// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"
	"net/netip"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretLength             = 32
	minSecretDistinctCharacters = 10
)

// Config holds every setting of the server.
type Config struct {
	// Host is the address to listen on. Empty means every interface.
	Host string `env:"HOST"`
	Port int    `env:"PORT" envDefault:"8080"`
	// PublicURL is the address at which phones reach this server, without a trailing slash.
	PublicURL      string         `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	SessionSecret  string         `env:"SESSION_SECRET,notEmpty"`
	// RequestsPerSecond is the sustained rate that one user may send to one instance.
	RequestsPerSecond int `env:"REQUESTS_PER_SECOND" envDefault:"25"`

	DatabaseURL            string `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`

	SMTPURL  string `env:"SMTP_URL,notEmpty"`
	MailFrom string `env:"MAIL_FROM,notEmpty"`
	// ContactEmail receives support requests, and is the contact of the terms and the privacy notice.
	ContactEmail string `env:"CONTACT_EMAIL,notEmpty"`

	S3       S3       `envPrefix:"S3_"`
	Payments Payments `envPrefix:"PAYMENTS_"`
	// SignInProviders are numbered from 0: OIDC_0_ID, OIDC_0_LABEL, and so on.
	SignInProviders []SignInProvider `envPrefix:"OIDC_"`
}

// SignInProvider holds the client registered at an OpenID Connect provider.
type SignInProvider struct {
	// ID is part of the callback URL. "apple" and "google" select those providers' own rules.
	ID           string `env:"ID,notEmpty"`
	Label        string `env:"LABEL,notEmpty"`
	Issuer       string `env:"ISSUER,notEmpty"`
	ClientID     string `env:"CLIENT_ID,notEmpty"`
	ClientSecret string `env:"CLIENT_SECRET"`
	// Apple takes these instead of ClientSecret. PrivateKey is the content of the .p8 file.
	TeamID     string `env:"TEAM_ID"`
	KeyID      string `env:"KEY_ID"`
	PrivateKey string `env:"PRIVATE_KEY"`
}

// S3 locates the bucket that holds the photos.
type S3 struct {
	Endpoint        string `env:"ENDPOINT"`
	Region          string `env:"REGION,notEmpty"`
	Bucket          string `env:"BUCKET,notEmpty"`
	AccessKeyID     string `env:"ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY,notEmpty"`
}

// Payments holds the account at the payment partner.
type Payments struct {
	BaseURL             string `env:"BASE_URL" envDefault:"https://api.pagar.me/core/v5"`
	PaymentLinkBaseURL  string `env:"LINK_BASE_URL" envDefault:"https://api.pagar.me/core/v5"`
	SecretKey           string `env:"SECRET_KEY,notEmpty"`
	WebhookUsername     string `env:"WEBHOOK_USERNAME,notEmpty"`
	WebhookPassword     string `env:"WEBHOOK_PASSWORD,notEmpty"`
	GooglePayMerchantID string `env:"GOOGLE_PAY_MERCHANT_ID"`
	ApplePayMerchantID  string `env:"APPLE_PAY_MERCHANT_ID"`
	// ReadsPerMinute, if set, replaces the limit that the partner documents for one account.
	ReadsPerMinute int `env:"READS_PER_MINUTE"`
}

// Load reads the settings from environment, and refuses a missing setting or a weak secret.
func Load(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if err := checkSecret("SESSION_SECRET", settings.SessionSecret); err != nil {
		return Config{}, err
	}
	if err := checkSecret("PAYMENTS_WEBHOOK_PASSWORD", settings.Payments.WebhookPassword); err != nil {
		return Config{}, err
	}
	return settings, nil
}

func checkSecret(name, secret string) error {
	distinctCharacters := map[rune]bool{}
	for _, character := range secret {
		distinctCharacters[character] = true
	}
	if len(secret) < minSecretLength || len(distinctCharacters) < minSecretDistinctCharacters {
		return fmt.Errorf("%s must be at least %d random characters; generate it with `openssl rand -hex 32`",
			name, minSecretLength)
	}
	return nil
}
