export type Cursor = {
  epoch: string;
  sequence: number;
  date: string;
  /** Identifies the caller, so that a poll with no changes need not compute the scope. */
  staffHash: string;
  scopeHash: string;
};

export function encodeCursor(cursor: Cursor): string {
  const {epoch, sequence, date, staffHash, scopeHash} = cursor;
  return [epoch, sequence, date, staffHash, scopeHash].join('.');
}

/** Returns null for a missing or malformed cursor, which leads to a full snapshot. */
export function decodeCursor(text = ''): Cursor | null {
  const [, epoch, sequence, date, staffHash, scopeHash] =
    /^(\w+)\.(\d+)\.([\d-]+)\.([\w-]+)\.([\w-]+)$/.exec(text) ?? [];
  return epoch && date && staffHash && scopeHash
    ? {epoch, sequence: Number(sequence), date, staffHash, scopeHash}
    : null;
}
