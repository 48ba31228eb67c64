package app

import (
	"log/slog"

	"gorm.io/gorm"

	"temquadra/server/internal/account"
	"temquadra/server/internal/booking"
	"temquadra/server/internal/checkout"
	"temquadra/server/internal/class"
	"temquadra/server/internal/clock"
	"temquadra/server/internal/config"
	"temquadra/server/internal/dashboard"
	"temquadra/server/internal/httpapi"
	"temquadra/server/internal/identity"
	"temquadra/server/internal/mail"
	"temquadra/server/internal/notification"
	"temquadra/server/internal/objectstore"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/payment/pagarme"
	"temquadra/server/internal/payout"
	"temquadra/server/internal/plan"
	"temquadra/server/internal/privacy"
	"temquadra/server/internal/realtime"
	"temquadra/server/internal/reminder"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/search"
	"temquadra/server/internal/settlement"
	"temquadra/server/internal/subscription"
	"temquadra/server/internal/support"
	"temquadra/server/internal/venue"
	"temquadra/server/internal/venueadmin"
)

// newServices builds the services in dependency order.
func newServices(settings config.Config, db *gorm.DB, serverClock clock.Clock, live *realtime.Publisher, logger *slog.Logger) (httpapi.Services, error) {
	mailSender, err := mail.NewSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return httpapi.Services{}, err
	}
	signInProviders, err := identity.NewProviders(settings.SignInProviders, settings.PublicURL, serverClock)
	if err != nil {
		return httpapi.Services{}, err
	}
	tokenCipher, err := identity.NewTokenCipher(settings.SessionSecret)
	if err != nil {
		return httpapi.Services{}, err
	}
	photoStore := objectstore.New(objectstore.Config(settings.S3))
	gateway := pagarme.NewClient(pagarme.Config{
		BaseURL:             settings.Payments.BaseURL,
		PaymentLinkBaseURL:  settings.Payments.PaymentLinkBaseURL,
		SecretKey:           settings.Payments.SecretKey,
		GooglePayMerchantID: settings.Payments.GooglePayMerchantID,
		ApplePayMerchantID:  settings.Payments.ApplePayMerchantID,
		ReadsPerMinute:      settings.Payments.ReadsPerMinute,
	})

	var s httpapi.Services
	s.Accounts = &account.Service{DB: db, Clock: serverClock, Mail: mailSender, SessionSecret: []byte(settings.SessionSecret)}
	s.Identities = &identity.Service{
		DB: db, Clock: serverClock, Logger: logger, Accounts: s.Accounts, Providers: signInProviders, TokenCipher: tokenCipher,
	}
	s.Support = &support.Service{DB: db, Clock: serverClock, Mail: mailSender, ContactEmail: settings.ContactEmail}
	s.Privacy = &privacy.Service{DB: db, Clock: serverClock, Gateway: gateway}
	s.Payments = &payment.Service{DB: db, Clock: serverClock, Gateway: gateway, Logger: logger}
	s.Notifications = &notification.Service{DB: db, Clock: serverClock, Mail: mailSender, Live: live}
	s.Payouts = &payout.Service{DB: db, Clock: serverClock, Gateway: gateway, Live: live}
	s.Venues = &venue.Service{DB: db, Photos: photoStore, Live: live}
	s.Schedule = &schedule.Service{DB: db, Clock: serverClock, Venues: s.Venues}
	s.Checkout = &checkout.Service{DB: db, Clock: serverClock, Payments: s.Payments}
	s.Bookings = &booking.Service{
		DB: db, Clock: serverClock, Schedule: s.Schedule, Checkout: s.Checkout, Payments: s.Payments,
		Notifications: s.Notifications, Live: live,
	}
	s.Reminders = &reminder.Service{DB: db, Clock: serverClock, Notifications: s.Notifications}
	s.Subscriptions = &subscription.Service{
		DB: db, Clock: serverClock, Checkout: s.Checkout, Payments: s.Payments, Notifications: s.Notifications, Live: live,
		Products: map[payment.SubjectKind]subscription.Product{},
	}
	s.Search = &search.Service{DB: db, Clock: serverClock, Schedule: s.Schedule}
	s.Plans = &plan.Service{
		DB: db, Clock: serverClock, Schedule: s.Schedule, Checkout: s.Checkout, Bookings: s.Bookings, Subscriptions: s.Subscriptions,
	}
	s.Subscriptions.Products[subscription.KindPlan] = s.Plans
	s.Bookings.ReplacePlanHolds = s.Plans.ReplaceOverlappingHolds
	s.Classes = &class.Service{
		DB: db, Clock: serverClock, Schedule: s.Schedule, Checkout: s.Checkout, Payments: s.Payments,
		Notifications: s.Notifications, Subscriptions: s.Subscriptions, Live: live,
	}
	s.Subscriptions.Products[subscription.KindEnrollment] = s.Classes
	s.Dashboard = &dashboard.Service{DB: db, Clock: serverClock}
	s.Settlement = &settlement.Service{
		DB: db, Clock: serverClock, Gateway: gateway, Payments: s.Payments, Live: live,
		Payouts: s.Payouts, Notifications: s.Notifications,
		Subjects: map[payment.SubjectKind]payment.Subject{
			booking.SubjectKind:         s.Bookings,
			subscription.KindPlan:       s.Subscriptions,
			subscription.KindEnrollment: s.Subscriptions,
		},
	}
	s.VenueAdmin = &venueadmin.Service{
		DB: db, Clock: serverClock, Venues: s.Venues, Schedule: s.Schedule, Bookings: s.Bookings, Notifications: s.Notifications,
		Plans:   s.Plans,
		Classes: s.Classes,
	}
	return s, nil
}
