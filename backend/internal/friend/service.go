// Package friend implements friendships, blocks and presence.
package friend

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/ratelimit"
	"fivestack/backend/internal/user"
)

var errUserNotFound = api.NewError(api.ErrorCodeUserNotFound, "no other user has this name or id")

// Service implements relationships.
type Service struct {
	DB          *database.DB
	Clock       clockwork.Clock
	Events      *event.Bus
	EditLimiter *ratelimit.Limiter
}

// List returns the caller's relationships by username.
func (s *Service) List(ctx context.Context, caller api.Caller) (api.RelationshipList, error) {
	rows, err := s.DB.ListRelationships(ctx, caller.UserID)
	if err != nil {
		return api.RelationshipList{}, fmt.Errorf("list relationships: %w", err)
	}
	userIDs := api.ConvertAll(rows, func(row database.ListRelationshipsRow) uuid.UUID { return row.ID })
	activities, err := user.ListActivities(ctx, s.DB, userIDs...)
	if err != nil {
		return api.RelationshipList{}, err
	}
	return api.RelationshipList{Items: api.ConvertAll(rows, func(row database.ListRelationshipsRow) api.Relationship {
		relationship := api.Relationship{
			User: api.User{ID: row.ID, Username: row.Username, Appearance: api.Appearance(row.Appearance)},
			Type: api.RelationshipType(row.Type),
		}
		if relationship.Type == typeFriend {
			relationship.Presence = new(api.Presence(row.Presence))
			relationship.StatusText, relationship.Activities = user.MaskText(row.StatusText, row.Locale), activities[row.ID]
		}
		return relationship
	})}, nil
}

// Add sends a friend request. Two requests that cross become a friendship.
func (s *Service) Add(ctx context.Context, caller api.Caller, request api.FriendRequest) (api.RelationshipList, error) {
	var target database.FindUserParams
	if request.UserID != nil {
		target.ID = *request.UserID
	} else if request.Username != nil {
		target.Username = strings.TrimPrefix(api.TrimInvisible(*request.Username), "@")
	}
	return s.change(ctx, caller, target, requestFriendship)
}

// Remove ends a friendship or a request.
func (s *Service) Remove(ctx context.Context, caller api.Caller, userID uuid.UUID) (api.RelationshipList, error) {
	return s.change(ctx, caller, database.FindUserParams{ID: userID}, endFriendship)
}

// Block blocks a user.
func (s *Service) Block(ctx context.Context, caller api.Caller, userID uuid.UUID) (api.RelationshipList, error) {
	return s.change(ctx, caller, database.FindUserParams{ID: userID}, block)
}

// Unblock removes the caller's block of a user.
func (s *Service) Unblock(ctx context.Context, caller api.Caller, userID uuid.UUID) (api.RelationshipList, error) {
	return s.change(ctx, caller, database.FindUserParams{ID: userID}, unblock)
}

func (s *Service) change(
	ctx context.Context, caller api.Caller, target database.FindUserParams, apply transition,
) (api.RelationshipList, error) {
	if err := s.EditLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return api.RelationshipList{}, err
	}
	other, err := s.DB.FindUser(ctx, target)
	otherID := other.ID
	if database.IsNoRows(err) || otherID == caller.UserID {
		return api.RelationshipList{}, errUserNotFound
	}
	if err != nil {
		return api.RelationshipList{}, fmt.Errorf("find user: %w", err)
	}

	var previous, next pair
	err = s.DB.Transact(ctx, func(tx *database.Queries) error {
		if err := tx.LockKey(ctx, "relationship:"+database.GetPairKey(caller.UserID, otherID)); err != nil {
			return err
		}
		row, err := tx.GetRelationshipTypes(ctx, database.GetRelationshipTypesParams{UserID: caller.UserID, OtherID: otherID})
		if err != nil {
			return err
		}
		previous = pair{api.RelationshipType(row.Own), api.RelationshipType(row.Other)}
		if next, err = apply(previous, int(row.OwnCount)); err != nil {
			return err
		}
		// A deleted account can be removed and blocked, but not befriended.
		if other.ErasesAt != nil && (next.own == typeOutgoing || next.own == typeFriend) {
			return errUserNotFound
		}
		if err := s.storeType(ctx, tx, caller.UserID, otherID, next.own); err != nil {
			return err
		}
		return s.storeType(ctx, tx, otherID, caller.UserID, next.other)
	})
	if err != nil {
		return api.RelationshipList{}, fmt.Errorf("change relationship: %w", err)
	}

	s.Events.Publish(ctx, event.UserTopic(caller.UserID), event.RelationshipUpdate, api.UserReference{UserID: otherID})
	// The other user hears nothing of a block that changes nothing on their side.
	if next.other != previous.other {
		s.Events.Publish(ctx, event.UserTopic(otherID), event.RelationshipUpdate, api.UserReference{UserID: caller.UserID})
	}
	// A call between the two needs their friendship.
	if previous.own == typeFriend {
		if err := s.Events.PublishAccessChange(ctx, event.UserTopic(caller.UserID)); err != nil {
			return api.RelationshipList{}, err
		}
	}
	return s.List(ctx, caller)
}

func (s *Service) storeType(
	ctx context.Context, tx *database.Queries, userID, otherID uuid.UUID, relationshipType api.RelationshipType,
) error {
	if relationshipType == typeNone {
		return tx.DeleteRelationship(ctx, database.DeleteRelationshipParams{UserID: userID, OtherID: otherID})
	}
	return tx.SetRelationship(ctx, database.SetRelationshipParams{
		UserID: userID, OtherID: otherID, Type: string(relationshipType), Now: s.Clock.Now(),
	})
}
