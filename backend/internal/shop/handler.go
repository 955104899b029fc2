package shop

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// GetShop handles GET /shop.
func (h Handler) GetShop(
	ctx context.Context, _ api.GetShopRequestObject,
) (api.GetShopResponseObject, error) {
	result, err := h.Service.Get(ctx, api.GetCaller(ctx))
	return api.GetShop200JSONResponse(result), err
}

// BuyCosmetic handles POST /shop/{cosmeticId}/purchase.
func (h Handler) BuyCosmetic(
	ctx context.Context, request api.BuyCosmeticRequestObject,
) (api.BuyCosmeticResponseObject, error) {
	result, err := h.Service.Buy(ctx, api.GetCaller(ctx), request.CosmeticID)
	return api.BuyCosmetic200JSONResponse(result), err
}

// EquipCosmetic handles PUT /shop/{cosmeticId}/equipment.
func (h Handler) EquipCosmetic(
	ctx context.Context, request api.EquipCosmeticRequestObject,
) (api.EquipCosmeticResponseObject, error) {
	result, err := h.Service.Equip(ctx, api.GetCaller(ctx), request.CosmeticID)
	return api.EquipCosmetic200JSONResponse(result), err
}

// UnequipCosmetic handles DELETE /shop/{cosmeticId}/equipment.
func (h Handler) UnequipCosmetic(
	ctx context.Context, request api.UnequipCosmeticRequestObject,
) (api.UnequipCosmeticResponseObject, error) {
	result, err := h.Service.Unequip(ctx, api.GetCaller(ctx), request.CosmeticID)
	return api.UnequipCosmetic200JSONResponse(result), err
}
