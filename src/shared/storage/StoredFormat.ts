/**
 * Describes a value that is stored on the phone. Its version is `migrations.length + 1`.
 * To change the shape of `Value`, append a migration from the previous shape.
 */
export interface StoredFormat<Value> {
  name: string;
  migrations: readonly ((previous: unknown) => unknown)[];
  /** Never set. It binds the format to its value type. */
  valueType?: Value;
}

interface Envelope {
  version: number;
  value: unknown;
}

export function encodeStoredValue<Value>(format: StoredFormat<Value>, value: Value): string {
  const envelope: Envelope = { version: format.migrations.length + 1, value };
  return JSON.stringify(envelope);
}

export function decodeStoredValue<Value>(format: StoredFormat<Value>, encoded: string): Value {
  const { version, value } = JSON.parse(encoded) as Envelope;
  return format.migrations
    .slice(version - 1)
    .reduce((previous, migrate) => migrate(previous), value) as Value;
}
