export type Cursor = {
  epoch: string;
  sequence: number;
  date: string;
  scopeHash: string;
};

export function encodeCursor({
  epoch,
  sequence,
  date,
  scopeHash,
}: Cursor): string {
  return [epoch, sequence, date, scopeHash].join('.');
}

/** Returns null for a missing or malformed cursor, which leads to a full snapshot. */
export function decodeCursor(text = ''): Cursor | null {
  const [, epoch, sequence, date, scopeHash] =
    /^(\w+)\.(\d+)\.([\d-]+)\.([\w-]+)$/.exec(text) ?? [];
  return epoch && date && scopeHash
    ? {epoch, sequence: Number(sequence), date, scopeHash}
    : null;
}
