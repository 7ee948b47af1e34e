{{define "title"}}{{if .Data.IsNew}}Add location{{else}}Edit location{{end}}{{end}}
{{define "back"}}<a class="back-link" href="{{.ProjectPath}}/locations">{{icon "chevron-left"}}Locations</a>{{end}}

{{define "content"}}
<form class="form" method="post" data-warn-unsaved>
  {{template "input" .Form.Field "name" "Name"}}
  <div class="field-row">
    {{template "input" .Form.Field "lat" "Latitude" | hint "For example 45.4801."}}
    {{template "input" .Form.Field "lng" "Longitude" | hint "For example -73.5702."}}
    {{template "input" .Form.Field "radius" "Radius in metres" | inputMode "numeric" | hint "How far the site extends."}}
  </div>
  <div class="two-cards">{{template "radio-cards" .Form.Field "kind" "Kind, and what it usually records" | options .Data.Kinds}}</div>
  {{template "checkbox" .Form.Field "hasOwnTxTypes" "Choose other transaction types for this location"}}
  <div data-visible-when="hasOwnTxTypes=on">
    {{template "checkboxes" .Form.Field "txTypeIDs" "Transaction types" | options .Data.TxTypes}}
  </div>
  {{template "checkbox" .Form.Field "active" "Active" | hint "Phones do not offer an inactive location. Its records stay."}}
  <div class="actions form-actions">
    {{template "save-button" .}}
    <a class="button plain" href="{{.ProjectPath}}/locations">Cancel</a>
    {{if not .Data.IsNew}}<button class="button danger" formaction="remove" data-confirm="Remove this location?" data-confirm-detail="It leaves the phones when you publish.">Remove</button>{{end}}
  </div>
</form>
{{end}}
