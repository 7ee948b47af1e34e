package store

import (
	"context"

	"lodeline/internal/model"
)

// rejectionStatusExpression derives model.RejectionSuperseded, so that accepting a transaction
// needs no write to this table. An edit that arrived after the accepted version stays pending.
const rejectionStatusExpression = `IF(status = 'pending' AND EXISTS (
		SELECT 1 FROM transactions AS accepted FORCE INDEX (transactions_by_original)
		WHERE accepted.tenant_id = rejection.tenant_id AND accepted.original_id = rejection.original_id
			AND accepted.user_id = rejection.user_id AND accepted.received_at > rejection.received_at
	), 'superseded', status)`

// rejectionDetailSelection leaves out the payload, which can be a megabyte.
const rejectionDetailSelection = `id, original_id, project_id, unit_id, user_id, device_id, code, reason, skew_seconds,
	received_at, ` + rejectionStatusExpression + ` AS status, reviewed_by, reviewed_at,
	(SELECT display_name FROM users WHERE users.tenant_id = rejection.tenant_id AND users.id = rejection.user_id) AS user_name,
	(SELECT display_name FROM users WHERE users.tenant_id = rejection.tenant_id AND users.id = rejection.reviewed_by) AS reviewer_name
	FROM rejected_transactions AS rejection`

// matchRejections matches the rejected transactions of the scope's projects, and those of their
// members that name no project.
func matchRejections(scope model.Scope) condition {
	isMember := matchProjects(scope)
	return match("tenant_id = ?", scope.TenantID).and(matchAny(
		isMember,
		match("project_id IS NULL AND user_id IN (SELECT user_id FROM memberships WHERE "+isMember.sql+")", isMember.args...),
	))
}

// matchRejectionStatus also names the stored status, which is indexed.
func matchRejectionStatus(status model.RejectionStatus) condition {
	storedStatus := status
	if status == model.RejectionSuperseded {
		storedStatus = model.RejectionPending
	}
	return match("status = ? AND "+rejectionStatusExpression+" = ?", storedStatus, status)
}

// ListRejections lists the rejected transactions with a status, newest first and without payloads.
func (s *Store) ListRejections(
	ctx context.Context, scope model.Scope, status model.RejectionStatus, cursor string,
) (model.Page[model.RejectionDetail], error) {
	order := orderNewestFirst("received_at", func(rejection model.RejectionDetail) timePosition {
		return timePosition{Time: rejection.ReceivedAt, ID: rejection.ID}
	})
	page, err := selectPage(ctx, s, "SELECT "+rejectionDetailSelection, matchRejections(scope).and(matchRejectionStatus(status)), order, cursor)
	return page, wrapError("list rejected transactions", err)
}

// CountPendingRejections counts the rejected transactions that await a review.
func (s *Store) CountPendingRejections(ctx context.Context, scope model.Scope) (int, error) {
	where := matchRejections(scope).and(matchRejectionStatus(model.RejectionPending))
	pendingCount, err := getWhere[int](ctx, s, "SELECT COUNT(*) FROM rejected_transactions AS rejection", where)
	return pendingCount, wrapError("count rejected transactions", err)
}

// GetRejection returns a rejected transaction with its payload.
func (s *Store) GetRejection(ctx context.Context, scope model.Scope, rejectedID model.ID) (model.RejectionDetail, error) {
	where := matchRejections(scope).and(match("id = ?", rejectedID))
	rejection, err := getWhere[model.RejectionDetail](ctx, s, "SELECT payload, "+rejectionDetailSelection, where)
	return rejection, wrapError("get rejected transaction", err)
}
