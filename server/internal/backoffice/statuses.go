package backoffice

import (
	"slices"

	"lodeline/internal/model"
	"lodeline/internal/projects"
)

const statusesPath = "/statuses"

var statusEditor = editor[model.StatusLabel]{
	template: "status_form",
	find:     findStatus,
	add: func(e *editing) *model.StatusLabel {
		e.Configuration.Statuses = projects.ListStatuses(e.Configuration)
		return appendElement(&e.Configuration.Statuses, model.StatusLabel{})
	},
	fill: func(e *editing, status *model.StatusLabel) { e.form.setValue("name", status.Label) },
	read: readStatus,
	describe: func(e *editing, status *model.StatusLabel) map[string]any {
		return map[string]any{"Origin": describeStatusOrigin(e.Configuration, status.Key)}
	},
	getNextPath: func(*editing, *model.StatusLabel) string { return statusesPath },
}

func (s *Server) listStatusRoutes() []route {
	const pattern = projectPattern + statusesPath
	return append(listEditorRoutes(s, statusEditor, statusesPath, "statusKey"),
		route{"GET " + pattern, forAdministrators, s.showDraftList("statuses", describeStatuses)},
		route{"POST " + pattern + "/{statusKey}/remove", forAdministrators, s.changeDraft(removedMessage, removeStatus)},
	)
}

type statusRow struct {
	model.StatusLabel
	Origin string
}

func describeStatuses(_ *request, c *model.Configuration) (map[string]any, error) {
	var rows []statusRow
	for _, status := range projects.ListStatuses(c) {
		rows = append(rows, statusRow{status, describeStatusOrigin(c, status.Key)})
	}
	return map[string]any{"Rows": rows}, nil
}

// describeStatusOrigin says how a unit gets a status, or returns "" if nothing sets it.
func describeStatusOrigin(c *model.Configuration, key string) string {
	if key == model.StatusNew {
		return "Before anything is recorded"
	}
	var txTypeIDs []model.ID
	for _, txType := range c.TxTypes {
		if key != "" && txType.NextStatus == key {
			txTypeIDs = append(txTypeIDs, txType.ID)
		}
	}
	if len(txTypeIDs) == 0 {
		return ""
	}
	return "After " + projects.DescribeTxTypes(c, txTypeIDs)
}

// findStatus first gives every status a label, so that one without can be edited too.
func findStatus(e *editing) *model.StatusLabel {
	c := e.Configuration
	c.Statuses = projects.ListStatuses(c)
	index := slices.IndexFunc(c.Statuses, func(status model.StatusLabel) bool { return status.Key == e.request.PathValue("statusKey") })
	if index < 0 {
		return nil
	}
	return &c.Statuses[index]
}

func readStatus(e *editing, status *model.StatusLabel) {
	statuses := e.Configuration.Statuses
	status.Label = readUniqueName(e.form, statuses, status, func(other model.StatusLabel) string { return other.Label })
	if e.isNew {
		status.Key = generateKey(status.Label, func(key string) bool {
			return slices.ContainsFunc(statuses, func(other model.StatusLabel) bool { return other.Key == key })
		})
	}
}

func removeStatus(e *editing) (string, error) {
	status := findStatus(e)
	if status != nil && describeStatusOrigin(e.Configuration, status.Key) != "" {
		return "", newInUseError("Loads still get the status “%s”. Change the transaction types that set it first.", status.Label)
	}
	return statusesPath, removeElement(&e.Configuration.Statuses, status)
}
