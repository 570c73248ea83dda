package database

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	types.RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC}})
	types.RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
	return nil
}

// uuidCodec sends a uuid.UUID parameter as its 16 bytes. pgx would convert it to a string, fail to
// encode that in binary, and parse it.
type uuidCodec struct {
	pgtype.UUIDCodec
}

// PlanEncode implements pgtype.Codec.
func (c uuidCodec) PlanEncode(types *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	switch value.(type) {
	case uuid.UUID, *uuid.UUID:
		if format == pgtype.BinaryFormatCode {
			return uuidEncodePlan{}
		}
	}
	return c.UUIDCodec.PlanEncode(types, oid, format, value)
}

type uuidEncodePlan struct{}

// Encode implements pgtype.EncodePlan. pgx encodes a nil parameter itself.
func (uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	if pointer, isPointer := value.(*uuid.UUID); isPointer {
		return append(buffer, pointer[:]...), nil
	}
	id := value.(uuid.UUID)
	return append(buffer, id[:]...), nil
}
