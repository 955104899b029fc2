package database

import (
	"context"
	_ "embed" // Enables go:embed.
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

//go:embed create_messages.sql
var createMessagesSQL string

// CreateMessageParams is a message that is not stored yet.
type CreateMessageParams struct {
	ChannelID       uuid.UUID       `json:"channel_id"`
	AuthorID        uuid.UUID       `json:"author_id"`
	ClientID        uuid.UUID       `json:"client_id"`
	Content         string          `json:"content"`
	Call            json.RawMessage `json:"call,omitempty"`
	Components      json.RawMessage `json:"components,omitempty"`
	ReplyToID       *uuid.UUID      `json:"reply_to_id,omitempty"`
	MentionIDs      []uuid.UUID     `json:"mention_ids,omitempty"`
	AttachmentCount int             `json:"attachment_count"`
	Filtered        bool            `json:"filtered"`
	Now             time.Time       `json:"created_at"`
}

// CreateMessages stores, in one statement, the drafts whose channels exist and are not locked.
func (q *Queries) CreateMessages(ctx context.Context, drafts []CreateMessageParams) ([]Message, error) {
	encoded, err := json.Marshal(drafts)
	if err != nil {
		return nil, err
	}
	rows, _ := q.db.Query(ctx, createMessagesSQL, encoded) // CollectRows returns the error.
	return pgx.CollectRows(rows, pgx.RowToStructByName[Message])
}

// CreateMessage waits for the lock of the draft's channel and stores the draft. q must be a
// transaction. A deleted channel gives no rows.
func (q *Queries) CreateMessage(ctx context.Context, draft CreateMessageParams) (Message, error) {
	if err := q.LockChannel(ctx, draft.ChannelID); err != nil {
		return Message{}, err
	}
	stored, err := q.CreateMessages(ctx, []CreateMessageParams{draft})
	if err != nil {
		return Message{}, err
	}
	if len(stored) == 0 {
		return Message{}, pgx.ErrNoRows
	}
	return stored[0], nil
}
