package auth

import (
	"context"

	"github.com/go-chi/chi/v5/middleware"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// RequestSignInCode handles POST /auth/code.
func (h Handler) RequestSignInCode(
	ctx context.Context, request api.RequestSignInCodeRequestObject,
) (api.RequestSignInCodeResponseObject, error) {
	err := h.Service.RequestCode(ctx, middleware.GetClientIPAddr(ctx), *request.Body)
	return api.RequestSignInCode204Response{}, err
}

// VerifySignInCode handles POST /auth/verify.
func (h Handler) VerifySignInCode(
	ctx context.Context, request api.VerifySignInCodeRequestObject,
) (api.VerifySignInCodeResponseObject, error) {
	result, err := h.Service.VerifyCode(ctx, middleware.GetClientIPAddr(ctx), *request.Body)
	return api.VerifySignInCode200JSONResponse(result), err
}

// RefreshSession handles POST /auth/refresh.
func (h Handler) RefreshSession(
	ctx context.Context, request api.RefreshSessionRequestObject,
) (api.RefreshSessionResponseObject, error) {
	tokens, err := h.Service.Refresh(ctx, request.Body.RefreshToken)
	return api.RefreshSession200JSONResponse(tokens), err
}

// SignOut handles POST /auth/sign-out.
func (h Handler) SignOut(
	ctx context.Context, request api.SignOutRequestObject,
) (api.SignOutResponseObject, error) {
	err := h.Service.SignOut(ctx, request.Body.RefreshToken)
	return api.SignOut204Response{}, err
}

// ListDevices handles GET /me/devices.
func (h Handler) ListDevices(ctx context.Context, _ api.ListDevicesRequestObject) (api.ListDevicesResponseObject, error) {
	devices, err := h.Service.ListDevices(ctx, api.GetCaller(ctx))
	return api.ListDevices200JSONResponse(devices), err
}

// SignOutDevice handles DELETE /me/devices/{deviceId}.
func (h Handler) SignOutDevice(
	ctx context.Context, request api.SignOutDeviceRequestObject,
) (api.SignOutDeviceResponseObject, error) {
	return api.SignOutDevice204Response{}, h.Service.RevokeDevice(ctx, api.GetCaller(ctx), request.DeviceID)
}

// SignOutOtherDevices handles DELETE /me/devices.
func (h Handler) SignOutOtherDevices(
	ctx context.Context, _ api.SignOutOtherDevicesRequestObject,
) (api.SignOutOtherDevicesResponseObject, error) {
	return api.SignOutOtherDevices204Response{}, h.Service.RevokeOtherDevices(ctx, api.GetCaller(ctx))
}
