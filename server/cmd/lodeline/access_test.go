package main

import (
	"cmp"
	"log/slog"
	"maps"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"
	"time"

	"lodeline/internal/apitest"
	"lodeline/internal/fixture"
	"lodeline/internal/ingesttest"
	"lodeline/internal/model"
	"lodeline/internal/photos"
	"lodeline/internal/testdb"
)

func TestAccessTableCoversEveryRoute(t *testing.T) {
	patterns := slices.Concat(apitest.ListPatterns(), newTestServices(t).newBackOffice().Patterns())
	rules := listAccessRules()

	for _, pattern := range patterns {
		if _, ok := rules[pattern]; !ok {
			t.Errorf("access_table_test.go has no rule for %q", pattern)
		}
	}
	for pattern := range rules {
		if !slices.Contains(patterns, pattern) {
			t.Errorf("access_table_test.go has a rule for %q, which is not a route", pattern)
		}
	}
}

func TestEveryRouteAdmitsOnlyItsCallers(t *testing.T) {
	s := newTestServices(t)
	router := s.newRouter()
	readOnlyScenario := newAccessScenario(t, s)
	rules := listAccessRules()

	for _, pattern := range slices.Sorted(maps.Keys(rules)) {
		t.Run(pattern, func(t *testing.T) {
			rule, scenario := rules[pattern], readOnlyScenario
			method, path, hasMethod := strings.Cut(pattern, " ")
			if !hasMethod {
				method = http.MethodGet
			}
			if method != http.MethodGet {
				scenario = newAccessScenario(t, s)
			}
			for c := range callerCount {
				response := httptest.NewRecorder()

				router.ServeHTTP(response, scenario.newRequest(c, method, cmp.Or(rule.path, path), rule.body))

				if actual := classifyResponse(response, scenario.expandPlaceholders(c, rule.evidence)); actual != rule.policy[c] {
					t.Errorf("%s: %s (status %d), expected %s", callerNames[c], actual, response.Code, rule.policy[c])
				}
			}
		})
	}
}

func classifyResponse(response *httptest.ResponseRecorder, evidence string) outcome {
	hasEvidence := strings.Contains(response.Body.String(), evidence)
	// Signing out also leads to the sign-in page, but deletes a cookie on the way.
	isSentToSignIn := strings.HasPrefix(response.Header().Get("Location"), "/admin/sign-in") && response.Header().Get("Set-Cookie") == ""
	refusal := map[int]outcome{
		http.StatusUnauthorized: unauthenticated, http.StatusForbidden: forbidden, http.StatusNotFound: notFound,
	}[response.Code]
	switch {
	case response.Code >= http.StatusInternalServerError:
		return "server error"
	case isSentToSignIn:
		return unauthenticated
	case refusal != "" && evidence != "" && hasEvidence:
		return "refused with the data in the response"
	case refusal != "":
		return refusal
	case hasEvidence:
		return admitted
	}
	return filtered
}

func newTestServices(t *testing.T) *services {
	t.Helper()
	settings, err := readServeSettings(invocation{environment: newEmptyInstallation(t, "").environment})
	checkError(t, err)
	s, err := newServices(settings, testdb.Open(t), slog.New(slog.NewTextHandler(t.Output(), nil)))
	checkError(t, err)
	return s
}

// accessScenario is a project with one record of each kind at its pit, and the credentials of each caller.
type accessScenario struct {
	// placeholders alternates names and values.
	placeholders  []string
	projectIDs    [callerCount]model.ID
	bearerTokens  [callerCount]string
	browserTokens [callerCount]string
}

