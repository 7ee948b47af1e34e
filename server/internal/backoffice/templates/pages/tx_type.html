{{define "title"}}{{.Data.TxType.Name}}{{end}}
{{define "back"}}<a class="back-link" href="{{.ProjectPath}}/transaction-types">{{icon "chevron-left"}}Transaction types</a>{{end}}
{{define "actions"}}<a class="button" href="edit">{{icon "pencil"}}Edit settings</a>{{end}}

{{define "content"}}
{{- with .Data.TxType}}
<div class="card columns">
  <dl class="details">
    <dt>Kind</dt><dd>{{.KindLabel}}{{template "inactive-badge" .Active}}</dd>
    <dt>Status afterwards</dt><dd>{{or .StatusLabel "Stays as it is"}}</dd>
    <dt>Quantity</dt><dd>{{or .Quantity "None"}}</dd>
    <dt>Offered at</dt><dd><a href="{{$.ProjectPath}}/locations">{{pluralize .LocationCount "location" "locations"}}</a></dd>
  </dl>
  <dl class="details">
    <dt>Photos</dt><dd>{{with .PhotoMin}}At least {{.}}{{else}}Optional{{end}}</dd>
    <dt>GPS position</dt><dd>{{if .RequiresGPS}}Expected{{else}}Optional{{end}}</dd>
    {{- if eq .Kind "dispatch"}}
    <dt>Destination</dt><dd>{{.DestinationLabel}}</dd>
    <dt>QR ticket</dt><dd>{{if .OffersTicket}}Offered{{else}}Not offered{{end}}</dd>
    {{- end}}
  </dl>
</div>
{{- end}}
<section>
  <div class="section-header">
    <div><h2>Fields</h2><p class="caption">What the operator fills in, in this order.</p></div>
    <a class="button" href="fields/new">{{icon "plus"}}Add field</a>
  </div>
  {{- if .Data.Rows}}
  <table class="table">
    <thead><tr><th>Field</th><th>Kind</th><th>Answer</th><th>Details</th>{{template "actions-heading"}}</tr></thead>
    <tbody>
    {{- range $index, $row := .Data.Rows}}
      <tr>
        <th scope="row">{{.Label}}{{template "draft-badge" index $.Data.Badges .BadgeKey}}</th>
        <td>{{.KindLabel}}</td>
        <td>{{if .Required}}Required{{else}}<span class="muted">Optional</span>{{end}}</td>
        <td class="muted">{{.Details}}</td>
        <td class="row-actions">
          {{- if $index}}
          <form method="post" action="fields/{{pathEscape .Key}}/move-up">
            <button class="button plain" aria-label="Move {{.Label}} up" title="Move up">{{icon "arrow-up"}}</button>
          </form>
          {{- end}}
          <a class="button plain" href="fields/{{pathEscape .Key}}/edit" aria-label="Edit {{.Label}}">Edit</a>
        </td>
      </tr>
    {{- end}}
    </tbody>
  </table>
  {{- else}}
  <div class="empty-state">
    {{icon "clipboard-list"}}
    <p>This type has no field. The phone records only the load’s ID, the time, the position and any photos.</p>
  </div>
  {{- end}}
</section>
{{end}}
