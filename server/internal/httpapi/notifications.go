package httpapi

import (
	"context"

	"temquadra/server/internal/account"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/notification"
)

func (s *Server) ListNotifications(ctx context.Context, request openapi.ListNotificationsRequestObject) (openapi.ListNotificationsResponseObject, error) {
	user, err := account.FindUser(s.DB.WithContext(ctx), getUserID(ctx))
	if err != nil {
		return nil, err
	}
	page, err := s.Notifications.ListNotifications(ctx, user.ID, getValue(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListNotifications200JSONResponse{
		Items: convertAll(page.Rows, func(row notification.Notification) openapi.Notification {
			return toNotification(row, user.Language)
		}),
		NextCursor: omitZero(page.NextCursor),
	}, nil
}

func (s *Server) GetUnreadNotifications(ctx context.Context, _ openapi.GetUnreadNotificationsRequestObject) (openapi.GetUnreadNotificationsResponseObject, error) {
	user, err := account.FindUser(s.DB.WithContext(ctx), getUserID(ctx))
	if err != nil {
		return nil, err
	}
	unread, err := s.Notifications.GetUnread(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	response := openapi.GetUnreadNotifications200JSONResponse{Count: unread.Count}
	if unread.Newest != nil {
		response.Newest = new(toNotification(*unread.Newest, user.Language))
	}
	return response, nil
}

func (s *Server) MarkNotificationRead(ctx context.Context, request openapi.MarkNotificationReadRequestObject) (openapi.MarkNotificationReadResponseObject, error) {
	return openapi.MarkNotificationRead204Response{}, s.Notifications.MarkRead(ctx, getUserID(ctx), request.ID)
}

func (s *Server) MarkAllNotificationsRead(ctx context.Context, _ openapi.MarkAllNotificationsReadRequestObject) (openapi.MarkAllNotificationsReadResponseObject, error) {
	return openapi.MarkAllNotificationsRead204Response{}, s.Notifications.MarkAllRead(ctx, getUserID(ctx))
}

func (s *Server) RegisterPushToken(ctx context.Context, request openapi.RegisterPushTokenRequestObject) (openapi.RegisterPushTokenResponseObject, error) {
	return openapi.RegisterPushToken204Response{}, s.Notifications.RegisterPushToken(ctx, getCaller(ctx).session, request.Body.Token)
}

func toNotification(source notification.Notification, language account.Language) openapi.Notification {
	text := source.GetText(language)
	return openapi.Notification{
		ID:        source.ID,
		Title:     text.Title,
		Body:      text.Body,
		Link:      source.Link,
		IsRead:    source.ReadAt != nil,
		CreatedAt: source.CreatedAt.UTC(),
	}
}
