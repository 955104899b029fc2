package api

import (
	"bytes"
	"encoding/json"
	"math"
	"net/http"
	"strconv"
)

// WriteJSON writes a JSON response outside the generated handlers.
func WriteJSON(w http.ResponseWriter, status int, body any) {
	var encoded bytes.Buffer
	_ = json.NewEncoder(&encoded).Encode(body) // The API types always encode.
	w.Header().Set("Content-Type", "application/json")
	// With a length, the response is complete for the client even while the handler still reads.
	w.Header().Set("Content-Length", strconv.Itoa(encoded.Len()))
	w.WriteHeader(status)
	_, _ = encoded.WriteTo(w) // Fails only when the client has disconnected.
}

// WriteError writes err with its status and, for a rate limit, the Retry-After header.
func WriteError(w http.ResponseWriter, err *Error) {
	if err.RetryAfterMs != nil {
		seconds := math.Ceil(float64(*err.RetryAfterMs) / 1000)
		w.Header().Set("Retry-After", strconv.Itoa(int(seconds)))
	}
	WriteJSON(w, err.HTTPStatus(), err)
}
