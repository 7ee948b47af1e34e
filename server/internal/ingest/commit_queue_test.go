package ingest

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"sync"
	"testing"
	"testing/synctest"

	"lodeline/internal/model"
)

func TestPostsThatArriveDuringTwoCommitsShareTheNextOne(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		release := make(chan struct{})
		groupSizes := make(chan int, 5)
		queue := newCommitQueue(func(_ context.Context, _ model.ID, submissions []*submission) ([]Result, error) {
			groupSizes <- len(submissions)
			<-release
			results := make([]Result, len(submissions))
			for index, queued := range submissions {
				results[index].ID = queued.postedID
			}
			return results, nil
		})
		var clients sync.WaitGroup

		for number := range 5 {
			clients.Go(func() {
				postedID := fmt.Sprint(number)
				if result, _ := queue.share(t.Context(), model.ID{}, &submission{postedID: postedID}); result.ID != postedID {
					t.Errorf("post %s got the result of %q", postedID, result.ID)
				}
			})
			synctest.Wait()
		}
		close(release)
		clients.Wait()

		if sizes := []int{<-groupSizes, <-groupSizes, <-groupSizes}; !slices.Equal(sizes, []int{1, 1, 3}) {
			t.Errorf("got group sizes %v, expected [1 1 3]", sizes)
		}
	})
}

func TestASlowCommitDoesNotBlockTheNextPost(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		release, slowSubmission := make(chan struct{}), &submission{}
		defer close(release)
		queue := newCommitQueue(func(_ context.Context, _ model.ID, submissions []*submission) ([]Result, error) {
			if submissions[0] == slowSubmission {
				<-release
			}
			return make([]Result, len(submissions)), nil
		})
		go queue.share(t.Context(), model.ID{}, slowSubmission)
		synctest.Wait()

		if _, isCommitted := queue.share(t.Context(), model.ID{}, &submission{}); !isCommitted {
			t.Error("the post was not committed")
		}
	})
}

func TestAFailedSharedCommitAcknowledgesNothing(t *testing.T) {
	for name, commit := range map[string]commitFunc{
		"error": func(context.Context, model.ID, []*submission) ([]Result, error) {
			return nil, errors.New("lost connection")
		},
		"panic": func(context.Context, model.ID, []*submission) ([]Result, error) { panic("index out of range") },
	} {
		t.Run(name, func(t *testing.T) {
			if _, isCommitted := newCommitQueue(commit).share(t.Context(), model.ID{}, &submission{}); isCommitted {
				t.Error("the post was acknowledged")
			}
		})
	}
}
