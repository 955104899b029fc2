package flow

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"fivestack/backend/internal/api"
)

// Entry is a point at which a run starts: a trigger, a button or a menu option.
type Entry struct {
	ID   string
	Type api.FlowTriggerType
	// Label is that of the button or option.
	Label  string
	Blocks []api.FlowBlock
}

// IsMemberRequest reports whether a member starts the entry on purpose.
func (e Entry) IsMemberRequest() bool {
	return e.Type == api.FlowTriggerTypeCommand || isComponentTrigger(e.Type)
}

func isComponentTrigger(trigger api.FlowTriggerType) bool {
	return trigger == api.FlowTriggerTypeButton || trigger == api.FlowTriggerTypeMenuChoice
}

// ListEntries returns the scripts whose trigger satisfies isMatch.
func ListEntries(flow api.Flow, isMatch func(api.FlowTrigger) bool) []Entry {
	var entries []Entry
	for _, script := range flow.Scripts {
		if isMatch(script.Trigger) {
			entries = append(entries, Entry{ID: script.Trigger.ID, Type: script.Trigger.Type, Blocks: script.Blocks})
		}
	}
	return entries
}

// FindChoice returns the entry of a button or an option: its own blocks, then those of the
// scripts that it triggers.
func FindChoice(flow api.Flow, choiceID string) (Entry, bool) {
	isChoice := func(choice api.FlowChoice) bool { return choice.ID == choiceID }
	for _, script := range flow.Scripts {
		for block := range walkScript(script) {
			if index := slices.IndexFunc(getButtons(block), isChoice); index >= 0 {
				return buildChoiceEntry(flow, api.FlowTriggerTypeButton, block.Buttons[index], choiceID), true
			}
			if index := slices.IndexFunc(getOptions(block), isChoice); index >= 0 {
				return buildChoiceEntry(flow, api.FlowTriggerTypeMenuChoice, block.Options[index], choiceID, block.ID), true
			}
		}
	}
	return Entry{}, false
}

func buildChoiceEntry(flow api.Flow, triggerType api.FlowTriggerType, choice api.FlowChoice, componentIDs ...string) Entry {
	entry := Entry{ID: choice.ID, Type: triggerType, Label: choice.Label, Blocks: choice.Blocks}
	for _, script := range flow.Scripts {
		if script.Trigger.Type == triggerType && slices.Contains(componentIDs, script.Trigger.ComponentID) {
			entry.Blocks = slices.Concat(entry.Blocks, script.Blocks)
		}
	}
	return entry
}

// NormalizeCommand returns a command's name as it is compared and listed.
func NormalizeCommand(input string) string {
	return strings.ToLower(strings.TrimPrefix(api.TrimInvisible(input), "/"))
}

// FoldText returns the form in which keywords and the names of roles and channels are compared.
func FoldText(text string) string {
	visible := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) {
			return -1
		}
		return character
	}, text)
	return strings.ToLower(api.CollapseSpace(visible))
}

// ContainsKeyword reports whether content has one of keywords as a whole word or phrase.
func ContainsKeyword(content string, keywords []string) bool {
	content = FoldText(content)
	return slices.ContainsFunc(keywords, func(keyword string) bool { return containsPhrase(content, FoldText(keyword)) })
}

func containsPhrase(content, phrase string) bool {
	for offset := 0; phrase != ""; offset++ {
		index := strings.Index(content[offset:], phrase)
		if index < 0 {
			return false
		}
		offset += index
		if !isInsideWord(content, offset) && !isInsideWord(content, offset+len(phrase)) {
			return true
		}
	}
	return false
}

func isInsideWord(text string, offset int) bool {
	previous, _ := utf8.DecodeLastRuneInString(text[:offset])
	next, _ := utf8.DecodeRuneInString(text[offset:])
	return isSpacedLetter(previous) && isSpacedLetter(next)
}

// isSpacedLetter excludes the scripts that are written without spaces between words.
func isSpacedLetter(character rune) bool {
	return unicode.In(character, unicode.Letter, unicode.Digit, unicode.Mark) &&
		!unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Thai)
}
