package httpapi

import (
	"temquadra/server/internal/account"
	"temquadra/server/internal/booking"
	"temquadra/server/internal/checkout"
	"temquadra/server/internal/class"
	"temquadra/server/internal/dashboard"
	"temquadra/server/internal/identity"
	"temquadra/server/internal/notification"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/payout"
	"temquadra/server/internal/plan"
	"temquadra/server/internal/privacy"
	"temquadra/server/internal/reminder"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/search"
	"temquadra/server/internal/settlement"
	"temquadra/server/internal/subscription"
	"temquadra/server/internal/support"
	"temquadra/server/internal/venue"
	"temquadra/server/internal/venueadmin"
)

// Services holds the domain services.
type Services struct {
	Accounts      *account.Service
	Bookings      *booking.Service
	Checkout      *checkout.Service
	Classes       *class.Service
	Identities    *identity.Service
	Dashboard     *dashboard.Service
	Notifications *notification.Service
	Payments      *payment.Service
	Payouts       *payout.Service
	Plans         *plan.Service
	Privacy       *privacy.Service
	Reminders     *reminder.Service
	Schedule      *schedule.Service
	Search        *search.Service
	Settlement    *settlement.Service
	Subscriptions *subscription.Service
	Support       *support.Service
	VenueAdmin    *venueadmin.Service
	Venues        *venue.Service
}
