{{/* Each input part takes a field: see field.go. */}}

{{define "input"}}
<div class="field">
  <label class="field-label" for="{{.ID}}">{{template "field-label" .}}</label>
  <input class="input" id="{{.ID}}" name="{{.Name}}" type="{{.Type}}" value="{{.Value}}" autocomplete="{{.Autocomplete}}"
    {{- with .InputMode}} inputmode="{{.}}"{{end}}
    {{- if eq .Autocomplete "username"}} autocapitalize="none" spellcheck="false"{{end}}
    {{- template "field-state" .}}>
  {{template "field-notes" .}}
</div>
{{end}}

{{define "textarea"}}
<div class="field">
  <label class="field-label" for="{{.ID}}">{{template "field-label" .}}</label>
  <textarea class="input" id="{{.ID}}" name="{{.Name}}" rows="4"{{template "field-state" .}}>{{.Value}}</textarea>
  {{template "field-notes" .}}
</div>
{{end}}

{{define "select"}}
<div class="field">
  <label class="field-label" for="{{.ID}}">{{template "field-label" .}}</label>
  <select class="input" id="{{.ID}}" name="{{.Name}}"{{template "field-state" .}}>
    {{- range .Options}}
    <option value="{{.Value}}"{{if $.Has .Value}} selected{{end}}>{{.Label}}</option>
    {{- end}}
  </select>
  {{template "field-notes" .}}
</div>
{{end}}

{{define "checkbox"}}
<label class="choice">
  <input type="checkbox" id="{{.ID}}" name="{{.Name}}"{{if .Has "on"}} checked{{end}}>
  <span>{{.Label}}{{with .Hint}}<span class="caption">{{.}}</span>{{end}}</span>
</label>
{{end}}

{{define "checkboxes"}}
<fieldset class="field">
  <legend class="field-label">{{template "field-label" .}}</legend>
  {{- if gt (len .Options) 12}}
  <div data-auxiliary><input class="input" type="search" placeholder="Search" aria-label="Search in {{.Label}}" data-filter-choices></div>
  {{- end}}
  <div class="choices">{{template "choices" . | type "checkbox"}}</div>
  {{template "field-notes" .}}
</fieldset>
{{end}}

{{define "radio-cards"}}
<fieldset class="field">
  <legend class="field-label">{{template "field-label" .}}</legend>
  <div class="choice-cards">{{template "choices" . | type "radio"}}</div>
  {{template "field-notes" .}}
</fieldset>
{{end}}

{{define "choices"}}
{{- range .Options}}
<label class="choice">
  <input type="{{$.Type}}" name="{{$.Name}}" value="{{.Value}}"{{if $.Has .Value}} checked{{end}}{{template "field-state" $}}>
  <span>{{.Label}}{{with .Description}}<span class="caption">{{.}}</span>{{end}}</span>
</label>
{{- end}}
{{end}}

{{define "field-label"}}{{.Label}}{{if .IsOptional}} <span class="caption">(optional)</span>{{end}}{{end}}

{{define "field-state"}}{{if .Error}} aria-invalid="true"{{end}}{{if or .Error .Hint}} aria-describedby="{{.ID}}-notes"{{end}}{{end}}

{{define "field-notes"}}
{{- if or .Error .Hint}}
<div id="{{.ID}}-notes">
  {{with .Error}}<p class="field-error">{{icon "circle-alert"}}{{.}}</p>{{end}}
  {{with .Hint}}<p class="caption">{{.}}</p>{{end}}
</div>
{{- end}}
{{end}}

{{/* Takes a list of error sentences. */}}
{{define "problems"}}
{{- if .}}
<div class="notice danger" role="alert">
  {{icon "circle-alert"}}
  <div>{{if eq (len .) 1}}{{index . 0}}{{else}}<ul>{{range .}}<li>{{.}}</li>{{end}}</ul>{{end}}</div>
</div>
{{- end}}
{{end}}
