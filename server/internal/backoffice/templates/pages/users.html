{{define "title"}}Users{{end}}
{{define "subtitle"}}Changes to users apply at once. They need no publishing.{{end}}
{{define "actions"}}<a class="button" href="{{.ProjectPath}}/users/new">{{icon "plus"}}Add user</a>{{end}}

{{define "content"}}
<table class="table">
  <thead><tr><th>Name</th><th>Username</th><th>Role</th><th>Locations</th>{{template "actions-heading"}}</tr></thead>
  <tbody>
  {{- range .Data.Members}}
    <tr>
      {{template "user-name" .}}
      <td>{{.Username}}@{{$.Data.Tenant.Slug}}</td>
      <td>{{.RoleLabel}}</td>
      <td>{{.Locations}}</td>
      <td class="row-actions">
        {{- if .IsManaged}}<a class="button plain" href="{{$.ProjectPath}}/users/{{.ID}}/edit" aria-label="Edit {{.DisplayName}}">Edit</a>
        {{- else}}<span class="caption">Managed elsewhere</span>{{end -}}
      </td>
    </tr>
  {{- end}}
  </tbody>
</table>
{{- with .Data.Others}}
<section>
  <div><h2>Not in this project</h2><p class="caption">Edit a user to give them access.</p></div>
  <table class="table">
    <thead><tr><th>Name</th><th>Username</th><th>Role</th>{{template "actions-heading"}}</tr></thead>
    <tbody>
    {{- range .}}
      <tr>
        {{template "user-name" .}}
        <td>{{.Username}}@{{$.Data.Tenant.Slug}}</td>
        <td>{{.RoleLabel}}</td>
        <td class="row-actions"><a class="button plain" href="{{$.ProjectPath}}/users/{{.ID}}/edit" aria-label="Edit {{.DisplayName}}">Edit</a></td>
      </tr>
    {{- end}}
    </tbody>
  </table>
</section>
{{- end}}
{{end}}

{{define "user-name"}}
<th scope="row">
  {{.DisplayName}}{{template "inactive-badge" .IsActive}}
  {{if and .IsActive (not .PasswordHash)}}<span class="badge warning">No password yet</span>{{end}}
</th>
{{end}}
