// Package server manages servers (communities), their memberships and their invites.
package server

import (
	"context"
	"fmt"
	"net/url"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/audit"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/ratelimit"
)

var defaultChannels = []database.CreateChannelParams{
	{Type: string(api.ChannelTypeText), Name: "general", Position: 0},
	{Type: string(api.ChannelTypeVoice), Name: "General", Position: 1},
}

// Service implements servers and invites.
type Service struct {
	DB                  *database.DB
	Clock               clockwork.Clock
	Events              *event.Bus
	Permissions         *permission.Service
	PublicURL           url.URL
	CreateLimiter       *ratelimit.Limiter
	InviteCreateLimiter *ratelimit.Limiter
	InviteLookupLimiter *ratelimit.Limiter
}

// List returns the caller's servers in join order.
func (s *Service) List(ctx context.Context, caller api.Caller) (api.ServerList, error) {
	rows, err := s.DB.ListServersOfUser(ctx, caller.UserID)
	if err != nil {
		return api.ServerList{}, fmt.Errorf("list servers: %w", err)
	}
	return api.ServerList{Items: convertAll(rows, convertSummary)}, nil
}

// Get returns a server as the caller sees it.
func (s *Service) Get(ctx context.Context, caller api.Caller, serverID uuid.UUID) (api.Server, error) {
	member, err := s.Permissions.GetMember(ctx, caller.UserID, serverID)
	if err != nil {
		return api.Server{}, err
	}
	server, err := s.DB.GetServer(ctx, serverID)
	if err != nil {
		return api.Server{}, fmt.Errorf("get server: %w", err)
	}
	channels, err := s.Permissions.ListChannels(ctx, member)
	if err != nil {
		return api.Server{}, err
	}
	categories, err := s.DB.ListCategories(ctx, serverID)
	if err != nil {
		return api.Server{}, fmt.Errorf("list categories: %w", err)
	}
	roles, err := s.DB.ListRoles(ctx, serverID)
	if err != nil {
		return api.Server{}, fmt.Errorf("list roles: %w", err)
	}

	granted := permission.Compute(member, nil)
	if !granted.Has(api.PermissionManageChannels) {
		categories = filterCategories(categories, channels)
	}
	return api.Server{
		ID:          server.ID,
		Name:        server.Name,
		OwnerID:     server.OwnerID,
		MemberCount: server.MemberCount,
		Permissions: granted.ToNames(),
		Categories:  convertAll(categories, convertCategory),
		Channels:    convertAll(channels, convertChannel),
		Roles:       convertAll(roles, convertRole),
		CreatedAt:   server.CreatedAt,
	}, nil
}

// Create creates a server that the caller owns. A repeated client id returns the original server.
func (s *Service) Create(ctx context.Context, caller api.Caller, creation api.ServerCreation) (api.Server, error) {
	name, err := normalizeName(creation.Name)
	if err != nil {
		return api.Server{}, err
	}

	var serverID uuid.UUID
	err = s.DB.Transact(ctx, func(tx *database.Queries) (err error) {
		if err := tx.LockUser(ctx, caller.UserID); err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		serverID, err = tx.GetServerIDByClientID(ctx, database.GetServerIDByClientIDParams{
			OwnerID: caller.UserID, ClientID: creation.ClientID,
		})
		if !database.IsNoRows(err) {
			return err // Nil for a repeated client id.
		}
		if err := s.CreateLimiter.Admit(ctx, caller.UserID.String()); err != nil {
			return err
		}
		serverID, err = insertServer(ctx, tx, database.CreateServerParams{
			OwnerID: caller.UserID, ClientID: creation.ClientID, Name: name, Now: s.Clock.Now(),
		})
		return err
	})
	if err != nil {
		return api.Server{}, err
	}
	return s.completeJoin(ctx, caller, serverID)
}

// insertServer stores a server with its @everyone role, default channels, owner and audit entry.
func insertServer(ctx context.Context, tx *database.Queries, params database.CreateServerParams) (uuid.UUID, error) {
	serverID, err := tx.CreateServer(ctx, params)
	if err != nil {
		return uuid.Nil, fmt.Errorf("create server: %w", err)
	}
	if err := addMember(ctx, tx, serverID, params.OwnerID, params.Now); err != nil {
		return uuid.Nil, err
	}
	err = tx.CreateRole(ctx, database.CreateRoleParams{
		ID: serverID, ServerID: serverID, Name: "@everyone", Permissions: int64(permission.Default),
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("create @everyone role: %w", err)
	}
	for _, channel := range defaultChannels {
		channel.ServerID = serverID
		if _, err := tx.CreateChannel(ctx, channel); err != nil {
			return uuid.Nil, fmt.Errorf("create default channel: %w", err)
		}
	}
	return serverID, audit.Record(ctx, tx, audit.Entry{
		ServerID:  serverID,
		ActorID:   params.OwnerID,
		Action:    api.AuditActionServerCreate,
		TargetID:  serverID,
		Detail:    api.AuditDetail{ServerName: &params.Name},
		CreatedAt: params.Now,
	})
}

func normalizeName(input string) (string, error) {
	words := strings.FieldsFunc(input, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	name := strings.Join(words, " ")
	if api.TrimInvisible(name) == "" || utf8.RuneCountInString(name) > api.MaxServerNameLength {
		return "", api.NewLimitError(
			api.ErrorCodeInvalidServerName, "name must have 1 to %d code points", api.MaxServerNameLength)
	}
	return name, nil
}
