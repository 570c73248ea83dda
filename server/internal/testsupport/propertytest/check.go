// Package propertytest runs property-based tests with a fixed seed, so that a run is repeatable.
// The -rapid.seed flag or the RAPID_SEED variable selects another seed.
package propertytest

import (
	"flag"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

const (
	seedFlagName = "rapid.seed"
	randomSeed   = "0"
	defaultSeed  = "1"
)

var setDefaultSeed = sync.OnceValue(func() error {
	if flag.Lookup(seedFlagName).Value.String() != randomSeed {
		return nil
	}
	return flag.Set(seedFlagName, defaultSeed)
})

// Check is rapid.Check with the default seed.
func Check(t *testing.T, property func(*rapid.T)) {
	t.Helper()
	require.NoError(t, setDefaultSeed())
	rapid.Check(t, property)
}
