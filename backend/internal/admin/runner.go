// Package admin runs the changes to a server: each one is authorized, written and audited in one
// transaction, and announced after the commit.
package admin

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/ratelimit"
)

// ServerGetter returns a server as the caller sees it.
type ServerGetter interface {
	Get(ctx context.Context, caller api.Caller, serverID uuid.UUID) (api.Server, error)
}

// Runner runs changes. Features embed it for its dependencies too.
type Runner struct {
	DB          *database.DB
	Clock       clockwork.Clock
	Events      *event.Bus
	Permissions *permission.Service
	Limiter     *ratelimit.Limiter
}

// Run calls apply while it holds the server's row lock. That serializes the changes to a server,
// so the permissions, ranks and counts that apply reads still hold at the commit.
func (r *Runner) Run(ctx context.Context, caller api.Caller, serverID uuid.UUID, apply func(*Change) error) error {
	if _, err := r.Permissions.GetMember(ctx, caller.UserID, serverID); err != nil {
		return err // A non-member takes no lock.
	}
	if err := r.Limiter.Admit(ctx, caller.GetRateSubject(serverID)); err != nil {
		return err
	}

	change := &Change{events: r.Events}
	err := r.DB.Transact(ctx, func(tx *database.Queries) (err error) {
		change.Tx, change.Permissions = tx, r.Permissions.WithTx(tx)
		// For a server that was just deleted, GetActor returns not_found.
		if change.Server, err = tx.LockServer(ctx, serverID); err != nil && !database.IsNoRows(err) {
			return fmt.Errorf("lock server: %w", err)
		}
		if change.Actor, err = change.Permissions.GetActor(ctx, caller.UserID, serverID); err != nil {
			return err
		}
		change.Now = r.Clock.Now()
		return apply(change)
	})
	if err != nil {
		return err
	}

	var errs []error
	for _, step := range change.afterCommit {
		errs = append(errs, step(ctx))
	}
	return errors.Join(errs...)
}

// RunWithPermission is Run for an actor who has the server-wide permission name.
func (r *Runner) RunWithPermission(
	ctx context.Context, caller api.Caller, serverID uuid.UUID, name api.Permission, apply func(*Change) error,
) error {
	return r.Run(ctx, caller, serverID, func(change *Change) error {
		if err := change.Actor.Permissions.Require(name); err != nil {
			return err
		}
		return apply(change)
	})
}

// RunOnMember is Run for an actor who may apply action to the member userID.
func (r *Runner) RunOnMember(
	ctx context.Context, caller api.Caller, serverID, userID uuid.UUID, action api.MemberAction,
	apply func(*Change) error,
) error {
	return r.Run(ctx, caller, serverID, func(change *Change) error {
		target, err := change.Permissions.GetTarget(ctx, userID, serverID)
		if err != nil {
			return err
		}
		if err := change.Actor.RequireAction(action, target); err != nil {
			return err
		}
		return apply(change)
	})
}

// RunInChannel is Run in the server of a channel that the caller can view.
func (r *Runner) RunInChannel(
	ctx context.Context, caller api.Caller, channelID uuid.UUID, apply func(*Change, permission.Channel) error,
) error {
	channel, err := r.Permissions.GetChannel(ctx, caller.UserID, channelID)
	if err != nil {
		return err
	}
	return r.Run(ctx, caller, channel.ServerID, func(change *Change) error {
		channel, err := change.Permissions.GetChannel(ctx, caller.UserID, channelID)
		if err != nil {
			return err
		}
		return apply(change, channel)
	})
}
