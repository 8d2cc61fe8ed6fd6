import {
  BANKNOTE_RUPEES,
  toPaise,
  type DayTotals,
  type Denominations,
} from '@dinavaravu/domain';
import type {StaffContext} from '../../src/context';
import {daySessionRepository} from '../../src/db/repositories';
import {
  calculateCloseTotals,
  loadDayClose,
} from '../../src/modules/daySessions/dayClose';
import {reviewSubmission} from '../../src/modules/submissions/review';
import {putSubmission} from '../../src/modules/submissions/service';
import type {DemoEvent} from './timeline';
import type {Shift} from './types';

type ClosePlan = {
  variance: number;
  varianceNote?: string;
  rejectReason?: string;
};

const EXACT_CLOSE: ClosePlan = {variance: 0};
const SHORT_CLOSE: ClosePlan = {
  variance: toPaise(-50),
  varianceNote: 'Gave ₹50 too much change at the bus stand.',
};
const REJECTED_CLOSE: ClosePlan = {
  variance: toPaise(-500),
  varianceNote: 'Could not find the difference.',
  rejectReason: '₹500 is short. Count the bundles again.',
};
const VARIANCE_CLOSES: ClosePlan[] = [
  {variance: toPaise(-20), varianceNote: 'சில்லறை கொடுத்ததில் ₹20 குறைகிறது.'},
  {
    variance: toPaise(10),
    varianceNote: 'Had no change. Will return ₹10 tomorrow.',
  },
  {
    variance: toPaise(-100),
    varianceNote: 'One torn ₹100 note, given back to exchange.',
  },
];

function splitIntoDenominations(amount: number): Denominations {
  let remainder = amount;
  const notes = BANKNOTE_RUPEES.map(rupees => {
    // Each larger note takes only a part of the remainder, so that the count has every note.
    const share = rupees === BANKNOTE_RUPEES.at(-1) ? 1 : 0.6;
    const count = Math.floor((remainder * share) / toPaise(rupees));
    remainder -= toPaise(rupees * count);
    return {rupees, count};
  });
  return {notes, coinsAmount: remainder};
}

function planSubmission(
  {demo, collector, daySessionId}: Shift,
  progress: number,
  {variance, varianceNote, rejectReason}: ClosePlan,
): [submission: DemoEvent, review: DemoEvent] {
  const {random, staff} = demo;
  const id = random.createUuid();
  const loadTotals = (context: StaffContext): DayTotals =>
    calculateCloseTotals(
      context,
      loadDayClose(
        context,
        daySessionRepository.getById(context, daySessionId),
      ),
    );

  function submitClose(context: StaffContext): void {
    const {expectedCash} = loadTotals(context);
    const countedCash = expectedCash + variance;
    putSubmission(context, id, {
      daySessionId,
      expectedCash,
      countedCash,
      varianceNote,
      denominations: splitIntoDenominations(countedCash),
      failedItems: [],
    });
  }

  function reviewClose(context: StaffContext): void {
    reviewSubmission(context, id, {
      ...loadTotals(context),
      decision: rejectReason ? 'rejected' : 'approved',
      rejectReason,
    });
  }

  const reviewer =
    collector === staff.owner || random.getBoolean(0.25)
      ? staff.owner
      : staff.head;
  return [
    {progress, actor: collector, runAction: submitClose},
    {progress: progress + 0.01, actor: reviewer, runAction: reviewClose},
  ];
}

export function planClose(shift: Shift): DemoEvent[] {
  const {demo, collector, workingDaysAgo} = shift;
  const {random, staff} = demo;
  if (workingDaysAgo === 0) {
    const [submission] = planSubmission(shift, 0.98, SHORT_CLOSE);
    return collector === staff.priya ? [submission] : [];
  }
  const isNeverClosed = collector === staff.karthik && workingDaysAgo === 2;
  if (isNeverClosed) {
    return [];
  }
  if (collector === staff.anbu && workingDaysAgo === 4) {
    return [
      ...planSubmission(shift, 0.96, REJECTED_CLOSE),
      ...planSubmission(shift, 0.985, EXACT_CLOSE),
    ];
  }
  const plan = random.getBoolean(0.08)
    ? random.pickItem(VARIANCE_CLOSES)
    : EXACT_CLOSE;
  return planSubmission(shift, random.getInteger(955, 985) / 1000, plan);
}
