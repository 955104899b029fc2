package contentfilter

import (
	"path"
	"slices"
	"strings"
)

var executableExtensions = []string{".exe", ".scr", ".msi", ".bat", ".cmd", ".vbs", ".apk", ".jar", ".rar", ".7z", ".ps1", ".lnk"}

// link is a lowercase URL. net/url is unsuitable because it rejects URLs that browsers open.
type link struct {
	userInfo string
	host     string
	path     string
}

// findLinkCues returns the cues of the URLs among references.
func findLinkCues(text string, references []reference) cueSet {
	var cues cueSet
	var previous link
	previousEnd := 0
	for _, reference := range references {
		source := strings.ToLower(text[reference.start:reference.end])
		if isMention(source) || strings.HasPrefix(source, "fivestack:") {
			continue
		}
		current := parseLink(source)
		cues |= getLinkCues(current)

		// In "[trusted URL](other URL)", the label hides the destination.
		isLabelled := strings.Trim(text[previousEnd:reference.start], " <*_") == "]("
		if isLabelled && isTrustedHost(previous.host) && !isTrustedHost(current.host) {
			cues |= cueDisguisedLink
		}
		previous, previousEnd = current, reference.end
	}
	return cues
}

func parseLink(source string) link {
	source = strings.TrimPrefix(strings.TrimPrefix(source, "https://"), "http://")
	if index := strings.IndexAny(source, "?#"); index >= 0 {
		source = source[:index]
	}
	source = strings.TrimRight(source, ".,;:!'_~")
	authority, urlPath, _ := strings.Cut(strings.ReplaceAll(source, `\`, "/"), "/")
	hostStart := strings.LastIndexByte(authority, '@') + 1
	host, _, _ := strings.Cut(authority[hostStart:], ":")
	return link{userInfo: authority[:hostStart], host: strings.TrimSuffix(host, "."), path: "/" + urlPath}
}

func getLinkCues(link link) cueSet {
	var cues cueSet
	if isExecutable(link.path) || isExecutable(link.host) {
		cues |= cueExecutable
	}
	// In "https://example.com@other.example", the user information imitates a host.
	if strings.Contains(link.userInfo, ".") {
		cues |= cueDisguisedLink
	}
	switch {
	case isInDomains(link.host, messengerDomains),
		link.host == "discord.com" && strings.HasPrefix(link.path, "/invite/"):
		cues |= cueExternalInvite
	case isTrustedHost(link.host):
	case isInDomains(link.host, shortenerDomains):
		cues |= cueUnknownLink | cueShortenedLink
	case isExecutable(link.host): // A file name, not a host.
	case isLookalikeHost(link.host):
		cues |= cueUnknownLink | cueLookalikeLink
	case isOwnInvitePath(link.path):
	case isSuspiciousHost(link.host):
		cues |= cueUnknownLink | cueSuspiciousDomain
	default:
		cues |= cueUnknownLink
	}
	return cues
}

func isExecutable(name string) bool {
	return slices.Contains(executableExtensions, path.Ext(name))
}

// isOwnInvitePath recognizes a Fivestack invite by its path, because the host is a deployment's
// setting.
func isOwnInvitePath(urlPath string) bool {
	const codeLength = 8
	code, ok := strings.CutPrefix(strings.TrimSuffix(urlPath, "/"), "/invite/")
	return ok && len(code) == codeLength
}
