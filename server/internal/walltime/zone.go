package walltime

import (
	"fmt"
	"time"
)

// Zone scans a column that holds an IANA time zone name.
type Zone struct {
	Location *time.Location
}

// Scan implements sql.Scanner.
func (z *Zone) Scan(value any) (err error) {
	name, ok := value.(string)
	if !ok {
		return fmt.Errorf("scan time zone: expected a string, got %T", value)
	}
	z.Location, err = LoadLocation(name)
	return err
}
