package api

import (
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"
)

// ComponentText is one text of a MessageComponents.
type ComponentText struct {
	// Path locates it, as in card/fields/0/name.
	Path       string
	Value      *string
	MaxLength  int
	IsRequired bool
}

// ListTexts returns every text of the components, in display order.
func (c *MessageComponents) ListTexts() []ComponentText {
	if c == nil {
		return nil
	}
	var texts []ComponentText
	addRequired := func(value *string, maxLength int, format string, args ...any) {
		texts = append(texts, ComponentText{fmt.Sprintf(format, args...), value, maxLength, true})
	}
	if card := c.Card; card != nil {
		addRequired(&card.Title, MaxCardTitleLength, "card/title")
		texts = append(texts, ComponentText{"card/description", &card.Description, MaxFlowTextLength, false})
		for index := range card.Fields {
			addRequired(&card.Fields[index].Name, MaxCardFieldLength, "card/fields/%d/name", index)
			addRequired(&card.Fields[index].Value, MaxCardFieldLength, "card/fields/%d/value", index)
		}
	}
	if menu := c.Menu; menu != nil {
		texts = append(texts, ComponentText{"menu/placeholder", &menu.Placeholder, MaxComponentLabelLength, false})
		for index := range menu.Options {
			addRequired(&menu.Options[index].Label, MaxComponentLabelLength, "menu/options/%d/label", index)
		}
	}
	for index := range c.Buttons {
		addRequired(&c.Buttons[index].Label, MaxComponentLabelLength, "buttons/%d/label", index)
	}
	return texts
}

// IsEmpty reports whether there is nothing to show.
func (c *MessageComponents) IsEmpty() bool {
	return c == nil || c.Card == nil && c.Menu == nil && len(c.Buttons) == 0
}

// Normalize trims the texts, and checks the rules that the schema does not express.
func (c *MessageComponents) Normalize() error {
	if c.Card != nil && len(c.Card.Fields) > MaxCardFieldCount {
		return NewLimitError(ErrorCodeInvalidRequest, "card/fields exceeds %d items", MaxCardFieldCount)
	}
	for _, text := range c.ListTexts() {
		*text.Value = strings.TrimSpace(strings.ReplaceAll(*text.Value, "\r\n", "\n"))
		if text.IsRequired && TrimInvisible(*text.Value) == "" {
			return NewError(ErrorCodeInvalidRequest, "%s has no visible character", text.Path)
		}
		if utf8.RuneCountInString(*text.Value) > text.MaxLength {
			return NewLimitError(ErrorCodeInvalidRequest, text.Path+" exceeds %d code points", text.MaxLength)
		}
	}
	ids := ConvertAll(c.Buttons, func(button Button) string { return button.ID })
	if c.Menu != nil {
		ids = slices.Concat(ids, []string{c.Menu.ID}, ConvertAll(c.Menu.Options, func(option MenuOption) string { return option.ID }))
	}
	for index, id := range ids {
		if slices.Contains(ids[:index], id) {
			return NewError(ErrorCodeInvalidRequest, "component id %q is used twice", id)
		}
	}
	return nil
}

// Accepts reports whether request names an enabled button, or an option of an enabled menu.
func (c *MessageComponents) Accepts(request InteractionRequest) bool {
	if c == nil {
		return false
	}
	if request.Type == InteractionTypeButton {
		return slices.ContainsFunc(c.Buttons, func(button Button) bool { return button.ID == request.ComponentID && !button.IsDisabled })
	}
	return c.Menu != nil && c.Menu.ID == request.ComponentID && !c.Menu.IsDisabled &&
		slices.ContainsFunc(c.Menu.Options, func(option MenuOption) bool { return option.ID == request.OptionID })
}
