package message

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/markup"
	"fivestack/backend/internal/permission"
)

const (
	maxSuggestionCount = 10
	// A suggestion evaluates the permissions of at most maxCandidateCount matching members.
	maxCandidateCount  = 1000
	candidateBatchSize = 50
)

// resolveMentions returns the mention_ids of content that the viewer of channel sends.
func (s *Service) resolveMentions(ctx context.Context, channel permission.Channel, content string) ([]uuid.UUID, error) {
	idsByKind := map[markup.Kind][]uuid.UUID{}
	for _, mention := range markup.FindMentions(content) {
		if mention.Kind == markup.User || channel.Permissions.Has(api.PermissionMentionEveryone) {
			idsByKind[mention.Kind] = append(idsByKind[mention.Kind], mention.ID)
		}
	}
	if len(idsByKind) == 0 {
		return nil, nil
	}
	ids, err := s.DB.FilterMentionTargets(ctx, database.FilterMentionTargetsParams{
		ServerID: channel.ServerID, ChannelID: channel.ID, UserIDs: idsByKind[markup.User], RoleIDs: idsByKind[markup.Role],
	})
	if err != nil {
		return nil, fmt.Errorf("filter mention targets: %w", err)
	}
	if len(idsByKind[markup.Everyone]) > 0 {
		ids = append(ids, channel.ID)
	}
	return ids, nil
}

func mentionsEveryone(message database.Message) bool {
	return slices.Contains(message.MentionIDs, message.ChannelID)
}

func convertRole(role database.Role) api.MentionedRole {
	return api.MentionedRole{ID: role.ID, Name: role.Name, Color: role.Color}
}

// SuggestMentions lists what the caller can mention in a channel and search matches.
func (s *Service) SuggestMentions(
	ctx context.Context, caller api.Caller, channelID uuid.UUID, search *string,
) (suggestions api.MentionSuggestions, err error) {
	channel, err := s.Permissions.GetTextChannel(ctx, caller.UserID, channelID)
	if err != nil {
		return suggestions, err
	}
	text, err := api.NormalizeSearch(search)
	if err != nil {
		return suggestions, err
	}
	suggestUsers := s.suggestServerMembers
	if channel.ServerID == uuid.Nil {
		suggestUsers = s.suggestDirectMembers
	}
	users, err := suggestUsers(ctx, channel, text)
	if err != nil {
		return suggestions, fmt.Errorf("suggest users: %w", err)
	}
	suggestions = api.MentionSuggestions{Users: users[:min(len(users), maxSuggestionCount)], Roles: []api.MentionedRole{}}
	if !channel.Permissions.Has(api.PermissionMentionEveryone) {
		return suggestions, nil
	}

	suggestions.IsEveryoneSuggested = strings.HasPrefix(permission.EveryoneName, "@"+text)
	roles, err := s.DB.ListMentionableRoles(ctx, channel.ServerID)
	if err != nil {
		return suggestions, fmt.Errorf("list roles: %w", err)
	}
	for _, role := range roles {
		if len(suggestions.Roles) < maxSuggestionCount && strings.Contains(strings.ToLower(role.Name), text) {
			suggestions.Roles = append(suggestions.Roles, convertRole(role))
		}
	}
	return suggestions, nil
}

func (s *Service) suggestServerMembers(ctx context.Context, channel permission.Channel, prefix string) ([]api.MentionedUser, error) {
	candidateIDs, err := s.DB.ListMentionCandidates(ctx, database.ListMentionCandidatesParams{
		ServerID: channel.ServerID, Search: prefix, IsPrivate: channel.IsPrivate, OverrideTargetIDs: channel.OverrideTargetIDs,
		AdministratorBit: int64(permission.NewSet(api.PermissionAdministrator)), RowLimit: maxCandidateCount,
	})
	if err != nil {
		return nil, err
	}
	users := []api.MentionedUser{}
	for userIDs := range slices.Chunk(candidateIDs, candidateBatchSize) {
		viewers, err := s.Permissions.ListViewers(ctx, channel, userIDs)
		if err != nil {
			return nil, err
		}
		if users = append(users, viewers...); len(users) >= maxSuggestionCount {
			break
		}
	}
	return users, nil
}

func (s *Service) suggestDirectMembers(ctx context.Context, channel permission.Channel, prefix string) ([]api.MentionedUser, error) {
	members, err := s.DB.ListThreadMembers(ctx, []uuid.UUID{channel.ID})
	users := []api.MentionedUser{}
	for _, member := range members {
		if strings.HasPrefix(strings.ToLower(member.Username), prefix) {
			user := api.User{ID: member.ID, Username: member.Username, Appearance: api.Appearance(member.Appearance)}
			users = append(users, api.MentionedUser{User: user})
		}
	}
	return users, err
}
