package httpapi

import (
	"github.com/oapi-codegen/runtime"
	"github.com/segmentio/encoding/json"
)

// The codec is global, so it is set before any request is served.
func init() {
	runtime.SetJSONCodec(responseCodec{})
}

// responseCodec encodes faster than encoding/json, which took an eighth of a slot read. Requests are
// still decoded by the standard library.
type responseCodec struct {
	runtime.StdJSONCodec
}

// Marshal implements runtime.JSONCodec.
func (responseCodec) Marshal(value any) ([]byte, error) {
	return json.Marshal(value)
}
