{{define "title"}}{{if .Data.Filter.IsGrouped}}Anomalies{{else}}Similar anomalies{{end}}{{end}}
{{define "back"}}{{if not .Data.Filter.IsGrouped}}<a class="back-link" href="{{.GetGroupPath ""}}">{{icon "chevron-left"}}Anomalies</a>{{end}}{{end}}
{{define "subtitle"}}Anomalies of one kind, phone and day {{if .Data.Filter.IsGrouped}}share a row, and one comment settles them all{{else}}are listed here one by one{{end}}.{{end}}

{{define "content"}}
{{- with .Data}}
<form class="filters">
  {{range .Filter.GroupKeys}}<input type="hidden" name="group" value="{{.}}">{{end}}
  {{template "select" .FilterForm.Field "status" "Status" | options .Statuses}}
  {{template "select" .FilterForm.Field "location" "Location" | options .Locations}}
  {{template "select" .FilterForm.Field "severity" "Severity" | options .Severities}}
  <button class="button">Apply</button>
</form>
{{- end}}
{{- if .Data.Anomalies}}
<form class="stack anomaly-selection" method="post">
  <input type="hidden" name="listedAt" value="{{.Data.ListedAt}}">
  {{- $canReview := ne .Data.Filter.Status "resolved"}}
  {{if $canReview}}<label class="choice" hidden><input type="checkbox" data-select-all="selected">Select all on this page</label>{{end}}
  <table class="table">
    <thead><tr><th>Anomaly</th><th>Unit</th><th>Where</th><th>When</th><th>Severity</th><th>Status</th></tr></thead>
    <tbody>
    {{- range .Data.Anomalies}}
      {{- $isGroup := and $.Data.Filter.IsGrouped (gt .GroupCount 1)}}
      <tr>
        <th scope="row">
          <div class="selectable">
            {{- if $canReview}}{{$value := .ID}}{{if $.Data.Filter.IsGrouped}}{{$value = .GroupKey}}{{end}}
            <input type="checkbox" name="selected" value="{{$value}}" aria-label="Select {{.UnitID}}: {{.Fact}}"
              {{- if ($.Form.Field "selected" "").Has $value.String}} checked{{end}}
              {{- if and (eq .Status "resolved") (not $isGroup)}} disabled{{end}}>
            {{- end}}
            <div>
              <a href="{{$.ProjectPath}}/anomalies/{{.ID}}">{{.Fact}}</a>
              {{if $isGroup}}<a class="group-link" href="{{$.GetGroupPath .GroupKey.String}}">{{formatCount .GroupCount}} similar anomalies</a>{{end}}
              {{with .OverrideReason}}<p class="caption">Exception: {{.}}</p>{{end}}
            </div>
          </div>
        </th>
        <td class="nowrap"><a class="unit-id" href="{{$.GetUnitPath .UnitID}}">{{.UnitID}}</a></td>
        <td>{{.LocationName}}<div class="caption">{{.TypeName}}</div></td>
        <td class="nowrap">{{$.FormatTime .OccurredAt}}</td>
        <td>{{template "badge" .SeverityBadge}}</td>
        <td>{{template "badge" .StatusBadge}}</td>
      </tr>
    {{- end}}
    </tbody>
  </table>
  {{- if $canReview}}
  <div class="review-bar">
    {{template "input" .Form.Field "comment" "Comment for the selected anomalies"}}
    {{template "review-buttons"}}
  </div>
  {{- end}}
</form>
{{template "cursor-pager" .}}
{{- else}}
<div class="empty-state">
  {{icon "circle-check"}}
  <h2>No {{.Data.Filter.Status}} anomaly{{if or .Data.Filter.LocationID .Data.Filter.Severity}} matches{{end}}</h2>
  <p>An anomaly opens when a transaction breaks a rule, or when a load does not arrive in time.</p>
  {{if .Data.Filter.Status}}<a class="button" href="?status=all">Show all anomalies</a>{{end}}
</div>
{{- end}}
{{end}}
