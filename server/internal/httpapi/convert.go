package httpapi

// convertAll maps a slice, and never returns nil, which JSON would show as null.
func convertAll[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// convertStrings converts between slices of string types, such as a domain enum and its API twin.
func convertStrings[To, From ~string](items []From) []To {
	return convertAll(items, func(item From) To { return To(item) })
}

// omitZero returns nil for the zero value, which leaves an optional field out.
func omitZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}

// getValue returns the value of an optional field, or the zero value when it is absent.
func getValue[Value any](optional *Value) (value Value) {
	if optional != nil {
		value = *optional
	}
	return value
}
