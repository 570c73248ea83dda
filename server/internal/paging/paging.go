// Package paging implements keyset pagination with opaque cursors.
//
// A key is a struct of the exported sort columns of a row: times, UUIDs, strings, floats or booleans.
// A cursor is only a position in a query that authorizes its rows, so it needs no signature.
package paging

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"net/http"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
)

// DefaultLimit is the page size of a request without a limit.
const DefaultLimit = 20

// Page is a request for the Limit rows that follow After. After is nil for the first page.
type Page[Key any] struct {
	After *Key
	Limit int
}

// Parse reads the cursor and limit parameters. A cursor that does not encode a Key is a 400.
func Parse[Key any](cursor *string, limit *int) (Page[Key], error) {
	page := Page[Key]{Limit: DefaultLimit}
	if limit != nil {
		page.Limit = *limit
	}
	if cursor == nil || *cursor == "" {
		return page, nil
	}
	key, ok := decodeCursor[Key](*cursor)
	if !ok {
		return page, apperror.New(http.StatusBadRequest, api.ErrorCodeInvalidCursor)
	}
	page.After = &key
	return page, nil
}

// QueryLimit is the SQL LIMIT for the page: one extra row shows whether another page follows.
func (p Page[Key]) QueryLimit() int {
	return p.Limit + 1
}

// Trim takes the rows read with QueryLimit, and returns those of the page, never nil, with the
// cursor of the next page, or nil on the last one.
func Trim[Row, Key any](page Page[Key], rows []Row, getKey func(Row) Key) ([]Row, *string) {
	if rows == nil {
		return []Row{}, nil
	}
	if len(rows) <= page.Limit {
		return rows, nil
	}
	return rows[:page.Limit], new(encodeCursor(getKey(rows[page.Limit-1])))
}

func encodeCursor(key any) string {
	encoded, err := json.Marshal(key)
	if err != nil {
		panic(fmt.Sprintf("paging key %T cannot be encoded as JSON: %v", key, err))
	}
	return base64.RawURLEncoding.EncodeToString(encoded)
}

// decodeCursor accepts only the exact encoding of a Key, without NUL, which PostgreSQL refuses.
func decodeCursor[Key any](cursor string) (Key, bool) {
	var key Key
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(encoded, &key) != nil {
		return key, false
	}
	canonical, err := json.Marshal(key)
	hasNUL := bytes.Contains(bytes.ReplaceAll(encoded, []byte(`\\`), nil), []byte(`\u0000`))
	return key, err == nil && bytes.Equal(canonical, encoded) && !hasNUL
}
