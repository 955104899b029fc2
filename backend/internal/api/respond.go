package api

import (
	"encoding/json"
	"math"
	"net/http"
	"strconv"
)

// WriteJSON writes a JSON response outside the generated handlers.
func WriteJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body) // Fails only when the client has disconnected.
}

// WriteError writes err with its status and, for a rate limit, the Retry-After header.
func WriteError(w http.ResponseWriter, err *Error) {
	if err.RetryAfterMs != nil {
		seconds := math.Ceil(float64(*err.RetryAfterMs) / 1000)
		w.Header().Set("Retry-After", strconv.Itoa(int(seconds)))
	}
	WriteJSON(w, err.HTTPStatus(), err)
}
