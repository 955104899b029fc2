package bot

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/bot/flow"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
)

// binding is what a server has chosen for one setting of a flow.
type binding struct {
	// TargetID is nil for a role that the server does not have. Nobody holds such a role.
	TargetID *uuid.UUID `json:"targetId,omitempty"`
	// IsWritable records the consent to hand out the role, or to send to the channel.
	IsWritable bool `json:"isWritable,omitempty"`
	// Permissions are those that the role had at that consent.
	Permissions permission.Set `json:"permissions,omitempty"`
}

// bindings is the bot_installations.bindings column, by setting key.
type bindings map[string]binding

// targets holds what a manager can choose for a setting.
type targets struct {
	authority permission.RoleAuthority
	// roles is ordered from the highest, without @everyone.
	roles []database.Role
	// channels are those that the manager can view.
	channels []permission.Channel
}

func loadTargets(ctx context.Context, queries *database.Queries, permissions *permission.Service, actor permission.Member) (targets, error) {
	roles, err := queries.ListRoles(ctx, actor.ServerID)
	if err != nil {
		return targets{}, fmt.Errorf("list roles: %w", err)
	}
	loaded := targets{roles: slices.DeleteFunc(roles, func(role database.Role) bool { return role.ID == role.ServerID })}
	if loaded.authority, err = permissions.GetRoleAuthority(ctx, actor); err != nil {
		return targets{}, err
	}
	loaded.channels, err = permissions.ListChannels(ctx, actor.MemberAccess)
	return loaded, err
}

func (t targets) findRole(isMatch func(database.Role) bool) *database.Role {
	if index := slices.IndexFunc(t.roles, isMatch); index >= 0 {
		return &t.roles[index]
	}
	return nil
}

func (t targets) findTextChannelID(isMatch func(permission.Channel) bool) *uuid.UUID {
	for _, channel := range t.channels {
		if api.ChannelType(channel.Type) == api.ChannelTypeText && isMatch(channel) {
			return &channel.ID
		}
	}
	return nil
}

// proposeTarget returns the default for a setting. A stranger's flow cannot obtain an existing
// role or a private channel by naming it: the manager has to choose those.
func (t targets) proposeTarget(offered offer, setting flow.Setting) *uuid.UUID {
	current := offered.getBindings()[setting.GetKey()]
	isCurrent := func(id uuid.UUID) bool {
		return current.TargetID != nil && *current.TargetID == id && (current.IsWritable || !setting.IsWritten || offered.isTrusted)
	}
	isNamed := func(name string) bool { return flow.GetSettingKey(setting.Kind, name) == setting.GetKey() }

	if setting.Kind == api.BotSettingKindChannel {
		return cmp.Or(
			t.findTextChannelID(func(channel permission.Channel) bool { return isCurrent(channel.ID) }),
			t.findTextChannelID(func(channel permission.Channel) bool {
				return isNamed(channel.Name) && (offered.isTrusted || !channel.IsPrivate)
			}),
			t.findTextChannelID(func(channel permission.Channel) bool { return !channel.IsPrivate }),
		)
	}
	role := cmp.Or(
		t.findRole(func(role database.Role) bool { return isCurrent(role.ID) }),
		t.findRole(func(role database.Role) bool {
			return isNamed(role.Name) && role.BotID == nil &&
				(!setting.IsWritten || offered.isTrusted && t.authority.RequireAssignable(role) == nil)
		}),
	)
	if role == nil {
		return nil
	}
	return &role.ID
}

// bind authorizes the manager's choices. A writable binding without a target is a role to create.
func (t targets) bind(offered offer, granted permission.Set, chosen []api.BotSetting) (bindings, error) {
	chosenIDs := map[string]*uuid.UUID{}
	for _, choice := range chosen {
		chosenIDs[flow.GetSettingKey(choice.Kind, choice.Name)] = choice.TargetID
	}
	result := bindings{}
	for _, setting := range offered.required.Settings {
		targetID, isChosen := chosenIDs[setting.GetKey()]
		if !isChosen || targetID == nil && setting.Kind == api.BotSettingKindChannel {
			targetID = t.proposeTarget(offered, setting)
		}
		var err error
		if setting.Kind == api.BotSettingKindChannel {
			result[setting.GetKey()], err = t.bindChannel(setting, targetID)
		} else {
			setting.IsWritten = setting.IsWritten && granted.Has(api.PermissionManageRoles)
			result[setting.GetKey()], err = t.bindRole(setting, targetID, offered.getBindings()[setting.GetKey()])
		}
		if err != nil {
			return nil, err
		}
	}
	return result, nil
}

func (t targets) bindChannel(setting flow.Setting, channelID *uuid.UUID) (binding, error) {
	if channelID == nil {
		return binding{}, api.NewError(api.ErrorCodeBotSettingMissing, "choose a text channel for %q", setting.Name)
	}
	if t.findTextChannelID(func(channel permission.Channel) bool { return channel.ID == *channelID }) == nil {
		return binding{}, api.NewError(api.ErrorCodeNotFound, "text channel for %q not found", setting.Name)
	}
	return binding{TargetID: channelID, IsWritable: setting.IsWritten}, nil
}

func (t targets) bindRole(setting flow.Setting, roleID *uuid.UUID, current binding) (binding, error) {
	role := t.findRole(func(role database.Role) bool {
		if roleID != nil {
			return role.ID == *roleID
		}
		// A repeated request keeps the role that it created.
		return setting.IsWritten && current.IsWritable && *current.TargetID == role.ID && role.Name == setting.Name
	})
	switch {
	case role == nil && roleID != nil:
		return binding{}, api.NewError(api.ErrorCodeNotFound, "role for %q not found", setting.Name)
	case role == nil:
		return binding{IsWritable: setting.IsWritten}, nil
	case setting.IsWritten:
		return binding{TargetID: &role.ID, IsWritable: true, Permissions: permission.Set(role.Permissions)}, t.authority.RequireAssignable(*role)
	default:
		return binding{TargetID: &role.ID}, nil
	}
}

// isWritable reports whether the flow may hand out the role, or send to the channel, targetID.
func (b bindings) isWritable(targetID uuid.UUID) bool {
	for _, bound := range b {
		if bound.IsWritable && bound.TargetID != nil && *bound.TargetID == targetID {
			return true
		}
	}
	return false
}
