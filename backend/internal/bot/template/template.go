// Package template defines the ready-made bots. Their texts are the "bot." keys of translation.
package template

import (
	"net/url"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/translation"
)

const fallbackLocale = "en"

// Template is a ready-made bot in one language.
type Template struct {
	Key               api.BotTemplate
	Name, Description string
	Flow              api.Flow
}

// GetID returns the id of a ready-made bot in the directory.
func GetID(key api.BotTemplate) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceURL, []byte("fivestack:bot-template:"+key))
}

// GetUserID returns the id of the user that a ready-made bot has in a server.
func GetUserID(key api.BotTemplate, serverID uuid.UUID) uuid.UUID {
	return uuid.NewSHA1(GetID(key), serverID[:])
}

// Catalogue holds the ready-made bots by locale.
type Catalogue map[string][]Template

// Load builds the catalogue of the backend at publicURL.
func Load(publicURL url.URL) Catalogue {
	catalogue := Catalogue{}
	for _, locale := range translation.ListLocales() {
		translate := func(key string) string { return translation.GetText(locale, "bot."+key) }
		newTemplate := func(key api.BotTemplate, scripts []api.FlowScript) Template {
			return Template{key, translate(string(key) + ".name"), translate(string(key) + ".description"), api.Flow{Scripts: scripts}}
		}
		catalogue[locale] = []Template{
			newTemplate(api.BotTemplateWelcome, buildWelcome(translate)),
			newTemplate(api.BotTemplateRolePicker, buildRolePicker(translate)),
			newTemplate(api.BotTemplateRules, buildRules(translate)),
			newTemplate(api.BotTemplateInviteGuard, buildInviteGuard(translate, publicURL)),
		}
	}
	return catalogue
}

// List returns the ready-made bots in locale, or in English when it has no texts.
func (c Catalogue) List(locale string) []Template {
	if templates, exists := c[locale]; exists {
		return templates
	}
	return c[fallbackLocale]
}

// Find returns the ready-made bot that has the directory id botID.
func (c Catalogue) Find(locale string, botID uuid.UUID) (Template, bool) {
	for _, template := range c.List(locale) {
		if GetID(template.Key) == botID {
			return template, true
		}
	}
	return Template{}, false
}
