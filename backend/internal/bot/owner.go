package bot

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/bot/template"
	"fivestack/backend/internal/contentfilter"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
)

var defaultCodePermissions = permission.NewSet(api.PermissionViewChannel, api.PermissionSendMessages)

// ListOwn returns the caller's bots.
func (s *Service) ListOwn(ctx context.Context, caller api.Caller) (api.OwnBotList, error) {
	rows, err := s.DB.ListBotsOfOwner(ctx, caller.UserID)
	if err != nil {
		return api.OwnBotList{}, fmt.Errorf("list bots of owner: %w", err)
	}
	bots, err := s.listBots(ctx, s.DB.Queries, api.ConvertAll(rows, func(row database.ListBotsOfOwnerRow) uuid.UUID { return row.ID })...)
	return api.OwnBotList{Items: api.ConvertAll(bots, convertOwnBot)}, err
}

// GetOwn returns one of the caller's bots.
func (s *Service) GetOwn(ctx context.Context, caller api.Caller, botID uuid.UUID) (api.OwnBot, error) {
	stored, err := s.getOwned(ctx, caller, botID)
	return convertOwnBot(stored), err
}

// Create creates a bot. A repeated client id returns that bot, and replaces the token that was lost.
func (s *Service) Create(ctx context.Context, caller api.Caller, creation api.BotCreation) (result api.BotCreationResult, err error) {
	locale, err := s.DB.GetUserLocale(ctx, caller.UserID)
	if err != nil {
		return result, fmt.Errorf("get locale: %w", err)
	}
	name, description, err := normalizeTexts(&creation.Name, cmp.Or(creation.Description, new("")), locale)
	if err != nil {
		return result, err
	}
	if err := s.CreateLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return result, err
	}
	params := database.CreateBotParams{
		ID: uuid.New(), OwnerID: &caller.UserID, ClientID: creation.ClientID, Kind: string(creation.Kind), Description: *description,
		Draft: encodeJSON(s.getFirstDraft(creation.Template, locale)), Now: s.Clock.Now(),
	}
	if creation.Kind == api.BotKindCode {
		params.Permissions = int64(defaultCodePermissions)
	}
	botID, err := s.insertOnce(ctx, *name, locale, params)
	if err != nil {
		return result, err
	}
	if result.OwnBot, err = s.GetOwn(ctx, caller, botID); err != nil || result.OwnBot.Bot.Kind != api.BotKindCode {
		return result, err
	}
	token, err := s.issueToken(ctx, botID)
	result.Token = &token
	return result, err
}

func (s *Service) getFirstDraft(key *api.BotTemplate, locale string) api.Flow {
	if key == nil {
		return api.Flow{Scripts: []api.FlowScript{}}
	}
	readyMade, _ := s.Templates.Find(locale, template.GetID(*key))
	return readyMade.Flow
}

// insertOnce returns the id of the owner's bot that has the client id of params.
func (s *Service) insertOnce(ctx context.Context, name, locale string, params database.CreateBotParams) (uuid.UUID, error) {
	err := s.DB.Transact(ctx, func(tx *database.Queries) error {
		if err := tx.LockUser(ctx, *params.OwnerID); err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		owned, err := tx.ListBotsOfOwner(ctx, *params.OwnerID)
		if err != nil {
			return fmt.Errorf("list bots of owner: %w", err)
		}
		if index := slices.IndexFunc(owned, func(row database.ListBotsOfOwnerRow) bool { return row.ClientID == params.ClientID }); index >= 0 {
			params.ID = owned[index].ID
			return nil
		}
		if len(owned) >= api.MaxBotsPerOwner {
			return api.NewLimitError(api.ErrorCodeBotLimitReached, "user already has %d bots", api.MaxBotsPerOwner)
		}
		return createBot(ctx, tx, name, locale, params)
	})
	return params.ID, err
}

