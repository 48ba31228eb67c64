package dashboard

import (
	"time"

	"gorm.io/gorm"

	"temquadra/server/internal/subscription"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

// A refund lowers the day of what it refunds, whenever it is made. Money collected on site for a
// cancelled booking is the owner's to return, so it does not count. Only a booking that ended unplayed
// can have refunds, which spares the others a lookup.
const dailyRevenueQuery = `
SELECT date, sum(revenue_cents) AS revenue_cents, sum(on_site_cents) AS on_site_cents
FROM (
    SELECT date,
           paid_cents - CASE WHEN status IN ('confirmed', 'completed') THEN 0 ELSE (
               SELECT coalesce(sum(amount_cents), 0) FROM refunds WHERE subject_id = bookings.id AND NOT is_surplus
           ) END AS revenue_cents,
           CASE WHEN status = 'cancelled' THEN 0 ELSE paid_on_site_cents END AS on_site_cents
    FROM bookings
    WHERE venue_id = @venueID AND date >= @firstDate AND date < @endDate AND paid_cents > 0
    UNION ALL
    SELECT (paid_at AT TIME ZONE @timeZone)::date,
           amount_cents - (
               SELECT coalesce(sum(refunds.amount_cents), 0) FROM refunds WHERE payment_id = payments.id AND NOT is_surplus
           ),
           0
    FROM payments
    WHERE venue_id = @venueID AND paid_at >= @startTime AND paid_at < @endTime AND subject_kind = @enrollmentKind
) AS sales
GROUP BY date`

// DayRevenue is the money that belongs to one date: bookings and plans by play date, and enrolments
// by payment date.
type DayRevenue struct {
	Date timerange.Date
	// RevenueCents was paid in the app, net of refunds.
	RevenueCents int
	OnSiteCents  int
}

// MonthRevenue covers every date of a month, so it includes paid games that are still to be played.
type MonthRevenue struct {
	RevenueCents int
	OnSiteCents  int
	Days         []DayRevenue
}

func sumMonthRevenue(db *gorm.DB, ownedVenue venue.Venue, date timerange.Date) (MonthRevenue, error) {
	year, month, _ := date.At(0, time.UTC).Date()
	startTime := time.Date(year, month, 1, 0, 0, 0, 0, ownedVenue.Location())
	endTime := startTime.AddDate(0, 1, 0)
	firstDate, endDate := timerange.DateOf(startTime), timerange.DateOf(endTime)

	var daysWithSales []DayRevenue
	err := db.Raw(dailyRevenueQuery, map[string]any{
		"venueID": ownedVenue.ID, "timeZone": ownedVenue.TimeZone, "enrollmentKind": subscription.KindEnrollment,
		"firstDate": firstDate, "endDate": endDate, "startTime": startTime, "endTime": endTime,
	}).Scan(&daysWithSales).Error
	if err != nil {
		return MonthRevenue{}, err
	}

	revenue := MonthRevenue{Days: make([]DayRevenue, endDate.DaysSince(firstDate))}
	for index := range revenue.Days {
		revenue.Days[index].Date = firstDate.AddDays(index)
	}
	for _, day := range daysWithSales {
		revenue.Days[day.Date.DaysSince(firstDate)] = day
		revenue.RevenueCents += day.RevenueCents
		revenue.OnSiteCents += day.OnSiteCents
	}
	return revenue, nil
}
