{{define "title"}}Rejected transaction{{end}}
{{define "back"}}<a class="back-link" href="{{.ProjectPath}}/rejected">{{icon "chevron-left"}}Rejected transactions</a>{{end}}
{{define "subtitle"}}{{with .Data.Rejection}}Sent by {{.UserName}}, received on {{$.FormatTime .ReceivedAt}}.{{end}}{{end}}

{{define "content"}}
{{- with .Data}}
<div class="split">
  <div class="cards">
    <div class="notice warning">{{icon "file-x"}}<p><strong>Reason:</strong> {{.Rejection.Reason}}</p></div>
    {{- if .TxType}}
    <section class="card transaction-card">
      <h2>{{.TxType.Name}} of <span class="unit-id">{{.Rejection.UnitID}}</span></h2>
      <p class="caption">{{with .Location}}{{.Name}} · {{end}}{{$.FormatTime .Capture.CapturedAt.Time}} by the phone’s clock</p>
      {{template "field-values" .Values}}
    </section>
    {{- end}}
    {{- if eq .Rejection.Status "pending"}}
    <form class="stack" method="post" action="{{$.ProjectPath}}/rejected/{{.Rejection.ID}}/resubmit">
      <p class="muted">
        {{- if .IsAlreadyRecorded}}
        It would count twice, so it cannot be resubmitted. Compare it with the one in the register, then dismiss it.
        {{- else}}
        Resubmitting accepts it even if its author or phone has lost access. Any other cause must be fixed first, for example by
        putting a removed type back.
        {{- end}}
      </p>
      <div class="actions">
        {{if not .IsAlreadyRecorded}}<button class="button primary">Resubmit</button>{{end}}
        <button class="button danger" formaction="{{$.ProjectPath}}/rejected/{{.Rejection.ID}}/dismiss" data-confirm="Dismiss this transaction?"
          data-confirm-detail="It stays readable, but can no longer be resubmitted.">Dismiss</button>
      </div>
    </form>
    {{- else if eq .Rejection.Status "superseded"}}
    <p class="notice">{{icon "circle-check"}}The phone sent it again, edited or not, and that version is in the register.</p>
    {{- else}}
    <p class="notice">{{icon "circle-check"}}This was {{.Rejection.Status}}{{with .Rejection.ReviewerName}} by {{.}}{{end}}{{with .Rejection.ReviewedAt}} on {{$.FormatTime .}}{{end}}.</p>
    {{- end}}
  </div>
  <section>
    <h2>As the phone sent it</h2>
    {{if .IsTruncated}}<p class="caption">Only the start is shown.</p>{{end}}
    <pre class="payload">{{.Payload}}</pre>
  </section>
</div>
{{- end}}
{{end}}
