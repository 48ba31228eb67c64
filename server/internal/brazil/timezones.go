package brazil

import (
	"time"
	_ "time/tzdata" // The zones must not depend on the host.
)

// DefaultTimeZone is the zone of most states.
const DefaultTimeZone = "America/Sao_Paulo"

var timeZonesByState = map[string]string{
	"AC": "America/Rio_Branco",
	"AM": "America/Manaus",
	"MS": "America/Campo_Grande",
	"MT": "America/Cuiaba",
	"RO": "America/Porto_Velho",
	"RR": "America/Boa_Vista",
}

var locationsByName = loadLocations()

func loadLocations() map[string]*time.Location {
	locations := map[string]*time.Location{DefaultTimeZone: mustLoadLocation(DefaultTimeZone)}
	for _, name := range timeZonesByState {
		locations[name] = mustLoadLocation(name)
	}
	return locations
}

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}

// GetTimeZone returns the IANA zone of a state, given as its two-letter code.
func GetTimeZone(state string) string {
	if name, hasOwnZone := timeZonesByState[state]; hasOwnZone {
		return name
	}
	return DefaultTimeZone
}

// GetLocation returns the location of a zone that GetTimeZone returned.
func GetLocation(timeZone string) *time.Location {
	return locationsByName[timeZone]
}
