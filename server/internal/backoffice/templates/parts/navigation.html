{{define "navigation"}}
<nav class="sidebar" id="navigation" popover aria-label="Main">
  <a class="skip-link" href="#main">Skip to the page</a>
  <a class="brand" href="/admin/"><img src="{{.Assets.BasePath}}/logo.svg" alt="" width="32" height="32">Lodeline</a>
  {{- if .Configuration}}
  <details class="project-switcher">
    <summary class="navigation-link"><span class="truncated">{{.Configuration.Project.Name}}</span>{{icon "chevron-down"}}</summary>
    {{template "project-links" .}}
  </details>
  {{- else}}
  <div>{{template "project-links" .}}</div>
  {{- end}}
  {{- range .Navigation}}
  <div>
    {{with .Title}}<h2>{{.}}</h2>{{end}}
    {{- range .Entries}}
    {{- if and (eq .PathSuffix "/in-transit") (not $.UsesDestinations)}}{{continue}}{{end}}
    <a class="navigation-link" href="{{$.ProjectPath}}{{.PathSuffix}}"{{if $.IsWithin .PathSuffix}} aria-current="page"{{end}}>{{icon .Icon}}{{.Label}}</a>
    {{- end}}
  </div>
  {{- end}}
  <div class="sidebar-footer">
    <details>
      <summary class="navigation-link">{{icon "circle-user"}}<span class="truncated">{{.User.DisplayName}}</span></summary>
      <a class="navigation-link" href="/admin/change-password">{{icon "key-round"}}Change password</a>
    </details>
    <form method="post" action="/admin/sign-out">
      <button class="navigation-link">{{icon "log-out"}}Sign out</button>
    </form>
  </div>
</nav>
{{end}}

{{define "project-links"}}
<a class="navigation-link" href="/admin/projects"{{if eq .URL.Path "/admin/projects"}} aria-current="page"{{end}}>{{icon "layout-dashboard"}}All projects</a>
{{- range .Projects}}
<a class="navigation-link" href="/admin/projects/{{.ID}}">{{icon "folder"}}<span class="truncated">{{.Name}}</span></a>
{{- end}}
{{end}}

{{define "draft-banner"}}
{{- if and .Draft (not (.IsWithin "/publish"))}}
<div class="draft-banner">
  {{- $version := .Configuration.Project.ConfigVersion}}
  <p>
    {{icon "pencil"}}
    {{if eq .Draft.BaseVersion $version}}{{pluralize .Draft.ChangeCount "change is" "changes are"}}{{else}}The draft is{{end}}
    not on the phones yet. They run version {{$version}}.
  </p>
  <a class="button primary" href="{{.ProjectPath}}/publish">Review and publish</a>
</div>
{{- end}}
{{end}}

{{/* Takes the view, whose Data has a Pager. */}}
{{define "pager"}}
{{- with .Data.Pager}}{{if or .PreviousNumber .NextNumber}}
<nav class="actions" aria-label="Pages">
  {{with .PreviousNumber}}<a class="button" href="{{$.ReplaceQuery "page" .}}">{{icon "chevron-left"}}Previous</a>{{end}}
  <span class="muted">Page {{.Number}}</span>
  {{with .NextNumber}}<a class="button" href="{{$.ReplaceQuery "page" .}}">Next{{icon "chevron-right"}}</a>{{end}}
</nav>
{{- end}}{{end}}
{{end}}
