// Package fakepartner is a loopback server that speaks the part of the Pagar.me core v5 protocol
// that package pagarme uses. It shares no wire type with that package, so that a test of one
// against the other checks the field names.
package fakepartner

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"time"

	"temquadra/server/internal/payment/pagarme"
)

const (
	apiPrefix = "/core/v5"
	secretKey = "sk_test_fakepartner"
	// readsPerMinute lifts the client's rate limits, which run on real time.
	readsPerMinute = 60_000_000

	addressFileName   = "address"
	readHeaderTimeout = 10 * time.Second
)

// ErrNotFound is returned for a payment or recipient that the fake does not know.
var ErrNotFound = errors.New("not found at the fake partner")

// Options configures Start.
type Options struct {
	// StateDirectory keeps the state across restarts. If it is empty, the state is in memory only.
	StateDirectory string
	// Now defaults to time.Now.
	Now func() time.Time
}

// Faults selects misbehaviour of the API and of webhook delivery. The zero value has none.
type Faults struct {
	// Down answers every API request with 503 and does not carry it out.
	Down bool
	// RateLimited answers every API request with 429 and does not carry it out.
	RateLimited bool
	// ResponseDelay carries out each API request at once and delays its response, in real time.
	ResponseDelay time.Duration
	// LoseResponses carries out each API write and answers 504.
	LoseResponses bool
	// RefuseCharges answers new orders and payment links with 412.
	RefuseCharges bool
	// RefuseRefunds answers new refunds with 412.
	RefuseRefunds bool
	// DeclineSavedCards and DeclineWallets create the order with a failed charge.
	DeclineSavedCards bool
	DeclineWallets    bool
	// DropWebhooks delivers no webhook.
	DropWebhooks bool
	// DuplicateWebhooks delivers each webhook twice.
	DuplicateWebhooks bool
	// HoldWebhooks queues webhooks until FlushWebhooks.
	HoldWebhooks bool
}

// Server is a running fake. It is safe for concurrent use.
type Server struct {
	now        func() time.Time
	baseURL    string
	httpServer *http.Server
	webhooks   *webhookSender

	// mutex guards store and faults. It is never held during a webhook delivery, because the
	// receiver calls the API before it answers.
	mutex  sync.Mutex
	store  *store
	faults Faults
}

// Start loads the state and listens on loopback.
func Start(options Options) (*Server, error) {
	store, err := openStore(options.StateDirectory)
	if err != nil {
		return nil, fmt.Errorf("fakepartner: open StateDirectory %q: %w", options.StateDirectory, err)
	}
	listener, err := openListener(options.StateDirectory)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("fakepartner: %w", err), store.close())
	}

	server := &Server{
		now:      options.Now,
		baseURL:  "http://" + listener.Addr().String(),
		webhooks: newWebhookSender(),
		store:    store,
	}
	if server.now == nil {
		server.now = time.Now
	}
	server.httpServer = &http.Server{Handler: server.buildRouter(), ReadHeaderTimeout: readHeaderTimeout}
	go func() { _ = server.httpServer.Serve(listener) }()
	return server, nil
}

// openListener reuses the previous run's port if it is free, so that stored page URLs stay valid.
func openListener(stateDirectory string) (net.Listener, error) {
	const anyLoopbackPort = "127.0.0.1:0"
	if stateDirectory == "" {
		return net.Listen("tcp", anyLoopbackPort)
	}
	path := filepath.Join(stateDirectory, addressFileName)
	if address, err := os.ReadFile(path); err == nil && len(address) > 0 {
		if listener, err := net.Listen("tcp", string(address)); err == nil {
			return listener, nil
		}
	}
	listener, err := net.Listen("tcp", anyLoopbackPort)
	if err != nil {
		return nil, err
	}
	if err := os.WriteFile(path, []byte(listener.Addr().String()), 0o600); err != nil {
		return nil, errors.Join(err, listener.Close())
	}
	return listener, nil
}

func (s *Server) buildRouter() http.Handler {
	router := http.NewServeMux()
	router.Handle("POST "+apiPrefix+"/orders", s.wrapAPI(s.createOrder))
	router.Handle("GET "+apiPrefix+"/orders", s.wrapAPI(s.listOrders))
	router.Handle("GET "+apiPrefix+"/charges/{id}", s.wrapAPI(s.getCharge))
	router.Handle("DELETE "+apiPrefix+"/charges/{id}", s.wrapAPI(s.refundCharge))
	router.Handle("DELETE "+apiPrefix+"/customers/{customerID}/cards/{id}", s.wrapAPI(s.deleteCard))
	router.Handle("POST "+apiPrefix+"/paymentlinks", s.wrapAPI(s.createPaymentLink))
	router.Handle("POST "+apiPrefix+"/recipients", s.wrapAPI(s.createRecipient))
	router.Handle("GET "+apiPrefix+"/recipients/{id}", s.wrapAPI(s.getRecipient))
	router.Handle("POST "+apiPrefix+"/recipients/{id}/kyc_link", s.wrapAPI(s.createIdentityCheckLink))
	router.Handle("GET "+apiPrefix+"/transfers", s.wrapAPI(s.listTransfers))
	router.Handle("GET /checkout/{id}", s.wrapPage(s.showCardPage))
	router.Handle("POST /checkout/{id}", s.wrapPage(s.submitCardPage))
	router.Handle("GET /kyc/{id}", s.wrapPage(s.showIdentityPage))
	router.Handle("POST /kyc/{id}", s.wrapPage(s.submitIdentityPage))
	return router
}

// Config returns the settings that reach this server.
func (s *Server) Config() pagarme.Config {
	return pagarme.Config{
		BaseURL:             s.baseURL + apiPrefix,
		PaymentLinkBaseURL:  s.baseURL + apiPrefix,
		SecretKey:           secretKey,
		GooglePayMerchantID: "acc_fakepartner",
		ApplePayMerchantID:  "merchant.fakepartner",
		ReadsPerMinute:      readsPerMinute,
	}
}

// SetFaults replaces the current faults.
func (s *Server) SetFaults(faults Faults) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.faults = faults
}

// SetWebhook sets the endpoint and its HTTP Basic credentials. Until then webhooks are dropped.
func (s *Server) SetWebhook(url, username, password string) {
	s.webhooks.setEndpoint(webhookEndpoint{url: url, username: username, password: password})
}

// FlushWebhooks delivers the webhooks queued by Faults.HoldWebhooks, newest first.
func (s *Server) FlushWebhooks(ctx context.Context) error {
	return s.webhooks.flushHeld(ctx)
}

// WaitForWebhooks returns once every asynchronous delivery has ended.
func (s *Server) WaitForWebhooks() {
	s.webhooks.waitUntilIdle()
}

// Close cancels the deliveries in progress and stops the server.
func (s *Server) Close() {
	_ = s.httpServer.Close()
	s.webhooks.close()
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if err := s.store.close(); err != nil {
		slog.Error("fakepartner: close journal", "error", err)
	}
}

// runTransaction runs operation under the mutex and journals its changes as one record.
func (s *Server) runTransaction(operation func()) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	operation()
	if err := s.store.commit(); err != nil {
		slog.Error("fakepartner: write journal", "error", err)
	}
}
