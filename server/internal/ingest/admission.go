package ingest

import (
	"bytes"
	"context"
	"errors"

	"lodeline/internal/model"
	"lodeline/internal/rules"
	"lodeline/internal/store"
)

// admission holds the stored rows that decide whether a group of submissions is accepted.
type admission struct {
	writer        *writer
	projectByID   map[model.ID]model.Project
	identityByID  map[model.ID]store.TransactionIdentity
	hasVersion    map[originalKey]bool
	authorByPhoto map[model.ID]model.ID
}

// originalKey identifies an original and its edits, of which at most one is stored. It includes
// the author, so that no user can block the transaction of another.
type originalKey struct {
	userID, originalID model.ID
}

func (w *writer) loadAdmission(ctx context.Context, submissions []*submission) (*admission, error) {
	var projectIDs, transactionIDs, originalIDs, photoIDs []model.ID
	for _, submission := range submissions {
		projectIDs = append(projectIDs, submission.capture.ProjectID)
		transactionIDs = append(transactionIDs, submission.capture.ID)
		originalIDs = append(originalIDs, submission.capture.GetOriginalID())
		photoIDs = append(photoIDs, submission.capture.PhotoIDs...)
	}
	loaded := &admission{writer: w, identityByID: map[model.ID]store.TransactionIdentity{}, hasVersion: map[originalKey]bool{}}
	var err error
	if loaded.projectByID, err = w.LockProjects(ctx, projectIDs); err != nil {
		return nil, err
	}
	// If a concurrent writer commits one of these IDs, a unique key fails and WriteChains starts again.
	identities, err := w.ListTransactionIdentities(ctx, transactionIDs, originalIDs)
	if err != nil {
		return nil, err
	}
	for _, identity := range identities {
		loaded.addIdentity(identity)
	}
	if loaded.authorByPhoto, err = w.FindPhotoAuthors(ctx, photoIDs); err != nil {
		return nil, err
	}
	return loaded, nil
}

func (a *admission) addIdentity(identity store.TransactionIdentity) {
	a.identityByID[identity.ID] = identity
	a.hasVersion[originalKey{userID: identity.UserID, originalID: identity.OriginalID}] = true
}

// admit returns the transaction to store, or isRepeat for one that is already stored. A
// *model.Error rejects the submission; any other error is a failure of the server.
func (a *admission) admit(ctx context.Context, submission *submission) (transaction *model.Transaction, isRepeat bool, err error) {
	if submission.decodeErr != nil {
		return nil, false, submission.decodeErr
	}
	capture, sender := &submission.capture, submission.sender
	if stored, isStored := a.identityByID[capture.ID]; isStored {
		if stored.UserID != sender.scope.UserID || !bytes.Equal(stored.ContentHash, submission.contentHash) {
			return nil, false, model.NewInvalidError(CodeIDConflict, "Another transaction already has this id.")
		}
		return nil, true, nil
	}
	if a.hasVersion[originalKey{userID: sender.scope.UserID, originalID: capture.GetOriginalID()}] {
		return nil, false, model.NewInvalidError(CodeAlreadyRecorded, "Another version of this transaction is already in the register.")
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
	a.addIdentity(store.TransactionIdentity{
		ID: capture.ID, OriginalID: capture.GetOriginalID(), UserID: transaction.UserID, ContentHash: transaction.ContentHash,
	})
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
