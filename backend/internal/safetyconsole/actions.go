package safetyconsole

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/message"
	"fivestack/backend/internal/moderation"
)

// actionKind is a value of safety_actions.kind.
type actionKind string

const (
	kindDismiss       actionKind = "dismiss"
	kindRemoveContent actionKind = "removeContent"
	kindWarn          actionKind = "warn"
	kindSuspend       actionKind = "suspend"
	kindRemoveServer  actionKind = "removeServer"
)

// listAvailableKinds returns what a reviewer can do with a report. Each kind applies once.
func listAvailableKinds(ctx context.Context, db *database.Queries, stored database.Report) (map[actionKind]bool, error) {
	status := api.ReportStatus(stored.Status)
	if status == api.ReportStatusDismissed {
		return nil, nil
	}
	state, err := db.GetReportState(ctx, stored.ID)
	if err != nil {
		return nil, fmt.Errorf("get report state: %w", err)
	}
	isServer := api.ReportTargetType(stored.TargetType) == api.ReportTargetTypeServer
	available := map[actionKind]bool{
		kindDismiss:       status == api.ReportStatusOpen,
		kindRemoveContent: !isServer && state.IsTargetPresent,
		kindRemoveServer:  isServer && state.IsTargetPresent,
		kindWarn:          true,
		kindSuspend:       true,
	}
	for _, kind := range state.AppliedKinds {
		available[actionKind(kind)] = false
	}
	return available, nil
}

// applyEffect carries out action, and fills in what its reversal needs.
func (c *change) applyEffect(ctx context.Context, action *database.CreateSafetyActionParams) (err error) {
	notice := database.CreateNoticeParams{UserID: c.report.SubjectID, Reason: action.Note, Now: c.now}
	switch actionKind(action.Kind) {
	case kindDismiss:
		return c.releaseHeldMessage(ctx)
	case kindSuspend:
		return nil // suspendSubject follows the log entry.
	case kindWarn:
		notice.Kind = string(api.NoticeKindSafetyWarning)
	case kindRemoveContent:
		notice.Kind = string(api.NoticeKindContentRemoval)
		if action.RemovedContent, err = c.removeContent(ctx); err != nil {
			return err
		}
	case kindRemoveServer:
		removed, err := c.tx.SetServerRemoval(ctx, database.SetServerRemovalParams{ID: c.report.TargetID, RemovedAt: &c.now})
		if err != nil {
			return err
		}
		notice.Kind, notice.UserID, notice.ServerName = string(api.NoticeKindServerRemoval), removed.OwnerID, &removed.Name
		c.runAfterCommit(func(ctx context.Context) error { return c.Servers.PublishRemoval(ctx, removed.ID) })
	}

	stored, err := c.tx.CreateNotice(ctx, notice)
	action.NoticeID = &stored.ID
	c.publish(event.UserTopic(notice.UserID), event.NoticeNew, moderation.ConvertNotice(stored))
	return err
}

// suspendSubject applies the logged suspensions, and ends the user's sessions and match ticket with them.
func (c *change) suspendSubject(ctx context.Context) error {
	userID := c.report.SubjectID
	c.runAfterCommit(func(ctx context.Context) error {
		return errors.Join(c.Events.PublishAccessChange(ctx, event.UserTopic(userID)), c.DisconnectBots(ctx, userID))
	})
	return cmp.Or(
		c.tx.UpdateSuspension(ctx, userID),
		c.tx.RevokeSessions(ctx, database.RevokeSessionsParams{UserID: userID}),
		c.tx.CancelMatchTicket(ctx, userID),
	)
}

func (c *change) revertEffect(ctx context.Context, action database.SafetyAction) error {
	targetID := c.report.TargetID
	switch actionKind(action.Kind) {
	case kindDismiss:
		return c.holdReleasedMessage(ctx)
	case kindSuspend:
		return c.tx.UpdateSuspension(ctx, c.report.SubjectID)
	case kindRemoveContent:
		return c.restoreContent(ctx, action.RemovedContent)
	case kindRemoveServer:
		_, err := c.tx.SetServerRemoval(ctx, database.SetServerRemovalParams{ID: targetID})
		if database.IsNoRows(err) {
			return api.NewError(api.ErrorCodeNotFound, "The server was deleted with its owner's account.")
		}
		c.runAfterCommit(func(ctx context.Context) error { return c.Tasks.Fanout.Enqueue(ctx, restorationTask, targetID[:]) })
		return err
	default:
		return nil // A warning is only its notice.
	}
}

// withdrawNotice deletes a notice unless its user has acknowledged it.
func (c *change) withdrawNotice(ctx context.Context, noticeID *uuid.UUID) error {
	if noticeID == nil {
		return nil
	}
	userID, err := c.tx.WithdrawNotice(ctx, *noticeID)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("withdraw notice: %w", err)
	}
	c.publish(event.UserTopic(userID), event.NoticeDelete, api.NoticeReference{ID: *noticeID})
	return nil
}

// releaseHeldMessage acts only on the classifier's report: a user's report shows an earlier text.
func (c *change) releaseHeldMessage(ctx context.Context) error {
	if !isAutomatic(c.report) {
		return nil
	}
	isNew, err := message.Release(ctx, c.tx, c.report.TargetID, c.now)
	c.publishMessageState(isNew)
	c.runAfterCommit(func(ctx context.Context) error {
		c.Messages.OnKeywordCandidate(ctx, c.report.TargetID)
		return nil
	})
	return err
}

func (c *change) holdReleasedMessage(ctx context.Context) error {
	if !isAutomatic(c.report) {
		return nil
	}
	c.publishMessageState(false)
	return c.tx.HoldMessage(ctx, c.report.TargetID)
}

func (c *change) publishMessageState(isNew bool) {
	c.runAfterCommit(func(ctx context.Context) error { return c.Messages.PublishReview(ctx, c.report.TargetID, isNew) })
}
