package contentfilter

// rule produces a signal. Stored reports contain its name, so the name must not change.
type rule struct {
	category Category
	name     string
	weight   float64
	allOf    cueSet // The message has every one of these cues.
	anyOf    cueSet // The message has at least one of these cues, unless the set is empty.
}

// cueDestination holds the cues that send the reader away from the conversation.
const cueDestination = cueUnknownLink | cueExternalInvite | cueExecutable

// A weight of holdThreshold or more holds a message alone. A lower weight needs another signal of
// the same category.
var rules = []rule{
	{CategorySlur, "slur", 0.9, cueSlur, 0},

	{CategoryThreat, "explicitThreat", 0.9, cueThreat, 0},
	{CategoryThreat, "violentLanguage", 0.3, cueViolence, 0},
	{CategoryThreat, "violenceOutsideGame", 0.8, cueViolence | cueRealWorld, 0},

	{CategorySelfHarm, "incitementToSelfHarm", 0.9, cueSelfHarm, 0},
	{CategorySelfHarm, "deathWish", 0.5, cueDeathWish, 0},
	{CategorySelfHarm, "deathWishOutsideGame", 0.7, cueDeathWish | cueRealWorld, 0},

	{CategorySexualSolicitation, "sexualRequest", 0.9, cueSexualRequest, 0},
	{CategorySexualSolicitation, "sexualTopic", 0.4, cueSexualTopic, 0},
	{CategorySexualSolicitation, "sexualTopicWithAgeOrSecrecy", 0.7, cueSexualTopic, cueAgeProbe | cueSecrecy},
	{CategorySexualSolicitation, "ageProbeWithSecrecy", 0.8, cueAgeProbe | cueSecrecy, 0},

	{CategoryScam, "lookalikeDomain", 0.85, cueLookalikeLink, 0},
	{CategoryScam, "disguisedLink", 0.85, cueDisguisedLink, 0},
	{CategoryScam, "credentialRequest", 0.85, cueCredentialRequest, 0},
	{CategoryScam, "shortenedLink", 0.3, cueShortenedLink, 0},
	{CategoryScam, "externalInvite", 0.4, cueExternalInvite, 0},
	{CategoryScam, "executableFile", 0.5, cueExecutable, 0},
	{CategoryScam, "massMentionWithLink", 0.4, cueMassMention, cueDestination},
	{CategoryScam, "callToActionWithLink", 0.3, cueCallToAction, cueDestination},
	{CategoryScam, "prizeOffer", 0.5, cueGiveaway | cuePrize, 0},
	{CategoryScam, "prizeOfferWithAction", 0.6, cueGiveaway | cuePrize, cueDestination | cueCallToAction},
	{CategoryScam, "accountAlarm", 0.5, cueAccountAlarm, 0},
	{CategoryScam, "accountAlarmWithAction", 0.6, cueAccountAlarm, cueDestination | cueCallToAction},
	{CategoryScam, "profitPromise", 0.5, cueProfitPromise, 0},
	{CategoryScam, "profitPromiseWithPitch", 0.6, cueProfitPromise, cueDestination | cueCallToAction | cueInvestment},
	{CategoryScam, "investmentWithLink", 0.4, cueInvestment, cueDestination},
	{CategoryScam, "adultOffer", 0.5, cueAdultOffer, 0},
	{CategoryScam, "adultOfferWithAction", 0.6, cueAdultOffer, cueDestination | cueCallToAction},
	{CategoryScam, "testRequestWithDownload", 0.6, cueTestRequest, cueDestination},
}

func (r rule) matchesCues(cues cueSet) bool {
	return cues&r.allOf == r.allOf && (r.anyOf == 0 || cues&r.anyOf != 0)
}
