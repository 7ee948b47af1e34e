// Package plot lays out the back office's maps and charts. It computes coordinates only;
// templates turn them into SVG.
package plot

import "math"

// roundUpToStep returns the smallest number of the form 1, 2 or 5 × 10ⁿ that is at least value.
func roundUpToStep(value float64) float64 {
	magnitude := math.Pow(10, math.Floor(math.Log10(value)))
	for _, multiple := range []float64{1, 2, 5} {
		if multiple*magnitude >= value {
			return multiple * magnitude
		}
	}
	return 10 * magnitude
}

func roundCoordinate(value float64) float64 {
	return math.Round(value*100) / 100
}
