// Package user manages the caller's own account.
package user

import (
	"context"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/ratelimit"
)

var usernamePattern = regexp.MustCompile(`^[A-Za-z0-9_.]*$`)

// Service reads and updates accounts.
type Service struct {
	DB          *database.DB
	Events      *event.Bus
	EditLimiter *ratelimit.Limiter
}

// Get returns the caller's account.
func (s *Service) Get(ctx context.Context, caller api.Caller) (api.Account, error) {
	user, err := s.DB.GetUser(ctx, caller.UserID)
	if err != nil {
		return api.Account{}, fmt.Errorf("get user: %w", err)
	}
	return ConvertAccount(user), nil
}

// Update sets the fields that update contains.
func (s *Service) Update(ctx context.Context, caller api.Caller, update api.AccountUpdate) (api.Account, error) {
	params := database.UpdateUserParams{
		ID: caller.UserID, Locale: (*string)(update.Locale),
		DmPolicy: (*string)(update.DmPolicy), ChosenPresence: (*string)(update.ChosenPresence),
	}
	if update.Username != nil {
		username, err := normalizeUsername(*update.Username)
		if err != nil {
			return api.Account{}, err
		}
		params.Username = &username
	}
	if err := setProfileFields(&params, update); err != nil {
		return api.Account{}, err
	}
	if err := s.EditLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return api.Account{}, err
	}

	user, err := s.DB.UpdateUser(ctx, params)
	if database.IsViolation(err, "users_username_key") {
		return api.Account{}, api.NewError(api.ErrorCodeUsernameTaken, "username is taken")
	}
	if err != nil {
		return api.Account{}, fmt.Errorf("update user: %w", err)
	}
	return ConvertAccount(user), s.announceUpdate(ctx, user.ID, update)
}

func (s *Service) announceUpdate(ctx context.Context, userID uuid.UUID, update api.AccountUpdate) error {
	if update.Username != nil {
		// Open sockets hold the username of their caller.
		if err := s.Events.PublishAccessChange(ctx, event.UserTopic(userID)); err != nil {
			return err
		}
	}
	if update.ChosenPresence != nil {
		if err := s.reviseActivityVisibility(ctx, userID); err != nil {
			return err
		}
	}
	if update.Username == nil && update.Bio == nil && update.StatusText == nil {
		return nil
	}
	return s.PublishProfileUpdate(ctx, userID)
}

// ConvertAccount returns a user as that user sees themselves.
func ConvertAccount(user database.User) api.Account {
	account := api.Account{ID: user.ID, Email: user.Email, Locale: api.Locale(user.Locale), CreatedAt: user.CreatedAt}
	account.DmPolicy, account.ChosenPresence = new(api.DMPolicy(user.DmPolicy)), new(api.Presence(user.ChosenPresence))
	account.Appearance = api.Appearance(user.Appearance)
	account.Bio, account.StatusText = user.Bio, user.StatusText
	for _, category := range user.DisabledNotifications {
		account.DisabledNotifications = append(account.DisabledNotifications, api.NotificationCategory(category))
	}
	if user.Username != "" {
		account.Username = &user.Username
	}
	return account
}

func normalizeUsername(input string) (string, error) {
	const code = api.ErrorCodeInvalidUsername
	username := strings.TrimPrefix(api.TrimInvisible(input), "@")
	switch {
	case !usernamePattern.MatchString(username):
		return "", api.NewError(code, "username may contain only ASCII letters, digits, '_' and '.'")
	case len(username) < api.MinUsernameLength:
		return "", api.NewLimitError(code, "username has fewer than %d characters", api.MinUsernameLength)
	case len(username) > api.MaxUsernameLength:
		return "", api.NewLimitError(code, "username exceeds %d characters", api.MaxUsernameLength)
	}
	return username, nil
}
