package bot

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/bot/flow"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/server"
)

// keptVersionCount is the number of versions that remain when no server runs them.
const keptVersionCount = 20

var errConsentRequired = api.NewError(api.ErrorCodeBotOutdated, "version needs a permission, role or channel that the server has not granted")

// Publish stores a valid flow as the draft and as the newest version. The version reaches a server
// only through one of its managers, so a publication gives the owner nothing in other servers.
func (s *Service) Publish(ctx context.Context, caller api.Caller, botID uuid.UUID, published api.Flow) (api.FlowPublication, error) {
	if err := s.authorizeFlowEdit(ctx, caller, botID); err != nil {
		return api.FlowPublication{}, err
	}
	if err := flow.RequireValid(published); err != nil {
		return api.FlowPublication{}, err
	}
	version, err := s.createVersion(ctx, botID, published)
	if err != nil {
		return api.FlowPublication{}, fmt.Errorf("create version: %w", err)
	}
	serversToReview, err := s.upgradeManagedServers(ctx, caller, botID, version)
	return api.FlowPublication{Version: version, ServersToReview: serversToReview}, err
}

// ListVersions returns the newest versions of one of the caller's bots.
func (s *Service) ListVersions(ctx context.Context, caller api.Caller, botID uuid.UUID) (api.FlowVersionList, error) {
	if err := s.authorizeFlowRead(ctx, caller, botID); err != nil {
		return api.FlowVersionList{}, err
	}
	rows, err := s.DB.ListFlowVersions(ctx, database.ListFlowVersionsParams{BotID: botID, RowLimit: keptVersionCount})
	if err != nil {
		return api.FlowVersionList{}, fmt.Errorf("list versions: %w", err)
	}
	return api.FlowVersionList{Items: api.ConvertAll(rows, func(row database.FlowVersion) api.FlowVersion {
		return api.FlowVersion{Version: row.Version, Flow: decodeJSON[api.Flow](row.Flow), PublishedAt: row.PublishedAt}
	})}, nil
}

func (s *Service) createVersion(ctx context.Context, botID uuid.UUID, published api.Flow) (version int, err error) {
	now := s.Clock.Now()
	err = s.DB.Transact(ctx, func(tx *database.Queries) error {
		// The update locks the bot's row, which orders concurrent publications.
		if err := tx.SaveFlowDraft(ctx, database.SaveFlowDraftParams{ID: botID, Draft: encodeJSON(published), Now: now}); err != nil {
			return err
		}
		draft, err := tx.GetFlowDraft(ctx, botID)
		if version = draft.FlowVersion; err != nil || draft.IsPublished {
			return err
		}
		version++
		if err := storeVersion(ctx, tx, botID, version, published, now); err != nil {
			return err
		}
		return tx.DeleteOldFlowVersions(ctx, database.DeleteOldFlowVersionsParams{BotID: botID, MaxVersion: version - keptVersionCount})
	})
	return version, err
}

func storeVersion(ctx context.Context, tx *database.Queries, botID uuid.UUID, version int, published api.Flow, now time.Time) error {
	required := flow.GetRequirements(published)
	return tx.SetFlowVersion(ctx, database.SetFlowVersionParams{
		BotID: botID, Version: version, Flow: encodeJSON(published),
		Permissions: int64(required.Permissions), Commands: encodeJSON(required.Commands), Now: now,
	})
}

func loadFlow(ctx context.Context, queries *database.Queries, botID uuid.UUID, version int) (api.Flow, error) {
	encoded, err := queries.GetFlowVersion(ctx, database.GetFlowVersionParams{BotID: botID, Version: version})
	if err != nil {
		return api.Flow{}, fmt.Errorf("get flow version: %w", err)
	}
	return decodeJSON[api.Flow](encoded), nil
}

// upgradeManagedServers returns the servers that the caller manages and that still run an older version.
func (s *Service) upgradeManagedServers(ctx context.Context, caller api.Caller, botID uuid.UUID, version int) ([]api.ServerSummary, error) {
	servers, err := s.DB.ListServersOfBot(ctx, database.ListServersOfBotParams{BotID: botID, MemberID: &caller.UserID})
	if err != nil {
		return nil, fmt.Errorf("list servers of bot: %w", err)
	}
	remaining := []api.ServerSummary{}
	for _, row := range slices.DeleteFunc(servers, func(row database.ListServersOfBotRow) bool { return row.FlowVersion >= version }) {
		err := s.RunWithPermission(ctx, caller, row.ID, api.PermissionManageServer, func(change *admin.Change) error {
			return s.upgrade(ctx, caller, change, botID)
		})
		refusal, isRefused := errors.AsType[*api.Error](err)
		if err != nil && !isRefused {
			return nil, err
		}
		if isRefused && refusal.Code != api.ErrorCodeForbidden && refusal.Code != api.ErrorCodeNotFound {
			remaining = append(remaining, server.Summarize(row.ID, row.Name, row.IconID))
		}
	}
	return remaining, nil
}

// upgrade installs the newest version when it needs nothing beyond what the server has granted.
func (s *Service) upgrade(ctx context.Context, caller api.Caller, change *admin.Change, botID uuid.UUID) error {
	offered, err := s.loadOffer(ctx, change.Tx, caller, change.Server.ID, botID)
	if err != nil {
		return err
	}
	if offered.installed == nil {
		return errBotNotFound // It was just removed.
	}
	if offered.required.Permissions&^permission.Set(offered.installed.Permissions) != 0 {
		return errConsentRequired
	}
	var settings []api.BotSetting
	bindings := offered.getBindings()
	for _, setting := range offered.required.Settings {
		bound, exists := bindings[setting.GetKey()]
		if !exists || setting.IsWritten && !bound.IsWritable {
			return errConsentRequired
		}
		settings = append(settings, api.BotSetting{Kind: setting.Kind, Name: setting.Name, TargetID: bound.TargetID})
	}
	if offered.installed.HasDeletedTarget {
		return errConsentRequired
	}
	return applyOffer(ctx, change, offered, offered.required.Permissions, settings)
}
