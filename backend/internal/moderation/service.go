// Package moderation warns, mutes, kicks and bans members, and tells them why.
package moderation

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
)

const maxMuteDuration = time.Duration(api.MaxMuteDays) * 24 * time.Hour

// Service implements moderation.
type Service struct {
	*admin.Runner
}

// Warn records a warning.
func (s *Service) Warn(ctx context.Context, caller api.Caller, serverID, userID uuid.UUID, request api.ModerationRequest) error {
	return s.RunOnMember(ctx, caller, serverID, userID, api.MemberActionWarn, func(change *admin.Change) error {
		reason, err := normalizeReason(request.Reason)
		if err != nil || reason == nil {
			return api.NewLimitError(api.ErrorCodeInvalidReason, "reason must have 1 to %d code points", api.MaxReasonLength)
		}
		err = change.Tx.CreateWarning(ctx, database.CreateWarningParams{
			ServerID: serverID, UserID: userID, ModeratorID: caller.UserID, Reason: *reason, Now: change.Now,
		})
		if err != nil {
			return fmt.Errorf("create warning: %w", err)
		}
		return reportAction(ctx, change, userID, api.NoticeKindWarn, api.AuditDetail{Reason: reason})
	})
}

// ListWarnings returns one page of a user's warnings, newest first.
func (s *Service) ListWarnings(
	ctx context.Context, caller api.Caller, serverID, userID uuid.UUID, cursor *string,
) (api.WarningPage, error) {
	viewer, err := s.Permissions.GetActor(ctx, caller.UserID, serverID)
	if err != nil {
		return api.WarningPage{}, err
	}
	isOwn := userID == caller.UserID
	if err := viewer.Permissions.Require(api.PermissionModerateMembers); err != nil && !isOwn {
		return api.WarningPage{}, err
	}
	params := database.ListWarningsParams{ServerID: serverID, UserID: userID, RowLimit: api.PageRowLimit}
	if params.BeforeSequence, err = api.ParseCursor(cursor); err != nil {
		return api.WarningPage{}, err
	}
	rows, err := s.DB.ListWarnings(ctx, params)
	if err != nil {
		return api.WarningPage{}, fmt.Errorf("list warnings: %w", err)
	}

	rows, nextCursor := api.CutPage(rows, func(row database.ListWarningsRow) int64 { return row.Warning.Sequence })
	items := api.ConvertAll(rows, func(row database.ListWarningsRow) api.Warning {
		warning := api.Warning{ID: row.Warning.ID, Reason: row.Warning.Reason, CreatedAt: row.Warning.CreatedAt}
		if !isOwn {
			warning.Moderator = &api.User{ID: row.Warning.ModeratorID, Username: row.ModeratorUsername, Appearance: api.Appearance(row.ModeratorAppearance)}
		}
		return warning
	})
	return api.WarningPage{Items: items, NextCursor: nextCursor}, nil
}

// Mute keeps a member from sending and speaking until a time.
func (s *Service) Mute(ctx context.Context, caller api.Caller, serverID, userID uuid.UUID, request api.MuteRequest) error {
	return s.RunOnMember(ctx, caller, serverID, userID, api.MemberActionMute, func(change *admin.Change) error {
		until, untilErr := getMuteEnd(request, change.Now)
		reason, reasonErr := normalizeReason(request.Reason)
		if err := cmp.Or(untilErr, reasonErr); err != nil {
			return err
		}
		if err := change.Tx.SetMute(ctx, database.SetMuteParams{ServerID: serverID, UserID: userID, MutedUntil: until}); err != nil {
			return fmt.Errorf("set mute: %w", err)
		}
		change.PublishMemberUpdate(userID)
		return reportAction(ctx, change, userID, api.NoticeKindMute, api.AuditDetail{Reason: reason, ExpiresAt: &until})
	})
}

// Unmute ends a mute. Repeating it succeeds.
func (s *Service) Unmute(ctx context.Context, caller api.Caller, serverID, userID uuid.UUID) error {
	return s.RunOnMember(ctx, caller, serverID, userID, api.MemberActionUnmute, func(change *admin.Change) error {
		change.PublishMemberUpdate(userID)
		rowCount, err := change.Tx.DeleteActiveMute(ctx, database.DeleteActiveMuteParams{
			ServerID: serverID, UserID: userID, Now: change.Now,
		})
		if err != nil || rowCount == 0 {
			return err
		}
		return reportAction(ctx, change, userID, api.NoticeKindUnmute, api.AuditDetail{})
	})
}

// Kick removes a member, who can rejoin.
func (s *Service) Kick(ctx context.Context, caller api.Caller, serverID, userID uuid.UUID, request api.ModerationRequest) error {
	err := s.RunOnMember(ctx, caller, serverID, userID, api.MemberActionKick, func(change *admin.Change) error {
		reason, err := normalizeReason(request.Reason)
		if err != nil {
			return err
		}
		if err := change.RemoveMembers(ctx, userID); err != nil {
			return err
		}
		return reportAction(ctx, change, userID, api.NoticeKindKick, api.AuditDetail{Reason: reason})
	})
	if errors.Is(err, permission.ErrMemberNotFound) {
		// This can be the retry of a kick that committed and then failed to publish.
		return cmp.Or(s.Events.PublishAccessChange(ctx, event.UserTopic(userID)), err)
	}
	return err
}

func getMuteEnd(request api.MuteRequest, now time.Time) (time.Time, error) {
	var until time.Time
	switch {
	case request.Until != nil && request.DurationSec == nil:
		until = *request.Until
	case request.Until == nil && request.DurationSec != nil:
		if seconds := float64(*request.DurationSec); seconds > 0 && seconds <= maxMuteDuration.Seconds() {
			until = now.Add(time.Duration(seconds) * time.Second)
		}
	}
	if !until.After(now) || until.Sub(now) > maxMuteDuration {
		return until, api.NewLimitError(api.ErrorCodeInvalidMuteEnd,
			"exactly one of until and durationSec must give an end within %d days from now", api.MaxMuteDays)
	}
	return until, nil
}

func normalizeReason(input *string) (*string, error) {
	return api.NormalizeOptionalText(input, api.MaxReasonLength, api.ErrorCodeInvalidReason)
}
