package testsupport

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
)

// Client calls one node, as the signed-in device of Account when Tokens is set.
type Client struct {
	Account api.Account
	Tokens  api.TokenPair
	// Header is added to every request.
	Header http.Header

	node *Node
	t    *testing.T
}

// NewClient returns an anonymous client of the node.
func (n *Node) NewClient() *Client {
	return &Client{node: n, t: n.backend.t, Header: http.Header{}}
}

// WithNode returns the same device calling another node.
func (c *Client) WithNode(node *Node) *Client {
	other := *c
	other.node = node
	return &other
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	return c.Do(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response {
	return c.Do(http.MethodPost, path, body)
}

// Do sends body as JSON, or verbatim when it is a string. It is safe for concurrent use: a
// transport failure does not stop the test but gives a response with status 0.
func (c *Client) Do(method, path string, body any) Response {
	response, err := c.roundTrip(method, path, body)
	if err != nil {
		return Response{t: c.t, Body: []byte(err.Error())}
	}
	return response
}

func (c *Client) roundTrip(method, path string, body any) (Response, error) {
	var encoded []byte
	var err error
	if body != nil {
		if encoded, err = encodePayload(body); err != nil {
			return Response{}, err
		}
	}
	request, err := http.NewRequest(method, c.node.URL+path, bytes.NewReader(encoded))
	if err != nil {
		return Response{}, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.Tokens.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.Tokens.AccessToken)
	}
	maps.Copy(request.Header, c.Header)

	response, err := c.node.httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	return Response{t: c.t, Status: response.StatusCode, Header: response.Header, Body: content}, err
}

func encodePayload(payload any) ([]byte, error) {
	if text, isVerbatim := payload.(string); isVerbatim {
		return []byte(text), nil
	}
	return json.Marshal(payload)
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t *testing.T
}

// RequireStatus stops the test unless the response has the expected status.
func (r Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %s", r.Body)
}

// RequireError stops the test unless the response is an error with the expected code.
func (r Response) RequireError(expected api.ErrorCode) api.Error {
	r.t.Helper()
	failure := Decode[api.Error](r, (&api.Error{Code: expected}).HTTPStatus())
	require.Equal(r.t, expected, failure.Code, failure.Message)
	assert.NotEmpty(r.t, failure.Message)
	return failure
}

// Decode returns the JSON body of a response that must have the expected status.
func Decode[Body any](r Response, expectedStatus int) Body {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	var body Body
	require.NoError(r.t, json.Unmarshal(r.Body, &body), "body: %s", r.Body)
	return body
}

// RunConcurrently sends count requests at once and returns the responses in index order.
func RunConcurrently(count int, send func(index int) Response) []Response {
	responses := make([]Response, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}

// CountOutcomes counts the responses by error code. Successes have the empty code.
func CountOutcomes(responses []Response) map[api.ErrorCode]int {
	counts := map[api.ErrorCode]int{}
	for _, response := range responses {
		var code api.ErrorCode
		if response.Status/100 != 2 {
			code = Decode[api.Error](response, response.Status).Code
		}
		counts[code]++
	}
	return counts
}
