{{define "title"}}In transit{{end}}
{{define "subtitle"}}Loads that have left and not arrived, longest on the road first.{{end}}

{{define "content"}}
{{- if .Data.Units}}
<table class="table">
  <thead><tr><th>Unit</th><th>From</th><th>To</th><th>Left</th><th>On the road</th><th class="number">Quantity</th></tr></thead>
  <tbody>
  {{- range .Data.Units}}
    <tr>
      <th scope="row"><a class="unit-id" href="{{$.GetUnitPath .ID}}">{{.ID}}</a></th>
      <td>{{$.GetLabels.GetLocationName .OriginLocationID}}</td>
      <td>{{with .DestinationLocationID}}{{$.GetLabels.GetLocationName .}}{{else}}<span class="muted">Not named</span>{{end}}</td>
      <td class="nowrap">{{$.FormatTime .DispatchedAt}}</td>
      <td class="nowrap">{{formatDuration .Elapsed}}{{if .IsOverdue}} <span class="badge danger">{{icon "circle-alert"}}Overdue</span>{{end}}</td>
      <td class="number">{{.Quantity}}</td>
    </tr>
  {{- end}}
  </tbody>
</table>
{{template "cursor-pager" .}}
{{- else}}
<div class="empty-state">
  {{icon "truck"}}
  <h2>Nothing is on the road</h2>
  <p>A load appears here from the moment its departure is synced until its arrival is.</p>
  <a class="button" href="{{.ProjectPath}}/transactions">See the transactions</a>
</div>
{{- end}}
{{end}}
