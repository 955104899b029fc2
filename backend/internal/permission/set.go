// Package permission decides what a member may do in a server and in its channels.
package permission

import (
	"slices"

	"fivestack/backend/internal/api"
)

// EveryoneName is the name of the role that every member has.
const EveryoneName = "@everyone"

// Set is a bitset of permissions, as stored in PostgreSQL.
type Set int64

// namesByBit assigns each permission its bit. The bits are stored: only append to this list.
var namesByBit = []api.Permission{
	api.PermissionAdministrator,
	api.PermissionManageServer,
	api.PermissionManageChannels,
	api.PermissionManageRoles,
	api.PermissionViewAuditLog,
	api.PermissionCreateInvite,
	api.PermissionViewChannel,
	api.PermissionSendMessages,
	api.PermissionManageMessages,
	api.PermissionConnect,
	api.PermissionSpeak,
	api.PermissionKickMembers,
	api.PermissionBanMembers,
	api.PermissionModerateMembers,
	api.PermissionChangeNickname,
	api.PermissionManageNicknames,
	api.PermissionAttachFiles,
	api.PermissionAddReactions,
	api.PermissionMentionEveryone,
}

var (
	// All holds every permission.
	All = NewSet(namesByBit...)
	// Default holds the permissions of the @everyone role of a new server.
	Default = NewSet(
		api.PermissionCreateInvite,
		api.PermissionViewChannel,
		api.PermissionSendMessages,
		api.PermissionConnect,
		api.PermissionSpeak,
		api.PermissionChangeNickname,
		api.PermissionAttachFiles,
		api.PermissionAddReactions,
	)
	// ChannelScoped holds the permissions that apply to a channel.
	ChannelScoped = NewSet(
		api.PermissionManageChannels,
		api.PermissionManageRoles,
		api.PermissionViewChannel,
		api.PermissionSendMessages,
		api.PermissionManageMessages,
		api.PermissionConnect,
		api.PermissionSpeak,
		api.PermissionAttachFiles,
		api.PermissionAddReactions,
		api.PermissionMentionEveryone,
	)
	withdrawnByMute = NewSet(api.PermissionSendMessages, api.PermissionAddReactions, api.PermissionSpeak)
)

// NewSet returns the set of names, which must be values of the Permission schema.
func NewSet(names ...api.Permission) Set {
	var set Set
	for _, name := range names {
		set |= 1 << slices.Index(namesByBit, name)
	}
	return set
}

// Has reports whether the set contains name.
func (s Set) Has(name api.Permission) bool {
	return s&NewSet(name) != 0
}

// Require returns a forbidden error unless the set contains name.
func (s Set) Require(name api.Permission) error {
	if !s.Has(name) {
		return api.NewError(api.ErrorCodeForbidden, "the %s permission is required", name)
	}
	return nil
}

// ToNames returns the API form of the set.
func (s Set) ToNames() []api.Permission {
	names := []api.Permission{}
	for bit, name := range namesByBit {
		if s&(1<<bit) != 0 {
			names = append(names, name)
		}
	}
	return names
}
