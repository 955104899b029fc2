package message

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
)

// ListLatest returns the newest message of each channel that has one. The channels have no server,
// and the caller authorizes them.
func (s *Service) ListLatest(ctx context.Context, channelIDs []uuid.UUID) (map[uuid.UUID]api.Message, error) {
	rows, err := s.DB.ListLatestMessages(ctx, channelIDs)
	if err != nil {
		return nil, fmt.Errorf("list latest messages: %w", err)
	}
	messages, err := s.describeAll(ctx, uuid.Nil, rows, map[uuid.UUID]profile{})
	messagesByChannel := map[uuid.UUID]api.Message{}
	for _, message := range messages {
		messagesByChannel[message.ChannelID] = message
	}
	return messagesByChannel, err
}

// CreateCallEntry adds the entry of a new call to its conversation. Publish it after the commit.
func CreateCallEntry(ctx context.Context, tx *database.Queries, call database.Call, caller api.User) (api.Message, error) {
	entry, err := encodeCallEntry(call)
	if err != nil {
		return api.Message{}, err
	}
	stored, err := tx.CreateMessage(ctx, database.CreateMessageParams{
		ChannelID: call.ChannelID, AuthorID: call.CallerID, ClientID: call.ID, Call: entry, Now: call.StartedAt,
	})
	return convertMessage(stored, caller), err
}

// UpdateCallEntry makes the entry show the state of call. It returns nil when the entry was deleted.
func UpdateCallEntry(ctx context.Context, tx *database.Queries, call database.Call) (*api.Message, error) {
	entry, err := encodeCallEntry(call)
	if err != nil {
		return nil, err
	}
	stored, err := tx.SetCallEntry(ctx, database.SetCallEntryParams{CallerID: call.CallerID, CallID: call.ID, Call: entry})
	if database.IsNoRows(err) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	caller, err := tx.GetUser(ctx, call.CallerID)
	return new(convertMessage(stored, api.User{
		ID: caller.ID, Username: caller.Username, Appearance: api.Appearance(caller.Appearance),
	})), err
}

func encodeCallEntry(call database.Call) ([]byte, error) {
	entry := api.CallEntry{IsVideo: call.IsVideo, Status: api.CallStatus(call.Status)}
	if call.AnsweredAt != nil && call.EndedAt != nil {
		entry.DurationSec = new(int(call.EndedAt.Sub(*call.AnsweredAt) / time.Second))
	}
	return json.Marshal(entry)
}

// decodeCallEntry returns nil for a message that is not a call entry.
func decodeCallEntry(encoded []byte) *api.CallEntry {
	var entry *api.CallEntry
	_ = json.Unmarshal(encoded, &entry) // Fails only for the empty value of a NULL column.
	return entry
}
