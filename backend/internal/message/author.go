package message

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
)

// withAuthorStyle adds the nickname and the role color of author to message.
func withAuthorStyle(message api.Message, author database.MemberAccess) api.Message {
	message.AuthorNickname, message.AuthorColor = author.Nickname, api.OmitZero(author.Color)
	return message
}

// addAuthorStyles applies withAuthorStyle to a page of messages, in one query.
func (s *Service) addAuthorStyles(ctx context.Context, serverID uuid.UUID, messages []api.Message) error {
	authorIDs := api.ConvertAll(messages, func(message api.Message) uuid.UUID { return message.Author.ID })
	rows, err := s.DB.ListMembers(ctx, database.ListMembersParams{ServerID: serverID, UserIDs: authorIDs})
	if err != nil {
		return fmt.Errorf("list authors: %w", err)
	}
	authorsByID := map[uuid.UUID]database.MemberAccess{}
	for _, row := range rows {
		authorsByID[row.MemberAccess.UserID] = row.MemberAccess
	}
	for index, message := range messages {
		messages[index] = withAuthorStyle(message, authorsByID[message.Author.ID])
	}
	return nil
}
