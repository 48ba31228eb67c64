package httpapi

import (
	"context"
	"crypto/subtle"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"temquadra/server/internal/account"
	"temquadra/server/internal/apperror"
)

type callerKey struct{}

// caller describes who sent a request. Its session is zero on routes that need no bearer token.
type caller struct {
	session account.Session
	ip      string
}

func getCaller(ctx context.Context) caller {
	requestCaller, _ := ctx.Value(callerKey{}).(caller)
	return requestCaller
}

func getUserID(ctx context.Context) uuid.UUID {
	return getCaller(ctx).session.UserID
}

// authenticate enforces the security scheme that the contract gives each route.
func (s *Server) authenticate(routes ContractRoutes) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			request := c.Request()
			requestCaller := caller{ip: c.RealIP()}

			var err error
			switch security := routes.find(c).Operation.Security; {
			case security == nil: // The contract's default is the bearer token.
				token, _ := strings.CutPrefix(request.Header.Get(echo.HeaderAuthorization), "Bearer ")
				requestCaller.session, err = s.Accounts.Authenticate(request.Context(), token)
			case len(*security) > 0:
				err = s.checkWebhookCredentials(request)
			}
			if err != nil {
				return err
			}
			c.SetRequest(request.WithContext(context.WithValue(request.Context(), callerKey{}, requestCaller)))
			return next(c)
		}
	}
}

func (s *Server) checkWebhookCredentials(request *http.Request) error {
	username, password, _ := request.BasicAuth()
	expectedCredentials := s.Config.Payments.WebhookUsername + ":" + s.Config.Payments.WebhookPassword
	if subtle.ConstantTimeCompare([]byte(username+":"+password), []byte(expectedCredentials)) != 1 {
		return apperror.New(apperror.Unauthenticated, "unauthenticated", "the webhook's Basic credentials are missing or wrong")
	}
	return nil
}
