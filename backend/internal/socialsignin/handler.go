package socialsignin

import (
	"context"

	"github.com/go-chi/chi/v5/middleware"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// StartSocialSignIn handles POST /auth/social.
func (h Handler) StartSocialSignIn(
	ctx context.Context, request api.StartSocialSignInRequestObject,
) (api.StartSocialSignInResponseObject, error) {
	flow, err := h.Service.Start(ctx, middleware.GetClientIPAddr(ctx), *request.Body)
	return api.StartSocialSignIn200JSONResponse(flow), err
}

// VerifySocialSignIn handles POST /auth/social/verify.
func (h Handler) VerifySocialSignIn(
	ctx context.Context, request api.VerifySocialSignInRequestObject,
) (api.VerifySocialSignInResponseObject, error) {
	result, err := h.Service.Verify(ctx, *request.Body)
	return api.VerifySocialSignIn200JSONResponse(result), err
}
