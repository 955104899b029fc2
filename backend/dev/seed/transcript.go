package seed

import (
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
)

const messageInterval = 40 * time.Second

// addTranscript inserts the messages of a transcript. A line "username: text" is a message, edited
// when it ends in " (edited)". A line "-26h" dates the messages that follow relative to now.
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
		content, isEdited := strings.CutSuffix(content, " (edited)")
		var editedAt *time.Time
		revision := 0
		if isEdited {
			editedAt, revision = new(createdAt.Add(messageInterval/2)), 1
		}
		b.insert(`messages (id, client_id, channel_id, sequence, author_id, content, revision, created_at, edited_at)
			VALUES ($1, $1, $2, $3, $4, $5, $6, $7, $8)`,
			deriveID(channelID.String(), strconv.Itoa(sequence)), channelID, sequence, deriveID(username),
			content, revision, createdAt, editedAt)
	}
	return nil
}
