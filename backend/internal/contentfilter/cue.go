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
	cueGameTalk
	cueSelfHarm
	cueDeathWish
	cueSexualRequest
	cueSexualTopic
	cueAgeProbe
	cueSecrecy
	cueGiveaway
	cuePrize
	cueItemOffer
	cueAccountAlarm
	cueCallToAction
	cueLoginRequest
	cueBait
	cueCredentialRequest
	cueProfitPromise
	cueInvestment
	cueAdultOffer
	cueTestRequest
	cueMassMention
	cueAdvertisement
	cueSale
	cuePayment
	cueIrreversiblePayment
	cueScamScript

	// Cues that come from links.
	cueUnknownLink
	cueLookalikeLink
	cueDisguisedLink
	cueSuspiciousDomain
	cueShortenedLink
	cueExternalInvite
	cueExecutable
)

var cuesBySection = map[string]cueSet{
	"[allowed]":             cueAllowed,
	"[slur]":                cueSlur,
	"[strong]":              cueStrong,
	"[mild]":                cueMild,
	"[threat]":              cueThreat,
	"[violence]":            cueViolence,
	"[realWorld]":           cueRealWorld,
	"[gameTalk]":            cueGameTalk,
	"[selfHarm]":            cueSelfHarm,
	"[deathWish]":           cueDeathWish,
	"[sexualRequest]":       cueSexualRequest,
	"[sexualTopic]":         cueSexualTopic,
	"[ageProbe]":            cueAgeProbe,
	"[secrecy]":             cueSecrecy,
	"[giveaway]":            cueGiveaway,
	"[prize]":               cuePrize,
	"[itemOffer]":           cueItemOffer,
	"[accountAlarm]":        cueAccountAlarm,
	"[callToAction]":        cueCallToAction,
	"[loginRequest]":        cueLoginRequest,
	"[bait]":                cueBait,
	"[credentialRequest]":   cueCredentialRequest,
	"[profitPromise]":       cueProfitPromise,
	"[investment]":          cueInvestment,
	"[adultOffer]":          cueAdultOffer,
	"[testRequest]":         cueTestRequest,
	"[advertisement]":       cueAdvertisement,
	"[sale]":                cueSale,
	"[payment]":             cuePayment,
	"[irreversiblePayment]": cueIrreversiblePayment,
	"[scamScript]":          cueScamScript,
	"[massMention]":         cueMassMention,
}
