package plot

import (
	"math"
	"slices"
)

// The map's size in SVG user units.
const (
	MapWidth  = 420
	MapHeight = 300
)

const (
	mapPadding       = 52
	markerSpacing    = 24
	minSiteRadius    = 20
	labelGap         = 8
	labelHeight      = 9
	minSpanM         = 200
	minScaleBarWidth = 40
	metersPerDegree  = 111_195
	// goldenAngle, in radians, spreads successive points of a spiral evenly.
	goldenAngle = 2.39996
)

// Position is a pair of WGS 84 coordinates, in degrees.
type Position struct {
	Lat, Lng float64
}

// Point is a pair of map coordinates.
type Point struct {
	X, Y float64
}

// Site is a location with its geofence. NewMap sets Point and the fields after it.
type Site struct {
	Name string
	Position
	RadiusM float64
	Point
	Radius float64
	// Label is where the name goes, and LabelAnchor its SVG text-anchor.
	Label       Point
	LabelAnchor string
}

// Marker is a numbered capture position. NewMap sets Point.
type Marker struct {
	Number     int
	HasAnomaly bool
	Position
	Point
}

// Map is a north-up plan of sites and markers, with a scale bar.
type Map struct {
	Sites         []Site
	Markers       []Marker
	ScaleBarM     float64
	ScaleBarWidth float64
}

// NewMap fits sites and markers into the map, and moves overlapping markers apart. It returns nil
// without a marker.
func NewMap(sites []Site, markers []Marker) *Map {
	if len(markers) == 0 {
		return nil
	}
	origin := markers[0].Position
	var extent []Point
	for _, marker := range markers {
		extent = append(extent, measureOffsetM(origin, marker.Position))
	}
	for _, site := range sites {
		center := measureOffsetM(origin, site.Position)
		extent = append(extent,
			Point{center.X - site.RadiusM, center.Y - site.RadiusM}, Point{center.X + site.RadiusM, center.Y + site.RadiusM})
	}
	center, unitsPerMeter := fitExtent(extent)
	project := func(position Position) Point {
		offset := measureOffsetM(origin, position)
		return Point{
			X: roundCoordinate(MapWidth/2 + (offset.X-center.X)*unitsPerMeter),
			Y: roundCoordinate(MapHeight/2 + (offset.Y-center.Y)*unitsPerMeter),
		}
	}

	result := &Map{ScaleBarM: roundUpToStep(minScaleBarWidth / unitsPerMeter)}
	result.ScaleBarWidth = roundCoordinate(result.ScaleBarM * unitsPerMeter)
	for _, site := range sites {
		site.Point, site.Radius = project(site.Position), roundCoordinate(max(site.RadiusM*unitsPerMeter, minSiteRadius))
		site.Label, site.LabelAnchor = positionLabel(site)
		result.Sites = append(result.Sites, site)
	}
	for _, marker := range markers {
		marker.Point = findFreePoint(project(marker.Position), result.Markers)
		result.Markers = append(result.Markers, marker)
	}
	return result
}

// measureOffsetM returns the meters east and south of origin, in an equirectangular projection.
func measureOffsetM(origin, position Position) Point {
	// The remainder takes the shorter way across the antimeridian.
	eastDegrees := math.Remainder(position.Lng-origin.Lng, 360)
	return Point{
		X: eastDegrees * metersPerDegree * math.Cos(origin.Lat*math.Pi/180),
		Y: (origin.Lat - position.Lat) * metersPerDegree,
	}
}

func fitExtent(points []Point) (center Point, unitsPerMeter float64) {
	lowest, highest := points[0], points[0]
	for _, point := range points {
		lowest = Point{min(lowest.X, point.X), min(lowest.Y, point.Y)}
		highest = Point{max(highest.X, point.X), max(highest.Y, point.Y)}
	}
	return Point{(lowest.X + highest.X) / 2, (lowest.Y + highest.Y) / 2}, min(
		(MapWidth-2*mapPadding)/max(highest.X-lowest.X, minSpanM),
		(MapHeight-2*mapPadding)/max(highest.Y-lowest.Y, minSpanM),
	)
}

// positionLabel puts a name on the outer side of its site, away from the route, and extends it
// toward the middle of the map so that it is not clipped.
func positionLabel(site Site) (label Point, anchor string) {
	label = Point{X: site.X, Y: roundCoordinate(site.Y - site.Radius - labelGap)}
	if site.Y > MapHeight/2 {
		label.Y = roundCoordinate(site.Y + site.Radius + labelGap + labelHeight)
	}
	switch {
	case site.X < MapWidth/4:
		return Point{X: site.X - minSiteRadius, Y: label.Y}, "start"
	case site.X > MapWidth*3/4:
		return Point{X: site.X + minSiteRadius, Y: label.Y}, "end"
	default:
		return label, "middle"
	}
}

// findFreePoint returns the first point of a spiral around start that overlaps no marker.
func findFreePoint(start Point, markers []Marker) Point {
	point := start
	isOverlapping := func(marker Marker) bool { return math.Hypot(marker.X-point.X, marker.Y-point.Y) < markerSpacing }
	for step := 1.0; slices.ContainsFunc(markers, isOverlapping); step++ {
		radius, angle := math.Sqrt(step)*markerSpacing/4, step*goldenAngle
		point = Point{roundCoordinate(start.X + radius*math.Cos(angle)), roundCoordinate(start.Y + radius*math.Sin(angle))}
	}
	return point
}
