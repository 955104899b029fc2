package message

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/markup"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/push"
	"fivestack/backend/internal/task"
	"fivestack/backend/internal/translation"
)

const (
	notifyTask         = "message:notify"
	recipientBatchSize = 500
	maxPreviewLength   = 200
)

// RegisterTasks registers the package's tasks with queue.
func (s *Service) RegisterTasks(queue *task.Queue) {
	queue.Bulk.Handle(notifyTask, s.notifyRecipients)
	queue.Schedule(PurgeTask, "@every 1m", s.purgeDeletedChannels)
}

// enqueueNotification only logs a failure, since the message is already committed. The task is not
// retried, because that would notify the first recipients again.
func (s *Service) enqueueNotification(ctx context.Context, stored database.Message) {
	if err := s.Tasks.Bulk.Enqueue(ctx, notifyTask, stored.ID[:], asynq.MaxRetry(0)); err != nil {
		s.Logger.ErrorContext(ctx, "message notification not enqueued", "error", err)
	}
}

func (s *Service) notifyRecipients(ctx context.Context, payload []byte) error {
	found, err := s.DB.ListMessagesByID(ctx, []uuid.UUID{uuid.UUID(payload)})
	if err != nil || len(found) == 0 || found[0].DeletedAt != nil || found[0].Filtered {
		return err
	}
	stored := found[0]
	channel, err := s.Permissions.GetChannel(ctx, stored.AuthorID, stored.ChannelID)
	if _, isRefusal := errors.AsType[*api.Error](err); isRefusal {
		return nil // The author has lost access since.
	}
	if err != nil {
		return err
	}
	candidateIDs, err := s.DB.ListNotificationCandidates(ctx, database.ListNotificationCandidatesParams{
		ServerID: channel.ServerID, ChannelID: channel.ID, Sequence: stored.Sequence, AuthorID: stored.AuthorID,
		IsEveryone: mentionsEveryone(stored),
	})
	if err != nil || len(candidateIDs) == 0 {
		return err
	}
	compose, err := s.createComposer(ctx, channel, stored)
	if err != nil {
		return err
	}
	for userIDs := range slices.Chunk(candidateIDs, recipientBatchSize) {
		viewers, err := s.Permissions.ListViewers(ctx, channel, userIDs)
		if err != nil {
			return err
		}
		viewerIDs := api.ConvertAll(viewers, func(viewer api.MentionedUser) uuid.UUID { return viewer.User.ID })
		s.Notifications.Notify(ctx, viewerIDs, compose)
	}
	return nil
}

func (s *Service) createComposer(ctx context.Context, channel permission.Channel, stored database.Message) (push.Composer, error) {
	messages, err := s.describeAll(ctx, channel.ServerID, []database.Message{stored}, map[uuid.UUID]profile{})
	if err != nil {
		return nil, err
	}
	message := messages[0]
	title := getDisplayName(message.Author, message.AuthorNickname)
	data := map[string]string{"type": "message", "channelId": channel.ID.String(), "messageId": message.ID.String()}
	switch {
	case channel.ServerID != uuid.Nil:
		serverName, err := s.DB.GetServerName(ctx, channel.ServerID)
		if err != nil {
			return nil, fmt.Errorf("get server name: %w", err)
		}
		title = fmt.Sprintf("%s (#%s, %s)", title, channel.Name, serverName)
		data["serverId"] = channel.ServerID.String()
	case channel.Name != "":
		title = fmt.Sprintf("%s (%s)", title, channel.Name)
	}
	preview := createPreview(message)
	return func(locale api.Locale) api.Notification {
		body := cmp.Or(preview, translation.GetText(string(locale), "message.attachment"))
		return api.Notification{ID: message.ID.String(), Title: title, Body: body, Data: data}
	}, nil
}

// createPreview returns the start of a message on one line, with names for ids and without spoilers.
func createPreview(message api.Message) string {
	namesByID := map[uuid.UUID]string{}
	if mentions := message.Mentions; mentions != nil {
		for _, mentioned := range mentions.Users {
			namesByID[mentioned.User.ID] = getDisplayName(mentioned.User, mentioned.Nickname)
		}
		for _, role := range mentions.Roles {
			namesByID[role.ID] = role.Name
		}
	}
	preview := api.CollapseSpace(markup.ReplaceMentions(markup.MaskSpoilers(message.Content), namesByID))
	if texts := message.Components.ListTexts(); preview == "" && len(texts) > 0 {
		preview = *texts[0].Value
	}
	if characters := []rune(preview); len(characters) > maxPreviewLength {
		return string(characters[:maxPreviewLength]) + "…"
	}
	return preview
}

func getDisplayName(user api.User, nickname *string) string {
	if nickname != nil {
		return *nickname
	}
	return user.Username
}
