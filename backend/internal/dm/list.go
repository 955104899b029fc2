package dm

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
)

// List returns the caller's threads, most recently active first.
func (s *Service) List(ctx context.Context, caller api.Caller) (api.DMThreadList, error) {
	threads, err := s.loadThreads(ctx, caller.UserID, nil)
	return api.DMThreadList{Items: threads}, err
}

// loadThreads returns the user's threads, or only threadID, in a fixed number of queries.
func (s *Service) loadThreads(ctx context.Context, userID uuid.UUID, threadID *uuid.UUID) ([]api.DMThread, error) {
	rows, err := s.DB.ListThreads(ctx, database.ListThreadsParams{UserID: userID, ThreadID: threadID})
	if err != nil {
		return nil, fmt.Errorf("list threads: %w", err)
	}
	channelIDs := api.ConvertAll(rows, func(row database.ListThreadsRow) uuid.UUID { return row.ID })
	members, err := s.DB.ListThreadMembers(ctx, channelIDs)
	if err != nil {
		return nil, fmt.Errorf("list thread members: %w", err)
	}
	calls, err := s.DB.ListLatestCalls(ctx, channelIDs)
	if err != nil {
		return nil, fmt.Errorf("list latest calls: %w", err)
	}
	lastMessages, err := s.Messages.ListLatest(ctx, channelIDs)
	if err != nil {
		return nil, err
	}

	threads := make([]api.DMThread, len(rows))
	threadsByID := map[uuid.UUID]*api.DMThread{}
	for index, row := range rows {
		threads[index] = api.DMThread{
			ID: row.ID, IsGroup: api.ChannelType(row.Type) == api.ChannelTypeGroup,
			Name: api.OmitZero(row.Name), LastActivityAt: row.LastActivityAt,
		}
		if message, exists := lastMessages[row.ID]; exists {
			threads[index].LastMessage = &message
		}
		threadsByID[row.ID] = &threads[index]
	}
	for _, member := range members {
		thread := threadsByID[member.ChannelID]
		thread.Members = append(thread.Members,
			api.User{ID: member.ID, Username: member.Username, Appearance: api.Appearance(member.Appearance)})
	}
	for _, call := range calls {
		threadsByID[call.ChannelID].Call = &api.Call{
			ID: call.ID, CallerID: call.CallerID, IsVideo: call.IsVideo, Status: api.CallStatus(call.Status),
			IsRinging: slices.Contains(call.RingingIDs, userID), AnsweredAt: call.AnsweredAt,
		}
	}
	return threads, nil
}
