package linkedaccount

import (
	"context"
	"errors"
	"fmt"
	"time"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/oauthflow"
)

const (
	// activityLifetime is how long an activity is assumed to last without a poll that confirms it.
	activityLifetime = 5 * time.Minute
	// idlePollInterval applies to a user who is offline and has nothing active.
	idlePollInterval = 5 * time.Minute
)

// pollAccount only logs a failure of the provider. The lease of link then delays the next attempt.
func (s *Service) pollAccount(ctx context.Context, link database.LinkedAccount, presence api.Presence) error {
	kind := api.LinkProvider(link.Provider)
	activity, err := s.fetchActivity(ctx, link)
	rateLimit, isRateLimited := errors.AsType[RateLimitError](err)
	switch {
	case err == nil:
		return s.recordActivity(ctx, link, activity, presence)
	case isRateLimited:
		return s.pause(ctx, kind, rateLimit.Delay)
	case errors.Is(err, ErrGrantExpired):
		if err := s.DB.ExpireLinkedAccount(ctx, link.ID); err != nil {
			return fmt.Errorf("expire linked account: %w", err)
		}
		return s.publishChange(ctx, link.UserID, kind)
	default:
		s.Logger.WarnContext(ctx, "poll failed", "provider", kind, "error", oauthflow.DescribeError(err))
		return nil
	}
}

func (s *Service) fetchActivity(ctx context.Context, link database.LinkedAccount) (Activity, error) {
	kind := api.LinkProvider(link.Provider)
	provider := s.Providers[kind]
	tokens, err := decryptTokens(s.TokenKey, link)
	if err != nil {
		return Activity{}, err
	}
	activity, err := provider.FetchActivity(ctx, tokens, link.ExternalID)
	if !errors.Is(err, ErrAccessTokenExpired) {
		return activity, err
	}

	if tokens, err = provider.Refresh(ctx, tokens); err != nil {
		return Activity{}, err
	}
	// The provider may have invalidated the previous refresh token, so this precedes any other failure.
	err = s.DB.SetLinkedAccountTokens(ctx, database.SetLinkedAccountTokensParams{
		ID: link.ID, EncryptedTokens: EncryptTokens(s.TokenKey, tokens, link.UserID, kind),
	})
	if err != nil {
		return Activity{}, fmt.Errorf("store tokens: %w", err)
	}
	return provider.FetchActivity(ctx, tokens, link.ExternalID)
}

func (s *Service) recordActivity(ctx context.Context, link database.LinkedAccount, activity Activity, presence api.Presence) error {
	kind, now := api.LinkProvider(link.Provider), s.Clock.Now()
	params := database.RecordActivityParams{
		ID: link.ID, PreviousPolledAt: link.PolledAt, Now: now, NextPollAt: now.Add(s.PollInterval),
		Title: cleanText(activity.Title), StartedAt: now,
	}
	if params.Title != "" {
		params.Detail = cleanText(activity.Detail)
	} else if presence == api.PresenceOffline {
		params.NextPollAt = now.Add(idlePollInterval)
	}
	elapsed := now.Sub(link.PolledAt)
	isContinuous := params.Title != "" && link.ActivityTitle != "" && elapsed <= activityLifetime
	if isContinuous && params.Title == link.ActivityTitle {
		params.StartedAt = link.ActivityStartedAt
	}

	rowCount, err := s.DB.RecordActivity(ctx, params)
	if err != nil || rowCount == 0 {
		return err
	}
	if isContinuous && kind == api.LinkProviderGame {
		err = s.Quests.RecordPlayTime(ctx, link.UserID, link.PolledAt, elapsed)
	}
	if params.Title != link.ActivityTitle || params.Detail != link.ActivityDetail {
		err = errors.Join(err, s.publishChange(ctx, link.UserID, kind))
	}
	return err
}
