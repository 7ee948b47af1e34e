package exporter

import (
	"context"
	"fmt"
	"io"

	"github.com/boombuler/barcode/qr"

	"lodeline/internal/model"
	"lodeline/internal/qrcode"
)

// labelSheet describes adhesive sheets of 2 × 5 labels, in millimeters.
type labelSheet struct{ left, top, width, height, columnGap float64 }

var labelSheets = map[string]labelSheet{
	"Letter": {left: 3.97, top: 12.7, width: 101.6, height: 50.8, columnGap: 4.76},
	"A4":     {left: 4.65, top: 6, width: 99.1, height: 57, columnGap: 2.5},
}

const (
	labelColumnCount = 2
	labelsPerSheet   = 10
	labelPaddingMM   = 3
)

var (
	labelIDStyle      = textStyle{monoFont, 24, color{}}
	labelProjectStyle = textStyle{regularFont, 11, color{}}
)

// LabelRequest selects LabelCount consecutive unit IDs. PaperSize is "Letter" or "A4".
type LabelRequest struct {
	ProjectID  model.ID
	FirstID    string
	LabelCount int
	PaperSize  string
}

// ExportLabels returns sheets of QR labels. It refuses a range with an ID that is in use.
func (s *Service) ExportLabels(ctx context.Context, scope model.Scope, request LabelRequest) (File, error) {
	if !scope.HasProject(request.ProjectID) {
		return File{}, model.ErrNotFound
	}
	if _, isKnown := labelSheets[request.PaperSize]; !isKnown {
		return File{}, model.NewInvalidError("invalidPaperSize", "Choose Letter or A4 paper.")
	}
	configuration, err := s.configurations.GetCurrent(ctx, scope.TenantID, request.ProjectID)
	if err != nil {
		return File{}, err
	}
	unitIDs, err := listLabelIDs(configuration.UnitTypes, request.FirstID, request.LabelCount)
	if err != nil {
		return File{}, err
	}
	usedIDs, err := s.store.ListUsedUnitIDs(ctx, scope.TenantID, request.ProjectID, unitIDs)
	if err != nil {
		return File{}, err
	}
	if len(usedIDs) > 0 {
		return File{}, model.NewInvalidError("invalidLabelRange", "%s is already in use. Start after it.", usedIDs[len(usedIDs)-1])
	}

	return s.newFile(ctx, "labels-"+unitIDs[0], formatPDF, func(output io.Writer) error {
		return writeLabels(output, configuration.Project.Name, unitIDs, request.PaperSize)
	}), nil
}

func writeLabels(output io.Writer, projectName string, unitIDs []string, paperSize string) error {
	document, err := newPDFDocument("Labels for "+projectName, paperSize)
	if err != nil {
		return err
	}
	document.SetAutoPageBreak(false, 0)
	sheet := labelSheets[paperSize]

	for index, unitID := range unitIDs {
		position := index % labelsPerSheet
		if position == 0 {
			document.AddPage()
		}
		left := sheet.left + float64(position%labelColumnCount)*(sheet.width+sheet.columnGap)
		top := sheet.top + float64(position/labelColumnCount)*sheet.height
		if err := document.drawQRCode(unitID, left, top, sheet.height); err != nil {
			return err
		}
		textLeft, textWidth := left+sheet.height-labelPaddingMM, sheet.width-sheet.height
		document.drawFittedText(labelIDStyle, textLeft, top+sheet.height*0.5, textWidth, unitID)
		document.drawFittedText(labelProjectStyle, textLeft, top+sheet.height*0.64, textWidth, projectName)
	}
	return document.Output(output)
}

// drawQRCode fills a square with the code and its quiet zone, as one path so that no seams print.
func (d *pdfDocument) drawQRCode(text string, left, top, size float64) error {
	code, err := qrcode.Encode(text, qr.Q)
	if err != nil {
		return err
	}
	modulePt := size / float64(code.Size) * d.GetConversionRatio()
	_, pageHeight := d.GetPageSize()

	// The matrix makes one module the unit, with the origin at the top left of the quiet zone.
	path := fmt.Appendf(nil, "q 0 g %f 0 0 %f %f %f cm\n", modulePt, -modulePt, left*d.GetConversionRatio(), (pageHeight-top)*d.GetConversionRatio())
	for _, module := range code.DarkModules {
		path = fmt.Appendf(path, "%d %d 1 1 re ", module.X, module.Y)
	}
	d.RawWriteStr(string(path) + "f Q")
	return nil
}

// drawFittedText draws one line, in a smaller size if it would exceed maxWidth.
func (d *pdfDocument) drawFittedText(style textStyle, left, baseline, maxWidth float64, text string) {
	d.setStyle(style)
	text = d.replaceMissingGlyphs(text)
	d.SetFontSize(style.sizePt * min(1, maxWidth/d.GetStringWidth(text)))
	d.Text(left, baseline, text)
}
