package permission

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
)

// Override changes the permissions of a role or a member in one channel.
type Override struct {
	// TargetID is a role id or a user id. The @everyone role has the id of its server.
	TargetID uuid.UUID
	Allow    Set
	Deny     Set
}

// Compute returns the effective permissions of member in a channel that has overrides, or in the
// server when overrides is empty. The owner and administrators have every permission. Others have
// the union of their roles, changed by the @everyone override, then by their roles' overrides
// combined, then by their own. Each step removes the denied bits, then adds the allowed ones.
// Last, a mute that ends after now withdraws sending, reacting and speaking.
func Compute(member database.MemberAccess, overrides []Override, now time.Time) Set {
	var granted Set
	for _, rolePermissions := range member.RolePermissions {
		granted |= Set(rolePermissions)
	}
	if member.IsOwner || granted.Has(api.PermissionAdministrator) {
		return All
	}

	var everyone, roles, own Override
	for _, override := range overrides {
		switch {
		case override.TargetID == member.ServerID:
			everyone = override
		case override.TargetID == member.UserID:
			own = override
		case slices.Contains(member.RoleIDs, override.TargetID):
			roles.Allow |= override.Allow
			roles.Deny |= override.Deny
		}
	}
	for _, step := range []Override{everyone, roles, own} {
		granted = granted&^step.Deny | step.Allow
	}
	if isMuted(member, now) {
		granted &^= withdrawnByMute
	}
	return granted
}

func isMuted(member database.MemberAccess, now time.Time) bool {
	return member.MutedUntil != nil && member.MutedUntil.After(now)
}
