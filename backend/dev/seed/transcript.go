package seed

import (
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
)

const messageInterval = 40 * time.Second

// addTranscript inserts the messages of a transcript. A line "username: text" is a message, edited
// when it ends in " (edited)". Its text can start with "^ " to reply to the previous message, hold
// "@username" mentions, and end in a reaction such as " [👍 username username]". A line "-26h"
// dates the messages that follow relative to now.
func (b *seedBatch) addTranscript(channelID uuid.UUID, transcript string) error {
	createdAt, sequence := b.now, 0
	for line := range strings.Lines(strings.TrimSpace(transcript)) {
		line = strings.TrimSpace(line)
		username, content, isMessage := strings.Cut(line, ": ")
		if !isMessage {
			offset, err := time.ParseDuration(line)
			if err != nil {
				return err
			}
			createdAt = b.now.Add(offset)
			continue
		}

		sequence++
		createdAt = createdAt.Add(messageInterval)
		b.addMessage(channelID, sequence, username, content, createdAt)
	}
	return nil
}

func (b *seedBatch) addMessage(channelID uuid.UUID, sequence int, username, content string, createdAt time.Time) {
	messageID, authorID := deriveID(channelID.String(), strconv.Itoa(sequence)), deriveID(username)
	content, reaction, _ := strings.Cut(content, " [")
	content, isEdited := strings.CutSuffix(content, " (edited)")
	var editedAt *time.Time
	revision := 0
	if isEdited {
		editedAt, revision = new(createdAt.Add(messageInterval/2)), 1
	}
	content, isReply := strings.CutPrefix(content, "^ ")
	var replyToID *uuid.UUID
	if isReply {
		replyToID = new(deriveID(channelID.String(), strconv.Itoa(sequence-1)))
	}
	var mentionIDs []uuid.UUID
	for _, account := range accounts {
		if userID := deriveID(account.username); strings.Contains(content, "@"+account.username) {
			content = strings.ReplaceAll(content, "@"+account.username, "<@"+userID.String()+">")
			mentionIDs = append(mentionIDs, userID)
		}
	}

	b.insert(`messages (
			id, client_id, channel_id, sequence, author_id, content, revision, created_at, edited_at, reply_to_id, mention_ids
		) VALUES ($1, $1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
		messageID, channelID, sequence, authorID, content, revision, createdAt, editedAt, replyToID, mentionIDs)
	if len(mentionIDs) > 0 {
		b.insert(`message_mentions (channel_id, target_id, sequence, author_id)
			SELECT channel_id, unnest(mention_ids), sequence, author_id FROM messages WHERE id = $1`, messageID)
	}
	b.Queue(`INSERT INTO read_states (user_id, channel_id, read_sequence) VALUES ($1, $2, $3)
		ON CONFLICT (user_id, channel_id) DO UPDATE SET read_sequence = greatest(read_states.read_sequence, $3)`,
		authorID, channelID, sequence)
	if emoji, usernames, hasReaction := strings.Cut(strings.TrimSuffix(reaction, "]"), " "); hasReaction {
		b.insert(`reactions (message_id, emoji, user_id, position)
			SELECT id, $2, unnest($3::uuid[]), 0 FROM messages WHERE id = $1 AND reaction_version = 0`,
			messageID, emoji, api.ConvertAll(strings.Fields(usernames), func(name string) uuid.UUID { return deriveID(name) }))
		b.Queue("UPDATE messages SET reaction_version = 1 WHERE id = $1 AND reaction_version = 0", messageID)
	}
}
