package bot

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

// Delete deletes one of the caller's bots. Its messages remain.
func (s *Service) Delete(ctx context.Context, caller api.Caller, botID uuid.UUID) error {
	if _, err := s.authorizeEdit(ctx, caller, botID); err != nil {
		return err
	}
	return s.erase(ctx, botID)
}

// EraseOwned deletes the bots of a user. It can be repeated after a failure.
func (s *Service) EraseOwned(ctx context.Context, ownerID uuid.UUID) error {
	return s.applyToOwned(ctx, ownerID, s.erase)
}

// DisconnectOwned closes the sockets of a user's bots. Call it after suspending or deleting that user.
func (s *Service) DisconnectOwned(ctx context.Context, ownerID uuid.UUID) error {
	return s.applyToOwned(ctx, ownerID, func(ctx context.Context, botID uuid.UUID) error {
		return s.Events.PublishAccessChange(ctx, event.UserTopic(botID))
	})
}

func (s *Service) applyToOwned(ctx context.Context, ownerID uuid.UUID, apply func(context.Context, uuid.UUID) error) error {
	owned, err := s.DB.ListBotsOfOwner(ctx, ownerID)
	if err != nil {
		return fmt.Errorf("list bots of owner: %w", err)
	}
	for _, row := range owned {
		if err := apply(ctx, row.ID); err != nil {
			return err
		}
	}
	return nil
}

// erase revokes the token first and deletes the row last, so a failure leaves a bot that has no
// access and can be erased again.
func (s *Service) erase(ctx context.Context, botID uuid.UUID) error {
	if err := s.storeTokenHash(ctx, botID, nil); err != nil {
		return err
	}
	if err := s.DB.UpdateBot(ctx, database.UpdateBotParams{ID: botID, IsPublic: new(false)}); err != nil {
		return fmt.Errorf("unlist bot: %w", err)
	}
	servers, err := s.DB.ListServersOfBot(ctx, database.ListServersOfBotParams{BotID: botID})
	if err != nil {
		return fmt.Errorf("list servers of bot: %w", err)
	}
	for _, server := range servers {
		if err := s.leaveServer(ctx, botID, server.ID); err != nil {
			return err
		}
	}
	if err := s.DB.DeleteBot(ctx, botID); err != nil {
		return fmt.Errorf("delete bot: %w", err)
	}
	return nil
}

func (s *Service) leaveServer(ctx context.Context, botID, serverID uuid.UUID) error {
	caller := api.Caller{UserID: botID, Appearance: api.Appearance{IsBot: true}}
	err := s.Run(ctx, caller, serverID, func(change *admin.Change) error { return removeBot(ctx, change, botID) })
	if isRefusal(err) {
		// A reviewer has removed the server, or the bot has used up its rate limit there.
		_, err = s.DB.DeleteMemberships(ctx, database.DeleteMembershipsParams{ServerID: serverID, UserIDs: []uuid.UUID{botID}})
	}
	if err != nil && !database.IsNoRows(err) {
		return fmt.Errorf("leave server: %w", err)
	}
	return nil
}
