package httpapi

import (
	"context"

	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/support"
)

func (s *Server) CreateSupportRequest(ctx context.Context, request openapi.CreateSupportRequestRequestObject) (openapi.CreateSupportRequestResponseObject, error) {
	body := request.Body
	supportRequest := support.Request{Message: body.Message, AppVersion: body.AppVersion, System: body.System, Model: body.Model}
	return openapi.CreateSupportRequest204Response{}, s.Support.SendRequest(ctx, getUserID(ctx), supportRequest)
}
