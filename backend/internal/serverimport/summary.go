package serverimport

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
)

// completeSummary adds the totals of the finished plan to its summary.
func (p *plan) completeSummary() {
	p.summary.RoleCount, p.summary.CategoryCount, p.summary.ChannelCount = len(p.roles), len(p.categories), len(p.channels)
	p.summary.DroppedPermissions = p.converter.listDropped()

	overridesByChannel := p.groupOverrides()
	p.summary.Categories = []api.ImportCategory{}
	if uncategorized := p.summarizeCategory(uuid.Nil, overridesByChannel); uncategorized.TextCount+uncategorized.VoiceCount > 0 {
		p.summary.Categories = append(p.summary.Categories, uncategorized)
	}
	for _, category := range p.categories {
		summary := p.summarizeCategory(category.ID, overridesByChannel)
		summary.Name = &category.Name
		p.summary.Categories = append(p.summary.Categories, summary)
	}
}

// summarizeCategory describes the channels of categoryID, or those without a category for uuid.Nil.
func (p *plan) summarizeCategory(
	categoryID uuid.UUID, overridesByChannel map[uuid.UUID][]permission.Override,
) api.ImportCategory {
	roleless := database.MemberAccess{ServerID: p.serverID, RolePermissions: []int64{p.roles[0].Permissions}}
	var summary api.ImportCategory
	hasPublicChannel := false
	for _, channel := range p.channels {
		if *cmp.Or(channel.CategoryID, &uuid.Nil) != categoryID {
			continue
		}
		if api.ChannelType(channel.Type) == api.ChannelTypeVoice {
			summary.VoiceCount++
		} else {
			summary.TextCount++
		}
		granted := permission.Compute(roleless, overridesByChannel[channel.ID], time.Time{})
		hasPublicChannel = hasPublicChannel || granted.Has(api.PermissionViewChannel)
	}
	summary.IsPrivate = summary.TextCount+summary.VoiceCount > 0 && !hasPublicChannel
	return summary
}

func (p *plan) groupOverrides() map[uuid.UUID][]permission.Override {
	overridesByChannel := map[uuid.UUID][]permission.Override{}
	for _, row := range p.overrides {
		overridesByChannel[row.ChannelID] = append(overridesByChannel[row.ChannelID], permission.Override{
			TargetID: *row.RoleID, Allow: permission.Set(row.Allow), Deny: permission.Set(row.Deny),
		})
	}
	return overridesByChannel
}
