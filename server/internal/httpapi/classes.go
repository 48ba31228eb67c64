package httpapi

import (
	"context"
	"time"

	"temquadra/server/internal/class"
	"temquadra/server/internal/geocode"
	"temquadra/server/internal/httpapi/openapi"
)

func (s *Server) SearchClasses(ctx context.Context, request openapi.SearchClassesRequestObject) (openapi.SearchClassesResponseObject, error) {
	center := geocode.Point{Lat: request.Params.Lat, Lng: request.Params.Lng}
	page, err := s.Classes.SearchClasses(ctx, class.Query{
		Center:   center,
		RadiusKm: getValue(request.Params.RadiusKm),
		Sport:    string(getValue(request.Params.Sport)),
		Cursor:   getValue(request.Params.Cursor),
	})
	if err != nil {
		return nil, err
	}
	items := convertAll(page.Rows, func(match *class.Class) openapi.ClassGroup {
		item := s.toClassGroup(match)
		item.DistanceKm = new(geocode.CalculateDistanceKm(center, geocode.Point{Lat: item.Venue.Lat, Lng: item.Venue.Lng}))
		return item
	})
	return openapi.SearchClasses200JSONResponse{Items: items, NextCursor: omitZero(page.NextCursor)}, nil
}

func (s *Server) ListVenueClasses(ctx context.Context, request openapi.ListVenueClassesRequestObject) (openapi.ListVenueClassesResponseObject, error) {
	classes, err := s.Classes.ListVenueClasses(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ListVenueClasses200JSONResponse(convertAll(classes, s.toClassGroup)), nil
}

func (s *Server) GetClass(ctx context.Context, request openapi.GetClassRequestObject) (openapi.GetClassResponseObject, error) {
	detail, err := s.Classes.GetDetail(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetClass200JSONResponse{
		ClassGroup:   s.toClassGroup(&detail.Class),
		NextSessions: convertAll(detail.Class.ListNextSessions(s.Clock.Now()), toClassSession),
		IsOwnVenue:   detail.Class.Court.Venue.OwnerID == getUserID(ctx),
		IsOnSale:     detail.Class.IsOnSale(),
		Enrollment:   s.toEnrollmentReference(detail.Paid),
		Trial:        s.toEnrollmentReference(detail.Trial),
	}, nil
}

func (s *Server) CreateClass(ctx context.Context, request openapi.CreateClassRequestObject) (openapi.CreateClassResponseObject, error) {
	newClass, err := s.Classes.CreateClass(ctx, getUserID(ctx), request.ID, getValue(request.Params.IdempotencyKey), newClassDetails(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateClass201JSONResponse(s.toClassGroup(&newClass)), nil
}

func (s *Server) UpdateClass(ctx context.Context, request openapi.UpdateClassRequestObject) (openapi.UpdateClassResponseObject, error) {
	updatedClass, err := s.Classes.UpdateClass(ctx, getUserID(ctx), request.ID, newClassDetails(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateClass200JSONResponse(s.toClassGroup(&updatedClass)), nil
}

func (s *Server) EndClass(ctx context.Context, request openapi.EndClassRequestObject) (openapi.EndClassResponseObject, error) {
	endedClass, err := s.Classes.EndClass(ctx, getUserID(ctx), request.ID, request.Body.ExpectedRefundCents)
	if err != nil {
		return nil, err
	}
	return openapi.EndClass200JSONResponse(s.toClassGroup(&endedClass)), nil
}

func (s *Server) GetClassRoster(ctx context.Context, request openapi.GetClassRosterRequestObject) (openapi.GetClassRosterResponseObject, error) {
	roster, err := s.Classes.GetRoster(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetClassRoster200JSONResponse{
		ClassGroup:     s.toClassGroup(&roster.Class),
		Entries:        convertAll(roster.Enrollments, s.toRosterEntry),
		EndRefundCents: roster.EndRefundCents,
	}, nil
}

func newClassDetails(input *openapi.ClassInput) class.Details {
	return class.Details{
		CourtID:           input.CourtID,
		TeacherID:         input.TeacherID,
		Sport:             string(input.Sport),
		Level:             string(input.Level),
		Weekday:           time.Weekday(input.Weekday),
		StartTime:         input.Time,
		DurationMinutes:   input.DurationMin,
		Capacity:          input.Capacity,
		MonthlyPriceCents: input.MonthlyPriceCents,
		IsTrialOffered:    input.TrialOffered,
		PhotoIndex:        getValue(input.PhotoIndex),
	}
}

// toClassGroup needs a class with its details.
func (s *Server) toClassGroup(source *class.Class) openapi.ClassGroup {
	classVenue, photoIndex := *source.Court.Venue, source.FindPhotoIndex()
	// A venue's summary shows its first photo.
	classVenue.PhotoIDs = classVenue.PhotoIDs[photoIndex:]
	return openapi.ClassGroup{
		ID:                source.ID,
		VenueID:           source.VenueID,
		CourtID:           source.CourtID,
		TeacherID:         source.TeacherID,
		Sport:             openapi.Sport(source.Sport),
		Level:             openapi.ClassLevel(source.Level),
		Weekday:           int(source.Weekday),
		Time:              source.StartTime,
		DurationMin:       source.DurationMinutes,
		Capacity:          source.Capacity,
		EnrolledCount:     source.EnrolledCount,
		MonthlyPriceCents: source.MonthlyPriceCents,
		TrialOffered:      source.IsTrialOffered,
		PhotoIndex:        photoIndex,
		IsEnded:           source.EndedAt != nil,
		Teacher:           toTeacher(source.Teacher),
		Venue:             s.toVenueSummary(&classVenue),
		Court:             toCourtSummary(source.Court),
	}
}

func toClassSession(source class.Session) openapi.ClassSession {
	return openapi.ClassSession{Date: source.Date, Start: source.Start, End: source.End}
}

func (s *Server) toRosterEntry(source class.Enrollment) openapi.RosterEntry {
	return openapi.RosterEntry{
		EnrollmentID: source.ID,
		Kind:         openapi.EnrollmentKind(source.Kind),
		Status:       openapi.EnrollmentStatus(source.GetStatusAt(s.Clock.Now())),
		Date:         source.GetDate(),
		PlayerName:   source.Player.Name,
		PlayerPhone:  source.Player.Phone,
	}
}
