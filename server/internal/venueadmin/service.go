// Package venueadmin has the owner's actions that affect players' commitments.
package venueadmin

import (
	"gorm.io/gorm"

	"temquadra/server/internal/booking"
	"temquadra/server/internal/class"
	"temquadra/server/internal/clock"
	"temquadra/server/internal/notification"
	"temquadra/server/internal/plan"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/venue"
)

// Service runs the owner's actions.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Venues        *venue.Service
	Schedule      *schedule.Service
	Bookings      *booking.Service
	Classes       *class.Service
	Plans         *plan.Service
	Notifications *notification.Service
}
