package testsupport

import (
	"encoding/hex"
	"regexp"

	"github.com/stretchr/testify/require"
)

var byteaPattern = regexp.MustCompile(`\\\\x([0-9a-f]*)`)

// DumpTables returns the rows of every table as JSON text, by table name. Binary values are
// decoded, so that a search also finds text stored in them.
func (s *Server) DumpTables() map[string]string {
	s.T.Helper()
	tableNames, err := s.DB.Migrator().GetTables()
	require.NoError(s.T, err)
	dump := map[string]string{}
	for _, tableName := range tableNames {
		var text string
		require.NoError(s.T, s.DB.Table(tableName+" AS stored").Select("coalesce(json_agg(stored)::text, '')").Scan(&text).Error)
		dump[tableName] = byteaPattern.ReplaceAllStringFunc(text, func(literal string) string {
			decoded, err := hex.DecodeString(literal[len(`\\x`):])
			require.NoError(s.T, err)
			return string(decoded)
		})
	}
	return dump
}
