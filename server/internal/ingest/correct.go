package ingest

import (
	"context"
	"errors"
	"maps"
	"reflect"
	"strings"
	"time"

	"lodeline/internal/model"
	"lodeline/internal/rules"
)

var errCorrectionsDisabled = model.NewError(model.ErrForbidden, CodeCorrectionsDisabled, "This project does not allow corrections.")

// Correct appends a correction, replays the affected chains and returns the corrected
// transaction. It reads ID, TransactionID, Kind, Values and Reason from correction. Repeating a
// correction changes nothing.
func (s *Service) Correct(ctx context.Context, scope model.Scope, correction model.Correction) (*model.Transaction, error) {
	correction.UserID, correction.CreatedAt = scope.UserID, s.now()
	if err := normalizeCorrection(&correction); err != nil {
		return nil, err
	}
	var corrected *model.Transaction
	err := s.writeChains(ctx, scope.TenantID, func(w *writer) (err error) {
		corrected, err = w.correctTransaction(ctx, scope, correction)
		return err
	})
	return corrected, err
}

func normalizeCorrection(correction *model.Correction) error {
	correction.Reason = strings.TrimSpace(correction.Reason)
	switch {
	case correction.ID.IsZero():
		return model.NewInvalidError(CodeInvalidCorrection, "The correction needs an id.")
	case correction.Reason == "":
		return model.NewInvalidError(CodeReasonRequired, "Give a reason for the correction.")
	case !rules.IsValidText(correction.Reason):
		return model.NewInvalidError(CodeInvalidCorrection, "The reason must be text of at most %d characters.", model.MaxTextLength)
	case correction.Kind == model.CorrectionVoid:
		correction.Values = nil
	case correction.Kind == model.CorrectionAmend && correction.Values != nil:
		correction.Values = rules.NormalizeValues(correction.Values)
	default:
		return model.NewInvalidError(CodeInvalidCorrection, "A correction must be a void, or an amend with values.")
	}
	return nil
}

func (w *writer) correctTransaction(ctx context.Context, scope model.Scope, correction model.Correction) (*model.Transaction, error) {
	transaction, err := w.getTransaction(ctx, scope, correction.TransactionID)
	if err != nil {
		return nil, err
	}
	projectByID, err := w.LockProjects(ctx, []model.ID{transaction.ProjectID})
	if err != nil {
		return nil, err
	}
	keys := transaction.ListUnitKeys()
	units, err := w.LockUnits(ctx, keys)
	if err != nil {
		return nil, err
	}
	// Another correction may have been committed before the locks were granted.
	if transaction, err = w.getTransaction(ctx, scope, correction.TransactionID); err != nil {
		return nil, err
	}
	if correction.Kind == model.CorrectionAmend {
		correction.Values = keepSignatures(transaction.Values, correction.Values)
	}
	if isRepeat, err := w.isRepeatedCorrection(ctx, correction); isRepeat || err != nil {
		return transaction, err
	}
	current, err := w.configurations.GetVersion(ctx, w.tenantID, transaction.ProjectID, projectByID[transaction.ProjectID].ConfigVersion)
	if err != nil {
		return nil, err
	}
	if err := CheckCorrectionAccess(scope, current.Project, transaction, correction.CreatedAt); err != nil {
		return nil, err
	}
	corrected, err := w.applyCorrection(ctx, *transaction, correction)
	if err != nil {
		return nil, err
	}
	if err := w.InsertCorrection(ctx, correction, transaction, corrected); err != nil {
		return nil, err
	}
	_, err = w.replayUnits(ctx, units, keys, nil)
	return corrected, err
}

func (w *writer) getTransaction(ctx context.Context, scope model.Scope, id model.ID) (*model.Transaction, error) {
	transactionByID, err := w.FindTransactions(ctx, []model.ID{id})
	if err != nil {
		return nil, err
	}
	transaction := transactionByID[id]
	if transaction == nil || !scope.HasProject(transaction.ProjectID) {
		return nil, model.ErrNotFound
	}
	return transaction, nil
}

// keepSignatures returns amended with each signature of current that it omits.
func keepSignatures(current, amended model.Values) model.Values {
	values := maps.Clone(amended)
	for key, value := range current {
		if _, isSignature := current.GetSignature(key); isSignature && values[key] == nil {
			values[key] = value
		}
	}
	return values
}

func (w *writer) isRepeatedCorrection(ctx context.Context, correction model.Correction) (bool, error) {
	stored, err := w.GetCorrection(ctx, correction.ID)
	if errors.Is(err, model.ErrNotFound) {
		return false, nil
	}
	if err != nil {
		return false, err
	}
	correction.CreatedAt = stored.CreatedAt
	if !reflect.DeepEqual(stored, correction) {
		return false, model.NewInvalidError(CodeIDConflict, "Another correction already has this id.")
	}
	return true, nil
}

// CheckCorrectionAccess allows a supervisor of the transaction's location, and its author until
// the end of the transaction's day in the project's time zone. project must be that of the
// current configuration.
func CheckCorrectionAccess(scope model.Scope, project model.Project, transaction *model.Transaction, now time.Time) error {
	zone, err := model.LoadTimeZone(project.TimeZone)
	if err != nil {
		return err
	}
	isSupervisor := scope.Role.CanSupervise() && scope.HasLocation(project.ID, transaction.LocationID)
	isSameDay := model.FormatLocalDate(transaction.EffectiveAt, zone) == model.FormatLocalDate(now, zone)
	switch {
	case !project.AllowCorrections:
		return errCorrectionsDisabled
	case transaction.IsVoided:
		return model.NewError(model.ErrConflict, CodeTransactionVoided, "This transaction has been voided.")
	case isSupervisor || (transaction.UserID == scope.UserID && isSameDay):
		return nil
	default:
		return model.NewError(model.ErrForbidden, CodeCorrectionForbidden,
			"Only a supervisor of the location, or the author on the same day, can correct this transaction.")
	}
}

// applyCorrection returns a corrected copy of transaction.
func (w *writer) applyCorrection(ctx context.Context, transaction model.Transaction, correction model.Correction) (*model.Transaction, error) {
	if correction.Kind == model.CorrectionVoid {
		transaction.IsVoided = true
		return &transaction, nil
	}
	configuration, err := w.configurations.GetVersion(ctx, w.tenantID, transaction.ProjectID, transaction.ConfigVersion)
	if err != nil {
		return nil, err
	}
	txType := configuration.FindTxType(transaction.TxTypeID)
	if err := rules.ValidateValues(txType, correction.Values, transaction.IsLateEntry); err != nil {
		return nil, err
	}
	for _, field := range txType.Fields {
		if field.Kind == model.FieldSignature && !reflect.DeepEqual(transaction.Values[field.Key], correction.Values[field.Key]) {
			return nil, model.NewInvalidError(CodeInvalidCorrection, "%s is a signature and cannot be changed.", field.Label)
		}
	}
	if reflect.DeepEqual(transaction.Values, correction.Values) {
		return nil, model.NewInvalidError(CodeInvalidCorrection, "No value was changed.")
	}
	if transaction.OriginalValues == nil {
		transaction.OriginalValues = transaction.Values
	}
	transaction.Values, transaction.Quantity = correction.Values, rules.ComputeQuantity(txType, correction.Values)
	return &transaction, nil
}
