/** Raise this when a stored shape changes, and migrate older values in `decodeStoredValue`. */
const SCHEMA_VERSION = 1;

type StoredValue<Value> = {schemaVersion: number; value: Value};

/** One stored value. `write` throws `storage_full` when the value was not stored. */
export type StorageSlot<Value> = {
  read(): Value | null;
  write(value: Value): void;
  remove(): void;
};

export function encodeStoredValue(value: unknown): string {
  return JSON.stringify({schemaVersion: SCHEMA_VERSION, value});
}

/** Returns null for a value that is missing, or that a power cut left incomplete. */
export function decodeStoredValue<Value>(
  text: string | null | undefined,
): Value | null {
  let stored: StoredValue<Value>;
  try {
    stored = JSON.parse(text ?? '');
  } catch {
    return null;
  }
  if (stored.schemaVersion !== SCHEMA_VERSION) {
    throw new Error(
      `Stored schemaVersion is ${stored.schemaVersion}; this app reads ${SCHEMA_VERSION}.`,
    );
  }
  return stored.value;
}
