package search

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func FuzzParsedCursorSurvivesFormatting(f *testing.F) {
	for _, cursor := range []string{firstSortKey.formatCursor(), "AAAA", "!", ""} {
		f.Add(cursor)
	}
	f.Fuzz(func(t *testing.T, cursor string) {
		key, err := parseCursor(cursor)
		if err != nil {
			return
		}
		reparsedKey, err := parseCursor(key.formatCursor())
		require.NoError(t, err)
		assert.Equal(t, key, reparsedKey)
	})
}
