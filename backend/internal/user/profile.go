package user

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/contentfilter"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

// MaskText returns the text of a profile as other users see it. locale is that of its owner.
func MaskText(text, locale string) string {
	return contentfilter.Mask(text, contentfilter.LevelStandard, locale)
}

// PublishProfileUpdate makes a user's devices and friends refetch the user's profile.
func (s *Service) PublishProfileUpdate(ctx context.Context, userID uuid.UUID) error {
	return s.publishToUserAndFriends(ctx, userID, event.ProfileUpdate, api.ProfileReference{UserID: userID})
}

func (s *Service) publishToUserAndFriends(ctx context.Context, userID uuid.UUID, name event.Name, payload any) error {
	friendIDs, err := s.DB.ListFriendIDs(ctx, userID)
	if err != nil {
		return fmt.Errorf("list friends: %w", err)
	}
	s.Events.PublishToAll(ctx, api.ConvertAll(append(friendIDs, userID), event.UserTopic), name, payload)
	return nil
}

func setProfileFields(params *database.UpdateUserParams, update api.AccountUpdate) (err error) {
	if categories := update.DisabledNotifications; categories != nil {
		params.DisabledNotifications = api.ConvertAll(*categories, func(category api.NotificationCategory) string {
			return string(category)
		})
	}
	if update.Bio != nil {
		if params.Bio, err = normalizeText(*update.Bio, api.MaxBioLength, api.ErrorCodeInvalidBio); err != nil {
			return err
		}
	}
	if update.StatusText != nil {
		oneLine := api.CollapseSpace(*update.StatusText)
		params.StatusText, err = normalizeText(oneLine, api.MaxStatusTextLength, api.ErrorCodeInvalidStatusText)
	}
	return err
}

// normalizeText returns the empty string, which clears a column, when input has nothing visible.
func normalizeText(input string, maxLength int, code api.ErrorCode) (*string, error) {
	text, err := api.NormalizeOptionalText(&input, maxLength, code)
	if text == nil {
		return new(""), err
	}
	return text, nil
}
