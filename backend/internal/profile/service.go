// Package profile shows users to each other, and stores their avatars.
package profile

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/icon"
	"fivestack/backend/internal/user"
)

// Service implements profiles.
type Service struct {
	DB     *database.DB
	Events *event.Bus
	Icons  icon.Store
	Users  *user.Service
}

// Get returns the profile of userID as the caller may see it.
func (s *Service) Get(ctx context.Context, caller api.Caller, userID uuid.UUID) (api.Profile, error) {
	row, err := s.DB.GetProfile(ctx, database.GetProfileParams{ViewerID: caller.UserID, UserID: userID})
	if database.IsNoRows(err) {
		return api.Profile{}, api.NewError(api.ErrorCodeNotFound, "user not found")
	}
	if err != nil {
		return api.Profile{}, fmt.Errorf("get profile: %w", err)
	}
	servers, err := s.DB.ListMutualServers(ctx, database.ListMutualServersParams{ViewerID: caller.UserID, UserID: userID})
	if err != nil {
		return api.Profile{}, fmt.Errorf("list mutual servers: %w", err)
	}

	subject, relationship := row.User, api.RelationshipType(row.OwnType)
	profile := api.Profile{
		User:       api.User{ID: subject.ID, Username: subject.Username, Appearance: api.Appearance(subject.Appearance)},
		CreatedAt:  subject.CreatedAt,
		CanMessage: row.CanMessage,
		Activities: []api.Activity{},
		MutualServers: api.ConvertAll(servers, func(server database.ListMutualServersRow) api.ServerSummary {
			return api.ServerSummary{ID: server.ID, Name: server.Name, IconURL: icon.GetURL(server.IconID)}
		}),
	}
	isDeleted := subject.ErasesAt != nil
	if !isDeleted || relationship == api.RelationshipTypeBlocked {
		profile.Relationship = api.OmitZero(relationship)
	}
	if isDeleted || api.RelationshipType(row.OtherType) == api.RelationshipTypeBlocked {
		return profile, nil
	}

	profile.Bio, profile.StatusText = user.MaskText(subject.Bio, subject.Locale), user.MaskText(subject.StatusText, subject.Locale)
	isOwn := userID == caller.UserID
	if isOwn || relationship == api.RelationshipTypeFriend {
		profile.Presence = new(api.Presence(subject.Presence))
	}
	if !isOwn && !row.CanMessage {
		return profile, nil
	}
	activities, err := user.ListActivities(ctx, s.DB, userID)
	profile.Activities = activities[userID]
	return profile, err
}

// SetAvatar replaces the caller's avatar with an uploaded image.
func (s *Service) SetAvatar(ctx context.Context, caller api.Caller, body io.Reader) (api.Account, error) {
	iconID, err := s.Icons.Save(ctx, caller, body)
	if err != nil {
		return api.Account{}, err
	}
	account, err := s.replaceAvatar(ctx, caller, *icon.GetURL(&iconID))
	if err != nil {
		return api.Account{}, errors.Join(err, s.Icons.Discard(ctx, &iconID))
	}
	return account, nil
}

// DeleteAvatar removes the caller's avatar.
func (s *Service) DeleteAvatar(ctx context.Context, caller api.Caller) (api.Account, error) {
	if err := s.Users.EditLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return api.Account{}, err
	}
	return s.replaceAvatar(ctx, caller, "")
}

func (s *Service) replaceAvatar(ctx context.Context, caller api.Caller, url string) (api.Account, error) {
	var previous, updated database.User
	err := s.DB.Transact(ctx, func(tx *database.Queries) (err error) {
		if err := tx.LockUser(ctx, caller.UserID); err != nil {
			return err
		}
		if previous, err = tx.GetUser(ctx, caller.UserID); err != nil {
			return err
		}
		updated, err = tx.SetAvatarURL(ctx, database.SetAvatarURLParams{ID: caller.UserID, Url: url})
		return err
	})
	if err != nil {
		return api.Account{}, fmt.Errorf("set avatar: %w", err)
	}
	return user.ConvertAccount(updated), errors.Join(
		s.Icons.Discard(ctx, icon.ParseURL(previous.Appearance.AvatarURL)),
		// Open sockets hold the appearance of their caller.
		s.Events.PublishAccessChange(ctx, event.UserTopic(caller.UserID)),
		s.Users.PublishProfileUpdate(ctx, caller.UserID),
	)
}
