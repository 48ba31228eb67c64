package control

import (
	"net/http"

	"github.com/labstack/echo/v5"

	"temquadra/server/dev/seed"
)

func (a *API) listAccounts(c *echo.Context) error {
	return c.JSON(http.StatusOK, seed.TestLogins)
}

func (a *API) createSession(c *echo.Context) error {
	var body struct{ Email string }
	if err := echo.BindBody(c, &body); err != nil {
		return err
	}
	db := a.App.DB.WithContext(c.Request().Context())
	user, err := seed.FindOrCreatePlayer(db, body.Email)
	if err != nil {
		return err
	}
	token, err := a.App.Services.Accounts.CreateSession(db, user.ID)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, map[string]string{"token": token})
}

func (a *API) listEmails(c *echo.Context) error {
	return c.JSON(http.StatusOK, a.Fakes.Mail.ListMessages(c.QueryParam("to")))
}
