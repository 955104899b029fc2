package flow

import (
	"cmp"
	"regexp"
	"strings"

	"fivestack/backend/internal/api"
)

var (
	variablePattern = regexp.MustCompile(`(?i)\{(?:user|server|channel|text|choice|target|role:[^{}]+)\}`)
	// An underscore inside a word is not markup.
	markupPattern  = regexp.MustCompile("[\\\\*`|]|\\b_+|_+\\b")
	mentionPattern = regexp.MustCompile(`@(everyone|&?[0-9a-f]{8}-)`)
)

// Variables holds the values of one run.
type Variables struct {
	Values map[api.FlowVariable]string
	// RoleNames holds the names of the server's roles by setting key.
	RoleNames map[string]string
}

// fillText fills the variables of a plain text, and cuts it to maxLength code points.
func (v Variables) fillText(template string, maxLength int) string {
	return truncate(v.replaceVariables(template, func(value string) string { return value }), maxLength)
}

// fillContent fills the variables of a message's content. Values create no markup. A zero-width
// space then breaks each mention, including one that spans the edge of a value.
func (v Variables) fillContent(template string) string {
	content := v.replaceVariables(template, escapeMarkup)
	return truncate(mentionPattern.ReplaceAllString(content, "@\u200b$1"), api.MaxMessageLength)
}

// replaceVariables makes one pass, so a value that looks like a variable stays as it is.
func (v Variables) replaceVariables(template string, escape func(string) string) string {
	escapedByToken := map[string]string{}
	return variablePattern.ReplaceAllStringFunc(strings.TrimSpace(template), func(token string) string {
		if _, isKnown := escapedByToken[token]; !isKnown {
			escapedByToken[token] = escape(v.getValue(token))
		}
		return escapedByToken[token]
	})
}

func (v Variables) getValue(token string) string {
	name, roleName, isRole := strings.Cut(strings.Trim(token, "{}"), ":")
	if isRole {
		return cmp.Or(v.RoleNames[GetSettingKey(api.BotSettingKindRole, roleName)], api.CollapseSpace(roleName))
	}
	return v.Values[api.FlowVariable(strings.ToLower(name))]
}

func escapeMarkup(value string) string {
	return markupPattern.ReplaceAllStringFunc(value, func(run string) string {
		return `\` + strings.Join(strings.Split(run, ""), `\`)
	})
}

func truncate(text string, maxLength int) string {
	length := 0
	for offset := range text {
		if length++; length > maxLength {
			return text[:offset]
		}
	}
	return text
}
