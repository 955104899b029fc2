package main

import (
	"fmt"
	"strings"
)

type confusionMatrix struct {
	truePositives  int
	falsePositives int
	falseNegatives int
	trueNegatives  int
	skipped        int // Rows whose label is in neither class.
}

func (m *confusionMatrix) addResult(isPositive, isFlagged bool) {
	switch {
	case isPositive && isFlagged:
		m.truePositives++
	case isPositive:
		m.falseNegatives++
	case isFlagged:
		m.falsePositives++
	default:
		m.trueNegatives++
	}
}

func (m *confusionMatrix) formatReport() string {
	positives := m.truePositives + m.falseNegatives
	negatives := m.falsePositives + m.trueNegatives
	flagged := m.truePositives + m.falsePositives
	return strings.Join([]string{
		fmt.Sprintf("positive rows: %d (%d flagged)", positives, m.truePositives),
		fmt.Sprintf("negative rows: %d (%d flagged)", negatives, m.falsePositives),
		fmt.Sprintf("rows with another label: %d", m.skipped),
		"precision: " + formatRatio(m.truePositives, flagged),
		"recall: " + formatRatio(m.truePositives, positives),
		"F1: " + formatRatio(2*m.truePositives, positives+flagged),
		"false positive rate: " + formatRatio(m.falsePositives, negatives),
	}, "\n") + "\n"
}

func formatRatio(numerator, denominator int) string {
	if denominator == 0 {
		return "undefined"
	}
	return fmt.Sprintf("%.4f", float64(numerator)/float64(denominator))
}
