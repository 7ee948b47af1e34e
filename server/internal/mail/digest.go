package mail

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"lodeline/internal/display"
	"lodeline/internal/model"
	"lodeline/internal/projects"
	"lodeline/internal/store"
)

const (
	// maxDigestAnomalyCount bounds memory; the rest go into the next digest.
	maxDigestAnomalyCount = 5000
	maxListedGroupCount   = 50
)

// Digest mails each supervisor the new open anomalies at their locations.
type Digest struct {
	store     *store.Store
	projects  *projects.Service
	publicURL string
	now       func() time.Time
}

// NewDigest returns a Digest. With an empty publicURL its messages carry no link.
func NewDigest(st *store.Store, projectService *projects.Service, publicURL string, now func() time.Time) *Digest {
	return &Digest{store: st, projects: projectService, publicURL: publicURL, now: now}
}

// QueueDigests puts one message per supervisor in the outbox, for the anomalies
// that no digest has listed and that are not waiting for another device to sync.
func (d *Digest) QueueDigests(ctx context.Context) error {
	tenants, err := d.store.ListTenants(ctx)
	for _, tenant := range tenants {
		err = errors.Join(err, d.queueTenantDigests(ctx, tenant.ID))
	}
	return err
}

func (d *Digest) queueTenantDigests(ctx context.Context, tenantID model.ID) error {
	now := d.now()
	anomalies, err := d.store.ListUnnotifiedAnomalies(ctx, tenantID, now, maxDigestAnomalyCount)
	if err != nil || len(anomalies) == 0 {
		return err
	}
	users, err := d.store.ListUsers(ctx, tenantID)
	if err != nil {
		return err
	}
	configurations := map[model.ID]*model.Configuration{}
	anomalyIDs := make([]model.ID, len(anomalies))
	for index, anomaly := range anomalies {
		anomalies[index].Refresh(now)
		anomalyIDs[index] = anomaly.ID
		if configurations[anomaly.ProjectID] == nil {
			if configurations[anomaly.ProjectID], err = d.projects.GetCurrent(ctx, tenantID, anomaly.ProjectID); err != nil {
				return err
			}
		}
	}

	var messages []model.Mail
	for _, user := range users {
		if user.Role != model.RoleSupervisor || !user.IsActive() || user.Email == "" {
			continue
		}
		if visible := selectVisibleAnomalies(anomalies, user.Scope()); len(visible) > 0 {
			messages = append(messages, d.composeMessage(user, visible, configurations))
		}
	}
	return d.store.EnqueueDigests(ctx, tenantID, anomalyIDs, messages, now)
}

func (d *Digest) composeMessage(user model.User, anomalies []model.Anomaly, configurations map[model.ID]*model.Configuration) model.Mail {
	summary := "1 new anomaly"
	if len(anomalies) > 1 {
		summary = fmt.Sprintf("%d new anomalies", len(anomalies))
	}
	paragraphs := []string{fmt.Sprintf("Hello %s,", user.DisplayName), fmt.Sprintf("You have %s to review.", summary)}
	groups := groupAnomalies(anomalies)
	for _, group := range groups[:min(len(groups), maxListedGroupCount)] {
		paragraphs = append(paragraphs, describeGroup(group, configurations[group[0].ProjectID]))
	}
	if len(groups) > maxListedGroupCount {
		paragraphs = append(paragraphs, "More anomalies are open than this message can list.")
	}
	closing := "Review them in the Anomalies tab of the Lodeline app"
	if d.publicURL != "" {
		closing += ", or in the back office:\n" + d.publicURL + "/admin/"
	} else {
		closing += "."
	}
	return model.Mail{
		TenantID:  user.TenantID,
		Recipient: user.Email,
		Subject:   "Lodeline: " + summary,
		Body:      strings.Join(append(paragraphs, closing), "\n\n") + "\n",
	}
}

func selectVisibleAnomalies(anomalies []model.Anomaly, scope model.Scope) []model.Anomaly {
	return slices.DeleteFunc(slices.Clone(anomalies), func(anomaly model.Anomaly) bool {
		locationIDs := []*model.ID{&anomaly.LocationID, anomaly.OriginLocationID, anomaly.DestinationLocationID}
		return !slices.ContainsFunc(locationIDs, func(locationID *model.ID) bool {
			return locationID != nil && scope.HasLocation(anomaly.ProjectID, *locationID)
		})
	})
}

// groupAnomalies gathers anomalies by group key, in order of first appearance.
// Each overdue unit stays on its own, since each has to be found.
func groupAnomalies(anomalies []model.Anomaly) [][]model.Anomaly {
	var groups [][]model.Anomaly
	indexesByKey := map[model.ID]int{}
	for _, anomaly := range anomalies {
		index, isKnown := indexesByKey[anomaly.GroupKey]
		if !isKnown || anomaly.Kind == model.KindMaxGapHours {
			index = len(groups)
			indexesByKey[anomaly.GroupKey] = index
			groups = append(groups, nil)
		}
		groups[index] = append(groups[index], anomaly)
	}
	return groups
}

func describeGroup(group []model.Anomaly, configuration *model.Configuration) string {
	labels, anomaly := display.Labels{configuration}, group[0]
	text := fmt.Sprintf("%s: %s\n%s at %s, %s", anomaly.UnitID, labels.DescribeAnomaly(anomaly.Finding),
		labels.GetTxTypeName(anomaly.TxTypeID), labels.GetLocationName(anomaly.LocationID), configuration.Project.Name)
	if len(group) > 1 {
		text += fmt.Sprintf("\n%d more of this kind came from the same phone that day.", len(group)-1)
	}
	return text
}
