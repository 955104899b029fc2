package permission_test

import (
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
)

var now = time.Date(2030, 1, 1, 0, 0, 0, 0, time.UTC)

// isGrantedByRule decides one permission by reading the documented rule from the last step to the
// first, without bit arithmetic.
func isGrantedByRule(member database.MemberAccess, overrides []permission.Override, name api.Permission) bool {
	hasRoleWith := func(name api.Permission) bool {
		return slices.ContainsFunc(member.RolePermissions, func(bits int64) bool { return permission.Set(bits).Has(name) })
	}
	if member.IsOwner || hasRoleWith(api.PermissionAdministrator) {
		return true
	}
	mutable := []api.Permission{api.PermissionSendMessages, api.PermissionAddReactions, api.PermissionSpeak}
	if member.MutedUntil != nil && now.Before(*member.MutedUntil) && slices.Contains(mutable, name) {
		return false
	}
	for _, targetIDs := range [][]uuid.UUID{{member.UserID}, member.RoleIDs, {member.ServerID}} {
		isDenied := false
		for _, override := range overrides {
			if slices.Contains(targetIDs, override.TargetID) {
				if override.Allow.Has(name) {
					return true
				}
				isDenied = isDenied || override.Deny.Has(name)
			}
		}
		if isDenied {
			return false
		}
	}
	return hasRoleWith(name)
}

func generateCase(random *rand.Rand) (database.MemberAccess, []permission.Override) {
	// Each bit is set with probability 1/8, so that few members are administrators.
	generateSet := func() permission.Set {
		return permission.Set(random.Int64()&random.Int64()&random.Int64()) & permission.All
	}
	member := database.MemberAccess{
		ServerID:        uuid.UUID{1},
		UserID:          uuid.UUID{2},
		IsOwner:         random.IntN(20) == 0,
		RolePermissions: []int64{int64(generateSet())},
	}
	if random.IntN(2) == 0 {
		member.MutedUntil = new(now.Add(time.Duration(random.IntN(3)-1) * time.Second))
	}
	for index := range random.IntN(4) {
		member.RoleIDs = append(member.RoleIDs, uuid.UUID{byte(3 + index)})
		member.RolePermissions = append(member.RolePermissions, int64(generateSet()))
	}

	var overrides []permission.Override
	for _, target := range random.Perm(8)[:random.IntN(9)] {
		overrides = append(overrides, permission.Override{
			TargetID: uuid.UUID{byte(target)}, Allow: generateSet(), Deny: permission.Set(random.Int64()),
		})
	}
	return member, overrides
}

func TestComputeMatchesRule(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 5000 {
		member, overrides := generateCase(random)

		granted := permission.Compute(member, overrides, now)

		for _, name := range permission.All.ToNames() {
			require.Equal(t, isGrantedByRule(member, overrides, name), granted.Has(name),
				"%s of %+v with %+v", name, member, overrides)
		}
	}
}

func TestEveryPermissionOfContractHasBit(t *testing.T) {
	spec, err := api.GetSpec()
	require.NoError(t, err)
	var expected []api.Permission
	for _, name := range spec.Components.Schemas["Permission"].Value.Enum {
		expected = append(expected, api.Permission(name.(string)))
	}

	assert.ElementsMatch(t, expected, permission.All.ToNames())
}
