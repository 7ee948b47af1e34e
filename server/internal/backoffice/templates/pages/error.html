{{define "title"}}{{.Data.Title}}{{end}}

{{define "content"}}
<div class="empty-state">
  {{icon "circle-alert"}}
  <p>{{.Data.Reason}}</p>
  <a class="button" href="{{or .ProjectPath "/admin/"}}">Go to the start page</a>
</div>
{{end}}
