import {calculateDayTotals, toPaise} from '@dinavaravu/domain';
import type {StaffContext} from '../../src/context';
import {
  putCashMovement,
  putExpense,
} from '../../src/modules/cashRecords/service';
import {listSessionEntryAmounts} from '../../src/modules/daySessions/records';
import {queuePhoto} from './photos';
import {renderFuelBill} from './proofImages';
import type {DemoEvent} from './timeline';
import type {Shift} from './types';

const CASH_OUT_UNIT = toPaise(500);

/** Plans the expenses and cash movements of `shift`. */
export function planCashRecords({
  demo,
  collector,
  daySessionId,
  workingDaysAgo,
}: Shift): DemoEvent[] {
  const {random, staff} = demo;
  const isAwaitingReview = workingDaysAgo === 0 && collector === staff.priya;
  const buildRecord = (context: StaffContext, rupeeOptions: number[]) => ({
    daySessionId,
    amount: toPaise(random.pickItem(rupeeOptions)),
    recordedAt: context.now,
  });

  function recordFuel(context: StaffContext): void {
    const record = buildRecord(context, [100, 120, 150, 200]);
    const photo =
      workingDaysAgo <= 3
        ? queuePhoto(
            demo,
            context,
            renderFuelBill(record, random.getInteger(10_000, 99_999)),
          )
        : null;
    putExpense(context, random.createUuid(), {
      ...record,
      category: 'fuel',
      note: 'Petrol',
      proofKey: photo?.proofKey,
    });
  }

  function recordFood(context: StaffContext): void {
    putExpense(context, random.createUuid(), {
      ...buildRecord(context, [40, 60, 80]),
      category: 'food',
      note: random.pickItem(['Lunch', 'Tea and vadai', 'மதிய உணவு']),
    });
  }

  function recordRepair(context: StaffContext): void {
    putExpense(context, random.createUuid(), {
      ...buildRecord(context, [80, 120]),
      category: 'other',
      note: 'Puncture repair',
    });
  }

  function recordTopUp(context: StaffContext): void {
    putCashMovement(context, random.createUuid(), {
      ...buildRecord(context, [500, 1000]),
      kind: 'cash_in',
      reason: 'office_top_up',
      note: 'Small notes for change',
    });
  }

  function recordCashOut(context: StaffContext): void {
    const entries = listSessionEntryAmounts(context, daySessionId);
    const {cashCollected} = calculateDayTotals(0, {
      entries,
      expenses: [],
      cashMovements: [],
    });
    const amount = cashCollected - (cashCollected % CASH_OUT_UNIT);
    const reason =
      isAwaitingReview || random.getBoolean(0.7) ? 'handover' : 'bank_deposit';
    if (amount > 0) {
      putCashMovement(context, random.createUuid(), {
        daySessionId,
        amount,
        kind: 'cash_out',
        reason,
        recordedAt: context.now,
      });
    }
  }

  return [
    {
      progress: 0.1,
      probability: isAwaitingReview ? 1 : 0.6,
      runAction: recordFuel,
    },
    {progress: 0.2, probability: 0.06, runAction: recordTopUp},
    {
      progress: 0.4,
      probability: isAwaitingReview ? 1 : 0.2,
      runAction: recordCashOut,
    },
    {
      progress: 0.5,
      probability: isAwaitingReview ? 1 : 0.7,
      runAction: recordFood,
    },
    {progress: 0.7, probability: 0.05, runAction: recordRepair},
  ]
    .filter(({probability}) => random.getBoolean(probability))
    .map(({progress, runAction}) => ({
      progress: progress + random.getInteger(-40, 40) / 1000,
      actor: collector,
      runAction,
    }));
}
