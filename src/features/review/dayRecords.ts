import {isAlertFlag} from '@dinavaravu/domain';
import type {Schemas} from '../../api/types';

export type DayRecord =
  | ({type: 'entry'} & Schemas['CloseEntry'])
  | ({type: 'expense'} & Schemas['CloseExpense'])
  | ({type: 'cashMovement'} & Schemas['CloseCashMovement']);

export function listDayRecords(close: Schemas['CloseDetail']): DayRecord[] {
  return [
    ...close.entries.map(entry => ({...entry, type: 'entry' as const})),
    ...close.expenses.map(expense => ({...expense, type: 'expense' as const})),
    ...close.cashMovements.map(movement => ({
      ...movement,
      type: 'cashMovement' as const,
    })),
  ];
}

export function getProofKey(record: DayRecord): string | null {
  return record.type === 'cashMovement' ? null : record.proofKey;
}

export function isCheckPending(entry: Schemas['ReviewEntry']): boolean {
  return (
    entry.flags.some(isAlertFlag) && !entry.flagsCheckedAt && !entry.voidedAt
  );
}

/** Tests whether a reviewer should see the record before the others. */
export function isException(record: DayRecord): boolean {
  if (record.voidedAt || record.refusedVoidReason) {
    return true;
  }
  return (
    record.type === 'entry' &&
    (record.flags.some(isAlertFlag) ||
      (record.upiMatchStatus !== null && record.upiMatchStatus !== 'matched'))
  );
}

/** An open day has none: its last submission, if any, was rejected. */
export function findCurrentSubmission(
  close: Schemas['CloseDetail'],
): Schemas['CloseSubmission'] | undefined {
  return close.status === 'open'
    ? undefined
    : close.submissions.find(({id}) => id === close.submissionId);
}
