package bot

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/server"
)

// ListInstallations returns the bots of a server.
func (s *Service) ListInstallations(ctx context.Context, caller api.Caller, serverID uuid.UUID) (api.BotInstallationList, error) {
	if err := s.Permissions.RequireInServer(ctx, caller.UserID, serverID, api.PermissionManageServer); err != nil {
		return api.BotInstallationList{}, err
	}
	items, err := s.describeInstallations(ctx, database.ListBotInstallationsParams{ServerID: serverID})
	return api.BotInstallationList{Items: items}, err
}

func (s *Service) describeInstallations(ctx context.Context, params database.ListBotInstallationsParams) ([]api.BotInstallation, error) {
	rows, err := s.DB.ListBotInstallations(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list installations: %w", err)
	}
	rowsByID := map[uuid.UUID]storedInstallation{}
	botIDs := api.ConvertAll(rows, func(row storedInstallation) uuid.UUID {
		rowsByID[row.BotInstallation.BotID] = row
		return row.BotInstallation.BotID
	})
	bots, err := s.listBots(ctx, s.DB.Queries, botIDs...)
	return api.ConvertAll(bots, func(stored storedBot) api.BotInstallation {
		return convertInstallation(rowsByID[stored.ID], convertBot(stored), stored.FlowVersion)
	}), err
}

// Install adds a bot to a server, or updates and configures one that the server has.
func (s *Service) Install(
	ctx context.Context, caller api.Caller, serverID, botID uuid.UUID, request api.BotInstallationRequest,
) (api.BotInstallation, error) {
	var offered offer
	err := s.RunWithPermission(ctx, caller, serverID, api.PermissionManageServer, func(change *admin.Change) (err error) {
		if offered, err = s.loadOffer(ctx, change.Tx, caller, serverID, botID); err != nil {
			return err
		}
		if request.Version != offered.version {
			return api.NewError(api.ErrorCodeBotOutdated, "version is %d but the newest is %d", request.Version, offered.version)
		}
		return applyOffer(ctx, change, offered, newPermissionSet(request.Permissions)&offered.required.Permissions, request.Settings)
	})
	if err != nil {
		return api.BotInstallation{}, err
	}
	if offered.installed == nil {
		s.runAddedScripts(ctx, caller, serverID, offered.userID)
	}
	items, err := s.describeInstallations(ctx, database.ListBotInstallationsParams{ServerID: serverID, BotID: &offered.userID})
	if err != nil || len(items) == 0 {
		return api.BotInstallation{}, cmp.Or[error](err, errBotNotFound)
	}
	return items[0], nil
}

// Uninstall removes a bot from a server. Repeating it succeeds.
func (s *Service) Uninstall(ctx context.Context, caller api.Caller, serverID, botID uuid.UUID) error {
	userID := s.getUserID(serverID, botID)
	return s.RunWithPermission(ctx, caller, serverID, api.PermissionManageServer, func(change *admin.Change) error {
		installed, err := findInstallation(ctx, change.Tx, serverID, userID)
		if err != nil || installed == nil {
			change.PublishAccessChange(event.UserTopic(userID)) // An earlier attempt can have failed to publish it.
			return err
		}
		if err := authorizeInstaller(ctx, change, offer{userID: userID, installed: installed}); err != nil {
			return err
		}
		return removeBot(ctx, change, userID)
	})
}

func removeBot(ctx context.Context, change *admin.Change, botID uuid.UUID) error {
	if err := change.RemoveMembers(ctx, botID); err != nil {
		return err
	}
	return change.Audit(ctx, api.AuditActionBotUninstall, botID, api.AuditDetail{})
}

// applyOffer installs offered with the permissions granted and the settings chosen.
func applyOffer(ctx context.Context, change *admin.Change, offered offer, granted permission.Set, chosen []api.BotSetting) error {
	if err := authorizeInstaller(ctx, change, offered); err != nil {
		return err
	}
	available, err := loadTargets(ctx, change.Tx, change.Permissions, change.Actor)
	if err != nil {
		return err
	}
	if err := change.Actor.Permissions.RequireHeld(granted); err != nil {
		return err
	}
	bound, err := available.bind(offered, granted, chosen)
	if err != nil {
		return err
	}
	action := api.AuditActionBotConfigure
	if offered.installed == nil {
		action = api.AuditActionBotInstall
		if err := addMember(ctx, change, offered); err != nil {
			return err
		}
	}
	grant := grant{change: change, offered: offered, available: available, permissions: granted, bindings: bound}
	if err := grant.apply(ctx); err != nil {
		return err
	}
	err = change.Tx.SetBotInstallation(ctx, database.SetBotInstallationParams{
		ServerID: change.Server.ID, BotID: offered.userID, FlowVersion: offered.version, Bindings: encodeJSON(bound),
		HasKeywords: offered.required.HasKeywords, InstallerID: change.Actor.UserID, Now: change.Now,
	})
	if err != nil {
		return fmt.Errorf("set installation: %w", err)
	}
	change.PublishAccessChange(event.UserTopic(offered.userID))
	change.PublishServerUpdate()
	return change.Audit(ctx, action, offered.userID, api.AuditDetail{Allowed: new(granted.ToNames())})
}

// authorizeInstaller requires a rank above the one that the bot has or gets.
func authorizeInstaller(ctx context.Context, change *admin.Change, offered offer) error {
	if err := change.Actor.RequireUnmuted(); err != nil {
		return err
	}
	if offered.installed == nil {
		return change.Actor.RequireAboveRole(0)
	}
	member, err := change.Permissions.GetTarget(ctx, offered.userID, change.Server.ID)
	return cmp.Or(err, change.Actor.RequireAboveMember(member))
}

func addMember(ctx context.Context, change *admin.Change, offered offer) error {
	serverID, userID := change.Server.ID, offered.userID
	isBanned, banErr := change.Tx.IsUserBanned(ctx, database.IsUserBannedParams{ServerID: serverID, UserID: userID})
	botCount, countErr := change.Tx.CountBotInstallations(ctx, serverID)
	switch err := cmp.Or(banErr, countErr); {
	case err != nil:
		return fmt.Errorf("check admission of bot: %w", err)
	case isBanned:
		return api.NewError(api.ErrorCodeBotBanned, "bot is banned from this server")
	case botCount >= api.MaxBotsPerServer:
		return api.NewLimitError(api.ErrorCodeBotLimitReached, "server already has %d bots", api.MaxBotsPerServer)
	}
	if offered.bot.Template != nil {
		if err := storeTemplate(ctx, change, offered); err != nil {
			return err
		}
	}
	return server.AddBot(ctx, change, api.User{ID: userID, Username: offered.bot.Name, Appearance: api.Appearance{IsBot: true}})
}
