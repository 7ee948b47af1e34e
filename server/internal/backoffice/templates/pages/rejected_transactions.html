{{define "title"}}Rejected transactions{{end}}
{{define "subtitle"}}What the server refused is kept here, even if the operator deletes it from the phone.{{end}}

{{define "content"}}
<nav class="tabs" aria-label="Status">
  {{range .Data.Statuses}}<a href="?status={{.Value}}"{{if eq .Value $.Data.Status}} aria-current="true"{{end}}>{{.Label}}</a>{{end}}
</nav>
{{- if .Data.Rejections}}
<table class="table">
  <thead><tr><th>Reason</th><th>Unit</th><th>Sent by</th><th>Received</th></tr></thead>
  <tbody>
  {{- range .Data.Rejections}}
    <tr>
      <th scope="row"><a href="{{$.ProjectPath}}/rejected/{{.ID}}">{{.Reason}}</a></th>
      <td>{{with .UnitID}}<span class="unit-id">{{.}}</span>{{else}}<span class="muted">Unreadable</span>{{end}}</td>
      <td>{{.UserName}}</td>
      <td class="nowrap">{{$.FormatTime .ReceivedAt}}</td>
    </tr>
  {{- end}}
  </tbody>
</table>
{{template "cursor-pager" .}}
{{- else}}
<div class="empty-state">
  {{icon "circle-check"}}
  <h2>{{if eq .Data.Status "pending"}}Nothing to review{{else}}None yet{{end}}</h2>
  <p>The server refuses a transaction only if it is incomplete, if its type was removed, or if its author or phone lost access.</p>
</div>
{{- end}}
{{end}}
