package institution

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"wardline/server/internal/testsupport/propertytest"
)

func TestCodesHaveNoAmbiguousCharacter(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		randomBytes := rapid.SliceOfN(rapid.Byte(), joinCodeLength, joinCodeLength).Draw(t, "randomBytes")

		code, err := generateCode(bytes.NewReader(randomBytes), joinCodeLength)

		require.NoError(t, err)
		assert.Regexp(t, "^[A-HJ-NP-Z2-9]{6}$", code)
	})
}
