package voice

import (
	"context"
	"fmt"
	"regexp"
	"strings"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

var (
	candidateLine  = regexp.MustCompile(`^(a=)?candidate:`)
	relayType      = regexp.MustCompile(`^(\S+ ){6}typ relay\b`)
	relatedAddress = regexp.MustCompile(`raddr \S+ rport \d+`)
	// defaultAddress occurs in the o=, c= and a=rtcp: lines. ICE does not use it.
	defaultAddress = regexp.MustCompile(`IN IP[46] \S+`)
)

// RelaySignal forwards a signal from the caller's participant to another one in the same room.
func (s *Service) RelaySignal(ctx context.Context, caller api.Caller, signal api.VoiceSignal) error {
	if err := s.SignalLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return err
	}
	recipientSessionID, err := s.DB.GetVoiceSignalRecipient(ctx, database.GetVoiceSignalRecipientParams{
		SenderID: signal.From, SessionID: caller.SessionID, RecipientID: signal.To,
	})
	if database.IsNoRows(err) {
		return api.NewError(api.ErrorCodeForbidden, "from must be the caller's participant and to must be in its room")
	}
	if err != nil {
		return fmt.Errorf("get voice signal recipient: %w", err)
	}

	if signal.Sdp != nil {
		signal.Sdp = new(removeOwnAddresses(*signal.Sdp))
	}
	if signal.Type == api.VoiceSignalTypeCandidate && (signal.Sdp == nil || *signal.Sdp == "") {
		return api.NewError(api.ErrorCodeInvalidRequest, "sdp must be a candidate of type relay")
	}
	s.Events.Publish(ctx, event.SessionTopic(recipientSessionID), event.VoiceSignal, signal)
	return nil
}

// removeOwnAddresses leaves only the TURN server's addresses in sdp, so a client that does not
// restrict itself to relay candidates still reveals no address of its user.
func removeOwnAddresses(sdp string) string {
	var result strings.Builder
	for line := range strings.Lines(sdp) {
		if candidateLine.MatchString(line) && !relayType.MatchString(line) {
			continue
		}
		line = relatedAddress.ReplaceAllString(line, "raddr 0.0.0.0 rport 0")
		result.WriteString(defaultAddress.ReplaceAllString(line, "IN IP4 0.0.0.0"))
	}
	return result.String()
}
