{{define "title"}}Unit types{{end}}
{{define "subtitle"}}What you trace, such as truckloads or containers, and what their IDs look like.{{end}}
{{define "actions"}}<a class="button" href="{{.ProjectPath}}/unit-types/new">{{icon "plus"}}Add unit type</a>{{end}}

{{define "content"}}
{{- if .Data.Rows}}
<table class="table">
  <thead><tr><th>Unit type</th><th>IDs on labels</th><th>Without a label</th><th>Measured in</th>{{template "actions-heading"}}</tr></thead>
  <tbody>
  {{- range .Data.Rows}}
    <tr>
      <th scope="row">{{.Name}}{{if .IsStockpile}} <span class="badge neutral">Keeps a balance</span>{{end}}{{template "draft-badge" index $.Data.Badges .ID.String}}</th>
      <td><code>{{.IDFormats}}</code></td>
      <td>{{with .IDPrefix}}The phone creates <code>{{.}}12-0001</code>{{else}}<span class="muted">A label is needed</span>{{end}}</td>
      <td>{{.QuantityUnitLabel}}</td>
      <td class="row-actions"><a class="button plain" href="{{$.ProjectPath}}/unit-types/{{.ID}}/edit" aria-label="Edit {{.Name}}">Edit</a></td>
    </tr>
  {{- end}}
  </tbody>
</table>
<p class="caption"># stands for a digit, @ for a letter, and * for any text.</p>
{{- else}}
<div class="empty-state">
  {{icon "package"}}
  <h2>No unit type yet</h2>
  <p>Add one, so that the phones know which IDs to accept.</p>
</div>
{{- end}}
{{end}}
