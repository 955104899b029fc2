package channel

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
)

// Reorder applies a new order to the categories and to the channels that the caller can view.
func (s *Service) Reorder(
	ctx context.Context, caller api.Caller, serverID uuid.UUID, order api.ChannelOrder,
) (api.Server, error) {
	err := s.RunWithPermission(ctx, caller, serverID, api.PermissionManageChannels, func(change *admin.Change) error {
		if err := reorderCategories(ctx, change, order.CategoryIds); err != nil {
			return err
		}
		if err := reorderChannels(ctx, change, order); err != nil {
			return err
		}
		change.PublishServerUpdate()
		return change.Audit(ctx, api.AuditActionChannelReorder, serverID, api.AuditDetail{})
	})
	if err != nil {
		return api.Server{}, err
	}
	return s.Servers.Get(ctx, caller, serverID)
}

func reorderCategories(ctx context.Context, change *admin.Change, categoryIDs []uuid.UUID) error {
	categories, err := change.Tx.ListCategories(ctx, change.Server.ID)
	if err != nil {
		return fmt.Errorf("list categories: %w", err)
	}
	currentIDs := api.ConvertAll(categories, func(category database.Category) uuid.UUID { return category.ID })
	if err := api.RequireSameIDs(categoryIDs, currentIDs); err != nil {
		return err
	}
	return change.Tx.ReorderCategories(ctx, categoryIDs)
}

func reorderChannels(ctx context.Context, change *admin.Change, order api.ChannelOrder) error {
	var params database.ReorderChannelsParams
	for _, placement := range order.Channels {
		categoryID := uuid.Nil
		if placement.CategoryID != nil {
			categoryID = *placement.CategoryID
			if !slices.Contains(order.CategoryIds, categoryID) {
				return api.NewError(api.ErrorCodeOrderOutdated, "category %s is not in categoryIds", categoryID)
			}
		}
		params.IDs = append(params.IDs, placement.ID)
		params.CategoryIDs = append(params.CategoryIDs, categoryID)
	}

	channels, err := change.Permissions.ListChannels(ctx, change.Actor.MemberAccess)
	if err != nil {
		return err
	}
	var currentIDs []uuid.UUID
	for _, channel := range channels {
		if api.ChannelType(channel.Type) != api.ChannelTypeTicket {
			currentIDs = append(currentIDs, channel.ID)
		}
	}
	if err := api.RequireSameIDs(params.IDs, currentIDs); err != nil {
		return err
	}
	return change.Tx.ReorderChannels(ctx, params)
}
