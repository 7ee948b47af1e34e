// Package apitest is an HTTP client for tests. It fails the test when a response
// departs from api/openapi.yaml.
package apitest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"testing"

	"lodeline/api"
)

// Client sends requests to one server with one token.
type Client struct {
	t       testing.TB
	baseURL string
	header  http.Header
}

// Response is a response that has been read completely.
type Response struct {
	t      testing.TB
	Status int
	Header http.Header
	Body   []byte
}

// NewClient returns a Client with no token.
func NewClient(t testing.TB, baseURL string) Client {
	return Client{t: t, baseURL: baseURL, header: http.Header{}}
}

// WithHeader returns a copy of the client that sends a header with every request.
func (c Client) WithHeader(name, value string) Client {
	c.header = maps.Clone(c.header)
	c.header.Set(name, value)
	return c
}

// WithToken returns a copy of the client that sends a bearer token.
func (c Client) WithToken(token string) Client {
	return c.WithHeader("Authorization", "Bearer "+token)
}

// SignIn opens a device session, or fails the test.
func (c Client) SignIn(username, password string) api.LoginResponse {
	c.t.Helper()
	return Decode[api.LoginResponse](c.Post("/auth/login", api.LoginRequest{Username: username, Password: password}))
}

// Get sends a GET request. path may include a query.
func (c Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c Client) Post(path string, body any) Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Patch sends a PATCH request.
func (c Client) Patch(path string, body any) Response {
	c.t.Helper()
	return c.Send(http.MethodPatch, path, body)
}

// Send is TrySend that fails the test on an error.
func (c Client) Send(method, path string, body any) Response {
	c.t.Helper()
	response, err := c.TrySend(method, path, body)
	if err != nil {
		c.t.Fatal(err)
	}
	return response
}

// TrySend sends a request. body is nil, a Multipart, raw JSON as []byte, or a
// value to encode as JSON. It may be called from any goroutine.
func (c Client) TrySend(method, path string, body any) (Response, error) {
	contentType, content, err := encodeBody(body)
	if err != nil {
		return Response{}, err
	}
	request, err := http.NewRequest(method, c.baseURL+path, bytes.NewReader(content))
	if err != nil {
		return Response{}, err
	}
	request.Header = c.header.Clone()
	request.Header.Set("Content-Type", contentType)
	httpResponse, err := http.DefaultClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer httpResponse.Body.Close()
	response := Response{t: c.t, Status: httpResponse.StatusCode, Header: httpResponse.Header}
	if response.Body, err = io.ReadAll(httpResponse.Body); err != nil {
		return Response{}, err
	}
	if err := validateResponse(request, response); err != nil {
		c.t.Errorf("%s %s: response %d %.300q departs from openapi.yaml: %.600v", method, path, response.Status, response.Body, err)
	}
	return response, nil
}

// ExpectStatus fails the test unless the response has status.
func (r Response) ExpectStatus(status int) {
	r.t.Helper()
	if r.Status != status {
		r.t.Fatalf("status = %d, expected %d; body: %.500s", r.Status, status, r.Body)
	}
}

// ExpectError fails the test unless the response is an error with status and code.
func (r Response) ExpectError(status int, code string) {
	r.t.Helper()
	r.ExpectStatus(status)
	var body api.Error
	if err := json.Unmarshal(r.Body, &body); err != nil || body.Code != code {
		r.t.Fatalf("body = %.500s, expected code %q", r.Body, code)
	}
}

// Decode returns the JSON body of a response with status 200, or fails the test.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.ExpectStatus(http.StatusOK)
	var body T
	if err := json.Unmarshal(response.Body, &body); err != nil {
		response.t.Fatalf("decode %.500s: %v", response.Body, err)
	}
	return body
}

func encodeBody(body any) (contentType string, content []byte, err error) {
	switch typed := body.(type) {
	case nil:
		return "application/json", nil, nil
	case []byte:
		return "application/json", typed, nil
	case Multipart:
		contentType, content = typed.Encode()
		return contentType, content, nil
	}
	if content, err = json.Marshal(body); err != nil {
		return "", nil, fmt.Errorf("encode request body: %w", err)
	}
	return "application/json", content, nil
}
