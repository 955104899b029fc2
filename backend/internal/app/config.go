package app

import (
	"context"

	"fivestack/backend/internal/api"
)

// configHandler tells the app which optional services it can offer.
type configHandler struct {
	config api.BackendConfig
}

// GetConfig handles GET /config.
func (h configHandler) GetConfig(context.Context, api.GetConfigRequestObject) (api.GetConfigResponseObject, error) {
	return api.GetConfig200JSONResponse(h.config), nil
}
