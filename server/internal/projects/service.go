// Package projects parses, validates, edits and publishes project configurations.
package projects

import (
	"context"
	"encoding/json"
	"fmt"
	"sync"
	"time"

	"lodeline/internal/model"
	"lodeline/internal/store"
)

// maxCacheBytes bounds the total document size of the cached versions.
const maxCacheBytes = 16 << 20

// Service reads and writes the configurations of all tenants. It is safe for concurrent use.
type Service struct {
	store *store.Store
	now   func() time.Time

	cacheMutex     sync.RWMutex
	cache          map[versionKey]*model.Configuration
	cacheByteCount int
}

type versionKey struct {
	tenantID, projectID model.ID
	version             int
}

// NewService returns a Service on st.
func NewService(st *store.Store, now func() time.Time) *Service {
	return &Service{store: st, now: now, cache: map[versionKey]*model.Configuration{}}
}

// GetCurrent returns the latest published version. The result is shared and must not be modified.
func (s *Service) GetCurrent(ctx context.Context, tenantID, projectID model.ID) (*model.Configuration, error) {
	project, err := s.store.GetProject(ctx, tenantID, projectID)
	if err != nil {
		return nil, err
	}
	return s.GetVersion(ctx, tenantID, projectID, project.ConfigVersion)
}

// GetVersion returns a published version, or model.ErrNotFound. Versions are immutable, so
// the result is cached and shared; it must not be modified.
func (s *Service) GetVersion(ctx context.Context, tenantID, projectID model.ID, version int) (*model.Configuration, error) {
	key := versionKey{tenantID, projectID, version}
	s.cacheMutex.RLock()
	configuration, isCached := s.cache[key]
	s.cacheMutex.RUnlock()
	if isCached {
		return configuration, nil
	}

	document, err := s.store.GetConfigurationDocument(ctx, tenantID, projectID, version)
	if err != nil {
		return nil, err
	}
	if configuration, err = decodeDocument(document); err != nil {
		return nil, err
	}

	s.cacheMutex.Lock()
	defer s.cacheMutex.Unlock()
	if s.cacheByteCount+len(document) > maxCacheBytes {
		clear(s.cache)
		s.cacheByteCount = 0
	}
	s.cache[key] = configuration
	s.cacheByteCount += len(document)
	return configuration, nil
}

func decodeDocument(document []byte) (*model.Configuration, error) {
	var configuration model.Configuration
	if err := json.Unmarshal(document, &configuration); err != nil {
		return nil, fmt.Errorf("decode stored configuration: %w", err)
	}
	return &configuration, nil
}

// encodeDocument writes every required list as an array, never as null.
func encodeDocument(c *model.Configuration) (string, error) {
	replaceNil(&c.Locations)
	replaceNil(&c.UnitTypes)
	replaceNil(&c.TxTypes)
	replaceNil(&c.Rules)
	for index := range c.Locations {
		replaceNil(&c.Locations[index].AllowedTxTypeIDs)
	}
	for index := range c.TxTypes {
		replaceNil(&c.TxTypes[index].Fields)
	}
	document, err := json.Marshal(c)
	if err != nil {
		return "", fmt.Errorf("encode configuration: %w", err)
	}
	if len(document) > MaxDocumentBytes {
		return "", errDocumentTooLarge
	}
	return string(document), nil
}

func replaceNil[T any](elements *[]T) {
	if *elements == nil {
		*elements = []T{}
	}
}

// Clone returns a deep copy of c that may be modified.
func Clone(c *model.Configuration) (*model.Configuration, error) {
	document, err := json.Marshal(c)
	if err != nil {
		return nil, fmt.Errorf("encode configuration: %w", err)
	}
	return decodeDocument(document)
}
