package main

import (
	"maps"
	"strings"
)

// caller is who sends a request about the records of one location of one project.
type caller int

// Callers that must be refused come first, so an admitted request cannot delete their target.
const (
	noToken caller = iota
	// uploadToken belongs to an administrator of the project.
	uploadToken
	// otherTenant and otherProject are administrators.
	otherTenant
	otherProject
	// These two name their own project in the request, with the ids of the target's records.
	otherTenantViaOwnProject
	otherProjectViaOwnProject
	// otherLocation is a supervisor of another location of the project.
	otherLocation
	operator
	supervisor
	administrator
	callerCount
)

var callerNames = [callerCount]string{
	"no token", "upload token", "other tenant", "other project", "other tenant via own project",
	"other project via own project", "other location", "operator", "supervisor", "administrator",
}

type outcome string

const (
	unauthenticated outcome = "unauthenticated"
	forbidden       outcome = "forbidden"
	notFound        outcome = "not found"
	// admitted passed the access checks, and the response holds the route's evidence.
	admitted outcome = "admitted"
	// filtered passed the access checks, and the response lacks the evidence.
	filtered outcome = "filtered"
)

// policy is the expected outcome for each caller.
type policy [callerCount]outcome

func (p policy) with(expected outcome, callers ...caller) policy {
	for _, c := range callers {
		p[c] = expected
	}
	return p
}

var (
	foreignCallers = []caller{otherTenant, otherProject}
	viaOwnProject  = []caller{otherTenantViaOwnProject, otherProjectViaOwnProject}

	anyone    = policy{admitted, admitted, admitted, admitted, admitted, admitted, admitted, admitted, admitted, admitted}
	anyToken  = anyone.with(unauthenticated, noToken)
	anyUser   = anyToken.with(unauthenticated, uploadToken)
	anyMember = anyUser.with(notFound, foreignCallers...)

	submission    = anyToken.with(filtered, foreignCallers...).with(filtered, viaOwnProject...)
	projectList   = anyMember.with(filtered, viaOwnProject...)
	projectRecord = anyMember.with(notFound, viaOwnProject...)
	chainRecord   = projectRecord.with(notFound, otherLocation)

	supervisorList   = projectList.with(filtered, otherLocation).with(forbidden, operator)
	supervisorRecord = chainRecord.with(forbidden, operator)

	// The back office gives an operator no session.
	anyPage        = anyUser.with(unauthenticated, operator)
	projectPage    = anyMember.with(unauthenticated, operator)
	listPage       = supervisorList.with(unauthenticated, operator)
	recordPage     = supervisorRecord.with(unauthenticated, operator)
	anyAdminPage   = anyPage.with(forbidden, supervisor, otherLocation)
	adminPage      = projectPage.with(forbidden, supervisor, otherLocation)
	adminListPage  = adminPage.with(filtered, viaOwnProject...)
	adminEntryPage = adminPage.with(notFound, viaOwnProject...)
)

// accessRule describes one route. Its texts can hold the {placeholders} of accessScenario.
type accessRule struct {
	policy policy
	// path replaces the pattern's path where a wildcard's name does not say what it holds.
	path string
	body string
	// evidence is text that shows in a response only if the target's data does.
	evidence string
}

const (
	captureBody = `{"id":"{newID}","projectId":"{targetProjectID}","configVersion":1,"locationId":"{locationID}",` +
		`"unitId":"TL-2","unitTypeId":"{unitTypeID}","txTypeId":"{txTypeID}","values":{"gross":20},"capturedAt":"{now}"}`
	reviewForm = "decision=acknowledged&comment=Checked"
	reviewBody = `{"status":"acknowledged","comment":"Checked"}`
)

