package server

import (
	"context"
	"crypto/rand"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/audit"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/icon"
)

const (
	inviteCodeLength = 8
	// The alphabet omits 0, 1, I and O. Its length divides 256, so random bytes map to it uniformly.
	inviteAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
)

var (
	errInviteExpired  = api.NewError(api.ErrorCodeInviteExpired, "invite is expired or has no use left")
	errInviteNotFound = api.NewError(api.ErrorCodeInviteNotFound, "no invite has this code")
)

// CreateInvite creates an invite to a server.
func (s *Service) CreateInvite(
	ctx context.Context, caller api.Caller, serverID uuid.UUID, creation api.InviteCreation,
) (api.Invite, error) {
	if err := s.Permissions.RequireInServer(ctx, caller.UserID, serverID, api.PermissionCreateInvite); err != nil {
		return api.Invite{}, err
	}
	if err := s.checkInviteChannel(ctx, caller, serverID, creation.ChannelID); err != nil {
		return api.Invite{}, err
	}
	if err := s.InviteCreateLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return api.Invite{}, err
	}

	now := s.Clock.Now()
	invite := api.Invite{ServerID: serverID, Creator: caller.ToUser(), MaxUses: creation.MaxUses}
	if creation.ExpiresInSeconds != nil {
		invite.ExpiresAt = new(now.Add(time.Duration(*creation.ExpiresInSeconds) * time.Second))
	}
	err := s.DB.Transact(ctx, func(tx *database.Queries) (err error) {
		invite.Code, err = insertInvite(ctx, tx, database.CreateInviteParams{
			ServerID: serverID, ChannelID: creation.ChannelID, CreatorID: caller.UserID,
			MaxUses: invite.MaxUses, ExpiresAt: invite.ExpiresAt,
		})
		if err != nil {
			return err
		}
		return audit.Record(ctx, tx, audit.Entry{
			ServerID:  serverID,
			ActorID:   caller.UserID,
			Action:    api.AuditActionInviteCreate,
			TargetID:  serverID,
			Detail:    api.AuditDetail{MaxUses: invite.MaxUses, ExpiresAt: invite.ExpiresAt},
			CreatedAt: now,
		})
	})
	if err != nil {
		return api.Invite{}, err
	}
	invite.URL = s.getInviteURL(invite.Code)
	return invite, nil
}

func (s *Service) checkInviteChannel(ctx context.Context, caller api.Caller, serverID uuid.UUID, channelID *uuid.UUID) error {
	if channelID == nil {
		return nil
	}
	channel, err := s.Permissions.GetChannel(ctx, caller.UserID, *channelID)
	if err != nil {
		return err
	}
	if channel.ServerID != serverID || api.ChannelType(channel.Type) != api.ChannelTypeText {
		return api.NewError(api.ErrorCodeInvalidRequest, "channelId must name a text channel of server %s", serverID)
	}
	return nil
}

// PreviewInvite describes the server of an invite.
func (s *Service) PreviewInvite(ctx context.Context, caller api.Caller, code string) (api.InvitePreview, error) {
	if err := s.InviteLookupLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return api.InvitePreview{}, err
	}
	row, err := s.findInvite(ctx, s.DB.Queries, caller, code)
	if err != nil {
		return api.InvitePreview{}, err
	}
	return api.InvitePreview{
		Server:      api.ServerSummary{ID: row.Invite.ServerID, Name: row.ServerName, IconURL: icon.GetURL(row.IconID)},
		MemberCount: row.MemberCount,
		Inviter:     api.User{ID: row.Invite.CreatorID, Username: row.CreatorUsername, Appearance: api.Appearance(row.CreatorAppearance)},
		IsMember:    row.IsMember,
	}, nil
}

// RedeemInvite adds the caller to the server of an invite. A member consumes no use.
func (s *Service) RedeemInvite(ctx context.Context, caller api.Caller, code string) (api.Server, error) {
	if err := s.InviteLookupLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return api.Server{}, err
	}

	var row database.GetInviteRow
	err := s.DB.Transact(ctx, func(tx *database.Queries) (err error) {
		if err := tx.LockUser(ctx, caller.UserID); err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		// The lock orders this join before or after a concurrent ban, pause or revocation.
		if err := tx.LockServerOfInvite(ctx, normalizeInviteCode(code)); err != nil {
			return fmt.Errorf("lock server: %w", err)
		}
		row, err = s.findInvite(ctx, tx, caller, code)
		if err != nil || row.IsMember {
			return err
		}
		rowCount, err := tx.ConsumeInviteUse(ctx, row.Invite.Code)
		if err != nil {
			return fmt.Errorf("consume invite use: %w", err)
		}
		if rowCount == 0 {
			return errInviteExpired
		}
		return addMember(ctx, tx, row.Invite.ServerID, caller.UserID, s.Clock.Now())
	})
	if err != nil {
		return api.Server{}, err
	}

	server, err := s.CompleteJoin(ctx, caller, row.Invite.ServerID)
	if err != nil {
		return api.Server{}, err
	}
	if channelID := row.Invite.ChannelID; channelID != nil &&
		slices.ContainsFunc(server.Channels, func(channel api.Channel) bool { return channel.ID == *channelID }) {
		server.InviteChannelID = channelID
	}
	if !row.IsMember {
		s.Events.Publish(ctx, event.ServerTopic(server.ID), event.MemberJoin, api.MemberJoin{
			ServerID: server.ID, User: caller.ToUser(), MemberCount: server.MemberCount,
		})
		if s.OnJoin != nil {
			s.OnJoin(ctx, server.ID, caller.UserID)
		}
	}
	return server, nil
}

// findInvite returns an invite that is valid, or whose server the caller has already joined.
func (s *Service) findInvite(
	ctx context.Context, queries *database.Queries, caller api.Caller, code string,
) (database.GetInviteRow, error) {
	row, err := queries.GetInvite(ctx, database.GetInviteParams{
		Code: normalizeInviteCode(code), UserID: caller.UserID,
	})
	if database.IsNoRows(err) {
		return row, errInviteNotFound
	}
	if err != nil {
		return row, fmt.Errorf("get invite: %w", err)
	}

	invite := row.Invite
	isExpired := invite.ExpiresAt != nil && !s.Clock.Now().Before(*invite.ExpiresAt)
	isExhausted := invite.MaxUses != nil && invite.Uses >= *invite.MaxUses
	switch {
	case row.IsMember:
		return row, nil
	case row.IsBanned:
		return row, api.NewError(api.ErrorCodeBanned, "caller is banned from this server")
	case isExpired || isExhausted:
		return row, errInviteExpired
	case row.AreInvitesPaused:
		return row, api.NewError(api.ErrorCodeInvitesPaused, "server has paused its invites")
	default:
		return row, nil
	}
}

// insertInvite stores an invite under an unused random code and returns the code.
func insertInvite(ctx context.Context, tx *database.Queries, params database.CreateInviteParams) (string, error) {
	for {
		params.Code = generateInviteCode()
		rowCount, err := tx.CreateInvite(ctx, params)
		if err != nil {
			return "", fmt.Errorf("create invite: %w", err)
		}
		if rowCount == 1 {
			return params.Code, nil
		}
	}
}

func generateInviteCode() string {
	code := make([]byte, inviteCodeLength)
	rand.Read(code)
	for index, value := range code {
		code[index] = inviteAlphabet[int(value)%len(inviteAlphabet)]
	}
	return string(code)
}
