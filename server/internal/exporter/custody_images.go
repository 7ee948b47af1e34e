package exporter

import (
	"bytes"
	"errors"
	"fmt"
	"log/slog"
	"slices"

	"codeberg.org/go-pdf/fpdf"

	"lodeline/internal/model"
)

const (
	// The document is assembled in memory, so photos after this total are named and left out.
	maxPhotoBytesPerDocument = 24 << 20

	photoHeightMM    = 46
	imageGapMM       = 2
	signatureWidthMM = 60
)

var errPhotoLimit = errors.New("photo limit of the document reached")

func (d *custodyDocument) getImageLeft() float64 {
	return pageMarginMM + rowLabelWidthMM + d.GetCellMargin()
}

func (d *custodyDocument) drawSignature(signature model.Signature) {
	const scale = float64(signatureWidthMM) / model.SignatureWidth
	const heightMM = model.SignatureHeight * scale
	d.reserveHeight(heightMM)
	left, top := d.getImageLeft(), d.GetY()

	d.SetDrawColor(textColor.red, textColor.green, textColor.blue)
	d.SetLineWidth(0.4)
	d.SetLineCapStyle("round")
	d.SetLineJoinStyle("round")
	for _, stroke := range signature.Strokes {
		// The first segment has no length, so that a stroke of one point draws a dot.
		d.MoveTo(left+float64(stroke[0])*scale, top+float64(stroke[1])*scale)
		for index := 0; index < len(stroke); index += 2 {
			d.LineTo(left+float64(stroke[index])*scale, top+float64(stroke[index+1])*scale)
		}
		d.DrawPath("D")
	}
	d.SetY(top + heightMM)
}

func (d *custodyDocument) drawPhotos(photoIDs []model.ID) {
	var registeredIDs []model.ID
	for _, id := range photoIDs {
		switch err := d.registerPhoto(id); {
		case err == nil:
			registeredIDs = append(registeredIDs, id)
		case errors.Is(err, errPhotoLimit):
			d.writeRow("Photo", mutedStyle, id.String()+" is left out to keep this file small.")
		default:
			slog.Error("photo cannot be embedded", "photoId", id, "error", err)
			d.writeRow("Photo", warningStyle, id.String()+" could not be read.")
		}
	}

	const photosPerRow = 2
	pageWidth, _ := d.GetPageSize()
	slotWidth := (pageWidth-pageMarginMM-d.getImageLeft())/photosPerRow - imageGapMM
	for row := range slices.Chunk(registeredIDs, photosPerRow) {
		d.reserveHeight(imageGapMM + photoHeightMM)
		top := d.GetY() + imageGapMM
		for index, id := range row {
			width, height := d.GetImageInfo(id.String()).Extent()
			scale := min(slotWidth/width, photoHeightMM/height)
			left := d.getImageLeft() + float64(index)*(slotWidth+imageGapMM)
			d.ImageOptions(id.String(), left, top, width*scale, height*scale, false, fpdf.ImageOptions{}, 0, "")
		}
		d.SetY(top + photoHeightMM)
	}
}

// registerPhoto embeds a photo under its ID, once even if a batch shares it.
func (d *custodyDocument) registerPhoto(id model.ID) error {
	if d.GetImageInfo(id.String()) != nil {
		return nil
	}
	if d.photoByteCount > maxPhotoBytesPerDocument {
		return errPhotoLimit
	}
	photo, content, err := d.readPhoto(id)
	if err != nil || d.Err() {
		return errors.Join(err, d.Error())
	}
	if photo.ContentType == "image/png" {
		if content, err = convertPNG(content); err != nil {
			return fmt.Errorf("convert PNG: %w", err)
		}
	}
	d.photoByteCount += len(content)
	d.RegisterImageOptionsReader(id.String(), fpdf.ImageOptions{ImageType: "jpeg"}, bytes.NewReader(content))
	// One image that fpdf cannot parse must not fail the whole document.
	defer d.ClearError()
	return d.Error()
}
