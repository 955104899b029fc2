package server

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/icon"
	"fivestack/backend/internal/permission"
)

// Get returns a server as the caller sees it.
func (s *Service) Get(ctx context.Context, caller api.Caller, serverID uuid.UUID) (api.Server, error) {
	viewer, err := s.Permissions.GetActor(ctx, caller.UserID, serverID)
	if err != nil {
		return api.Server{}, err
	}
	stored, err := s.DB.GetServer(ctx, serverID)
	if database.IsNoRows(err) {
		return api.Server{}, api.NewError(api.ErrorCodeNotFound, "server not found") // It was just deleted.
	}
	if err != nil {
		return api.Server{}, fmt.Errorf("get server: %w", err)
	}

	server := api.Server{
		ID:               stored.ID,
		Name:             stored.Name,
		IconURL:          icon.GetURL(stored.IconID),
		OwnerID:          stored.OwnerID,
		MemberCount:      stored.MemberCount,
		AreInvitesPaused: stored.AreInvitesPaused,
		FilterLevel:      api.FilterLevel(stored.FilterLevel),
		Permissions:      viewer.Permissions.ToNames(),
		OwnRoleIds:       append([]uuid.UUID{}, viewer.RoleIDs...),
		MutedUntil:       viewer.ActiveMuteEnd,
		CreatedAt:        stored.CreatedAt,
	}
	if server.Categories, server.Channels, err = s.listChannels(ctx, viewer); err != nil {
		return api.Server{}, err
	}
	if server.Roles, err = s.listRoles(ctx, viewer); err != nil {
		return api.Server{}, err
	}
	if server.TicketConfig, err = s.getTicketConfig(ctx, serverID, server.Channels); err != nil {
		return api.Server{}, err
	}
	if viewer.Permissions.Has(api.PermissionManageServer) {
		inviteCount, err := s.DB.CountUsableInvites(ctx, database.CountUsableInvitesParams{ServerID: serverID, Now: s.Clock.Now()})
		if err != nil {
			return api.Server{}, fmt.Errorf("count invites: %w", err)
		}
		server.ActiveInviteCount = &inviteCount
	}
	return server, nil
}

func (s *Service) listChannels(ctx context.Context, viewer permission.Member) ([]api.Category, []api.Channel, error) {
	channels, err := s.Permissions.ListChannels(ctx, viewer.MemberAccess)
	if err != nil {
		return nil, nil, err
	}
	nextSendTimes, err := s.Permissions.ListNextSendTimes(ctx, viewer.UserID, channels...)
	if err != nil {
		return nil, nil, err
	}
	categories, err := s.DB.ListCategories(ctx, viewer.ServerID)
	if err != nil {
		return nil, nil, fmt.Errorf("list categories: %w", err)
	}
	if !viewer.Permissions.Has(api.PermissionManageChannels) {
		categories = filterCategories(categories, channels)
	}
	return api.ConvertAll(categories, convertCategory), api.ConvertAll(channels, func(channel permission.Channel) api.Channel {
		described := channel.Describe()
		described.NextSendAt = nextSendTimes[channel.ID]
		return described
	}), nil
}

func (s *Service) listRoles(ctx context.Context, viewer permission.Member) ([]api.Role, error) {
	roles, err := s.DB.ListRoles(ctx, viewer.ServerID)
	if err != nil {
		return nil, fmt.Errorf("list roles: %w", err)
	}
	authority, err := s.Permissions.GetRoleAuthority(ctx, viewer)
	if err != nil {
		return nil, err
	}
	return api.ConvertAll(roles, authority.Describe), nil
}

// getTicketConfig returns nil when tickets are off or the panel is not among visibleChannels.
func (s *Service) getTicketConfig(
	ctx context.Context, serverID uuid.UUID, visibleChannels []api.Channel,
) (*api.TicketConfig, error) {
	stored, err := s.DB.GetTicketConfig(ctx, serverID)
	if err != nil && !database.IsNoRows(err) {
		return nil, fmt.Errorf("get ticket config: %w", err)
	}
	if !slices.ContainsFunc(visibleChannels, func(channel api.Channel) bool { return channel.ID == stored.PanelChannelID }) {
		return nil, nil
	}
	return &api.TicketConfig{
		PanelChannelID: stored.PanelChannelID, ButtonLabel: stored.ButtonLabel, StaffRoleID: stored.StaffRoleID,
	}, nil
}
