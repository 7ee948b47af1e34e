{{define "title"}}Rules{{end}}
{{define "subtitle"}}Checked on the phone when a load is saved, and again when it reaches the server.{{end}}
{{define "actions"}}<a class="button" href="{{.ProjectPath}}/rules/new">{{icon "plus"}}Add rule</a>{{end}}

{{define "content"}}
{{- if .Data.Rows}}
<table class="table">
  <thead><tr><th>Applies to</th><th>Rule</th><th>If broken</th><th>Last 30 days</th>{{template "actions-heading"}}</tr></thead>
  <tbody>
  {{- range .Data.Rows}}
    <tr>
      <td>{{.AppliesTo}}</td>
      <td>{{template "sentence" .Sentence}}{{template "draft-badge" index $.Data.Badges .ID.String}}</td>
      <td class="nowrap">{{template "rule-severity" .Rule}}</td>
      <td class="nowrap">{{pluralize .AnomalyCount "anomaly" "anomalies"}}</td>
      <td class="row-actions"><a class="button plain" href="{{$.ProjectPath}}/rules/{{.ID}}/edit" aria-label="Edit {{.Sentence}}">Edit</a></td>
    </tr>
  {{- end}}
  </tbody>
</table>
{{- else}}
<div class="empty-state">
  {{icon "shield-check"}}
  <h2>No rule yet</h2>
  <p>Add one to catch overweight, overdue or misplaced loads.</p>
</div>
{{- end}}
{{end}}
