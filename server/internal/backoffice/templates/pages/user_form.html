{{define "title"}}{{or .Data.User.DisplayName "Add user"}}{{end}}
{{define "subtitle"}}{{with .Data.User.Username}}Signs in as {{.}}@{{$.Data.Tenant.Slug}}.{{else}}They choose their own password with a link that you get next.{{end}}{{end}}
{{define "back"}}<a class="back-link" href="{{.ProjectPath}}/users">{{icon "chevron-left"}}Users</a>{{end}}
{{define "actions"}}
{{- if .Data.User.Username}}
<form class="actions" method="post">
  {{- if .Data.User.IsActive}}
  <button class="button" formaction="password-link">{{icon "key-round"}}Create password link</button>
  <button class="button danger" formaction="deactivate" data-confirm="Deactivate {{.Data.User.DisplayName}}?" data-confirm-detail="They can no longer sign in. Loads that they recorded until now are still accepted.">Deactivate</button>
  {{- else}}
  <button class="button" formaction="reactivate">Reactivate</button>
  {{- end}}
</form>
{{- end -}}
{{end}}

{{define "content"}}
{{- with .Data.User.DeactivatedAt}}
<div class="notice warning">{{icon "triangle-alert"}}<p>This account was deactivated on {{$.FormatTime .}}.</p></div>
{{- end}}
<form class="form" method="post" data-warn-unsaved novalidate>
  <div class="field-row">
    {{template "input" .Form.Field "name" "Full name"}}
    {{- if not .Data.User.Username}}
    {{template "input" .Form.Field "username" "Username" | hint (printf "With ana, they sign in as ana@%s." .Data.Tenant.Slug)}}
    {{- end}}
  </div>
  {{template "input" .Form.Field "email" "Email" | type "email" | optional | hint "For password links and, for supervisors, a digest of new anomalies."}}
  {{template "radio-cards" .Form.Field "role" "Role" | options .Data.Roles}}
  <h2>Projects</h2>
  {{- range .Data.Projects}}
  {{template "select" $.Form.Field .AccessInput .Configuration.Project.Name | options $.Data.AccessOptions}}
  <div data-visible-when="{{.AccessInput}}=some">
    {{template "checkboxes" $.Form.Field .LocationsInput (printf "Locations of %s" .Configuration.Project.Name) | options .Locations}}
  </div>
  {{- end}}
  <div class="actions form-actions">
    {{template "save-button" .}}
    <a class="button plain" href="{{.ProjectPath}}/users">Cancel</a>
  </div>
</form>
{{end}}
