{{define "title"}}Import locations{{end}}
{{define "subtitle"}}Nothing changes until you confirm. A row with the name of an existing location updates it.{{end}}
{{define "back"}}<a class="back-link" href="{{.ProjectPath}}/locations">{{icon "chevron-left"}}Locations</a>{{end}}
{{/* The problems are part of the preview. */}}
{{define "form-problems"}}{{""}}{{end}}

{{define "content"}}
<form class="form wide" method="post" enctype="multipart/form-data" data-preview>
  <div class="form">
    {{template "input" .Form.Field "file" "Excel or CSV file" | type "file" | hint "One row for each location, with its name, latitude and longitude. Up to 10,000 rows and 20 MB."}}
    <div class="field-row" data-auxiliary>
      {{template "select" .Form.Field "defaultKind" "Kind, where the file gives none" | options .Data.Kinds}}
      {{template "input" .Form.Field "defaultRadius" "Radius in metres, where the file gives none" | inputMode "numeric"}}
    </div>
    <p class="caption loading-note" role="status">Reading the file…</p>
  </div>
  <div class="form wide" id="preview">
    {{if .Data.Columns}}{{template "import-columns" .}}{{end}}
    {{template "problems" .Form.Problems}}
    {{with (.Form.Field "defaultRadius" "").Error}}<div class="notice danger" role="alert">{{icon "circle-alert"}}<p>Radius: {{.}}</p></div>{{end}}
    {{if or .Data.ImportedCount .Data.SkippedCount}}{{template "import-result" .Data}}{{end}}
  </div>
</form>
{{end}}

{{define "import-columns"}}
<section class="card">
  <h2>Columns</h2>
  <input type="hidden" name="fileStamp" value="{{.Form.Values.Get "fileStamp"}}">
  <input type="hidden" name="sheetStamp" value="{{.Form.Values.Get "sheetStamp"}}">
  <input type="hidden" name="headerStamp" value="{{.Form.Values.Get "headerStamp"}}">
  <div class="field-row">
    {{if gt (len .Data.Sheets) 1}}{{template "select" .Form.Field "sheet" "Sheet" | options .Data.Sheets}}{{end}}
    {{template "select" .Form.Field "headerRow" "Column titles" | options .Data.HeaderRows}}
  </div>
  <div class="field-row">
    {{template "select" .Form.Field "nameColumn" "Name" | options .Data.Columns}}
    {{template "select" .Form.Field "latitudeColumn" "Latitude" | options .Data.Columns}}
    {{template "select" .Form.Field "longitudeColumn" "Longitude" | options .Data.Columns}}
    {{template "select" .Form.Field "kindColumn" "Kind" | options .Data.Columns | optional}}
    {{template "select" .Form.Field "radiusColumn" "Radius in metres" | options .Data.Columns | optional}}
  </div>
</section>
{{end}}

{{define "import-result"}}
<div class="section-header">
  <div role="status">
    <h2>{{pluralize .ImportedCount "location is" "locations are"}} ready</h2>
    {{if gt .ImportedCount (len .Imported)}}<p class="caption">The first {{len .Imported}} are shown.</p>{{end}}
  </div>
  {{with .ImportedCount}}<button class="button primary">Import {{pluralize . "location" "locations"}}</button>{{end}}
</div>
{{- if .SkippedCount}}
<div class="notice warning">
  {{icon "triangle-alert"}}
  <p>{{pluralize .SkippedCount "row has a problem and" "rows have a problem and"}} will be left out. <a href="#skipped-rows">See why</a></p>
</div>
{{- end}}
{{- with .RenamedCount}}
<div class="notice">{{icon "info"}}<p>{{pluralize . "location has" "locations have"}} the name of another site in the file. A number tells them apart, as in “North pit (2)”.</p></div>
{{- end}}
{{- with .Imported}}
<table class="table">
  <thead><tr><th>Name</th><th>Row</th><th>Kind</th><th class="number">Latitude</th><th class="number">Longitude</th><th class="number">Radius</th></tr></thead>
  <tbody>
  {{- range .}}
    <tr>
      <th scope="row">{{.Location.Name}}{{if .IsRenamed}} <span class="badge neutral">Numbered</span>{{end}}{{if not .IsNew}} <span class="badge">Update</span>{{end}}</th>
      <td>{{.RowNumber}}</td>
      <td>{{.KindLabel}}</td>
      <td class="number">{{printf "%.5f" .Location.Lat}}</td>
      <td class="number">{{printf "%.5f" .Location.Lng}}</td>
      <td class="number">{{formatCount .Location.RadiusM}} m</td>
    </tr>
  {{- end}}
  </tbody>
</table>
{{- end}}
{{- if .SkippedCount}}
<section id="skipped-rows">
  <div>
    <h2>Rows that are left out</h2>
    <p class="caption">
      Correct them in the file and import it again, now or later.
      {{if gt .SkippedCount (len .Skipped)}}The first {{len .Skipped}} are shown.{{end}}
    </p>
  </div>
  <table class="table">
    <thead><tr><th>Row</th><th>Name</th><th>Problem</th></tr></thead>
    <tbody>
    {{- range .Skipped}}
      <tr><td>{{.RowNumber}}</td><td>{{printf "%.80s" .Location.Name}}</td><td>{{.Problem}}</td></tr>
    {{- end}}
    </tbody>
  </table>
</section>
{{- end}}
{{end}}
