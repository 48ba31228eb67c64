package control

import (
	"errors"
	"io/fs"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"time"

	"github.com/labstack/echo/v5"

	"temquadra/server/dev/fakeclock"
)

const clockOffsetFileName = "clock-offset"

// LoadClock returns a running clock with the offset that it had before the last restart.
func LoadClock(stateDirectory string) (*fakeclock.Clock, error) {
	content, err := os.ReadFile(filepath.Join(stateDirectory, clockOffsetFileName))
	if errors.Is(err, fs.ErrNotExist) {
		return fakeclock.NewRunning(0), nil
	}
	if err != nil {
		return nil, err
	}
	offset, err := time.ParseDuration(string(content))
	return fakeclock.NewRunning(offset), err
}

func (a *API) getClock(c *echo.Context) error {
	return c.JSON(http.StatusOK, map[string]time.Time{"now": a.Fakes.Clock.Now().UTC()})
}

func (a *API) moveClock(c *echo.Context) error {
	var body struct {
		Now            *time.Time
		AdvanceSeconds float64
	}
	if err := echo.BindBody(c, &body); err != nil {
		return err
	}
	if body.Now != nil {
		a.Fakes.Clock.Set(*body.Now)
	}
	a.Fakes.Clock.Advance(time.Duration(body.AdvanceSeconds * float64(time.Second)))

	offsetText := a.Fakes.Clock.Offset().String()
	if err := os.WriteFile(filepath.Join(a.StateDirectory, clockOffsetFileName), []byte(offsetText), 0o600); err != nil {
		return err
	}
	// The clock has moved even if a job fails, as one does while the partner is set to be down.
	if err := a.App.RunDueJobs(c.Request().Context()); err != nil {
		slog.Warn("jobs failed after a clock move", "error", err)
	}
	return a.getClock(c)
}
