{{define "title"}}{{if .Data.IsNew}}Add status{{else}}Edit status{{end}}{{end}}
{{define "subtitle"}}{{.Data.Origin}}{{end}}
{{define "back"}}<a class="back-link" href="{{.ProjectPath}}/statuses">{{icon "chevron-left"}}Statuses</a>{{end}}

{{define "content"}}
<form class="form" method="post" data-warn-unsaved>
  {{template "input" .Form.Field "name" "Name" | hint "As it appears on the phones and in exports."}}
  <div class="actions form-actions">
    {{template "save-button" .}}
    <a class="button plain" href="{{.ProjectPath}}/statuses">Cancel</a>
    {{if not (or .Data.IsNew .Data.Origin)}}<button class="button danger" formaction="remove" data-confirm="Remove this status?">Remove</button>{{end}}
  </div>
</form>
{{end}}
