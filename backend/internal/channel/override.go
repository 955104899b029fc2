package channel

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
)

var viewChannel = permission.NewSet(api.PermissionViewChannel)

// UpdateOverrides replaces the overrides of the listed targets, or changes nothing.
func (s *Service) UpdateOverrides(
	ctx context.Context, caller api.Caller, channelID uuid.UUID, update api.OverridesUpdate,
) error {
	return s.RunInChannel(ctx, caller, channelID, func(change *admin.Change, channel permission.Channel) error {
		if err := requireManagement(channel, api.PermissionManageRoles); err != nil {
			return err
		}
		isListed := map[uuid.UUID]bool{}
		for _, input := range update.Items {
			if isListed[input.TargetID] {
				return api.NewError(api.ErrorCodeInvalidRequest, "target %s is listed twice", input.TargetID)
			}
			isListed[input.TargetID] = true
			if err := replaceOverride(ctx, change, channel, input); err != nil {
				return err
			}
		}
		overrideCount, err := change.Tx.CountOverrides(ctx, channelID)
		if err != nil {
			return fmt.Errorf("count overrides: %w", err)
		}
		if overrideCount > api.MaxOverridesPerChannel {
			return api.NewLimitError(
				api.ErrorCodeOverrideLimitReached, "a channel has at most %d overrides", api.MaxOverridesPerChannel)
		}

		// The first update reaches those who lose the channel, and the second those who gain it.
		change.PublishUpdate(event.ChannelTopic(channelID))
		change.PublishAccessChange(event.ServerTopic(channel.ServerID))
		change.PublishUpdate(event.ChannelTopic(channelID))
		return nil
	})
}

func replaceOverride(ctx context.Context, change *admin.Change, channel permission.Channel, input api.OverrideInput) error {
	allow, deny := permission.NewSet(input.Allow...), permission.NewSet(input.Deny...)
	if allow&deny != 0 || (allow|deny)&^permission.ChannelScoped != 0 {
		return api.NewError(api.ErrorCodeInvalidRequest, "allow and deny must be disjoint sets of channel permissions")
	}
	previous := findOverride(channel.Overrides(), input.TargetID)
	changed := (allow ^ previous.Allow) | (deny ^ previous.Deny)
	if changed == 0 {
		return nil
	}
	if err := channel.Permissions.RequireHeld(changed); err != nil {
		return err
	}

	params := database.CreateOverrideParams{ChannelID: channel.ID, Allow: int64(allow), Deny: int64(deny)}
	detail := api.AuditDetail{Allowed: new(allow.ToNames()), Denied: new(deny.ToNames())}
	if input.TargetType == api.OverrideTargetTypeRole {
		role, err := change.GetRole(ctx, input.TargetID)
		if err != nil {
			return err
		}
		if err := requireRoleTarget(change.Actor, role); err != nil {
			return err
		}
		params.RoleID, detail.RoleName = &role.ID, &role.Name
	} else {
		if err := requireMemberTarget(ctx, change, channel, input); err != nil {
			return err
		}
		params.UserID = &input.TargetID
	}

	err := change.Tx.DeleteOverride(ctx, database.DeleteOverrideParams{
		ChannelID: channel.ID, RoleID: params.RoleID, UserID: params.UserID,
	})
	if err == nil && allow|deny != 0 {
		err = change.Tx.CreateOverride(ctx, params)
	}
	if err != nil {
		return fmt.Errorf("replace override: %w", err)
	}
	return change.AuditInChannel(ctx, channel, api.AuditActionOverrideUpdate, input.TargetID, detail)
}

func requireRoleTarget(actor permission.Member, role database.Role) error {
	if role.ID == role.ServerID {
		return nil
	}
	return actor.RequireAboveRole(role.Position)
}

// requireMemberTarget also accepts a former member who still has an override.
func requireMemberTarget(ctx context.Context, change *admin.Change, channel permission.Channel, input api.OverrideInput) error {
	target, err := change.Permissions.GetTarget(ctx, input.TargetID, channel.ServerID)
	if errors.Is(err, permission.ErrMemberNotFound) {
		users, listErr := change.Tx.ListOverrideUsers(ctx, channel.ID)
		if listErr != nil {
			return fmt.Errorf("list override users: %w", listErr)
		}
		if slices.ContainsFunc(users, func(user database.ListOverrideUsersRow) bool { return user.ID == input.TargetID }) {
			err = nil
		}
	}
	return cmp.Or(err, change.Actor.RequireAboveMember(target))
}

// restrictToActor hides a new channel from everyone except the actor and the administrators.
func restrictToActor(ctx context.Context, change *admin.Change, channelID uuid.UUID) error {
	if err := change.Actor.Permissions.Require(api.PermissionManageRoles); err != nil {
		return err
	}
	err := change.Tx.CreateOverride(ctx, database.CreateOverrideParams{
		ChannelID: channelID, RoleID: &change.Server.ID, Deny: int64(viewChannel),
	})
	if err != nil || change.Actor.IsAdministrator() {
		return err
	}
	return change.Tx.CreateOverride(ctx, database.CreateOverrideParams{
		ChannelID: channelID, UserID: &change.Actor.UserID, Allow: int64(viewChannel),
	})
}

// findOverride returns an empty override when targetID has none.
func findOverride(overrides []permission.Override, targetID uuid.UUID) permission.Override {
	for _, override := range overrides {
		if override.TargetID == targetID {
			return override
		}
	}
	return permission.Override{TargetID: targetID}
}