func createBot(ctx context.Context, tx *database.Queries, name, locale string, params database.CreateBotParams) error {
	if err := tx.SetBotUser(ctx, database.SetBotUserParams{ID: params.ID, Name: name, Locale: locale, Now: params.Now}); err != nil {
		return fmt.Errorf("create user of bot: %w", err)
	}
	if err := tx.CreateBot(ctx, params); err != nil {
		return fmt.Errorf("create bot: %w", err)
	}
	return nil
}

// Update changes the given properties of one of the caller's bots.
func (s *Service) Update(ctx context.Context, caller api.Caller, botID uuid.UUID, update api.BotUpdate) (api.OwnBot, error) {
	stored, err := s.authorizeEdit(ctx, caller, botID)
	if err != nil {
		return api.OwnBot{}, err
	}
	locale, err := s.DB.GetUserLocale(ctx, caller.UserID)
	if err != nil {
		return api.OwnBot{}, fmt.Errorf("get locale: %w", err)
	}
	params := database.UpdateBotParams{ID: botID, IsPublic: update.IsPublic}
	if params.Name, params.Description, err = normalizeTexts(update.Name, update.Description, locale); err != nil {
		return api.OwnBot{}, err
	}
	if update.IsPublic != nil && *update.IsPublic && !isInstallable(stored) {
		return api.OwnBot{}, errNotPublished
	}
	if update.Permissions != nil {
		if err := requireKind(stored, api.BotKindCode); err != nil {
			return api.OwnBot{}, err
		}
		params.Permissions = new(int64(newPermissionSet(*update.Permissions)))
	}
	if err := s.DB.UpdateBot(ctx, params); err != nil {
		return api.OwnBot{}, fmt.Errorf("update bot: %w", err)
	}
	// The bot's sockets hold its name.
	if err := s.Events.PublishAccessChange(ctx, event.UserTopic(botID)); err != nil {
		return api.OwnBot{}, err
	}
	return s.GetOwn(ctx, caller, botID)
}

// normalizeTexts returns nil for a nil input. Strangers read both texts, so they are masked.
func normalizeTexts(nameInput, descriptionInput *string, locale string) (name, description *string, err error) {
	if nameInput != nil {
		text, err := api.NormalizeName(*nameInput, api.MaxBotNameLength, api.ErrorCodeInvalidName)
		if err != nil {
			return nil, nil, err
		}
		name = new(contentfilter.Mask(text, contentfilter.LevelStandard, locale))
	}
	if descriptionInput != nil {
		text, err := api.NormalizeOptionalText(descriptionInput, api.MaxBotDescriptionLength, api.ErrorCodeInvalidDescription)
		if err != nil {
			return nil, nil, err
		}
		description = new(contentfilter.Mask(*cmp.Or(text, new("")), contentfilter.LevelStandard, locale))
	}
	return name, description, nil
}

// getOwned gives not_found for another user's bot.
func (s *Service) getOwned(ctx context.Context, caller api.Caller, botID uuid.UUID) (storedBot, error) {
	stored, err := s.getBot(ctx, s.DB.Queries, botID)
	if err == nil && !isOwner(caller, stored) {
		return storedBot{}, errBotNotFound
	}
	return stored, err
}

func (s *Service) authorizeEdit(ctx context.Context, caller api.Caller, botID uuid.UUID) (storedBot, error) {
	stored, err := s.getOwned(ctx, caller, botID)
	if err != nil {
		return stored, err
	}
	return stored, s.EditLimiter.Admit(ctx, caller.UserID.String())
}

func requireKind(stored storedBot, kind api.BotKind) error {
	if api.BotKind(stored.Kind) != kind {
		return api.NewError(api.ErrorCodeInvalidRequest, "only a %s bot supports this", kind)
	}
	return nil
}

func isInstallable(stored storedBot) bool {
	return api.BotKind(stored.Kind) == api.BotKindCode || stored.FlowVersion > 0
}

func convertOwnBot(stored storedBot) api.OwnBot {
	return api.OwnBot{
		Bot: convertBot(stored), IsPublic: stored.IsPublic, PublishedVersion: api.OmitZero(stored.FlowVersion), CreatedAt: stored.CreatedAt,
	}
}
