package auth

import (
	"net/mail"
	"net/netip"
	"regexp"
	"strings"
	"unicode"

	"fivestack/backend/internal/api"
)

const (
	maxEmailLength = 254
	// An IPv6 subscriber usually controls a whole /64 network.
	ipv6SubscriberBits = 64
)

var (
	codePattern = regexp.MustCompile(`^[0-9]{6}$`)

	errInvalidEmail = api.NewError(api.ErrorCodeInvalidEmail, "email must have the form name@example.com")
)

// NormalizeEmail returns an address in the form in which it is stored.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(api.TrimInvisible(input))
	if len(email) > maxEmailLength {
		return "", api.NewLimitError(api.ErrorCodeInvalidEmail, "email exceeds %d bytes", maxEmailLength)
	}
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || strings.ContainsFunc(email, api.IsInvisible) {
		return "", errInvalidEmail
	}
	_, domain, _ := strings.Cut(email, "@")
	if !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", errInvalidEmail
	}
	return email, nil
}

func normalizeCode(input string) (string, error) {
	code := strings.Join(strings.FieldsFunc(input, func(character rune) bool {
		return api.IsInvisible(character) || unicode.Is(unicode.Dash, character)
	}), "")
	if !codePattern.MatchString(code) {
		return "", api.NewError(api.ErrorCodeCodeIncorrect, "code must have six digits")
	}
	return code, nil
}

// GetIPSubject returns the rate limit subject of a client address.
func GetIPSubject(address netip.Addr) string {
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return address.String()
}
