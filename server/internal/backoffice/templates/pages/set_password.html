{{define "title"}}Choose your password{{end}}
{{define "subtitle"}}For {{.Data.User.DisplayName}}, {{.Data.Username}}.{{end}}

{{define "content"}}
<form class="form" method="post" action="/admin/set-password">
  <input type="hidden" name="token" value="{{.Form.Values.Get "token"}}">
  <input name="username" value="{{.Data.Username}}" autocomplete="username" hidden>
  {{template "new-password-inputs" .Form}}
  <button class="button primary">Save password</button>
</form>
{{end}}
