{{define "title"}}New project{{end}}
{{define "subtitle"}}You can change everything later.{{end}}
{{define "back"}}<a class="back-link" href="/admin/projects">{{icon "chevron-left"}}Projects</a>{{end}}

{{define "content"}}
<form class="form" method="post" enctype="multipart/form-data" data-warn-unsaved>
  <div class="field-row">
    {{template "input" .Form.Field "name" "Project name"}}
    {{template "select" .Form.Field "timeZone" "Time zone" | options .Data.TimeZones}}
  </div>
  {{template "radio-cards" .Form.Field "source" "Start from" | options .Data.Sources}}
  <div class="stack" data-visible-when="source={{join .Data.TemplateNames ","}}">
    {{template "input" .Form.Field "weightLimit" "Weight limit in tonnes" | inputMode "decimal" | hint "The operator gets a warning when a truck’s gross weight is above this."}}
    <div class="notice">{{icon "info"}}<p>A template is a starting point. It does not make a project comply with any regulation.</p></div>
  </div>
  <div class="stack" data-visible-when="source=copy">
    {{template "select" .Form.Field "projectID" "Project to copy" | options .Data.Projects}}
    {{template "checkbox" .Form.Field "copiesLocations" "Copy its locations too"}}
  </div>
  <div data-visible-when="source=file">
    {{template "input" .Form.Field "file" "Configuration file" | type "file"}}
  </div>
  <div class="actions form-actions">
    <button class="button primary">Create project</button>
    <a class="button plain" href="/admin/projects">Cancel</a>
  </div>
</form>
{{end}}
