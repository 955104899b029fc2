package user

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

// ListActivities returns the activities that each of userIDs shows, by user id. No list is nil.
// The caller decides whether its viewer may see them.
func ListActivities(ctx context.Context, db *database.DB, userIDs ...uuid.UUID) (map[uuid.UUID][]api.Activity, error) {
	rows, err := db.ListVisibleActivities(ctx, userIDs)
	if err != nil {
		return nil, fmt.Errorf("list activities: %w", err)
	}
	activities := make(map[uuid.UUID][]api.Activity, len(userIDs))
	for _, userID := range userIDs {
		activities[userID] = []api.Activity{}
	}
	for _, row := range rows {
		// Providers let their users name games and tracks.
		activities[row.UserID] = append(activities[row.UserID], api.Activity{
			Provider: api.LinkProvider(row.Provider), StartedAt: row.ActivityStartedAt,
			Title: MaskText(row.ActivityTitle, row.Locale), Detail: MaskText(row.ActivityDetail, row.Locale),
		})
	}
	return activities, nil
}

// PublishActivities sends the activities that a user shows to the user's devices and friends.
func (s *Service) PublishActivities(ctx context.Context, userID uuid.UUID) error {
	activities, err := ListActivities(ctx, s.DB, userID)
	if err != nil {
		return err
	}
	change := api.ActivityChange{UserID: userID, Activities: activities[userID]}
	return s.publishToUserAndFriends(ctx, userID, event.ActivityUpdate, change)
}

// reviseActivityVisibility hides or shows a user's current activities after a change of their chosen presence.
func (s *Service) reviseActivityVisibility(ctx context.Context, userID uuid.UUID) error {
	hasActivity, err := s.DB.HasActivity(ctx, userID)
	if err != nil {
		return fmt.Errorf("find activity: %w", err)
	}
	if !hasActivity {
		return nil
	}
	return s.PublishActivities(ctx, userID)
}
