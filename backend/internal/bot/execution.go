package bot

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/bot/flow"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/role"
)

var errSettingMissing = api.NewError(api.ErrorCodeBotSettingMissing, "role or channel of the block is not chosen, deleted or hidden")

var memberActionByBlockType = map[api.FlowBlockType]api.MemberAction{
	api.FlowBlockTypeWarn: api.MemberActionWarn,
	api.FlowBlockTypeMute: api.MemberActionMute,
	api.FlowBlockTypeKick: api.MemberActionKick,
	api.FlowBlockTypeBan:  api.MemberActionBan,
}

// execution is the flow.Environment of one run. It acts as the bot.
type execution struct {
	*Service
	cause
	runID           uuid.UUID
	bot             api.Caller
	serverID        uuid.UUID
	bindings        bindings
	isMemberRequest bool
	// completedSteps is empty unless the run is resumed.
	completedSteps []api.FlowStep
}

// HasRole reads the member on each call, so it sees the run's own changes. A former member has no role.
func (e *execution) HasRole(ctx context.Context, roleName string) (bool, error) {
	roleID := e.bindings[flow.GetSettingKey(api.BotSettingKindRole, roleName)].TargetID
	actor, err := e.Permissions.GetTarget(ctx, e.actorID, e.serverID)
	if errors.Is(err, permission.ErrMemberNotFound) {
		return false, nil
	}
	return roleID != nil && slices.Contains(actor.RoleIDs, *roleID), err
}

// IsInChannel compares the channel of the trigger.
func (e *execution) IsInChannel(channelName string) bool {
	channelID := e.bindings[flow.GetSettingKey(api.BotSettingKindChannel, channelName)].TargetID
	return channelID != nil && *channelID == e.channelID
}

// Perform calls the service that a person's request would reach.
func (e *execution) Perform(ctx context.Context, action flow.Action) error {
	switch blockType := action.Block.Type; {
	case flow.IsSend(blockType):
		return e.sendMessage(ctx, action)
	case blockType == api.FlowBlockTypeReplyPrivately:
		reply, err := e.Messages.BuildPrivateReply(ctx, e.bot, e.channelID, action.Text, nil)
		if err == nil {
			e.Events.Publish(ctx, event.UserTopic(e.actorID), event.PrivateReplyNew, reply)
		}
		return err
	case blockType == api.FlowBlockTypeAddRole, blockType == api.FlowBlockTypeRemoveRole:
		return e.changeRole(ctx, action.Block)
	case blockType == api.FlowBlockTypeDeleteMessage:
		return e.deleteMessage(ctx)
	default:
		return e.moderate(ctx, action)
	}
}

func (e *execution) sendMessage(ctx context.Context, action flow.Action) error {
	request := api.MessageSendRequest{
		ChannelID: e.channelID, ClientID: uuid.NewSHA1(e.runID, []byte(action.Block.ID)), Content: action.Text, Components: action.Components,
	}
	if name := action.Block.ChannelName; flow.NormalizeChannelName(name) != "" {
		request.ChannelID = *cmp.Or(e.bindings[flow.GetSettingKey(api.BotSettingKindChannel, name)].TargetID, &uuid.Nil)
	}
	// The target is stored first, because a member can press a button as soon as it is published.
	if action.Components != nil && e.target.UserID != uuid.Nil {
		err := e.DB.CreateFlowTarget(ctx, database.CreateFlowTargetParams{
			ClientID: request.ClientID, ChannelID: request.ChannelID, Target: encodeJSON(e.target),
		})
		if err != nil {
			return fmt.Errorf("create flow target: %w", err)
		}
	}
	if err := e.recordNamedUsers(ctx, action, request); err != nil {
		return err
	}
	_, err := e.Messages.Send(ctx, e.bot, request)
	return explainNotFound(err)
}

func (e *execution) recordNamedUsers(ctx context.Context, action flow.Action, request api.MessageSendRequest) error {
	for name, userID := range map[api.FlowVariable]uuid.UUID{api.FlowVariableUser: e.actorID, api.FlowVariableTarget: e.target.UserID} {
		if userID == uuid.Nil || !action.UsesVariable(name) {
			continue
		}
		err := e.DB.CreateFlowNamedUser(ctx, database.CreateFlowNamedUserParams{
			UserID: userID, BotID: e.bot.UserID, ClientID: request.ClientID, ChannelID: request.ChannelID,
		})
		if err != nil {
			return fmt.Errorf("record named user: %w", err)
		}
	}
	return nil
}

func (e *execution) changeRole(ctx context.Context, block api.FlowBlock) error {
	bound := e.bindings[flow.GetSettingKey(api.BotSettingKindRole, block.RoleName)]
	if !bound.IsWritable {
		return errSettingMissing
	}
	return explainNotFound(e.Roles.ApplyDelegation(ctx, e.bot, role.Delegation{
		ServerID: e.serverID, UserID: e.actorID, RoleID: *bound.TargetID, IsAssigned: block.Type == api.FlowBlockTypeAddRole,
		Permissions: bound.Permissions, IsMemberRequest: e.isMemberRequest,
	}))
}

func explainNotFound(err error) error {
	if refusal, isRefused := errors.AsType[*api.Error](err); isRefused && refusal.Code == api.ErrorCodeNotFound {
		return errSettingMissing
	}
	return err
}

func (e *execution) deleteMessage(ctx context.Context) error {
	if e.isMemberRequest {
		channel, err := e.Permissions.GetChannel(ctx, e.actorID, e.target.ChannelID)
		if err := cmp.Or(err, channel.Require(api.PermissionManageMessages)); err != nil {
			return err
		}
	}
	return e.Messages.Delete(ctx, e.bot, e.target.ChannelID, e.target.MessageID)
}

func (e *execution) moderate(ctx context.Context, action flow.Action) error {
	userID, reason := e.target.UserID, &action.Text
	if userID == uuid.Nil {
		return permission.ErrMemberNotFound
	}
	if e.isMemberRequest {
		if err := e.authorizeActor(ctx, memberActionByBlockType[action.Block.Type]); err != nil {
			return err
		}
	}
	switch action.Block.Type {
	case api.FlowBlockTypeWarn:
		return e.Moderation.Warn(ctx, e.bot, e.serverID, userID, api.ModerationRequest{Reason: reason})
	case api.FlowBlockTypeMute:
		return e.Moderation.Mute(ctx, e.bot, e.serverID, userID, api.MuteRequest{DurationSec: &action.Block.DurationSec, Reason: reason})
	case api.FlowBlockTypeKick:
		return e.Moderation.Kick(ctx, e.bot, e.serverID, userID, api.ModerationRequest{Reason: reason})
	default:
		_, err := e.Moderation.Ban(ctx, e.bot, e.serverID, api.BanRequest{UserIds: []uuid.UUID{userID}, Reason: reason})
		return err
	}
}

// authorizeActor requires that the acting member could apply action to the target without the bot.
func (e *execution) authorizeActor(ctx context.Context, action api.MemberAction) error {
	actor, err := e.Permissions.GetTarget(ctx, e.actorID, e.serverID)
	if err != nil {
		return err
	}
	member, err := e.Permissions.GetTarget(ctx, e.target.UserID, e.serverID)
	if action == api.MemberActionBan && errors.Is(err, permission.ErrMemberNotFound) {
		return actor.Permissions.Require(api.PermissionBanMembers) // A former member has no rank.
	}
	return cmp.Or(err, actor.RequireAction(action, member))
}
