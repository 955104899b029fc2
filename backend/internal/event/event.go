// Package event carries realtime events and access changes to every node through one Redis
// pub/sub channel, so all nodes see them in the same order.
package event

import "github.com/google/uuid"

// Name is a property of the BackendEvents schema.
type Name string

// The events that the backend emits.
const (
	Presence           Name = "presence"
	RelationshipUpdate Name = "relationship:update"
	DMUpdate           Name = "dm:update"
	MatchFound         Name = "match:found"
	MatchClosed        Name = "match:closed"
	QuestProgress      Name = "quest:progress"
	Notification       Name = "notification"
	VoiceState         Name = "voice:state"
	VoiceSignal        Name = "voice:signal"
	VoiceEnd           Name = "voice:end"
	MessageNew         Name = "message:new"
	MessageEdit        Name = "message:edit"
	MessageDelete      Name = "message:delete"
	Typing             Name = "typing"
	ServerJoin         Name = "server:join"
	MemberJoin         Name = "member:join"

	ServerUpdate      Name = "server:update"
	ServerLeave       Name = "server:leave"
	MemberUpdate      Name = "member:update"
	MemberLeave       Name = "member:leave"
	MessageDeleteBulk Name = "message:delete-bulk"
	NoticeNew         Name = "notice:new"
	NoticeDelete      Name = "notice:delete"
	TicketClosed      Name = "ticket:closed"

	ReactionUpdate          Name = "reaction:update"
	ReadStateUpdate         Name = "read-state:update"
	NotificationLevelUpdate Name = "notification-level:update"
)

// Topic addresses a set of connections.
type Topic struct {
	Scope string
	ID    uuid.UUID
}

// SessionTopic addresses the connections of one signed-in device.
func SessionTopic(sessionID uuid.UUID) Topic { return Topic{"session", sessionID} }

// UserTopic addresses the connections of all of a user's devices.
func UserTopic(userID uuid.UUID) Topic { return Topic{"user", userID} }

// ServerTopic addresses the connections of a server's members.
func ServerTopic(serverID uuid.UUID) Topic { return Topic{"server", serverID} }

// ChannelTopic addresses the connections of the users who can view a channel.
func ChannelTopic(channelID uuid.UUID) Topic { return Topic{"channel", channelID} }
