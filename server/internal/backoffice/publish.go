package backoffice

import (
	"fmt"
	"net/http"
	"slices"

	"lodeline/internal/model"
	"lodeline/internal/projects"
)

const publishPath = "/publish"

func (s *Server) listPublishRoutes() []route {
	return []route{
		{"GET " + projectPattern + publishPath, forAdministrators, s.showReview},
		{"POST " + projectPattern + publishPath, forAdministrators, s.publishDraft},
		{"POST " + projectPattern + "/discard", forAdministrators, s.discardDraft},
	}
}

func (s *Server) showReview(w http.ResponseWriter, r *request) error {
	return s.renderReview(w, r, nil)
}

// renderReview shows the draft as it is now, with the reason of a failed action if there is one.
func (s *Server) renderReview(w http.ResponseWriter, r *request, actionErr error) error {
	draft, err := s.getDraft(r)
	if err != nil {
		return err
	}
	changes, pager := draft.ListChanges(), newPager(r)
	// Hundreds of imported locations must not push a changed rule off the first page.
	slices.SortStableFunc(changes, func(a, b projects.Change) int { return getReviewRank(a) - getReviewRank(b) })
	shownChanges := selectPage(&pager, changes)
	reviewPage := page{Template: "publish", Form: newForm(nil), Data: map[string]any{
		"Draft": draft, "Changes": shownChanges, "ChangeCount": len(changes), "Pager": pager,
		"NextVersion": draft.Published.Project.ConfigVersion + 1,
		"Warnings":    listPublishWarnings(draft),
	}}
	if actionErr != nil {
		return s.renderFormError(w, r, reviewPage, actionErr)
	}
	return s.render(w, r, reviewPage)
}

func getReviewRank(change projects.Change) int {
	if change.Noun == projects.LocationNoun {
		return 1
	}
	return 0
}

// listPublishWarnings returns the consequences that an administrator may not expect of a valid draft.
func listPublishWarnings(draft projects.Draft) (warnings []string) {
	c, published := draft.Configuration, draft.Published
	if draft.IsOutdated() {
		warnings = append(warnings, fmt.Sprintf(
			"Version %d was published from a file after this draft was started. Publishing the draft undoes that file’s changes, as listed below.",
			published.Project.ConfigVersion))
	}
	for _, txType := range published.TxTypes {
		if c.FindTxType(txType.ID) == nil {
			warnings = append(warnings, fmt.Sprintf(
				"“%s” is removed. Records of this type that are still waiting on a phone will be refused.", txType.Name))
		}
	}
	for _, unitType := range published.UnitTypes {
		if edited := c.FindUnitType(unitType.ID); edited != nil && edited.QuantityUnit != unitType.QuantityUnit {
			warnings = append(warnings, fmt.Sprintf(
				"“%s” changes its unit of measure. If loads are on their way or in a stockpile, add a new unit type instead.", unitType.Name))
		}
	}
	if !slices.ContainsFunc(c.Locations, func(location model.Location) bool { return location.Active }) {
		warnings = append(warnings, "There is no active location, so operators cannot record anything yet.")
	}
	if len(c.UnitTypes) == 0 {
		warnings = append(warnings, "There is no unit type, so phones accept no ID.")
	}
	return warnings
}

func (s *Server) publishDraft(w http.ResponseWriter, r *request) error {
	version, err := s.Projects.PublishDraft(r.Context(), r.Scope, r.Configuration.Project.ID, r.PostForm.Get("stamp"))
	if err != nil {
		return s.renderReview(w, r, err)
	}
	return redirect(w, r, r.getProjectPath(publishPath), fmt.Sprintf("Version %d is published. Phones get it at their next sync.", version))
}

func (s *Server) discardDraft(w http.ResponseWriter, r *request) error {
	if err := s.Projects.DiscardDraft(r.Context(), r.Scope, r.Configuration.Project.ID, r.PostForm.Get("stamp")); err != nil {
		return s.renderReview(w, r, err)
	}
	return redirect(w, r, r.getProjectPath(publishPath), "The draft is discarded.")
}
