// Package shop sells cosmetics for tokens and equips them.
package shop

import (
	"context"
	"fmt"
	"slices"

	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/ratelimit"
)

// Service implements the shop.
type Service struct {
	DB             *database.DB
	Clock          clockwork.Clock
	Events         *event.Bus
	EquipLimiter   *ratelimit.Limiter
	ConvertAccount func(database.User) api.Account
}

// Get returns the catalogue with the caller's balance and ownership.
func (s *Service) Get(ctx context.Context, caller api.Caller) (api.Shop, error) {
	user, err := s.DB.GetUser(ctx, caller.UserID)
	if err != nil {
		return api.Shop{}, fmt.Errorf("get user: %w", err)
	}
	ownedIDs, err := s.DB.ListOwnedCosmetics(ctx, caller.UserID)
	if err != nil {
		return api.Shop{}, fmt.Errorf("list owned cosmetics: %w", err)
	}
	items := slices.Clone(catalogue)
	for index := range items {
		items[index].IsOwned = slices.Contains(ownedIDs, items[index].ID)
	}
	return api.Shop{TokenBalance: user.TokenBalance, Items: items}, nil
}

// Buy charges for a cosmetic unless the caller owns it already.
func (s *Service) Buy(ctx context.Context, caller api.Caller, cosmeticID string) (api.Shop, error) {
	cosmetic, err := findCosmetic(cosmeticID)
	if err != nil {
		return api.Shop{}, err
	}
	now := s.Clock.Now()
	err = s.DB.Transact(ctx, func(tx *database.Queries) error {
		rowCount, err := tx.CreateOwnership(ctx, database.CreateOwnershipParams{
			UserID: caller.UserID, CosmeticID: cosmetic.ID, Now: now,
		})
		if err != nil || rowCount == 0 {
			return err
		}
		return tx.AddTokens(ctx, database.AddTokensParams{
			UserID: caller.UserID, Amount: -cosmetic.Price, Reason: "cosmetic:" + cosmetic.ID, Now: now,
		})
	})
	if database.IsViolation(err, "users_token_balance_check") {
		return api.Shop{}, api.NewError(api.ErrorCodeInsufficientTokens, "cosmetic costs %d tokens", cosmetic.Price)
	}
	if err != nil {
		return api.Shop{}, fmt.Errorf("buy cosmetic: %w", err)
	}
	return s.Get(ctx, caller)
}

// Equip replaces the caller's cosmetic of the same type.
func (s *Service) Equip(ctx context.Context, caller api.Caller, cosmeticID string) (api.Account, error) {
	return s.changeAppearance(ctx, caller, cosmeticID, func(cosmeticType string) (database.User, error) {
		return s.DB.EquipCosmetic(ctx, database.EquipCosmeticParams{
			UserID: caller.UserID, Type: cosmeticType, CosmeticID: cosmeticID,
		})
	})
}

// Unequip removes a cosmetic if it is equipped.
func (s *Service) Unequip(ctx context.Context, caller api.Caller, cosmeticID string) (api.Account, error) {
	return s.changeAppearance(ctx, caller, cosmeticID, func(cosmeticType string) (database.User, error) {
		return s.DB.UnequipCosmetic(ctx, database.UnequipCosmeticParams{
			UserID: caller.UserID, Type: cosmeticType, CosmeticID: cosmeticID,
		})
	})
}

func (s *Service) changeAppearance(
	ctx context.Context, caller api.Caller, cosmeticID string, update func(cosmeticType string) (database.User, error),
) (api.Account, error) {
	cosmetic, err := findCosmetic(cosmeticID)
	if err != nil {
		return api.Account{}, err
	}
	if err := s.EquipLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return api.Account{}, err
	}
	user, err := update(string(cosmetic.Type))
	if database.IsNoRows(err) {
		return api.Account{}, api.NewError(api.ErrorCodeForbidden, "cosmetic is not owned")
	}
	if err != nil {
		return api.Account{}, fmt.Errorf("change appearance: %w", err)
	}
	// Open sockets hold the appearance of their caller.
	return s.ConvertAccount(user), s.Events.PublishAccessChange(ctx, event.UserTopic(user.ID))
}
