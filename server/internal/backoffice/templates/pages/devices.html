{{define "title"}}Devices{{end}}
{{define "subtitle"}}Each sign-in on a phone, latest sync first. Revoke one that is lost or stolen.{{end}}

{{define "content"}}
{{- if .Data.Principals}}
<table class="table">
  <thead><tr><th>Phone</th><th>User</th><th>Last sync</th><th>Signed in</th>{{template "actions-heading"}}</tr></thead>
  <tbody>
  {{- range .Data.Principals}}
    <tr>
      <th scope="row">
        Phone {{.Device.DeviceNumber}} <span class="caption">{{.Device.DeviceName}}</span>
        {{if .Device.IsRevoked}}<span class="badge neutral">Signed out</span>{{end}}
      </th>
      <td>{{.User.DisplayName}}</td>
      <td class="nowrap"><span title="{{$.FormatTime .Device.LastSyncAt}}">{{$.FormatAge .Device.LastSyncAt}}</span></td>
      <td class="nowrap">{{$.FormatTime .Device.CreatedAt}}</td>
      <td class="row-actions">
        {{- if not .Device.IsRevoked}}
        <form method="post" action="{{$.ProjectPath}}/devices/{{.Device.ID}}/revoke">
          <button class="button plain" aria-label="Revoke phone {{.Device.DeviceNumber}}" data-confirm="Revoke phone {{.Device.DeviceNumber}} of {{.User.DisplayName}}?"
            data-confirm-detail="It is signed out. Loads that it still sends go to Rejected, where you can accept them.">Revoke</button>
        </form>
        {{- end -}}
      </td>
    </tr>
  {{- end}}
  </tbody>
</table>
{{template "pager" .}}
{{- else}}
<div class="empty-state">
  {{icon "smartphone"}}
  <h2>No phone has signed in yet</h2>
  <p>A phone appears here once one of your users signs in to the app.</p>
  <a class="button" href="{{.ProjectPath}}/users/new">{{icon "plus"}}Add user</a>
</div>
{{- end}}
{{end}}
