package apitest

import (
	"crypto/rand"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/seed"
	"temquadra/server/internal/brazil"
	"temquadra/server/internal/database"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

// MarchDate returns a day of March 2027, whose 2nd is a Tuesday. A day past 31 runs into April.
func MarchDate(day int) timerange.Date {
	return timerange.DateOf(time.Date(2027, time.March, day, 0, 0, 0, 0, time.UTC))
}

// March returns timeOfDay, written HH:mm, on MarchDate(day) in São Paulo.
func March(day int, timeOfDay string) time.Time {
	return MarchDate(day).At(int(ParseTime(timeOfDay)), brazil.GetLocation(brazil.DefaultTimeZone))
}

// ParseTime reads a literal HH:mm.
func ParseTime(text string) timerange.TimeOfDay {
	timeOfDay, err := timerange.ParseTimeOfDay(text)
	if err != nil {
		panic(err)
	}
	return timeOfDay
}

// NewDailyHours returns the same opening interval for every weekday.
func NewDailyHours(openTime, closeTime string) venue.OpeningHours {
	hours := venue.OpeningHours{}
	for weekday := time.Sunday; weekday <= time.Saturday; weekday++ {
		hours[weekday] = []venue.OpeningInterval{{Open: ParseTime(openTime), Close: ParseTime(closeTime)}}
	}
	return hours
}

// NewWeekdayRule returns a price rule for Monday to Friday.
func NewWeekdayRule(from, to string, priceCents int) venue.PriceRule {
	return venue.PriceRule{Weekdays: []time.Weekday{1, 2, 3, 4, 5}, From: ParseTime(from), To: ParseTime(to), PriceCents: priceCents}
}

// NewCourtInput returns the standard court: open 06:00–01:00 at 10000, and 15000 on weekdays from 18:00 to 22:00.
func NewCourtInput() openapi.CourtInput {
	return openapi.CourtInput{
		Name:           "Society 1",
		Sports:         []openapi.Sport{openapi.SportSociety},
		Surface:        "synthetic_grass",
		OpeningHours:   NewDailyHours("06:00", "01:00"),
		BasePriceCents: 10000,
		PriceRules:     []venue.PriceRule{NewWeekdayRule("18:00", "22:00", 15000)},
	}
}

// CreatePlayer returns the client of a new user with a complete profile.
func (e *Environment) CreatePlayer() Client {
	e.T.Helper()
	return e.SignInAs(fmt.Sprintf("%s@example.com", rand.Text()))
}

// SignInAs returns the client of the user with email, who is created as a player if unknown.
func (e *Environment) SignInAs(email string) Client {
	e.T.Helper()
	user, err := seed.FindOrCreatePlayer(e.App.DB, email)
	require.NoError(e.T, err)
	token, err := e.App.Services.Accounts.CreateSession(e.App.DB, user.ID)
	require.NoError(e.T, err)
	client := e.NewClient(token)
	client.User = user
	return client
}

// CreatePlayers returns the clients of playerCount new players.
func (e *Environment) CreatePlayers(playerCount int) []Client {
	e.T.Helper()
	players := make([]Client, playerCount)
	for index := range players {
		players[index] = e.CreatePlayer()
	}
	return players
}

// CreateOwner returns the client of a new owner with a verified payout account.
func (e *Environment) CreateOwner() Client {
	e.T.Helper()
	owner := e.CreatePlayer()
	require.NoError(e.T, seed.MakeOwner(e.App.DB, e.Partner, owner.User.ID, owner.User.Name))
	return owner
}

// CreateVenue stores a live venue of owner in São Paulo that allows deposits and plans, as changed by edits.
func (e *Environment) CreateVenue(owner Client, edits ...func(*venue.Venue)) venue.Venue {
	e.T.Helper()
	newVenue := venue.Venue{
		ID: database.NewID(), OwnerID: owner.User.ID, Name: "Arena Teste",
		Address: "Rua Harmonia, 820", District: "Vila Madalena", City: "São Paulo", State: "SP",
		Lat: -23.5545, Lng: -46.6903, TimeZone: brazil.DefaultTimeZone, IsPinConfirmed: true,
		PhotoIDs: []uuid.UUID{}, Amenities: []string{},
		AllowsDeposit: true, AllowsMonthly: true, Status: venue.StatusLive,
	}
	for _, edit := range edits {
		edit(&newVenue)
	}
	require.NoError(e.T, e.App.DB.Create(&newVenue).Error)
	return newVenue
}

// CreateCourt returns a new owner and the standard court in a new venue, as changed by venueEdits.
func (e *Environment) CreateCourt(venueEdits ...func(*venue.Venue)) (owner Client, court openapi.Court) {
	e.T.Helper()
	owner = e.CreateOwner()
	newVenue := e.CreateVenue(owner, venueEdits...)
	return owner, Decode[openapi.Court](owner.Post("/venues/"+newVenue.ID.String()+"/courts", NewCourtInput()))
}
