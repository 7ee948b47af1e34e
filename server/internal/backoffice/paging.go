package backoffice

import "strconv"

const (
	rowsPerPage   = 50
	maxPageNumber = 1_000_000
)

// pager is the state of a list that is split into numbered pages.
type pager struct {
	Number int
	// PreviousNumber and NextNumber are 0 at either end.
	PreviousNumber, NextNumber int
}

// newPager reads the query parameter "page".
func newPager(r *request) pager {
	// A malformed number gives 0, and so the first page.
	number, _ := strconv.Atoi(r.Form.Get("page"))
	number = min(max(number, 1), maxPageNumber)
	return pager{Number: number, PreviousNumber: number - 1}
}

func (p *pager) getOffset() int {
	return (p.Number - 1) * rowsPerPage
}

// takePage returns the page from rows, which start at the pager's offset and may extend past its end.
func takePage[T any](p *pager, rows []T) []T {
	if len(rows) <= rowsPerPage {
		return rows
	}
	p.NextNumber = p.Number + 1
	return rows[:rowsPerPage]
}

// selectPage returns the page from all rows of a list.
func selectPage[T any](p *pager, rows []T) []T {
	return takePage(p, rows[min(p.getOffset(), len(rows)):])
}
