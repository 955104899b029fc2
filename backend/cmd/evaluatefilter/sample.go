package main

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

type sample struct {
	text  string
	label string // Lowercase, without surrounding spaces.
}

// readSamples reads comma-separated UTF-8, or UTF-16 with a byte order mark. It skips blank rows.
func readSamples(source io.Reader) ([]sample, error) {
	reader := csv.NewReader(transform.NewReader(source, unicode.BOMOverride(transform.Nop)))
	header, err := reader.Read()
	if err != nil {
		return nil, fmt.Errorf("read the header: %w", err)
	}
	for index, name := range header {
		header[index] = normalizeName(name)
	}
	textIndex, labelIndex := slices.Index(header, "text"), slices.Index(header, "label")
	if textIndex < 0 || labelIndex < 0 {
		return nil, fmt.Errorf("line 1 must name the comma-separated columns text and label, got %q", header)
	}

	var samples []sample
	for {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return samples, nil
		}
		if err != nil {
			return nil, err
		}
		if !utf8.ValidString(record[textIndex]) {
			line, _ := reader.FieldPos(textIndex)
			return nil, fmt.Errorf("line %d is not valid UTF-8; save the file as UTF-8", line)
		}
		if current := (sample{text: record[textIndex], label: normalizeName(record[labelIndex])}); current != (sample{}) {
			samples = append(samples, current)
		}
	}
}

func normalizeName(name string) string {
	return strings.ToLower(strings.TrimSpace(name))
}
