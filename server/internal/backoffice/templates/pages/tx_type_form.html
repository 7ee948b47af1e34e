{{define "title"}}{{if .Data.IsNew}}Add transaction type{{else}}Edit transaction type{{end}}{{end}}
{{define "subtitle"}}{{if .Data.IsNew}}You add its fields in the next step.{{end}}{{end}}
{{define "back"}}<a class="back-link" href="{{.ProjectPath}}/transaction-types">{{icon "chevron-left"}}Transaction types</a>{{end}}

{{define "content"}}
<form class="form" method="post" data-warn-unsaved>
  <div class="field-row">
    {{template "input" .Form.Field "name" "Name" | hint "As the operator sees it."}}
    {{template "input" .Form.Field "code" "Code" | optional | hint "For other systems. Made from the name if empty."}}
  </div>
  <div class="two-cards">{{template "radio-cards" .Form.Field "kind" "What happens to the load" | options .Data.Kinds}}</div>
  <section class="card" data-visible-when="kind=dispatch">
    {{template "select" .Form.Field "destinationMode" "Destination" | options .Data.DestinationModes | hint "The destination sees which loads are on their way."}}
    {{template "checkbox" .Form.Field "offersTicket" "Offer a QR ticket for the driver" | hint "Scanning it lets the destination receive the load when neither phone has signal."}}
  </section>
  <div class="field-row">
    {{template "select" .Form.Field "nextStatus" "The load’s status afterwards" | options .Data.Statuses}}
    {{template "select" .Form.Field "photoMin" "Required photos" | options .Data.PhotoCounts}}
  </div>
  {{if .Data.IsNew}}{{template "checkboxes" .Form.Field "locationKinds" "Offer it at every" | options .Data.LocationKinds | hint "You can then change this for each location."}}{{end}}
  <div>
    {{template "checkbox" .Form.Field "requiresGPS" "Expect a GPS position" | hint "Without one the record is still saved, with a warning."}}
    {{template "checkbox" .Form.Field "active" "Active" | hint "Phones do not offer an inactive type. Records that are still waiting on a phone are accepted."}}
  </div>
  <div class="actions form-actions">
    {{template "save-button" .}}
    <a class="button plain" href="{{if .Data.IsNew}}{{.ProjectPath}}/transaction-types{{else}}fields{{end}}">Cancel</a>
    {{if not .Data.IsNew}}<button class="button danger" formaction="remove" data-confirm="Remove this type and its rules?" data-confirm-detail="Once you publish, records of this type that are still waiting on a phone are refused. To retire it safely, clear “Active” instead.">Remove</button>{{end}}
  </div>
</form>
{{end}}
