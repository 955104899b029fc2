package contentfilter

import "math"

// holdThreshold is the lowest score at which a message is held.
const holdThreshold = 0.8

// Category is a kind of abuse.
type Category string

// The categories that Classify scores.
const (
	CategorySlur               Category = "slur"
	CategoryThreat             Category = "threat"
	CategorySelfHarm           Category = "selfHarm"
	CategorySexualSolicitation Category = "sexualSolicitation"
	CategoryScam               Category = "scam"
)

// Signal is a rule that a message matched. Rule is a stable name and never contains message text.
type Signal struct {
	Category Category `json:"category"`
	Rule     string   `json:"rule"`
	Weight   float64  `json:"weight"`
}

// Verdict is the score of a message, from 0 to 1, with the signals that explain it.
type Verdict struct {
	Score   float64  `json:"score"`
	Signals []Signal `json:"signals"`
}

// IsHeld reports whether the message must be held for review.
func (v Verdict) IsHeld() bool {
	return v.Score >= holdThreshold
}

// GetCategory returns the category with the highest score, or "" if v has no signals.
func (v Verdict) GetCategory() Category {
	category, _ := findTopCategory(v.Signals)
	return category
}

// Classify scores the unmasked text of a message. The English list applies in addition to those
// of locales; an unknown locale is ignored.
func Classify(text string, locales ...string) Verdict {
	references, searches := findReferences(text), selectSearches(locales)
	return classifyMatches(scanText(text, references, searches), references, searches)
}

func classifyMatches(scanned scan, references []reference, searches []search) Verdict {
	text := scanned.text
	cues := scanned.mergeCues() | findLinkCues(text, references)
	// Mask preserves URLs, so a slur inside one would otherwise be delivered.
	for _, reference := range references {
		if source := text[reference.start:reference.end]; !isMention(source) {
			cues |= scanText(source, nil, searches).mergeCues() & cueSlur
		}
	}

	var signals []Signal
	for _, rule := range rules {
		if rule.matchesCues(cues) {
			signals = append(signals, Signal{Category: rule.category, Rule: rule.name, Weight: rule.weight})
		}
	}
	_, score := findTopCategory(signals)
	return Verdict{Score: score, Signals: signals}
}

func findTopCategory(signals []Signal) (topCategory Category, topScore float64) {
	for _, signal := range signals {
		if score := scoreCategory(signals, signal.Category); score > topScore {
			topCategory, topScore = signal.Category, score
		}
	}
	return topCategory, topScore
}

// scoreCategory returns 1 - (1 - w1)(1 - w2)... over the weights of category, to two decimals.
func scoreCategory(signals []Signal, category Category) float64 {
	complement := 1.0
	for _, signal := range signals {
		if signal.Category == category {
			complement *= 1 - signal.Weight
		}
	}
	return math.Round((1-complement)*100) / 100
}
