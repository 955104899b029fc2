package message

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
)

// profile is a user as shown in one server.
type profile struct {
	user            api.User
	nickname, color *string
}

// references holds the rows that a set of messages names, by id.
type references struct {
	originals map[uuid.UUID]database.Message
	profiles  map[uuid.UUID]profile
	roles     map[uuid.UUID]database.Role
}

// describePage returns the API form of messages of one server, or of none, with the caller's reactions.
func (s *Service) describePage(
	ctx context.Context, caller api.Caller, serverID uuid.UUID, stored []database.Message,
) ([]api.Message, error) {
	messages, err := s.describeAll(ctx, serverID, stored, map[uuid.UUID]profile{})
	if err != nil {
		return nil, err
	}
	reactedIDs := listIDs(stored, func(message database.Message) bool { return message.ReactionVersion > 0 })
	reactions, err := loadReactions(ctx, s.DB.Queries, caller.UserID, reactedIDs...)
	for index, message := range messages {
		if state, exists := reactions[message.ID]; exists {
			messages[index].Reactions, messages[index].OwnReactions = &state.all, &state.own
		}
	}
	return messages, err
}

// describeOwn returns the API form of one of the caller's messages, without reactions. Plain text
// needs no query.
func (s *Service) describeOwn(
	ctx context.Context, caller api.Caller, channel permission.Channel, stored database.Message,
) (api.Message, error) {
	author := profile{user: caller.ToUser(), nickname: channel.Viewer.Nickname, color: api.OmitZero(channel.Viewer.Color)}
	messages, err := s.describeAll(ctx, channel.ServerID, []database.Message{stored}, map[uuid.UUID]profile{caller.UserID: author})
	if err != nil {
		return api.Message{}, err
	}
	return messages[0], nil
}

// describeAll runs at most four queries, whatever the number of messages.
func (s *Service) describeAll(
	ctx context.Context, serverID uuid.UUID, stored []database.Message, knownProfiles map[uuid.UUID]profile,
) ([]api.Message, error) {
	loaded := references{
		originals: map[uuid.UUID]database.Message{}, profiles: knownProfiles, roles: map[uuid.UUID]database.Role{},
	}
	if err := s.loadReferences(ctx, serverID, stored, loaded); err != nil {
		return nil, err
	}
	attachments, err := s.loadAttachments(ctx, stored)
	return api.ConvertAll(stored, func(row database.Message) api.Message {
		author := loaded.profiles[row.AuthorID]
		message := convertMessage(row, author.user)
		message.AuthorNickname, message.AuthorColor = author.nickname, author.color
		message.Mentions = loaded.describeMentions(row)
		if row.ReplyToID != nil {
			message.ReplyTo = loaded.describeOriginal(*row.ReplyToID)
		}
		if files, exists := attachments[row.ID]; exists {
			message.Attachments = &files
		}
		return message
	}), err
}

func (s *Service) loadReferences(ctx context.Context, serverID uuid.UUID, stored []database.Message, into references) error {
	var originalIDs, authorIDs, mentionIDs []uuid.UUID
	for _, message := range stored {
		if message.ReplyToID != nil {
			originalIDs = append(originalIDs, *message.ReplyToID)
		}
	}
	if len(originalIDs) > 0 {
		originals, err := s.DB.ListMessagesByID(ctx, originalIDs)
		if err != nil {
			return fmt.Errorf("list originals: %w", err)
		}
		for _, original := range originals {
			into.originals[original.ID] = original
		}
		stored = slices.Concat(stored, originals)
	}

	for _, message := range stored {
		if _, isKnown := into.profiles[message.AuthorID]; !isKnown {
			authorIDs = append(authorIDs, message.AuthorID)
		}
		mentionIDs = append(mentionIDs, message.MentionIDs...)
	}
	if userIDs := slices.Concat(authorIDs, mentionIDs); len(userIDs) > 0 {
		users, err := s.DB.ListMessageUsers(ctx, database.ListMessageUsersParams{ServerID: serverID, UserIDs: userIDs})
		if err != nil {
			return fmt.Errorf("list message users: %w", err)
		}
		for _, row := range users {
			into.profiles[row.ID] = profile{
				user:     api.User{ID: row.ID, Username: row.Username, Appearance: api.Appearance(row.Appearance)},
				nickname: api.OmitZero(row.Nickname), color: api.OmitZero(row.Color),
			}
		}
	}
	if len(mentionIDs) > 0 {
		roles, err := s.DB.ListMentionedRoles(ctx, database.ListMentionedRolesParams{ServerID: serverID, IDs: mentionIDs})
		if err != nil {
			return fmt.Errorf("list mentioned roles: %w", err)
		}
		for _, role := range roles {
			into.roles[role.ID] = role
		}
	}
	return nil
}

func (s *Service) loadAttachments(ctx context.Context, stored []database.Message) (map[uuid.UUID][]api.Attachment, error) {
	messageIDs := listIDs(stored, func(message database.Message) bool { return message.AttachmentCount > 0 })
	if len(messageIDs) == 0 {
		return nil, nil
	}
	rows, err := s.DB.ListAttachments(ctx, messageIDs)
	if err != nil {
		return nil, fmt.Errorf("list attachments: %w", err)
	}
	attachmentsByMessage := map[uuid.UUID][]api.Attachment{}
	for _, row := range rows {
		attachmentsByMessage[*row.MessageID] = append(attachmentsByMessage[*row.MessageID], s.Attachments.Describe(row))
	}
	return attachmentsByMessage, nil
}

func (r references) describeOriginal(id uuid.UUID) *api.ReplyPreview {
	original := r.originals[id]
	author := r.profiles[original.AuthorID]
	if original.Filtered {
		return &api.ReplyPreview{ID: id, Sequence: original.Sequence, Author: author.user, IsDeleted: true}
	}
	return &api.ReplyPreview{
		ID: id, Sequence: original.Sequence, Author: author.user, AuthorNickname: author.nickname, AuthorColor: author.color,
		Content: original.Content, Mentions: r.describeMentions(original), AttachmentCount: original.AttachmentCount,
		IsDeleted: original.DeletedAt != nil,
	}
}

func (r references) describeMentions(message database.Message) *api.Mentions {
	if len(message.MentionIDs) == 0 {
		return nil
	}
	mentions := api.Mentions{Users: []api.MentionedUser{}, Roles: []api.MentionedRole{}, IsEveryone: mentionsEveryone(message)}
	for _, id := range message.MentionIDs {
		if mentioned, isUser := r.profiles[id]; isUser {
			mentions.Users = append(mentions.Users, api.MentionedUser{User: mentioned.user, Nickname: mentioned.nickname})
		}
		if role, isRole := r.roles[id]; isRole {
			mentions.Roles = append(mentions.Roles, convertRole(role))
		}
	}
	return &mentions
}

func listIDs(messages []database.Message, isIncluded func(database.Message) bool) []uuid.UUID {
	var ids []uuid.UUID
	for _, message := range messages {
		if isIncluded(message) {
			ids = append(ids, message.ID)
		}
	}
	return ids
}
