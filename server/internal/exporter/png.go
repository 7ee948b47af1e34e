package exporter

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"

	"golang.org/x/image/draw"
)

const maxConvertedSidePixels = 1600

// convertPNG returns content as a JPEG on white. fpdf refuses interlaced and 16-bit PNG files, and
// inflates one with transparency without a bound on its size.
func convertPNG(content []byte) ([]byte, error) {
	source, err := png.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	size := source.Bounds().Size()
	if longSide := max(size.X, size.Y); longSide > maxConvertedSidePixels {
		size = size.Mul(maxConvertedSidePixels).Div(longSide)
	}
	converted := image.NewRGBA(image.Rect(0, 0, max(size.X, 1), max(size.Y, 1)))
	draw.Draw(converted, converted.Bounds(), image.White, image.Point{}, draw.Src)
	draw.ApproxBiLinear.Scale(converted, converted.Bounds(), source, source.Bounds(), draw.Over, nil)

	var encoded bytes.Buffer
	err = jpeg.Encode(&encoded, converted, nil)
	return encoded.Bytes(), err
}
