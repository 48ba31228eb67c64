package venueadmin

import (
	"errors"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/class"
	"temquadra/server/internal/database"
	"temquadra/server/internal/schedule"
)

// Entry is an occupancy with what its owner sees of it. It is the ScheduleEntry schema of openapi.yaml.
type Entry struct {
	schedule.Occupancy
	EntryLabel
	*EntryPayment
	*EntryClass
}

// getConfirmationID returns the ID by which the owner confirms a conflict. Each paid date of a plan has
// its own, so that a date paid after the warning is not refunded unseen.
func (e Entry) getConfirmationID() uuid.UUID {
	if e.EntryPayment != nil {
		return e.BookingID
	}
	return e.SourceID
}

// EntryLabel says who or what takes the court.
type EntryLabel struct {
	Name     string `json:"name,omitempty"`
	Phone    string `json:"phone,omitempty"`
	IsWeekly bool   `json:"isWeekly,omitempty"`
	Reason   string `json:"reason,omitempty"`
}

// EntryPayment is the money of an entry that was paid in the app.
type EntryPayment struct {
	BookingID       uuid.UUID `json:"bookingId"`
	PaidCents       int       `json:"paidCents"`
	BalanceCents    int       `json:"balanceCents"`
	PaidOnSiteCents int       `json:"paidOnSiteCents"`
}

// EntryClass is the sport and the seats of an entry that is a class.
type EntryClass struct {
	Sport         string `json:"sport"`
	EnrolledCount int    `json:"enrolledCount"`
	Capacity      int    `json:"capacity"`
}

type bookingSource struct {
	EntryPayment
	PlayerName    string
	MonthlyPlanID *uuid.UUID
}

type planSource struct {
	ID         uuid.UUID
	PlayerName string
}

// entrySources holds the rows behind some occupancies, by source ID.
type entrySources struct {
	bookings  map[uuid.UUID]bookingSource
	plans     map[uuid.UUID]planSource
	blocks    map[uuid.UUID]schedule.Block
	customers map[uuid.UUID]CustomerBooking
	classes   map[uuid.UUID]*class.Class
}

// loadEntrySources runs a fixed number of queries for each kind of occupancy.
func (s *Service) loadEntrySources(db *gorm.DB, occupancies []schedule.Occupancy) (entrySources, error) {
	idsByKind := map[schedule.Kind][]uuid.UUID{}
	for _, occupancy := range schedule.KeepFirstPerSource(occupancies) {
		idsByKind[occupancy.Kind] = append(idsByKind[occupancy.Kind], occupancy.SourceID)
	}

	bookingQuery := db.Table("bookings").Joins("JOIN users ON users.id = player_id").
		Select("bookings.id AS booking_id, paid_cents, balance_cents, paid_on_site_cents, monthly_plan_id, users.name AS player_name")
	bookings, bookingErr := findByIDs(bookingQuery, "bookings.id", idsByKind[schedule.KindBooking],
		func(row bookingSource) uuid.UUID { return row.BookingID })
	planQuery := db.Table("subscriptions").Joins("JOIN users ON users.id = player_id").Select("subscriptions.id, users.name AS player_name")
	plans, planErr := findByIDs(planQuery, "subscriptions.id", idsByKind[schedule.KindPlan],
		func(row planSource) uuid.UUID { return row.ID })
	blocks, blockErr := findByIDs(db, "id", idsByKind[schedule.KindBlock],
		func(row schedule.Block) uuid.UUID { return row.ID })
	customers, customerErr := findByIDs(db, "id", idsByKind[schedule.KindCustomer],
		func(row CustomerBooking) uuid.UUID { return row.ID })
	classes, classErr := s.Classes.FindByIDs(db, idsByKind[schedule.KindClass])
	return entrySources{bookings: bookings, plans: plans, blocks: blocks, customers: customers, classes: classes},
		errors.Join(bookingErr, planErr, blockErr, customerErr, classErr)
}

func findByIDs[Row any](query *gorm.DB, idColumn string, ids []uuid.UUID, getID func(Row) uuid.UUID) (map[uuid.UUID]Row, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	var rows []Row
	err := query.Where(idColumn+" = ANY(?)", database.UUIDArray(ids)).Find(&rows).Error
	rowsByID := make(map[uuid.UUID]Row, len(rows))
	for _, row := range rows {
		rowsByID[getID(row)] = row
	}
	return rowsByID, err
}

// buildEntries labels the occupancies of one court. The daily rows of a long block become one entry.
func (sources entrySources) buildEntries(occupancies []schedule.Occupancy) []Entry {
	var entries []Entry
	for _, occupancy := range occupancies {
		entry := sources.buildEntry(occupancy)
		isRepeat := slices.ContainsFunc(entries, func(other Entry) bool {
			return other.SourceID == entry.SourceID && other.Start.Equal(entry.Start)
		})
		if !isRepeat {
			entries = append(entries, entry)
		}
	}
	return entries
}

func (sources entrySources) buildEntry(occupancy schedule.Occupancy) Entry {
	entry := Entry{Occupancy: occupancy}
	if source, isBooking := sources.bookings[occupancy.SourceID]; isBooking {
		entry.Name, entry.EntryPayment = source.PlayerName, &source.EntryPayment
		if source.MonthlyPlanID != nil {
			entry.Kind, entry.SourceID = schedule.KindPlan, *source.MonthlyPlanID
		}
	}
	if source, isPlan := sources.plans[occupancy.SourceID]; isPlan && occupancy.ExpiresAt == nil {
		entry.Name = source.PlayerName
	}
	if block, isBlock := sources.blocks[occupancy.SourceID]; isBlock {
		location := occupancy.Start.Location()
		entry.Reason, entry.Start, entry.End = block.Reason, block.StartsAt.In(location), block.EndsAt.In(location)
	}
	if customer, isCustomer := sources.customers[occupancy.SourceID]; isCustomer {
		entry.EntryLabel = EntryLabel{Name: customer.Name, Phone: customer.Phone, IsWeekly: customer.IsWeekly}
	}
	if source, isClass := sources.classes[occupancy.SourceID]; isClass {
		entry.Name = source.Teacher.Name
		entry.EntryClass = &EntryClass{Sport: source.Sport, EnrolledCount: source.EnrolledCount, Capacity: source.Capacity}
	}
	return entry
}

// listEntries labels the occupancies of one court.
func (s *Service) listEntries(db *gorm.DB, occupancies []schedule.Occupancy) ([]Entry, error) {
	sources, err := s.loadEntrySources(db, occupancies)
	return sources.buildEntries(occupancies), err
}

// newConflictError lists the entries that refuse a range. isConfirmable says that the owner may confirm them.
func newConflictError(code string, conflicts []Entry, isConfirmable bool) error {
	return apperror.New(apperror.Conflict, code, "the range overlaps %d reservations", len(conflicts)).
		With("conflicts", conflicts).With("isConfirmable", isConfirmable)
}
