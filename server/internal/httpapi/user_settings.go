package httpapi

import (
	"context"

	"temquadra/server/internal/account"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/notification"
)

func (s *Server) UpdateLanguage(ctx context.Context, request openapi.UpdateLanguageRequestObject) (openapi.UpdateLanguageResponseObject, error) {
	return openapi.UpdateLanguage204Response{}, s.Accounts.UpdateLanguage(ctx, getUserID(ctx), account.Language(request.Body.Language))
}

func (s *Server) GetNotificationPreferences(ctx context.Context, _ openapi.GetNotificationPreferencesRequestObject) (openapi.GetNotificationPreferencesResponseObject, error) {
	preferences, err := s.Notifications.GetPreferences(ctx, getUserID(ctx))
	return openapi.GetNotificationPreferences200JSONResponse{
		Player: preferences.IsPlayerEnabled, Owner: preferences.IsOwnerEnabled, Reminder: preferences.IsReminderEnabled,
	}, err
}

func (s *Server) UpdateNotificationPreferences(ctx context.Context, request openapi.UpdateNotificationPreferencesRequestObject) (openapi.UpdateNotificationPreferencesResponseObject, error) {
	body := request.Body
	return openapi.UpdateNotificationPreferences204Response{}, s.Notifications.SavePreferences(ctx, notification.Preferences{
		UserID: getUserID(ctx), IsPlayerEnabled: body.Player, IsOwnerEnabled: body.Owner, IsReminderEnabled: body.Reminder,
	})
}
