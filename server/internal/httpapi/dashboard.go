package httpapi

import (
	"context"

	"temquadra/server/internal/dashboard"
	"temquadra/server/internal/httpapi/openapi"
)

func (s *Server) GetDashboard(ctx context.Context, request openapi.GetDashboardRequestObject) (openapi.GetDashboardResponseObject, error) {
	summary, err := s.Dashboard.GetSummary(ctx, getUserID(ctx), request.ID, request.Params.Date)
	if err != nil {
		return nil, err
	}
	return openapi.GetDashboard200JSONResponse{
		Date:                summary.Date,
		RevenueCents:        summary.Revenue.RevenueCents,
		OnSiteCents:         summary.Revenue.OnSiteCents,
		Days:                convertAll(summary.Revenue.Days, toDayRevenue),
		PendingBalanceCents: summary.PendingBalances.BalanceCents,
		PendingBalanceCount: summary.PendingBalances.BookingCount,
	}, nil
}

func (s *Server) ListPendingBalances(ctx context.Context, request openapi.ListPendingBalancesRequestObject) (openapi.ListPendingBalancesResponseObject, error) {
	page, err := s.Dashboard.ListPendingBalances(ctx, getUserID(ctx), request.ID, getValue(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListPendingBalances200JSONResponse{Items: convertAll(page.Rows, toPendingBalance), NextCursor: omitZero(page.NextCursor)}, nil
}

func (s *Server) ListTransactions(ctx context.Context, request openapi.ListTransactionsRequestObject) (openapi.ListTransactionsResponseObject, error) {
	page, err := s.Dashboard.ListTransactions(ctx, getUserID(ctx), request.ID, getValue(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListTransactions200JSONResponse{Items: convertAll(page.Rows, toTransaction), NextCursor: omitZero(page.NextCursor)}, nil
}

func toDayRevenue(day dashboard.DayRevenue) openapi.DayRevenue {
	return openapi.DayRevenue{Date: day.Date, RevenueCents: day.RevenueCents}
}

func toPendingBalance(balance dashboard.PendingBalance) openapi.PendingBalance {
	return openapi.PendingBalance{
		BookingID:    balance.BookingID,
		PlayerName:   balance.PlayerName,
		CourtName:    balance.CourtName,
		Start:        balance.StartsAt,
		End:          balance.EndsAt,
		BalanceCents: balance.BalanceCents,
	}
}

func toTransaction(transaction dashboard.Transaction) openapi.Transaction {
	return openapi.Transaction{
		ID:           transaction.ID,
		Kind:         openapi.TransactionKind(transaction.Kind),
		OccurredAt:   transaction.OccurredAt,
		AmountCents:  transaction.AmountCents,
		IsPending:    transaction.IsPending,
		Method:       openapi.PaymentMethod(transaction.Method),
		SubjectKind:  openapi.TransactionSubjectKind(transaction.SubjectKind),
		PlayerName:   transaction.PlayerName,
		BookingID:    transaction.BookingID,
		CourtName:    transaction.CourtName,
		BookingStart: transaction.BookingStartsAt,
	}
}
