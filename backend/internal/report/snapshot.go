package report

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/contentfilter"
	"fivestack/backend/internal/database"
)

// attachmentRetention is how long the files of a reported message outlive its deletion.
const attachmentRetention = 90 * 24 * time.Hour

var errTargetNotFound = api.NewError(api.ErrorCodeNotFound, "target not found")

// Snapshot is the target as it was when it was reported. It names users only by id.
type Snapshot struct {
	// BotID is the reported bot or the author of the message, whose owner is the subject.
	BotID uuid.UUID `json:"botId,omitzero"`

	// A message has these fields, and Verdict when the classifier held it.
	Content       string                 `json:"content,omitempty"`
	ChannelID     uuid.UUID              `json:"channelId,omitzero"`
	Components    json.RawMessage        `json:"components,omitempty"`
	AttachmentIDs []uuid.UUID            `json:"attachmentIds,omitempty"`
	Verdict       *contentfilter.Verdict `json:"verdict,omitempty"`

	// A user has these fields.
	Bio        string `json:"bio,omitempty"`
	StatusText string `json:"statusText,omitempty"`

	// A server has these fields.
	ServerName   string   `json:"serverName,omitempty"`
	ChannelNames []string `json:"channelNames,omitempty"`
}

// DecodeSnapshot returns the snapshot of a report.
func DecodeSnapshot(stored database.Report) Snapshot {
	var snapshot Snapshot
	_ = json.Unmarshal(stored.Snapshot, &snapshot) // Only this package writes the column.
	return snapshot
}

// target is what a report is about.
type target struct {
	subjectID uuid.UUID
	snapshot  Snapshot
}

func (s *Service) captureTarget(ctx context.Context, tx *database.Queries, reporterID uuid.UUID, creation api.ReportCreation) (target, error) {
	switch creation.TargetType {
	case api.ReportTargetTypeMessage:
		return s.captureVisibleMessage(ctx, tx, reporterID, creation.TargetID)
	case api.ReportTargetTypeServer:
		return s.captureServer(ctx, tx, reporterID, creation.TargetID)
	default:
		return captureUser(ctx, tx, creation.TargetID)
	}
}

func (s *Service) captureVisibleMessage(ctx context.Context, tx *database.Queries, reporterID, messageID uuid.UUID) (target, error) {
	found, err := tx.ListMessagesByID(ctx, []uuid.UUID{messageID})
	if err != nil {
		return target{}, fmt.Errorf("get message: %w", err)
	}
	if len(found) == 0 || found[0].DeletedAt != nil || found[0].Filtered {
		return target{}, errTargetNotFound
	}
	if _, err := s.Permissions.WithTx(tx).GetChannel(ctx, reporterID, found[0].ChannelID); err != nil {
		return target{}, hideRefusal(err)
	}
	return captureMessage(ctx, tx, found[0], s.Clock.Now())
}

func captureMessage(ctx context.Context, tx *database.Queries, message database.Message, now time.Time) (target, error) {
	attachmentIDs, err := RetainAttachments(ctx, tx, message.ID, now)
	snapshot := Snapshot{
		Content: message.Content, Components: message.Components, ChannelID: message.ChannelID, AttachmentIDs: attachmentIDs,
	}
	if err != nil {
		return target{}, err
	}
	return attributeTarget(ctx, tx, message.AuthorID, snapshot)
}

// attributeTarget makes userID the subject, or its owner when it is a bot.
func attributeTarget(ctx context.Context, tx *database.Queries, userID uuid.UUID, snapshot Snapshot) (target, error) {
	bot, err := tx.GetOwnedBot(ctx, userID)
	if database.IsNoRows(err) {
		return target{subjectID: userID, snapshot: snapshot}, nil
	}
	if err != nil {
		return target{}, fmt.Errorf("get bot: %w", err)
	}
	snapshot.BotID = userID
	if snapshot.ChannelID == uuid.Nil {
		snapshot.Bio = bot.Description
	}
	return target{subjectID: bot.OwnerID, snapshot: snapshot}, nil
}

// RetainAttachments keeps the files of a message for reviewers, and returns their ids in a stable order.
func RetainAttachments(ctx context.Context, tx *database.Queries, messageID uuid.UUID, now time.Time) ([]uuid.UUID, error) {
	ids, err := tx.RetainAttachments(ctx, database.RetainAttachmentsParams{
		MessageID: messageID, RetainedUntil: now.Add(attachmentRetention),
	})
	if err != nil {
		return nil, fmt.Errorf("retain attachments: %w", err)
	}
	slices.SortFunc(ids, func(a, b uuid.UUID) int { return slices.Compare(a[:], b[:]) })
	return ids, nil
}

func (s *Service) captureServer(ctx context.Context, tx *database.Queries, reporterID, serverID uuid.UUID) (target, error) {
	if _, err := s.Permissions.WithTx(tx).GetMember(ctx, reporterID, serverID); err != nil {
		return target{}, hideRefusal(err)
	}
	server, err := tx.GetServer(ctx, serverID)
	if err != nil {
		return target{}, fmt.Errorf("get server: %w", err)
	}
	channelNames, err := tx.ListChannelNames(ctx, serverID)
	if err != nil {
		return target{}, fmt.Errorf("list channel names: %w", err)
	}
	return target{subjectID: server.OwnerID, snapshot: Snapshot{ServerName: server.Name, ChannelNames: channelNames}}, nil
}

func captureUser(ctx context.Context, tx *database.Queries, userID uuid.UUID) (target, error) {
	user, err := tx.GetUser(ctx, userID)
	if database.IsNoRows(err) || user.Appearance.IsDeleted {
		return target{}, errTargetNotFound
	}
	if err != nil {
		return target{}, fmt.Errorf("get user: %w", err)
	}
	return attributeTarget(ctx, tx, user.ID, Snapshot{Bio: user.Bio, StatusText: user.StatusText})
}

// hideRefusal makes a target that the reporter cannot see indistinguishable from a missing one.
func hideRefusal(err error) error {
	if _, isRefusal := errors.AsType[*api.Error](err); isRefusal {
		return errTargetNotFound
	}
	return err
}
