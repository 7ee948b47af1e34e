package ingest

import (
	"bytes"
	"context"
	"errors"

	"lodeline/internal/model"
	"lodeline/internal/rules"
)

// admission holds the stored rows that decide whether a group of submissions is accepted.
type admission struct {
	writer          *writer
	projectByID     map[model.ID]model.Project
	transactionByID map[model.ID]*model.Transaction
	authorByPhoto   map[model.ID]model.ID
}

func (w *writer) loadAdmission(ctx context.Context, submissions []*submission) (*admission, error) {
	var projectIDs, transactionIDs, photoIDs []model.ID
	for _, submission := range submissions {
		projectIDs = append(projectIDs, submission.capture.ProjectID)
		transactionIDs = append(transactionIDs, submission.capture.ID)
		photoIDs = append(photoIDs, submission.capture.PhotoIDs...)
	}
	loaded := &admission{writer: w}
	var err error
	if loaded.projectByID, err = w.LockProjects(ctx, projectIDs); err != nil {
		return nil, err
	}
	if loaded.transactionByID, err = w.FindTransactions(ctx, transactionIDs); err != nil {
		return nil, err
	}
	if loaded.authorByPhoto, err = w.FindPhotoAuthors(ctx, photoIDs); err != nil {
		return nil, err
	}
	return loaded, nil
}

// admit returns the transaction to store, or isRepeat for one that is already stored. A
// *model.Error rejects the submission; any other error is a failure of the server.
func (a *admission) admit(ctx context.Context, submission *submission) (transaction *model.Transaction, isRepeat bool, err error) {
	if submission.decodeErr != nil {
		return nil, false, submission.decodeErr
	}
	capture, sender := &submission.capture, submission.sender
	if stored := a.transactionByID[capture.ID]; stored != nil {
		if stored.UserID != sender.scope.UserID || !bytes.Equal(stored.ContentHash, submission.contentHash) {
			return nil, false, model.NewInvalidError(CodeIDConflict, "Another transaction already has this id.")
		}
		return stored, true, nil
	}

	transaction = buildTransaction(submission)
	if err := a.checkAccess(sender, transaction); err != nil {
		return nil, false, err
	}
	configuration, err := a.checkContent(ctx, transaction)
	if err != nil {
		return nil, false, err
	}
	txType := configuration.FindTxType(capture.TxTypeID)
	transaction.TxKind = txType.Kind
	transaction.Quantity = rules.ComputeQuantity(txType, capture.Values)
	transaction.QuantityUnit = configuration.FindUnitType(capture.UnitTypeID).QuantityUnit
	a.transactionByID[capture.ID] = transaction
	return transaction, false, nil
}

// buildTransaction fixes the times and access checks, which no later replay changes.
func buildTransaction(submission *submission) *model.Transaction {
	capture, sender := submission.capture, submission.sender
	effectiveAt, hasClockSkew := rules.ComputeEffectiveTime(capture.CapturedAt.Time, sender.receivedAt, sender.skewSeconds)
	transaction := &model.Transaction{
		Capture:             capture,
		UserID:              sender.scope.UserID,
		DeviceID:            sender.deviceID,
		EffectiveAt:         effectiveAt,
		ReceivedAt:          sender.receivedAt,
		IsLateEntry:         sender.channel == channelLateEntry,
		ContentHash:         submission.contentHash,
		IsAfterDeactivation: sender.deactivatedAt != nil,
		IsOutsideAssignment: !sender.scope.HasLocation(capture.ProjectID, capture.LocationID),
	}
	if hasClockSkew {
		transaction.ClockSkewSeconds = new(rules.MeasureClockError(capture.CapturedAt.Time, effectiveAt, sender.skewSeconds))
	}
	return transaction
}

func (a *admission) checkAccess(sender *sender, transaction *model.Transaction) error {
	_, isProjectKnown := a.projectByID[transaction.ProjectID]
	switch {
	case isProjectKnown && sender.channel == channelResubmission:
		return nil
	case sender.isDeviceRevoked:
		return model.NewInvalidError(CodeDeviceRevoked, "This phone's access was revoked.")
	case sender.deactivatedAt != nil && !transaction.EffectiveAt.Before(*sender.deactivatedAt):
		return model.NewInvalidError(CodeUserDeactivated, "The account was inactive when this was recorded.")
	case !isProjectKnown || !sender.scope.HasProject(transaction.ProjectID):
		return model.NewInvalidError(CodeUnknownProject, "Unknown project.")
	default:
		return nil
	}
}

// checkContent returns the configuration version under which transaction was captured.
func (a *admission) checkContent(ctx context.Context, transaction *model.Transaction) (*model.Configuration, error) {
	tenantID, configurations := a.writer.tenantID, a.writer.configurations
	configuration, err := configurations.GetVersion(ctx, tenantID, transaction.ProjectID, transaction.ConfigVersion)
	if errors.Is(err, model.ErrNotFound) {
		return nil, model.NewInvalidError(CodeUnknownConfigVersion, "Unknown configuration version %d.", transaction.ConfigVersion)
	}
	if err != nil {
		return nil, err
	}
	current, err := configurations.GetVersion(ctx, tenantID, transaction.ProjectID, a.projectByID[transaction.ProjectID].ConfigVersion)
	if err != nil {
		return nil, err
	}
	if configuration.FindTxType(transaction.TxTypeID) != nil && current.FindTxType(transaction.TxTypeID) == nil {
		return nil, model.NewInvalidError(CodeTypeRemoved, "Type no longer exists")
	}
	if err := rules.ValidateCapture(configuration, &transaction.Capture, transaction.IsLateEntry); err != nil {
		return nil, err
	}
	for _, photoID := range transaction.PhotoIDs {
		if a.authorByPhoto[photoID] != transaction.UserID {
			return nil, model.NewInvalidError(CodeUnknownPhoto, "One of its photos has not been uploaded.")
		}
	}
	return configuration, nil
}
