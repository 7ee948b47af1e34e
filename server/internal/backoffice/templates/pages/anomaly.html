{{define "title"}}{{.Data.Anomaly.Fact}}{{end}}
{{define "back"}}<a class="back-link" href="{{.ProjectPath}}/anomalies">{{icon "chevron-left"}}Anomalies</a>{{end}}
{{define "actions"}}{{template "badge" .Data.Anomaly.SeverityBadge}}{{template "badge" .Data.Anomaly.StatusBadge}}{{end}}

{{define "content"}}
<div class="split">
  <div class="cards">
    {{- with .Data}}{{if or .Rule .Anomaly.Message .Anomaly.Measurement.DestinationLocationID}}
    <dl class="details">
      {{with .Rule}}<dt>Rule</dt><dd>{{.}}</dd>{{end}}
      {{with .Anomaly.Message}}<dt>Message</dt><dd>{{.}}</dd>{{end}}
      {{- with .Anomaly.Measurement.DestinationLocationID}}
      <dt>Destination</dt>
      <dd>
        {{$.Data.Transaction.Labels.GetLocationName .}}:
        {{with $.Data.DestinationLastSyncAt}}last synced on {{$.FormatTime .}}{{else}}no phone has synced there yet{{end}}
      </dd>
      {{- end}}
    </dl>
    {{- end}}{{end}}
    {{template "transaction-card" .BindTransaction .Data.Transaction}}
    <form class="stack" method="post" data-warn-unsaved>
      {{template "textarea" .Form.Field "comment" "Comment" | hint "Say what happened. It is kept in the history."}}
      {{template "review-buttons"}}
    </form>
  </div>
  <div class="cards">
    {{template "map" .}}
    <section class="card">
      <h2>History</h2>
      <ol class="plain-list history">
        {{- range .Data.History}}
        <li>
          <strong>{{index $.Data.ActionLabels .Action}}</strong>
          {{with .Comment}}<p>{{.}}</p>{{end}}
          <p class="caption">{{with .UserName}}{{.}} · {{end}}{{$.FormatTime .CreatedAt}}</p>
        </li>
        {{- end}}
      </ol>
    </section>
  </div>
</div>
{{end}}
