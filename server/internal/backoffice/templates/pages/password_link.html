{{define "title"}}Password link for {{.Data.Details.User.DisplayName}}{{end}}
{{define "subtitle"}}It works once, within {{.Data.LifetimeHours}} hours, and replaces any earlier link. It is shown only now.{{end}}
{{define "back"}}<a class="back-link" href="{{.ProjectPath}}/users">{{icon "chevron-left"}}Users</a>{{end}}

{{define "content"}}
<div class="form">
  {{- if .Data.IsMailed}}
  <div class="notice success" role="status">{{icon "circle-check"}}<p>The link is on its way to {{.Data.Details.User.Email}}.</p></div>
  {{- end}}
  <section class="card">
    <h2>1. They choose a password</h2>
    <p class="muted">Send them the link, or let them scan the code with their phone’s camera.</p>
    <div class="field">
      <label class="field-label" for="link">Password link</label>
      <input class="input" id="link" value="{{.Data.Link}}" readonly>
    </div>
    <div class="actions"><button class="button" data-copy="link">{{icon "copy"}}Copy link</button></div>
    {{with .Data.Code}}<svg class="qr-code" viewBox="0 0 {{.Size}} {{.Size}}" role="img" aria-label="QR code of the password link"><path d="{{.Path}}"/></svg>{{end}}
  </section>
  <section class="card">
    <h2>2. They sign in to the app</h2>
    {{template "sign-in-details" .Data.Details}}
  </section>
  <div class="actions"><a class="button primary" href="{{.ProjectPath}}/users">Done</a></div>
</div>
{{end}}
