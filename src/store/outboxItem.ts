import type {MoneyRecordType} from '@dinavaravu/domain';
import type {ErrorCode} from '../api/errors';
import type {Schemas} from '../api/types';

export type SyncState = 'pending' | 'synced' | 'failed';

export type Edit<Input, Patch> =
  | {operation: 'create'; values: Input}
  | {operation: 'update'; values: Patch}
  | {operation: 'delete'};

/** Field records report what happened. They are retried until the server has them. */
type FieldRecordPayloads = {
  daySession: Schemas['DaySessionInput'];
  entry: Schemas['EntryInput'];
  expense: Schemas['ExpenseInput'];
  cashMovement: Schemas['CashMovementInput'];
  /** `entityId` is the id of the voided record. */
  void: Schemas['VoidInput'] & {
    recordType: MoneyRecordType;
    daySessionId: string;
  };
  submission: Schemas['SubmissionInput'];
};

/** Management commands ask for a change, which the server may refuse. */
type CommandPayloads = {
  line: Edit<Schemas['LineInput'], Schemas['LinePatch']>;
  customer: Edit<Schemas['CustomerInput'], Schemas['CustomerPatch']>;
  customerPin: Schemas['Pin'];
  loanAccount: Edit<Schemas['LoanAccountInput'], Schemas['LoanAccountPatch']>;
  /** `entityId` is the date. */
  assignments: Schemas['AssignmentsInput'];
};

type Payloads = FieldRecordPayloads & CommandPayloads;
export type EntityType = keyof Payloads;

/** One user action. */
export type Change<Type extends EntityType = EntityType> = {
  [Key in Type]: {entityType: Key; entityId: string; payload: Payloads[Key]};
}[Type];

export type Command = Change<keyof CommandPayloads>;

export type Delivery = {
  syncState: SyncState;
  /** The number of times that the server answered with an error. */
  attempts: number;
  lastError: ErrorCode | null;
};

export const PENDING_DELIVERY: Delivery = {
  syncState: 'pending',
  attempts: 0,
  lastError: null,
};

export type OutboxItem<Type extends EntityType = EntityType> = Change<Type> &
  Delivery & {
    id: string;
    /** The order in which items are sent. It is never reused for one staff member on one phone. */
    sequence: number;
    createdAt: string;
    /** The photo that the payload refers to. It is uploaded separately. */
    photo: (Delivery & {key: string}) | null;
    /** For a void: the proof that the server accepted it, which a restored server honours. */
    replayToken?: string;
  };

const FIELD_RECORD_TYPES: EntityType[] = [
  'daySession',
  'entry',
  'expense',
  'cashMovement',
  'void',
  'submission',
];

export function isFieldRecord(item: Change): boolean {
  return FIELD_RECORD_TYPES.includes(item.entityType);
}

/**
 * Tests whether the server's refusal undoes an item on the phone: a command, or a void made after
 * the day was submitted. Any other failed record still counts, because the agent holds the cash.
 */
export function isRolledBack(item: OutboxItem): boolean {
  const isRefusedVoid =
    item.entityType === 'void' && item.lastError === 'day_not_open';
  return item.syncState === 'failed' && (isRefusedVoid || !isFieldRecord(item));
}

/** Returns the item as it was before its first send. */
export function resetDelivery(item: OutboxItem): OutboxItem {
  return {
    ...item,
    ...PENDING_DELIVERY,
    photo: item.photo && {...item.photo, ...PENDING_DELIVERY},
  };
}
