<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{template "title" .}}{{with .Configuration}} · {{.Project.Name}}{{end}} · Lodeline</title>
  <link rel="icon" href="{{.Assets.BasePath}}/logo.svg">
  {{- range .Assets.StyleSheets}}
  <link rel="stylesheet" href="{{$.Assets.BasePath}}/{{.}}">
  {{- end}}
  {{- range .Assets.Scripts}}
  <script type="module" src="{{$.Assets.BasePath}}/{{.}}"></script>
  {{- end}}
</head>
<body>
{{- if .User}}
  <div class="shell">
    <header class="top-bar">
      <a class="brand" href="/admin/">
        <img src="{{.Assets.BasePath}}/logo.svg" alt="" width="32" height="32">
        <span class="truncated">{{with .Configuration}}{{.Project.Name}}{{else}}Lodeline{{end}}</span>
      </a>
      <button class="button plain" popovertarget="navigation">{{icon "menu"}}Menu</button>
    </header>
    {{template "navigation" .}}
    <main id="main">
      {{template "draft-banner" .}}
      {{template "page" .}}
    </main>
  </div>
  <dialog id="confirmation" aria-labelledby="confirmation-question">
    <form class="stack" method="dialog">
      <h2 id="confirmation-question">Are you sure?</h2>
      <p class="muted"></p>
      <div class="actions">
        <button class="button plain" value="cancel">Cancel</button>
        <button class="button danger" value="confirm">Confirm</button>
      </div>
    </form>
  </dialog>
  <template id="preview-failure">
    <div class="notice danger" role="alert">
      {{icon "circle-alert"}}
      <p>The preview could not be loaded. Check your connection and that you are still signed in. If you changed a file, choose it again.</p>
    </div>
  </template>
{{- else}}
  <main class="guest-page">
    <p class="brand"><img src="{{.Assets.BasePath}}/logo.svg" alt="" width="44" height="44">Lodeline</p>
    {{template "page" .}}
  </main>
{{- end}}
</body>
</html>

{{- define "page"}}
<div class="page">
  <div class="page-header">
    <div>
      {{block "back" .}}{{end}}
      <h1>{{template "title" .}}</h1>
      <p class="caption">{{block "subtitle" .}}{{end}}</p>
    </div>
    <div class="actions">{{block "actions" .}}{{end}}</div>
  </div>
  {{- with .Flash}}
  <div class="notice success" role="status">{{icon "circle-check"}}<p>{{.}}</p></div>
  {{- end}}
  {{- block "form-problems" .}}{{with .Form}}{{template "problems" .Problems}}{{end}}{{end}}
  {{template "content" .}}
</div>
{{- end}}
