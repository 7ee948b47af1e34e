package projects

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"strings"
	"unicode/utf8"

	"lodeline/internal/model"
)

// MaxDocumentBytes is the largest configuration document.
const MaxDocumentBytes = 8 << 20

var errDocumentTooLarge = model.NewError(model.ErrTooLarge, "tooLarge", "The configuration is larger than 8 MB.")

// ownerIDs accepts the references that an element may carry; the document implies them.
type ownerIDs struct {
	TenantID  *model.ID `json:"tenantId"`
	ProjectID *model.ID `json:"projectId"`
}

// file is the accepted form of a document. Each Active shadows the embedded one, so that an
// omitted flag means active.
type file struct {
	Project struct {
		model.Project
		ownerIDs
		Active *bool `json:"active"`
	} `json:"project"`
	Locations []struct {
		model.Location
		ownerIDs
		Active *bool `json:"active"`
	} `json:"locations"`
	UnitTypes []struct {
		model.UnitType
		ownerIDs
	} `json:"unitTypes"`
	TxTypes []struct {
		model.TxType
		ownerIDs
		Active *bool `json:"active"`
	} `json:"txTypes"`
	Rules []struct {
		model.Rule
		ownerIDs
	} `json:"rules"`
	Statuses []model.StatusLabel `json:"statuses"`
}

// Parse decodes a configuration file. It refuses unknown properties, since a misspelled one
// would silently switch a check off. Validate checks the content.
func Parse(document []byte) (*model.Configuration, error) {
	if len(document) > MaxDocumentBytes {
		return nil, errDocumentTooLarge
	}
	if !utf8.Valid(document) {
		return nil, newParseError("The configuration file is not UTF-8 text. Save it with the UTF-8 encoding.")
	}
	document = bytes.TrimPrefix(document, []byte("\ufeff"))
	decoder := json.NewDecoder(bytes.NewReader(document))
	decoder.DisallowUnknownFields()
	var parsed file
	if err := decoder.Decode(&parsed); err != nil {
		return nil, describeDecodeError(document, err)
	}
	if _, err := decoder.Token(); !errors.Is(err, io.EOF) {
		return nil, newParseError("The configuration file has text after its closing brace.")
	}
	return parsed.toConfiguration(), nil
}

func (f *file) toConfiguration() *model.Configuration {
	isActive := func(flag *bool) bool { return flag == nil || *flag }
	c := &model.Configuration{Project: f.Project.Project, Statuses: f.Statuses}
	c.Project.Active = isActive(f.Project.Active)
	for _, element := range f.Locations {
		element.Location.Active = isActive(element.Active)
		c.Locations = append(c.Locations, element.Location)
	}
	for _, element := range f.UnitTypes {
		c.UnitTypes = append(c.UnitTypes, element.UnitType)
	}
	for _, element := range f.TxTypes {
		element.TxType.Active = isActive(element.Active)
		c.TxTypes = append(c.TxTypes, element.TxType)
	}
	for _, element := range f.Rules {
		c.Rules = append(c.Rules, element.Rule)
	}
	return c
}

func describeDecodeError(document []byte, err error) error {
	getLineNumber := func(offset int64) int { return bytes.Count(document[:offset], []byte("\n")) + 1 }
	if syntaxError, ok := errors.AsType[*json.SyntaxError](err); ok {
		return newParseError("The file is not a configuration in JSON. Line %d: %v.", getLineNumber(syntaxError.Offset), err)
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		property := typeError.Field[strings.LastIndex(typeError.Field, ".")+1:]
		return newParseError("Line %d of the configuration file: “%s” cannot be a JSON %.40s.",
			getLineNumber(typeError.Offset), property, typeError.Value)
	}
	if errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF) {
		return newParseError("The configuration file is empty or cut short.")
	}
	return newParseError("The configuration file cannot be read: %.200s.", strings.TrimPrefix(err.Error(), "json: "))
}

func newParseError(format string, args ...any) error {
	return model.NewInvalidError("malformedConfiguration", format, args...)
}
