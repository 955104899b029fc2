package permission

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/batch"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

// A server or a channel that the user cannot see is indistinguishable from a missing one.
var (
	errServerNotFound  = api.NewError(api.ErrorCodeNotFound, "server not found")
	errChannelNotFound = api.NewError(api.ErrorCodeNotFound, "channel not found")
)

// Channel is a channel that a member can view.
type Channel struct {
	database.ChannelAccess
	IsPrivate bool
	// Permissions are the member's effective permissions in the channel.
	Permissions Set
	// Viewer is that member.
	Viewer Member
	// FilterLevel and Locales select the word lists for what the member writes. Only GetChannel sets them.
	FilterLevel api.FilterLevel
	Locales     []string
	// NotifiesAlways states that a message can notify a user whom it does not mention. Only GetChannel sets it.
	NotifiesAlways bool
}

// Service loads the inputs of Compute from PostgreSQL.
type Service struct {
	db    *database.Queries
	clock clockwork.Clock
	// accessLoads is nil in a transaction.
	accessLoads *batch.Runner[accessKey, *accessRow]
}

// NewService returns a Service.
func NewService(db *database.DB, clock clockwork.Clock) *Service {
	service := &Service{db: db.Queries, clock: clock}
	service.accessLoads = batch.NewRunner(service.listChannelAccess)
	return service
}

// GetMember returns the roles of a member, or not_found for a non-member.
func (s *Service) GetMember(ctx context.Context, userID, serverID uuid.UUID) (database.MemberAccess, error) {
	member, err := s.db.GetMemberAccess(ctx, database.GetMemberAccessParams{ServerID: serverID, UserID: userID})
	if database.IsNoRows(err) {
		return member, errServerNotFound
	}
	if err != nil {
		return member, fmt.Errorf("get member access: %w", err)
	}
	return member, nil
}

// RequireInServer fails unless the user is a member who has the permission name in the server.
func (s *Service) RequireInServer(ctx context.Context, userID, serverID uuid.UUID, name api.Permission) error {
	member, err := s.GetMember(ctx, userID, serverID)
	if err != nil {
		return err
	}
	return Compute(member, nil, s.clock.Now()).Require(name)
}

// GetChannel returns a channel, or not_found when the user cannot view it.
func (s *Service) GetChannel(ctx context.Context, userID, channelID uuid.UUID) (Channel, error) {
	row, err := s.loadChannelAccess(ctx, accessKey{userID: userID, channelID: channelID})
	if err != nil {
		return Channel{}, fmt.Errorf("get channel access: %w", err)
	}
	if row == nil {
		return s.getDirectChannel(ctx, userID, channelID)
	}
	now := s.clock.Now()
	channel, isVisible := newChannelRules(row.ChannelAccess).evaluate(Evaluate(row.MemberAccess, now), now)
	if !isVisible {
		return Channel{}, errChannelNotFound
	}
	channel.FilterLevel, channel.Locales = api.FilterLevel(row.FilterLevel), row.Locales
	channel.NotifiesAlways = row.NotifiesAlways
	return channel, nil
}

// ListChannels returns the channels that member can view, in display order.
func (s *Service) ListChannels(ctx context.Context, member database.MemberAccess) ([]Channel, error) {
	rulesByServer, err := s.loadRules(ctx, []uuid.UUID{member.ServerID})
	if err != nil {
		return nil, err
	}
	var channels []Channel
	now := s.clock.Now()
	viewer := Evaluate(member, now)
	for _, rules := range rulesByServer[member.ServerID] {
		if channel, isVisible := rules.evaluate(viewer, now); isVisible {
			channels = append(channels, channel)
		}
	}
	return channels, nil
}

// ResolveTopics returns the server and channel topics of each user, in three queries.
func (s *Service) ResolveTopics(ctx context.Context, userIDs []uuid.UUID) (map[uuid.UUID][]event.Topic, error) {
	members, err := s.db.ListMemberAccess(ctx, userIDs)
	if err != nil {
		return nil, fmt.Errorf("list member access: %w", err)
	}
	serverIDs := map[uuid.UUID]struct{}{}
	for _, member := range members {
		serverIDs[member.ServerID] = struct{}{}
	}
	rulesByServer, err := s.loadRules(ctx, slices.Collect(maps.Keys(serverIDs)))
	if err != nil {
		return nil, err
	}

	topicsByUser, err := s.resolveDirectTopics(ctx, userIDs)
	if err != nil {
		return nil, err
	}
	now := s.clock.Now()
	for _, member := range members {
		viewer := Evaluate(member, now)
		topics := append(topicsByUser[member.UserID], event.ServerTopic(member.ServerID))
		for _, rules := range rulesByServer[member.ServerID] {
			if channel, isVisible := rules.evaluate(viewer, now); isVisible {
				topics = append(topics, event.ChannelTopic(channel.ID))
			}
		}
		topicsByUser[member.UserID] = topics
	}
	return topicsByUser, nil
}

func (s *Service) loadRules(ctx context.Context, serverIDs []uuid.UUID) (map[uuid.UUID][]channelRules, error) {
	rows, err := s.db.ListChannelAccess(ctx, serverIDs)
	if err != nil {
		return nil, fmt.Errorf("list channel access: %w", err)
	}
	rulesByServer := map[uuid.UUID][]channelRules{}
	for _, row := range rows {
		rulesByServer[row.ServerID] = append(rulesByServer[row.ServerID], newChannelRules(row))
	}
	return rulesByServer, nil
}

// channelRules is a channel with its overrides, ready to evaluate for many members.
type channelRules struct {
	row       database.ChannelAccess
	overrides []Override
	isPrivate bool
}

func newChannelRules(row database.ChannelAccess) channelRules {
	rules := channelRules{row: row, overrides: make([]Override, len(row.OverrideTargetIDs))}
	for index, targetID := range row.OverrideTargetIDs {
		override := Override{TargetID: targetID, Allow: Set(row.OverrideAllows[index]), Deny: Set(row.OverrideDenies[index])}
		rules.overrides[index] = override
		if targetID == row.ServerID {
			rules.isPrivate = override.Deny.Has(api.PermissionViewChannel)
		}
	}
	return rules
}

func (r channelRules) evaluate(viewer Member, now time.Time) (channel Channel, isVisible bool) {
	granted := Compute(viewer.MemberAccess, r.overrides, now) & ChannelScoped
	if viewer.IsBot && api.ChannelType(r.row.Type) == api.ChannelTypeTicket {
		granted = 0 // No role opens a ticket to a bot.
	}
	channel = Channel{ChannelAccess: r.row, IsPrivate: r.isPrivate, Permissions: granted, Viewer: viewer}
	return channel, granted.Has(api.PermissionViewChannel)
}
