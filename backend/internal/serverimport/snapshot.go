package serverimport

import (
	"cmp"
	"encoding/json"
	"fmt"
	"math/big"
	"strings"
)

const (
	sourceCategoryType = 4
	// maxBitsetDigits leaves room for twice the 64 bits in use.
	maxBitsetDigits = 39
)

// snapshot is the serialized_source_guild of a template, in API versions 6 to 10.
type snapshot struct {
	Name     string          `json:"name"`
	Roles    []sourceRole    `json:"roles"`
	Channels []sourceChannel `json:"channels"`
}

type sourceRole struct {
	ID          scalar  `json:"id"`
	Name        string  `json:"name"`
	Color       int     `json:"color"`
	Permissions *bitset `json:"permissions"`
	// Version 6 truncates each bitset to 31 bits, and has the full one in a field that ends in _new.
	PermissionsNew *bitset `json:"permissions_new"`
}

type sourceChannel struct {
	ID          scalar            `json:"id"`
	ParentID    scalar            `json:"parent_id"`
	Type        int               `json:"type"`
	Name        string            `json:"name"`
	Topic       string            `json:"topic"`
	Position    int               `json:"position"`
	SlowModeSec int               `json:"rate_limit_per_user"`
	Overwrites  []sourceOverwrite `json:"permission_overwrites"`
}

type sourceOverwrite struct {
	ID       scalar  `json:"id"`
	Type     scalar  `json:"type"`
	Allow    *bitset `json:"allow"`
	Deny     *bitset `json:"deny"`
	AllowNew *bitset `json:"allow_new"`
	DenyNew  *bitset `json:"deny_new"`
}

func (o sourceOverwrite) isForMember() bool {
	return o.Type == "1" || o.Type == "member"
}

// scalar is the text of a JSON number or string. It is empty for null.
type scalar string

func (s *scalar) UnmarshalJSON(encoded []byte) error {
	if text := string(encoded); text != "null" {
		*s = scalar(strings.Trim(text, `"`))
	}
	return nil
}

// compare orders decimal numbers.
func (s scalar) compare(other scalar) int {
	return cmp.Or(cmp.Compare(len(s), len(other)), cmp.Compare(s, other))
}

// bitset holds the indexes of the bits that are set in a decimal JSON number or string.
type bitset []int

func (b *bitset) UnmarshalJSON(encoded []byte) error {
	digits := strings.Trim(string(encoded), `"`)
	if len(digits) > maxBitsetDigits {
		return fmt.Errorf("permission bitset exceeds %d digits", maxBitsetDigits)
	}
	value, isValid := new(big.Int).SetString(digits, 10)
	if !isValid || value.Sign() < 0 {
		return fmt.Errorf("permission bitset %q is not a non-negative integer", digits)
	}
	for index := range value.BitLen() {
		if value.Bit(index) == 1 {
			*b = append(*b, index)
		}
	}
	return nil
}

func decodeSnapshot(body []byte) (snapshot, error) {
	var template struct {
		Name     string    `json:"name"`
		Snapshot *snapshot `json:"serialized_source_guild"`
	}
	if err := json.Unmarshal(body, &template); err != nil {
		return snapshot{}, newMalformedError("%v", err)
	}
	if template.Snapshot == nil {
		return snapshot{}, newMalformedError("serialized_source_guild is missing")
	}
	template.Snapshot.Name = cmp.Or(template.Snapshot.Name, template.Name)
	return *template.Snapshot, nil
}
