package call

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
)

const ringDuration = 45 * time.Second

// observation is what is true of a call's thread now.
type observation struct {
	now     time.Time
	isGroup bool
	// participantIDs are the users in the voice room.
	participantIDs []uuid.UUID
	// declinerID is the user who is declining, or uuid.Nil.
	declinerID uuid.UUID
}

// advanceCall returns the state that follows from seen.
func advanceCall(call database.Call, seen observation) database.Call {
	participantCount := len(seen.participantIDs)
	hasTimedOut := seen.now.Sub(call.StartedAt) >= ringDuration
	isAbandoned := call.WasOccupied && participantCount == 0
	call.WasOccupied = call.WasOccupied || participantCount > 0
	call.RingingIDs = slices.DeleteFunc(slices.Clone(call.RingingIDs), func(userID uuid.UUID) bool {
		return hasTimedOut || userID == seen.declinerID || slices.Contains(seen.participantIDs, userID)
	})
	isAnswered := slices.ContainsFunc(seen.participantIDs, func(userID uuid.UUID) bool { return userID != call.CallerID })

	switch {
	case call.AnsweredAt == nil && isAnswered:
		call.Status, call.AnsweredAt = string(api.CallStatusConnected), &seen.now
		return call
	case call.AnsweredAt != nil && (participantCount == 0 || (participantCount == 1 && !seen.isGroup)):
		return endCall(call, api.CallStatusEnded, seen.now)
	case call.AnsweredAt == nil && (hasTimedOut || isAbandoned):
		return endCall(call, api.CallStatusMissed, seen.now)
	case call.AnsweredAt == nil && len(call.RingingIDs) == 0 && seen.declinerID != uuid.Nil:
		return endCall(call, api.CallStatusDeclined, seen.now)
	default:
		return call
	}
}

func endCall(call database.Call, status api.CallStatus, now time.Time) database.Call {
	call.Status, call.EndedAt, call.RingingIDs = string(status), &now, []uuid.UUID{}
	return call
}
