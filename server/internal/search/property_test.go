package search_test

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/brazil"
	"temquadra/server/internal/database"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

var (
	sportGenerator = rapid.SampledFrom([]openapi.Sport{"society", "padel"})
	hoursGenerator = rapid.SampledFrom([]venue.OpeningHours{
		apitest.NewDailyHours("06:00", "01:00"),
		apitest.NewDailyHours("00:00", "00:00"),
		apitest.NewDailyHours("17:30", "23:00"),
		{time.Tuesday: {
			{Open: apitest.ParseTime("08:00"), Close: apitest.ParseTime("19:00")},
			{Open: apitest.ParseTime("20:00"), Close: apitest.ParseTime("02:00")},
		}},
	})
	priceGenerator = rapid.SampledFrom([]int{8000, 10000, 12995, 15000})
)

// filters are the parameters of one search. Their zero values do not filter.
type filters struct {
	radiusKm, minPriceCents, maxPriceCents, hourCount int
	sport, startTime, sort                            string
	date                                              *timerange.Date
}

func drawFilters(t *rapid.T) filters {
	drawn := filters{
		radiusKm:      rapid.SampledFrom([]int{10, 3}).Draw(t, "radiusKm"),
		minPriceCents: rapid.SampledFrom([]int{0, 0, 10000}).Draw(t, "minPriceCents"),
		maxPriceCents: rapid.SampledFrom([]int{1000000, 10000, 13000}).Draw(t, "maxPriceCents"),
		hourCount:     rapid.IntRange(1, 3).Draw(t, "hourCount"),
		sport:         rapid.SampledFrom([]string{"", "society", "padel"}).Draw(t, "sport"),
		sort:          rapid.SampledFrom([]string{"distance", "price"}).Draw(t, "sort"),
	}
	if day := rapid.IntRange(0, 2).Draw(t, "day"); day > 0 {
		drawn.date = new(apitest.MarchDate(day))
		drawn.startTime = rapid.SampledFrom([]string{"", "18:00", "18:30", "20:00", "23:00", "00:00", "10:00"}).Draw(t, "startTime")
	}
	return drawn
}

func (f filters) formatParameters() string {
	parameters := fmt.Sprintf("radiusKm=%d&minPriceCents=%d&maxPriceCents=%d&hourCount=%d&sort=%s",
		f.radiusKm, f.minPriceCents, f.maxPriceCents, f.hourCount, f.sort)
	if f.sport != "" {
		parameters += "&sport=" + f.sport
	}
	if f.date != nil {
		parameters += "&date=" + f.date.String()
	}
	if f.startTime != "" {
		parameters += "&startTime=" + f.startTime
	}
	return parameters
}

func (f filters) acceptsPrice(priceCents int) bool {
	return priceCents >= f.minPriceCents && priceCents <= f.maxPriceCents
}

func (f filters) matchesStartTime(hours openapi.FreeHours) bool {
	return f.startTime == "" || hours.Start.Format("15:04") == f.startTime
}

// drawCourts creates a venue whose courts are partly taken by a block, a weekly plan or a hold.
func drawCourts(t *rapid.T, f fixture, name string, distanceKm float64) []openapi.Court {
	inputs := rapid.SliceOfN(rapid.Custom(func(t *rapid.T) openapi.CourtInput {
		input := newCourtInput(sportGenerator.Draw(t, "sport"), priceGenerator.Draw(t, "basePriceCents"))
		input.OpeningHours = hoursGenerator.Draw(t, "openingHours")
		input.PriceRules = []venue.PriceRule{apitest.NewWeekdayRule("18:30", "22:00", priceGenerator.Draw(t, "peakPriceCents"))}
		return input
	}), 1, 2).Draw(t, "courts")
	courts := f.addVenue(name, distanceKm, inputs...)
	timeZone := brazil.GetTimeZone(rapid.SampledFrom([]string{"SP", "AM"}).Draw(t, "state"))
	require.NoError(t, f.App.DB.Model(&venue.Venue{ID: courts[0].VenueID}).Update("time_zone", timeZone).Error)

	for _, court := range courts {
		date := apitest.MarchDate(rapid.IntRange(1, 2).Draw(t, "takenDay"))
		startMinute := 30 * rapid.SampledFrom([]int{22, 35, 36, 40, 41, 46, 48}).Draw(t, "takenHalfHour")
		durationMinutes := 30 * rapid.IntRange(1, 20).Draw(t, "takenHalfHourCount")
		expiresAt := rapid.SampledFrom([]*time.Time{nil, new(apitest.March(1, "09:00")), new(apitest.March(1, "10:15"))}).Draw(t, "expiresAt")
		weekly := schedule.WeeklyReservation{
			SourceID: database.NewID(), CourtID: court.ID, Kind: schedule.KindPlan, FirstDate: date.AddDays(-7),
			StartMinute: startMinute, DurationMinutes: durationMinutes, SkippedDates: []timerange.Date{}, ExpiresAt: expiresAt,
		}
		if rapid.Bool().Draw(t, "isWeekly") {
			require.NoError(t, f.App.DB.Create(&weekly).Error)
		} else {
			period := weekly.GetPeriod(date, brazil.GetLocation(timeZone))
			f.owner.RequestBlock(court, period.Start, period.End).RequireSuccess()
		}
	}
	return courts
}

