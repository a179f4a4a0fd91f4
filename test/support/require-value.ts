/** Fails the test unless `value` is present, and narrows its type. */
export function requireValue<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Error(`expected a value, received ${value}`);
  return value;
}
