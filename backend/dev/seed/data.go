package seed

import (
	_ "embed"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/permission"
)

const (
	everyone  = "@everyone"
	moderator = "Moderator"
)

type server struct {
	name string
	// members starts with the owner.
	members  []string
	roles    []role
	channels []channel
}

type role struct {
	name, color string
	permissions permission.Set
	members     []string
}

type channel struct {
	category, name string
	channelType    api.ChannelType
	overrides      []override
	transcript     string
}

type override struct {
	role        string
	allow, deny permission.Set
}

//go:embed general.txt
var generalTranscript string

var accounts = []struct{ username, email string }{
	{"kestrel", "kestrel@example.com"},
	{"toastie", "toastie@example.com"},
	{"mikaflick", "mikaflick@example.com"},
	{"frostbyte", "frostbyte@example.com"},
	{"nyx.exe", "nyx@example.com"},
	{"juno_aim", "juno@example.com"},
	{"pixelmoth", "pixelmoth@example.com"},
	{"oldmanrook", "rook@example.com"},
}

// restrictToModerators returns the overrides that give a permission to moderators only.
func restrictToModerators(name api.Permission) []override {
	set := permission.NewSet(name)
	return []override{{role: everyone, deny: set}, {role: moderator, allow: set}}
}

var servers = []server{
	{
		name: "Night Shift",
		members: []string{
			"kestrel", "toastie", "mikaflick", "frostbyte", "nyx.exe", "juno_aim", "pixelmoth", "oldmanrook",
		},
		roles: []role{
			{name: "EU West", color: "#FFC07A", members: []string{"frostbyte", "nyx.exe", "pixelmoth"}},
			{name: "Ranked", color: "#B9A0FF", members: []string{"frostbyte", "juno_aim", "mikaflick"}},
			{
				name:  moderator,
				color: "#8FE0FF",
				permissions: permission.NewSet(
					api.PermissionManageMessages, api.PermissionViewAuditLog, api.PermissionModerateMembers,
					api.PermissionKickMembers, api.PermissionBanMembers, api.PermissionManageNicknames,
				),
				members: []string{"mikaflick"},
			},
		},
		channels: []channel{
			{
				category: "Info", name: "announcements", channelType: api.ChannelTypeText,
				overrides: restrictToModerators(api.PermissionSendMessages),
				transcript: `-70h
					kestrel: Welcome to Night Shift 🌙 We queue late and we keep it friendly.
					kestrel: Three rules. No slurs, no flaming teammates, no spoilers outside #clips.
					-25h
					mikaflick: In-house 5v5 this Saturday at 21:00. Say so in #general if you want a spot 🏆`,
			},
			{category: "Chat", name: "general", channelType: api.ChannelTypeText, transcript: generalTranscript},
			{
				category: "Chat", name: "clips", channelType: api.ChannelTypeText,
				transcript: `-46h
					nyx.exe: 1v4 with 11 hp and the recorder was off. you'll have to trust me
					toastie: I was spectating, it's real. she also missed the first nine bullets
					nyx.exe: warning shots
					-5h
					juno_aim: cutting a montage this weekend, send me your best round by Friday 🎬`,
			},
			{
				category: "Chat", name: "staff", channelType: api.ChannelTypeText,
				overrides: restrictToModerators(api.PermissionViewChannel),
				transcript: `-26h
					kestrel: can you run the bracket on Saturday? I'm playing
					mikaflick: yep. I'll balance the teams by rank so it isn't a stomp again`,
			},
			{
				category: "Help", name: "support", channelType: api.ChannelTypeText,
				overrides: restrictToModerators(api.PermissionSendMessages),
				transcript: `-72h
					kestrel: Need a moderator? Open a ticket. Only you and the staff can read it.`,
			},
			{category: "Voice", name: "Ranked A", channelType: api.ChannelTypeVoice},
			{category: "Voice", name: "Chill zone", channelType: api.ChannelTypeVoice},
		},
	},
	{
		name:    "Aim Lab Rats",
		members: []string{"juno_aim", "kestrel", "mikaflick", "frostbyte"},
		channels: []channel{
			{name: "general", channelType: api.ChannelTypeText, transcript: `-30h
				juno_aim: this week's routine is 10 min tracking, 10 min flicks, then one deathmatch
				frostbyte: day 4 and my wrist has filed a complaint
				-3h
				mikaflick: new personal best on tracking, 91% 🎯`},
			{name: "General", channelType: api.ChannelTypeVoice},
		},
	},
	{
		name:    "Cozy Co-op",
		members: []string{"pixelmoth", "kestrel", "toastie", "nyx.exe", "oldmanrook"},
		channels: []channel{
			{name: "general", channelType: api.ChannelTypeText, transcript: `-20h
				pixelmoth: the farm is open tonight. somebody please water the pumpkins 🎃
				oldmanrook: I'll be fishing. Do not need me.
				toastie: I named all the chickens after our ranked losses`},
			{name: "General", channelType: api.ChannelTypeVoice},
		},
	},
}
