{{define "title"}}{{if .Data.IsNew}}Add rule{{else}}Edit rule{{end}}{{end}}
{{define "back"}}<a class="back-link" href="{{.ProjectPath}}/rules">{{icon "chevron-left"}}Rules</a>{{end}}

{{define "content"}}
<form class="form" method="post" data-preview data-warn-unsaved>
  {{template "radio-cards" .Form.Field "kind" "What to check" | options .Data.Kinds}}
  {{template "select" .Form.Field "txTypeID" "Applies to" | options .Data.TxTypes}}
  <div class="field-row" data-visible-when="kind=maxValue,minValue">
    {{template "select" .Form.Field "fieldKey" "Field" | options .Data.Fields}}
    {{template "input" .Form.Field "limit" "Limit" | hint "The limit itself is allowed."}}
  </div>
  <div data-visible-when="kind=requiredPrior,forbiddenPrior,maxGapHours">
    {{template "checkboxes" .Form.Field "statuses" "Statuses" | options .Data.Statuses}}
  </div>
  <div data-visible-when="kind=maxGapHours">
    {{template "input" .Form.Field "hours" "Overdue after how many hours" | inputMode "decimal" | hint "Supervisors get an anomaly. This rule never blocks an operator."}}
  </div>
  <div data-visible-when="kind=duplicateWithinMinutes">
    {{template "input" .Form.Field "minutes" "Within how many minutes" | inputMode "decimal"}}
  </div>
  <div data-visible-when="kind=maxQuantityDifference">
    {{template "input" .Form.Field "percent" "Allowed difference in percent" | inputMode "decimal"}}
  </div>
  <div class="stack" data-visible-when="kind=maxValue,minValue,requiredPrior,forbiddenPrior,duplicateWithinMinutes,geofence,destinationMatch,maxQuantityDifference">
    {{template "radio-cards" .Form.Field "severity" "If the rule is broken" | options .Data.Severities}}
    <div data-visible-when="severity=block">
      {{template "checkbox" .Form.Field "allowOverride" "Allow an exception" | hint "The operator can still record the load by giving a reason, and supervisors get an anomaly."}}
    </div>
  </div>
  {{template "input" .Form.Field "message" "Message for the operator" | optional | hint "Leave it empty for a standard message."}}
  <div id="preview" role="status">
    {{- with .Data.Preview}}
    <div class="notice">
      {{icon "shield-check"}}
      <div>
        <p>{{.AppliesTo}}: {{template "sentence" .Sentence}} {{template "rule-severity" .Rule}}</p>
        <p class="caption">“{{.Message}}”</p>
      </div>
    </div>
    {{- end -}}
  </div>
  <div class="actions form-actions">
    {{template "save-button" .}}
    <a class="button plain" href="{{.ProjectPath}}/rules">Cancel</a>
    {{if not .Data.IsNew}}<button class="button danger" formaction="remove" data-confirm="Remove this rule?" data-confirm-detail="The anomalies that it has raised stay.">Remove</button>{{end}}
  </div>
</form>
{{end}}
