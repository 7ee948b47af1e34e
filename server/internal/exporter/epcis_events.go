package exporter

import (
	"net/url"
	"time"

	"github.com/shopspring/decimal"

	"lodeline/internal/chain"
	"lodeline/internal/model"
	"lodeline/internal/rules"
)

// epcisVocabulary maps a transaction kind to terms of the GS1 Core Business Vocabulary.
var epcisVocabulary = map[model.TxKind]struct{ bizStep, disposition string }{
	model.TxDispatch: {"shipping", "in_transit"},
	model.TxReceive:  {"receiving", "in_progress"},
	model.TxMeasure:  {"sensor_reporting", ""},
	model.TxReject:   {"inspecting", "non_conformant"},
	model.TxTerminal: {"decommissioning", "disposed"},
	model.TxMerge:    {"storing", ""},
	model.TxSplit:    {"loading", ""},
	model.TxOther:    {"other", ""},
}

// epcisUnits maps a unit to its UN/CEFACT code.
var epcisUnits = map[model.QuantityUnit]string{model.Tonnes: "TNE", model.Kilograms: "KGM", model.CubicMeters: "MTQ"}

type epcisEvent struct {
	Type                string                 `json:"type"`
	EventID             string                 `json:"eventID"`
	EventTime           time.Time              `json:"eventTime"`
	EventTimeZoneOffset string                 `json:"eventTimeZoneOffset"`
	RecordTime          time.Time              `json:"recordTime"`
	ErrorDeclaration    *epcisErrorDeclaration `json:"errorDeclaration,omitempty"`
	Action              string                 `json:"action,omitempty"`
	QuantityList        []epcisQuantity        `json:"quantityList,omitempty"`
	InputQuantityList   []epcisQuantity        `json:"inputQuantityList,omitempty"`
	OutputQuantityList  []epcisQuantity        `json:"outputQuantityList,omitempty"`
	BizStep             string                 `json:"bizStep"`
	Disposition         string                 `json:"disposition,omitempty"`
	ReadPoint           epcisReference         `json:"readPoint"`
	DestinationList     []epcisDestination     `json:"destinationList,omitempty"`
	TransactionType     string                 `json:"lodeline:transactionType"`
	RecordedBy          string                 `json:"lodeline:recordedBy"`
	Values              map[string]cell        `json:"lodeline:values"`
}

// epcisQuantity identifies a unit at class level, which is how EPCIS describes a lot of bulk material.
type epcisQuantity struct {
	EPCClass string           `json:"epcClass"`
	Quantity *decimal.Decimal `json:"quantity,omitempty"`
	Unit     string           `json:"uom,omitempty"`
}

type epcisReference struct {
	ID string `json:"id"`
}

type epcisDestination struct {
	Type        string `json:"type"`
	Destination string `json:"destination"`
}

type epcisErrorDeclaration struct {
	DeclarationTime    time.Time `json:"declarationTime"`
	Reason             string    `json:"reason"`
	CorrectiveEventIDs []string  `json:"correctiveEventIDs,omitempty"`
	Comment            string    `json:"lodeline:comment"`
}

// listEPCISEvents returns the event as captured. EPCIS never changes an event, so each correction
// adds a copy of the last one with an error declaration and, unless it voids, a corrective event.
func listEPCISEvents(source *catalog, transaction *model.Transaction, corrections []model.Correction) []epcisEvent {
	capturedValues := transaction.Values
	if transaction.OriginalValues != nil {
		capturedValues = transaction.OriginalValues
	}
	events := []epcisEvent{newEPCISEvent(source, transaction, capturedValues)}

	for _, correction := range corrections {
		erroneous := events[len(events)-1]
		erroneous.RecordTime = correction.CreatedAt
		erroneous.ErrorDeclaration = &epcisErrorDeclaration{
			DeclarationTime: correction.CreatedAt, Reason: "did_not_occur", Comment: correction.Reason,
		}
		events = append(events, erroneous)

		if correction.Kind == model.CorrectionAmend {
			corrective := newEPCISEvent(source, transaction, correction.Values)
			corrective.EventID, corrective.RecordTime = getUUIDURI(correction.ID), correction.CreatedAt
			erroneous.ErrorDeclaration.Reason = "incorrect_data"
			erroneous.ErrorDeclaration.CorrectiveEventIDs = []string{corrective.EventID}
			events = append(events, corrective)
		}
	}
	return events
}

func newEPCISEvent(source *catalog, transaction *model.Transaction, values model.Values) epcisEvent {
	txType := source.findCapturedType(transaction)
	localTime := transaction.EffectiveAt.In(source.zone)
	event := epcisEvent{
		EventID:             getUUIDURI(transaction.ID),
		EventTime:           localTime,
		EventTimeZoneOffset: localTime.Format("-07:00"),
		RecordTime:          transaction.ReceivedAt,
		BizStep:             epcisVocabulary[transaction.TxKind].bizStep,
		Disposition:         epcisVocabulary[transaction.TxKind].disposition,
		ReadPoint:           epcisReference{ID: getUUIDURI(transaction.LocationID)},
		TransactionType:     txType.Code,
		RecordedBy:          source.userNames[transaction.UserID],
		Values:              make(map[string]cell, len(values)),
	}
	for key := range values {
		event.Values["lodeline:"+key] = newValueCell(values, key)
	}
	if transaction.DestinationLocationID != nil {
		event.DestinationList = []epcisDestination{{Type: "location", Destination: getUUIDURI(*transaction.DestinationLocationID)}}
	}

	quantity := rules.ComputeQuantity(txType, values)
	if transaction.TxKind.UsesStockpile() {
		sourceUnitID, targetUnitID := chain.GetFlowEnds(transaction)
		event.Type = "TransformationEvent"
		event.InputQuantityList = listEPCISQuantities(transaction, sourceUnitID, quantity)
		event.OutputQuantityList = listEPCISQuantities(transaction, targetUnitID, quantity)
	} else {
		event.Type, event.Action = "ObjectEvent", "OBSERVE"
		event.QuantityList = listEPCISQuantities(transaction, transaction.UnitID, quantity)
	}
	return event
}

func listEPCISQuantities(transaction *model.Transaction, unitID string, quantity *decimal.Decimal) []epcisQuantity {
	element := epcisQuantity{EPCClass: "urn:lodeline:" + transaction.ProjectID.String() + ":unit:" + url.PathEscape(unitID)}
	// EPCIS allows only positive quantities.
	if quantity != nil && quantity.IsPositive() {
		element.Quantity, element.Unit = quantity, epcisUnits[transaction.QuantityUnit]
	}
	return []epcisQuantity{element}
}

func getUUIDURI(id model.ID) string {
	return "urn:uuid:" + id.String()
}
