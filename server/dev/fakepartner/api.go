package fakepartner

import (
	"encoding/json"
	"errors"
	"io"
	"maps"
	"net/http"
	"time"
)

const (
	idempotencyKeyLifetime = 24 * time.Hour
	maxRequestBytes        = 1 << 20
)

// object is a JSON object.
type object = map[string]any

type apiResponse struct {
	statusCode int
	header     http.Header
	body       any
}

// apiHandler runs inside a transaction.
type apiHandler func(request *http.Request, body object) apiResponse

func newOKResponse(body any) apiResponse {
	return apiResponse{statusCode: http.StatusOK, body: body}
}

func newErrorResponse(statusCode int, message string) apiResponse {
	return apiResponse{statusCode: statusCode, body: object{"message": message}}
}

// wrapAPI adds authentication, faults and idempotency to handler.
func (s *Server) wrapAPI(handler apiHandler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		var body object
		decodeError := json.NewDecoder(http.MaxBytesReader(w, r.Body, maxRequestBytes)).Decode(&body)
		username, _, _ := r.BasicAuth()

		var response apiResponse
		var faults Faults
		s.runTransaction(func() {
			faults = s.faults
			switch {
			case faults.Down:
				response = newErrorResponse(http.StatusServiceUnavailable, "Service unavailable.")
			case faults.RateLimited:
				response = newErrorResponse(http.StatusTooManyRequests, "Too many requests.")
			case username != secretKey:
				response = newErrorResponse(http.StatusUnauthorized, "Authorization has been denied for this request.")
			case decodeError != nil && !errors.Is(decodeError, io.EOF):
				response = newErrorResponse(http.StatusBadRequest, "The request is invalid.")
			default:
				response = s.handleIdempotently(handler, r, body)
				if faults.LoseResponses && r.Method != http.MethodGet {
					response = newErrorResponse(http.StatusGatewayTimeout, "Gateway timeout.")
				}
			}
		})

		select {
		case <-r.Context().Done():
			// Returning would send an empty 200.
			panic(http.ErrAbortHandler)
		case <-time.After(faults.ResponseDelay):
		}
		maps.Copy(w.Header(), response.header)
		w.Header().Set("Content-Type", "application/json")
		w.WriteHeader(response.statusCode)
		_ = json.NewEncoder(w).Encode(response.body)
	})
}

// handleIdempotently replays the first successful response to a key, whatever the new body is.
func (s *Server) handleIdempotently(handler apiHandler, request *http.Request, body object) apiResponse {
	key := request.Header.Get("Idempotency-Key")
	if key == "" {
		return handler(request, body)
	}
	key = request.URL.Path + " " + key
	if stored, ok := s.store.responses[key]; ok && s.now().Sub(stored.CreatedAt) < idempotencyKeyLifetime {
		return newOKResponse(stored.Body)
	}

	response := handler(request, body)
	if response.statusCode != http.StatusOK {
		return response
	}
	encoded, err := json.Marshal(response.body)
	if err != nil {
		return newErrorResponse(http.StatusInternalServerError, err.Error())
	}
	s.store.save(change{Response: &storedResponse{Key: key, Body: encoded, CreatedAt: s.now()}})
	return newOKResponse(json.RawMessage(encoded))
}
