{{define "title"}}{{if .Data.IsNew}}Add field{{else}}Edit field{{end}}{{end}}
{{define "back"}}<a class="back-link" href="{{.ProjectPath}}/transaction-types/{{.Data.TxType.ID}}/fields">{{icon "chevron-left"}}{{.Data.TxType.Name}}</a>{{end}}

{{define "content"}}
<form class="form" method="post" data-warn-unsaved>
  {{template "input" .Form.Field "name" "Label" | hint "As the operator sees it."}}
  {{template "radio-cards" .Form.Field "kind" "Kind" | options .Data.Kinds}}
  <div data-visible-when="kind=list">
    {{template "textarea" .Form.Field "options" "Choices" | hint "One on each line."}}
  </div>
  <div class="form" data-visible-when="kind=number">
    {{template "radio-cards" .Form.Field "role" "This number is" | options .Data.Roles}}
    <div class="field-row">
      {{template "input" .Form.Field "min" "Lowest value" | optional}}
      {{template "input" .Form.Field "max" "Highest value" | optional | hint "The phone refuses anything higher. For a warning, add a rule."}}
    </div>
  </div>
  <div>
    {{template "checkbox" .Form.Field "required" "Required"}}
    <div data-visible-when="kind=text,number,list,bool">
      {{template "checkbox" .Form.Field "retainValue" "Offer the last value for the next load" | hint "For what rarely changes, such as the soil class. Never for a plate, a ticket or a weight."}}
    </div>
  </div>
  <div class="actions form-actions">
    {{template "save-button" .}}
    <a class="button plain" href="{{.ProjectPath}}/transaction-types/{{.Data.TxType.ID}}/fields">Cancel</a>
    {{if not .Data.IsNew}}<button class="button danger" formaction="remove" data-confirm="Remove this field?" data-confirm-detail="Earlier records keep their values.">Remove</button>{{end}}
  </div>
</form>
{{end}}
