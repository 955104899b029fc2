package message

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/batch"
	"fivestack/backend/internal/database"
)

// lockRetryDelays outlast the batch of another node that holds the lock of the same channel.
var lockRetryDelays = []time.Duration{0, 2 * time.Millisecond, 8 * time.Millisecond, 20 * time.Millisecond}

// sendKey identifies a send and its retries.
type sendKey struct{ authorID, clientID uuid.UUID }

// SendBatches merges the queries of a node's concurrent sends. Each runner gives nil for no row.
type SendBatches struct {
	db      *database.DB
	lookups *batch.Runner[sendKey, *database.Message]
	inserts *batch.Runner[database.CreateMessageParams, *database.Message]
}

// NewSendBatches returns the batches of one node.
func NewSendBatches(db *database.DB) *SendBatches {
	b := &SendBatches{db: db}
	b.lookups = batch.NewRunner(b.listSent)
	b.inserts = batch.NewRunner(b.insertDrafts)
	return b
}

// getSent returns the author's message that has clientID, or no rows.
func (b *SendBatches) getSent(ctx context.Context, authorID, clientID uuid.UUID) (database.Message, error) {
	stored, err := b.lookups.Do(ctx, sendKey{authorID: authorID, clientID: clientID})
	if err != nil {
		return database.Message{}, fmt.Errorf("get message by client id: %w", err)
	}
	if stored == nil {
		return database.Message{}, pgx.ErrNoRows
	}
	return *stored, nil
}

// tryInsert returns the committed message. It returns nil when the channel stays locked or is gone,
// and when the batch fails, which another draft can cause.
func (b *SendBatches) tryInsert(ctx context.Context, draft database.CreateMessageParams) *database.Message {
	for _, delay := range lockRetryDelays {
		time.Sleep(delay)
		stored, err := b.inserts.Do(ctx, draft)
		if stored != nil || err != nil {
			return stored
		}
	}
	return nil
}

func (b *SendBatches) listSent(ctx context.Context, keys []sendKey) ([]*database.Message, error) {
	var sent database.ListMessagesByClientIDParams
	for _, key := range keys {
		sent.AuthorIDs, sent.ClientIDs = append(sent.AuthorIDs, key.authorID), append(sent.ClientIDs, key.clientID)
	}
	stored, err := b.db.ListMessagesByClientID(ctx, sent)
	return batch.MatchRows(keys, stored, getSendKey), err
}

func (b *SendBatches) insertDrafts(ctx context.Context, drafts []database.CreateMessageParams) ([]*database.Message, error) {
	keys := api.ConvertAll(drafts, func(draft database.CreateMessageParams) sendKey {
		return sendKey{authorID: draft.AuthorID, clientID: draft.ClientID}
	})
	stored, err := b.db.CreateMessages(ctx, drafts)
	return batch.MatchRows(keys, stored, getSendKey), err
}

func getSendKey(stored *database.Message) sendKey {
	return sendKey{authorID: stored.AuthorID, clientID: stored.ClientID}
}
