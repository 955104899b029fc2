package serverimport

import (
	"regexp"
	"strings"
	"unicode"

	"fivestack/backend/internal/api"
)

// The patterns find a link anywhere in pasted text, but not inside another host name or a path.
const (
	linkStart   = `(?i)(?:^|://|[^\w./@-])(?:www\.|ptb\.|canary\.)?`
	codePattern = `([A-Za-z0-9_-]{2,255})`
)

var (
	templateLinkPattern = regexp.MustCompile(
		linkStart + `(?:discord\.new|discord(?:app)?\.com/template)/(?-i:` + codePattern + `)(?:$|[^\w-])`)
	inviteLinkPattern = regexp.MustCompile(linkStart + `(?:discord\.gg|discord(?:app)?\.com/invite)/`)
	bareCodePattern   = regexp.MustCompile(`^` + codePattern + `$`)
)

// extractCode returns the template code in pasted text. The link itself is never requested.
func extractCode(input string) (string, error) {
	text := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) {
			return -1
		}
		return character
	}, api.TrimInvisible(input))

	for _, pattern := range []*regexp.Regexp{templateLinkPattern, bareCodePattern} {
		if match := pattern.FindStringSubmatch(text); match != nil {
			return match[1], nil
		}
	}
	if inviteLinkPattern.MatchString(text) {
		return "", api.NewError(api.ErrorCodeTemplateLinkIsInvite, "link is a server invite, not a template link")
	}
	return "", api.NewError(api.ErrorCodeTemplateLinkInvalid, "link contains no template link or code")
}
