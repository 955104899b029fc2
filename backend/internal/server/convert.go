package server

import (
	"slices"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
)

// convertAll never returns nil, which JSON would encode as null.
func convertAll[Row, Item any](rows []Row, convert func(Row) Item) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = convert(row)
	}
	return items
}

func convertSummary(row database.ListServersOfUserRow) api.ServerSummary {
	return api.ServerSummary{ID: row.ID, Name: row.Name}
}

func convertCategory(category database.Category) api.Category {
	return api.Category{ID: category.ID, Name: category.Name}
}

func convertChannel(channel permission.Channel) api.Channel {
	return api.Channel{
		ID:          channel.ID,
		CategoryID:  channel.CategoryID,
		Type:        api.ChannelType(channel.Type),
		Name:        channel.Name,
		IsPrivate:   channel.IsPrivate,
		Permissions: channel.Permissions.ToNames(),
	}
}

func convertRole(role database.Role) api.Role {
	return api.Role{
		ID:          role.ID,
		Name:        role.Name,
		Color:       role.Color,
		Permissions: permission.Set(role.Permissions).ToNames(),
	}
}

// filterCategories keeps the categories that contain one of channels.
func filterCategories(categories []database.Category, channels []permission.Channel) []database.Category {
	hasChannel := map[uuid.UUID]bool{}
	for _, channel := range channels {
		if channel.CategoryID != nil {
			hasChannel[*channel.CategoryID] = true
		}
	}
	return slices.DeleteFunc(categories, func(category database.Category) bool { return !hasChannel[category.ID] })
}
