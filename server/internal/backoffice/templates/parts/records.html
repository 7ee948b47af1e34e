{{/* Takes a badge: see anomaly_view.go. */}}
{{define "badge"}}<span class="badge {{.Tone}}">{{with .Icon}}{{icon .}}{{end}}{{.Text}}</span>{{end}}

{{/* Takes a transactionView. */}}
{{define "transaction-badges"}}
{{- if .IsVoided}} <span class="badge neutral">Void</span>{{else if .Corrections}} <span class="badge">Corrected</span>{{end}}
{{- if .IsLateEntry}} <span class="badge">Late entry</span>{{end}}
{{- if .OverrideReason}} <span class="badge warning">Exception</span>{{end}}
{{- end}}

{{define "transaction-quantity"}}
{{- if .Quantity}}{{$text := formatQuantity .Quantity .QuantityUnit}}{{if .IsVoided}}<del>{{$text}}</del>{{else}}{{$text}}{{end}}{{end}}
{{- end}}

{{/* Takes a transactionInPage. */}}
{{define "transaction-body"}}
<p class="caption">
  {{.GetLocationName}}{{with .DestinationLocationID}} to {{$.Labels.GetLocationName .}}{{end}}
  · {{.Page.FormatTime .EffectiveAt}} · {{.UserName}}
  {{- if .Lat}}{{with .GPSAccuracyM}} · GPS ±{{$.Page.FormatDistance .}}{{end}}{{end}}
</p>
{{- if .StockpileUnitID}}
<p>
  <a class="unit-id" href="{{.Page.GetUnitPath .UnitID}}">{{.UnitID}}</a>
  {{if eq .TxKind "merge"}}added to{{else}}drawn from{{end}}
  <a class="unit-id" href="{{.Page.GetUnitPath .StockpileUnitID}}">{{.StockpileUnitID}}</a>
</p>
{{- end}}
{{template "field-values" .ListValues}}
{{- with .OverrideReason}}<p><span class="muted">Reason for the exception:</span> {{.}}</p>{{end}}
{{- with .PhotoIDs}}
<div class="photos">
  {{- range .}}
  <a href="{{$.Page.ProjectPath}}/photos/{{.}}"><img src="{{$.Page.ProjectPath}}/photos/{{.}}" alt="Photo taken at {{$.GetTypeName}} of {{$.UnitID}}" loading="lazy"></a>
  {{- end}}
</div>
{{- end}}
{{- range .ListCorrections}}
<div class="notice">
  {{icon "pencil"}}
  <div>
    <p><strong>{{if eq .Kind "void"}}Voided{{else}}Corrected{{end}}:</strong> {{.Reason}}</p>
    {{- range .Changes}}
    <p>{{.Label}}: <del>{{or .Before "blank"}}</del> <span class="visually-hidden">changed to</span> <ins>{{or .After "blank"}}</ins></p>
    {{- end}}
    <p class="caption">{{.UserName}} · {{$.Page.FormatTime .CreatedAt}}</p>
  </div>
</div>
{{- end}}
{{end}}

{{/* Takes a list of fieldValue. */}}
{{define "field-values"}}
{{- with .}}
<dl class="field-values">
  {{- range .}}
  <div{{if .SignaturePath}} class="signature"{{end}}>
    <dt>{{.Label}}</dt>
    <dd>
      {{- with .SignaturePath}}<svg viewBox="0 0 1000 400" role="img" aria-label="Drawn signature"><path d="{{.}}"/></svg>{{end}}
      {{- .Text -}}
    </dd>
  </div>
  {{- end}}
</dl>
{{- end}}
{{end}}

{{/* Takes the fields of listValueInputs. */}}
{{define "value-inputs"}}
{{- with .}}
<div class="field-row">
  {{- range .}}
  {{if .Options}}{{template "select" .}}{{else if .IsMultiline}}{{template "textarea" .}}{{else}}{{template "input" .}}{{end}}
  {{- end}}
</div>
{{- end}}
{{end}}

{{define "review-buttons"}}
<div class="actions">
  <button class="button primary" name="decision" value="resolved">Resolve</button>
  <button class="button" name="decision" value="acknowledged">Acknowledge</button>
</div>
{{end}}

{{/* Takes the view, whose Data has a NextCursor. */}}
{{define "cursor-pager"}}
{{- $isFirstPage := not (.URL.Query.Get "cursor")}}
{{- if or .Data.NextCursor (not $isFirstPage)}}
<nav class="actions" aria-label="Pages">
  {{if not $isFirstPage}}<a class="button" href="{{.ReplaceQuery "cursor" ""}}">{{icon "chevron-left"}}First page</a>{{end}}
  {{with .Data.NextCursor}}<a class="button" href="{{$.GetCursorPath .}}">Next{{icon "chevron-right"}}</a>{{end}}
</nav>
{{- end}}
{{end}}

{{/* Takes a transactionInPage. */}}
{{define "transaction-card"}}
<section class="card transaction-card">
  <div class="section-header">
    <h2>{{.GetTypeName}} of <a class="unit-id" href="{{.Page.GetUnitPath .UnitID}}">{{.UnitID}}</a>{{template "transaction-badges" .}}</h2>
    <strong>{{template "transaction-quantity" .}}</strong>
  </div>
  {{template "transaction-body" .}}
</section>
{{end}}
