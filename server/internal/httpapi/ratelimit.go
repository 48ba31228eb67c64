package httpapi

import (
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"temquadra/server/internal/apperror"
)

const (
	burstSeconds = 4
	// Mobile carriers put many phones behind one address.
	ipLimitMultiplier = 10
)

// limitRate counts a signed-in request against its user and any other against its IP address, on
// this instance only. It follows authenticate on the routes that have it.
func (s *Server) limitRate() echo.MiddlewareFunc {
	usersStore := newRateStore(s.Config.RequestsPerSecond)
	addressesStore := newRateStore(s.Config.RequestsPerSecond * ipLimitMultiplier)

	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			store, key := addressesStore, c.RealIP()
			if userID := getUserID(c.Request().Context()); userID != uuid.Nil {
				store, key = usersStore, userID.String()
			}
			isAllowed, err := store.Allow(key)
			if err != nil {
				return err
			}
			if !isAllowed {
				return apperror.NewRateLimited("rate_limited", time.Second, "too many requests; the limit is %d a second for a user", s.Config.RequestsPerSecond)
			}
			return next(c)
		}
	}
}

func newRateStore(requestsPerSecond int) *middleware.RateLimiterMemoryStore {
	return middleware.NewRateLimiterMemoryStoreWithConfig(middleware.RateLimiterMemoryStoreConfig{
		Rate: float64(requestsPerSecond), Burst: requestsPerSecond * burstSeconds, ExpiresIn: time.Minute,
	})
}
