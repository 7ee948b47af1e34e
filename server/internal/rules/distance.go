package rules

import "math"

const earthRadiusM = 6_371_000

// ComputeDistanceM returns the haversine distance in meters between two points in degrees.
func ComputeDistanceM(fromLat, fromLng, toLat, toLng float64) float64 {
	const radiansPerDegree = math.Pi / 180
	latSine := math.Sin((toLat - fromLat) * radiansPerDegree / 2)
	lngSine := math.Sin((toLng - fromLng) * radiansPerDegree / 2)
	haversine := latSine*latSine +
		math.Cos(fromLat*radiansPerDegree)*math.Cos(toLat*radiansPerDegree)*lngSine*lngSine
	return 2 * earthRadiusM * math.Asin(math.Sqrt(min(1, haversine)))
}
