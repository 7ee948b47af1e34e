// Package qrcode encodes text as the modules of a QR code, for drawing as vector shapes.
package qrcode

import (
	"fmt"
	"image"

	"github.com/boombuler/barcode/qr"
)

// quietZoneModules is the blank margin that a scanner needs on each side.
const quietZoneModules = 4

// Code is a square of Size × Size modules, quiet zone included.
type Code struct {
	Size        int
	DarkModules []image.Point
}

// Encode returns the code of text at the given level of error correction.
func Encode(text string, level qr.ErrorCorrectionLevel) (Code, error) {
	symbol, err := qr.Encode(text, level, qr.Auto)
	if err != nil {
		return Code{}, fmt.Errorf("encode QR code: %w", err)
	}
	moduleCount := symbol.Bounds().Dx()
	code := Code{Size: moduleCount + 2*quietZoneModules}
	for y := range moduleCount {
		for x := range moduleCount {
			if red, _, _, _ := symbol.At(x, y).RGBA(); red == 0 {
				code.DarkModules = append(code.DarkModules, image.Pt(x+quietZoneModules, y+quietZoneModules))
			}
		}
	}
	return code, nil
}
