{{define "title"}}Transaction types{{end}}
{{define "subtitle"}}The steps that operators record, in the order that the phone shows them.{{end}}
{{define "actions"}}<a class="button" href="{{.ProjectPath}}/transaction-types/new">{{icon "plus"}}Add transaction type</a>{{end}}

{{define "content"}}
{{- if .Data.Rows}}
<table class="table">
  <thead><tr><th>Type</th><th>Kind</th><th>Status afterwards</th><th>Form</th><th>Offered at</th>{{template "actions-heading"}}</tr></thead>
  <tbody>
  {{- range $index, $row := .Data.Rows}}
    <tr>
      <th scope="row">{{.Name}}{{template "inactive-badge" .Active}}{{template "draft-badge" index $.Data.Badges .ID.String}}</th>
      <td>{{.KindLabel}}</td>
      <td>{{with .StatusLabel}}{{.}}{{else}}<span class="muted">Stays as it is</span>{{end}}</td>
      <td>{{pluralize (len .Fields) "field" "fields"}}{{with .PhotoMin}}, {{pluralize . "photo" "photos"}}{{end}}</td>
      <td>{{pluralize .LocationCount "location" "locations"}}</td>
      <td class="row-actions">
        {{- if $index}}
        <form method="post" action="{{$.ProjectPath}}/transaction-types/{{.ID}}/move-up">
          <button class="button plain" aria-label="Move {{.Name}} up" title="Move up">{{icon "arrow-up"}}</button>
        </form>
        {{- end}}
        <a class="button plain" href="{{$.ProjectPath}}/transaction-types/{{.ID}}/fields" aria-label="Edit {{.Name}}">Edit</a>
      </td>
    </tr>
  {{- end}}
  </tbody>
</table>
{{- else}}
<div class="empty-state">
  {{icon "clipboard-list"}}
  <h2>No transaction type yet</h2>
  <p>Add the first step of your chain, such as Load out.</p>
</div>
{{- end}}
{{end}}
