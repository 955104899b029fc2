package bot

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/ratelimit"
	"fivestack/backend/internal/realtime"
)

// tokenPrefix tells a bot token from an access token, and lets secret scanners recognize it.
const tokenPrefix = "fsbot_"

// RotateToken replaces the token of a code bot and closes the sockets of the previous one.
func (s *Service) RotateToken(ctx context.Context, caller api.Caller, botID uuid.UUID) (api.BotToken, error) {
	stored, err := s.authorizeEdit(ctx, caller, botID)
	if err := cmp.Or(err, requireKind(stored, api.BotKindCode)); err != nil {
		return api.BotToken{}, err
	}
	token, err := s.issueToken(ctx, botID)
	return api.BotToken{Token: token}, err
}

func (s *Service) issueToken(ctx context.Context, botID uuid.UUID) (string, error) {
	token := tokenPrefix + rand.Text() + rand.Text()
	return token, s.storeTokenHash(ctx, botID, hashToken(token))
}

func (s *Service) storeTokenHash(ctx context.Context, botID uuid.UUID, tokenHash []byte) error {
	if err := s.DB.SetBotToken(ctx, database.SetBotTokenParams{ID: botID, TokenHash: tokenHash}); err != nil {
		return fmt.Errorf("set bot token: %w", err)
	}
	return s.Events.PublishAccessChange(ctx, event.UserTopic(botID))
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

// Authenticator identifies bots, and leaves every other caller to Users.
type Authenticator struct {
	Users          realtime.Sessions
	DB             *database.DB
	Clock          clockwork.Clock
	RequestLimiter *ratelimit.Limiter
}

// Authenticate returns the caller of an access token or a bot token, and counts a bot's request.
func (a *Authenticator) Authenticate(ctx context.Context, token string) (api.Caller, error) {
	if !strings.HasPrefix(strings.TrimSpace(token), tokenPrefix) {
		return a.Users.Authenticate(ctx, token)
	}
	callers, err := a.listCallers(ctx, database.ListBotCallersParams{TokenHash: hashToken(strings.TrimSpace(token))})
	if err != nil {
		return api.Caller{}, err
	}
	for _, caller := range callers {
		return caller, a.RequestLimiter.Admit(ctx, caller.UserID.String())
	}
	return api.Caller{}, api.NewError(api.ErrorCodeUnauthorized, "bot token is invalid, or the bot is stopped")
}

// ResolveSessions returns the callers of the active sessions and tokens. A bot's session id is the
// id of its token.
func (a *Authenticator) ResolveSessions(ctx context.Context, sessionIDs []uuid.UUID) (map[uuid.UUID]api.Caller, error) {
	callers, err := a.Users.ResolveSessions(ctx, sessionIDs)
	if err != nil {
		return nil, err
	}
	tokenIDs := slices.DeleteFunc(slices.Clone(sessionIDs), func(id uuid.UUID) bool { return callers[id].SessionID == id })
	if len(tokenIDs) == 0 {
		return callers, nil
	}
	bots, err := a.listCallers(ctx, database.ListBotCallersParams{TokenIds: tokenIDs})
	maps.Copy(callers, bots)
	return callers, err
}

func (a *Authenticator) listCallers(ctx context.Context, params database.ListBotCallersParams) (map[uuid.UUID]api.Caller, error) {
	params.Now = a.Clock.Now()
	rows, err := a.DB.ListBotCallers(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list bot callers: %w", err)
	}
	callers := make(map[uuid.UUID]api.Caller, len(rows))
	for _, row := range rows {
		callers[row.TokenID] = api.Caller{
			SessionID: row.TokenID, UserID: row.ID, Username: row.Username, Appearance: api.Appearance(row.Appearance),
		}
	}
	return callers, nil
}
