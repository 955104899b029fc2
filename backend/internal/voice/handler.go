package voice

import (
	"context"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/realtime"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// ListVoiceRooms handles GET /servers/{serverId}/voice-rooms.
func (h Handler) ListVoiceRooms(
	ctx context.Context, request api.ListVoiceRoomsRequestObject,
) (api.ListVoiceRoomsResponseObject, error) {
	rooms, err := h.Service.ListRooms(ctx, api.GetCaller(ctx), request.ServerID)
	return api.ListVoiceRooms200JSONResponse(rooms), err
}

// SetVoiceVolume handles PUT /me/voice-volumes/{userId}.
func (h Handler) SetVoiceVolume(
	ctx context.Context, request api.SetVoiceVolumeRequestObject,
) (api.SetVoiceVolumeResponseObject, error) {
	err := h.Service.SetVolume(ctx, api.GetCaller(ctx), request.UserID, request.Body.Volume)
	return api.SetVoiceVolume204Response{}, err
}

// RegisterEvents registers the package's client events with hub.
func (h Handler) RegisterEvents(hub *realtime.Hub) {
	realtime.HandleRequest(hub, "voice:join", h.Service.Join)
	realtime.HandleRequest(hub, "voice:update", h.Service.Update)
	realtime.HandleNotification(hub, "voice:leave", h.Service.Leave)
	realtime.HandleNotification(hub, "voice:signal", h.Service.RelaySignal)
}
