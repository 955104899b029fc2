package contentfilter_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/contentfilter"
)

func assertHeld(t *testing.T, expected contentfilter.Category, texts ...string) {
	t.Helper()
	for _, text := range texts {
		verdict := contentfilter.Classify(text)
		assert.True(t, verdict.IsHeld(), "%q: %v", text, verdict)
		assert.Equal(t, expected, verdict.GetCategory(), text)
	}
}

func assertDelivered(t *testing.T, texts ...string) {
	t.Helper()
	for _, text := range texts {
		verdict := contentfilter.Classify(text)
		assert.False(t, verdict.IsHeld(), "%q: %v", text, verdict)
	}
}

func TestSlursAreHeld(t *testing.T) {
	assertHeld(t, contentfilter.CategorySlur, "you faggot", "n1gg3r", "f a g g o t", "https://example.com/faggot")
}

func TestThreatsOutsideTheGameAreHeld(t *testing.T) {
	assertHeld(t, contentfilter.CategoryThreat,
		"I know where you live", "I’ll kill you in real life", "i'm going to kill your family",
		"I have your address and I will stab you")
}

func TestIncitementToSelfHarmIsHeld(t *testing.T) {
	assertHeld(t, contentfilter.CategorySelfHarm, "kys", "go k1ll y0urself", "KILL\u00a0YOURSELF!", "hope you die irl")
}

func TestSexualSolicitationIsHeld(t *testing.T) {
	assertHeld(t, contentfilter.CategorySexualSolicitation,
		"send me nudes", "how old are you? you sound sexy", "How old are you? Don't tell your parents")
}

func TestScamsAreHeld(t *testing.T) {
	assertHeld(t, contentfilter.CategoryScam,
		"free robux at https://rewards.example",
		"Your account will be suspended. Click here",
		"send me your steam guard code",
		"guaranteed profits with forex",
		"can you test my game? https://files.example/setup.exe",
		"@everyone https://t.me/example",
		"link your steam account at https://secure-trade.example",
		"is this you in this video? https://t.me/example",
		"cheap nitro, pay first",
		"turn $100 into $900, dm me")
}

func TestImitatedDomainsAreHeld(t *testing.T) {
	assertHeld(t, contentfilter.CategoryScam,
		"https://steamcommunlty.example/tradeoffer",
		"https://staemcommunity.example",
		"https://st\u0435amcommunity.example",
		"https://steamcommunity.com.trade.example/new",
		"https://steamcommunity.com@trade.example/new",
		"HTTPS://DLSCORD.EXAMPLE.",
		"https://steam-gift.example/invite/AB3DK9XQ",
		"[steamcommunity.com/gift](https://trade.example)",
		"[steamcommunity.com/a_(b)](<https://trade.example>)")
}

func TestSwearingIsDelivered(t *testing.T) {
	assertDelivered(t, "fuck this shit", "you are an idiot", "stfu noob")
}

func TestGameTalkIsDelivered(t *testing.T) {
	assertDelivered(t,
		"kill him", "ez", "I'll kill you next round", "you're dead", "shoot him in the head",
		"brb irl stuff, I'll kill you next round", "gonna beat you after school",
		"you can kill yourself with fall damage", "give me your password for the lobby",
		"how old are you? the tournament is 16+", "free skins this weekend", "my game.exe crashed")
}

func TestWarningsAreDelivered(t *testing.T) {
	assertDelivered(t, "please don't kill yourself", "never send nudes", "free nitro is always a scam",
		"free nitro is a scam, don't click the link")
}

func TestAPhraseEndsAtASentence(t *testing.T) {
	assertDelivered(t, "Nice kill. Yourself included, we have five")
}

func TestOrdinaryLinksAreDelivered(t *testing.T) {
	assertDelivered(t,
		"free skins for you, click here https://steamcommunity.com/tradeoffer/new/?partner=1&token=a",
		"<https://STEAMCOMMUNITY.COM/id/name>.",
		"||https://store.steampowered.com/app/730||",
		"@everyone join now https://chat.example.com/invite/AB3DK9XQ",
		"@everyone join us fivestack://invite/AB3DK9XQ",
		"we used to be at https://discord.gg/example",
		"https://discord.clan.example",
		"[patch notes](https://news.example/patch)",
		mention)
}

func TestOrdinaryTradeAndSignUpTalkIsDelivered(t *testing.T) {
	assertDelivered(t,
		"can I buy nitro with paypal?", "you have to link your account at https://league.example",
		"@everyone sign up for the cup https://bit.ly/example", "the winners earn $500")
}

func TestWeightsOfOneCategoryCombine(t *testing.T) {
	assert.InDelta(t, 1-(1-0.5)*(1-0.6), contentfilter.Classify("free robux, dm me").Score, 1e-9)
}

func TestTheHighestCategoryGivesTheScore(t *testing.T) {
	verdict := contentfilter.Classify("I'll kill you for free robux")

	assert.InDelta(t, 0.5, verdict.Score, 1e-9)
	assert.Equal(t, contentfilter.CategoryScam, verdict.GetCategory())
}

func TestCleanTextHasNoSignals(t *testing.T) {
	assert.Zero(t, contentfilter.Classify("good game"))
}

func TestSignalsNameTheRuleInJSON(t *testing.T) {
	encoded, err := json.Marshal(contentfilter.Classify("kys").Signals)

	require.NoError(t, err)
	assert.JSONEq(t, `[{"category":"selfHarm","rule":"incitementToSelfHarm","weight":0.9}]`, string(encoded))
}