var apiAccessRules = map[string]accessRule{
	"GET /health":      {policy: anyone},
	"HEAD /health":     {policy: anyone},
	"GET /ready":       {policy: anyone},
	"POST /auth/login": {policy: anyone},

	"POST /auth/logout":        {policy: anyToken},
	"POST /photos":             {policy: anyToken},
	"POST /transactions":       {policy: submission, body: captureBody, evidence: `"sent"`},
	"POST /transactions/batch": {policy: submission, body: `{"transactions":[` + captureBody + `]}`, evidence: `"sent"`},
	"POST /transactions/missing": {
		policy: anyToken.with(filtered, otherTenant, otherTenantViaOwnProject),
		body:   `{"ids":["{transactionID}"]}`, evidence: `"missingIds":[]`,
	},

	"GET /events":                    {policy: anyUser},
	"GET /config":                    {policy: projectList, evidence: "{locationID}"},
	"GET /config-versions/{version}": {policy: projectList, evidence: "{locationID}"},
	"GET /units":                     {policy: projectList, evidence: "{unitID}"},
	"GET /unit-statuses":             {policy: projectList, evidence: "{unitID}"},
	"GET /units/{id}":                {policy: projectRecord, path: "/units/{unitID}"},
	"GET /units/{id}/chain":          {policy: chainRecord, path: "/units/{unitID}/chain", evidence: "{transactionID}"},
	"GET /units/{id}/origins":        {policy: chainRecord, path: "/units/{unitID}/origins"},
	"GET /units/{id}/custody.pdf":    {policy: chainRecord, path: "/units/{unitID}/custody.pdf"},
	"GET /photos/{id}":               {policy: chainRecord, path: "/photos/{photoID}"},

	"POST /transactions/{id}/corrections": {
		policy: supervisorRecord.with(forbidden, otherLocation), path: "/transactions/{transactionID}/corrections",
		body: `{"id":"{newID}","kind":"amend","values":{"gross":21},"reason":"Scale ticket"}`,
	},
	"GET /anomalies":                   {policy: supervisorList, evidence: "{anomalyID}"},
	"GET /anomalies/count":             {policy: supervisorList, evidence: `"openCount":1`},
	"GET /anomalies/{id}":              {policy: supervisorRecord, path: "/anomalies/{anomalyID}", evidence: "{unitID}"},
	"PATCH /anomalies/{id}":            {policy: supervisorRecord, path: "/anomalies/{anomalyID}", body: reviewBody, evidence: "{unitID}"},
	"PATCH /anomaly-groups/{groupKey}": {policy: supervisorRecord, body: reviewBody},
	"GET /dashboard":                   {policy: supervisorList, evidence: "{locationID}"},
	"GET /units-in-transit":            {policy: supervisorList, evidence: "{unitID}"},
	"GET /exports/transactions":        {policy: supervisorList, evidence: "{unitID}"},
	"GET /exports/movements":           {policy: supervisorList, evidence: "{unitID}"},
}

