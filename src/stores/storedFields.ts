import type { Schema } from 'yup';

/** Turns a stored value into a valid one. Returns the default for `undefined`. */
export type FieldParser<T> = (stored: unknown) => T;

function isValid<T>(schema: Schema<T>, stored: unknown): stored is T {
  return stored !== undefined && schema.isValidSync(stored, { strict: true });
}

export function createValueParser<T>(schema: Schema<T>, defaultValue: NoInfer<T>): FieldParser<T> {
  return (stored) => (isValid(schema, stored) ? stored : defaultValue);
}

/** Keeps the valid items, so that one damaged item does not discard the others. */
export function createListParser<T>(itemSchema: Schema<T>): FieldParser<T[]> {
  return (stored) => (Array.isArray(stored) ? stored.filter((item) => isValid(itemSchema, item)) : []);
}
