package ingest

import (
	"bytes"
	"encoding/json"
)

// MaxPayloadBytes bounds the text of one transaction.
const MaxPayloadBytes = 1 << 20

// These limits bound the memory of a request's decoded payloads. A JSON object takes about 350
// bytes and another value about 50, however short its text.
const (
	maxObjectCount = 20_000
	maxValueCount  = 250_000
)

// HasTooManyValues reports whether payloads together exceed maxObjectCount or maxValueCount. It
// counts delimiters without parsing, so those inside strings count too.
func HasTooManyValues(payloads ...json.RawMessage) bool {
	var objectCount, valueCount int
	for _, payload := range payloads {
		objectCount += bytes.Count(payload, []byte("{"))
		valueCount += bytes.Count(payload, []byte(",")) + bytes.Count(payload, []byte("["))
	}
	return objectCount > maxObjectCount || valueCount > maxValueCount
}
