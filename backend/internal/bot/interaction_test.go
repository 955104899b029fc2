package bot_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

func newComponents() *api.MessageComponents {
	return &api.MessageComponents{
		Card:    &api.Card{Title: "Scrim", Fields: []api.CardField{{Name: "Players", Value: "7 / 10"}}},
		Menu:    &api.Menu{ID: "position", Options: []api.MenuOption{{ID: "tank", Label: "Tank"}}},
		Buttons: []api.Button{{ID: "join", Label: "Sign me up"}, {ID: "closed", Label: "Closed", IsDisabled: true}},
	}
}

func postComponents(author *testsupport.Client, channelID uuid.UUID, components *api.MessageComponents) testsupport.Response {
	return author.Post(testsupport.GetMessagesPath(channelID), api.MessageCreation{ClientID: uuid.New(), Components: components})
}

// startWithCard returns a community in which a code bot has sent newComponents.
func startWithCard(t *testing.T) (testsupport.Community, *testsupport.Client, api.Message) {
	c := testsupport.StartCommunity(t)
	bot := c.InstallCodeBot()
	return c, bot, testsupport.Decode[api.Message](postComponents(bot, c.ChannelID, newComponents()), http.StatusCreated)
}

// pressJoinButton returns the route at which bot responds.
func pressJoinButton(actor, bot *testsupport.Client, card api.Message) string {
	socket := bot.Connect()
	actor.PressButton(card, "join").RequireSuccess()
	return "/bot/interactions/" + testsupport.ReadEvent[api.Interaction](socket, event.InteractionNew).ID.String() + "/response"
}

func TestComponentsAreListedWithMessage(t *testing.T) {
	c, _, _ := startWithCard(t)

	assert.Equal(t, newComponents(), getLastMessage(c).Components)
}

func TestPersonCannotSendComponents(t *testing.T) {
	c := testsupport.StartCommunity(t)

	postComponents(c.Member, c.ChannelID, newComponents()).RequireError(api.ErrorCodeForbidden)
}

func TestInvalidComponentIsNamed(t *testing.T) {
	c := testsupport.StartCommunity(t)
	components := newComponents()
	components.Buttons[1].Label = " "

	assert.Contains(t, postComponents(c.InstallCodeBot(), c.ChannelID, components).RequireError(api.ErrorCodeInvalidRequest).Message, "buttons/1/label")
}

func TestComponentTextIsMasked(t *testing.T) {
	c := testsupport.StartCommunity(t)

	postComponents(c.InstallCodeBot(), c.ChannelID, &api.MessageComponents{Card: &api.Card{Title: "well fuck"}}).RequireSuccess()

	assert.Equal(t, "well ••••", getLastMessage(c).Components.Card.Title)
}

func TestComponentTextCanHoldMessage(t *testing.T) {
	c := testsupport.StartCommunity(t)

	postComponents(c.InstallCodeBot(), c.ChannelID, &api.MessageComponents{Card: &api.Card{Title: testsupport.HeldText}}).RequireSuccess()

	assert.Empty(t, c.Owner.ListMessages(c.ChannelID).Items)
}

func TestEditKeepsReplacesOrRemovesComponents(t *testing.T) {
	c, bot, card := startWithCard(t)
	replacement := &api.MessageComponents{Card: &api.Card{Title: "Full"}}

	for _, edit := range []struct{ sent, expected *api.MessageComponents }{
		{nil, newComponents()}, {replacement, replacement}, {&api.MessageComponents{}, nil},
	} {
		bot.Patch(testsupport.GetMessagePath(card), api.MessageUpdate{Content: "text", Components: edit.sent}).RequireSuccess()
		assert.Equal(t, edit.expected, getLastMessage(c).Components)
	}
}

func TestCommandReachesBotWithVerifiedActor(t *testing.T) {
	c := testsupport.StartCommunity(t)
	bot, role := c.InstallCodeBot(), c.CreateRole("Staff", c.Member, api.PermissionKickMembers)
	bot.Put("/bot/commands", api.BotCommandList{Items: []api.BotCommand{{Name: "roll"}}}).RequireSuccess()
	socket := bot.Connect()

	c.Member.RunCommand(c.ChannelID, bot.Account.ID, "/Roll", " 2d6 ").RequireSuccess()

	received := testsupport.ReadEvent[api.Interaction](socket, event.InteractionNew)
	assert.Equal(t, []any{"roll", "2d6", c.Member.GetUser(), []uuid.UUID{role.ID}}, []any{received.Command, received.Text, received.Actor.User, received.Actor.RoleIds})
	assert.Contains(t, received.Actor.Permissions, api.PermissionKickMembers)
}

func TestMenuChoiceReachesBotWithVerifiedActor(t *testing.T) {
	c, bot, card := startWithCard(t)
	socket := bot.Connect()

	c.Member.ChooseOption(card, "tank").RequireSuccess()

	received := testsupport.ReadEvent[api.Interaction](socket, event.InteractionNew)
	assert.Equal(t, []any{"position", "tank", c.Member.GetUser()}, []any{received.ComponentID, received.OptionID, received.Actor.User})
}

