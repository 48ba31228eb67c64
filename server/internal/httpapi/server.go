// Package httpapi serves the contract in api/openapi.yaml. A handler converts the request, calls one
// service method and converts the result.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
	"gorm.io/gorm"

	"temquadra/server/internal/clock"
	"temquadra/server/internal/config"
	"temquadra/server/internal/database"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/realtime"
)

const (
	maxBodyBytes = 64 << 10
	// The app gives up after 15 seconds.
	requestTimeout = 14 * time.Second
	// The HTTP server's 30 seconds to read the body, plus 10 of work. The app gives up after 45.
	uploadTimeout = 40 * time.Second
)

// Server implements openapi.StrictServerInterface.
type Server struct {
	Config config.Config
	DB     *gorm.DB
	Clock  clock.Clock
	Logger *slog.Logger
	Hub    *realtime.Hub
	Services
}

// NewHandler returns the handler of every route.
func NewHandler(server *Server) (http.Handler, error) {
	routes, err := LoadContractRoutes()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}

	router := echo.NewWithConfig(echo.Config{
		Logger:                       server.Logger,
		HTTPErrorHandler:             writeProblem,
		IPExtractor:                  server.newIPExtractor(),
		NoGroupAutoRegister404Routes: true,
	})
	router.Use(server.logRequest, middleware.Recover(), server.setResponseHeaders)
	limitRate := server.limitRate()
	router.GET("/live", echo.WrapHandler(server.Hub), limitRate)

	contractGroup := router.Group("", limitDuration(routes), server.authenticate(routes), limitRate, limitBody(routes), validateRequest(routes))
	openapi.RegisterHandlers(contractGroup, openapi.NewStrictHandler(server, nil))
	return router, nil
}

// newIPExtractor believes X-Forwarded-For only from the configured proxies.
func (s *Server) newIPExtractor() echo.IPExtractor {
	trustOptions := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, proxy := range s.Config.TrustedProxies {
		trustOptions = append(trustOptions, echo.TrustIPRange(&net.IPNet{
			IP: proxy.Addr().AsSlice(), Mask: net.CIDRMask(proxy.Bits(), proxy.Addr().BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(trustOptions...)
}

func (s *Server) GetHealth(ctx context.Context, _ openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	if err := database.Ping(ctx, s.DB); err != nil {
		return nil, err
	}
	return openapi.GetHealth200JSONResponse{Status: "ok"}, nil
}
