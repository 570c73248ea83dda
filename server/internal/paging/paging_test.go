package paging_test

import (
	"encoding/base64"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/paging"
	"wardline/server/internal/testsupport/propertytest"
)

type nameKey struct {
	Name      string
	CreatedAt time.Time
}

func encodeBase64(text string) *string {
	return new(base64.RawURLEncoding.EncodeToString([]byte(text)))
}

func TestPagesCoverEveryRowOnce(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		type indexKey struct{ Index int }
		rows := make([]int, rapid.IntRange(0, 50).Draw(t, "rowCount"))
		for index := range rows {
			rows[index] = index
		}
		limit := rapid.IntRange(1, 10).Draw(t, "limit")
		visited := []int{}

		for cursor := new(""); cursor != nil; {
			page, err := paging.Parse[indexKey](cursor, &limit)
			require.NoError(t, err)
			remaining := rows
			if page.After != nil {
				remaining = rows[page.After.Index+1:]
			}
			var items []int
			items, cursor = paging.Trim(page, remaining[:min(len(remaining), page.QueryLimit())], func(row int) indexKey { return indexKey{row} })
			visited = append(visited, items...)
		}

		assert.Equal(t, rows, visited)
	})
}

func TestParseRefusesForgedCursors(t *testing.T) {
	for _, cursor := range []*string{
		new("not base64!"),
		encodeBase64(`null`),
		encodeBase64(`{}`),
		encodeBase64(`{"Name":1,"CreatedAt":"2027-01-10T08:00:00Z"}`),
		encodeBase64(`{"Name":"a\u0000","CreatedAt":"2027-01-10T08:00:00Z"}`),
	} {
		_, err := paging.Parse[nameKey](cursor, nil)
		assert.True(t, apperror.HasCode(err, api.ErrorCodeInvalidCursor), *cursor)
	}
}

func FuzzParseYieldsOnlyStorableKeys(f *testing.F) {
	f.Add(`{"Name":"Zoé \\u0000","CreatedAt":"2027-01-10T08:00:00Z"}`)
	f.Add(`{"Name":"\\\u0000","CreatedAt":"2027-01-10T08:00:00Z"}`)
	f.Add("{\"Name\":\"\xff\",\"CreatedAt\":\"0000-01-01T00:00:00+24:00\"}")
	f.Fuzz(func(t *testing.T, text string) {
		if page, err := paging.Parse[nameKey](encodeBase64(text), nil); err == nil && page.After != nil {
			assert.NotContains(t, page.After.Name, "\x00")
		}
	})
}
