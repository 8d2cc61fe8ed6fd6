import {
  calculateArrears,
  calculateDueAmount,
  calculateLoanBalance,
  formatReceiptNumber,
  getNextReceiptSequence,
  SKIP_REASONS,
} from '@dinavaravu/domain';
import type {StaffContext} from '../../src/context';
import {loanAccountRepository} from '../../src/db/repositories';
import {getLastReceiptSequence} from '../../src/modules/entries/receiptQueries';
import type {EntryInput} from '../../src/modules/entries/schemas';
import {putEntry} from '../../src/modules/entries/service';
import {voidEntry} from '../../src/modules/voids/service';
import {addJitter} from './customers';
import {queuePhoto} from './photos';
import {renderUpiScreenshot} from './proofImages';
import type {Random} from './random';
import type {DemoLoan, Shift} from './types';

/** A visit with a scenario is always a payment. */
export type VisitScenario =
  | 'upi'
  | 'void'
  | 'no_location'
  | 'mock_location'
  | 'far_from_customer'
  | 'duplicate_upi_reference'
  | 'duplicate_proof';

type Outcome = Pick<EntryInput, 'kind' | 'amount'> & Partial<EntryInput>;

const UPI_SCENARIOS: VisitScenario[] = [
  'upi',
  'duplicate_upi_reference',
  'duplicate_proof',
];
const SKIP_NOTES = [
  'At the hospital, will pay tomorrow',
  'ஊர்த் திருவிழாவுக்குச் சென்றுள்ளார்',
];
/** About 900 m. */
const FAR_OFFSET_DEGREES = 0.008;

function generateSkip(random: Random): Outcome {
  const skipReason = random.pickItem(SKIP_REASONS);
  const skipNote = skipReason === 'other' ? random.pickItem(SKIP_NOTES) : null;
  return {kind: 'skip', amount: 0, skipReason, skipNote};
}

function generatePayment(
  random: Random,
  {skipProbability}: DemoLoan,
  dueAmount: number,
  catchUpAmount: number,
): Outcome {
  if (
    catchUpAmount > dueAmount &&
    random.getBoolean(0.8 - 2 * skipProbability)
  ) {
    return {kind: 'above_due', amount: catchUpAmount};
  }
  // Half of the due amount, rounded down to a multiple of 10 rupees.
  const partialAmount = Math.floor(dueAmount / 2000) * 1000;
  return partialAmount > 0 && random.getBoolean(skipProbability)
    ? {kind: 'partial', amount: partialAmount}
    : {kind: 'full', amount: dueAmount};
}

function generateMethod(
  shift: Shift,
  context: StaffContext,
  amount: number,
  scenario?: VisitScenario,
): Partial<EntryInput> {
  const {demo, lastUpiPayment, workingDaysAgo} = shift;
  // Each UPI payment renders a JPEG, so older days have few, to keep the start-up short.
  const upiProbability = workingDaysAgo <= 1 ? 0.1 : 0.008;
  const isUpi = scenario
    ? UPI_SCENARIOS.includes(scenario)
    : demo.random.getBoolean(upiProbability);
  if (!isUpi) {
    return {method: 'cash'};
  }
  const upiRef =
    scenario === 'duplicate_upi_reference' && lastUpiPayment
      ? lastUpiPayment.upiRef
      : String(demo.random.getInteger(700_000_000_000, 736_599_999_999));
  const rendering =
    scenario === 'duplicate_proof' && lastUpiPayment
      ? lastUpiPayment.upload
      : renderUpiScreenshot({amount, recordedAt: context.now}, upiRef);
  const {proofKey, upload} = queuePhoto(demo, context, rendering);
  shift.lastUpiPayment = {upiRef, upload};
  return {method: 'upi', upiRef, proofKey};
}

function generatePosition(
  random: Random,
  loan: DemoLoan,
  scenario?: VisitScenario,
): Partial<EntryInput> {
  if (scenario === 'no_location') {
    return {};
  }
  const {lat, lng} = addJitter(random, loan.position);
  return {
    lat: scenario === 'far_from_customer' ? lat + FAR_OFFSET_DEGREES : lat,
    lng,
    accuracyMeters: random.getInteger(5, 25),
  };
}

function takeReceiptNumber(shift: Shift, context: StaffContext): string {
  const sequence = getNextReceiptSequence(
    getLastReceiptSequence(context),
    !shift.hasReceipts,
  );
  shift.hasReceipts = true;
  return formatReceiptNumber({
    prefix: context.business.receiptPrefix,
    agentCode: context.token.agentCode ?? '',
    sequence,
  });
}

/** Records a payment or a skip, unless the loan is closed. */
export function recordVisit(
  shift: Shift,
  context: StaffContext,
  loan: DemoLoan,
  scenario?: VisitScenario,
): void {
  const {random} = shift.demo;
  const account = loanAccountRepository.getById(context, loan.id);
  const {outstanding} = calculateLoanBalance(account);
  if (outstanding === 0) {
    return;
  }
  const dueAmount = calculateDueAmount({...account, outstanding});
  const {overdueAmount} = calculateArrears(
    loan.schedule,
    account.paidAmount,
    shift.date,
  );
  const catchUpAmount = Math.min(
    dueAmount + overdueAmount,
    dueAmount * 3,
    outstanding,
  );
  const isSkip = !scenario && random.getBoolean(loan.skipProbability);
  const outcome = isSkip
    ? generateSkip(random)
    : generatePayment(random, loan, dueAmount, catchUpAmount);

  const entry = putEntry(context, random.createUuid(), {
    daySessionId: shift.daySessionId,
    loanAccountId: loan.id,
    dueAmount,
    outstandingBefore: outstanding,
    recordedAt: context.now,
    isMockLocation: scenario === 'mock_location',
    receiptNo: isSkip ? null : takeReceiptNumber(shift, context),
    ...outcome,
    ...generatePosition(random, loan, scenario),
    ...(!isSkip && generateMethod(shift, context, outcome.amount, scenario)),
  });
  if (scenario === 'void') {
    voidEntry(context, entry.id, {
      voidReason: 'Paid by UPI, entered as cash',
      voidedAt: context.now,
    });
    recordVisit(shift, context, loan, 'upi');
  }
}
