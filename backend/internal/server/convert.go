package server

import (
	"slices"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/icon"
	"fivestack/backend/internal/permission"
)

func convertSummary(row database.ListServersOfUserRow) api.ServerSummary {
	return api.ServerSummary{ID: row.ID, Name: row.Name, IconURL: icon.GetURL(row.IconID)}
}

func convertCategory(category database.Category) api.Category {
	return api.Category{ID: category.ID, Name: category.Name}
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
