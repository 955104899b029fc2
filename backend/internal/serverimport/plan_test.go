package serverimport

import (
	"fmt"
	"math/rand/v2"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
)

const (
	sourceAdministrator = 1 << 3
	sourceViewChannel   = 1 << 10
	everyoneJSON        = `{"id": 0, "name": "@everyone", "permissions": "1024"}`
)

func planTemplate(roles, channels string) (*plan, error) {
	source, err := decodeSnapshot(fmt.Appendf(nil,
		`{"name": "Template", "serialized_source_guild": {"roles": [%s], "channels": [%s]}}`, roles, channels))
	if err != nil {
		return nil, err
	}
	return createPlan(source, uuid.New())
}

type sourceRules struct {
	permissions []uint64
	// overwrites holds the allow and deny bits of one channel by role index.
	overwrites map[int][2]uint64
}

// canView transcribes the source's evaluation order for a member who has roleIndexes and @everyone.
func (r sourceRules) canView(roleIndexes []int) bool {
	granted := r.permissions[0]
	var allow, deny uint64
	for _, index := range roleIndexes {
		granted |= r.permissions[index]
		allow |= r.overwrites[index][0]
		deny |= r.overwrites[index][1]
	}
	if granted&sourceAdministrator != 0 {
		return true
	}
	granted = granted&^r.overwrites[0][1] | r.overwrites[0][0]
	return (granted&^deny|allow)&sourceViewChannel != 0
}

func generateTemplate(random *rand.Rand, roleCount int) (rules sourceRules, rolesJSON, channelJSON string) {
	rules.overwrites = map[int][2]uint64{}
	var roles, overwrites []string
	for index := range roleCount {
		bits := random.Uint64()
		if random.IntN(8) != 0 {
			bits &^= sourceAdministrator
		}
		rules.permissions = append(rules.permissions, bits)
		roles = append(roles, fmt.Sprintf(`{"id": %d, "permissions": "%d"}`, index, bits))
		if random.IntN(2) == 0 {
			allow, deny := random.Uint64()&random.Uint64(), random.Uint64()
			rules.overwrites[index] = [2]uint64{allow, deny}
			overwrites = append(overwrites, fmt.Sprintf(`{"id": "%d", "type": 0, "allow": "%d", "deny": "%d"}`, index, allow, deny))
		}
	}
	return rules, strings.Join(roles, ","), fmt.Sprintf(`{"permission_overwrites": [%s]}`, strings.Join(overwrites, ","))
}

func TestEveryRoleCombinationSeesWhatItSawInSource(t *testing.T) {
	const roleCount = 4
	random := rand.New(rand.NewPCG(3, 4))
	for range 300 {
		rules, rolesJSON, channelJSON := generateTemplate(random, roleCount)
		planned, err := planTemplate(rolesJSON, channelJSON)
		require.NoError(t, err)
		overrides := planned.groupOverrides()[planned.channels[0].ID]

		for combination := range 1 << (roleCount - 1) {
			member := database.MemberAccess{ServerID: planned.serverID, RolePermissions: []int64{planned.roles[0].Permissions}}
			var roleIndexes []int
			for index := 1; index < roleCount; index++ {
				if combination&(1<<(index-1)) != 0 {
					roleIndexes = append(roleIndexes, index)
					member.RoleIDs = append(member.RoleIDs, planned.roles[index].ID)
					member.RolePermissions = append(member.RolePermissions, planned.roles[index].Permissions)
				}
			}
			canView := permission.Compute(member, overrides, time.Time{}).Has(api.PermissionViewChannel)
			require.Equal(t, rules.canView(roleIndexes), canView, "roles %v of %s in %s", roleIndexes, rolesJSON, channelJSON)
		}
	}
}

func TestVersion6PrefersFullBitset(t *testing.T) {
	planned, err := planTemplate(`{"id": 0, "permissions": 1024, "permissions_new": "1099511628800"}`,
		`{"permission_overwrites": [{"id": 0, "type": "role", "allow": 0, "deny": 2048}]}`)

	require.NoError(t, err)
	assert.EqualValues(t, permission.NewSet(api.PermissionViewChannel, api.PermissionModerateMembers), planned.roles[0].Permissions)
	assert.EqualValues(t, permission.NewSet(api.PermissionSendMessages), planned.overrides[0].Deny)
}

func TestUnknownBitIsReported(t *testing.T) {
	planned, err := planTemplate(`{"id": 0, "permissions": "1180591620717411303424"}`, "")

	require.NoError(t, err)
	assert.Equal(t, []api.DroppedPermission{{Name: "BIT_70", RoleCount: 1}}, planned.summary.DroppedPermissions)
}

func TestOverwritesOfMembersAndMissingRolesAreDropped(t *testing.T) {
	planned, err := planTemplate(everyoneJSON, `{"permission_overwrites": [
		{"id": 0, "type": 1, "allow": "1024", "deny": "0"}, {"id": 9, "type": 0, "allow": "1024", "deny": "0"}]}`)

	require.NoError(t, err)
	assert.Empty(t, planned.overrides)
	assert.Equal(t, 2, planned.summary.DroppedOverrideCount)
}

func TestChannelsSortByPositionThenID(t *testing.T) {
	planned, err := planTemplate(everyoneJSON,
		`{"id": 10, "name": "b", "position": 1}, {"id": "9", "name": "a", "position": 1}, {"id": null, "name": null, "position": null}`)

	require.NoError(t, err)
	names := api.ConvertAll(planned.channels, func(channel database.CopyChannelsParams) string { return channel.Name })
	assert.Equal(t, []string{"unnamed", "a", "b"}, names)
}

func TestUnreadableRulesAreMalformed(t *testing.T) {
	for _, template := range [][2]string{
		{"", ""},
		{`{"id": 5, "name": "Admin", "permissions": "8"}`, ""},
		{everyoneJSON + "," + everyoneJSON, ""},
		{`{"id": 0, "permissions": "-1"}`, ""},
		{everyoneJSON, `{"permission_overwrites": [{"id": 0, "allow": "0"}]}`},
		{everyoneJSON, `{"permission_overwrites": [{"id": null, "allow": "0", "deny": "1024"}]}`},
	} {
		_, err := planTemplate(template[0], template[1])

		assert.Equal(t, api.ErrorCodeTemplateMalformed, getErrorCode(err), template)
	}
}

func TestTooManyChannelsAreRefused(t *testing.T) {
	_, err := planTemplate(everyoneJSON, strings.Repeat("{},", api.MaxChannels)+"{}")

	assert.Equal(t, api.ErrorCodeTemplateTooLarge, getErrorCode(err))
}
