package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

const labelledRows = "text,label\nshit,1\nidiot,1\nyou are bad,1\ndamn,0\nhello,0\ngg,0\nez,2\nwp,0\nkys,1\n"

func evaluateFile(t *testing.T, content string, flags ...string) (string, error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "samples.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	var output strings.Builder
	err := runCommand(append(flags, path), &output)
	return output.String(), err
}

func requireReport(t *testing.T, content string, flags ...string) string {
	t.Helper()
	report, err := evaluateFile(t, content, flags...)
	require.NoError(t, err)
	return report
}

func TestReportStatesCountsAndMetrics(t *testing.T) {
	assert.Equal(t, `positive rows: 4 (1 flagged)
negative rows: 4 (0 flagged)
rows with another label: 1
precision: 1.0000
recall: 0.2500
F1: 0.4000
false positive rate: 0.0000
`, requireReport(t, labelledRows, "-mode", "standard"))
}

func TestFlagsSelectRowsLabelsAndPrediction(t *testing.T) {
	for flags, expected := range map[string]string{
		"-mode strict":  "false positive rate: 0.2500",
		"-mode hold":    "positive rows: 4 (1 flagged)",
		"-rows even":    "positive rows: 3 (2 flagged)",
		"-rows odd":     "positive rows: 1 (1 flagged)",
		"-negative 0,2": "negative rows: 5 (1 flagged)",
		"-positive 9":   "recall: undefined",
	} {
		assert.Contains(t, requireReport(t, labelledRows, strings.Fields(flags)...), expected, flags)
	}
}

func TestSeparatorIsReadAsASpace(t *testing.T) {
	assert.Contains(t, requireReport(t, "text,label\nshut [SEPA] up,1\n"), "recall: 1.0000")
}

func TestSpreadsheetExportsGiveTheSameReport(t *testing.T) {
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(labelledRows)
	require.NoError(t, err)

	for name, content := range map[string]string{
		"byte order mark": "\ufeff" + labelledRows,
		"UTF-16":          utf16,
		"CRLF":            strings.ReplaceAll(labelledRows, "\n", "\r\n"),
		"header spelling": strings.Replace(labelledRows, "text,label", "Text, Label", 1),
		"blank rows":      strings.ReplaceAll(labelledRows, "\n", "\n,\n"),
	} {
		assert.Equal(t, requireReport(t, labelledRows), requireReport(t, content), name)
	}
}

func TestInvalidFilesNameTheCause(t *testing.T) {
	for content, expected := range map[string]string{
		"":                        "read the header",
		"text;label\na;1\n":       "comma-separated columns text and label",
		"text,label\na,1,2\n":     "line 2",
		"text,label\nco\xf1o,1\n": "line 2 is not valid UTF-8",
		"text,label\na,E\n":       "no row has a label",
	} {
		_, err := evaluateFile(t, content)
		require.ErrorContains(t, err, expected)
	}
}

func TestInvalidFlagsNameTheCause(t *testing.T) {
	for flags, expected := range map[string]string{
		"-mode off":   "-mode must be",
		"-rows third": "-rows must be",
		"-negative 1": "both -positive and -negative",
		"other.csv":   "usage",
	} {
		_, err := evaluateFile(t, labelledRows, strings.Fields(flags)...)
		require.ErrorContains(t, err, expected)
	}
}
