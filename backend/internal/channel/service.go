// Package channel manages the channels and categories of a server, their order and their overrides.
package channel

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
)

// Service implements channels, categories and overrides.
type Service struct {
	*admin.Runner
	Servers admin.ServerGetter
}

// Create adds a text or voice channel.
func (s *Service) Create(
	ctx context.Context, caller api.Caller, serverID uuid.UUID, creation api.ChannelCreation,
) (api.Channel, error) {
	var channel permission.Channel
	err := s.RunWithPermission(ctx, caller, serverID, api.PermissionManageChannels, func(change *admin.Change) error {
		if err := change.Actor.Permissions.RequireHeld(viewChannel); err != nil {
			return err
		}
		channelID, err := insertChannel(ctx, change, creation)
		if err != nil {
			return err
		}
		if creation.IsPrivate != nil && *creation.IsPrivate {
			if err := restrictToActor(ctx, change, channelID); err != nil {
				return err
			}
		}
		if channel, err = change.Permissions.GetChannel(ctx, caller.UserID, channelID); err != nil {
			return err
		}
		change.PublishAccessChange(event.ServerTopic(serverID))
		change.PublishUpdate(event.ChannelTopic(channelID))
		return change.AuditInChannel(ctx, channel, api.AuditActionChannelCreate, channelID, api.AuditDetail{})
	})
	return channel.Describe(), err
}

// Update changes the name, the topic or the slow mode of a channel.
func (s *Service) Update(
	ctx context.Context, caller api.Caller, channelID uuid.UUID, update api.ChannelUpdate,
) (api.Channel, error) {
	var updated permission.Channel
	err := s.RunInChannel(ctx, caller, channelID, func(change *admin.Change, channel permission.Channel) (err error) {
		required := api.PermissionManageChannels
		if update.Name == nil && update.Topic == nil && channel.Permissions.Has(api.PermissionManageMessages) {
			required = api.PermissionManageMessages
		}
		if err := requireManagement(channel, required); err != nil {
			return err
		}
		if updated, err = applyUpdate(channel, update); err != nil {
			return err
		}
		err = change.Tx.UpdateChannel(ctx, database.UpdateChannelParams{
			ID: channelID, Name: updated.Name, Topic: updated.Topic, SlowModeSec: updated.SlowModeSec,
		})
		if err != nil {
			return fmt.Errorf("update channel: %w", err)
		}
		change.PublishUpdate(event.ChannelTopic(channelID))
		return auditUpdate(ctx, change, channel, updated)
	})
	return updated.Describe(), err
}

// Delete deletes a channel and its messages.
func (s *Service) Delete(ctx context.Context, caller api.Caller, channelID uuid.UUID) error {
	return s.RunInChannel(ctx, caller, channelID, func(change *admin.Change, channel permission.Channel) error {
		if err := requireManagement(channel, api.PermissionManageChannels); err != nil {
			return err
		}
		topic := event.ChannelTopic(channelID)
		if err := change.EndVoice(ctx, topic); err != nil {
			return err
		}
		if err := change.Tx.DeleteChannel(ctx, channelID); err != nil {
			return fmt.Errorf("delete channel: %w", err)
		}
		change.PublishUpdate(topic)
		change.PublishAccessChange(topic)
		return change.AuditInChannel(ctx, channel, api.AuditActionChannelDelete, channelID, api.AuditDetail{})
	})
}

// requireManagement fails unless the member has name in channel, and channel is not a ticket.
func requireManagement(channel permission.Channel, name api.Permission) error {
	return cmp.Or(channel.Permissions.Require(name), requireOrdinaryType(api.ChannelType(channel.Type)))
}

func requireOrdinaryType(channelType api.ChannelType) error {
	if channelType != api.ChannelTypeText && channelType != api.ChannelTypeVoice {
		return api.NewError(api.ErrorCodeInvalidRequest, "this route does not manage a %s channel", channelType)
	}
	return nil
}

func insertChannel(ctx context.Context, change *admin.Change, creation api.ChannelCreation) (uuid.UUID, error) {
	name, nameErr := normalizeName(creation.Name, creation.Type)
	topic, topicErr := normalizeTopic(creation.Topic)
	if err := cmp.Or(requireOrdinaryType(creation.Type), nameErr, topicErr); err != nil {
		return uuid.Nil, err
	}
	if creation.CategoryID != nil {
		if _, err := getCategory(ctx, change, *creation.CategoryID); err != nil {
			return uuid.Nil, err
		}
	}
	totals, err := change.Tx.GetChannelTotals(ctx, change.Server.ID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("count channels: %w", err)
	}
	if totals.ChannelCount >= api.MaxChannels {
		return uuid.Nil, api.NewLimitError(api.ErrorCodeChannelLimitReached, "server already has %d channels", api.MaxChannels)
	}
	return change.Tx.CreateChannel(ctx, database.CreateChannelParams{
		ServerID:   change.Server.ID,
		CategoryID: creation.CategoryID,
		Type:       string(creation.Type),
		Name:       name,
		Topic:      topic,
		Position:   totals.NextPosition,
	})
}

func applyUpdate(channel permission.Channel, update api.ChannelUpdate) (permission.Channel, error) {
	var nameErr, topicErr error
	// An imported name need not be in normal form, and stays as it is until it is changed.
	if update.Name != nil && *update.Name != channel.Name {
		channel.Name, nameErr = normalizeName(*update.Name, api.ChannelType(channel.Type))
	}
	if update.Topic != nil {
		channel.Topic, topicErr = normalizeTopic(update.Topic)
	}
	if update.SlowModeSec != nil {
		channel.SlowModeSec = *update.SlowModeSec
	}
	return channel, cmp.Or(nameErr, topicErr)
}

func auditUpdate(ctx context.Context, change *admin.Change, previous, updated permission.Channel) error {
	getTopic := func(channel permission.Channel) string { return *cmp.Or(channel.Topic, new("")) }
	for _, field := range []struct {
		isChanged bool
		action    api.AuditAction
		detail    api.AuditDetail
	}{
		{updated.Name != previous.Name, api.AuditActionChannelRename, api.AuditDetail{PreviousName: &previous.Name}},
		{getTopic(updated) != getTopic(previous), api.AuditActionChannelTopicUpdate, api.AuditDetail{}},
		{
			updated.SlowModeSec != previous.SlowModeSec,
			api.AuditActionSlowModeUpdate,
			api.AuditDetail{SlowModeSec: &updated.SlowModeSec},
		},
	} {
		if !field.isChanged {
			continue
		}
		if err := change.AuditInChannel(ctx, updated, field.action, updated.ID, field.detail); err != nil {
			return err
		}
	}
	return nil
}

func normalizeName(input string, channelType api.ChannelType) (string, error) {
	if channelType == api.ChannelTypeText {
		input = api.CollapseSpace(strings.TrimLeft(api.CollapseSpace(input), "#"))
		input = strings.ToLower(strings.ReplaceAll(input, " ", "-"))
	}
	return api.NormalizeName(input, api.MaxNameLength, api.ErrorCodeInvalidName)
}

func normalizeTopic(input *string) (*string, error) {
	return api.NormalizeOptionalText(input, api.MaxTopicLength, api.ErrorCodeInvalidTopic)
}
