{{define "title"}}Your password is saved{{end}}
{{define "subtitle"}}Open the Lodeline app on your phone and sign in with it.{{end}}

{{define "content"}}
{{template "sign-in-details" .Data}}
{{if .Data.User.Role.CanSupervise}}<a class="button primary" href="/admin/sign-in?username={{.Data.Username}}">Sign in to the back office</a>{{end}}
{{end}}
