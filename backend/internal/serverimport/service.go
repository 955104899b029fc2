// Package serverimport creates a server from a Discord server template.
package serverimport

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/server"
)

// Service implements the preview and the import.
type Service struct {
	DB      *database.DB
	Servers *server.Service
	Source  *Source
}

// Preview describes what importing a link would create.
func (s *Service) Preview(ctx context.Context, caller api.Caller, request api.ImportPreviewRequest) (api.ImportSummary, error) {
	code, err := extractCode(request.Link)
	if err != nil {
		return api.ImportSummary{}, err
	}
	source, err := s.Source.getSnapshot(ctx, caller, code)
	if err != nil {
		return api.ImportSummary{}, err
	}
	planned, err := createPlan(source, uuid.New())
	if err != nil {
		return api.ImportSummary{}, err
	}
	return planned.summary, nil
}

// Import creates a server from a link. A repeated client id returns the original result, without
// a request to the template API.
func (s *Service) Import(ctx context.Context, caller api.Caller, request api.ImportRequest) (api.ImportResult, error) {
	var result api.ImportResult
	params := database.GetImportByClientIDParams{OwnerID: caller.UserID, ClientID: request.ClientID}
	stored, err := s.DB.GetImportByClientID(ctx, params)
	switch {
	case err == nil:
		result.Server, err = s.Servers.CompleteJoin(ctx, caller, stored.ServerID)
	case database.IsNoRows(err):
		if result.Server, err = s.buildServer(ctx, caller, request); err == nil {
			stored, err = s.DB.GetImportByClientID(ctx, params)
		}
	}
	if database.IsNoRows(err) {
		return result, api.NewError(api.ErrorCodeInvalidRequest, "clientId belongs to a server that was not imported")
	}
	if err != nil {
		return result, err
	}
	return result, json.Unmarshal(stored.Summary, &result.Summary)
}

func (s *Service) buildServer(ctx context.Context, caller api.Caller, request api.ImportRequest) (api.Server, error) {
	code, err := extractCode(request.Link)
	if err != nil {
		return api.Server{}, err
	}
	source, err := s.Source.getSnapshot(ctx, caller, code)
	if err != nil {
		return api.Server{}, err
	}
	return s.Servers.Build(ctx, caller, server.Blueprint{
		ServerCreation: api.ServerCreation{ClientID: request.ClientID, Name: cleanName(source.Name)},
		AuditAction:    api.AuditActionServerImport,
		Populate: func(ctx context.Context, tx *database.Queries, serverID uuid.UUID) error {
			planned, err := createPlan(source, serverID)
			if err != nil {
				return err
			}
			return insertPlan(ctx, tx, planned, code)
		},
	})
}

func insertPlan(ctx context.Context, tx *database.Queries, planned *plan, code string) error {
	if _, err := tx.CopyRoles(ctx, planned.roles); err != nil {
		return fmt.Errorf("copy roles: %w", err)
	}
	if _, err := tx.CopyCategories(ctx, planned.categories); err != nil {
		return fmt.Errorf("copy categories: %w", err)
	}
	if _, err := tx.CopyChannels(ctx, planned.channels); err != nil {
		return fmt.Errorf("copy channels: %w", err)
	}
	if _, err := tx.CopyOverrides(ctx, planned.overrides); err != nil {
		return fmt.Errorf("copy overrides: %w", err)
	}
	summary, err := json.Marshal(planned.summary)
	if err != nil {
		return fmt.Errorf("encode import summary: %w", err)
	}
	return tx.CreateImport(ctx, database.CreateImportParams{ServerID: planned.serverID, TemplateCode: code, Summary: summary})
}