func TestChannelListsOnlyCommandsOfItsBots(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.InstallFlow(newCommandScript(newMessageBlock("hello")))
	listCommands := func(channelID uuid.UUID) []api.ChannelCommand {
		return testsupport.Decode[api.ChannelCommandList](c.Owner.Get(testsupport.GetChannelPath(channelID)+"/commands"), http.StatusOK).Items
	}

	assert.Equal(t, "go", listCommands(c.ChannelID)[0].Name)
	assert.Empty(t, listCommands(c.CreateChannel("staff", true).ID))
}

func TestInteractionMustMatchEnabledComponent(t *testing.T) {
	c, bot, card := startWithCard(t)
	moved := card
	moved.ChannelID = c.CreateChannel("other", false).ID
	socket := bot.Connect()

	for _, response := range []testsupport.Response{
		c.Member.PressButton(card, "unknown"), c.Member.PressButton(card, "closed"), c.Member.PressButton(card, "tank"),
		c.Member.ChooseOption(card, "join"), c.Member.PressButton(moved, "join"), c.Member.RunCommand(c.ChannelID, bot.Account.ID, "unknown", ""),
	} {
		response.RequireError(api.ErrorCodeInteractionUnavailable)
	}
	socket.RequireNoEvent()
}

func TestButtonInHiddenChannelCannotBePressed(t *testing.T) {
	c, _, card := startWithCard(t)

	c.DenyEveryone(api.PermissionViewChannel)

	c.Member.PressButton(card, "join").RequireError(api.ErrorCodeNotFound)
}

func TestDeletedMessageHasNoComponents(t *testing.T) {
	c, bot, card := startWithCard(t)

	bot.DeleteMessage(card).RequireSuccess()

	c.Member.PressButton(card, "join").RequireError(api.ErrorCodeInteractionUnavailable)
}

func TestMutedMemberCannotPressButton(t *testing.T) {
	c, _, card := startWithCard(t)

	c.Owner.Put(c.GetMemberPath(c.Member, "/mute"), api.MuteRequest{DurationSec: new(60)}).RequireSuccess()

	c.Member.PressButton(card, "join").RequireError(api.ErrorCodeMuted)
}

func TestPrivateReplyReachesOnlyActor(t *testing.T) {
	c, bot, card := startWithCard(t)
	actorSocket, otherSocket := c.Member.Connect(), c.Owner.Connect()

	bot.Post(pressJoinButton(c.Member, bot, card), api.InteractionResponse{Content: "well fuck"}).RequireSuccess()

	assert.Equal(t, "well ••••", testsupport.ReadEvent[api.PrivateReply](actorSocket, event.PrivateReplyNew).Content)
	assert.Nil(t, testsupport.ReadEvent[api.InteractionEnd](actorSocket, event.InteractionEnd).ErrorCode)
	otherSocket.RequireNoEvent()
}

func TestOnlyItsBotAnswersInteractionOnce(t *testing.T) {
	c, bot, card := startWithCard(t)
	path := pressJoinButton(c.Member, bot, card)

	c.InstallCodeBot().Post(path, api.InteractionResponse{}).RequireError(api.ErrorCodeNotFound)
	bot.Post(path, api.InteractionResponse{}).RequireSuccess()
	bot.Post(path, api.InteractionResponse{}).RequireError(api.ErrorCodeNotFound)
}

func newJoinRequest(card api.Message) api.InteractionRequest {
	return api.InteractionRequest{ID: uuid.New(), Type: api.InteractionTypeButton, MessageID: &card.ID, ComponentID: "join"}
}

func TestRepeatedInteractionDoesNotEndBeforeResponse(t *testing.T) {
	c, _, card := startWithCard(t)
	request, socket := newJoinRequest(card), c.Member.Connect()
	c.Member.Interact(c.ChannelID, request).RequireSuccess()

	c.Member.Interact(c.ChannelID, request).RequireSuccess()

	socket.RequireNoEvent()
}

func TestRepeatedInteractionEndsAgainAfterResponse(t *testing.T) {
	c, bot, card := startWithCard(t)
	request, socket := newJoinRequest(card), c.Member.Connect()
	c.Member.Interact(c.ChannelID, request).RequireSuccess()
	bot.Post("/bot/interactions/"+request.ID.String()+"/response", api.InteractionResponse{}).RequireSuccess()
	testsupport.ReadEvent[api.InteractionEnd](socket, event.InteractionEnd)

	c.Member.Interact(c.ChannelID, request).RequireSuccess()

	assert.Equal(t, request.ID, testsupport.ReadEvent[api.InteractionEnd](socket, event.InteractionEnd).ID)
}

func TestInteractionExpires(t *testing.T) {
	c, bot, card := startWithCard(t)
	path := pressJoinButton(c.Member, bot, card)

	c.Clock.Advance(15 * time.Minute)

	bot.Post(path, api.InteractionResponse{}).RequireError(api.ErrorCodeNotFound)
}
