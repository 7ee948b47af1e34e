{{define "title"}}Change your password{{end}}
{{define "subtitle"}}You then sign in again, here and on your phone. No recorded load is lost.{{end}}

{{define "content"}}
<form class="form" method="post">
  {{template "input" .Form.Field "username" "Username" | autocomplete "username"}}
  {{template "input" .Form.Field "password" "Current password" | type "password" | autocomplete "current-password"}}
  {{template "new-password-inputs" .Form}}
  <button class="button primary">Save password</button>
  <a class="button plain" href="/admin/">Cancel</a>
</form>
{{end}}
