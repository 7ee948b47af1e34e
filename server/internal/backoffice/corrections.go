package backoffice

import (
	"fmt"
	"net/http"
	"slices"
	"strconv"

	"lodeline/internal/ingest"
	"lodeline/internal/model"
	"lodeline/internal/projects"
)

var errCorrectedMeanwhile = model.NewError(model.ErrConflict, "correctedMeanwhile",
	"Someone else corrected this transaction while you had it open. Compare their change with your values, then save again.")

func (s *Server) showCorrection(w http.ResponseWriter, r *request) error {
	transaction, err := s.getTransactionView(r)
	if err != nil {
		return err
	}
	if err := ingest.CheckCorrectionAccess(r.Scope, r.Configuration.Project, &transaction.Transaction, s.Now()); err != nil {
		return err
	}
	f := newForm(nil)
	// The ID makes a repeated submission idempotent.
	f.setValue("id", model.NewID())
	f.setValueInputs(transaction.txType.Fields, transaction.Values)
	return s.render(w, r, buildCorrectionPage(transaction, f))
}

func (s *Server) submitCorrection(w http.ResponseWriter, r *request) error {
	transaction, err := s.getTransactionView(r)
	if err != nil {
		return err
	}
	f := newForm(r.PostForm)
	correctionID := f.getOptionalID("id")
	if correctionID == nil {
		return errMalformedForm
	}
	correction := model.Correction{
		ID: *correctionID, TransactionID: transaction.ID, Kind: model.CorrectionKind(f.getText("kind")),
		Reason: f.readText("reason", model.MaxTextLength),
	}
	if correction.Kind == model.CorrectionAmend {
		correction.Values = f.readValueInputs(transaction.txType.Fields)
	}
	p := buildCorrectionPage(transaction, f)
	if isStaleAmendment(transaction, correction, f) {
		return s.renderFormError(w, r, p, errCorrectedMeanwhile)
	}
	if !f.isValid() {
		return s.render(w, r, p)
	}
	if _, err := s.Ingest.Correct(r.Context(), r.Scope, correction); err != nil {
		return s.renderFormError(w, r, p, err)
	}
	outcome := "corrected"
	if correction.Kind == model.CorrectionVoid {
		outcome = "voided"
	}
	return redirect(w, r, r.getProjectPath(formatUnitPathSuffix(transaction.UnitID)),
		fmt.Sprintf("%s is %s. Status, anomalies and totals are up to date.", transaction.GetTypeName(), outcome))
}

// isStaleAmendment reports whether correction comes from a form that is older than the latest
// correction, which its values would undo.
func isStaleAmendment(transaction transactionView, correction model.Correction, f *form) bool {
	isRepeated := slices.ContainsFunc(transaction.Corrections, func(stored model.CorrectionDetail) bool { return stored.ID == correction.ID })
	return correction.Kind == model.CorrectionAmend && !isRepeated &&
		f.getText("correctionCount") != strconv.Itoa(len(transaction.Corrections))
}

func buildCorrectionPage(transaction transactionView, f *form) page {
	return page{Template: "correction", Form: f, Data: map[string]any{
		"Transaction": transaction,
		"Inputs":      f.listValueInputs(transaction.txType, projects.QuantityUnits.GetText(transaction.QuantityUnit)),
	}}
}

// getTransactionView returns the transaction that the request's path names.
func (s *Server) getTransactionView(r *request) (transactionView, error) {
	transactionID, err := r.getPathID("transactionID")
	if err != nil {
		return transactionView{}, err
	}
	transaction, err := s.Store.GetTransactionDetail(r.Context(), r.Scope, transactionID)
	if err != nil {
		return transactionView{}, err
	}
	return s.buildTransactionView(r, transaction, nil)
}
