{{define "title"}}Project settings{{end}}
{{define "subtitle"}}The phones run version {{.Configuration.Project.ConfigVersion}}.{{end}}
{{define "actions"}}<a class="button" href="{{.ProjectPath}}/configuration.json">{{icon "download"}}Download this version</a>{{end}}

{{define "content"}}
<form class="form" method="post" data-warn-unsaved>
  {{template "input" .Form.Field "name" "Project name"}}
  <div class="field-row">
    {{template "input" .Form.Field "materialKind" "Material" | optional}}
    {{template "select" .Form.Field "timeZone" "Time zone" | options .Data.TimeZones | hint "Sets where a day ends in figures and exports."}}
  </div>
  {{template "textarea" .Form.Field "overrideReasons" "Common reasons for an exception" | optional | hint "One on each line. Where a blocking rule allows an exception, the operator picks one with a tap."}}
  <div>
    {{template "checkbox" .Form.Field "allowCorrections" "Allow corrections" | hint "A supervisor, or the author on the same day, can correct or void a record. The original stays visible."}}
    {{template "checkbox" .Form.Field "active" "Active" | hint "Phones do not offer an inactive project. Its records stay here."}}
  </div>
  <div class="actions form-actions">
    {{template "save-button" .}}
    <a class="button plain" href="{{.ProjectPath}}/settings">Cancel</a>
  </div>
</form>
{{end}}
