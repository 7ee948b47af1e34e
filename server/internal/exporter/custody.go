package exporter

import (
	"context"
	"fmt"
	"io"
	"time"

	"golang.org/x/image/font/sfnt"

	"lodeline/internal/chain"
	"lodeline/internal/display"
	"lodeline/internal/model"
)

const (
	// A4 is narrower than Letter, and the bottom margin leaves room for Letter's shorter page.
	custodyPaperSize  = "A4"
	pageMarginMM      = 16
	bottomMarginMM    = 30
	titleBandHeightMM = 38
	rowLabelWidthMM   = 42
	sectionGapMM      = 5
	custodyTimeLayout = "2 Jan 2006, 15:04 MST"
)

var (
	titleStyle   = textStyle{monoFont, 22, textColor}
	headingStyle = textStyle{boldFont, 12, textColor}
	bodyStyle    = textStyle{regularFont, 10, textColor}
	mutedStyle   = textStyle{regularFont, 10, mutedColor}
	warningStyle = textStyle{regularFont, 10, warningColor}
	dangerStyle  = textStyle{boldFont, 10, dangerColor}
	footerStyle  = textStyle{regularFont, 8, mutedColor}
)

// custodyDocument writes the chain-of-custody PDF of one unit.
type custodyDocument struct {
	*pdfDocument
	source         *catalog
	scope          model.Scope
	readPhoto      func(model.ID) (model.Photo, []byte, error)
	photoByteCount int
}

// ExportCustody returns the chain-of-custody document of a unit whose chain the scope may see.
func (s *Service) ExportCustody(ctx context.Context, scope model.Scope, unitID string) (File, error) {
	now := s.now()
	unitChain, err := s.store.GetChain(ctx, scope, unitID, now)
	if err != nil {
		return File{}, err
	}
	source, err := s.loadCatalog(ctx, scope.TenantID, unitChain.Unit.ProjectID)
	if err != nil {
		return File{}, err
	}
	return s.newFile(ctx, "custody-"+unitChain.Unit.ID, formatPDF, func(output io.Writer) error {
		pdf, err := newPDFDocument("Chain of custody of "+unitChain.Unit.ID, custodyPaperSize)
		if err != nil {
			return err
		}
		document := &custodyDocument{pdfDocument: pdf, source: source, scope: scope, readPhoto: func(id model.ID) (model.Photo, []byte, error) {
			return s.photos.Read(ctx, scope, id)
		}}
		document.writeChain(unitChain, now)
		return document.Output(output)
	}), nil
}

func (d *custodyDocument) writeChain(unitChain model.Chain, now time.Time) {
	d.SetMargins(pageMarginMM, pageMarginMM, pageMarginMM)
	d.SetAutoPageBreak(true, bottomMarginMM)
	d.SetFooterFunc(func() { d.writeFooter(unitChain.Unit.ID, now) })
	d.AddPage()
	d.writeSummary(unitChain)

	anomalies := model.GroupAnomaliesByTransaction(unitChain.Anomalies)
	for index, transaction := range unitChain.Transactions {
		d.writeHeading(fmt.Sprintf("%d. %s", index+1, d.source.versions.GetTxTypeName(transaction.TxTypeID)))
		d.writeTransaction(unitChain.Unit.ID, &transaction, anomalies[transaction.ID])
	}
}

func (d *custodyDocument) writeSummary(unitChain model.Chain) {
	unit, labels := unitChain.Unit, d.source.versions
	pageWidth, _ := d.GetPageSize()
	d.setFillColor(headerColor)
	d.Rect(0, 0, pageWidth, titleBandHeightMM, "F")
	d.writeParagraph(headingStyle, 0, "Chain of custody")
	d.drawFittedText(titleStyle, pageMarginMM+d.GetCellMargin(), d.GetY()+9, pageWidth-2*pageMarginMM, unit.ID)

	d.SetY(titleBandHeightMM + sectionGapMM)
	d.writeRow("Project", bodyStyle, d.source.project.Name)
	d.writeRow("Material", bodyStyle, d.source.project.MaterialKind)
	d.writeRow("Unit type", bodyStyle, labels.GetUnitTypeName(unit.UnitTypeID))
	if unit.Balance == nil {
		d.writeRow("Status", bodyStyle, labels.GetStatusLabel(unit.Status))
	} else {
		d.writeRow("Balance", bodyStyle, display.FormatQuantity(*unit.Balance, d.getBalanceUnit(unitChain)))
	}
	d.writeRow("Transactions", bodyStyle, display.FormatCount(len(unitChain.Transactions)))
	if membership, _ := d.scope.FindMembership(unit.ProjectID); !membership.HasAllLocations {
		d.writeRow("Anomalies", mutedStyle, "This copy lists only those at the locations of the person who printed it.")
	}
}

// getBalanceUnit does not read the current unit type, whose unit of measure may have changed since.
func (d *custodyDocument) getBalanceUnit(unitChain model.Chain) model.QuantityUnit {
	network := chain.Network{Chains: map[string][]*model.Transaction{}, Configurations: chain.Configurations{}}
	for _, transaction := range unitChain.Transactions {
		network.Chains[unitChain.Unit.ID] = append(network.Chains[unitChain.Unit.ID], &transaction.Transaction)
		network.Configurations[transaction.ConfigVersion] = d.source.getVersion(transaction.ConfigVersion)
	}
	return chain.GetQuantityUnit(network, unitChain.Unit.ID)
}

func (d *custodyDocument) writeFooter(unitID string, now time.Time) {
	// The footer can interrupt a paragraph, whose font fpdf restores afterwards.
	defer func(face *sfnt.Font) { d.currentFace = face }(d.currentFace)
	d.SetY(-bottomMarginMM + sectionGapMM)
	d.writeParagraph(footerStyle, 0, fmt.Sprintf("Lodeline · %s · Printed %s · Page %d", unitID, d.formatTime(now), d.PageNo()))
}

func (d *custodyDocument) writeHeading(text string) {
	const headingHeightMM, minSectionHeightMM = 8, 35
	d.Ln(sectionGapMM)
	d.reserveHeight(minSectionHeightMM)
	d.setStyle(headingStyle)
	d.setFillColor(surfaceColor)
	d.MultiCell(0, headingHeightMM, d.replaceMissingGlyphs(text), "", "L", true)
	d.Ln(2)
}

// writeRow writes a label beside its text, or nothing if text is empty.
func (d *custodyDocument) writeRow(label string, style textStyle, text string) {
	if text == "" {
		return
	}
	d.setStyle(mutedStyle)
	d.reserveHeight(float64(len(d.SplitText(d.replaceMissingGlyphs(label), rowLabelWidthMM))) * getLineHeight(mutedStyle))
	top, page := d.GetY(), d.PageNo()
	d.writeParagraph(mutedStyle, rowLabelWidthMM, label)
	labelBottom := d.GetY()
	d.SetXY(pageMarginMM+rowLabelWidthMM, top)
	d.writeParagraph(style, 0, text)
	if d.PageNo() == page {
		d.SetY(max(d.GetY(), labelBottom))
	}
}

// reserveHeight starts a new page unless heightMM fits on the current one.
func (d *custodyDocument) reserveHeight(heightMM float64) {
	if _, pageHeight := d.GetPageSize(); d.GetY()+heightMM > pageHeight-bottomMarginMM {
		d.AddPage()
	}
}

func (d *custodyDocument) formatTime(instant time.Time) string {
	return instant.In(d.source.zone).Format(custodyTimeLayout)
}
