package shop

import "fivestack/backend/internal/api"

// catalogue is in display order. The ids are stored, and the app has the name and the art of each.
var catalogue = []api.Cosmetic{
	{ID: "orbit", Type: api.CosmeticTypeFrame, Price: 100},
	{ID: "catnip", Type: api.CosmeticTypeFrame, Price: 400},
	{ID: "circuit", Type: api.CosmeticTypeFrame, Price: 550},
	{ID: "glacier", Type: api.CosmeticTypeFrame, Price: 700},
	{ID: "wildfire", Type: api.CosmeticTypeFrame, Price: 900},
	{ID: "champion", Type: api.CosmeticTypeFrame, Price: 2000},

	{ID: "frost", Type: api.CosmeticTypeNameColor, Price: 50},
	{ID: "lime", Type: api.CosmeticTypeNameColor, Price: 200},
	{ID: "dusk", Type: api.CosmeticTypeNameColor, Price: 250},
	{ID: "ember", Type: api.CosmeticTypeNameColor, Price: 350},
	{ID: "prism", Type: api.CosmeticTypeNameColor, Price: 500},
	{ID: "gold", Type: api.CosmeticTypeNameColor, Price: 800},

	{ID: "ridge", Type: api.CosmeticTypeBanner, Price: 300},
	{ID: "aurora", Type: api.CosmeticTypeBanner, Price: 450},
	{ID: "uptown", Type: api.CosmeticTypeBanner, Price: 600},
	{ID: "overdrive", Type: api.CosmeticTypeBanner, Price: 750},
	{ID: "volcano", Type: api.CosmeticTypeBanner, Price: 850},
	{ID: "ringworld", Type: api.CosmeticTypeBanner, Price: 1200},
}

func findCosmetic(id string) (api.Cosmetic, error) {
	for _, cosmetic := range catalogue {
		if cosmetic.ID == id {
			return cosmetic, nil
		}
	}
	return api.Cosmetic{}, api.NewError(api.ErrorCodeNotFound, "cosmetic not found")
}
