package exporter

import (
	"fmt"
	"strings"
	"unicode"

	"codeberg.org/go-pdf/fpdf"
	"golang.org/x/image/font/sfnt"

	"lodeline/internal/fonts"
)

// Font names, which are also the names of their files.
const (
	regularFont = "Figtree-Regular"
	boldFont    = "Figtree-Bold"
	monoFont    = "IBMPlexMono-Medium"
)

type color struct{ red, green, blue int }

var (
	textColor    = color{0x0A, 0x2A, 0x43}
	mutedColor   = color{0x3F, 0x5B, 0x70}
	warningColor = color{0x7A, 0x4B, 0x00}
	dangerColor  = color{0xA8, 0x1E, 0x15}
	headerColor  = color{0xB5, 0xE2, 0xF6}
	surfaceColor = color{0xEA, 0xF5, 0xFB}
)

type textStyle struct {
	font   string
	sizePt float64
	color  color
}

// pdfDocument is a PDF, measured in millimeters, with the product's fonts.
type pdfDocument struct {
	*fpdf.Fpdf
	fontFaces   map[string]*sfnt.Font
	currentFace *sfnt.Font
	glyphBuffer sfnt.Buffer
}

func newPDFDocument(title, paperSize string) (*pdfDocument, error) {
	document := &pdfDocument{Fpdf: fpdf.New("P", "mm", paperSize, ""), fontFaces: map[string]*sfnt.Font{}}
	document.SetTitle(title, true)
	document.SetCreator("Lodeline", true)
	for _, name := range []string{regularFont, boldFont, monoFont} {
		content, err := fonts.Files.ReadFile(name + ".ttf")
		if err != nil {
			return nil, fmt.Errorf("read font %s: %w", name, err)
		}
		if document.fontFaces[name], err = sfnt.Parse(content); err != nil {
			return nil, fmt.Errorf("parse font %s: %w", name, err)
		}
		document.AddUTF8FontFromBytes(name, "", content)
	}
	return document, nil
}

func (d *pdfDocument) setStyle(style textStyle) {
	d.currentFace = d.fontFaces[style.font]
	d.SetFont(style.font, "", style.sizePt)
	d.SetTextColor(style.color.red, style.color.green, style.color.blue)
}

func (d *pdfDocument) setFillColor(fill color) {
	d.SetFillColor(fill.red, fill.green, fill.blue)
}

// replaceMissingGlyphs makes text printable in the current font. fpdf panics on some characters
// that the font lacks, and silently drops others.
func (d *pdfDocument) replaceMissingGlyphs(text string) string {
	return strings.Map(func(character rune) rune {
		if character == '\n' {
			return character
		}
		if unicode.IsSpace(character) {
			return ' '
		}
		if glyph, err := d.currentFace.GlyphIndex(&d.glyphBuffer, character); err != nil || glyph == 0 || character > 0xFFFF {
			return '?'
		}
		return character
	}, text)
}

// writeParagraph writes wrapped text from the current position, in the given width; 0 extends to
// the right margin. The position moves to the start of the next line.
func (d *pdfDocument) writeParagraph(style textStyle, widthMM float64, text string) {
	d.setStyle(style)
	d.MultiCell(widthMM, getLineHeight(style), d.replaceMissingGlyphs(text), "", "L", false)
}

func getLineHeight(style textStyle) float64 {
	const millimetersPerPointOfSize = 0.5
	return style.sizePt * millimetersPerPointOfSize
}
