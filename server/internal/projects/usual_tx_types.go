package projects

import (
	"slices"

	"lodeline/internal/model"
)

// usualTxKinds lists what is usually recorded at each kind of location.
var usualTxKinds = map[model.LocationKind][]model.TxKind{
	model.LocationExtraction: {model.TxDispatch, model.TxMeasure, model.TxOther},
	model.LocationTransfer: {
		model.TxDispatch, model.TxMeasure, model.TxOther, model.TxReceive, model.TxReject, model.TxMerge, model.TxSplit,
	},
	model.LocationTreatment: {
		model.TxDispatch, model.TxMeasure, model.TxOther, model.TxReceive, model.TxReject, model.TxMerge, model.TxSplit,
		model.TxTerminal,
	},
	model.LocationDisposal: {model.TxMeasure, model.TxOther, model.TxReceive, model.TxReject, model.TxTerminal},
}

// ListUsualTxTypeIDs returns the transaction types that a new location of the given kind starts with.
func ListUsualTxTypeIDs(c *model.Configuration, kind model.LocationKind) []model.ID {
	var ids []model.ID
	for _, txType := range c.TxTypes {
		if slices.Contains(usualTxKinds[kind], txType.Kind) {
			ids = append(ids, txType.ID)
		}
	}
	return ids
}

// HasUsualTxTypes reports whether location allows exactly the usual transaction types of its kind.
func HasUsualTxTypes(c *model.Configuration, location model.Location) bool {
	return slices.Equal(
		slices.SortedFunc(slices.Values(location.AllowedTxTypeIDs), model.CompareIDs),
		slices.SortedFunc(slices.Values(ListUsualTxTypeIDs(c, location.Kind)), model.CompareIDs))
}
