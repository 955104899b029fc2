package moderation

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// WarnMember handles POST /servers/{serverId}/members/{userId}/warnings.
func (h Handler) WarnMember(
	ctx context.Context, request api.WarnMemberRequestObject,
) (api.WarnMemberResponseObject, error) {
	err := h.Service.Warn(ctx, api.GetCaller(ctx), request.ServerID, request.UserID, *request.Body)
	return api.WarnMember204Response{}, err
}

// ListWarnings handles GET /servers/{serverId}/members/{userId}/warnings.
func (h Handler) ListWarnings(
	ctx context.Context, request api.ListWarningsRequestObject,
) (api.ListWarningsResponseObject, error) {
	page, err := h.Service.ListWarnings(ctx, api.GetCaller(ctx), request.ServerID, request.UserID, request.Params.Cursor)
	return api.ListWarnings200JSONResponse(page), err
}

// MuteMember handles PUT /servers/{serverId}/members/{userId}/mute.
func (h Handler) MuteMember(
	ctx context.Context, request api.MuteMemberRequestObject,
) (api.MuteMemberResponseObject, error) {
	err := h.Service.Mute(ctx, api.GetCaller(ctx), request.ServerID, request.UserID, *request.Body)
	return api.MuteMember204Response{}, err
}

// UnmuteMember handles DELETE /servers/{serverId}/members/{userId}/mute.
func (h Handler) UnmuteMember(
	ctx context.Context, request api.UnmuteMemberRequestObject,
) (api.UnmuteMemberResponseObject, error) {
	err := h.Service.Unmute(ctx, api.GetCaller(ctx), request.ServerID, request.UserID)
	return api.UnmuteMember204Response{}, err
}

// KickMember handles POST /servers/{serverId}/members/{userId}/kick.
func (h Handler) KickMember(
	ctx context.Context, request api.KickMemberRequestObject,
) (api.KickMemberResponseObject, error) {
	err := h.Service.Kick(ctx, api.GetCaller(ctx), request.ServerID, request.UserID, *request.Body)
	return api.KickMember204Response{}, err
}

// BanUsers handles POST /servers/{serverId}/bans.
func (h Handler) BanUsers(
	ctx context.Context, request api.BanUsersRequestObject,
) (api.BanUsersResponseObject, error) {
	result, err := h.Service.Ban(ctx, api.GetCaller(ctx), request.ServerID, *request.Body)
	return api.BanUsers200JSONResponse(result), err
}

// ListBans handles GET /servers/{serverId}/bans.
func (h Handler) ListBans(
	ctx context.Context, request api.ListBansRequestObject,
) (api.ListBansResponseObject, error) {
	page, err := h.Service.ListBans(ctx, api.GetCaller(ctx), request.ServerID, request.Params)
	return api.ListBans200JSONResponse(page), err
}

// UnbanUser handles DELETE /servers/{serverId}/bans/{userId}.
func (h Handler) UnbanUser(
	ctx context.Context, request api.UnbanUserRequestObject,
) (api.UnbanUserResponseObject, error) {
	err := h.Service.Unban(ctx, api.GetCaller(ctx), request.ServerID, request.UserID)
	return api.UnbanUser204Response{}, err
}

// ListNotices handles GET /me/notices.
func (h Handler) ListNotices(
	ctx context.Context, _ api.ListNoticesRequestObject,
) (api.ListNoticesResponseObject, error) {
	notices, err := h.Service.ListNotices(ctx, api.GetCaller(ctx))
	return api.ListNotices200JSONResponse(notices), err
}

// AcknowledgeNotice handles DELETE /me/notices/{noticeId}.
func (h Handler) AcknowledgeNotice(
	ctx context.Context, request api.AcknowledgeNoticeRequestObject,
) (api.AcknowledgeNoticeResponseObject, error) {
	err := h.Service.AcknowledgeNotice(ctx, api.GetCaller(ctx), request.NoticeID)
	return api.AcknowledgeNotice204Response{}, err
}
