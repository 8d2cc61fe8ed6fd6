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
