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

func TestPostsThatArriveDuringACommitShareTheNextOne(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		release := make(chan struct{})
		var groupSizes []int
		queue := newCommitQueue(func(_ context.Context, _ model.ID, submissions []*submission) ([]Result, error) {
			<-release
			groupSizes = append(groupSizes, len(submissions))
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

		if !slices.Equal(groupSizes, []int{1, 4}) {
			t.Errorf("got group sizes %v, expected [1 4]", groupSizes)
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
