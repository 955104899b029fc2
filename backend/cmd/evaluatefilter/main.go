// Command evaluatefilter measures the profanity filter or the content classifier on a labelled CSV
// file with the columns "text" and "label".
//
//	evaluatefilter -mode strict -positive E -negative O,A -rows odd chat.csv
package main

import (
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"slices"
	"strings"

	"fivestack/backend/internal/contentfilter"
)

const modeHold = "hold"

type options struct {
	path           string
	mode           string
	rows           string
	separator      string
	locales        []string
	positiveLabels []string
	negativeLabels []string
}

func main() {
	err := runCommand(os.Args[1:], os.Stdout)
	if err != nil && !errors.Is(err, flag.ErrHelp) {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(args []string, output io.Writer) error {
	options, err := parseOptions(args, output)
	if err != nil {
		return err
	}
	file, err := os.Open(options.path)
	if err != nil {
		return err
	}
	defer file.Close()
	samples, err := readSamples(file)
	if err != nil {
		return fmt.Errorf("read %s: %w", options.path, err)
	}
	matrix, err := evaluateSamples(samples, options)
	if err != nil {
		return fmt.Errorf("evaluate %s: %w", options.path, err)
	}
	_, err = io.WriteString(output, matrix.formatReport())
	return err
}

func parseOptions(args []string, usageOutput io.Writer) (options, error) {
	var parsed options
	flags := flag.NewFlagSet("evaluatefilter", flag.ContinueOnError)
	flags.SetOutput(usageOutput)
	flags.StringVar(&parsed.mode, "mode", "strict", "the prediction: standard or strict (masked at that level), or hold")
	flags.StringVar(&parsed.rows, "rows", "all", "all, even or odd; the first row after the header has index 0")
	flags.StringVar(&parsed.separator, "separator", "[SEPA]", "a marker between merged messages, read as a space")
	locales := flags.String("locales", "", "comma-separated locales that apply in addition to English")
	positive := flags.String("positive", "1", "comma-separated labels of the positive class")
	negative := flags.String("negative", "0", "comma-separated labels of the negative class")
	if err := flags.Parse(args); err != nil {
		return options{}, err
	}
	parsed.path = flags.Arg(0)
	parsed.locales = splitList(*locales)
	parsed.positiveLabels = splitList(strings.ToLower(*positive))
	parsed.negativeLabels = splitList(strings.ToLower(*negative))

	switch {
	case flags.NArg() != 1:
		return options{}, errors.New("usage: evaluatefilter [flags] FILE.csv (-help lists the flags)")
	case !slices.Contains([]string{"standard", "strict", modeHold}, parsed.mode):
		return options{}, fmt.Errorf("-mode must be standard, strict or hold, got %q", parsed.mode)
	case !slices.Contains([]string{"all", "even", "odd"}, parsed.rows):
		return options{}, fmt.Errorf("-rows must be all, even or odd, got %q", parsed.rows)
	}
	for _, label := range parsed.positiveLabels {
		if slices.Contains(parsed.negativeLabels, label) {
			return options{}, fmt.Errorf("label %q is in both -positive and -negative", label)
		}
	}
	return parsed, nil
}

func splitList(list string) []string {
	return strings.Fields(strings.ReplaceAll(list, ",", " "))
}

func evaluateSamples(samples []sample, options options) (confusionMatrix, error) {
	var matrix confusionMatrix
	for index, sample := range samples {
		if options.rows == "even" && index%2 == 1 || options.rows == "odd" && index%2 == 0 {
			continue
		}
		isPositive := slices.Contains(options.positiveLabels, sample.label)
		if isPositive || slices.Contains(options.negativeLabels, sample.label) {
			matrix.addResult(isPositive, isFlagged(sample.text, options))
		} else {
			matrix.skipped++
		}
	}
	if matrix == (confusionMatrix{skipped: matrix.skipped}) {
		return matrix, fmt.Errorf("no row has a label of -positive %v or -negative %v",
			options.positiveLabels, options.negativeLabels)
	}
	return matrix, nil
}

func isFlagged(text string, options options) bool {
	if options.separator != "" {
		text = strings.ReplaceAll(text, options.separator, " ")
	}
	if options.mode == modeHold {
		return contentfilter.Classify(text, options.locales...).IsHeld()
	}
	return contentfilter.Mask(text, contentfilter.Level(options.mode), options.locales...) != text
}
