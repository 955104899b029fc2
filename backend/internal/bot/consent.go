package bot

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/bot/flow"
	"fivestack/backend/internal/bot/template"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
)

type storedInstallation = database.ListBotInstallationsRow

// offer is the newest version of a bot, as one server could install it.
type offer struct {
	bot api.Bot
	// userID differs from bot.ID for a ready-made bot that the server does not have.
	userID   uuid.UUID
	version  int
	flow     api.Flow
	required flow.Requirements
	// locale is that of the caller.
	locale string
	// isTrusted is true for a ready-made bot and for one of the caller's.
	isTrusted bool
	// installed is nil unless the server has the bot.
	installed *storedInstallation
}

func (o offer) getBindings() bindings {
	if o.installed == nil {
		return nil
	}
	return decodeJSON[bindings](o.installed.BotInstallation.Bindings)
}

// GetConsent returns what installing or updating a bot would grant.
func (s *Service) GetConsent(ctx context.Context, caller api.Caller, serverID, botID uuid.UUID) (api.BotConsent, error) {
	actor, err := s.Permissions.GetActor(ctx, caller.UserID, serverID)
	if err != nil {
		return api.BotConsent{}, err
	}
	if err := actor.Permissions.Require(api.PermissionManageServer); err != nil {
		return api.BotConsent{}, err
	}
	offered, err := s.loadOffer(ctx, s.DB.Queries, caller, serverID, botID)
	if err != nil {
		return api.BotConsent{}, err
	}
	targets, err := loadTargets(ctx, s.DB.Queries, s.Permissions, actor)
	if err != nil {
		return api.BotConsent{}, err
	}
	consent := api.BotConsent{
		Bot: offered.bot, Version: offered.version,
		GrantablePermissions: convertPermissions(offered.required.Permissions & actor.Permissions),
		Settings: api.ConvertAll(offered.required.Settings, func(setting flow.Setting) api.BotSetting {
			return api.BotSetting{
				Kind: setting.Kind, Name: setting.Name, TargetID: targets.proposeTarget(offered, setting),
				IsAssigned: setting.Kind == api.BotSettingKindRole && setting.IsWritten,
			}
		}),
	}
	if offered.installed != nil {
		consent.Installation = new(convertInstallation(*offered.installed, offered.bot, offered.version))
	}
	return consent, nil
}

// loadOffer gives not_found unless the bot is ready-made, public, the caller's or installed.
func (s *Service) loadOffer(ctx context.Context, queries *database.Queries, caller api.Caller, serverID, botID uuid.UUID) (offer, error) {
	locale, err := queries.GetUserLocale(ctx, caller.UserID)
	if err != nil {
		return offer{}, fmt.Errorf("get locale: %w", err)
	}
	offered := offer{userID: s.getUserID(serverID, botID), locale: locale}
	if offered.installed, err = findInstallation(ctx, queries, serverID, offered.userID); err != nil {
		return offer{}, err
	}
	if readyMade, isReadyMade := s.Templates.Find(locale, botID); isReadyMade && offered.installed == nil {
		offered.bot, offered.version, offered.isTrusted = convertTemplate(readyMade), templateVersion, true
		offered.flow, offered.required = readyMade.Flow, flow.GetRequirements(readyMade.Flow)
		return offered, nil
	}

	stored, err := s.getBot(ctx, queries, offered.userID)
	if err != nil {
		return offer{}, err
	}
	if isAvailable := stored.IsActive && (stored.IsPublic || isOwner(caller, stored)); !isAvailable && offered.installed == nil {
		return offer{}, errBotNotFound
	}
	if !isInstallable(stored) {
		return offer{}, errNotPublished
	}
	offered.bot, offered.version = convertBot(stored), stored.FlowVersion
	offered.isTrusted = stored.Template != nil || isOwner(caller, stored)
	if offered.bot.Kind == api.BotKindCode {
		offered.required.Permissions = permission.Set(stored.Permissions)
		return offered, nil
	}
	offered.flow, err = loadFlow(ctx, queries, stored.ID, stored.FlowVersion)
	offered.required = flow.GetRequirements(offered.flow)
	return offered, err
}

// getUserID returns botID, unless it is the directory id of a ready-made bot.
func (s *Service) getUserID(serverID, botID uuid.UUID) uuid.UUID {
	if readyMade, isReadyMade := s.Templates.Find("", botID); isReadyMade {
		return template.GetUserID(readyMade.Key, serverID)
	}
	return botID
}

func findInstallation(ctx context.Context, queries *database.Queries, serverID, botID uuid.UUID) (*storedInstallation, error) {
	rows, err := queries.ListBotInstallations(ctx, database.ListBotInstallationsParams{ServerID: serverID, BotID: &botID})
	if err != nil {
		return nil, fmt.Errorf("get installation: %w", err)
	}
	if len(rows) == 0 {
		return nil, nil
	}
	return &rows[0], nil
}

func convertInstallation(row storedInstallation, installed api.Bot, newestVersion int) api.BotInstallation {
	return api.BotInstallation{
		Bot:         installed,
		Permissions: permission.Set(row.Permissions).ToNames(),
		InstalledBy: api.User{
			ID: row.BotInstallation.InstallerID, Username: row.InstallerUsername, Appearance: api.Appearance(row.InstallerAppearance),
		},
		InstalledAt:      row.BotInstallation.InstalledAt,
		NeedsReview:      row.BotInstallation.FlowVersion < newestVersion || row.HasDeletedTarget,
		LastRunErrorCode: api.OmitZero(api.ErrorCode(row.LastRunErrorCode)),
	}
}
