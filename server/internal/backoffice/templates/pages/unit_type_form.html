{{define "title"}}{{if .Data.IsNew}}Add unit type{{else}}Edit unit type{{end}}{{end}}
{{define "back"}}<a class="back-link" href="{{.ProjectPath}}/unit-types">{{icon "chevron-left"}}Unit types</a>{{end}}

{{define "content"}}
<form class="form" method="post" data-preview data-warn-unsaved>
  <div class="field-row">
    {{template "input" .Form.Field "name" "Name" | hint "For example Truckload or Container."}}
    {{template "select" .Form.Field "quantityUnit" "Measured in" | options .Data.QuantityUnits}}
  </div>
  {{template "checkbox" .Form.Field "isStockpile" "This is a stockpile or lot" | hint "Loads are added to it and drawn from it, and Lodeline keeps its balance."}}
  <section class="card">
    <h2>IDs</h2>
    <div data-visible-when="usesPattern=">
      {{template "textarea" .Form.Field "formats" "What the IDs on your labels look like" | hint "One format on each line. Write # for a digit, @ for a letter and * for any text: TL-##### accepts TL-00421."}}
    </div>
    <div data-visible-when="usesPattern=on">
      {{template "input" .Form.Field "pattern" "Regular expression" | hint "RE2 syntax, matched against the whole ID in any case."}}
    </div>
    {{template "checkbox" .Form.Field "usesPattern" "Advanced: use a regular expression instead"}}
    {{template "input" .Form.Field "idPrefix" "For loads without a label, new IDs start with" | optional | hint "With TL-, phone 12 creates TL-12-0001, TL-12-0002 and so on."}}
    <div data-auxiliary>{{template "input" .Form.Field "sample" "Try an ID" | hint "Type or scan one of your labels."}}</div>
    <div id="preview" role="status">
      {{- with .Data.Sample}}
      {{- if .IsMatch}}<div class="notice success">{{icon "circle-check"}}<p><code>{{.UnitID}}</code> is accepted.</p></div>
      {{- else}}<div class="notice danger">{{icon "circle-alert"}}<p><code>{{.UnitID}}</code> is refused.</p></div>{{end}}
      {{- end -}}
    </div>
  </section>
  <div class="actions form-actions">
    {{template "save-button" .}}
    <a class="button plain" href="{{.ProjectPath}}/unit-types">Cancel</a>
    {{if not .Data.IsNew}}<button class="button danger" formaction="remove" data-confirm="Remove this unit type?" data-confirm-detail="Once you publish, the phones no longer accept its IDs, even for loads that are on their way.">Remove</button>{{end}}
  </div>
</form>
{{end}}
