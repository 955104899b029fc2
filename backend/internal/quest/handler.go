package quest

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// ListQuests handles GET /quests.
func (h Handler) ListQuests(
	ctx context.Context, _ api.ListQuestsRequestObject,
) (api.ListQuestsResponseObject, error) {
	result, err := h.Service.GetBoard(ctx, api.GetCaller(ctx))
	return api.ListQuests200JSONResponse(result), err
}

// ClaimQuest handles POST /quests/{questId}/claim.
func (h Handler) ClaimQuest(
	ctx context.Context, request api.ClaimQuestRequestObject,
) (api.ClaimQuestResponseObject, error) {
	result, err := h.Service.Claim(ctx, api.GetCaller(ctx), request.QuestID)
	return api.ClaimQuest200JSONResponse(result), err
}
