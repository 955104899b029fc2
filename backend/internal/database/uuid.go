package database

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec copies the 16 bytes of a uuid.UUID, which pgx would otherwise convert through its text.
type uuidCodec struct{ pgtype.UUIDCodec }

func registerUUIDCodec(_ context.Context, conn *pgx.Conn) error {
	conn.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
	return nil
}

func (c uuidCodec) PlanEncode(types *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	if _, isUUID := value.(uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDPlan{}
	}
	return c.UUIDCodec.PlanEncode(types, oid, format, value)
}

func (c uuidCodec) PlanScan(types *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDPlan{}
	}
	return c.UUIDCodec.PlanScan(types, oid, format, target)
}

type binaryUUIDPlan struct{}

func (binaryUUIDPlan) Encode(value any, buffer []byte) ([]byte, error) {
	id := value.(uuid.UUID)
	return append(buffer, id[:]...), nil
}

// Scan reads NULL as uuid.Nil.
func (binaryUUIDPlan) Scan(source []byte, target any) error {
	id := target.(*uuid.UUID)
	*id = uuid.Nil
	copy(id[:], source)
	return nil
}
