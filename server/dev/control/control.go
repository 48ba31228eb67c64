// Package control is the HTTP API through which the dev panel and the end-to-end tests drive the fakes.
package control

import (
	"context"
	"errors"
	"net"
	"net/http"
	"net/url"
	"time"

	"github.com/labstack/echo/v5"

	"temquadra/server/dev/fakepartner"
	"temquadra/server/dev/fakes"
	"temquadra/server/internal/app"
	"temquadra/server/internal/apperror"
)

// API holds what the control routes act on.
type API struct {
	App            *app.App
	Fakes          *fakes.Services
	StateDirectory string
}

// Serve serves the control API on listener until ctx ends.
func Serve(ctx context.Context, listener net.Listener, api *API) error {
	router := echo.NewWithConfig(echo.Config{HTTPErrorHandler: writeError})
	router.GET("/accounts", api.listAccounts)
	router.POST("/sessions", api.createSession)
	router.GET("/emails", api.listEmails)
	router.GET("/clock", api.getClock)
	router.POST("/clock", api.moveClock)
	router.GET("/payments", api.listPayments)
	router.GET("/payments/:id", api.getLedger)
	router.POST("/payments/:id/events", api.firePaymentEvent)
	router.GET("/payout-accounts", api.listPayoutAccounts)
	router.POST("/payout-accounts/:id/events", api.firePayoutAccountEvent)
	router.PUT("/partner-faults", api.setPartnerFaults)

	server := &http.Server{Handler: AllowLoopbackOrigins(router), ReadHeaderTimeout: 5 * time.Second}
	context.AfterFunc(ctx, func() { _ = server.Close() })
	if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
		return err
	}
	return nil
}

func writeError(c *echo.Context, err error) {
	status := echo.StatusCode(err)
	_, isRefusal := errors.AsType[*apperror.Error](err)
	switch {
	case errors.Is(err, fakepartner.ErrNotFound) || apperror.HasCode(err, "not_found"):
		status = http.StatusNotFound
	case errors.Is(err, fakepartner.ErrInvalidStatus) || isRefusal:
		status = http.StatusBadRequest
	case status == 0:
		status = http.StatusInternalServerError
	}
	_ = c.JSON(status, map[string]string{"detail": err.Error()}) // It fails only when the client has gone.
}

// AllowLoopbackOrigins lets the browser preview, served from another loopback port, call next.
func AllowLoopbackOrigins(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		origin, err := url.Parse(request.Header.Get(echo.HeaderOrigin))
		if err == nil && (origin.Hostname() == "localhost" || net.ParseIP(origin.Hostname()).IsLoopback()) {
			header := writer.Header()
			header.Set(echo.HeaderAccessControlAllowOrigin, origin.String())
			header.Set(echo.HeaderAccessControlAllowMethods, "GET, POST, PUT, PATCH, DELETE")
			header.Set(echo.HeaderAccessControlAllowHeaders, "Authorization, Content-Type, Idempotency-Key")
			header.Set(echo.HeaderAccessControlExposeHeaders, "Server-Time")
			header.Set(echo.HeaderAccessControlMaxAge, "3600")
			if request.Method == http.MethodOptions {
				writer.WriteHeader(http.StatusNoContent)
				return
			}
		}
		next.ServeHTTP(writer, request)
	})
}
