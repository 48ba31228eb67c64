package control

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"temquadra/server/dev/fakepartner"
	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/payout"
)

const listLength = 20

type eventBody struct {
	Status string
}

func (a *API) listPayments(c *echo.Context) error {
	payments := []struct {
		ID          uuid.UUID `json:"id"`
		Description string    `json:"description"`
		AmountCents int       `json:"amountCents"`
		Method      string    `json:"method"`
		Status      string    `json:"status"`
	}{}
	if err := a.App.DB.Model(&payment.Payment{}).Order("id DESC").Limit(listLength).Find(&payments).Error; err != nil {
		return err
	}
	return c.JSON(http.StatusOK, payments)
}

func (a *API) getLedger(c *echo.Context) error {
	paymentID, err := echo.PathParam[uuid.UUID](c, "id")
	if err != nil {
		return err
	}
	ledger, err := a.Fakes.Partner.GetLedger(paymentID)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, map[string]int{"chargedCents": ledger.ChargedCents, "refundedCents": ledger.RefundedCents})
}

func (a *API) firePaymentEvent(c *echo.Context) error {
	paymentID, body, err := readEventRequest(c)
	if err != nil {
		return err
	}
	if err := a.Fakes.Partner.FireEvent(c.Request().Context(), paymentID, body.Status); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func (a *API) listPayoutAccounts(c *echo.Context) error {
	accounts := []struct {
		ID         uuid.UUID `json:"id"`
		OwnerEmail string    `json:"ownerEmail"`
		Status     string    `json:"status"`
	}{}
	err := a.App.DB.Model(&payout.Account{}).Select("payout_accounts.id, users.email AS owner_email, status").
		Joins("JOIN users ON users.id = owner_id").Order("payout_accounts.id DESC").Limit(listLength).Find(&accounts).Error
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, accounts)
}

func (a *API) firePayoutAccountEvent(c *echo.Context) error {
	accountID, body, err := readEventRequest(c)
	if err != nil {
		return err
	}
	var account payout.Account
	if err := a.App.DB.Take(&account, "id = ?", accountID).Error; err != nil {
		return database.TranslateNotFound(err, "payout account")
	}
	if err := a.Fakes.Partner.FireRecipientEvent(c.Request().Context(), account.RecipientRef, body.Status); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func (a *API) setPartnerFaults(c *echo.Context) error {
	var faults fakepartner.Faults
	if err := echo.BindBody(c, &faults); err != nil {
		return err
	}
	a.Fakes.Partner.SetFaults(faults)
	return c.NoContent(http.StatusNoContent)
}

func readEventRequest(c *echo.Context) (id uuid.UUID, body eventBody, err error) {
	if id, err = echo.PathParam[uuid.UUID](c, "id"); err != nil {
		return id, body, err
	}
	err = echo.BindBody(c, &body)
	return id, body, err
}
