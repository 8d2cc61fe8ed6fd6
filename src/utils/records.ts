type Identified = {id: string};

export function indexById<Item extends Identified>(
  records: readonly Item[],
): Map<string, Item> {
  const recordsById = new Map<string, Item>();
  records.forEach(record => recordsById.set(record.id, record));
  return recordsById;
}

/** Replaces or appends `changedRecords` by id. Without any, it returns `records` itself. */
export function upsertRecords<Item extends Identified>(
  records: Item[] = [],
  changedRecords: Item[] = [],
): Item[] {
  if (changedRecords.length === 0) {
    return records;
  }
  const remainingById = indexById(changedRecords);
  return records
    .map(record => {
      const changedRecord = remainingById.get(record.id);
      if (changedRecord) {
        remainingById.delete(record.id);
      }
      return changedRecord ?? record;
    })
    .concat([...remainingById.values()]);
}
