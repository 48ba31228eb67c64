package database

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/apperror"
)

// PageSize is the most rows that FindPage returns.
const PageSize = 20

// Page is a part of a list. NextCursor is empty on the last page.
type Page[Row any] struct {
	Rows       []Row
	NextCursor string
}

// FindPage returns one page of an ordered query. A cursor is the ID of the previous page's last row,
// and afterCursorCondition is SQL that selects the rows after it, with placeholders for
// conditionArguments and then one for that ID.
func FindPage[Row any](orderedQuery *gorm.DB, cursor, afterCursorCondition string, getID func(Row) uuid.UUID, conditionArguments ...any) (Page[Row], error) {
	var page Page[Row]
	if cursor != "" {
		lastID, err := uuid.Parse(cursor)
		if err != nil {
			return page, apperror.NewInvalidField("cursor", "invalid_request", "cursor is not a nextCursor of this route")
		}
		orderedQuery = orderedQuery.Where(afterCursorCondition, append(conditionArguments, lastID)...)
	}
	if err := orderedQuery.Limit(PageSize + 1).Find(&page.Rows).Error; err != nil {
		return page, err
	}
	if len(page.Rows) > PageSize {
		page.Rows = page.Rows[:PageSize]
		page.NextCursor = getID(page.Rows[PageSize-1]).String()
	}
	return page, nil
}
