{{define "title"}}Overview{{end}}
{{define "subtitle"}}{{.Configuration.Project.MaterialKind}} · Dates are in {{.Configuration.Project.TimeZone}}.{{end}}

{{define "content"}}
{{template "setup-checklist" .}}
{{- if or .Data.HasUnits .Data.RejectedCount}}
{{template "present" .}}
{{template "figures" .}}
{{- else if or .Configuration.Locations (not .IsAdmin)}}
{{template "first-steps" .}}
{{- end}}
{{end}}

{{define "present"}}
<div class="figures">
  {{- if .UsesDestinations}}
  <a class="card figure" href="{{.ProjectPath}}/in-transit">{{icon "truck"}}<strong>{{formatCount .Data.InTransitCount}}</strong> In transit</a>
  {{- end}}
  <a class="card figure{{if .Data.OpenAnomalyCount}} warning{{end}}" href="{{.ProjectPath}}/anomalies">{{icon "triangle-alert"}}<strong>{{formatCount .Data.OpenAnomalyCount}}</strong> Open {{if eq .Data.OpenAnomalyCount 1}}anomaly{{else}}anomalies{{end}}</a>
  {{- if .IsAdmin}}
  <a class="card figure{{if .Data.RejectedCount}} warning{{end}}" href="{{.ProjectPath}}/rejected">{{icon "file-x"}}<strong>{{formatCount .Data.RejectedCount}}</strong> Rejected, to review</a>
  {{- end}}
</div>
{{end}}

{{define "figures"}}
<div class="section-header date-range">
  <nav class="tabs" aria-label="Date range">
    {{- range .Data.Presets}}
    <a href="?from={{.From}}&to={{.To}}"{{if .IsCurrent}} aria-current="true"{{end}}>{{.Label}}</a>
    {{- end}}
  </nav>
  <form class="filters">
    {{template "input" .Form.Field "from" "From" | type "date"}}
    {{template "input" .Form.Field "to" "To" | type "date"}}
    <button class="button">Apply</button>
  </form>
</div>
{{- with .Data}}
<div class="split">
  <div class="cards">
    <section class="card">
      <div class="section-header"><h2>Transactions a {{.Activity.PeriodName}}</h2><strong>{{formatCount .TransactionCount}}</strong></div>
      {{if .TransactionCount}}{{template "activity-chart" .Activity}}{{else}}<p class="muted">Nothing was recorded on these dates. Choose a longer range.</p>{{end}}
    </section>
    <section class="card">
      <div>
        <h2>Quantity by location</h2>
        <p class="caption">Each step weighs the same load again, so the steps are not added up.</p>
      </div>
      {{range .QuantitiesByUnit}}{{template "bars" .}}{{else}}<p class="muted">No quantity was recorded on these dates.</p>{{end}}
    </section>
    <section class="card">
      <h2>Units by status</h2>
      {{with .UnitsByStatus}}{{template "bars" .}}{{else}}<p class="muted">No unit was last seen on these dates.</p>{{end}}
    </section>
  </div>
  <div class="cards">
    {{- with .LatestAnomalies}}
    <section class="card">
      <div class="section-header"><h2>Latest open anomalies</h2><a href="{{$.ProjectPath}}/anomalies">See all</a></div>
      <ul class="plain-list link-list">
        {{- range .}}
        <li>
          <a href="{{$.ProjectPath}}/anomalies/{{.ID}}">{{.Fact}}</a>
          {{template "badge" .SeverityBadge}}
          <span class="caption"><span class="unit-id">{{.UnitID}}</span> · {{.LocationName}} · {{$.FormatAge .OccurredAt}}</span>
        </li>
        {{- end}}
      </ul>
    </section>
    {{- end}}
    <section class="card anomaly-bars">
      <h2>Anomalies by rule</h2>
      {{with .AnomaliesByRule}}{{template "bars" .}}{{else}}<p class="muted">No anomaly on these dates.</p>{{end}}
    </section>
  </div>
</div>
{{- end}}
{{end}}

{{define "first-steps"}}
<div class="empty-state">
  {{icon "truck"}}
  <h2>Nothing recorded yet</h2>
  {{- if not .IsAdmin}}
  <p>Figures appear here as soon as an operator’s phone sends its first load.</p>
  {{- else}}
  <p>Give an operator an account. Figures appear here as soon as their phone sends its first load.</p>
  <a class="button primary" href="{{.ProjectPath}}/users">{{icon "users"}}Go to users</a>
  {{- end}}
</div>
{{end}}
