package httpapi

import (
	"temquadra/server/internal/account"
	"temquadra/server/internal/booking"
	"temquadra/server/internal/checkout"
	"temquadra/server/internal/notification"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/payout"
	"temquadra/server/internal/plan"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/search"
	"temquadra/server/internal/settlement"
	"temquadra/server/internal/subscription"
	"temquadra/server/internal/venue"
	"temquadra/server/internal/venueadmin"
)

// Services holds the domain services.
type Services struct {
	Accounts      *account.Service
	Bookings      *booking.Service
	Checkout      *checkout.Service
	Notifications *notification.Service
	Payments      *payment.Service
	Payouts       *payout.Service
	Plans         *plan.Service
	Schedule      *schedule.Service
	Search        *search.Service
	Settlement    *settlement.Service
	Subscriptions *subscription.Service
	VenueAdmin    *venueadmin.Service
	Venues        *venue.Service
}
