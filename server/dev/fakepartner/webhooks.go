package fakepartner

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"slices"
	"sync"
	"time"
)

const webhookTimeout = 30 * time.Second

type webhookEndpoint struct {
	url      string
	username string
	password string
}

// webhookSender makes one attempt per delivery.
type webhookSender struct {
	client       *http.Client
	asyncContext context.Context
	cancelAsync  context.CancelFunc

	mutex      sync.Mutex
	idle       *sync.Cond
	asyncCount int
	endpoint   webhookEndpoint
	held       []event
}

func newWebhookSender() *webhookSender {
	sender := &webhookSender{client: &http.Client{Transport: &http.Transport{}, Timeout: webhookTimeout}}
	sender.asyncContext, sender.cancelAsync = context.WithCancel(context.Background())
	sender.idle = sync.NewCond(&sender.mutex)
	return sender
}

func (w *webhookSender) setEndpoint(endpoint webhookEndpoint) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.endpoint = endpoint
}

// applyFaults returns the deliveries to make now.
func (w *webhookSender) applyFaults(sent event, faults Faults) []event {
	if faults.DropWebhooks {
		return nil
	}
	events := []event{sent}
	if faults.DuplicateWebhooks {
		events = append(events, sent)
	}
	if !faults.HoldWebhooks {
		return events
	}
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.held = append(w.held, events...)
	return nil
}

func (w *webhookSender) sendSync(ctx context.Context, sent event, faults Faults) error {
	return w.deliverAll(ctx, w.applyFaults(sent, faults))
}

func (w *webhookSender) sendAsync(sent event, faults Faults) {
	events := w.applyFaults(sent, faults)
	w.addAsyncCount(1)
	go func() {
		defer w.addAsyncCount(-1)
		if err := w.deliverAll(w.asyncContext, events); err != nil && w.asyncContext.Err() == nil {
			slog.Warn("fakepartner: webhook failed", "error", err)
		}
	}()
}

func (w *webhookSender) addAsyncCount(delta int) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.asyncCount += delta
	w.idle.Broadcast()
}

func (w *webhookSender) waitUntilIdle() {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	for w.asyncCount > 0 {
		w.idle.Wait()
	}
}

func (w *webhookSender) flushHeld(ctx context.Context) error {
	w.mutex.Lock()
	events := w.held
	w.held = nil
	w.mutex.Unlock()
	slices.Reverse(events)
	return w.deliverAll(ctx, events)
}

func (w *webhookSender) close() {
	w.cancelAsync()
	w.waitUntilIdle()
	w.client.CloseIdleConnections()
}

func (w *webhookSender) deliverAll(ctx context.Context, events []event) error {
	w.mutex.Lock()
	endpoint := w.endpoint
	w.mutex.Unlock()
	if endpoint.url == "" {
		return nil
	}
	var failures []error
	for _, event := range events {
		if err := w.postEvent(ctx, endpoint, event); err != nil {
			failures = append(failures, fmt.Errorf("fakepartner: deliver %s: %w", event.Type, err))
		}
	}
	return errors.Join(failures...)
}

func (w *webhookSender) postEvent(ctx context.Context, endpoint webhookEndpoint, event event) error {
	body, err := json.Marshal(event)
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint.url, bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	request.SetBasicAuth(endpoint.username, endpoint.password)
	response, err := w.client.Do(request)
	if err != nil {
		return err
	}
	defer func() { _ = response.Body.Close() }()
	_, _ = io.Copy(io.Discard, response.Body)
	if response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("receiver answered status %d", response.StatusCode)
	}
	return nil
}
