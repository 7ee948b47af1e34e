{{define "title"}}Projects{{end}}
{{define "actions"}}{{if and .IsAdmin .Projects}}<a class="button" href="/admin/new-project">{{icon "plus"}}New project</a>{{end}}{{end}}

{{define "content"}}
{{- if .Projects}}
<table class="table">
  <thead><tr><th>Project</th><th>Material</th><th>Time zone</th><th>Version</th></tr></thead>
  <tbody>
  {{- range .Projects}}
    <tr>
      <th scope="row"><a href="/admin/projects/{{.ID}}">{{.Name}}</a>{{template "inactive-badge" .Active}}</th>
      <td>{{.MaterialKind}}</td>
      <td>{{.TimeZone}}</td>
      <td>{{.ConfigVersion}}</td>
    </tr>
  {{- end}}
  </tbody>
</table>
{{- else}}
<div class="empty-state">
  {{icon "folder"}}
  <h2>No project yet</h2>
  {{- if .IsAdmin}}
  <p>Start from a template for soil, ore or waste, add your locations and invite an operator. It takes about ten minutes.</p>
  <a class="button primary" href="/admin/new-project">{{icon "plus"}}New project</a>
  {{- else}}
  <p>Ask an administrator to add you to one.</p>
  {{- end}}
</div>
{{- end}}
{{end}}
