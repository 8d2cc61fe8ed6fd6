import type {DayRecords} from './dayClose';
import type {CashMovementKind, MoneyRecordType, PaymentMethod} from './enums';

/** A record or void that the phone holds and the server refused. A submission lists them. */
export type FailedItem = {
  entityType: MoneyRecordType | 'void';
  /** The id of the record; for a void, of the voided record. */
  id: string;
  amount: number;
  method?: PaymentMethod | null;
  kind?: CashMovementKind | null;
  /** The customer's name or the receipt number, for the reviewer. */
  description?: string | null;
  errorCode?: string | null;
};

type IdentifiedRecords = {
  [Key in keyof DayRecords]: readonly (DayRecords[Key][number] & {
    id: string;
  })[];
};

/**
 * Returns a day's records as the phone counted them. A failed record counts once, also when it is
 * listed twice or the server has stored it since.
 */
export function applyFailedItems(
  stored: IdentifiedRecords,
  failedItems: readonly FailedItem[],
): IdentifiedRecords {
  const voidedIds = failedItems
    .filter(item => item.entityType === 'void')
    .map(item => item.id);
  const mergeRecords = <Stored extends {id: string}>(
    records: readonly Stored[],
    entityType: MoneyRecordType,
  ): (Stored | FailedItem)[] => {
    const recordsById = new Map<string, Stored | FailedItem>(
      records.map(record => [record.id, record]),
    );
    for (const item of failedItems) {
      if (item.entityType === entityType && !recordsById.has(item.id)) {
        recordsById.set(item.id, item);
      }
    }
    return [...recordsById.values()].filter(({id}) => !voidedIds.includes(id));
  };
  return {
    entries: mergeRecords(stored.entries, 'entry'),
    expenses: mergeRecords(stored.expenses, 'expense'),
    cashMovements: mergeRecords(stored.cashMovements, 'cashMovement'),
  };
}
