package fakepartner

import (
	"bufio"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"time"
)

const journalFileName = "journal.jsonl"

// change creates or replaces one entity. A journal line is the array of a transaction's changes.
type change struct {
	Order     *order          `json:",omitzero"`
	Link      *paymentLink    `json:",omitzero"`
	Card      *card           `json:",omitzero"`
	Recipient *recipient      `json:",omitzero"`
	Response  *storedResponse `json:",omitzero"`
}

// store indexes the state in memory and appends its changes to a journal, which openStore replays.
// Its maps hold values, so an entity changes only through save.
type store struct {
	orders            map[string]order
	orderIDsByCode    map[string][]string
	orderIDByChargeID map[string]string
	links             map[string]paymentLink
	linkIDByOrderCode map[string]string
	cards             map[string]card
	recipients        map[string]recipient
	recipientIDByCode map[string]string
	responses         map[string]storedResponse
	// weeklyCents is each recipient's captures minus refunds, by the start of their week.
	weeklyCents map[string]map[time.Time]int

	journal     *os.File
	uncommitted []change
}

func openStore(stateDirectory string) (*store, error) {
	s := &store{
		orders:            map[string]order{},
		orderIDsByCode:    map[string][]string{},
		orderIDByChargeID: map[string]string{},
		links:             map[string]paymentLink{},
		linkIDByOrderCode: map[string]string{},
		cards:             map[string]card{},
		recipients:        map[string]recipient{},
		recipientIDByCode: map[string]string{},
		responses:         map[string]storedResponse{},
		weeklyCents:       map[string]map[time.Time]int{},
	}
	if stateDirectory == "" {
		return s, nil
	}
	if err := os.MkdirAll(stateDirectory, 0o700); err != nil {
		return nil, err
	}
	journal, err := os.OpenFile(filepath.Join(stateDirectory, journalFileName), os.O_RDWR|os.O_CREATE|os.O_APPEND, 0o600)
	if err != nil {
		return nil, err
	}
	s.journal = journal
	if err := s.replayJournal(); err != nil {
		return nil, errors.Join(err, journal.Close())
	}
	return s, nil
}

func (s *store) replayJournal() error {
	reader := bufio.NewReader(s.journal)
	var offset int64
	for {
		line, err := reader.ReadBytes('\n')
		if errors.Is(err, io.EOF) {
			// A killed process can leave an unterminated last line.
			return s.journal.Truncate(offset)
		}
		if err != nil {
			return err
		}
		var changes []change
		if err := json.Unmarshal(line, &changes); err != nil {
			return fmt.Errorf("decode %s at byte %d: %w", journalFileName, offset, err)
		}
		for _, change := range changes {
			s.applyChange(change)
		}
		offset += int64(len(line))
	}
}

func (s *store) save(change change) {
	s.applyChange(change)
	s.uncommitted = append(s.uncommitted, change)
}

func (s *store) commit() error {
	changes := s.uncommitted
	s.uncommitted = nil
	if s.journal == nil || len(changes) == 0 {
		return nil
	}
	return json.NewEncoder(s.journal).Encode(changes)
}

func (s *store) close() error {
	journal := s.journal
	s.journal = nil
	if journal == nil {
		return nil
	}
	return journal.Close()
}

func (s *store) applyChange(change change) {
	switch {
	case change.Order != nil:
		s.indexOrder(*change.Order)
	case change.Link != nil:
		s.links[change.Link.ID] = *change.Link
		s.linkIDByOrderCode[change.Link.OrderCode] = change.Link.ID
	case change.Card != nil:
		s.cards[change.Card.ID] = *change.Card
	case change.Recipient != nil:
		s.recipients[change.Recipient.ID] = *change.Recipient
		s.recipientIDByCode[change.Recipient.Code] = change.Recipient.ID
	case change.Response != nil:
		s.responses[change.Response.Key] = *change.Response
	}
}

func (s *store) indexOrder(current order) {
	if previous, ok := s.orders[current.ID]; ok {
		s.addWeeklyCents(previous, -1)
	} else {
		s.orderIDsByCode[current.Code] = append(s.orderIDsByCode[current.Code], current.ID)
		s.orderIDByChargeID[current.ChargeID] = current.ID
	}
	s.orders[current.ID] = current
	s.addWeeklyCents(current, 1)
}

func (s *store) addWeeklyCents(order order, sign int) {
	if order.Status != statusPaid {
		return
	}
	weeks := s.weeklyCents[order.RecipientID]
	if weeks == nil {
		weeks = map[time.Time]int{}
		s.weeklyCents[order.RecipientID] = weeks
	}
	weeks[getWeekStart(order.Capture.At)] += sign * order.Capture.Cents
	for _, refund := range order.Refunds {
		weeks[getWeekStart(refund.At)] -= sign * refund.Cents
	}
}

// listOrders returns the orders that have code, oldest first.
func (s *store) listOrders(code string) []order {
	var orders []order
	for _, id := range s.orderIDsByCode[code] {
		orders = append(orders, s.orders[id])
	}
	return orders
}

func (s *store) findOrderByChargeID(chargeID string) (order, bool) {
	order, ok := s.orders[s.orderIDByChargeID[chargeID]]
	return order, ok
}

func (s *store) findLinkByOrderCode(code string) (paymentLink, bool) {
	link, ok := s.links[s.linkIDByOrderCode[code]]
	return link, ok
}
