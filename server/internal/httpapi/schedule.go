package httpapi

import (
	"cmp"
	"context"

	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/venueadmin"
)

func (s *Server) GetSchedule(ctx context.Context, request openapi.GetScheduleRequestObject) (openapi.GetScheduleResponseObject, error) {
	schedules, err := s.VenueAdmin.GetSchedule(ctx, getUserID(ctx), venueadmin.ScheduleRequest{
		VenueID:   request.ID,
		CourtID:   request.Params.CourtID,
		FirstDate: request.Params.Date,
		DayCount:  cmp.Or(getValue(request.Params.DayCount), 1),
	})
	if err != nil {
		return nil, err
	}
	return openapi.GetSchedule200JSONResponse{Courts: convertAll(schedules, toCourtSchedule)}, nil
}

func toCourtSchedule(source venueadmin.CourtSchedule) openapi.CourtSchedule {
	return openapi.CourtSchedule{Court: toCourtSummary(source.Court), Days: convertAll(source.Days, toScheduleDay)}
}

func toScheduleDay(day venueadmin.Day) openapi.ScheduleDay {
	return openapi.ScheduleDay{
		Date:      day.Date,
		Start:     day.Period.Start,
		End:       day.Period.End,
		OpenSlots: convertAll(day.OpenSlots, func(slot schedule.Slot) openapi.Period { return openapi.Period{Start: slot.Start, End: slot.End} }),
		Entries:   day.Entries,
	}
}
