package store

import (
	"context"

	"github.com/jmoiron/sqlx"
	"golang.org/x/sync/errgroup"

	"lodeline/internal/model"
)

const streamBatchSize = 128

// streamTransactions calls visit for each row of a selection of transactionColumns. Another
// goroutine scans the next rows meanwhile, because decoding a row costs more than formatting it.
func (s *Store) streamTransactions(
	ctx context.Context, selection string, where condition, suffix string, visit func(*model.Transaction) error,
) error {
	query, args, err := sqlx.In(selection+" WHERE "+where.sql+" "+suffix, where.args...)
	if err != nil {
		return wrapError("expand transaction query", err)
	}
	// Returning early cancels ctx, which ends the query and the scanner.
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()

	var scanner errgroup.Group
	batches := make(chan []model.Transaction, 2)
	scanner.Go(func() error {
		defer close(batches)
		return s.scanBatches(ctx, query, args, batches)
	})
	for batch := range batches {
		for index := range batch {
			if err := visit(&batch[index]); err != nil {
				return err
			}
		}
	}
	return wrapError("stream transactions", scanner.Wait())
}

func (s *Store) scanBatches(ctx context.Context, query string, args []any, batches chan<- []model.Transaction) error {
	rows, err := s.db.QueryContext(ctx, query, args...)
	if err != nil {
		return err
	}
	defer func() { _ = rows.Close() }()
	// Scan allocates each pointer, slice and map anew, so the copies of transaction share nothing.
	var transaction model.Transaction
	fields := listTransactionFields(&transaction)
	for {
		batch := make([]model.Transaction, 0, streamBatchSize)
		for len(batch) < streamBatchSize && rows.Next() {
			if err := rows.Scan(fields...); err != nil {
				return err
			}
			batch = append(batch, transaction)
		}
		if len(batch) == 0 {
			return rows.Err()
		}
		select {
		case batches <- batch:
		case <-ctx.Done():
			return ctx.Err()
		}
	}
}
