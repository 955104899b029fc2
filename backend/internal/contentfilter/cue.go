package contentfilter

// cueSet is a bit set of the features of a message. The filter masks words by their cue, and the
// rules of the classifier combine cues.
type cueSet uint64

const (
	// Cues that come from a section of a word list.
	cueAllowed cueSet = 1 << iota
	cueSlur
	cueStrong
	cueMild
	cueThreat
	cueViolence
	cueRealWorld
	cueSelfHarm
	cueDeathWish
	cueSexualRequest
	cueSexualTopic
	cueAgeProbe
	cueSecrecy
	cueGiveaway
	cuePrize
	cueAccountAlarm
	cueCallToAction
	cueCredentialRequest
	cueProfitPromise
	cueInvestment
	cueAdultOffer
	cueTestRequest
	cueMassMention

	// Cues that come from links.
	cueUnknownLink
	cueLookalikeLink
	cueDisguisedLink
	cueShortenedLink
	cueExternalInvite
	cueExecutable
)

var cuesBySection = map[string]cueSet{
	"[allowed]":           cueAllowed,
	"[slur]":              cueSlur,
	"[strong]":            cueStrong,
	"[mild]":              cueMild,
	"[threat]":            cueThreat,
	"[violence]":          cueViolence,
	"[realWorld]":         cueRealWorld,
	"[selfHarm]":          cueSelfHarm,
	"[deathWish]":         cueDeathWish,
	"[sexualRequest]":     cueSexualRequest,
	"[sexualTopic]":       cueSexualTopic,
	"[ageProbe]":          cueAgeProbe,
	"[secrecy]":           cueSecrecy,
	"[giveaway]":          cueGiveaway,
	"[prize]":             cuePrize,
	"[accountAlarm]":      cueAccountAlarm,
	"[callToAction]":      cueCallToAction,
	"[credentialRequest]": cueCredentialRequest,
	"[profitPromise]":     cueProfitPromise,
	"[investment]":        cueInvestment,
	"[adultOffer]":        cueAdultOffer,
	"[testRequest]":       cueTestRequest,
	"[massMention]":       cueMassMention,
}
