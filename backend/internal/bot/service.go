// Package bot implements bots: their identity and tokens, their installation in servers, commands
// and interactions, and the runs of flows. A bot acts through the same services as a person.
package bot

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/bot/template"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/message"
	"fivestack/backend/internal/moderation"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/ratelimit"
	"fivestack/backend/internal/role"
	"fivestack/backend/internal/task"
)

const maxDirectorySize = 50

var (
	errBotNotFound  = api.NewError(api.ErrorCodeNotFound, "bot not found")
	errNotPublished = api.NewError(api.ErrorCodeBotNotPublished, "flow bot has no published version")
)

// Service implements bots.
type Service struct {
	*admin.Runner
	Tasks      *task.Queue
	Logger     *slog.Logger
	Messages   *message.Service
	Roles      *role.Service
	Moderation *moderation.Service
	Templates  template.Catalogue
	RunTimeout time.Duration

	CreateLimiter      *ratelimit.Limiter
	EditLimiter        *ratelimit.Limiter
	InteractionLimiter *ratelimit.Limiter
}

// storedBot is a bot with its name and its owner's.
type storedBot = database.ListBotsRow

// GetCurrent returns the bot that calls.
func (s *Service) GetCurrent(ctx context.Context, caller api.Caller) (api.Bot, error) {
	stored, err := s.getBot(ctx, s.DB.Queries, caller.UserID)
	return convertBot(stored), err
}

// ListDirectory returns the ready-made bots and the public bots that match search.
func (s *Service) ListDirectory(ctx context.Context, caller api.Caller, search *string) (api.BotList, error) {
	text, err := api.NormalizeSearch(search)
	if err != nil {
		return api.BotList{}, err
	}
	items, err := s.listTemplates(ctx, caller, text)
	if err != nil {
		return api.BotList{}, err
	}
	ids, err := s.DB.SearchPublicBots(ctx, database.SearchPublicBotsParams{Search: text, Now: s.Clock.Now(), RowLimit: maxDirectorySize})
	if err != nil {
		return api.BotList{}, fmt.Errorf("search public bots: %w", err)
	}
	public, err := s.listBots(ctx, s.DB.Queries, ids...)
	return api.BotList{Items: append(items, api.ConvertAll(public, convertBot)...)}, err
}

func (s *Service) listBots(ctx context.Context, queries *database.Queries, ids ...uuid.UUID) ([]storedBot, error) {
	bots, err := queries.ListBots(ctx, database.ListBotsParams{IDs: ids, Now: s.Clock.Now()})
	if err != nil {
		return nil, fmt.Errorf("list bots: %w", err)
	}
	return bots, nil
}

func (s *Service) getBot(ctx context.Context, queries *database.Queries, botID uuid.UUID) (storedBot, error) {
	bots, err := s.listBots(ctx, queries, botID)
	if err != nil {
		return storedBot{}, err
	}
	if len(bots) == 0 {
		return storedBot{}, errBotNotFound
	}
	return bots[0], nil
}

func isOwner(caller api.Caller, stored storedBot) bool {
	return stored.OwnerID != nil && *stored.OwnerID == caller.UserID
}

func convertBot(stored storedBot) api.Bot {
	converted := api.Bot{
		ID: stored.ID, Kind: api.BotKind(stored.Kind), Name: stored.Name, Description: stored.Description,
		Template: (*api.BotTemplate)(stored.Template), ServerCount: stored.ServerCount,
		Permissions: convertPermissions(permission.Set(stored.Permissions)), Commands: decodeJSON[[]api.BotCommand](stored.Commands),
	}
	if stored.OwnerID != nil {
		converted.Owner = &api.User{ID: *stored.OwnerID, Username: stored.OwnerUsername}
	}
	return converted
}

func convertPermissions(set permission.Set) []api.BotPermission {
	return api.ConvertAll(set.ToNames(), func(name api.Permission) api.BotPermission { return api.BotPermission(name) })
}

func newPermissionSet(names []api.BotPermission) permission.Set {
	return permission.NewSet(api.ConvertAll(names, func(name api.BotPermission) api.Permission { return api.Permission(name) })...)
}

// encodeJSON and decodeJSON convert the jsonb columns of this package. Their types hold only text,
// numbers and ids, and only encodeJSON writes the columns, so neither can fail.
func encodeJSON(value any) []byte {
	encoded, _ := json.Marshal(value)
	return encoded
}

func decodeJSON[Value any](encoded []byte) (value Value) {
	_ = json.Unmarshal(encoded, &value)
	return value
}
