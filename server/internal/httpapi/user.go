package httpapi

import (
	"context"

	"temquadra/server/internal/account"
	"temquadra/server/internal/httpapi/openapi"
)

func (s *Server) GetCurrentUser(ctx context.Context, _ openapi.GetCurrentUserRequestObject) (openapi.GetCurrentUserResponseObject, error) {
	user, err := s.Accounts.GetUser(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetCurrentUser200JSONResponse(toUser(user)), nil
}

func (s *Server) UpdateProfile(ctx context.Context, request openapi.UpdateProfileRequestObject) (openapi.UpdateProfileResponseObject, error) {
	profile := account.Profile{Name: request.Body.Name, Phone: request.Body.Phone, CPF: request.Body.Cpf}
	user, err := s.Accounts.UpdateProfile(ctx, getUserID(ctx), profile)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateProfile200JSONResponse(toUser(user)), nil
}

func toUser(user account.User) openapi.User {
	roles := []openapi.Role{openapi.RolePlayer}
	if user.IsOwner {
		roles = append(roles, openapi.RoleOwner)
	}
	return openapi.User{
		ID:                user.ID,
		Email:             user.Email,
		Name:              user.Name,
		Phone:             user.Phone,
		Cpf:               user.CPF,
		Roles:             roles,
		Language:          openapi.Language(user.Language),
		IsProfileComplete: user.IsProfileComplete(),
		CreatedAt:         user.CreatedAt.UTC(),
	}
}
