package venueadmin

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

// ScheduleRequest selects DayCount dates from FirstDate, on one court or on all of a venue's.
type ScheduleRequest struct {
	VenueID   uuid.UUID
	CourtID   *uuid.UUID
	FirstDate timerange.Date
	DayCount  int
}

// CourtSchedule is one court on consecutive dates.
type CourtSchedule struct {
	Court venue.Court
	Days  []Day
}

// Day is one court on one date.
type Day struct {
	Date      timerange.Date
	Period    timerange.Range
	OpenSlots []schedule.Slot
	Entries   []Entry
}

// GetSchedule returns the open hours and entries of courts of ownerID, oldest court first.
func (s *Service) GetSchedule(ctx context.Context, ownerID uuid.UUID, request ScheduleRequest) ([]CourtSchedule, error) {
	db := s.DB.WithContext(ctx)
	ownedVenue, err := venue.FindOwnedVenue(db.Scopes(venue.PreloadCourts), ownerID, request.VenueID)
	if err != nil {
		return nil, err
	}
	courts, err := selectCourts(&ownedVenue, request.CourtID)
	if err != nil {
		return nil, err
	}

	lastDate := request.FirstDate.AddDays(request.DayCount - 1)
	window := schedule.GetDatesWindow(request.FirstDate, lastDate, ownedVenue.Location())
	occupanciesByCourt, err := s.Schedule.ListOccupanciesByCourt(db, courts, window)
	if err != nil {
		return nil, err
	}
	var allOccupancies []schedule.Occupancy
	for _, occupancies := range occupanciesByCourt {
		allOccupancies = append(allOccupancies, occupancies...)
	}
	sources, err := s.loadEntrySources(db, allOccupancies)
	if err != nil {
		return nil, err
	}

	schedules := make([]CourtSchedule, len(courts))
	for index, court := range courts {
		schedules[index].Court = court
		entries := sources.buildEntries(occupanciesByCourt[court.ID])
		for date := request.FirstDate; !date.After(lastDate); date = date.AddDays(1) {
			schedules[index].Days = append(schedules[index].Days, buildDay(court, date, entries))
		}
	}
	return schedules, nil
}

// selectCourts returns the court of courtID, or all courts if it is nil, each with its Venue.
func selectCourts(ownedVenue *venue.Venue, courtID *uuid.UUID) ([]venue.Court, error) {
	var courts []venue.Court
	for _, court := range ownedVenue.Courts {
		if courtID == nil || court.ID == *courtID {
			court.Venue = ownedVenue
			courts = append(courts, court)
		}
	}
	if courtID != nil && len(courts) == 0 {
		return nil, apperror.NewNotFound("court")
	}
	return courts, nil
}

func buildDay(court venue.Court, date timerange.Date, entries []Entry) Day {
	period := getDayPeriod(court, date)
	return Day{
		Date:      date,
		Period:    period,
		OpenSlots: schedule.ListOpenSlots(court, date),
		Entries:   slices.DeleteFunc(append([]Entry{}, entries...), func(entry Entry) bool { return !entry.Period().Overlaps(period) }),
	}
}

// getDayPeriod returns the time that belongs to date. Slots after midnight belong to the day that opened.
func getDayPeriod(court venue.Court, date timerange.Date) timerange.Range {
	location := court.Venue.Location()
	previousDate := date.AddDays(-1)
	return timerange.Range{
		Start: previousDate.At(getDayEndMinute(court, previousDate), location),
		End:   date.At(getDayEndMinute(court, date), location),
	}
}

func getDayEndMinute(court venue.Court, date timerange.Date) int {
	endMinute := timerange.MinutesPerDay
	for _, hour := range court.ListOpenHours(date.Weekday()) {
		endMinute = max(endMinute, hour.StartMinute+timerange.MinutesPerHour)
	}
	return endMinute
}
