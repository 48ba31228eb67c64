package database

import (
	"context"
	"reflect"

	"github.com/segmentio/encoding/json"
	"gorm.io/gorm/schema"
)

func init() {
	schema.RegisterSerializer("json", jsonSerializer{})
}

// jsonSerializer is GORM's own with a faster decoder, because a search decodes the hours and prices
// of every court that it lists.
type jsonSerializer struct {
	schema.JSONSerializer
}

// Scan implements schema.SerializerInterface.
func (s jsonSerializer) Scan(ctx context.Context, field *schema.Field, destination reflect.Value, databaseValue any) error {
	content, isBytes := databaseValue.([]byte)
	if !isBytes {
		return s.JSONSerializer.Scan(ctx, field, destination, databaseValue)
	}
	decoded := reflect.New(field.FieldType)
	if err := json.Unmarshal(content, decoded.Interface()); err != nil {
		return err
	}
	field.ReflectValueOf(ctx, destination).Set(decoded.Elem())
	return nil
}
