package friend

import (
	"context"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/ratelimit"
	"fivestack/backend/internal/realtime"
	"fivestack/backend/internal/task"
)

const (
	// TaskExpirePresence takes the users whose devices have stopped reporting offline.
	TaskExpirePresence = "presence:expire"
	reportLifetime     = 50 * time.Second
)

// PresenceTracker combines the reports of a user's devices and tells the user's friends the result.
// Redis has a hash per user, whose value for each session is "ACTIVITY:DEADLINE".
type PresenceTracker struct {
	DB        *database.DB
	Redis     *redis.Client
	KeyPrefix string
	Clock     clockwork.Clock
	Events    *event.Bus
	Limiter   *ratelimit.Limiter
}

// Register registers the tracker's client event, disconnect listener and task.
func (p *PresenceTracker) Register(hub *realtime.Hub, queue *task.Queue) {
	realtime.HandleNotification(hub, "presence:update", p.recordReport)
	hub.OnDisconnect(p.removeReport)
	queue.Schedule(TaskExpirePresence, "@every 10s", p.expireReports)
}

func (p *PresenceTracker) recordReport(ctx context.Context, caller api.Caller, report api.PresenceReport) error {
	if err := p.Limiter.Admit(ctx, caller.SessionID.String()); err != nil {
		return err
	}
	activity := api.PresenceOnline
	if report.IsIdle {
		activity = api.PresenceIdle
	}
	key := p.getKey(caller.UserID)
	pipeline := p.Redis.Pipeline()
	pipeline.HSet(ctx, key, caller.SessionID.String(), fmt.Sprintf("%s:%d", activity, p.Clock.Now().Add(reportLifetime).Unix()))
	pipeline.Expire(ctx, key, reportLifetime)
	reports := pipeline.HVals(ctx, key)
	if _, err := pipeline.Exec(ctx); err != nil {
		return fmt.Errorf("record presence: %w", err)
	}
	return p.publishActivity(ctx, caller.UserID, p.combineReports(reports.Val()))
}

func (p *PresenceTracker) removeReport(ctx context.Context, caller api.Caller) error {
	key := p.getKey(caller.UserID)
	pipeline := p.Redis.Pipeline()
	removed := pipeline.HDel(ctx, key, caller.SessionID.String())
	reports := pipeline.HVals(ctx, key)
	if _, err := pipeline.Exec(ctx); err != nil {
		return fmt.Errorf("remove presence: %w", err)
	}
	if removed.Val() == 0 {
		return nil
	}
	return p.publishActivity(ctx, caller.UserID, p.combineReports(reports.Val()))
}

func (p *PresenceTracker) expireReports(ctx context.Context) error {
	userIDs, err := p.DB.ListPresentUserIDs(ctx)
	if err != nil {
		return fmt.Errorf("list present users: %w", err)
	}
	pipeline := p.Redis.Pipeline()
	reports := api.ConvertAll(userIDs, func(userID uuid.UUID) *redis.StringSliceCmd { return pipeline.HVals(ctx, p.getKey(userID)) })
	if _, err := pipeline.Exec(ctx); err != nil {
		return fmt.Errorf("read presence: %w", err)
	}
	// A user who still has a device is updated by that device's next report.
	for index, userID := range userIDs {
		if p.combineReports(reports[index].Val()) == api.PresenceOffline {
			if err := p.publishActivity(ctx, userID, api.PresenceOffline); err != nil {
				return err
			}
		}
	}
	return nil
}

// combineReports returns the activity of the most active device.
func (p *PresenceTracker) combineReports(reports []string) api.Presence {
	combined := api.PresenceOffline
	for _, report := range reports {
		activity, deadline, _ := strings.Cut(report, ":")
		deadlineSec, _ := strconv.ParseInt(deadline, 10, 64) // A malformed report counts as expired.
		if deadlineSec > p.Clock.Now().Unix() && combined != api.PresenceOnline {
			combined = api.Presence(activity)
		}
	}
	return combined
}

func (p *PresenceTracker) publishActivity(ctx context.Context, userID uuid.UUID, activity api.Presence) error {
	presence, err := p.DB.UpdatePresence(ctx, database.UpdatePresenceParams{UserID: userID, Activity: string(activity)})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("update presence: %w", err)
	}
	friendIDs, err := p.DB.ListFriendIDs(ctx, userID)
	change := api.PresenceChange{UserID: userID, Presence: api.Presence(presence)}
	p.Events.PublishToAll(ctx, api.ConvertAll(friendIDs, event.UserTopic), event.Presence, change)
	return err
}

func (p *PresenceTracker) getKey(userID uuid.UUID) string {
	return p.KeyPrefix + "presence:" + userID.String()
}
