package app

import (
	"time"

	"temquadra/server/internal/httpapi"
	"temquadra/server/internal/jobs"
)

// listJobs orders the jobs so that one pass settles everything: payments first, deliveries last.
func listJobs(services httpapi.Services) []*jobs.Job {
	return []*jobs.Job{
		{Name: "poll payments", Interval: 5 * time.Second, Run: services.Settlement.PollPayments},
		{Name: "poll payout accounts", Interval: 30 * time.Second, Run: services.Settlement.PollPayoutAccounts},
		{Name: "expire payments", Interval: time.Second, Run: services.Settlement.ExpirePayments},
		{Name: "renew subscriptions", Interval: 5 * time.Second, Run: services.Subscriptions.ProcessDueSubscriptions},
		{Name: "complete bookings", Interval: time.Minute, Run: services.Bookings.CompleteEndedBookings},

		{Name: "send refunds", Interval: 2 * time.Second, Run: services.Settlement.SendRefunds},
		{Name: "send reminders", Interval: time.Minute, Run: services.Reminders.SendReminders},
		{Name: "send e-mails", Interval: 2 * time.Second, Run: services.Notifications.SendEmails},

		{Name: "delete expired credentials", Interval: 10 * time.Minute, Run: services.Accounts.DeleteExpiredCredentials},
		{Name: "delete old sign-in attempts", Interval: 10 * time.Minute, Run: services.Identities.DeleteOldAttempts},
		{Name: "revoke provider tokens", Interval: 30 * time.Second, Run: services.Identities.RevokeTokens},
		{Name: "delete saved cards", Interval: 30 * time.Second, Run: services.Privacy.DeleteSavedCards},
		{Name: "delete old support requests", Interval: time.Hour, Run: services.Support.DeleteOldRequests},
		{Name: "delete expired idempotency keys", Interval: time.Hour, Run: services.Checkout.DeleteExpiredKeys},
		{Name: "delete expired creation keys", Interval: time.Hour, Run: services.Venues.DeleteExpiredCreationKeys},
		{Name: "delete unlisted photos", Interval: time.Minute, Run: services.Venues.DeleteUnlistedPhotos},
		{Name: "delete old payment events", Interval: time.Hour, Run: services.Settlement.DeleteOldEvents},
	}
}