// listFreeHours derives from the slots route every range of a court that a player could select.
func listFreeHours(f fixture, court openapi.Court, date timerange.Date, hourCount int) (ranges []openapi.FreeHours) {
	slots := f.player.ListSlots(court, date)
	for index, first := range slots {
		hours := openapi.FreeHours{CourtID: court.ID, Date: date, Start: first.Start, End: first.Start}
		for _, slot := range slots[index:min(index+hourCount, len(slots))] {
			if slot.State == openapi.SlotStateFree && slot.Start.Equal(hours.End) {
				hours.End, hours.TotalCents = slot.End, hours.TotalCents+slot.PriceCents
			}
		}
		if hours.End.Sub(hours.Start) == time.Duration(hourCount)*time.Hour {
			ranges = append(ranges, hours)
		}
	}
	return ranges
}

// resultSummary is the part of a result that the slots route determines. Its free hours are formatted by formatFreeHours.
type resultSummary struct {
	Name          string
	PriceCents    int
	NextFreeHours []string
}

func formatFreeHours(ranges []openapi.FreeHours) (texts []string) {
	for _, hours := range ranges {
		texts = append(texts, fmt.Sprint(hours.CourtID, hours.Date, hours.Start.Format(time.RFC3339), hours.End.Format(time.RFC3339), hours.TotalCents))
	}
	return texts
}

func deriveResult(f fixture, search filters, name string, courts []openapi.Court) (result resultSummary, isMatch bool) {
	var pricesCents []int
	cheapestByStart := map[int64]openapi.FreeHours{}
	addHours := func(hours openapi.FreeHours) {
		if other, exists := cheapestByStart[hours.Start.Unix()]; !exists || hours.TotalCents < other.TotalCents {
			cheapestByStart[hours.Start.Unix()] = hours
		}
	}
	for _, court := range courts {
		switch {
		case search.sport != "" && string(court.Sports[0]) != search.sport:
		case search.date == nil:
			pricesCents = append(pricesCents, court.MinPriceCents)
			for day := 1; day <= 2; day++ {
				for _, hours := range listFreeHours(f, court, apitest.MarchDate(day), search.hourCount) {
					if hours.Start.Sub(f.Clock.Now()) <= 24*time.Hour {
						addHours(hours)
					}
				}
			}
		default:
			for _, hours := range listFreeHours(f, court, *search.date, search.hourCount) {
				if priceCents := hours.TotalCents / search.hourCount; search.acceptsPrice(priceCents) {
					addHours(hours)
					if search.matchesStartTime(hours) {
						pricesCents = append(pricesCents, priceCents)
					}
				}
			}
		}
	}
	if len(pricesCents) == 0 || !search.acceptsPrice(slices.Min(pricesCents)) {
		return result, false
	}

	ranges := slices.SortedFunc(maps.Values(cheapestByStart), func(a, b openapi.FreeHours) int { return a.Start.Compare(b.Start) })
	ranges = ranges[max(0, slices.IndexFunc(ranges, search.matchesStartTime)):]
	return resultSummary{name, slices.Min(pricesCents), formatFreeHours(ranges[:min(3, len(ranges))])}, true
}

func TestSearchWithAnyFilterAgreesWithTheSlotsRoute(t *testing.T) {
	f := startFixture(t)
	rapid.Check(t, func(t *rapid.T) {
		require.NoError(t, f.App.DB.Model(&venue.Venue{}).Where("status = ?", venue.StatusLive).Update("status", venue.StatusPaused).Error)
		search := drawFilters(t)
		var expectedResults []resultSummary
		for _, distanceKm := range []int{1, 2, 4} {
			name := fmt.Sprint("Arena ", distanceKm)
			result, isMatch := deriveResult(f, search, name, drawCourts(t, f, name, float64(distanceKm)))
			if isMatch && distanceKm <= search.radiusKm {
				expectedResults = append(expectedResults, result)
			}
		}
		if search.sort == "price" {
			slices.SortStableFunc(expectedResults, func(a, b resultSummary) int { return cmp.Compare(a.PriceCents, b.PriceCents) })
		}

		page := f.searchVenues(search.formatParameters())

		var actualResults []resultSummary
		for _, item := range page.Items {
			actualResults = append(actualResults, resultSummary{item.Name, item.MinPriceCents, formatFreeHours(item.NextFreeHours)})
		}
		require.Equal(t, expectedResults, actualResults)
		require.Equal(t, len(expectedResults), page.TotalCount)
	})
}
