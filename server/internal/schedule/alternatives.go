package schedule

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

const maxAlternativesPerGroup = 2

// Alternative is a free range offered in place of a taken one. It is the SlotAlternative schema of openapi.yaml.
type Alternative struct {
	CourtID    uuid.UUID      `json:"courtId"`
	CourtName  string         `json:"courtName"`
	Date       timerange.Date `json:"date"`
	Start      time.Time      `json:"start"`
	End        time.Time      `json:"end"`
	TotalCents int            `json:"totalCents"`
}

// ListAlternatives returns the same hours on the venue's other courts of that sport, then the
// closest hours of the same length on the same court and date.
func (s *Service) ListAlternatives(ctx context.Context, court venue.Court, takenRun Run) ([]Alternative, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	var venueCourts []venue.Court
	if err := db.InnerJoins("Venue").Order("courts.id").Find(&venueCourts, "venue_id = ?", court.VenueID).Error; err != nil {
		return nil, err
	}
	window := GetDatesWindow(takenRun.Date, takenRun.Date, court.Venue.Location())
	occupanciesByCourt, err := s.ListOccupanciesByCourt(db, venueCourts, window)
	if err != nil {
		return nil, err
	}

	takenPeriod := takenRun.Period()
	otherCourts, otherHours := []Alternative{}, []Alternative{}
	for _, candidate := range venueCourts {
		slots := BuildSlots(candidate, takenRun.Date, occupanciesByCourt[candidate.ID], now)
		for _, run := range ListFreeRuns(takenRun.Date, slots, len(takenRun.Slots)) {
			if candidate.ID == court.ID {
				otherHours = append(otherHours, newAlternative(candidate, run))
			} else if run.Period().Equal(takenPeriod) && hasCommonSport(candidate, court) {
				otherCourts = append(otherCourts, newAlternative(candidate, run))
			}
		}
	}
	slices.SortStableFunc(otherHours, func(a, b Alternative) int {
		return cmp.Compare(a.Start.Sub(takenPeriod.Start).Abs(), b.Start.Sub(takenPeriod.Start).Abs())
	})
	return append(limitGroup(otherCourts), limitGroup(otherHours)...), nil
}

func newAlternative(court venue.Court, run Run) Alternative {
	return Alternative{
		CourtID: court.ID, CourtName: court.Name, Date: run.Date,
		Start: run.Period().Start, End: run.Period().End, TotalCents: run.TotalCents(),
	}
}

func hasCommonSport(first, second venue.Court) bool {
	return slices.ContainsFunc(first.Sports, func(sport string) bool { return slices.Contains(second.Sports, sport) })
}

func limitGroup(alternatives []Alternative) []Alternative {
	return alternatives[:min(len(alternatives), maxAlternativesPerGroup)]
}
