package propertytest_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"wardline/server/internal/testsupport/propertytest"
)

func drawValues(t *testing.T) (values []int) {
	propertytest.Check(t, func(t *rapid.T) { values = append(values, rapid.Int().Draw(t, "value")) })
	return values
}

func TestTwoChecksDrawTheSameValues(t *testing.T) {
	assert.Equal(t, drawValues(t), drawValues(t))
}
