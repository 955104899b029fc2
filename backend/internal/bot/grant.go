package bot

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/role"
)

var (
	postingPermissions = permission.NewSet(api.PermissionViewChannel, api.PermissionSendMessages)
	// usablePermissions are the only ones that an operation open to bots checks.
	usablePermissions = postingPermissions | permission.NewSet(
		api.PermissionAttachFiles, api.PermissionAddReactions, api.PermissionMentionEveryone, api.PermissionManageMessages,
		api.PermissionManageRoles, api.PermissionModerateMembers, api.PermissionKickMembers, api.PermissionBanMembers,
	)
)

// grant gives a bot that is already a member what a manager has consented to.
type grant struct {
	change      *admin.Change
	offered     offer
	available   targets
	permissions permission.Set
	bindings    bindings
}

// apply also sets the targets of the bindings whose roles it creates.
func (g grant) apply(ctx context.Context) error {
	botRoleID, err := g.setBotRole(ctx)
	if err != nil {
		return err
	}
	if err := g.createMissingRoles(ctx); err != nil {
		return err
	}
	if err := g.raiseBotRole(ctx, botRoleID); err != nil {
		return err
	}
	return g.applyOverrides(ctx)
}

func (g grant) setBotRole(ctx context.Context) (uuid.UUID, error) {
	tx, botID := g.change.Tx, g.offered.userID
	botRole := g.available.findRole(func(role database.Role) bool { return role.BotID != nil && *role.BotID == botID })
	if botRole == nil {
		botRole = &database.Role{ID: uuid.New(), ServerID: g.change.Server.ID, Name: g.offered.bot.Name}
		if err := role.InsertLowest(ctx, tx, *botRole); err != nil {
			return uuid.Nil, err
		}
		if _, err := tx.AssignRole(ctx, database.AssignRoleParams{ServerID: botRole.ServerID, UserID: botID, RoleID: botRole.ID}); err != nil {
			return uuid.Nil, fmt.Errorf("assign role of bot: %w", err)
		}
	}
	if err := tx.SetBotRole(ctx, database.SetBotRoleParams{ID: botRole.ID, BotID: &botID, Permissions: int64(g.permissions)}); err != nil {
		return uuid.Nil, fmt.Errorf("set role of bot: %w", err)
	}
	return botRole.ID, nil
}

func (g grant) createMissingRoles(ctx context.Context) error {
	for _, setting := range g.offered.required.Settings {
		if bound := g.bindings[setting.GetKey()]; !bound.IsWritable || bound.TargetID != nil {
			continue
		}
		created := database.Role{ID: uuid.New(), ServerID: g.change.Server.ID, Name: setting.Name}
		if err := role.InsertLowest(ctx, g.change.Tx, created); err != nil {
			return err
		}
		if err := g.change.Audit(ctx, api.AuditActionRoleCreate, created.ID, api.AuditDetail{RoleName: &created.Name}); err != nil {
			return err
		}
		g.bindings[setting.GetKey()] = binding{TargetID: &created.ID, IsWritable: true}
	}
	return nil
}

// raiseBotRole moves the bot's role directly above the highest role that it hands out. The manager
// may assign that role, so the bot stays below the manager.
func (g grant) raiseBotRole(ctx context.Context, botRoleID uuid.UUID) error {
	roles, err := g.change.Tx.ListRoles(ctx, g.change.Server.ID)
	if err != nil {
		return fmt.Errorf("list roles: %w", err)
	}
	ids := api.ConvertAll(roles[:len(roles)-1], func(role database.Role) uuid.UUID { return role.ID })
	botIndex, highestIndex := slices.Index(ids, botRoleID), slices.IndexFunc(ids, g.bindings.isWritable)
	if highestIndex < 0 || highestIndex > botIndex {
		return nil
	}
	if err := g.change.Tx.ReorderRoles(ctx, slices.Insert(slices.Delete(ids, botIndex, botIndex+1), highestIndex, botRoleID)); err != nil {
		return fmt.Errorf("reorder roles: %w", err)
	}
	return nil
}

// applyOverrides opens the channels chosen for the flow's messages, closes those chosen before, and
// denies a new bot whatever the manager lacks in a channel. A manager cannot change an installed bot
// that has more than they do.
func (g grant) applyOverrides(ctx context.Context) error {
	member, err := g.change.Permissions.GetTarget(ctx, g.offered.userID, g.change.Server.ID)
	if err != nil {
		return err
	}
	if err := g.change.Actor.Permissions.RequireHeld(member.Permissions & usablePermissions); err != nil {
		return err
	}
	botChannels, err := g.change.Permissions.ListChannels(ctx, member.MemberAccess)
	if err != nil {
		return err
	}
	heldByBot, heldByManager := indexPermissions(botChannels), indexPermissions(g.available.channels)
	for channelID, held := range heldByBot {
		excess := held & usablePermissions &^ heldByManager[channelID]
		if excess != 0 && g.offered.installed != nil {
			return api.NewError(api.ErrorCodePermissionNotHeld, "bot has a permission in a channel where the caller lacks it")
		}
		if err := g.extendOverride(ctx, channelID, 0, excess); err != nil {
			return err
		}
	}
	for channelID, held := range heldByManager {
		if g.bindings.isWritable(channelID) && held.Has(api.PermissionManageRoles) {
			if err := g.extendOverride(ctx, channelID, postingPermissions&g.permissions&held&^heldByBot[channelID], 0); err != nil {
				return err
			}
		}
	}
	return g.withdrawOverrides(ctx)
}

// withdrawOverrides takes back what an earlier consent allowed in a channel and this one does not.
func (g grant) withdrawOverrides(ctx context.Context) error {
	previous := g.offered.getBindings()
	for _, channel := range g.available.channels {
		withdrawn := postingPermissions
		if g.bindings.isWritable(channel.ID) {
			withdrawn &^= g.permissions
		}
		if withdrawn == 0 || !previous.isWritable(channel.ID) {
			continue
		}
		err := g.change.Tx.WithdrawMemberOverride(ctx, database.WithdrawMemberOverrideParams{
			ChannelID: channel.ID, UserID: g.offered.userID, Withdrawn: int64(withdrawn),
		})
		if err != nil {
			return fmt.Errorf("withdraw override of bot: %w", err)
		}
	}
	return nil
}

func (g grant) extendOverride(ctx context.Context, channelID uuid.UUID, allow, deny permission.Set) error {
	if allow|deny == 0 {
		return nil
	}
	err := g.change.Tx.ExtendMemberOverride(ctx, database.ExtendMemberOverrideParams{
		ChannelID: channelID, UserID: g.offered.userID, Allow: int64(allow), Deny: int64(deny),
	})
	if err != nil {
		return fmt.Errorf("extend override of bot: %w", err)
	}
	return nil
}

func indexPermissions(channels []permission.Channel) map[uuid.UUID]permission.Set {
	permissionsByID := make(map[uuid.UUID]permission.Set, len(channels))
	for _, channel := range channels {
		permissionsByID[channel.ID] = channel.Permissions
	}
	return permissionsByID
}
