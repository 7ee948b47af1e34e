{{define "title"}}Enter a paper ticket{{with .Data.TxType}}: {{.Name}}{{end}}{{end}}
{{define "back"}}
{{- if .Data.TxType}}<a class="back-link" href="{{.URL.Path}}">{{icon "chevron-left"}}Another type</a>
{{- else}}<a class="back-link" href="{{.ProjectPath}}/transactions">{{icon "chevron-left"}}Transactions</a>{{end}}
{{- end}}
{{define "subtitle"}}For what happened with no phone at hand. It joins the chain at its real time, marked as a late entry.{{end}}

{{define "content"}}
{{- if .Data.TxType}}
<form class="form" method="post" data-warn-unsaved>
  <input type="hidden" name="id" value="{{.Form.Values.Get "id"}}">
  <div class="field-row">
    {{template "input" .Form.Field "unit" "Unit ID"}}
    {{template "input" .Form.Field "time" "When it happened" | type "datetime-local" | hint .Configuration.Project.TimeZone}}
  </div>
  <div class="field-row">
    {{template "select" .Form.Field "location" "Location" | options .Data.Locations}}
    {{if .Data.TxType.Kind.UsesStockpile}}{{template "input" .Form.Field "stockpile" "Stockpile ID"}}{{end}}
    {{- with .Data.Destinations}}{{$field := $.Form.Field "destination" "Destination" | options .}}
    {{if eq $.Data.TxType.DestinationMode "required"}}{{template "select" $field}}{{else}}{{template "select" optional $field}}{{end}}
    {{- end}}
  </div>
  {{with .Data.UnitTypes}}{{template "radio-cards" $.Form.Field "unitType" "Unit type" | options .}}{{end}}
  {{template "value-inputs" .Data.Inputs}}
  <div class="actions"><button class="button primary">Save the entry</button></div>
</form>
{{- else if .Data.TxTypes}}
<section>
  <h2>What does the ticket record?</h2>
  <div class="figures">
    {{range .Data.TxTypes}}<a class="card type-link" href="?type={{.ID}}">{{.Name}}{{icon "chevron-right"}}</a>{{end}}
  </div>
</section>
{{- else}}
<div class="empty-state">
  {{icon "map-pin"}}
  <h2>Nothing can be recorded at your locations</h2>
  <p>An administrator chooses the transaction types of each location.</p>
</div>
{{- end}}
{{end}}
