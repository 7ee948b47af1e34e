package model

// Scope is what one user may access. Every read on behalf of a user takes it.
type Scope struct {
	TenantID    ID
	UserID      ID
	Role        Role
	Memberships []Membership
}

// FindMembership returns the membership of projectID, if there is one.
func (s Scope) FindMembership(projectID ID) (Membership, bool) {
	for _, membership := range s.Memberships {
		if membership.ProjectID == projectID {
			return membership, true
		}
	}
	return Membership{}, false
}

// HasProject reports whether the user is a member of projectID.
func (s Scope) HasProject(projectID ID) bool {
	_, ok := s.FindMembership(projectID)
	return ok
}

// HasLocation reports whether the user is assigned to locationID of projectID.
func (s Scope) HasLocation(projectID, locationID ID) bool {
	membership, ok := s.FindMembership(projectID)
	return ok && membership.HasLocation(locationID)
}

// ProjectIDs returns the projects of the scope. The result is never nil.
func (s Scope) ProjectIDs() []ID {
	projectIDs := make([]ID, len(s.Memberships))
	for index, membership := range s.Memberships {
		projectIDs[index] = membership.ProjectID
	}
	return projectIDs
}

// NarrowToProject limits the scope to projectID, or leaves it whole for nil.
// A project that the user is not a member of gives ErrNotFound, like one that
// does not exist.
func (s Scope) NarrowToProject(projectID *ID) (Scope, error) {
	if projectID == nil {
		return s, nil
	}
	membership, ok := s.FindMembership(*projectID)
	if !ok {
		return Scope{}, ErrNotFound
	}
	s.Memberships = []Membership{membership}
	return s, nil
}
