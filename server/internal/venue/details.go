package venue

import (
	"strings"

	"golang.org/x/text/unicode/norm"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/brazil"
)

// Details is the part of a venue that its owner edits.
type Details struct {
	Name     string
	Address  string
	District string
	City     string
	State    string
	Lat      float64
	Lng      float64
	// ConfirmsPin is the owner's statement that Lat and Lng are at Address.
	ConfirmsPin   bool
	Amenities     []string
	AllowsDeposit bool
	AllowsMonthly bool
}

// SetDetails validates details and applies them to the venue. An earlier confirmation of the pin
// lasts only while the address and the position stay the same.
func (v *Venue) SetDetails(details Details) error {
	name, address, city := normalizeText(details.Name), normalizeText(details.Address), normalizeText(details.City)
	for _, field := range []struct{ name, value string }{{"name", name}, {"address", address}, {"city", city}} {
		if field.value == "" {
			return apperror.NewInvalidField(field.name, "invalid_request", "%s must not be blank", field.name)
		}
	}
	isSameLocation := address == v.Address && city == v.City && details.State == v.State &&
		details.Lat == v.Lat && details.Lng == v.Lng
	v.IsPinConfirmed = details.ConfirmsPin || (v.IsPinConfirmed && isSameLocation)

	v.Name, v.Address, v.District, v.City, v.State = name, address, normalizeText(details.District), city, details.State
	v.Lat, v.Lng, v.TimeZone = details.Lat, details.Lng, brazil.GetTimeZone(details.State)
	v.Amenities = append([]string{}, details.Amenities...)
	v.AllowsDeposit, v.AllowsMonthly = details.AllowsDeposit, details.AllowsMonthly
	return nil
}

func normalizeText(text string) string {
	return strings.Join(strings.Fields(norm.NFC.String(text)), " ")
}
