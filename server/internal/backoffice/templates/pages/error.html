{{define "title"}}{{.Data.Title}}{{end}}

{{define "content"}}
<div class="empty-state">
  {{icon "circle-alert"}}
  <p>{{.Data.Reason}}</p>
  <div class="actions">
    <button class="button" data-go-back hidden>{{icon "chevron-left"}}Go back</button>
    <a class="button plain" href="{{or .ProjectPath "/admin/"}}">Go to the start page</a>
  </div>
</div>
{{end}}
