{{define "title"}}Sign in{{end}}
{{define "subtitle"}}The back office, for supervisors and administrators.{{end}}

{{define "content"}}
<div class="notice warning" id="insecure-connection" hidden>
  {{icon "triangle-alert"}}
  <p>This connection is not encrypted, so signing in will not work. Use the address that starts with https.</p>
</div>
<form class="form" method="post" action="/admin/sign-in">
  <input type="hidden" name="next" value="{{.Form.Values.Get "next"}}">
  {{template "input" .Form.Field "username" "Username" | autocomplete "username" | hint "For example ana@acme."}}
  {{template "input" .Form.Field "password" "Password" | type "password" | autocomplete "current-password"}}
  <button class="button primary">Sign in</button>
</form>
<p class="caption">
  Forgot your password? Ask an administrator for a password link.
  If you know it, you can <a href="/admin/change-password">change it here</a>.
</p>
{{end}}
