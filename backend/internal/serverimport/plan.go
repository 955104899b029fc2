package serverimport

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
)

const (
	maxSlowModeSec = 21600
	maxColor       = 0xFFFFFF
	fallbackName   = "unnamed"
)

// conversionByType lists the source's channel types other than category. Native ones have no From.
var conversionByType = map[int]api.ConvertedChannel{
	0:  {To: api.ChannelTypeText},
	2:  {To: api.ChannelTypeVoice},
	5:  {From: api.SourceChannelTypeAnnouncement, To: api.ChannelTypeText},
	13: {From: api.SourceChannelTypeStage, To: api.ChannelTypeVoice},
	14: {From: api.SourceChannelTypeDirectory, To: api.ChannelTypeText},
	15: {From: api.SourceChannelTypeForum, To: api.ChannelTypeText},
	16: {From: api.SourceChannelTypeMedia, To: api.ChannelTypeText},
}

// plan holds the rows of an imported server.
type plan struct {
	roles      []database.CopyRolesParams
	categories []database.CopyCategoriesParams
	channels   []database.CopyChannelsParams
	overrides  []database.CopyOverridesParams
	summary    api.ImportSummary

	serverID  uuid.UUID
	converter permissionConverter
	// Source ids of roles and of channels overlap, so each kind has its own map.
	roleIDs, categoryIDs map[scalar]uuid.UUID
}

// createPlan converts source to the rows of the server serverID.
func createPlan(source snapshot, serverID uuid.UUID) (*plan, error) {
	p := &plan{
		serverID:    serverID,
		converter:   permissionConverter{},
		roleIDs:     map[scalar]uuid.UUID{},
		categoryIDs: map[scalar]uuid.UUID{},
		summary:     api.ImportSummary{Name: cleanName(source.Name), ConvertedChannels: []api.ConvertedChannel{}},
	}
	if err := p.addRoles(source.Roles); err != nil {
		return nil, err
	}
	channels := slices.SortedStableFunc(slices.Values(source.Channels), func(a, b sourceChannel) int {
		return cmp.Or(cmp.Compare(a.Position, b.Position), a.ID.compare(b.ID))
	})
	for _, channel := range channels {
		if channel.Type == sourceCategoryType {
			p.addCategory(channel)
		}
	}
	for _, channel := range channels {
		if channel.Type == sourceCategoryType {
			continue
		}
		if err := p.addChannel(channel); err != nil {
			return nil, err
		}
	}

	err := cmp.Or(
		checkLimit("roles", len(p.roles), api.MaxRoles),
		checkLimit("categories", len(p.categories), api.MaxCategories),
		checkLimit("channels", len(p.channels), api.MaxChannels),
	)
	if err != nil {
		return nil, err
	}
	p.completeSummary()
	return p, nil
}

// addRoles takes the roles from the lowest, which is @everyone.
func (p *plan) addRoles(roles []sourceRole) error {
	if len(roles) == 0 || (roles[0].ID != "0" && roles[0].Name != permission.EveryoneName) {
		return newMalformedError("the first role is not @everyone")
	}
	for position, role := range roles {
		bits := cmp.Or(role.PermissionsNew, role.Permissions)
		if _, isRepeated := p.roleIDs[role.ID]; isRepeated || bits == nil {
			return newMalformedError("role %d repeats an id or has no permissions", position)
		}
		row := database.CopyRolesParams{
			ID:          uuid.New(),
			ServerID:    p.serverID,
			Name:        cleanName(role.Name),
			Position:    position,
			Permissions: int64(p.converter.convert(*bits, role.ID, permission.All)),
		}
		if position == 0 {
			row.ID, row.Name = p.serverID, permission.EveryoneName
		} else if role.Color > 0 && role.Color <= maxColor {
			row.Color = new(fmt.Sprintf("#%06X", role.Color))
		}
		p.roleIDs[role.ID] = row.ID
		p.roles = append(p.roles, row)
	}
	return nil
}

// addCategory ignores the category's overwrites, which the source does not apply to its channels.
func (p *plan) addCategory(category sourceChannel) {
	row := database.CopyCategoriesParams{
		ID: uuid.New(), ServerID: p.serverID, Name: cleanName(category.Name), Position: len(p.categories),
	}
	if category.ID != "" {
		p.categoryIDs[category.ID] = row.ID
	}
	p.categories = append(p.categories, row)
}

func (p *plan) addChannel(channel sourceChannel) error {
	conversion, isKnown := conversionByType[channel.Type]
	if !isKnown {
		conversion = api.ConvertedChannel{From: api.SourceChannelTypeUnknown, To: api.ChannelTypeText}
	}
	conversion.Name = cleanName(channel.Name)
	if conversion.From != "" {
		p.summary.ConvertedChannels = append(p.summary.ConvertedChannels, conversion)
	}

	row := database.CopyChannelsParams{
		ID:          uuid.New(),
		ServerID:    p.serverID,
		CategoryID:  api.OmitZero(p.categoryIDs[channel.ParentID]),
		Type:        string(conversion.To),
		Name:        conversion.Name,
		Topic:       api.OmitZero(truncateText(strings.ReplaceAll(channel.Topic, "\x00", ""), api.MaxTopicLength)),
		SlowModeSec: min(max(channel.SlowModeSec, 0), maxSlowModeSec),
		Position:    len(p.channels),
	}
	if conversion.To == api.ChannelTypeVoice {
		row.Position += api.MaxChannels // The source lists a category's voice channels last.
	}
	p.channels = append(p.channels, row)
	return p.addOverrides(row.ID, channel.Overwrites)
}

// addOverrides drops only overwrites that no member of the new server can be subject to. One that
// cannot be read fails the import, since skipping it could reveal the channel.
func (p *plan) addOverrides(channelID uuid.UUID, overwrites []sourceOverwrite) error {
	isListed := map[uuid.UUID]bool{}
	for _, overwrite := range overwrites {
		allowBits, denyBits := cmp.Or(overwrite.AllowNew, overwrite.Allow), cmp.Or(overwrite.DenyNew, overwrite.Deny)
		if overwrite.ID == "" || allowBits == nil || denyBits == nil {
			return newMalformedError("an overwrite lacks id, allow or deny")
		}
		roleID, isKnown := p.roleIDs[overwrite.ID]
		if overwrite.isForMember() || !isKnown {
			p.summary.DroppedOverrideCount++
			continue
		}
		if isListed[roleID] {
			return newMalformedError("a channel has two overwrites of role %s", overwrite.ID)
		}
		isListed[roleID] = true

		allow := p.converter.convert(*allowBits, overwrite.ID, permission.ChannelScoped)
		deny := p.converter.convert(*denyBits, overwrite.ID, permission.ChannelScoped) &^ allow
		if allow|deny != 0 {
			p.overrides = append(p.overrides, database.CopyOverridesParams{
				ChannelID: channelID, RoleID: &roleID, Allow: int64(allow), Deny: int64(deny),
			})
		}
	}
	return nil
}

func checkLimit(itemName string, count, limit int) error {
	if count > limit {
		return api.NewLimitError(api.ErrorCodeTemplateTooLarge, "template exceeds %d "+itemName, limit)
	}
	return nil
}

func cleanName(input string) string {
	name := truncateText(api.CollapseSpace(input), api.MaxNameLength)
	if api.TrimInvisible(name) == "" {
		return fallbackName
	}
	return name
}

func truncateText(text string, maxLength int) string {
	characters := []rune(strings.TrimSpace(text))
	return string(characters[:min(len(characters), maxLength)])
}
