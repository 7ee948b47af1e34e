package apitest

import (
	"bytes"
	"context"
	"io"
	"maps"
	"net/http"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"lodeline/api"
)

// routeTable finds operations with the same router as the server, since those
// of kin-openapi split a path at an encoded slash.
type routeTable struct {
	mux             *http.ServeMux
	routesByPattern map[string]*routers.Route
}

var loadRouteTable = sync.OnceValue(func() routeTable {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err == nil {
		err = document.Validate(context.Background())
	}
	if err != nil {
		panic("apitest: openapi.yaml is invalid: " + err.Error())
	}
	table := routeTable{mux: http.NewServeMux(), routesByPattern: map[string]*routers.Route{}}
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			pattern := method + " " + path
			table.mux.Handle(pattern, http.NotFoundHandler())
			table.routesByPattern[pattern] = &routers.Route{Spec: document, Path: path, PathItem: item, Method: method, Operation: operation}
		}
	}
	return table
})

// ListPatterns returns each operation of openapi.yaml as a ServeMux pattern.
func ListPatterns() []string {
	return slices.Sorted(maps.Keys(loadRouteTable().routesByPattern))
}

// validateResponse accepts any response to a request that names no operation,
// and the 500 that every operation can give.
func validateResponse(request *http.Request, response Response) error {
	table := loadRouteTable()
	_, pattern := table.mux.Handler(request)
	route := table.routesByPattern[pattern]
	if route == nil || response.Status == http.StatusInternalServerError {
		return nil
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json"),
		},
	})
}
