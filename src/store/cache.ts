import type {Schemas} from '../api/types';

export const COLLECTION_NAMES = [
  'staff',
  'lines',
  'assignments',
  'customers',
  'loanAccounts',
  'daySessions',
  'entries',
  'expenses',
  'cashMovements',
] as const;

export type Collections = Required<
  Pick<Schemas['Pull'], (typeof COLLECTION_NAMES)[number]>
>;

/**
 * The outbox items whose effect the pulled records already contain: every sequence up to
 * `lastSequence`, except those that the server did not have.
 */
export type Inclusion = {lastSequence: number; exceptSequences: number[]};

/** The records of the last pull. The server can always rebuild it. */
export type Cache = Collections & {
  cursor: string;
  business: Schemas['Business'];
  lastReceiptSequence: number;
  inclusion: Inclusion;
};

type RecordCombiner = <Item extends {id: string}>(
  first?: Item[],
  second?: Item[],
) => Item[];

export function combineCollections(
  first: Collections | null,
  second: Partial<Collections>,
  combineRecords: RecordCombiner,
): Collections {
  return {
    staff: combineRecords(first?.staff, second.staff),
    lines: combineRecords(first?.lines, second.lines),
    assignments: combineRecords(first?.assignments, second.assignments),
    customers: combineRecords(first?.customers, second.customers),
    loanAccounts: combineRecords(first?.loanAccounts, second.loanAccounts),
    daySessions: combineRecords(first?.daySessions, second.daySessions),
    entries: combineRecords(first?.entries, second.entries),
    expenses: combineRecords(first?.expenses, second.expenses),
    cashMovements: combineRecords(first?.cashMovements, second.cashMovements),
  };
}

export function isIncluded(
  inclusion: Inclusion | undefined,
  sequence: number,
): boolean {
  return (
    inclusion !== undefined &&
    sequence <= inclusion.lastSequence &&
    !inclusion.exceptSequences.includes(sequence)
  );
}
