import {randomUUID} from 'node:crypto';
import {AppError} from '../../src/api/errors';
import {
  selectDay,
  selectDaySessions,
  selectTodaySessionId,
} from '../../src/features/daySessions/selectors';
import {
  openDay,
  recordCashMovement,
  recordExpense,
  voidRecord,
} from '../../src/features/daySessions/thunks';
import {saveChange} from '../../src/features/outbox/thunks';
import {selectCustomers} from '../../src/features/records/customerSelectors';
import {selectLoanAccountsById} from '../../src/features/records/loanSelectors';
import {selectMoneyRecord} from '../../src/features/records/moneyRecordSelectors';
import {
  collectPayment,
  createLoan,
  createUpiProof,
  submitExpectedCash,
} from '../support/userActions';
import {pickItem} from './system';

/** Runs a user's action if the screens are open. An `AppError` is a "not saved" message on screen. */
function performAction(phone, action) {
  try {
    if (phone.isReady()) {
      action();
    }
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
  }
}

const describeAuthor = phone => ({phone, ...phone.getWorkspace().credentials});

/** Opens the day if necessary. `saveRecord` returns the id of what it saved, if anything. */
function saveMoneyRecord(system, phone, recordType, saveRecord) {
  performAction(phone, () => {
    phone.dispatch(openDay(100_000));
    const id = saveRecord(phone.select(selectTodaySessionId));
    if (id && phone.isAlive()) {
      system.savedRecords.push({
        ...phone.select(selectMoneyRecord, recordType, id),
        ...describeAuthor(phone),
        recordType,
      });
    }
  });
}

/** Ids are random, so lists are ordered by content to make a seed repeatable. */
const listActiveLoans = phone =>
  [...phone.select(selectLoanAccountsById).values()]
    .filter(loan => loan.status === 'active' && !loan.deletedAt)
    .sort((first, second) => first.principal - second.principal);

const listCustomers = phone =>
  phone
    .select(selectCustomers)
    .toSorted((first, second) => first.name.localeCompare(second.name));

const createVisitStep = createOverrides => (system, phone, choice) =>
  saveMoneyRecord(system, phone, 'entry', () => {
    const loan = pickItem(listActiveLoans(phone), choice);
    return (
      loan && collectPayment(phone, loan.id, createOverrides(phone, choice)).id
    );
  });

const createCashStep =
  (recordType, createThunk, values) => (system, phone, choice) =>
    saveMoneyRecord(system, phone, recordType, daySessionId => {
      const id = randomUUID();
      phone.dispatch(
        createThunk(id, {...values, daySessionId, amount: 1 + choice}),
      );
      return id;
    });

const createEditStep =
  (entityType, listRecords, createPayload) => (system, _phone, choice) =>
    performAction(system.ownerPhone, () => {
      const record = pickItem(listRecords(system.ownerPhone), choice);
      if (record) {
        system.ownerPhone.dispatch(
          saveChange({
            entityType,
            entityId: record.id,
            payload: createPayload(system, choice),
          }),
        );
      }
    });

export const recordSteps = {
  collectFull: createVisitStep(() => ({})),
  collectPartial: createVisitStep((_phone, choice) => ({
    kind: 'partial',
    amount: 1 + choice,
  })),
  collectUpi: createVisitStep(createUpiProof),
  skipVisit: createVisitStep(() => ({
    kind: 'skip',
    amount: 0,
    method: null,
    skipReason: 'refused',
  })),
  addExpense: createCashStep('expense', recordExpense, {category: 'fuel'}),
  handOverCash: createCashStep('cashMovement', recordCashMovement, {
    kind: 'cash_out',
    reason: 'handover',
  }),
  voidRecord: (system, phone, choice) =>
    performAction(phone, () => {
      const visibleRecords = system.savedRecords.filter(({recordType, id}) => {
        const record = phone.select(selectMoneyRecord, recordType, id);
        return (
          record &&
          !record.voidedAt &&
          phone.select(selectDay, record.daySessionId)?.session.status ===
            'open'
        );
      });
      const record = pickItem(visibleRecords, choice);
      if (record) {
        phone.dispatch(
          voidRecord(record.recordType, record.id, 'Wrong amount'),
        );
        if (phone.isAlive()) {
          system.savedVoids.push({
            id: record.id,
            ...describeAuthor(phone),
            sequence: phone.select(state => state.outbox.lastSequence),
          });
        }
      }
    }),
};

/** An agent syncs first, because pending records block Submit. */
export async function submitDay(_system, phone, choice) {
  await phone.completeSync();
  performAction(phone, () => {
    const session = pickItem(phone.select(selectDaySessions), choice);
    if (session) {
      submitExpectedCash(phone, session.id);
    }
  });
  if (choice % 3 > 0) {
    await phone.completeSync();
  }
}

export const otherUserSteps = {
  async switchUser(_system, phone, choice) {
    await phone.signOut();
    await phone.signIn(pickItem(phone.users, choice).phone);
  },
  addLoan: ({ownerPhone}, _phone, choice) =>
    performAction(ownerPhone, () => {
      const customer = pickItem(listCustomers(ownerPhone), choice);
      if (customer) {
        createLoan(ownerPhone, customer.id, {principal: 200_000 + choice});
      }
    }),
  editLoan: createEditStep(
    'loanAccount',
    listActiveLoans,
    (_system, choice) => ({
      operation: 'update',
      values: {instalmentAmount: 30_000 + choice},
    }),
  ),
  deleteLoan: createEditStep('loanAccount', listActiveLoans, () => ({
    operation: 'delete',
  })),
  moveCustomer: createEditStep('customer', listCustomers, (system, choice) => ({
    operation: 'update',
    values: {lineId: pickItem(system.lines, choice).id},
  })),
};
