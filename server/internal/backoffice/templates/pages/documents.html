{{define "title"}}Documents{{end}}
{{define "subtitle"}}Reports cover your locations, with times in {{.Configuration.Project.TimeZone}}. A unit’s chain-of-custody PDF is on its own page.{{end}}

{{define "content"}}
<div class="columns">
  <form class="card form" action="{{.ProjectPath}}/exports/transactions" aria-labelledby="register-title">
    <div>
      <h2 id="register-title">Register</h2>
      <p class="muted">One row per transaction, with every field. Excel holds {{formatCount .Data.MaxXLSXRowCount}} rows; CSV has no limit. EPCIS 2.0 is for other traceability systems.</p>
    </div>
    <div class="field-row">
      {{template "input" .Form.Field "from" "From" | id "register-from" | type "date"}}
      {{template "input" .Form.Field "to" "To" | id "register-to" | type "date"}}
    </div>
    <div class="actions">
      {{template "spreadsheet-buttons"}}
      <button class="button" name="format" value="epcis">EPCIS</button>
    </div>
  </form>

  <form class="card form" action="{{.ProjectPath}}/exports/movements" aria-labelledby="movements-title">
    <div>
      <h2 id="movements-title">Movements</h2>
      <p class="muted">For month end: one row per load that left on these days, with its origin, destination, both times, both quantities and their difference.</p>
    </div>
    <div class="field-row">
      {{template "input" .Form.Field "from" "From" | id "movements-from" | type "date"}}
      {{template "input" .Form.Field "to" "To" | id "movements-to" | type "date"}}
    </div>
    <div class="actions">{{template "spreadsheet-buttons"}}</div>
  </form>

  <form class="card form" action="{{.ProjectPath}}/exports/labels" aria-labelledby="labels-title">
    <div>
      <h2 id="labels-title">QR labels</h2>
      <p class="muted">Ten to a sheet, for IDs that no unit uses yet. Print at actual size.</p>
    </div>
    <div class="field-row">
      {{template "input" .Form.Field "firstId" "First ID" | hint "Its last number counts up."}}
      {{template "input" .Form.Field "labelCount" "Number of labels" | inputMode "numeric"}}
      {{template "select" .Form.Field "paperSize" "Paper" | options .Data.PaperSizes}}
    </div>
    <div class="actions"><button class="button primary">{{icon "download"}}Labels PDF</button></div>
  </form>
</div>
{{end}}

{{define "spreadsheet-buttons"}}
<button class="button primary" name="format" value="xlsx">{{icon "download"}}Excel</button>
<button class="button" name="format" value="csv">CSV</button>
{{end}}
