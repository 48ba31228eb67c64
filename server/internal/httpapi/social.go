package httpapi

import (
	"context"

	"temquadra/server/internal/account"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/identity"
)

func (s *Server) GetPublicSettings(context.Context, openapi.GetPublicSettingsRequestObject) (openapi.GetPublicSettingsResponseObject, error) {
	return openapi.GetPublicSettings200JSONResponse{
		ContactEmail: s.Config.ContactEmail,
		SignInProviders: convertAll(s.Identities.Providers, func(provider *identity.Provider) openapi.SignInProvider {
			return openapi.SignInProvider{ID: provider.ID, Label: provider.Label}
		}),
	}, nil
}

func (s *Server) CreateAuthorization(ctx context.Context, request openapi.CreateAuthorizationRequestObject) (openapi.CreateAuthorizationResponseObject, error) {
	authorization, err := s.Identities.StartSignIn(ctx, request.ProviderID, account.Language(request.Body.Language), getCaller(ctx).ip)
	return openapi.CreateAuthorization201JSONResponse{URL: authorization.URL, Verifier: authorization.Verifier}, err
}

func (s *Server) ReceiveQueryCallback(ctx context.Context, request openapi.ReceiveQueryCallbackRequestObject) (openapi.ReceiveQueryCallbackResponseObject, error) {
	query := request.Params
	deepLink := s.Identities.HandleCallback(ctx, identity.Callback{
		ProviderID: request.ProviderID, State: getValue(query.State), Code: getValue(query.Code), Error: getValue(query.Error),
	})
	return openapi.ReceiveQueryCallback303Response{Headers: openapi.AppRedirectResponseHeaders{Location: deepLink}}, nil
}

func (s *Server) ReceiveFormCallback(ctx context.Context, request openapi.ReceiveFormCallbackRequestObject) (openapi.ReceiveFormCallbackResponseObject, error) {
	form := request.Body
	deepLink := s.Identities.HandleCallback(ctx, identity.Callback{
		ProviderID: request.ProviderID, State: getValue(form.State), Code: getValue(form.Code), Error: getValue(form.Error),
		AppleUser: getValue(form.User),
	})
	return openapi.ReceiveFormCallback303Response{Headers: openapi.AppRedirectResponseHeaders{Location: deepLink}}, nil
}

func (s *Server) CreateSocialSession(ctx context.Context, request openapi.CreateSocialSessionRequestObject) (openapi.CreateSocialSessionResponseObject, error) {
	result, err := s.Identities.SignIn(ctx, request.Body.Code, request.Body.Verifier)
	if err != nil {
		return nil, err
	}
	if result.LinkToken != "" {
		return openapi.CreateSocialSession200JSONResponse{
			UnprovenEmail: &openapi.UnprovenEmail{Email: result.UnprovenEmail, LinkToken: result.LinkToken},
		}, nil
	}
	return openapi.CreateSocialSession200JSONResponse{Session: &openapi.Session{Token: result.SessionToken, User: toUser(result.User)}}, nil
}
