{{define "title"}}Transactions{{end}}
{{define "subtitle"}}The register, newest first. Times are in {{.Configuration.Project.TimeZone}}.{{end}}
{{define "actions"}}
{{- if .Data.Transactions}}
{{range .Data.Downloads}}<a class="button plain" href="{{.Value}}">{{icon "download"}}<span class="visually-hidden">Download as </span>{{.Label}}</a>{{end}}
{{- end}}
{{if .Configuration.Project.AllowCorrections}}<a class="button" href="{{.ProjectPath}}/transactions/late-entry">{{icon "plus"}}Enter a paper ticket</a>{{end}}
{{end}}

{{define "content"}}
<form class="filters register-filters" role="search">
  {{template "input" .Form.Field "query" "ID, plate or other value" | type "search"}}
  {{template "select" .Form.Field "location" "Location" | options .Data.Locations}}
  {{template "select" .Form.Field "type" "Type" | options .Data.TxTypes}}
  {{template "input" .Form.Field "from" "From" | type "date"}}
  {{template "input" .Form.Field "to" "To" | type "date"}}
  <button class="button primary">{{icon "search"}}Search</button>
</form>
{{- if .Data.Transactions}}
<table class="table">
  <thead><tr><th>Unit</th><th>When</th><th>Type</th><th>Location</th><th>Details</th><th class="number">Quantity</th></tr></thead>
  <tbody>
  {{- range $transaction := .Data.Transactions}}
    <tr>
      <th scope="row" class="nowrap"><a class="unit-id" href="{{$.GetUnitPath .UnitID}}?transaction={{.ID}}#transaction-{{.ID}}">{{.UnitID}}</a></th>
      <td class="nowrap">{{$.FormatTime .EffectiveAt}}<div class="caption">{{.UserName}}</div></td>
      <td>
        {{.GetTypeName}}{{template "transaction-badges" .}}
        {{with .CountUnresolvedAnomalies}}<span class="badge warning">{{icon "triangle-alert"}}{{pluralize . "anomaly" "anomalies"}}</span>{{end}}
      </td>
      <td>
        {{.GetLocationName}}
        {{with .DestinationLocationID}}<div class="caption">to {{$transaction.Labels.GetLocationName .}}</div>{{end}}
        {{with .StockpileUnitID}}<div class="caption">Stockpile {{.}}</div>{{end}}
      </td>
      <td class="value-summary">{{with .SummarizeValues}}<span>{{.}}</span>{{end}}</td>
      <td class="number">{{template "transaction-quantity" .}}</td>
    </tr>
  {{- end}}
  </tbody>
</table>
{{template "cursor-pager" .}}
{{- else if .Data.IsFiltered}}
<div class="empty-state">
  {{icon "search"}}
  <h2>No transaction matches</h2>
  <p>Search for part of an ID or a value, or widen the dates.</p>
  <a class="button" href="{{.ProjectPath}}/transactions">Clear the filters</a>
</div>
{{- else}}
<div class="empty-state">
  {{icon "list"}}
  <h2>Nothing recorded yet</h2>
  <p>Transactions appear here when the phones sync.</p>
</div>
{{- end}}
{{end}}
