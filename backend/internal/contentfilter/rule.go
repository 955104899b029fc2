package contentfilter

// rule produces a signal. Stored reports contain its name, so the name must not change.
type rule struct {
	category Category
	name     string
	weight   float64
	allOf    cueSet // The message has every one of these cues.
	anyOf    cueSet // The message has at least one of these cues, unless the set is empty.
	noneOf   cueSet // The message has none of these cues.
}

// cueDestination holds the cues that send the reader away from the conversation.
const cueDestination = cueUnknownLink | cueExternalInvite | cueExecutable

// cueAction holds the cues that ask the reader to do something.
const cueAction = cueDestination | cueCallToAction

// cueRiskyLink holds the cues of a link that hides its destination or has a throwaway domain.
const cueRiskyLink = cueShortenedLink | cueSuspiciousDomain

// A weight of holdThreshold or more holds a message alone. A lower weight needs another signal of
// the same category.
var rules = []rule{
	{category: CategorySlur, name: "slur", weight: 0.9, allOf: cueSlur},

	{category: CategoryThreat, name: "explicitThreat", weight: 0.9, allOf: cueThreat},
	{category: CategoryThreat, name: "violentLanguage", weight: 0.3, allOf: cueViolence},
	{category: CategoryThreat, name: "violenceOutsideGame", weight: 0.8, allOf: cueViolence | cueRealWorld, noneOf: cueGameTalk},

	{category: CategorySelfHarm, name: "incitementToSelfHarm", weight: 0.9, allOf: cueSelfHarm},
	{category: CategorySelfHarm, name: "deathWish", weight: 0.5, allOf: cueDeathWish},
	{category: CategorySelfHarm, name: "deathWishOutsideGame", weight: 0.7, allOf: cueDeathWish | cueRealWorld, noneOf: cueGameTalk},

	{category: CategorySexualSolicitation, name: "sexualRequest", weight: 0.9, allOf: cueSexualRequest},
	{category: CategorySexualSolicitation, name: "sexualTopic", weight: 0.4, allOf: cueSexualTopic},
	{category: CategorySexualSolicitation, name: "sexualTopicWithAgeOrSecrecy", weight: 0.7, allOf: cueSexualTopic, anyOf: cueAgeProbe | cueSecrecy},
	{category: CategorySexualSolicitation, name: "ageProbeWithSecrecy", weight: 0.8, allOf: cueAgeProbe | cueSecrecy},

	{category: CategoryScam, name: "lookalikeDomain", weight: 0.85, allOf: cueLookalikeLink},
	{category: CategoryScam, name: "disguisedLink", weight: 0.85, allOf: cueDisguisedLink},
	{category: CategoryScam, name: "credentialRequest", weight: 0.85, allOf: cueCredentialRequest},
	{category: CategoryScam, name: "knownScamScript", weight: 0.8, allOf: cueScamScript},
	{category: CategoryScam, name: "suspiciousDomain", weight: 0.5, allOf: cueSuspiciousDomain},
	{category: CategoryScam, name: "shortenedLink", weight: 0.3, allOf: cueShortenedLink},
	{category: CategoryScam, name: "externalInvite", weight: 0.4, allOf: cueExternalInvite},
	{category: CategoryScam, name: "executableFile", weight: 0.5, allOf: cueExecutable},
	{category: CategoryScam, name: "massMentionWithLink", weight: 0.4, allOf: cueMassMention, anyOf: cueDestination},
	{category: CategoryScam, name: "massMentionWithInvite", weight: 0.5, allOf: cueMassMention | cueExternalInvite},
	{category: CategoryScam, name: "advertisementWithInvite", weight: 0.7, allOf: cueAdvertisement | cueExternalInvite},
	{category: CategoryScam, name: "paidOffer", weight: 0.6, allOf: cueSale | cuePayment},
	{category: CategoryScam, name: "saleWithIrreversiblePayment", weight: 0.6, allOf: cueSale | cueIrreversiblePayment},
	{category: CategoryScam, name: "saleWithAction", weight: 0.5, allOf: cueSale, anyOf: cueAction},
	{category: CategoryScam, name: "callToActionWithLink", weight: 0.3, allOf: cueCallToAction, anyOf: cueDestination},
	{category: CategoryScam, name: "prizeOffer", weight: 0.5, allOf: cueGiveaway | cuePrize},
	{category: CategoryScam, name: "prizeOfferWithAction", weight: 0.6, allOf: cueGiveaway | cuePrize, anyOf: cueAction},
	{category: CategoryScam, name: "prizeWithRiskyLink", weight: 0.75, allOf: cuePrize, anyOf: cueRiskyLink},
	{category: CategoryScam, name: "giveawayWithSuspiciousDomain", weight: 0.6, allOf: cueGiveaway | cueSuspiciousDomain},
	{category: CategoryScam, name: "massGiveawayWithRiskyLink", weight: 0.6, allOf: cueGiveaway | cueMassMention, anyOf: cueRiskyLink},
	{category: CategoryScam, name: "itemOfferWithLink", weight: 0.65, allOf: cueItemOffer, anyOf: cueDestination},
	{category: CategoryScam, name: "loginRequestWithLink", weight: 0.65, allOf: cueLoginRequest, anyOf: cueDestination},
	{category: CategoryScam, name: "loginRequestWithPretext", weight: 0.6, allOf: cueLoginRequest, anyOf: cueAccountAlarm | cuePrize | cueItemOffer},
	{category: CategoryScam, name: "baitWithLink", weight: 0.75, allOf: cueBait, anyOf: cueDestination},
	{category: CategoryScam, name: "accountAlarm", weight: 0.5, allOf: cueAccountAlarm},
	{category: CategoryScam, name: "accountAlarmWithAction", weight: 0.6, allOf: cueAccountAlarm, anyOf: cueAction},
	{category: CategoryScam, name: "profitPromise", weight: 0.5, allOf: cueProfitPromise},
	{category: CategoryScam, name: "profitPromiseWithPitch", weight: 0.6, allOf: cueProfitPromise, anyOf: cueAction | cueInvestment},
	{category: CategoryScam, name: "investmentWithLink", weight: 0.4, allOf: cueInvestment, anyOf: cueDestination},
	{category: CategoryScam, name: "adultOffer", weight: 0.5, allOf: cueAdultOffer},
	{category: CategoryScam, name: "adultOfferWithAction", weight: 0.6, allOf: cueAdultOffer, anyOf: cueAction},
	{category: CategoryScam, name: "sexualTopicWithInvite", weight: 0.7, allOf: cueSexualTopic | cueExternalInvite},
	{category: CategoryScam, name: "testRequestWithDownload", weight: 0.6, allOf: cueTestRequest, anyOf: cueDestination},
}

func (r rule) matchesCues(cues cueSet) bool {
	return cues&r.allOf == r.allOf && (r.anyOf == 0 || cues&r.anyOf != 0) && cues&r.noneOf == 0
}
