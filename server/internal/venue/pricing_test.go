package venue_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

var peakRule = apitest.NewWeekdayRule("18:00", "22:00", 15000)

func newCourtDetails(rules ...venue.PriceRule) venue.CourtDetails {
	return venue.CourtDetails{Name: "Society 1", OpeningHours: apitest.NewDailyHours("06:00", "01:00"), BasePriceCents: 10000, PriceRules: rules}
}

func TestHourlyPrices(t *testing.T) {
	lateRule := apitest.NewWeekdayRule("22:00", "02:00", 8000)
	for name, testCase := range map[string]struct {
		rules          []venue.PriceRule
		weekday        time.Weekday
		expectedPrices map[string]int
	}{
		"from is inclusive and to is exclusive": {
			[]venue.PriceRule{peakRule}, time.Tuesday, map[string]int{"17:00": 10000, "18:00": 15000, "21:00": 15000, "22:00": 10000, "23:00": 10000},
		},
		"other weekdays have the base price": {[]venue.PriceRule{peakRule}, time.Saturday, map[string]int{"18:00": 10000}},
		"a rule matches on the start time": {
			[]venue.PriceRule{apitest.NewWeekdayRule("18:30", "22:00", 15000)}, time.Tuesday, map[string]int{"18:00": 10000, "19:00": 15000},
		},
		"the first match wins": {
			[]venue.PriceRule{apitest.NewWeekdayRule("19:00", "20:00", 20000), peakRule}, time.Tuesday, map[string]int{"18:00": 15000, "19:00": 20000},
		},
		"an hour after midnight belongs to the day that opened": {
			[]venue.PriceRule{lateRule}, time.Friday, map[string]int{"23:00": 8000, "00:00": 8000, "06:00": 10000},
		},
		"Sunday's hour after midnight ignores Monday's rule": {[]venue.PriceRule{lateRule}, time.Sunday, map[string]int{"00:00": 10000}},
		"equal times cover the day": {
			[]venue.PriceRule{apitest.NewWeekdayRule("00:00", "00:00", 9000)}, time.Monday, map[string]int{"06:00": 9000, "00:00": 9000},
		},
	} {
		t.Run(name, func(t *testing.T) {
			pricesByTime := map[string]int{}
			for _, hour := range newCourtDetails(testCase.rules...).ListOpenHours(testCase.weekday) {
				pricesByTime[timerange.TimeOfDayAt(hour.StartMinute).String()] = hour.PriceCents
			}

			assert.Subset(t, pricesByTime, testCase.expectedPrices)
		})
	}
}

func TestPriceRangeIgnoresARuleOutsideOpeningHours(t *testing.T) {
	var court venue.Court

	require.NoError(t, court.SetDetails(newCourtDetails(peakRule, apitest.NewWeekdayRule("02:00", "05:00", 100))))

	assert.Equal(t, []int{10000, 15000}, []int{court.MinPriceCents, court.MaxPriceCents})
}

func TestPriceBandsMergeHoursOfEqualPrice(t *testing.T) {
	assert.Equal(t, []venue.PriceBand{
		{From: apitest.ParseTime("06:00"), To: apitest.ParseTime("18:00"), PriceCents: 10000},
		{From: apitest.ParseTime("18:00"), To: apitest.ParseTime("22:00"), PriceCents: 15000},
		{From: apitest.ParseTime("22:00"), To: apitest.ParseTime("01:00"), PriceCents: 10000},
	}, newCourtDetails(peakRule).ListPriceBands(time.Tuesday))
}

func TestPreviewNamesTheRuleOfEachHour(t *testing.T) {
	env := apitest.Start(t)
	input := openapi.PricePreviewInput{
		OpeningHours: apitest.NewDailyHours("17:00", "19:00"), BasePriceCents: 10000, PriceRules: []venue.PriceRule{peakRule},
	}

	preview := apitest.Decode[[]openapi.WeekdayPreview](env.CreatePlayer().Post("/price-previews", input))

	assert.Equal(t, []openapi.PreviewHour{
		{StartMinute: 17 * 60, PriceCents: 10000}, {StartMinute: 18 * 60, PriceCents: 15000, RuleIndex: new(0)},
	}, preview[time.Tuesday].Hours)
}

func TestZeroPriceIsRefusedWithItsField(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	input := apitest.NewCourtInput()
	input.BasePriceCents = 0

	problem := owner.Put("/courts/"+court.ID.String(), input).RequireProblem(http.StatusBadRequest, "invalid_request")

	assert.Equal(t, new("basePriceCents"), problem.Field)
}
