import { type } from 'arktype';

/** An arktype schema, reduced to the part that callers use. */
export type Schema<Value> = (data: unknown) => Value | type.errors;

/** Returns null when `text` is absent, is not JSON or does not match `schema`. */
export function parseJson<Value>(text: string | null, schema: Schema<Value>): Value | null {
  if (text === null) {
    return null;
  }
  try {
    const value = schema(JSON.parse(text));
    return value instanceof type.errors ? null : value;
  } catch {
    return null;
  }
}
