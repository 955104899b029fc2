package message

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/contentfilter"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/report"
)

// screening is the result of the profanity filter and the classifier for one message.
type screening struct {
	original, masked string
	// components is the value of the components column.
	components []byte
	verdict    contentfilter.Verdict
}

// screenContent normalizes and filters the texts of a message. It masks components in place.
func screenContent(channel permission.Channel, input string, components *api.MessageComponents, attachmentCount int) (screening, error) {
	content, err := normalizeContent(input, attachmentCount > 0 || !components.IsEmpty())
	if err := cmp.Or(err, normalizeComponents(channel, components)); err != nil {
		return screening{}, err
	}
	level, allTexts := contentfilter.Level(channel.FilterLevel), []string{content}
	for _, text := range components.ListTexts() {
		allTexts = append(allTexts, *text.Value)
		*text.Value = contentfilter.Mask(*text.Value, level, channel.Locales...)
	}
	masked, verdict := contentfilter.Screen(content, level, channel.Locales...)
	if len(allTexts) > 1 {
		verdict = contentfilter.Classify(strings.Join(allTexts, "\n"), channel.Locales...)
	}
	return screening{original: content, masked: masked, components: encodeComponents(components), verdict: verdict}, nil
}

// recordScreening reports a held message, or else records whom the message mentions.
func (s *Service) recordScreening(ctx context.Context, tx *database.Queries, stored database.Message, screened screening) error {
	if stored.Filtered {
		return report.CreateForHeldMessage(ctx, tx, stored, screened.original, screened.verdict, s.Clock.Now())
	}
	if len(stored.MentionIDs) == 0 && stored.ReplyToID == nil {
		return nil
	}
	return tx.CreateMentions(ctx, stored.ID)
}

// getAudience returns the topic of those who can see a message.
func getAudience(stored database.Message) event.Topic {
	if stored.Filtered {
		return event.UserTopic(stored.AuthorID)
	}
	return event.ChannelTopic(stored.ChannelID)
}

// publishNew announces a message that was just sent, or released for the first time. It returns
// false when that revision was already announced.
func (s *Service) publishNew(ctx context.Context, stored database.Message, message api.Message) (bool, error) {
	key := fmt.Sprintf("%s:%d", stored.ID, stored.Revision)
	return s.Events.PublishOnce(ctx, key, getAudience(stored), event.MessageNew, message)
}

// publishHiding makes the channel drop the earlier revisions of a message.
func (s *Service) publishHiding(ctx context.Context, stored database.Message) {
	deletion := api.MessageDeletion{ID: stored.ID, ChannelID: stored.ChannelID, Revision: new(stored.Revision - 1)}
	s.Events.Publish(ctx, event.ChannelTopic(stored.ChannelID), event.MessageDelete, deletion)
}

// Release makes a held message visible. One that nobody has seen becomes the newest of its channel,
// so that it is unread; isNew reports that. Call PublishReview after the commit.
func Release(ctx context.Context, tx *database.Queries, messageID uuid.UUID, now time.Time) (isNew bool, err error) {
	isNew, err = tx.ReleaseMessage(ctx, database.ReleaseMessageParams{ID: messageID, Now: now})
	if database.IsNoRows(err) {
		return false, nil // The message is deleted or already visible.
	}
	if err != nil {
		return false, fmt.Errorf("release message: %w", err)
	}
	return isNew, tx.CreateMentions(ctx, messageID)
}

// PublishReview announces the state in which a reviewer left a message. isNew is the result of Release.
func (s *Service) PublishReview(ctx context.Context, messageID uuid.UUID, isNew bool) error {
	found, err := s.DB.ListMessagesByID(ctx, []uuid.UUID{messageID})
	if err != nil || len(found) == 0 {
		return err
	}
	stored := found[0]
	if stored.DeletedAt != nil || stored.Filtered {
		s.publishHiding(ctx, stored)
	}
	if stored.DeletedAt != nil {
		return nil
	}
	serverID, err := s.DB.GetServerIDOfChannel(ctx, stored.ChannelID)
	if err != nil {
		return fmt.Errorf("get server of channel: %w", err)
	}
	messages, err := s.describePage(ctx, api.Caller{}, serverID, found)
	if err != nil {
		return err
	}
	message := messages[0]
	message.OwnReactions = nil
	if !isNew {
		s.Events.Publish(ctx, getAudience(stored), event.MessageNew, message)
		return nil
	}
	isPublished, err := s.publishNew(ctx, stored, message)
	if isPublished && !stored.Filtered {
		s.enqueueNotification(ctx, stored)
	}
	return err
}
