package api

import (
	"math"
	"strconv"
)

const (
	// PageSize is the number of items in a full page.
	PageSize = 50
	// PageRowLimit is the LIMIT of a page query. The extra row shows that another page exists.
	PageRowLimit = PageSize + 1
)

// ParseCursor returns the exclusive upper bound on the sequences of the requested page.
func ParseCursor(cursor *string) (int64, error) {
	if cursor == nil {
		return math.MaxInt64, nil
	}
	sequence, err := strconv.ParseInt(*cursor, 10, 64)
	if err != nil {
		return 0, NewError(ErrorCodeInvalidRequest, "cursor is not the nextCursor of a page")
	}
	return sequence, nil
}

// CutPage splits the result of a page query into the rows of the page and the next cursor.
func CutPage[Row any](rows []Row, getSequence func(Row) int64) ([]Row, *string) {
	if len(rows) <= PageSize {
		return rows, nil
	}
	return rows[:PageSize], new(strconv.FormatInt(getSequence(rows[PageSize-1]), 10))
}
