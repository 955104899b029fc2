package permission

import (
	"cmp"
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
)

// WithTx returns a Service that reads inside the transaction tx.
func (s *Service) WithTx(tx *database.Queries) *Service {
	return &Service{db: tx, clock: s.clock}
}

// GetActor is GetMember followed by Evaluate.
func (s *Service) GetActor(ctx context.Context, userID, serverID uuid.UUID) (Member, error) {
	access, err := s.GetMember(ctx, userID, serverID)
	return Evaluate(access, s.clock.Now()), err
}

// GetTarget returns another member of the actor's server, or member_not_found.
func (s *Service) GetTarget(ctx context.Context, userID, serverID uuid.UUID) (Member, error) {
	target, err := s.GetActor(ctx, userID, serverID)
	if errors.Is(err, errServerNotFound) {
		return target, ErrMemberNotFound
	}
	return target, err
}

// ListHiddenChannelIDs returns the channels of a server that the user cannot view.
func (s *Service) ListHiddenChannelIDs(ctx context.Context, userID, serverID uuid.UUID) ([]uuid.UUID, error) {
	member, err := s.GetActor(ctx, userID, serverID)
	if err != nil || member.IsAdministrator() {
		return nil, err
	}
	rulesByServer, err := s.loadRules(ctx, []uuid.UUID{serverID})
	if err != nil {
		return nil, err
	}
	var channelIDs []uuid.UUID
	now := s.clock.Now()
	for _, rules := range rulesByServer[serverID] {
		if _, isVisible := rules.evaluate(member, now); !isVisible {
			channelIDs = append(channelIDs, rules.row.ID)
		}
	}
	return channelIDs, nil
}

// RoleAuthority decides what an actor may do to roles, including through the roles' overrides.
type RoleAuthority struct {
	actor Member
	// unheldByRole holds the channel permissions that the actor lacks, and that assigning or
	// removing the role would grant.
	unheldByRole map[uuid.UUID]Set
}

// GetRoleAuthority loads the overrides that RoleAuthority needs for actor.
func (s *Service) GetRoleAuthority(ctx context.Context, actor Member) (RoleAuthority, error) {
	authority := RoleAuthority{actor: actor, unheldByRole: map[uuid.UUID]Set{}}
	if actor.IsAdministrator() || !actor.Permissions.Has(api.PermissionManageRoles) {
		return authority, nil
	}
	rulesByServer, err := s.loadRules(ctx, []uuid.UUID{actor.ServerID})
	if err != nil {
		return authority, err
	}
	now := s.clock.Now()
	for _, rules := range rulesByServer[actor.ServerID] {
		held := Compute(actor.MemberAccess, rules.overrides, now)
		for _, override := range rules.overrides {
			granted := override.Allow
			if slices.Contains(actor.RoleIDs, override.TargetID) {
				granted |= override.Deny // Dropping the role would lift the actor's own denial.
			}
			authority.unheldByRole[override.TargetID] |= granted &^ held
		}
	}
	return authority, nil
}

// RequireAssignable fails unless the actor may give role to a member or take it away.
func (a RoleAuthority) RequireAssignable(role database.Role) error {
	held := a.actor.Permissions &^ a.unheldByRole[role.ID]
	return cmp.Or(a.requireOrdinaryRole(role), held.RequireHeld(Set(role.Permissions)|a.unheldByRole[role.ID]))
}

// RequireDeletable fails unless the actor may delete role without gaining a permission.
func (a RoleAuthority) RequireDeletable(role database.Role) error {
	if slices.Contains(a.actor.RoleIDs, role.ID) {
		return a.RequireAssignable(role)
	}
	return a.requireOrdinaryRole(role)
}

// Describe returns the API form of role.
func (a RoleAuthority) Describe(role database.Role) api.Role {
	return api.Role{
		ID:           role.ID,
		Name:         role.Name,
		Color:        role.Color,
		BotID:        role.BotID,
		Permissions:  Set(role.Permissions).ToNames(),
		IsManageable: a.actor.RequireRoleManagement(role.Position) == nil,
		IsAssignable: a.RequireAssignable(role) == nil,
	}
}

func (a RoleAuthority) requireOrdinaryRole(role database.Role) error {
	err := a.actor.RequireRoleManagement(role.Position)
	if err == nil && (role.ID == role.ServerID || role.BotID != nil) {
		return api.NewError(api.ErrorCodeInvalidRequest, "@everyone and the role of a bot cannot be assigned, removed or deleted")
	}
	return err
}
