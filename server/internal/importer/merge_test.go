package importer_test

import (
	"slices"
	"testing"

	"github.com/google/go-cmp/cmp"

	"lodeline/internal/importer"
	"lodeline/internal/model"
)

var defaults = importer.Defaults{Kind: model.LocationExtraction, RadiusM: 200}

func TestNewLocationGetsTheUsualTypesOfItsKind(t *testing.T) {
	loadOut, receive := model.TxType{ID: model.NewID(), Kind: model.TxDispatch}, model.TxType{ID: model.NewID(), Kind: model.TxReceive}
	configuration := &model.Configuration{TxTypes: []model.TxType{loadOut, receive}}

	importer.Merge(configuration, mustParseFile(t, "Name,Lat,Lng,Kind\nDépôt,45.5,-73.6,landfill"), defaults)

	if actual := configuration.Locations[0].AllowedTxTypeIDs; !slices.Equal(actual, []model.ID{receive.ID}) {
		t.Errorf("allowed types = %v, expected only the receipt %v", actual, receive.ID)
	}
}

func TestKnownNameUpdatesOnlyWhatTheFileGives(t *testing.T) {
	existing := model.Location{ID: model.NewID(), Name: "DÉPÔT", Kind: model.LocationDisposal, Lat: 1, Lng: 1, RadiusM: 750}
	configuration := &model.Configuration{Locations: []model.Location{existing}}

	importer.Merge(configuration, mustParseFile(t, header+"Dépôt,45.5,-73.6"), defaults)

	existing.Lat, existing.Lng = 45.5, -73.6
	if diff := cmp.Diff([]model.Location{existing}, configuration.Locations); diff != "" {
		t.Errorf("locations (-expected +actual):\n%s", diff)
	}
}

func TestRowWithAProblemIsLeftOut(t *testing.T) {
	configuration := &model.Configuration{}

	result := importer.Merge(configuration, mustParseFile(t, header+"Dépôt,45.5,-73.6\nPit,,"), defaults)

	if len(configuration.Locations) != 1 || len(result.Skipped) != 1 {
		t.Errorf("%d locations and %d skipped rows, expected 1 and 1", len(configuration.Locations), len(result.Skipped))
	}
}
