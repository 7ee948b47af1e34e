package exporter

import (
	"io"
	"log/slog"
	"mime"
	"net/http"
	"time"

	"lodeline/internal/model"
)

// Format is the file format of a download.
type Format string

// File formats.
const (
	FormatCSV   Format = "csv"
	FormatXLSX  Format = "xlsx"
	FormatEPCIS Format = "epcis"
	formatPDF   Format = "pdf"
)

var fileTypes = map[Format]struct{ extension, contentType string }{
	FormatCSV:   {".csv", "text/csv; charset=utf-8"},
	FormatXLSX:  {".xlsx", "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"},
	FormatEPCIS: {".jsonld", "application/ld+json"},
	formatPDF:   {".pdf", "application/pdf"},
}

const (
	// chunkWriteTimeout applies to each write, so that a download may last as long as it makes progress.
	chunkWriteTimeout = time.Minute
	outputBufferBytes = 64 << 10
)

// File is a download whose content is produced by Write.
type File struct {
	Name        string
	ContentType string
	Write       func(io.Writer) error
}

// Serve sends the file as an attachment. It returns an error only if nothing has been sent. A
// later failure aborts the connection, so that no client takes a truncated file for a whole one.
func (f File) Serve(w http.ResponseWriter, r *http.Request) error {
	output := &attachmentWriter{file: f, response: w}
	err := f.Write(output)
	if err != nil && output.hasStarted {
		slog.WarnContext(r.Context(), "download aborted", "contentType", f.ContentType, "error", err)
		panic(http.ErrAbortHandler)
	}
	return err
}

type attachmentWriter struct {
	file       File
	response   http.ResponseWriter
	hasStarted bool
}

func (w *attachmentWriter) Write(chunk []byte) (int, error) {
	if !w.hasStarted {
		w.hasStarted = true
		header := w.response.Header()
		header.Set("Content-Type", w.file.ContentType)
		header.Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": w.file.Name}))
	}
	// A writer without deadlines has none to extend.
	_ = http.NewResponseController(w.response).SetWriteDeadline(time.Now().Add(chunkWriteTimeout))
	return w.response.Write(chunk)
}

func newFormatError(format Format) error {
	return model.NewInvalidError("invalidFormat", "This report has no format %.20q.", format)
}
