package httpapi

import (
	"context"
	"crypto/rand"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"

	"temquadra/server/internal/apperror"
)

const serverTimeLayout = "2006-01-02T15:04:05.000Z07:00"

// logRequest writes one line per request. It names the route's pattern and never the URL, whose
// query holds search locations, and it leaves out a refusal's detail, which may quote the input.
func (s *Server) logRequest(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		startTime := time.Now()
		requestID := rand.Text()
		c.Response().Header().Set(echo.HeaderXRequestID, requestID)

		err := next(c)

		_, status := echo.ResolveResponseStatus(c.Response(), nil)
		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", c.Request().Method),
			slog.String("route", c.Path()),
			slog.Int64("durationMs", time.Since(startTime).Milliseconds()),
		}
		if err != nil {
			var refusal *apperror.Error
			status, refusal = classifyError(err)
			attributes = append(attributes, slog.String("code", refusal.Code))
			if refusal.Cause != nil && !errors.Is(refusal.Cause, context.Canceled) {
				level = slog.LevelError
				attributes = append(attributes, slog.Any("error", refusal.Cause))
			}
		}
		s.Logger.LogAttrs(c.Request().Context(), level, "request", append(attributes, slog.Int("status", status))...)
		return err
	}
}

func (s *Server) setResponseHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		response, err := echo.UnwrapResponse(c.Response())
		if err != nil {
			return err
		}
		header := response.Header()
		header.Set(echo.HeaderCacheControl, "no-store")
		header.Set(echo.HeaderXContentTypeOptions, "nosniff")
		// The time is read last, so that a slow handler does not skew the app's countdowns.
		response.Before(func() { header.Set("Server-Time", s.Clock.Now().UTC().Format(serverTimeLayout)) })
		return next(c)
	}
}

func limitDuration(routes ContractRoutes) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			timeout := requestTimeout
			if routes.isUpload(c) {
				timeout = uploadTimeout
			}
			ctx, cancel := context.WithTimeout(c.Request().Context(), timeout)
			defer cancel()
			c.SetRequest(c.Request().WithContext(ctx))
			return next(c)
		}
	}
}

func limitBody(routes ContractRoutes) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			var maxByteCount int64 = maxBodyBytes
			if routes.isUpload(c) {
				maxByteCount = maxUploadBodyBytes
			}
			if request := c.Request(); request.Body != http.NoBody {
				request.Body = http.MaxBytesReader(c.Response(), request.Body, maxByteCount)
			}
			return next(c)
		}
	}
}
