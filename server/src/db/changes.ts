import {isDeepStrictEqual} from 'node:util';
import {ApiError} from '../errors';

/** Returns the defined `values` that differ from `row`. */
export function pickChanges<Row extends object>(
  row: Row,
  values: Partial<Row>,
): Partial<Row> {
  const changes: Partial<Row> = {};
  for (const key in values) {
    if (
      values[key] !== undefined &&
      !isDeepStrictEqual(values[key], row[key])
    ) {
      changes[key] = values[key];
    }
  }
  return changes;
}

/**
 * Accepts a repeated PUT of an immutable record only if each field of `schema` is unchanged.
 * An omitted field equals null.
 */
export function assertSameContent(
  schema: {shape: object},
  stored: Record<string, unknown>,
  input: Record<string, unknown>,
): void {
  const changedFields = Object.keys(schema.shape).filter(
    field => !isDeepStrictEqual(stored[field], input[field] ?? null),
  );
  if (changedFields.length > 0) {
    throw new ApiError(
      'immutable_conflict',
      `Record ${stored.id} exists with a different ${changedFields.join(', ')}.`,
    );
  }
}
