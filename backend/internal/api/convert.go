package api

// ConvertAll converts each row. It never returns nil, which JSON would encode as null.
func ConvertAll[Row, Item any](rows []Row, convert func(Row) Item) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = convert(row)
	}
	return items
}

// OmitZero returns nil for the zero value, for an optional property.
func OmitZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}