// backOfficeAccessRules abbreviates the path of a project to "~". An entry such
// as "GET,POST" covers both methods.
var backOfficeAccessRules = map[string]accessRule{
	"GET /admin/assets/{assetVersion}/{assetPath...}": {policy: anyone, path: "/admin/assets/1/theme.css"},

	"GET,POST /admin/sign-in":         {policy: anyone},
	"GET,POST /admin/change-password": {policy: anyone},
	"GET,POST /admin/set-password":    {policy: anyone},
	"POST /admin/sign-out":            {policy: anyPage},
	"GET /admin/{$}":                  {policy: anyPage, path: "/admin/"},
	"GET /admin/projects": {
		policy:   anyPage.with(filtered, foreignCallers...).with(filtered, viaOwnProject...),
		evidence: "{targetProjectID}",
	},
	"GET,POST /admin/new-project": {policy: anyAdminPage},
	"/admin/":                     {policy: recordPage.with(notFound, supervisor, administrator), path: "/admin/unknown"},

	"GET ~":                              {policy: listPage, evidence: "{unitID}"},
	"GET ~/transactions":                 {policy: listPage, evidence: "{unitID}"},
	"GET ~/in-transit":                   {policy: listPage, evidence: "{unitID}"},
	"GET ~/anomalies":                    {policy: listPage, evidence: "{unitID}"},
	"GET ~/exports/transactions":         {policy: listPage, evidence: "{unitID}"},
	"GET ~/exports/movements":            {policy: listPage, evidence: "{unitID}"},
	"GET ~/exports/labels":               {policy: projectPage},
	"GET ~/documents":                    {policy: projectPage},
	"GET,POST ~/transactions/late-entry": {policy: projectPage},

	"GET ~/units/{unitID}":                               {policy: recordPage, evidence: "{photoID}"},
	"GET ~/units/{unitID}/custody.pdf":                   {policy: recordPage},
	"GET ~/photos/{photoID}":                             {policy: recordPage},
	"POST ~/anomalies":                                   {policy: recordPage, body: reviewForm + "&selected={groupKey}&listedAt={now}"},
	"GET,POST ~/anomalies/{anomalyID}":                   {policy: recordPage, body: reviewForm},
	"GET,POST ~/transactions/{transactionID}/correction": {policy: recordPage, body: "id={newID}&kind=void&reason=Duplicate"},

	"GET ~/rejected":                        {policy: adminListPage, evidence: "{rejectedID}"},
	"GET ~/rejected/{rejectedID}":           {policy: adminEntryPage},
	"POST ~/rejected/{rejectedID}/resubmit": {policy: adminEntryPage},
	"POST ~/rejected/{rejectedID}/dismiss":  {policy: adminEntryPage},

	"GET ~/users":                         {policy: adminListPage, evidence: "{userID}"},
	"GET,POST ~/users/new":                {policy: adminPage},
	"GET,POST ~/users/{userID}/edit":      {policy: adminEntryPage},
	"POST ~/users/{userID}/deactivate":    {policy: adminEntryPage},
	"POST ~/users/{userID}/reactivate":    {policy: adminEntryPage},
	"POST ~/users/{userID}/password-link": {policy: adminEntryPage},
	"GET ~/devices":                       {policy: adminListPage, evidence: "{deviceID}"},
	"POST ~/devices/{deviceID}/revoke":    {policy: adminEntryPage},
	"GET ~/audit-log":                     {policy: adminPage},

	"GET ~/configuration.json": {policy: adminListPage, evidence: "{locationID}"},
	"GET,POST ~/settings":      {policy: adminPage},
	"GET,POST ~/publish":       {policy: adminPage},
	"POST ~/discard":           {policy: adminPage},

	"GET ~/locations":                        {policy: adminListPage, evidence: "{locationID}"},
	"GET,POST ~/locations/new":               {policy: adminPage},
	"GET,POST ~/locations/import":            {policy: adminPage},
	"GET,POST ~/locations/{locationID}/edit": {policy: adminEntryPage},
	"POST ~/locations/{locationID}/remove":   {policy: adminEntryPage},

	"GET ~/unit-types":                        {policy: adminListPage, evidence: "{unitTypeID}"},
	"GET,POST ~/unit-types/new":               {policy: adminPage},
	"GET,POST ~/unit-types/{unitTypeID}/edit": {policy: adminEntryPage},
	"POST ~/unit-types/{unitTypeID}/remove":   {policy: adminEntryPage},

	"GET ~/transaction-types":                      {policy: adminListPage, evidence: "{txTypeID}"},
	"GET,POST ~/transaction-types/new":             {policy: adminPage},
	"GET,POST ~/transaction-types/{txTypeID}/edit": {policy: adminEntryPage},
	"POST ~/transaction-types/{txTypeID}/remove":   {policy: adminEntryPage},
	"POST ~/transaction-types/{txTypeID}/move-up":  {policy: adminEntryPage},

	"GET ~/transaction-types/{txTypeID}/fields":                      {policy: adminEntryPage},
	"GET,POST ~/transaction-types/{txTypeID}/fields/new":             {policy: adminEntryPage},
	"GET,POST ~/transaction-types/{txTypeID}/fields/{fieldKey}/edit": {policy: adminEntryPage},
	"POST ~/transaction-types/{txTypeID}/fields/{fieldKey}/remove":   {policy: adminEntryPage},
	"POST ~/transaction-types/{txTypeID}/fields/{fieldKey}/move-up":  {policy: adminEntryPage},

	"GET ~/statuses":                       {policy: adminListPage, evidence: "{statusKey}"},
	"GET,POST ~/statuses/new":              {policy: adminPage},
	"GET,POST ~/statuses/{statusKey}/edit": {policy: adminEntryPage},
	"POST ~/statuses/{statusKey}/remove":   {policy: adminEntryPage},

	"GET ~/rules":                    {policy: adminListPage, evidence: "{ruleID}"},
	"GET,POST ~/rules/new":           {policy: adminPage},
	"GET,POST ~/rules/{ruleID}/edit": {policy: adminEntryPage},
	"POST ~/rules/{ruleID}/remove":   {policy: adminEntryPage},
}

// listAccessRules returns both tables, keyed by ServeMux pattern.
func listAccessRules() map[string]accessRule {
	rules := maps.Clone(apiAccessRules)
	for key, rule := range backOfficeAccessRules {
		pattern := strings.Replace(key, "~", "/admin/projects/{projectID}", 1)
		if path, hasBothMethods := strings.CutPrefix(pattern, "GET,POST "); hasBothMethods {
			rules["GET "+path], rules["POST "+path] = rule, rule
		} else {
			rules[pattern] = rule
		}
	}
	return rules
}
