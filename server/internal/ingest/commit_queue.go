package ingest

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"lodeline/internal/model"
)

const (
	maxSharedCommitSize = 200
	sharedCommitTimeout = 15 * time.Second
	// With a second drain goroutine, one group runs its statements while the other waits for the
	// disk, and the replay of one long chain does not hold up the tenant's other posts.
	maxDrainCount = 2
)

type commitFunc func(ctx context.Context, tenantID model.ID, submissions []*submission) ([]Result, error)

// commitQueue lets concurrent posts of a tenant share one commit. Otherwise each would wait for
// the disk while it holds a rollup row that the others need. A lone post is not delayed.
type commitQueue struct {
	commit commitFunc

	mutex sync.Mutex
	// tenants has an entry for each tenant with a running drain goroutine.
	tenants map[model.ID]*tenantQueue
}

type tenantQueue struct {
	pending    []queuedSubmission
	drainCount int
}

type queuedSubmission struct {
	submission *submission
	// result is closed without a value if the shared commit fails.
	result chan Result
}

func newCommitQueue(commit commitFunc) *commitQueue {
	return &commitQueue{commit: commit, tenants: map[model.ID]*tenantQueue{}}
}

// share waits for the commit that includes submission. If isCommitted is false, the caller
// must commit it alone, so that one failing post cannot fail the others.
func (q *commitQueue) share(ctx context.Context, tenantID model.ID, submission *submission) (result Result, isCommitted bool) {
	queued := queuedSubmission{submission: submission, result: make(chan Result, 1)}
	q.enqueue(tenantID, queued)
	select {
	case result, isCommitted = <-queued.result:
		return result, isCommitted
	case <-ctx.Done():
		return Result{}, false
	}
}

func (q *commitQueue) enqueue(tenantID model.ID, queued queuedSubmission) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.tenants[tenantID] == nil {
		q.tenants[tenantID] = &tenantQueue{}
	}
	tenant := q.tenants[tenantID]
	tenant.pending = append(tenant.pending, queued)
	if tenant.drainCount < maxDrainCount {
		tenant.drainCount++
		go q.drain(tenantID)
	}
}

func (q *commitQueue) drain(tenantID model.ID) {
	for group := q.takeGroup(tenantID); len(group) > 0; group = q.takeGroup(tenantID) {
		results, err := q.commitGroup(tenantID, group)
		if err != nil {
			slog.Warn("shared commit failed", "tenantID", tenantID, "submissionCount", len(group), "error", err)
		}
		for index, queued := range group {
			if err == nil {
				queued.result <- results[index]
			}
			close(queued.result)
		}
	}
}

// takeGroup returns nil if nothing is pending, and the calling drain goroutine must then end.
func (q *commitQueue) takeGroup(tenantID model.ID) []queuedSubmission {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	tenant := q.tenants[tenantID]
	if len(tenant.pending) == 0 {
		if tenant.drainCount--; tenant.drainCount == 0 {
			delete(q.tenants, tenantID)
		}
		return nil
	}
	size := min(len(tenant.pending), maxSharedCommitSize)
	group := tenant.pending[:size]
	tenant.pending = tenant.pending[size:]
	return group
}

// commitGroup has its own context, because no single request may cancel the others.
func (q *commitQueue) commitGroup(tenantID model.ID, group []queuedSubmission) (results []Result, err error) {
	// Outside a request's goroutine, a panic would stop the process.
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("panic: %v", cause)
		}
	}()
	ctx, cancel := context.WithTimeout(context.Background(), sharedCommitTimeout)
	defer cancel()
	submissions := make([]*submission, len(group))
	for index, queued := range group {
		submissions[index] = queued.submission
	}
	return q.commit(ctx, tenantID, submissions)
}
