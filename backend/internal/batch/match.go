package batch

// MatchRows returns the row of each key, in the order of keys, and nil for a key without a row.
func MatchRows[Key comparable, Row any](keys []Key, rows []Row, getKey func(*Row) Key) []*Row {
	rowsByKey := make(map[Key]*Row, len(rows))
	for index := range rows {
		rowsByKey[getKey(&rows[index])] = &rows[index]
	}
	matched := make([]*Row, len(keys))
	for index, key := range keys {
		matched[index] = rowsByKey[key]
	}
	return matched
}
