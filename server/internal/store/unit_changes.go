package store

import (
	"context"
	"fmt"
	"slices"
	"time"

	"lodeline/internal/model"
)

// UnitChangesPageSize is the number of units on a full page of ListUnitChanges.
const UnitChangesPageSize = 1000

// commitOverlap is how far a download reaches back before the start of the previous one. A row
// is stamped by its statement but visible only from its commit, and in between ingest can wait
// for the locks of three rollup tables, 50 seconds each by default.
const commitOverlap = 3 * time.Minute

// unitChangesCursor is the state of a download, which spans one or more pages.
type unitChangesCursor struct {
	// ProjectsDigest identifies the projects that Since is valid for.
	ProjectsDigest model.ID
	Since          time.Time `json:",omitzero"`
	// StartedAt and Last are zero before the first page of a download.
	StartedAt time.Time    `json:",omitzero"`
	Last      unitPosition `json:",omitzero"`
}

type changedUnitRow struct {
	model.Unit
	UpdatedAt time.Time `db:"updated_at"`
}

// ListUnitChanges lists the units of the scope's projects that changed since cursor, or all of
// them for an empty cursor. Consecutive downloads overlap, so a unit can be listed again.
func (s *Store) ListUnitChanges(ctx context.Context, scope model.Scope, cursor string) (model.UnitChanges, error) {
	state, err := s.resumeUnitDownload(ctx, scope, cursor)
	if err != nil {
		return model.UnitChanges{}, err
	}
	rows, err := selectWhere[changedUnitRow](ctx, s, "SELECT updated_at, "+unitColumns+" FROM units",
		matchProjects(scope).and(state.matchRemainingUnits()),
		fmt.Sprintf("ORDER BY project_id, updated_at, id LIMIT %d", UnitChangesPageSize+1))
	if err != nil {
		return model.UnitChanges{}, wrapError("list unit changes", err)
	}

	changes := model.UnitChanges{HasMore: len(rows) > UnitChangesPageSize}
	if changes.HasMore {
		rows = rows[:UnitChangesPageSize]
		last := rows[len(rows)-1]
		state.Last = unitPosition{Time: last.UpdatedAt, UnitKey: last.GetKey()}
	} else {
		state = unitChangesCursor{ProjectsDigest: state.ProjectsDigest, Since: state.StartedAt.Add(-commitOverlap)}
	}
	changes.Items = make([]model.Unit, len(rows))
	for index, row := range rows {
		changes.Items[index] = row.Unit
	}
	changes.NextCursor, err = encodeCursor(state)
	return changes, err
}

// resumeUnitDownload starts over if the cursor was issued for other projects, because the
// caller has none of the earlier units of a project that it joined since.
func (s *Store) resumeUnitDownload(ctx context.Context, scope model.Scope, cursor string) (state unitChangesCursor, err error) {
	if cursor != "" {
		if state, err = decodeCursor[unitChangesCursor](cursor); err != nil {
			return state, err
		}
	}
	projectIDs := scope.ProjectIDs()
	slices.SortFunc(projectIDs, model.CompareIDs)
	if digest := model.DeriveID(scope.TenantID, fmt.Sprint(projectIDs)); state.ProjectsDigest != digest {
		state = unitChangesCursor{ProjectsDigest: digest}
	}
	if state.StartedAt.IsZero() {
		// The database's clock stamps updated_at, so no other clock is comparable.
		err = s.db.GetContext(ctx, &state.StartedAt, "SELECT NOW(3)")
	}
	return state, wrapError("read database time", err)
}

func (c unitChangesCursor) matchRemainingUnits() condition {
	isChanged := match("TRUE")
	if !c.Since.IsZero() {
		isChanged = match("updated_at >= ?", c.Since)
	}
	if c.Last.Time.IsZero() {
		return isChanged
	}
	return isChanged.and(matchAny(
		match("project_id > ?", c.Last.ProjectID),
		match("project_id = ?", c.Last.ProjectID).and(matchAfter("updated_at", "id", c.Last.Time, c.Last.UnitID)),
	))
}
