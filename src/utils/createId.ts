import uuid from 'react-native-uuid';

/** Based on `Math.random`: suitable for record ids, never for a secret. */
export function createId(): string {
  return uuid.v4();
}
