{{/* Takes the view. It shows until a version with a location is published. */}}
{{define "setup-checklist"}}
{{- if and .IsAdmin (not .Configuration.Locations)}}
<section class="card" aria-labelledby="setup-checklist">
  <h2 id="setup-checklist">Four steps to your first load</h2>
  <ol class="steps">
    <li><a href="{{.ProjectPath}}/locations">Add your locations</a>, by hand or from a spreadsheet.</li>
    <li><a href="{{.ProjectPath}}/unit-types">Check the load IDs</a> against the labels that you use.</li>
    <li><a href="{{.ProjectPath}}/users/new">Add an operator</a> and pass on their password link.</li>
    <li><a href="{{.ProjectPath}}/publish">Publish</a>, so that the phones get the set-up.</li>
  </ol>
</section>
{{- end}}
{{end}}
