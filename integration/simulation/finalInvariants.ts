import {randomUUID} from 'node:crypto';
import {sumAmounts} from '@dinavaravu/domain';
import {expect} from 'vitest';
import {
  selectDay,
  selectDaySessions,
} from '../../src/features/daySessions/selectors';
import {selectOutboxItems} from '../../src/features/outbox/selectors';
import {COLLECTION_NAMES} from '../../src/store/cache';
import {isRolledBack} from '../../src/store/outboxItem';

const STORED_RECORDS_SQL = ['entries', 'expenses', 'cash_movements']
  .map(
    table =>
      `select id, amount, voided_at is not null as isVoided from ${table}`,
  )
  .join(' union all ');

const sortById = records =>
  records.toSorted((first, second) => first.id.localeCompare(second.id));

const isVoided = (system, record) =>
  system.ownerVoidIds.includes(record.id) ||
  system.savedVoids.some(({id, isRefused}) => id === record.id && !isRefused);

function calculateExpectedTotals(system, {id, openingCash}) {
  const records = system.savedRecords.filter(
    record => record.daySessionId === id && !isVoided(system, record),
  );
  const sumByMethod = method =>
    sumAmounts(records.filter(record => record.method === method));
  const cashSpent = sumAmounts(
    records.filter(record => record.recordType !== 'entry'),
  );
  return {
    expectedCash: openingCash + sumByMethod('cash') - cashSpent,
    expectedUpi: sumByMethod('upi'),
  };
}

export function assertEachRecordStoredOnce(system) {
  const expectedRecords = system.savedRecords.map(record => ({
    id: record.id,
    amount: record.amount,
    isVoided: Number(isVoided(system, record)),
  }));
  expect(
    sortById(system.server.selectRows(STORED_RECORDS_SQL)),
    "the server's records",
  ).toEqual(sortById(expectedRecords));
}

export function assertPhotosStored({server, savedRecords}) {
  const storedKeys = server
    .selectRows('select id from media')
    .map(({id}) => id);
  const expectedKeys = savedRecords
    .filter(record => record.proofKey && !record.isPhotoDeleted)
    .map(record => record.proofKey);
  expect(storedKeys, "the server's photos").toEqual(
    expect.arrayContaining(expectedKeys),
  );
}

export function assertReceiptNumbersUnique({savedRecords}) {
  const receiptNumbers = savedRecords
    .filter(record => record.receiptNo)
    .map(record => `${record.businessId} ${record.receiptNo}`);
  expect(receiptNumbers, 'receipt numbers').toEqual([
    ...new Set(receiptNumbers),
  ]);
}

export function assertOutboxSettled(phone) {
  const unsettledItems = phone
    .select(selectOutboxItems)
    .filter(
      item =>
        (item.syncState !== 'synced' && !isRolledBack(item)) ||
        item.photo?.syncState === 'pending',
    );
  expect(unsettledItems, 'unsent items').toEqual([]);
}

export function assertPhoneTotals(system, phone) {
  for (const session of phone.select(selectDaySessions)) {
    expect(
      phone.select(selectDay, session.id).totals,
      "a day's totals on a phone",
    ).toMatchObject(calculateExpectedTotals(system, session));
  }
}

export async function assertCacheEqualsFreshPull({server}, phone, user) {
  const {body: snapshot} = await (await server.signIn(user.phone)).get('/sync');
  const cache = phone.select(state => state.cache);
  expect(cache.business, 'the cached business').toEqual(snapshot.business);
  for (const name of COLLECTION_NAMES) {
    expect(sortById(cache[name]), `the cached ${name}`).toEqual(
      sortById(snapshot[name]),
    );
  }
}

export async function assertEveryDayApprovable(system, office) {
  const sessions = system.server.selectRows(
    "select id, status from day_sessions where status != 'approved' and business_id = ?",
    office.business.id,
  );
  for (const {id, status} of sessions) {
    if (status === 'open') {
      await office.head
        .put(`/submissions/${randomUUID()}`, {
          daySessionId: id,
          countedCash: 0,
          varianceNote: 'Agent absent',
        })
        .expect(200);
    }
    await office.reviewDay('approved', id);
    const session = await office.getSession(id);
    expect(session, 'an approved close').toMatchObject({
      status: 'approved',
      ...calculateExpectedTotals(system, session),
    });
  }
}