func newAccessScenario(t *testing.T, s *services) *accessScenario {
	t.Helper()
	const statusKey = "quarantined"
	target := ingesttest.NewTenant(t, func(project *fixture.Project) {
		project.Configuration.Statuses = []model.StatusLabel{{Key: statusKey, Label: "Quarantined"}}
	})
	scenario := &accessScenario{placeholders: append(storeTargetRecords(t, s, target),
		"{targetProjectID}", target.ID.String(), "{version}", "1", "{locationID}", target.Pit.ID.String(),
		"{unitTypeID}", target.Truckload.ID.String(), "{txTypeID}", target.LoadOut.ID.String(), "{fieldKey}", "plate",
		"{statusKey}", statusKey, "{ruleID}", target.Configuration.Rules[0].ID.String(),
		"{userID}", target.Operator.User.ID.String(), "{deviceID}", target.Operator.Device.ID.String(),
	)}

	foreignTenant, siblingProject := ingesttest.NewTenant(t), fixture.NewProject()
	_, err := s.projects.Publish(t.Context(), target.TenantID, siblingProject.Configuration, nil)
	checkError(t, err)
	createSiblingAdministrator := func() model.Principal {
		membership := model.Membership{ProjectID: siblingProject.ID, HasAllLocations: true}
		return testdb.CreatePrincipal(t, testdb.CreateUser(t, target.TenantID, model.RoleAdmin, membership))
	}
	for c, principal := range map[caller]model.Principal{
		uploadToken:               target.CreatePrincipal(model.RoleAdmin),
		otherTenant:               foreignTenant.CreatePrincipal(model.RoleAdmin),
		otherTenantViaOwnProject:  foreignTenant.CreatePrincipal(model.RoleAdmin),
		otherProject:              createSiblingAdministrator(),
		otherProjectViaOwnProject: createSiblingAdministrator(),
		otherLocation:             target.CreatePrincipal(model.RoleSupervisor, target.SecondPit),
		operator:                  target.CreatePrincipal(model.RoleOperator, target.Pit),
		supervisor:                target.CreatePrincipal(model.RoleSupervisor, target.Pit),
		administrator:             target.CreatePrincipal(model.RoleAdmin),
	} {
		tokens, err := s.auth.IssueTokens(principal)
		checkError(t, err)
		scenario.bearerTokens[c] = tokens.Session
		scenario.browserTokens[c], err = s.auth.OpenBrowserSession(t.Context(), principal.User)
		checkError(t, err)
		if c == uploadToken {
			scenario.bearerTokens[c], scenario.browserTokens[c] = tokens.Upload, tokens.Upload
		}
	}
	for c := range callerCount {
		scenario.projectIDs[c] = target.ID
	}
	scenario.projectIDs[otherTenantViaOwnProject] = foreignTenant.ID
	scenario.projectIDs[otherProjectViaOwnProject] = siblingProject.ID
	return scenario
}

// storeTargetRecords stores a Load out with a photo and an anomaly, and a rejected
// transaction. It returns their placeholders.
func storeTargetRecords(t *testing.T, s *services, target *ingesttest.Tenant) []string {
	t.Helper()
	target.SetNow(time.Now())
	upload := photos.Upload{ID: model.NewID(), Content: apitest.GenerateJPEG(8, 8)}
	checkError(t, s.photos.Save(t.Context(), target.Operator.User, upload))
	capture := target.NewCapture(target.LoadOut, "TL-4711", time.Now(), fixture.WithDistantFix(), fixture.WithPhotos(upload.ID))
	anomaly := target.Post(capture)[0].Anomalies[0]
	target.Submit(target.Operator, nil, target.NewCapture(target.LoadOut, "TL-4712", time.Now(), fixture.WithGross("-1")))
	var rejectedID model.ID
	checkError(t, testdb.Connect(t).Get(&rejectedID, `SELECT id FROM rejected_transactions WHERE tenant_id = ?`, target.TenantID))
	return []string{
		"{unitID}", capture.UnitID, "{transactionID}", capture.ID.String(), "{photoID}", upload.ID.String(),
		"{anomalyID}", anomaly.ID.String(), "{groupKey}", anomaly.GroupKey.String(), "{rejectedID}", rejectedID.String(),
	}
}

func (a *accessScenario) expandPlaceholders(c caller, text string) string {
	return strings.NewReplacer(slices.Concat(a.placeholders, []string{
		"{projectID}", a.projectIDs[c].String(), "{newID}", model.NewID().String(), "{now}", time.Now().UTC().Format(time.RFC3339Nano),
	})...).Replace(text)
}

func (a *accessScenario) newRequest(c caller, method, path, body string) *http.Request {
	query := "?project={projectID}&format=csv&from=" + time.Now().AddDate(0, 0, -2).Format(time.DateOnly) +
		"&to=" + time.Now().AddDate(0, 0, 2).Format(time.DateOnly)
	request := httptest.NewRequest(method, a.expandPlaceholders(c, path+query), strings.NewReader(a.expandPlaceholders(c, body)))
	request.Header.Set("Authorization", "Bearer "+a.bearerTokens[c])
	request.AddCookie(&http.Cookie{Name: "lodeline_session", Value: a.browserTokens[c]})
	if strings.HasPrefix(path, "/admin/") {
		request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	}
	return request
}
