{{define "title"}}Locations{{end}}
{{define "subtitle"}}The sites where loads leave, pass through or arrive.{{end}}
{{define "actions"}}{{if .Data.LocationCount}}{{template "location-actions" .}}{{end}}{{end}}

{{define "location-actions"}}
<a class="button" href="{{.ProjectPath}}/locations/import">{{icon "upload"}}Import from a spreadsheet</a>
<a class="button{{if not .Data.LocationCount}} primary{{end}}" href="{{.ProjectPath}}/locations/new">{{icon "plus"}}Add location</a>
{{end}}

{{define "content"}}
{{- if gt .Data.LocationCount 12}}
<form class="filters" role="search">
  {{template "input" .Form.Field "query" (printf "Search %s locations" (formatCount .Data.LocationCount)) | type "search"}}
  <button class="button">{{icon "search"}}Search</button>
</form>
{{- end}}
{{- if .Data.Rows}}
<table class="table">
  <thead><tr><th>Location</th><th>Kind</th><th>Coordinates</th><th class="number">Radius</th><th>Can record</th>{{template "actions-heading"}}</tr></thead>
  <tbody>
  {{- range .Data.Rows}}
    <tr>
      <th scope="row">{{.Name}}{{template "inactive-badge" .Active}}{{template "draft-badge" index $.Data.Badges .ID.String}}</th>
      <td class="nowrap">{{.KindLabel}}</td>
      <td class="nowrap">{{printf "%.5f, %.5f" .Lat .Lng}}</td>
      <td class="number">{{formatCount .RadiusM}} m</td>
      <td class="muted">{{or .TxTypeNames "Nothing"}}</td>
      <td class="row-actions"><a class="button plain" href="{{$.ProjectPath}}/locations/{{.ID}}/edit" aria-label="Edit {{.Name}}">Edit</a></td>
    </tr>
  {{- end}}
  </tbody>
</table>
{{template "pager" .}}
{{- else if .Data.LocationCount}}
<div class="empty-state">
  {{icon "search"}}
  <h2>No location has this name</h2>
  <a class="button" href="{{.ProjectPath}}/locations">Show all locations</a>
</div>
{{- else}}
<div class="empty-state">
  {{icon "map-pin"}}
  <h2>No location yet</h2>
  <p>Add at least one site where loads leave and one where they arrive.</p>
  <div class="actions">{{template "location-actions" .}}</div>
</div>
{{- end}}
{{template "setup-checklist" .}}
{{end}}
