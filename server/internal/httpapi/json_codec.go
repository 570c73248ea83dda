package httpapi

import (
	"encoding/json"
	"io"

	"github.com/oapi-codegen/runtime"
	segmentjson "github.com/segmentio/encoding/json"
)

// jsonCodec encodes responses with segmentio/encoding, which writes the JSON that encoding/json
// does in a fraction of the time. Untrusted input is still decoded by the standard library.
type jsonCodec struct {
	runtime.StdJSONCodec
}

// MarshalWrite implements runtime.StreamingJSONCodec.
func (jsonCodec) MarshalWrite(writer io.Writer, value any) error {
	return segmentjson.NewEncoder(writer).Encode(value)
}

// UnmarshalRead implements runtime.StreamingJSONCodec.
func (jsonCodec) UnmarshalRead(reader io.Reader, value any) error {
	return json.NewDecoder(reader).Decode(value)
}
