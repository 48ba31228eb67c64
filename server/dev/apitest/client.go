package apitest

import (
	"bytes"
	"crypto/rand"
	"encoding/json"
	"io"
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/api"
	"temquadra/server/internal/account"
	"temquadra/server/internal/httpapi/openapi"
)

var httpClient = &http.Client{
	Transport:     &http.Transport{MaxIdleConnsPerHost: 64},
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := openapi3.NewLoader().LoadFromData(api.Contract)
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

// Object is a JSON object, for a body that the generated types cannot express.
type Object = map[string]any

// Client calls the API, and checks every response against openapi.yaml.
type Client struct {
	User  account.User
	Token string

	env    *Environment
	header http.Header
}

// NewClient returns a client that sends token, if it is not empty.
func (e *Environment) NewClient(token string) Client {
	client := Client{Token: token, env: e, header: http.Header{"Content-Type": {"application/json"}}}
	if token != "" {
		client.header.Set("Authorization", "Bearer "+token)
	}
	return client
}

// On returns the same client for another instance.
func (c Client) On(instance *Environment) Client {
	c.env = instance
	return c
}

// WithHeader returns the same client with one more header. Without an Idempotency-Key, each request
// gets a new one.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// Get sends a GET request.
func (c Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Delete sends a DELETE request.
func (c Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends body as JSON, or unchanged if it is a byte slice. It may be called from any goroutine.
func (c Client) Send(method, path string, body any) Response {
	c.env.T.Helper()
	response, err := c.sendRequest(method, path, body)
	assert.NoError(c.env.T, err, "%s %s", method, path)
	response.env = c.env
	return response
}

func (c Client) sendRequest(method, path string, body any) (response Response, err error) {
	content, isRaw := body.([]byte)
	if body != nil && !isRaw {
		if content, err = json.Marshal(body); err != nil {
			return response, err
		}
	}
	request, err := http.NewRequestWithContext(c.env.T.Context(), method, c.env.URL+path, bytes.NewReader(content))
	if err != nil {
		return response, err
	}
	request.Header = c.header.Clone()
	if request.Header.Get("Idempotency-Key") == "" {
		request.Header.Set("Idempotency-Key", rand.Text())
	}

	httpResponse, err := httpClient.Do(request)
	if err != nil {
		return response, err
	}
	defer func() { _ = httpResponse.Body.Close() }()
	response = Response{Status: httpResponse.StatusCode, Header: httpResponse.Header}
	if response.Body, err = io.ReadAll(httpResponse.Body); err != nil {
		return response, err
	}
	return response, validateResponse(request, response)
}

func validateResponse(request *http.Request, response Response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, _, routeErr := router.FindRoute(request)
	if routeErr != nil {
		return nil //nolint:nilerr // A path outside the contract has no schema to check.
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: response.Header.Get("Content-Type") == "image/jpeg"},
	})
}

// Response is an answer of the API.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	env *Environment
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.env.T.Helper()
	require.Truef(r.env.T, r.Status/100 == 2, "status %d: %s", r.Status, r.Body)
}

// RequireProblem fails the test unless the response is that problem, and returns it.
func (r Response) RequireProblem(expectedStatus int, expectedCode string) openapi.Problem {
	r.env.T.Helper()
	require.Equalf(r.env.T, expectedStatus, r.Status, "body: %s", r.Body)
	var problem openapi.Problem
	require.NoError(r.env.T, json.Unmarshal(r.Body, &problem))
	require.Equalf(r.env.T, expectedCode, string(problem.Code), "body: %s", r.Body)
	return problem
}

// Decode returns the body of a successful response, and fails the test for any other.
func Decode[Body any](response Response) (body Body) {
	response.env.T.Helper()
	response.RequireSuccess()
	require.NoError(response.env.T, json.Unmarshal(response.Body, &body))
	return body
}

// SendConcurrently calls send from clientCount goroutines at once, and returns the responses by index.
func SendConcurrently(clientCount int, send func(index int) Response) []Response {
	responses := make([]Response, clientCount)
	start := make(chan struct{})
	var group sync.WaitGroup
	for index := range clientCount {
		group.Go(func() {
			<-start
			responses[index] = send(index)
		})
	}
	close(start)
	group.Wait()
	return responses
}

// CountStatuses returns how many of responses have each status.
func CountStatuses(responses []Response) map[int]int {
	countsByStatus := map[int]int{}
	for _, response := range responses {
		countsByStatus[response.Status]++
	}
	return countsByStatus
}
