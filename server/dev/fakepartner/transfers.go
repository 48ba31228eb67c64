package fakepartner

import (
	"cmp"
	"maps"
	"net/http"
	"slices"
	"strconv"
	"time"
)

const (
	week = 7 * 24 * time.Hour
	// saoPauloOffset is constant: Brazil has no daylight saving time.
	saoPauloOffset = -3 * time.Hour
	// transferDuration is the time from a transfer's creation at 00:00 to its funding.
	transferDuration = 12 * time.Hour
)

type transfer struct {
	id          int64
	amountCents int
	createdAt   time.Time
}

// getWeekStart returns the preceding Monday 00:00 in São Paulo. Truncate counts from the zero time,
// which is a Monday.
func getWeekStart(instant time.Time) time.Time {
	return instant.UTC().Add(saoPauloOffset).Truncate(week).Add(-saoPauloOffset)
}

// deriveTransfers pays out each finished week's balance on the next Monday, and carries a negative
// balance forward. The result is newest first.
func (s *Server) deriveTransfers(recipientID string) []transfer {
	if s.store.recipients[recipientID].Status != recipientActive {
		return nil
	}
	weeklyCents := s.store.weeklyCents[recipientID]
	var transfers []transfer
	balanceCents := 0
	for _, weekStart := range slices.SortedFunc(maps.Keys(weeklyCents), time.Time.Compare) {
		balanceCents += weeklyCents[weekStart]
		if createdAt := weekStart.Add(week); balanceCents > 0 && !createdAt.After(s.now()) {
			transfers = append(transfers, transfer{id: createdAt.Unix(), amountCents: balanceCents, createdAt: createdAt})
			balanceCents = 0
		}
	}
	slices.Reverse(transfers)
	return transfers
}

// listTransfers uses the id of the previous page's last transfer as the cursor.
func (s *Server) listTransfers(request *http.Request, _ object) apiResponse {
	query := request.URL.Query()
	count, err := strconv.Atoi(cmp.Or(query.Get("count"), "10"))
	if err != nil || count < 1 {
		return newErrorResponse(http.StatusBadRequest, "The count is invalid.")
	}
	transfers := s.deriveTransfers(query.Get("recipient_id"))
	if query.Has("cursor") {
		lastID, err := strconv.ParseInt(query.Get("cursor"), 10, 64)
		if err != nil {
			return newErrorResponse(http.StatusBadRequest, "The cursor is invalid.")
		}
		transfers = slices.DeleteFunc(transfers, func(transfer transfer) bool { return transfer.id >= lastID })
	}

	header := http.Header{}
	if len(transfers) > count {
		transfers = transfers[:count]
		header.Set("X-Cursor-Nextpage", strconv.FormatInt(transfers[count-1].id, 10))
	}
	body := []object{}
	for _, transfer := range transfers {
		body = append(body, s.renderTransfer(transfer))
	}
	return apiResponse{statusCode: http.StatusOK, header: header, body: body}
}

func (s *Server) renderTransfer(transfer transfer) object {
	fundedAt := transfer.createdAt.Add(transferDuration)
	rendered := object{
		"id":                     transfer.id,
		"amount":                 transfer.amountCents,
		"fee":                    0,
		"status":                 "pending_transfer",
		"date_created":           formatTime(transfer.createdAt),
		"funding_estimated_date": formatTime(fundedAt),
		"funding_date":           nil,
	}
	if !fundedAt.After(s.now()) {
		rendered["status"] = "transferred"
		rendered["funding_date"] = formatTime(fundedAt)
	}
	return rendered
}
