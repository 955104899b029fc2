package event

import (
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"
)

// Envelope is an event or an access change. A pub/sub message has one line per envelope, of the
// form "SCOPE ID ARGUMENTS", so that a node routes an event without parsing its JSON.
type Envelope struct {
	Topic Topic
	// Arguments is the JSON array [name, payload] of an event, and empty for an access change.
	Arguments string
}

// IsAccessChange reports whether the envelope comes from PublishAccessChange.
func (e Envelope) IsAccessChange() bool {
	return e.Arguments == ""
}

// encodeEvent returns the lines of one event for each of topics. JSON from Marshal has no newline.
func encodeEvent(topics []Topic, name Name, payload any) (string, error) {
	arguments, err := json.Marshal([]any{name, payload})
	if err != nil {
		return "", fmt.Errorf("encode %s: %w", name, err)
	}
	var lines strings.Builder
	for _, topic := range topics {
		lines.WriteString(encodeEnvelope(Envelope{Topic: topic, Arguments: string(arguments)}))
	}
	return lines.String(), nil
}

func encodeEnvelope(envelope Envelope) string {
	return envelope.Topic.Scope + " " + envelope.Topic.ID.String() + " " + envelope.Arguments + "\n"
}

func decodeEnvelopes(message string) ([]Envelope, error) {
	var envelopes []Envelope
	for line := range strings.Lines(message) {
		scope, rest, _ := strings.Cut(strings.TrimSuffix(line, "\n"), " ")
		encodedID, arguments, _ := strings.Cut(rest, " ")
		id, err := uuid.Parse(encodedID)
		if err != nil {
			return nil, fmt.Errorf("decode topic of envelope: %w", err)
		}
		envelopes = append(envelopes, Envelope{Topic: Topic{Scope: scope, ID: id}, Arguments: arguments})
	}
	return envelopes, nil
}
