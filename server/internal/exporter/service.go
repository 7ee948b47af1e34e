// Package exporter writes records as spreadsheets, EPCIS documents and PDFs.
package exporter

import (
	"context"
	"io"
	"strings"
	"time"

	"golang.org/x/sync/semaphore"

	"lodeline/internal/model"
	"lodeline/internal/photos"
	"lodeline/internal/projects"
	"lodeline/internal/store"
)

// An export holds a database connection and buffers while it runs, so further ones wait. An XLSX
// workbook or a PDF is assembled in memory: its weight lets only one run at a time.
const (
	totalExportWeight    = 5
	inMemoryExportWeight = 3
)

// pathSeparators can occur in a unit ID, and a client drops what precedes one in a file name.
var pathSeparators = strings.NewReplacer("/", "_", `\`, "_")

// Service builds the downloads. It is safe for concurrent use.
type Service struct {
	store          *store.Store
	configurations *projects.Service
	photos         *photos.Service
	now            func() time.Time
	runningExports *semaphore.Weighted
}

// NewService returns a Service on st.
func NewService(st *store.Store, configurations *projects.Service, photoService *photos.Service, now func() time.Time) *Service {
	return &Service{
		store: st, configurations: configurations, photos: photoService, now: now,
		runningExports: semaphore.NewWeighted(totalExportWeight),
	}
}

// Request selects records in every project of a scope.
type Request struct {
	// Dates, if set, replace the time bounds of Filter with local dates of each project.
	Dates *model.DateRange
	// Filter applies to each project; its ProjectID is ignored.
	Filter model.TransactionFilter
	Format Format
}

func (r Request) getFilter(source *catalog) model.TransactionFilter {
	filter := r.Filter
	filter.ProjectID = source.project.ID
	if r.Dates != nil {
		filter.Start, filter.End = r.Dates.GetBounds(source.zone)
	}
	return filter
}

func (r Request) getFileName(report string) string {
	if r.Dates == nil {
		return report
	}
	return report + "-" + r.Dates.From.Format(time.DateOnly) + "-to-" + r.Dates.To.Format(time.DateOnly)
}

func (s *Service) newFile(ctx context.Context, baseName string, format Format, write func(io.Writer) error) File {
	weight := int64(1)
	if format == FormatXLSX || format == formatPDF {
		weight = inMemoryExportWeight
	}
	return File{
		Name:        pathSeparators.Replace(baseName) + fileTypes[format].extension,
		ContentType: fileTypes[format].contentType,
		Write: func(output io.Writer) error {
			if err := s.runningExports.Acquire(ctx, weight); err != nil {
				return err
			}
			defer s.runningExports.Release(weight)
			return write(output)
		},
	}
}
