type Identified = {id: string};

export function indexById<Item extends Identified>(
  records: readonly Item[],
): Map<string, Item> {
  return new Map(records.map(record => [record.id, record]));
}

/** Replaces or appends `changedRecords` by id. Without any, it returns `records` itself. */
export function upsertRecords<Item extends Identified>(
  records: Item[] = [],
  changedRecords: Item[] = [],
): Item[] {
  return changedRecords.length === 0
    ? records
    : [...indexById(records.concat(changedRecords)).values()];
}
