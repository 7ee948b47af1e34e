{{define "title"}}Audit log{{end}}
{{define "subtitle"}}Every administrative change to this project and its users. Times are in {{.Configuration.Project.TimeZone}}.{{end}}

{{define "content"}}
<table class="table">
  <thead><tr><th>When</th><th>Who</th><th>What</th></tr></thead>
  <tbody>
  {{- range .Data.Entries}}
    <tr>
      <td class="nowrap">{{$.FormatTime .CreatedAt}}</td>
      <td>{{or .UserName "Command line"}}</td>
      <td>
        {{.Summary}}
        {{- if gt (len .Details) 3}}
        <details class="disclosure"><summary>Details</summary>{{template "audit-details" .Details}}</details>
        {{- else if .Details}}{{template "audit-details" .Details}}{{end}}
      </td>
    </tr>
  {{- end}}
  </tbody>
</table>
{{template "pager" .}}
{{end}}

{{define "audit-details"}}<ul class="plain-list caption">{{range .}}<li>{{.}}</li>{{end}}</ul>{{end}}
