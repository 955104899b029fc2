package server

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/audit"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/translation"
)

// Blueprint describes a new server.
type Blueprint struct {
	api.ServerCreation
	AuditAction api.AuditAction
	// Populate inserts the roles, @everyone included, and the channels.
	Populate func(ctx context.Context, tx *database.Queries, serverID uuid.UUID) error
}

// Create creates a server with the default channels, named in the caller's language.
func (s *Service) Create(ctx context.Context, caller api.Caller, creation api.ServerCreation) (api.Server, error) {
	locale, err := s.DB.GetUserLocale(ctx, caller.UserID)
	if err != nil {
		return api.Server{}, fmt.Errorf("get locale: %w", err)
	}
	return s.Build(ctx, caller, Blueprint{
		ServerCreation: creation,
		AuditAction:    api.AuditActionServerCreate,
		Populate: func(ctx context.Context, tx *database.Queries, serverID uuid.UUID) error {
			return insertDefaults(ctx, tx, serverID, locale)
		},
	})
}

// Build creates a server that the caller owns, in one transaction. A repeated client id returns
// the original server.
func (s *Service) Build(ctx context.Context, caller api.Caller, blueprint Blueprint) (api.Server, error) {
	name, err := normalizeName(blueprint.Name)
	if err != nil {
		return api.Server{}, err
	}

	var serverID uuid.UUID
	err = s.DB.Transact(ctx, func(tx *database.Queries) (err error) {
		if err := tx.LockUser(ctx, caller.UserID); err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		serverID, err = tx.GetServerIDByClientID(ctx, database.GetServerIDByClientIDParams{
			OwnerID: caller.UserID, ClientID: blueprint.ClientID,
		})
		if !database.IsNoRows(err) {
			return err // Nil for a repeated client id.
		}
		if err := s.CreateLimiter.Admit(ctx, caller.UserID.String()); err != nil {
			return err
		}
		serverID, err = insertServer(ctx, tx, blueprint, database.CreateServerParams{
			OwnerID: caller.UserID, ClientID: blueprint.ClientID, Name: name, Now: s.Clock.Now(),
		})
		return err
	})
	if err != nil {
		return api.Server{}, err
	}
	return s.CompleteJoin(ctx, caller, serverID)
}

// insertServer stores a server with its owner, content and audit entry.
func insertServer(
	ctx context.Context, tx *database.Queries, blueprint Blueprint, params database.CreateServerParams,
) (uuid.UUID, error) {
	serverID, err := tx.CreateServer(ctx, params)
	if err != nil {
		return uuid.Nil, fmt.Errorf("create server: %w", err)
	}
	if err := addMember(ctx, tx, serverID, params.OwnerID, params.Now); err != nil {
		return uuid.Nil, err
	}
	if err := blueprint.Populate(ctx, tx, serverID); err != nil {
		return uuid.Nil, err
	}
	return serverID, audit.Record(ctx, tx, audit.Entry{
		ServerID:  serverID,
		ActorID:   params.OwnerID,
		Action:    blueprint.AuditAction,
		TargetID:  serverID,
		Detail:    api.AuditDetail{ServerName: &params.Name},
		CreatedAt: params.Now,
	})
}

func insertDefaults(ctx context.Context, tx *database.Queries, serverID uuid.UUID, locale string) error {
	err := tx.CreateRole(ctx, database.CreateRoleParams{
		ID: serverID, ServerID: serverID, Name: permission.EveryoneName, Permissions: int64(permission.Default),
	})
	if err != nil {
		return fmt.Errorf("create @everyone role: %w", err)
	}
	channels := []database.CreateChannelParams{
		{ServerID: serverID, Type: string(api.ChannelTypeText), Name: translation.GetText(locale, "server.textChannel"), Position: 0},
		{ServerID: serverID, Type: string(api.ChannelTypeVoice), Name: translation.GetText(locale, "server.voiceChannel"), Position: 1},
	}
	for _, channel := range channels {
		if _, err := tx.CreateChannel(ctx, channel); err != nil {
			return fmt.Errorf("create default channel: %w", err)
		}
	}
	return nil
}

func normalizeName(input string) (string, error) {
	return api.NormalizeName(input, api.MaxServerNameLength, api.ErrorCodeInvalidServerName)
}
