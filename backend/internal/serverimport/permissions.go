package serverimport

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/permission"
)

// sourceNames names the permissions of the source by bit index.
var sourceNames = strings.Fields(`
	CREATE_INSTANT_INVITE KICK_MEMBERS BAN_MEMBERS ADMINISTRATOR MANAGE_CHANNELS MANAGE_GUILD ADD_REACTIONS
	VIEW_AUDIT_LOG PRIORITY_SPEAKER STREAM VIEW_CHANNEL SEND_MESSAGES SEND_TTS_MESSAGES MANAGE_MESSAGES EMBED_LINKS
	ATTACH_FILES READ_MESSAGE_HISTORY MENTION_EVERYONE USE_EXTERNAL_EMOJIS VIEW_GUILD_INSIGHTS CONNECT SPEAK
	MUTE_MEMBERS DEAFEN_MEMBERS MOVE_MEMBERS USE_VAD CHANGE_NICKNAME MANAGE_NICKNAMES MANAGE_ROLES MANAGE_WEBHOOKS
	MANAGE_GUILD_EXPRESSIONS USE_APPLICATION_COMMANDS REQUEST_TO_SPEAK MANAGE_EVENTS MANAGE_THREADS
	CREATE_PUBLIC_THREADS CREATE_PRIVATE_THREADS USE_EXTERNAL_STICKERS SEND_MESSAGES_IN_THREADS
	USE_EMBEDDED_ACTIVITIES MODERATE_MEMBERS VIEW_CREATOR_MONETIZATION_ANALYTICS USE_SOUNDBOARD
	CREATE_GUILD_EXPRESSIONS CREATE_EVENTS USE_EXTERNAL_SOUNDS SEND_VOICE_MESSAGES USE_CLYDE_AI
	SET_VOICE_CHANNEL_STATUS SEND_POLLS USE_EXTERNAL_APPS PIN_MESSAGES BYPASS_SLOWMODE
`)

var permissionBySourceName = map[string]api.Permission{
	"CREATE_INSTANT_INVITE": api.PermissionCreateInvite,
	"KICK_MEMBERS":          api.PermissionKickMembers,
	"BAN_MEMBERS":           api.PermissionBanMembers,
	"ADMINISTRATOR":         api.PermissionAdministrator,
	"MANAGE_CHANNELS":       api.PermissionManageChannels,
	"MANAGE_GUILD":          api.PermissionManageServer,
	"ADD_REACTIONS":         api.PermissionAddReactions,
	"VIEW_AUDIT_LOG":        api.PermissionViewAuditLog,
	"VIEW_CHANNEL":          api.PermissionViewChannel,
	"SEND_MESSAGES":         api.PermissionSendMessages,
	"MANAGE_MESSAGES":       api.PermissionManageMessages,
	"ATTACH_FILES":          api.PermissionAttachFiles,
	"MENTION_EVERYONE":      api.PermissionMentionEveryone,
	"CONNECT":               api.PermissionConnect,
	"SPEAK":                 api.PermissionSpeak,
	"CHANGE_NICKNAME":       api.PermissionChangeNickname,
	"MANAGE_NICKNAMES":      api.PermissionManageNicknames,
	"MANAGE_ROLES":          api.PermissionManageRoles,
	"MODERATE_MEMBERS":      api.PermissionModerateMembers,
}

// permissionConverter converts bitsets, and collects the roles that lose each source permission.
type permissionConverter map[string]map[scalar]bool

// convert returns those of the permissions in bits that exist here and are within scope.
func (c permissionConverter) convert(bits bitset, roleID scalar, scope permission.Set) permission.Set {
	var converted permission.Set
	for _, index := range bits {
		sourceName := fmt.Sprintf("BIT_%d", index)
		if index < len(sourceNames) {
			sourceName = sourceNames[index]
		}
		if name, isSupported := permissionBySourceName[sourceName]; isSupported && scope.Has(name) {
			converted |= permission.NewSet(name)
			continue
		}
		if c[sourceName] == nil {
			c[sourceName] = map[scalar]bool{}
		}
		c[sourceName][roleID] = true
	}
	return converted
}

func (c permissionConverter) listDropped() []api.DroppedPermission {
	dropped := []api.DroppedPermission{}
	for name, roleIDs := range c {
		dropped = append(dropped, api.DroppedPermission{Name: name, RoleCount: len(roleIDs)})
	}
	slices.SortFunc(dropped, func(a, b api.DroppedPermission) int {
		return cmp.Or(cmp.Compare(b.RoleCount, a.RoleCount), cmp.Compare(a.Name, b.Name))
	})
	return dropped
}
