{{define "title"}}{{.Data.ID}}{{end}}
{{define "back"}}<a class="back-link" href="{{.ProjectPath}}/transactions">{{icon "chevron-left"}}Transactions</a>{{end}}
{{define "subtitle"}}{{.Data.Labels.GetUnitTypeName .Data.UnitTypeID}} · Times are in {{.Configuration.Project.TimeZone}}.{{end}}
{{define "actions"}}<a class="button" href="{{.GetUnitPath .Data.ID}}/custody.pdf">{{icon "download"}}Chain of custody (PDF)</a>{{end}}

{{define "content"}}
<div class="split">
  <section>
    <h2>Chain <span class="caption">{{pluralize .Data.TransactionCount "transaction" "transactions"}}</span></h2>
    {{with .Data.Pager.NextNumber}}<div><a class="button" href="{{$.ReplaceQuery "page" .}}">{{icon "arrow-up"}}Earlier transactions</a></div>{{end}}
    <ol class="chain plain-list">
      {{- range .Data.Transactions}}
      <li id="transaction-{{.ID}}">
        <span class="chain-number{{if .IsVoided}} is-voided{{else if .CountUnresolvedAnomalies}} has-anomaly{{end}}">{{.Number}}</span>
        <div class="stack">
          <div class="section-header">
            <h3>{{.GetTypeName}}{{template "transaction-badges" .}}</h3>
            <div class="actions">
              {{if .CanCorrect}}<a href="{{$.ProjectPath}}/transactions/{{.ID}}/correction">Correct<span class="visually-hidden"> step {{.Number}}, {{.GetTypeName}}</span></a>{{end}}
              <strong>{{template "transaction-quantity" .}}</strong>
            </div>
          </div>
          {{template "transaction-body" $.BindTransaction .}}
          {{- range .Anomalies}}
          <a class="notice anomaly-link{{if ne .Status "resolved"}} {{.SeverityBadge.Tone}}{{end}}" href="{{$.ProjectPath}}/anomalies/{{.ID}}">
            {{icon .SeverityBadge.Icon}}<span>{{.Fact}} · {{.StatusBadge.Text}}</span>{{icon "chevron-right"}}
          </a>
          {{- end}}
        </div>
      </li>
      {{- end}}
    </ol>
    {{with .Data.Pager.PreviousNumber}}<div><a class="button" href="{{$.ReplaceQuery "page" .}}">{{icon "arrow-down"}}Later transactions</a></div>{{end}}
  </section>
  <div class="cards unit-summary">
    <section class="card">
      <h2>Now</h2>
      {{- with .Data}}
      <dl class="details">
        {{if not (and .Balance (eq .Status "new"))}}<dt>Status</dt><dd><span class="badge">{{$.Data.Labels.GetStatusLabel .Status}}</span></dd>{{end}}
        {{with .LastLocationID}}<dt>Last seen at</dt><dd>{{$.Data.Labels.GetLocationName .}}</dd>{{end}}
        {{with .LastTxAt}}<dt>Last seen on</dt><dd>{{$.FormatTime .}}</dd>{{end}}
        {{with .DestinationLocationID}}<dt>On its way to</dt><dd>{{$.Data.Labels.GetLocationName .}}</dd>{{end}}
        {{with .Provenance}}{{if .Balance}}<dt>Balance</dt><dd><strong>{{formatQuantity .Balance .QuantityUnit}}</strong></dd>{{end}}{{end}}
      </dl>
      {{- end}}
    </section>
    {{if not .Data.Balance}}{{template "map" .}}{{end}}
    {{- with .Data.Origins}}
    <section class="card"><h2>Where the material came from</h2>{{template "bars" .}}</section>
    {{- end}}
    {{- with .Data.Provenance}}{{with .Destinations}}
    <section class="card">
      <h2>Where the material went</h2>
      <ul class="plain-list link-list scrolling-list">
        {{- range .}}
        <li>
          <a class="unit-id" href="{{$.GetUnitPath .UnitID}}">{{.UnitID}}</a>
          <strong>{{formatQuantity .Quantity $.Data.Provenance.QuantityUnit}}</strong>
          <span class="caption">{{$.Data.Labels.GetStatusLabel .Status}} · {{$.Data.Labels.GetLocationName .LocationID}}</span>
        </li>
        {{- end}}
      </ul>
    </section>
    {{- end}}{{end}}
  </div>
</div>
{{end}}
