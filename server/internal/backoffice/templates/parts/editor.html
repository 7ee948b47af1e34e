{{/* Takes the view of an editor. */}}
{{define "save-button"}}
<input type="hidden" name="fingerprint" value="{{.Form.Values.Get "fingerprint"}}">
<button class="button primary">Save</button>
{{end}}

{{/* Takes "New", "Changed" or "". */}}
{{define "draft-badge"}}{{with .}} <span class="badge">{{.}}</span>{{end}}{{end}}

{{/* Takes whether the element is active. */}}
{{define "inactive-badge"}}{{if not .}} <span class="badge neutral">Inactive</span>{{end}}{{end}}

{{/* Takes a projects.Sentence. */}}
{{define "sentence"}}<span class="sentence">{{range .}}<span>{{.}}</span>{{end}}</span>{{end}}

{{/* Takes a model.Rule. */}}
{{define "rule-severity"}}
{{- if eq .Severity "block"}}<span class="badge danger">Block</span>{{if .AllowOverride}} <span class="caption">or exception</span>{{end}}
{{- else}}<span class="badge warning">Warn</span>{{end}}
{{- end}}

{{define "actions-heading"}}<th><span class="visually-hidden">Actions</span></th>{{end}}

{{/* Takes signInDetails. */}}
{{define "sign-in-details"}}
<dl class="details">
  <dt>Username</dt><dd class="unit-id">{{.Username}}</dd>
  <dt>Server address</dt><dd class="unit-id">{{.ServerURL}}</dd>
</dl>
{{end}}

{{/* Takes a form. */}}
{{define "new-password-inputs"}}
{{template "input" .Field "newPassword" "New password" | type "password" | autocomplete "new-password" | hint "At least 8 characters."}}
{{template "input" .Field "repeatedPassword" "Repeat the new password" | type "password" | autocomplete "new-password"}}
{{end}}
