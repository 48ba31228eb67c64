package geocode

import (
	"math"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	earthRadiusKm    = 6371.0
	radiansPerDegree = math.Pi / 180
)

// Point is a position in degrees.
type Point struct {
	Lat float64
	Lng float64
}

// BoundingBox is a range of latitudes and longitudes, which an index on (lat, lng) can serve.
type BoundingBox struct {
	MinLat, MaxLat float64
	MinLng, MaxLng float64
}

// Contains reports whether point lies in the box.
func (b BoundingBox) Contains(point Point) bool {
	return point.Lat >= b.MinLat && point.Lat <= b.MaxLat && point.Lng >= b.MinLng && point.Lng <= b.MaxLng
}

// GetBoundingBox returns the box around the circle of radiusKm. It does not wrap at the 180th meridian.
func GetBoundingBox(center Point, radiusKm float64) BoundingBox {
	latDelta := radiusKm / earthRadiusKm / radiansPerDegree
	lngDelta := latDelta / math.Cos(center.Lat*radiansPerDegree)
	return BoundingBox{
		MinLat: center.Lat - latDelta, MaxLat: center.Lat + latDelta,
		MinLng: center.Lng - lngDelta, MaxLng: center.Lng + lngDelta,
	}
}

// CalculateDistanceKm uses the haversine formula.
func CalculateDistanceKm(from, to Point) float64 {
	latSine := math.Sin((to.Lat - from.Lat) * radiansPerDegree / 2)
	lngSine := math.Sin((to.Lng - from.Lng) * radiansPerDegree / 2)
	haversine := latSine*latSine + math.Cos(from.Lat*radiansPerDegree)*math.Cos(to.Lat*radiansPerDegree)*lngSine*lngSine
	return 2 * earthRadiusKm * math.Asin(math.Sqrt(min(haversine, 1)))
}

// BuildDistanceKmSQL is CalculateDistanceKm as an SQL expression, from center to the columns lat and lng.
func BuildDistanceKmSQL(center Point) clause.Expr {
	return gorm.Expr("(?::float8 * asin(sqrt(least(sind((lat - ?) / 2) ^ 2 + ? * cosd(lat) * sind((lng - ?) / 2) ^ 2, 1))))",
		2*earthRadiusKm, center.Lat, math.Cos(center.Lat*radiansPerDegree), center.Lng)
}

// BuildWithinRadiusSQL is the SQL condition that the columns lat and lng lie within radiusKm of center.
func BuildWithinRadiusSQL(center Point, radiusKm float64) clause.Expr {
	box := GetBoundingBox(center, radiusKm)
	return gorm.Expr("lat BETWEEN ? AND ? AND lng BETWEEN ? AND ? AND ? <= ?",
		box.MinLat, box.MaxLat, box.MinLng, box.MaxLng, BuildDistanceKmSQL(center), radiusKm)
}
