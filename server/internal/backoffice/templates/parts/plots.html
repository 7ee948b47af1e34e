{{/* Takes a list of bar. */}}
{{define "bars"}}
<ul class="bars plain-list">
  {{- range .}}
  <li>
    <span>{{.Label}}{{with .Caption}} <span class="caption">· {{.}}</span>{{end}}</span>
    <strong>{{.Text}}</strong>
    <svg aria-hidden="true"><rect width="{{printf "%.1f" .Percent}}%" height="100%" rx="4"/></svg>
  </li>
  {{- end}}
</ul>
{{end}}

{{/* Takes an activityChart. */}}
{{define "activity-chart"}}
<div class="column-chart" aria-hidden="true">
  <svg>
    {{- range .Ticks}}
    <line x2="100%" y1="{{.Y}}%" y2="{{.Y}}%"/>
    <text x="-8" y="{{.Y}}%">{{formatCount .Count}}</text>
    {{- end}}
    {{- range $index, $column := .Columns}}{{$period := index $.Periods $index}}
    <rect x="{{.X}}%" y="{{.Y}}%" width="{{.Width}}%" height="{{.Height}}%" rx="2"><title>{{$period.Label}}: {{formatCount $period.TransactionCount}}</title></rect>
    {{- end}}
  </svg>
  <p class="caption"><span>{{.FirstLabel}}</span>{{if ne .FirstLabel .LastLabel}}<span>{{.LastLabel}}</span>{{end}}</p>
</div>
<details class="disclosure">
  <summary>Show the numbers</summary>
  <dl class="details">{{range .Periods}}<dt>{{.Label}}</dt><dd>{{formatCount .TransactionCount}}</dd>{{end}}</dl>
</details>
{{end}}

{{/* Takes the view, whose Data has a Map. The view box is plot.MapWidth by plot.MapHeight, plus a legend. */}}
{{define "map"}}
{{- with .Data.Map}}
<svg class="map" viewBox="0 0 420 328" role="img"
  aria-label="Map of {{pluralize (len .Markers) "recorded position" "recorded positions"}} and of {{range $index, $site := .Sites}}{{if $index}}, {{end}}{{.Name}}{{end}}">
  <pattern id="map-grid" width="42" height="42" patternUnits="userSpaceOnUse"><path class="grid" d="M42 0H0V42"/></pattern>
  <rect width="420" height="300" fill="url(#map-grid)"/>
  {{- range .Sites}}
  <circle class="site" cx="{{.X}}" cy="{{.Y}}" r="{{.Radius}}"/>
  {{- end}}
  {{- if eq (len .Markers) 1}}{{$site := index .Sites 0}}{{$marker := index .Markers 0}}
  <path class="route offset" d="M{{$site.X}} {{$site.Y}}L{{$marker.X}} {{$marker.Y}}"/>
  {{- end}}
  <polyline class="route" points="{{range .Markers}}{{.X}},{{.Y}} {{end}}"/>
  {{- range .Sites}}
  <text class="site-name" x="{{.Label.X}}" y="{{.Label.Y}}" text-anchor="{{.LabelAnchor}}">{{printf "%.32s" .Name}}</text>
  {{- end}}
  {{- range .Markers}}
  <g class="marker{{if .HasAnomaly}} has-anomaly{{end}}" transform="translate({{.X}} {{.Y}})"><circle r="12"/><text>{{or .Number "!"}}</text></g>
  {{- end}}
  <path class="grid" d="M0 300h420"/>
  <path class="scale-bar" d="M14 311v6h{{.ScaleBarWidth}}v-6"/>
  <text x="{{.ScaleBarWidth}}" dx="22" y="318">{{$.FormatDistance .ScaleBarM}}</text>
  <text x="392" y="318" text-anchor="end">N</text>
  <path class="north" d="M402 306l6 15-6-4-6 4z"/>
</svg>
{{- else}}
<p class="notice muted">{{icon "map-pin"}}No GPS position was recorded.</p>
{{- end}}
{{end}}
