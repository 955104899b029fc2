package channel

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
)

// CreateCategory adds a category after the others.
func (s *Service) CreateCategory(
	ctx context.Context, caller api.Caller, serverID uuid.UUID, input api.CategoryInput,
) (api.Category, error) {
	var category api.Category
	err := s.RunWithPermission(ctx, caller, serverID, api.PermissionManageChannels, func(change *admin.Change) (err error) {
		if category.Name, err = api.NormalizeName(input.Name, api.MaxNameLength, api.ErrorCodeInvalidName); err != nil {
			return err
		}
		totals, err := change.Tx.GetCategoryTotals(ctx, serverID)
		if err != nil {
			return fmt.Errorf("count categories: %w", err)
		}
		if totals.CategoryCount >= api.MaxCategories {
			return api.NewLimitError(api.ErrorCodeCategoryLimitReached, "server already has %d categories", api.MaxCategories)
		}
		category.ID, err = change.Tx.CreateCategory(ctx, database.CreateCategoryParams{
			ServerID: serverID, Name: category.Name, Position: totals.NextPosition,
		})
		if err != nil {
			return fmt.Errorf("create category: %w", err)
		}
		change.PublishServerUpdate()
		return change.Audit(ctx, api.AuditActionCategoryCreate, category.ID, api.AuditDetail{CategoryName: &category.Name})
	})
	return category, err
}

// RenameCategory renames a category.
func (s *Service) RenameCategory(
	ctx context.Context, caller api.Caller, serverID, categoryID uuid.UUID, input api.CategoryInput,
) (api.Category, error) {
	var name string
	err := s.RunWithPermission(ctx, caller, serverID, api.PermissionManageChannels, func(change *admin.Change) error {
		previous, err := getCategory(ctx, change, categoryID)
		if err != nil {
			return err
		}
		name, err = api.NormalizeName(input.Name, api.MaxNameLength, api.ErrorCodeInvalidName)
		if err != nil || name == previous.Name {
			return err
		}
		if err := change.Tx.RenameCategory(ctx, database.RenameCategoryParams{ID: categoryID, Name: name}); err != nil {
			return fmt.Errorf("rename category: %w", err)
		}
		change.PublishServerUpdate()
		detail := api.AuditDetail{CategoryName: &name, PreviousName: &previous.Name}
		return change.Audit(ctx, api.AuditActionCategoryRename, categoryID, detail)
	})
	return api.Category{ID: categoryID, Name: name}, err
}

// DeleteCategory deletes a category and keeps its channels.
func (s *Service) DeleteCategory(ctx context.Context, caller api.Caller, serverID, categoryID uuid.UUID) error {
	return s.RunWithPermission(ctx, caller, serverID, api.PermissionManageChannels, func(change *admin.Change) error {
		category, err := getCategory(ctx, change, categoryID)
		if err != nil {
			return err
		}
		if err := change.Tx.DeleteCategory(ctx, categoryID); err != nil {
			return fmt.Errorf("delete category: %w", err)
		}
		change.PublishServerUpdate()
		return change.Audit(ctx, api.AuditActionCategoryDelete, categoryID, api.AuditDetail{CategoryName: &category.Name})
	})
}

func getCategory(ctx context.Context, change *admin.Change, categoryID uuid.UUID) (database.Category, error) {
	category, err := change.Tx.GetCategory(ctx, database.GetCategoryParams{ID: categoryID, ServerID: change.Server.ID})
	if database.IsNoRows(err) {
		return category, api.NewError(api.ErrorCodeNotFound, "category not found")
	}
	if err != nil {
		return category, fmt.Errorf("get category: %w", err)
	}
	return category, nil
}
