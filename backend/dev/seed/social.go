package seed

import (
	"fmt"

	"fivestack/backend/internal/database"
)

const mainUsername = "kestrel"

var friendUsernames = []string{"toastie", "mikaflick", "frostbyte", "nyx.exe", "juno_aim"}

// threads are the DMs and groups of mainUsername. A thread with a name is a group.
var threads = []struct {
	name       string
	others     []string
	transcript string
}{
	{others: []string{"toastie"}, transcript: `
		-27h
		kestrel: did you keep the clip of that last round?
		toastie: of course. 1v4 with a pistol [🔥 kestrel]
		-40m
		toastie: duo before the others get on?
		toastie: I want to try the new smoke lineup`},
	{others: []string{"mikaflick"}, transcript: `
		-5h
		mikaflick: bracket for Saturday is done
		mikaflick: you play frost in round one 👀
		kestrel: ^ easy. thanks for setting it up [❤️ mikaflick]`},
	{name: "Ranked five", others: []string{"toastie", "mikaflick", "frostbyte", "nyx.exe"}, transcript: `
		-2h
		kestrel: **9 pm** tonight, who's in? [👍 toastie mikaflick nyx.exe]
		frostbyte: ^ in, might be five minutes late [😂 toastie kestrel]
		nyx.exe: finished the campaign btw, ||the pilot was the traitor||
		mikaflick: @kestrel bring the ` + "`retake`" + ` notes`},
}

// addSocial gives mainUsername friends, a pending request and conversations.
func (b *seedBatch) addSocial() error {
	for _, username := range friendUsernames {
		b.addRelationship(username, "friend", "friend")
	}
	b.addRelationship("pixelmoth", "incoming", "outgoing")

	for _, thread := range threads {
		channelID, channelType := deriveID("thread", thread.name, thread.others[0]), "group"
		uniqueKey := channelID.String()
		if thread.name == "" {
			channelType, uniqueKey = "dm", database.GetPairKey(deriveID(mainUsername), deriveID(thread.others[0]))
		}
		// A DM that the developer opened with the same user keeps its key, and this one is then not listed.
		b.insert("channels (id, type, name, position) VALUES ($1, $2, $3, 0)", channelID, channelType, thread.name)
		b.insert("dm_threads (channel_id, unique_key, created_at) VALUES ($1, $2, $3)", channelID, uniqueKey, b.getCreationTime())
		for _, username := range append([]string{mainUsername}, thread.others...) {
			b.insert("channel_members (channel_id, user_id) SELECT channel_id, $2 FROM dm_threads WHERE channel_id = $1",
				channelID, deriveID(username))
		}
		if err := b.addTranscript(channelID, thread.transcript); err != nil {
			return fmt.Errorf("transcript of the thread with %s: %w", thread.others[0], err)
		}
	}
	return nil
}

// addRelationship inserts both rows of a relationship with mainUsername, unless either exists.
func (b *seedBatch) addRelationship(username, ownType, otherType string) {
	b.insert(`relationships (user_id, other_id, type, created_at)
		SELECT * FROM (VALUES ($1::uuid, $2::uuid, $3, $5::timestamptz), ($2, $1, $4, $5)) pair
		WHERE NOT EXISTS (SELECT FROM relationships WHERE (user_id, other_id) IN (($1, $2), ($2, $1)))`,
		deriveID(mainUsername), deriveID(username), ownType, otherType, b.getCreationTime())
}
