package plot_test

import (
	"math"
	"testing"

	"github.com/google/go-cmp/cmp"

	"lodeline/internal/plot"
)

func newMarkers(positions ...plot.Position) []plot.Marker {
	markers := make([]plot.Marker, len(positions))
	for index, position := range positions {
		markers[index] = plot.Marker{Number: index + 1, Position: position}
	}
	return markers
}

func measureDistance(a, b plot.Marker) float64 {
	return math.Hypot(a.X-b.X, a.Y-b.Y)
}

func TestMapWithoutMarkersIsNil(t *testing.T) {
	if actual := plot.NewMap([]plot.Site{{Name: "North pit"}}, nil); actual != nil {
		t.Errorf("NewMap = %+v, expected nil", actual)
	}
}

func TestSingleMarkerIsCentered(t *testing.T) {
	actual := plot.NewMap(nil, newMarkers(plot.Position{Lat: 45.48, Lng: -73.57})).Markers[0].Point
	if expected := (plot.Point{X: plot.MapWidth / 2, Y: plot.MapHeight / 2}); actual != expected {
		t.Errorf("marker is at %v, expected %v", actual, expected)
	}
}

func TestCoincidingMarkersAreMovedApart(t *testing.T) {
	position := plot.Position{Lat: 45.48, Lng: -73.57}
	markers := plot.NewMap(nil, newMarkers(position, position)).Markers
	if distance := measureDistance(markers[0], markers[1]); distance < 24 {
		t.Errorf("markers are %.1f apart, expected at least 24", distance)
	}
}

func TestScaleBarMeasuresTheDistanceBetweenMarkers(t *testing.T) {
	result := plot.NewMap(nil, newMarkers(plot.Position{Lat: 45.48, Lng: -73.57}, plot.Position{Lat: 45.498, Lng: -73.57}))
	distanceM := measureDistance(result.Markers[0], result.Markers[1]) / result.ScaleBarWidth * result.ScaleBarM
	if math.Abs(distanceM-2001) > 2 {
		t.Errorf("distance by the scale bar = %.0f m, expected 2001 m", distanceM)
	}
}

func TestEastStaysOnTheRightAcrossTheAntimeridian(t *testing.T) {
	markers := plot.NewMap(nil, newMarkers(plot.Position{Lat: -16.8, Lng: 179.99}, plot.Position{Lat: -16.8, Lng: -179.99})).Markers
	if markers[1].X <= markers[0].X {
		t.Errorf("eastern marker has X %.1f, western marker %.1f", markers[1].X, markers[0].X)
	}
}

func TestColumnChartAxisEndsAtARoundCount(t *testing.T) {
	expected := []plot.Tick{{Y: 100, Count: 0}, {Y: 66.67, Count: 20}, {Y: 33.33, Count: 40}, {Y: 0, Count: 60}}
	if diff := cmp.Diff(expected, plot.NewColumnChart([]int{3, 57}).Ticks); diff != "" {
		t.Error(diff)
	}
}

func TestColumnChartOfZerosHasFlatColumns(t *testing.T) {
	if height := plot.NewColumnChart([]int{0}).Columns[0].Height; height != 0 {
		t.Errorf("height = %v, expected 0", height)
	}
}
