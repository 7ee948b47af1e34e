package exporter

import (
	"bufio"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"slices"
	"time"

	"lodeline/internal/model"
)

// The event list is streamed between these two parts. The arguments are the creation time and
// the list of locations.
const (
	epcisPrefix = `{"@context":["https://ref.gs1.org/standards/epcis/2.0.0/epcis-context.jsonld",` +
		`{"lodeline":"urn:lodeline:vocabulary:"}],"type":"EPCISDocument","schemaVersion":"2.0","creationDate":%q,` +
		`"epcisHeader":{"epcisMasterData":{"vocabularyList":[` +
		`{"type":"urn:epcglobal:epcis:vtype:BusinessLocation","vocabularyElementList":%s}]}},` +
		`"epcisBody":{"eventList":[`
	epcisSuffix = "]}}\n"
)

type epcisLocation struct {
	ID         string           `json:"id"`
	Attributes []epcisAttribute `json:"attributes"`
}

type epcisAttribute struct {
	ID        string `json:"id"`
	Attribute string `json:"attribute"`
}

func (s *Service) writeEPCIS(ctx context.Context, output io.Writer, scope model.Scope, request Request, catalogs []*catalog) error {
	locations, err := json.Marshal(listEPCISLocations(catalogs))
	if err != nil {
		return fmt.Errorf("encode locations: %w", err)
	}
	// A bufio.Writer keeps its first error, which Encode or Flush then returns.
	buffer := bufio.NewWriterSize(output, outputBufferBytes)
	_, _ = fmt.Fprintf(buffer, epcisPrefix, s.now().UTC().Format(time.RFC3339), locations)

	encoder := json.NewEncoder(buffer)
	separator := ""
	err = s.visitTransactions(ctx, scope, request, catalogs, func(source *catalog, transaction *model.Transaction) error {
		corrections, err := s.store.ListCorrections(ctx, scope.TenantID, transaction)
		if err != nil {
			return err
		}
		for _, event := range listEPCISEvents(source, transaction, corrections) {
			_, _ = buffer.WriteString(separator)
			separator = ","
			if err := encoder.Encode(event); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return err
	}
	_, _ = buffer.WriteString(epcisSuffix)
	return buffer.Flush()
}

func listEPCISLocations(catalogs []*catalog) []epcisLocation {
	locations := []epcisLocation{}
	for _, source := range catalogs {
		for _, id := range slices.SortedFunc(maps.Keys(source.locations), model.CompareIDs) {
			locations = append(locations, epcisLocation{
				ID:         getUUIDURI(id),
				Attributes: []epcisAttribute{{ID: "urn:epcglobal:cbv:mda#name", Attribute: source.locations[id].Name}},
			})
		}
	}
	return locations
}
