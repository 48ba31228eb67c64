package httpapi

import (
	"context"

	"temquadra/server/internal/class"
	"temquadra/server/internal/httpapi/openapi"
)

func (s *Server) ListTeachers(ctx context.Context, request openapi.ListTeachersRequestObject) (openapi.ListTeachersResponseObject, error) {
	teachers, err := s.Classes.ListTeachers(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ListTeachers200JSONResponse(convertAll(teachers, toTeacher)), nil
}

func (s *Server) CreateTeacher(ctx context.Context, request openapi.CreateTeacherRequestObject) (openapi.CreateTeacherResponseObject, error) {
	teacher, err := s.Classes.CreateTeacher(ctx, getUserID(ctx), request.ID, getValue(request.Params.IdempotencyKey), newTeacherProfile(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateTeacher201JSONResponse(toTeacher(teacher)), nil
}

func (s *Server) UpdateTeacher(ctx context.Context, request openapi.UpdateTeacherRequestObject) (openapi.UpdateTeacherResponseObject, error) {
	teacher, err := s.Classes.UpdateTeacher(ctx, getUserID(ctx), request.ID, newTeacherProfile(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateTeacher200JSONResponse(toTeacher(teacher)), nil
}

func (s *Server) DeleteTeacher(ctx context.Context, request openapi.DeleteTeacherRequestObject) (openapi.DeleteTeacherResponseObject, error) {
	return openapi.DeleteTeacher204Response{}, s.Classes.DeleteTeacher(ctx, getUserID(ctx), request.ID)
}

func newTeacherProfile(input *openapi.TeacherInput) class.TeacherProfile {
	return class.TeacherProfile{Name: input.Name, Sports: convertStrings[string](input.Sports), Bio: input.Bio}
}

func toTeacher(source class.Teacher) openapi.Teacher {
	return openapi.Teacher{
		ID: source.ID, VenueID: source.VenueID, Name: source.Name, Sports: convertStrings[openapi.Sport](source.Sports), Bio: source.Bio,
	}
}
