{{define "title"}}Review and publish{{end}}
{{define "subtitle"}}{{with .Data.ChangeCount}}{{pluralize . "change" "changes"}} from version {{$.Configuration.Project.ConfigVersion}}, by all administrators of this project.{{end}}{{end}}
{{define "actions"}}
{{- if .Data.ChangeCount}}
<form class="actions" method="post" action="{{.ProjectPath}}/publish">
  <input type="hidden" name="stamp" value="{{.Data.Draft.GetStamp}}">
  <button class="button danger" formaction="{{.ProjectPath}}/discard" data-confirm="Discard the draft?" data-confirm-detail="All of its changes are lost, including those of other administrators.">Discard draft</button>
  <button class="button primary">Publish version {{.Data.NextVersion}}</button>
</form>
{{- end -}}
{{end}}

{{define "content"}}
{{- if .Data.ChangeCount}}
{{- range .Data.Warnings}}
<div class="notice warning">{{icon "triangle-alert"}}<p>{{.}}</p></div>
{{- end}}
<table class="table">
  <thead><tr><th>What</th><th>Change</th><th>Details</th></tr></thead>
  <tbody>
  {{- range .Data.Changes}}
    {{- $isChanged := eq .Action "Changed"}}
    <tr>
      <th scope="row">{{.Name}}</th>
      <td><span class="badge{{if eq .Action "Added"}} success{{else if eq .Action "Removed"}} warning{{end}}">{{.Action}} {{.Noun}}</span></td>
      <td>
        {{- with .Properties}}
        <ul class="plain-list{{if not $isChanged}} inline-list caption{{end}}">
          {{- range .}}
          <li>{{.Label}}: {{if $isChanged}}<del>{{or .Before "none"}}</del> to <ins>{{or .After "none"}}</ins>{{else}}{{.After}}{{end}}</li>
          {{- end}}
        </ul>
        {{- end -}}
      </td>
    </tr>
  {{- end}}
  </tbody>
</table>
{{template "pager" .}}
{{- else}}
<div class="empty-state">
  {{icon "circle-check"}}
  <h2>Everything is published</h2>
  <p>The phones run version {{.Configuration.Project.ConfigVersion}}. Your next edit starts a new draft.</p>
  <div class="actions">
    <a class="button" href="{{.ProjectPath}}/users/new">{{icon "plus"}}Add user</a>
    <a class="button plain" href="{{.ProjectPath}}">Go to the overview</a>
  </div>
</div>
{{- end}}
{{end}}
