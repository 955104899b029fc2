package safetyconsole

import (
	"context"
	"encoding/json"
	"errors"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/icon"
	"fivestack/backend/internal/report"
)

// removedContent is the safety_actions.removed_content column. A message's reactions and a user's
// avatar are not kept.
type removedContent struct {
	Content       string          `json:"content,omitempty"`
	Components    json.RawMessage `json:"components,omitempty"`
	ReplyToID     *uuid.UUID      `json:"replyToId,omitempty"`
	MentionIDs    []uuid.UUID     `json:"mentionIds,omitempty"`
	AttachmentIDs []uuid.UUID     `json:"attachmentIds,omitempty"`

	Bio        string `json:"bio,omitempty"`
	StatusText string `json:"statusText,omitempty"`
}

// removeContent removes the reported message or profile, and returns what restoreContent needs.
func (c *change) removeContent(ctx context.Context) ([]byte, error) {
	remove := c.removeMessage
	if c.getTargetType() == api.ReportTargetTypeUser {
		remove = c.clearProfile
	}
	removed, err := remove(ctx)
	if err != nil {
		return nil, err
	}
	return json.Marshal(removed)
}

func (c *change) removeMessage(ctx context.Context) (removedContent, error) {
	stored, err := c.tx.LockUndeletedMessage(ctx, c.report.TargetID)
	if database.IsNoRows(err) {
		return removedContent{}, errUnavailable
	}
	if err != nil {
		return removedContent{}, err
	}
	attachmentIDs, err := report.RetainAttachments(ctx, c.tx, stored.ID, c.now)
	if err != nil {
		return removedContent{}, err
	}
	c.publishMessageState(false)
	return removedContent{
		Content: stored.Content, Components: stored.Components, ReplyToID: stored.ReplyToID, MentionIDs: stored.MentionIDs,
		AttachmentIDs: attachmentIDs,
	}, c.tx.RemoveMessage(ctx, database.RemoveMessageParams{ID: stored.ID, Now: c.now})
}

func (c *change) clearProfile(ctx context.Context) (removedContent, error) {
	userID := c.report.TargetID
	if err := c.tx.LockUser(ctx, userID); err != nil {
		return removedContent{}, err
	}
	stored, err := c.tx.GetUser(ctx, userID)
	if err != nil {
		return removedContent{}, err
	}
	c.runAfterCommit(func(ctx context.Context) error {
		return errors.Join(
			c.Icons.Discard(ctx, icon.ParseURL(stored.Appearance.AvatarURL)),
			c.Events.PublishAccessChange(ctx, event.UserTopic(userID)), // Open sockets hold the avatar.
			c.Users.PublishProfileUpdate(ctx, userID),
		)
	})
	return removedContent{Bio: stored.Bio, StatusText: stored.StatusText}, c.tx.ClearProfile(ctx, userID)
}

func (c *change) restoreContent(ctx context.Context, encoded []byte) error {
	if encoded == nil {
		return nil // The account has been erased.
	}
	var removed removedContent
	if err := json.Unmarshal(encoded, &removed); err != nil {
		return err
	}
	targetID := c.report.TargetID
	if c.getTargetType() == api.ReportTargetTypeUser {
		c.runAfterCommit(func(ctx context.Context) error { return c.Users.PublishProfileUpdate(ctx, targetID) })
		return c.tx.RestoreProfile(ctx, database.RestoreProfileParams{ID: targetID, Bio: removed.Bio, StatusText: removed.StatusText})
	}
	c.publishMessageState(false)
	return c.tx.RestoreMessage(ctx, database.RestoreMessageParams{
		ID: targetID, Content: removed.Content, Components: removed.Components, ReplyToID: removed.ReplyToID,
		MentionIDs: removed.MentionIDs, AttachmentIds: removed.AttachmentIDs,
	})
}
