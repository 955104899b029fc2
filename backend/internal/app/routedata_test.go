package app_test

import (
	_ "embed" // Enables go:embed.
	"fmt"
	"strings"
)

//go:embed testdata/grow_server.sql
var growServerSQL string

// dataSize is what insertData adds to the fixture's server.
type dataSize struct{ memberCount, channelCount, messageCount int }

var (
	smallData  = dataSize{memberCount: 10, channelCount: 4, messageCount: 20}
	mediumData = dataSize{memberCount: 600, channelCount: 60, messageCount: 2000}
	// largeData leaves room for the routes to create a channel and a role within the limits.
	largeData = dataSize{memberCount: 30_000, channelCount: 490, messageCount: 1_000_000}
)

func (f routeFixture) insertData(size dataSize) {
	f.Execute(strings.NewReplacer(
		":server_id", fmt.Sprintf("'%s'::uuid", f.Server.ID),
		":channel_id", fmt.Sprintf("'%s'::uuid", f.ChannelID),
		":owner_id", fmt.Sprintf("'%s'::uuid", f.Owner.Account.ID),
		":now", fmt.Sprintf("to_timestamp(%d)", f.Clock.Now().Unix()),
		":member_count", fmt.Sprint(size.memberCount),
		":channel_count", fmt.Sprint(size.channelCount),
		":message_count", fmt.Sprint(size.messageCount),
	).Replace(growServerSQL))
}
