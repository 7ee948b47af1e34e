package plot

import (
	"math"
	"slices"
)

const (
	maxTickIntervalCount = 4
	columnWidthRatio     = 0.72
)

// ColumnChart holds coordinates in percent of the plot area, with Y measured from its top.
type ColumnChart struct {
	Columns []Column
	Ticks   []Tick
}

// Column is the rectangle of one count.
type Column struct {
	X, Y, Width, Height float64
}

// Tick is a horizontal grid line.
type Tick struct {
	Y     float64
	Count int
}

// NewColumnChart lays out one column per count, over an axis of whole numbers that starts at zero.
func NewColumnChart(counts []int) ColumnChart {
	maxCount := float64(slices.Max(append([]int{1}, counts...)))
	step := roundUpToStep(max(maxCount/maxTickIntervalCount, 1))
	axisEnd := step * math.Ceil(maxCount/step)

	var chart ColumnChart
	for count := 0.0; count <= axisEnd; count += step {
		chart.Ticks = append(chart.Ticks, Tick{Y: roundCoordinate(100 - 100*count/axisEnd), Count: int(count)})
	}
	slotWidth := 100 / float64(len(counts))
	for index, count := range counts {
		height := 100 * float64(count) / axisEnd
		chart.Columns = append(chart.Columns, Column{
			X:      roundCoordinate(slotWidth * (float64(index) + (1-columnWidthRatio)/2)),
			Y:      roundCoordinate(100 - height),
			Width:  roundCoordinate(slotWidth * columnWidthRatio),
			Height: roundCoordinate(height),
		})
	}
	return chart
}
