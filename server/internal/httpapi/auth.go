package httpapi

import (
	"cmp"
	"context"

	"temquadra/server/internal/account"
	"temquadra/server/internal/httpapi/openapi"
)

func (s *Server) CreateEmailCode(ctx context.Context, request openapi.CreateEmailCodeRequestObject) (openapi.CreateEmailCodeResponseObject, error) {
	language := cmp.Or(account.Language(getValue(request.Body.Language)), account.Portuguese)
	return openapi.CreateEmailCode204Response{}, s.Accounts.SendEmailCode(ctx, request.Body.Email, language, getCaller(ctx).ip)
}

func (s *Server) CreateSession(ctx context.Context, request openapi.CreateSessionRequestObject) (openapi.CreateSessionResponseObject, error) {
	token, user, err := s.Accounts.SignInWithEmailCode(ctx, request.Body.Email, request.Body.Code)
	if err == nil && request.Body.LinkToken != nil {
		user, err = s.Identities.LinkIdentity(ctx, user, *request.Body.LinkToken)
	}
	if err != nil {
		return nil, err
	}
	return openapi.CreateSession200JSONResponse{Token: token, User: toUser(user)}, nil
}

func (s *Server) DeleteSession(ctx context.Context, _ openapi.DeleteSessionRequestObject) (openapi.DeleteSessionResponseObject, error) {
	return openapi.DeleteSession204Response{}, s.Accounts.RevokeSession(ctx, getCaller(ctx).session.ID)
}
