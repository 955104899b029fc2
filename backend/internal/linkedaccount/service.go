// Package linkedaccount connects users to a game store and a music service, and polls what they
// are playing.
package linkedaccount

import (
	"cmp"
	"context"
	"crypto/cipher"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/oauthflow"
	"fivestack/backend/internal/quest"
	"fivestack/backend/internal/ratelimit"
	"fivestack/backend/internal/task"
	"fivestack/backend/internal/user"
)

// maxTextLength limits the code points of each text from a provider.
const maxTextLength = 128

var errNotConfigured = api.NewError(api.ErrorCodeNotFound, "provider is not configured")

// Service implements linked accounts.
type Service struct {
	DB        *database.DB
	Redis     *redis.Client
	KeyPrefix string
	Clock     clockwork.Clock
	Events    *event.Bus
	Tasks     *task.Queue
	Logger    *slog.Logger
	// Providers holds only the configured ones.
	Providers    map[api.LinkProvider]Provider
	PollInterval time.Duration
	TokenKey     cipher.AEAD
	Flows        *oauthflow.Store
	Users        *user.Service
	Quests       *quest.Service
	LinkLimiter  *ratelimit.Limiter
}

// GetFlowProvider returns the name of a provider in browser flows.
func GetFlowProvider(kind api.LinkProvider) string {
	return "link/" + string(kind)
}

// ListProviders returns the configured providers, the game store first.
func (s *Service) ListProviders() []api.LinkProviderSummary {
	return api.ConvertAll(slices.Sorted(maps.Keys(s.Providers)), func(kind api.LinkProvider) api.LinkProviderSummary {
		return api.LinkProviderSummary{Provider: kind, Name: s.Providers[kind].GetName()}
	})
}

// List returns the caller's linked accounts.
func (s *Service) List(ctx context.Context, caller api.Caller) (api.LinkedAccountList, error) {
	links, err := s.DB.ListLinkedAccounts(ctx, caller.UserID)
	if err != nil {
		return api.LinkedAccountList{}, fmt.Errorf("list linked accounts: %w", err)
	}
	return api.LinkedAccountList{Items: api.ConvertAll(links, convertLink)}, nil
}

// Start begins a browser flow that only the caller can finish.
func (s *Service) Start(ctx context.Context, caller api.Caller, kind api.LinkProvider, returnURL string) (api.BrowserFlow, error) {
	provider, isConfigured := s.Providers[kind]
	if !isConfigured {
		return api.BrowserFlow{}, errNotConfigured
	}
	if err := s.LinkLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return api.BrowserFlow{}, err
	}
	flow := oauthflow.Flow{Provider: GetFlowProvider(kind), Owner: getFlowOwner(caller, kind), ReturnURL: returnURL}
	return s.Flows.Start(ctx, flow, provider.CreateAuthorizationURL)
}

