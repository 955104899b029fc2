package contentfilter

import (
	"slices"
	"strings"
)

// trustedDomains holds the real domains of the imitated brands, and sites that players often link.
var trustedDomains = []string{
	"steamcommunity.com", "steampowered.com", "steamstatic.com", "steamusercontent.com",
	"steamdeck.com", "steamgames.com", "steamdb.info", "steamcharts.com", "s.team",
	"discord.com", "discordapp.com", "discordapp.net", "discord.gift", "discord.new", "discord.dev",
	"discordstatus.com", "discord.js.org", "discordjs.guide", "discordpy.readthedocs.io",
	"epicgames.com", "fortnite.com", "riotgames.com", "playvalorant.com", "leagueoflegends.com",
	"roblox.com", "minecraft.net", "battle.net", "blizzard.com", "ea.com", "ubisoft.com", "gog.com",
	"xbox.com", "playstation.com", "nintendo.com", "humblebundle.com", "faceit.com", "paypal.com",
	"paypal.me", "youtube.com", "youtu.be", "twitch.tv", "reddit.com", "x.com", "twitter.com",
	"tiktok.com", "instagram.com", "spotify.com", "imgur.com", "tenor.com", "giphy.com",
	"wikipedia.org", "fandom.com", "liquipedia.net",
}

var messengerDomains = []string{"discord.gg", "dsc.gg", "t.me", "telegram.me", "wa.me", "chat.whatsapp.com"}

var shortenerDomains = []string{
	"bit.ly", "tinyurl.com", "is.gd", "v.gd", "u.to", "goo.su", "cutt.ly", "rb.gy", "t.ly", "clck.ru",
	"shorturl.at", "tiny.cc", "ow.ly", "rebrand.ly", "adf.ly", "linkvertise.com", "telegra.ph",
}

// imitatedBrands holds the names that phishing domains contain or misspell.
var imitatedBrands = []string{"discord", "steamcommunity", "steampowered", "epicgames", "riotgames", "paypal"}

// A domain that joins a product with a lure, such as "steam-gift", is also an imitation.
var (
	imitatedProducts = []string{"steam", "nitro", "roblox", "robux", "vbucks", "fortnite", "twitch", "fivestack"}
	domainLures      = []string{"free", "gift", "claim", "promo", "login", "verif", "airdrop", "giveaway", "reward"}
)

// suspiciousHostParts holds the words that are frequent in throwaway domains, besides the lures.
var suspiciousHostParts = []string{
	"secure", "account", "support", "appeal", "confirm", "wallet", "bonus", "prize", "leak", "nude", "xn--",
}

var suspiciousTopLevelDomains = []string{"xyz", "top", "click", "icu", "tk", "ml", "cf", "gq", "gift", "zip"}

// maxHostLength is the limit of DNS. A longer host does not resolve.
const maxHostLength = 253

func isTrustedHost(host string) bool {
	return isInDomains(host, trustedDomains)
}

func isInDomains(host string, domains []string) bool {
	return slices.ContainsFunc(domains, func(domain string) bool {
		subdomain, ok := strings.CutSuffix(host, domain)
		return ok && (subdomain == "" || strings.HasSuffix(subdomain, "."))
	})
}

func isSuspiciousHost(host string) bool {
	// A subdomain such as "support.example.com" is ordinary, so only the last two labels count.
	labels := strings.Split(host, ".")
	domain := strings.Join(labels[max(0, len(labels)-2):], ".")
	return containsAny(domain, domainLures) || containsAny(domain, suspiciousHostParts) ||
		isInDomains(domain, suspiciousTopLevelDomains)
}

// isLookalikeHost reports whether host, which is not trusted, imitates a brand.
func isLookalikeHost(host string) bool {
	if len(host) > maxHostLength {
		return false
	}
	if containsAny(host, imitatedProducts) && containsAny(host, domainLures) {
		return true
	}
	// Communities redirect "discord.<their domain>" to their server.
	if rest, ok := strings.CutPrefix(host, "discord."); ok && strings.Count(rest, ".") == 1 &&
		!strings.HasPrefix(rest, "com.") && !strings.HasPrefix(rest, "gg.") {
		host = rest
	}
	if containsAny(strings.ReplaceAll(host, "-", ""), imitatedBrands) {
		return true
	}
	labels := strings.FieldsFunc(host, func(character rune) bool { return character == '.' || character == '-' })
	return slices.ContainsFunc(labels, isMisspelledBrand)
}

func containsAny(text string, substrings []string) bool {
	return slices.ContainsFunc(substrings, func(substring string) bool { return strings.Contains(text, substring) })
}

// isMisspelledBrand allows one edit for every five letters of a brand, rounded down.
func isMisspelledBrand(label string) bool {
	const lettersPerEdit = 5
	letters := []rune(label)
	return slices.ContainsFunc(imitatedBrands, func(brand string) bool {
		return isWithinEditDistance(letters, brand, len(brand)/lettersPerEdit)
	})
}

// isWithinEditDistance reports whether at most limit insertions, deletions, substitutions and
// transpositions turn letters into the ASCII string target.
func isWithinEditDistance(letters []rune, target string, limit int) bool {
	for len(letters) > 0 && target != "" && letters[0] == rune(target[0]) {
		letters, target = letters[1:], target[1:]
	}
	if len(letters) == 0 || target == "" {
		return len(letters)+len(target) <= limit
	}
	if limit == 0 {
		return false
	}
	isTransposed := len(letters) > 1 && len(target) > 1 &&
		letters[0] == rune(target[1]) && letters[1] == rune(target[0])
	return isWithinEditDistance(letters[1:], target[1:], limit-1) ||
		isWithinEditDistance(letters[1:], target, limit-1) ||
		isWithinEditDistance(letters, target[1:], limit-1) ||
		isTransposed && isWithinEditDistance(letters[2:], target[2:], limit-1)
}
