package model

import (
	"bytes"
	"database/sql/driver"
	"encoding/json"

	"github.com/shopspring/decimal"
)

// Values holds a transaction's field values by key. An element is a json.Number, a string,
// a bool, or the decoded JSON object of a Signature.
type Values map[string]any

// Bounds of a signature's coordinates and size.
const (
	SignatureWidth     = 1000
	SignatureHeight    = 400
	MaxSignaturePoints = 2000
)

// Signature is the value of a signature field. Each stroke alternates x and y coordinates.
type Signature struct {
	SignerName string  `json:"signerName"`
	Strokes    [][]int `json:"strokes"`
}

// GetNumber returns the value of a number field, or false if it is absent or of another kind.
func (v Values) GetNumber(key string) (decimal.Decimal, bool) {
	text, ok := v[key].(json.Number)
	if !ok {
		return decimal.Zero, false
	}
	number, err := decimal.NewFromString(text.String())
	return number, err == nil
}

// GetSignature returns the value of a signature field, or false if it is absent or malformed.
func (v Values) GetSignature(key string) (Signature, bool) {
	object, ok := v[key].(map[string]any)
	if !ok {
		return Signature{}, false
	}
	encoded, err := json.Marshal(object)
	if err != nil {
		return Signature{}, false
	}
	var signature Signature
	decoder := json.NewDecoder(bytes.NewReader(encoded))
	decoder.DisallowUnknownFields()
	err = decoder.Decode(&signature)
	return signature, err == nil
}

// UnmarshalJSON decodes numbers as json.Number, so that they stay exact.
func (v *Values) UnmarshalJSON(data []byte) error {
	return decodeWithExactNumbers(data, (*map[string]any)(v))
}

func decodeWithExactNumbers(data []byte, destination any) error {
	decoder := json.NewDecoder(bytes.NewReader(data))
	decoder.UseNumber()
	return decoder.Decode(destination)
}

// Value implements driver.Valuer. Nil values are stored as NULL.
func (v Values) Value() (driver.Value, error) {
	if v == nil {
		return nil, nil
	}
	return EncodeJSONColumn(v)
}

// Scan implements sql.Scanner.
func (v *Values) Scan(source any) error {
	*v = nil
	content, isText := source.([]byte)
	if !isText {
		return DecodeJSONColumn(source, v)
	}
	// encoding/json fills an interface without reflection, which exports need for their speed.
	var decoded any
	err := decodeWithExactNumbers(content, &decoded)
	*v, _ = decoded.(map[string]any)
	return err
}
