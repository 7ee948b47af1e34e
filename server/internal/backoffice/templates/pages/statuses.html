{{define "title"}}Statuses{{end}}
{{define "subtitle"}}Where a load stands. Transaction types set them, and rules check them.{{end}}
{{define "actions"}}<a class="button" href="{{.ProjectPath}}/statuses/new">{{icon "plus"}}Add status</a>{{end}}

{{define "content"}}
<table class="table">
  <thead><tr><th>Status</th><th>When</th>{{template "actions-heading"}}</tr></thead>
  <tbody>
  {{- range .Data.Rows}}
    <tr>
      <th scope="row">{{.Label}}{{template "draft-badge" index $.Data.Badges .Key}}</th>
      <td>{{with .Origin}}{{.}}{{else}}<span class="muted">No transaction type sets it yet</span>{{end}}</td>
      <td class="row-actions"><a class="button plain" href="{{$.ProjectPath}}/statuses/{{pathEscape .Key}}/edit" aria-label="Edit {{.Label}}">Edit</a></td>
    </tr>
  {{- end}}
  </tbody>
</table>
{{end}}
