{{define "title"}}Correct {{.Data.Transaction.GetTypeName}}{{end}}
{{define "back"}}{{with .Data.Transaction}}<a class="back-link" href="{{$.GetUnitPath .UnitID}}">{{icon "chevron-left"}}{{.UnitID}}</a>{{end}}{{end}}
{{define "subtitle"}}The original stays visible. If the ID, the location or the time is wrong, void this and enter a paper ticket.{{end}}

{{define "content"}}
<div class="split">
  <form class="form" method="post" data-warn-unsaved>
    <input type="hidden" name="id" value="{{.Form.Values.Get "id"}}">
    <input type="hidden" name="correctionCount" value="{{len .Data.Transaction.Corrections}}">
    {{template "value-inputs" .Data.Inputs}}
    {{template "textarea" .Form.Field "reason" "Reason"}}
    <div class="actions">
      {{if .Data.Inputs}}<button class="button primary" name="kind" value="amend">Save the correction</button>{{end}}
      <button class="button danger" name="kind" value="void" data-confirm="Void this transaction?"
        data-confirm-detail="It stays in the chain but no longer counts. This cannot be undone.">Void the transaction</button>
    </div>
  </form>
  {{template "transaction-card" .BindTransaction .Data.Transaction}}
</div>
{{end}}
