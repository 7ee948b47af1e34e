package model

// Page is one part of a list. NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T     `json:"items"`
	NextCursor *string `json:"nextCursor"`
}

// UnitChanges is one page of the unit status download. After the last page,
// NextCursor resumes at the next sync.
type UnitChanges struct {
	Items      []Unit `json:"items"`
	NextCursor string `json:"nextCursor"`
	HasMore    bool   `json:"hasMore"`
}
