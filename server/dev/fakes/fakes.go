// Package fakes starts the stand-ins for every external service, and the settings that point at them.
package fakes

import (
	"temquadra/server/dev/fakeclock"
	"temquadra/server/dev/fakemail"
	"temquadra/server/dev/fakeoidc"
	"temquadra/server/dev/fakepartner"
	"temquadra/server/dev/fakestore"
	"temquadra/server/internal/config"
)

// Credentials that only servers on these fakes accept.
const (
	WebhookUsername = "fake-partner"
	WebhookPassword = "development-only-webhook-password-0123456789"
	sessionSecret   = "development-only-session-secret-0123456789"
)

// ContactEmail receives the support requests.
const ContactEmail = "ajuda@temquadra.test"

// Services holds the running fakes.
type Services struct {
	Clock   *fakeclock.Clock
	Mail    *fakemail.Server
	Partner *fakepartner.Server
	Store   *fakestore.Server
	Apple   *fakeoidc.Server
	Google  *fakeoidc.Server
}

// Start starts the fakes on loopback. With an empty stateDirectory their state lives in memory.
func Start(clock *fakeclock.Clock, stateDirectory string) (services *Services, err error) {
	services = &Services{Clock: clock}
	if services.Mail, err = fakemail.Start(); err != nil {
		return nil, err
	}
	if services.Store, err = fakestore.Start(stateDirectory); err != nil {
		return nil, err
	}
	if services.Partner, err = fakepartner.Start(fakepartner.Options{StateDirectory: stateDirectory, Now: clock.Now}); err != nil {
		return nil, err
	}
	if services.Apple, err = fakeoidc.Start(fakeoidc.AppleID, clock.Now); err != nil {
		return nil, err
	}
	if services.Google, err = fakeoidc.Start(fakeoidc.GoogleID, clock.Now); err != nil {
		return nil, err
	}
	return services, nil
}

// NewConfig returns the settings of a server at publicURL that uses the fakes.
func (s *Services) NewConfig(databaseURL, publicURL string) config.Config {
	partner := s.Partner.Config()
	return config.Config{
		PublicURL:              publicURL,
		SessionSecret:          sessionSecret,
		RequestsPerSecond:      1_000_000, // Tests and benchmarks send requests as fast as they are answered.
		DatabaseURL:            databaseURL,
		DatabaseMaxConnections: 16,
		SMTPURL:                s.Mail.URL(),
		MailFrom:               "Temquadra <ola@temquadra.test>",
		ContactEmail:           ContactEmail,
		SignInProviders:        []config.SignInProvider{s.Apple.Config(), s.Google.Config()},
		S3:                     config.S3(s.Store.Config()),
		Payments: config.Payments{
			BaseURL:             partner.BaseURL,
			PaymentLinkBaseURL:  partner.PaymentLinkBaseURL,
			SecretKey:           partner.SecretKey,
			WebhookUsername:     WebhookUsername,
			WebhookPassword:     WebhookPassword,
			GooglePayMerchantID: partner.GooglePayMerchantID,
			ApplePayMerchantID:  partner.ApplePayMerchantID,
			ReadsPerMinute:      partner.ReadsPerMinute,
		},
	}
}

// SendWebhooksTo has the fake partner deliver its events to the server at publicURL.
func (s *Services) SendWebhooksTo(publicURL string) {
	s.Partner.SetWebhook(publicURL+"/webhooks/payments", WebhookUsername, WebhookPassword)
}

// Close stops the fakes.
func (s *Services) Close() {
	s.Google.Close()
	s.Apple.Close()
	s.Partner.Close()
	s.Store.Close()
	s.Mail.Close()
}
