package app

import (
	"cmp"
	"strings"

	"fivestack/backend/internal/account"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/config"
	"fivestack/backend/internal/linkedaccount"
	"fivestack/backend/internal/oauthflow"
	"fivestack/backend/internal/profile"
	"fivestack/backend/internal/socialsignin"
)

type (
	accountHandler       = account.Handler
	linkedAccountHandler = linkedaccount.Handler
	profileHandler       = profile.Handler
	socialSignInHandler  = socialsignin.Handler
)

// accountHandlers implements the routes of profiles, deletion, social sign-in and linked accounts.
type accountHandlers struct {
	accountHandler
	linkedAccountHandler
	profileHandler
	socialSignInHandler
}

func (n *node) wireAccounts(shared sharedServices, wired *features) error {
	settings, routes := n.Config.Accounts, &wired.routes
	routes.profileHandler.Service = &profile.Service{
		DB: n.db, Events: shared.events, Icons: routes.serverHandler.Service.GetIconStore(), Users: routes.userHandler.Service,
	}

	flows := &oauthflow.Store{
		Redis: n.redis, KeyPrefix: n.Config.RedisKeyPrefix, Clock: n.Clock, Cipher: shared.keys.OAuthFlow,
		ReturnURLs:     settings.ReturnURLs,
		CallbackOrigin: strings.TrimSuffix(cmp.Or(settings.CallbackOrigin, n.Config.PublicURL.String()), "/"),
	}
	wired.pages[oauthflow.CallbackPath] = flows.NewCallbackHandler(n.Logger)

	routes.socialSignInHandler.Service = &socialsignin.Service{
		Flows: flows, Sessions: wired.sessions, Logger: n.Logger,
		IPLimiter: shared.limits.NewLimiter("social-sign-in-ip", settings.SocialSignInPerIP),
		Issuers: api.ConvertAll(settings.Issuers, func(issuer config.Issuer) *socialsignin.Issuer {
			return socialsignin.NewIssuer(issuer, flows)
		}),
	}
	routes.config.SignInProviders = routes.socialSignInHandler.Service.ListProviders()

	routes.linkedAccountHandler.Service = &linkedaccount.Service{
		DB: n.db, Redis: n.redis, KeyPrefix: n.Config.RedisKeyPrefix, Clock: n.Clock, Logger: n.Logger,
		Events: shared.events, Tasks: shared.tasks, TokenKey: shared.keys.ProviderToken,
		Providers: createLinkProviders(settings, flows), PollInterval: settings.LinkPollInterval,
		Flows: flows, Users: routes.userHandler.Service, Quests: routes.questHandler.Service,
		LinkLimiter: shared.limits.NewLimiter("account-link", settings.AccountLink),
	}
	routes.linkedAccountHandler.Service.RegisterTasks(shared.tasks)
	routes.config.LinkProviders = routes.linkedAccountHandler.Service.ListProviders()
	routes.questHandler.Service.HasGameStore = settings.GameStore.IsConfigured()

	routes.accountHandler.Service = &account.Service{
		DB: n.db, Redis: n.redis, KeyPrefix: n.Config.RedisKeyPrefix, Clock: n.Clock, Logger: n.Logger,
		Events: shared.events, Tasks: shared.tasks, Bucket: shared.bucket,
		Sessions: wired.sessions, Servers: routes.serverHandler.Service,
		DisconnectBots: routes.botHandler.Service.DisconnectOwned, EraseBots: routes.botHandler.Service.EraseOwned,
		RevokeGrants:    routes.linkedAccountHandler.Service.RevokeGrants,
		ExportLimiter:   shared.limits.NewLimiter("export-create", settings.DataExport),
		DownloadLimiter: shared.limits.NewLimiter("export-download", settings.DataDownload),
	}
	routes.accountHandler.Service.RegisterTasks(shared.tasks)
	return nil
}

func createLinkProviders(settings config.Accounts, flows *oauthflow.Store) map[api.LinkProvider]linkedaccount.Provider {
	providers := map[api.LinkProvider]linkedaccount.Provider{}
	for kind, provider := range map[api.LinkProvider]config.LinkProvider{
		api.LinkProviderGame: settings.GameStore, api.LinkProviderMusic: settings.MusicService,
	} {
		if provider.IsConfigured() {
			providers[kind] = linkedaccount.NewOAuthProvider(provider, flows.GetCallbackURL(linkedaccount.GetFlowProvider(kind)))
		}
	}
	return providers
}
