package model

// ChangeType names the data that a Change affects.
type ChangeType string

// Change types.
const (
	ChangeTransactions  ChangeType = "transactions"
	ChangeAnomalies     ChangeType = "anomalies"
	ChangeConfiguration ChangeType = "configuration"
	ChangeAccount       ChangeType = "account"
)

// Change says that data of one tenant changed. An ID that does not apply to its type is zero.
type Change struct {
	Type      ChangeType `db:"change_type"`
	ProjectID ID         `db:"project_id"`
	// The locations at which a changed anomaly is visible.
	LocationID            ID `db:"location_id"`
	OriginLocationID      ID `db:"origin_location_id"`
	DestinationLocationID ID `db:"destination_location_id"`
}

// ChangeMarker is a Change with a value that differs for each occurrence of it.
type ChangeMarker struct {
	Change
	Revision string `db:"revision"`
}