// Link finishes a browser flow, and replaces the caller's account at the provider.
func (s *Service) Link(
	ctx context.Context, caller api.Caller, kind api.LinkProvider, result api.BrowserFlowResult,
) (api.LinkedAccount, error) {
	provider, isConfigured := s.Providers[kind]
	if !isConfigured {
		return api.LinkedAccount{}, errNotConfigured
	}
	flow, err := s.Flows.Finish(ctx, getFlowOwner(caller, kind), result)
	if err != nil {
		return api.LinkedAccount{}, err
	}
	tokens, account, err := provider.Connect(ctx, flow.ProviderCode, result.Verifier)
	if err != nil {
		return api.LinkedAccount{}, oauthflow.ExposeProviderError(ctx, s.Logger, flow.Provider, err)
	}

	previousLinks, err := s.DB.ListLinkedAccounts(ctx, caller.UserID)
	if err != nil {
		return api.LinkedAccount{}, fmt.Errorf("list linked accounts: %w", err)
	}
	link, err := s.DB.ReplaceLinkedAccount(ctx, database.ReplaceLinkedAccountParams{
		UserID: caller.UserID, Provider: string(kind), ExternalID: account.ID, Now: s.Clock.Now(),
		DisplayName:     cmp.Or(cleanText(account.Name), cleanText(account.ID)),
		EncryptedTokens: EncryptTokens(s.TokenKey, tokens, caller.UserID, kind),
	})
	// One game would otherwise advance the quests of any number of users.
	if database.IsViolation(err, "linked_accounts_external_key") {
		return api.LinkedAccount{}, api.NewError(api.ErrorCodeAccountAlreadyLinked, "another user has linked this account")
	}
	if err != nil {
		return api.LinkedAccount{}, fmt.Errorf("store linked account: %w", err)
	}
	for _, previous := range previousLinks {
		// Old and new tokens of the same account can share a grant.
		if previous.Provider == link.Provider && previous.ExternalID != link.ExternalID {
			s.revokeGrant(ctx, previous)
		}
	}
	if err := s.publishChange(ctx, caller.UserID, kind); err != nil {
		return api.LinkedAccount{}, err
	}
	return convertLink(link), s.Tasks.Enqueue(ctx, PollTask, nil, asynq.MaxRetry(0))
}

// Unlink deletes the caller's account at a provider, which need not be configured any more.
func (s *Service) Unlink(ctx context.Context, caller api.Caller, kind api.LinkProvider) error {
	link, err := s.DB.DeleteLinkedAccount(ctx, database.DeleteLinkedAccountParams{UserID: caller.UserID, Provider: string(kind)})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("delete linked account: %w", err)
	}
	err = s.publishChange(ctx, caller.UserID, kind)
	s.revokeGrant(ctx, link)
	return err
}

// RevokeGrants asks the providers to revoke the tokens of all of a user's accounts.
func (s *Service) RevokeGrants(ctx context.Context, userID uuid.UUID) error {
	links, err := s.DB.ListLinkedAccounts(ctx, userID)
	if err != nil {
		return fmt.Errorf("list linked accounts: %w", err)
	}
	for _, link := range links {
		s.revokeGrant(ctx, link)
	}
	return nil
}

// revokeGrant only logs a failure, because a provider must not be able to prevent unlinking.
func (s *Service) revokeGrant(ctx context.Context, link database.LinkedAccount) {
	provider, isConfigured := s.Providers[api.LinkProvider(link.Provider)]
	tokens, err := decryptTokens(s.TokenKey, link)
	if !isConfigured || err != nil {
		return
	}
	if err := provider.Revoke(ctx, tokens); err != nil {
		s.Logger.WarnContext(ctx, "revocation failed", "provider", link.Provider, "error", err)
	}
}

func (s *Service) publishChange(ctx context.Context, userID uuid.UUID, kind api.LinkProvider) error {
	s.Events.Publish(ctx, event.UserTopic(userID), event.LinkedAccountUpdate, api.LinkedAccountReference{Provider: kind})
	return s.Users.PublishActivities(ctx, userID)
}

func getFlowOwner(caller api.Caller, kind api.LinkProvider) string {
	return GetFlowProvider(kind) + "/" + caller.UserID.String()
}

func convertLink(link database.LinkedAccount) api.LinkedAccount {
	account := api.LinkedAccount{
		Provider: api.LinkProvider(link.Provider), DisplayName: link.DisplayName, LinkedAt: link.LinkedAt,
		IsExpired: link.EncryptedTokens == nil,
	}
	if link.ActivityTitle != "" {
		account.Activity = &api.Activity{
			Provider: account.Provider, Title: link.ActivityTitle, Detail: link.ActivityDetail, StartedAt: link.ActivityStartedAt,
		}
	}
	return account
}

// cleanText makes the text of a provider one line of bounded length.
func cleanText(text string) string {
	characters := []rune(api.TrimInvisible(api.CollapseSpace(text)))
	return string(characters[:min(len(characters), maxTextLength)])
}
