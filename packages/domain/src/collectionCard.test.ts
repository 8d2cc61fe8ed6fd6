import fc from 'fast-check';
import {calculateArrears} from './arrears';
import {buildCollectionCard} from './collectionCard';
import {addDays} from './dates';
import {sumAmounts} from './money';
import {buildSchedule} from './schedule';

const START_DATE = '2027-01-01';
const getDate = dayIndex => addDays(START_DATE, dayIndex);
const createRecord = (dayIndex, kind, amount = 0) => ({
  date: getDate(dayIndex),
  kind,
  amount,
});

/** By default, five daily dues of 100 on days 1 to 5, seen on day 4. */
function createInput(
  records,
  {openingPaidAmount = 0, todayIndex = 4, ...terms} = {},
) {
  return {
    schedule: buildSchedule(
      {
        scheduleType: 'daily',
        startDate: START_DATE,
        instalmentAmount: 100,
        totalPayable: 500,
        ...terms,
      },
      {closedWeekdays: [], holidayDates: []},
    ),
    paidAmount: openingPaidAmount + sumAmounts(records),
    records,
    today: getDate(todayIndex),
  };
}

const listStatuses = (records, options) =>
  buildCollectionCard(createInput(records, options)).map(day => day.status);

test('marks full, partial, skipped and missed dues', () => {
  const records = [
    createRecord(1, 'full', 100),
    createRecord(2, 'partial', 40),
    createRecord(3, 'skip'),
  ];

  expect(listStatuses(records, {todayIndex: 5})).toEqual([
    'full',
    'partial',
    'skipped',
    'missed',
    'upcoming',
  ]);
});

test('two payments of one date add up to a full one', () => {
  const records = [
    createRecord(1, 'partial', 60),
    createRecord(1, 'partial', 40),
  ];

  expect(listStatuses(records)[0]).toBe('full');
});

test('a payment outranks a skip of the same date', () => {
  const records = [createRecord(1, 'skip'), createRecord(1, 'full', 100)];

  expect(listStatuses(records)[0]).toBe('full');
});

test('an ordinary payment leaves an earlier due missed', () => {
  expect(listStatuses([createRecord(2, 'full', 100)])[0]).toBe('missed');
});

test('a catch-up payment settles the oldest missed due', () => {
  expect(listStatuses([createRecord(3, 'above_due', 200)]).slice(0, 3)).toEqual(
    ['paid_late', 'missed', 'full'],
  );
});

test('an advance payment covers the next dues', () => {
  expect(listStatuses([createRecord(1, 'above_due', 200)]).slice(0, 3)).toEqual(
    ['full', 'paid_earlier', 'missed'],
  );
});

test('a skip does not count against a due that was paid in advance', () => {
  const records = [createRecord(1, 'above_due', 200), createRecord(2, 'skip')];

  expect(listStatuses(records)[1]).toBe('paid_earlier');
});

test('paying the rest of a partly prepaid due is a full payment', () => {
  const records = [
    createRecord(1, 'above_due', 150),
    createRecord(2, 'partial', 50),
  ];

  expect(listStatuses(records)[1]).toBe('full');
});

test('the opening paid amount settles the oldest dues', () => {
  expect(listStatuses([], {openingPaidAmount: 250}).slice(0, 3)).toEqual([
    'paid_earlier',
    'paid_earlier',
    'missed',
  ]);
});

test('a write-off is not shown as a payment', () => {
  expect(new Set(listStatuses([createRecord(4, 'write_off', 500)]))).toEqual(
    new Set(['waived']),
  );
});

test('a weekly due that is paid a day late marks both dates', () => {
  const input = createInput([createRecord(8, 'full', 100)], {
    scheduleType: 'weekly',
    todayIndex: 9,
  });

  expect(buildCollectionCard(input).slice(0, 3)).toMatchObject([
    {date: getDate(7), status: 'paid_late'},
    {date: getDate(8), status: 'full'},
    {date: getDate(14), status: 'upcoming'},
  ]);
});

test('a monthly due that is paid early is not missed', () => {
  const options = {scheduleType: 'instalment', todayIndex: 40};

  expect(
    listStatuses([createRecord(29, 'full', 100)], options).slice(0, 3),
  ).toEqual(['full', 'paid_earlier', 'upcoming']);
});

test('a payment after the last due is on the card', () => {
  const input = createInput([createRecord(9, 'full', 100)], {todayIndex: 9});

  expect(buildCollectionCard(input).at(-1)).toMatchObject({
    date: getDate(9),
    status: 'full',
  });
});

const createInputArbitrary = kinds =>
  fc
    .tuple(
      fc.array(
        fc.tuple(
          fc.nat(20),
          fc.constantFrom(...kinds),
          fc.integer({min: 1, max: 400}),
        ),
      ),
      fc.nat(1000),
    )
    .map(([rows, openingPaidAmount]) =>
      createInput(
        rows.map(row => createRecord(...row)),
        {openingPaidAmount, totalPayable: 3050, todayIndex: 21},
      ),
    );

test('before any payment today, past unsettled amounts add up to the overdue amount', () => {
  fc.assert(
    fc.property(createInputArbitrary(['partial', 'discount']), input => {
      const pastDays = buildCollectionCard(input).filter(
        day => day.date < input.today,
      );

      expect(pastDays.reduce((sum, day) => sum + day.unsettledAmount, 0)).toBe(
        calculateArrears(input.schedule, input.paidAmount, input.today)
          .overdueAmount,
      );
    }),
  );
});

test('older payments that are not loaded change no later mark', () => {
  const unknownUntilDate = getDate(10);
  const isKnown = ({date}) => date > unknownUntilDate;
  fc.assert(
    fc.property(createInputArbitrary(['partial']), input => {
      const card = buildCollectionCard({
        ...input,
        records: input.records.filter(isKnown),
        unknownUntilDate,
      });

      expect(card.filter(isKnown)).toEqual(
        buildCollectionCard(input).filter(isKnown),
      );
    }),
  );
});

test('a date whose records are not loaded is unknown, not missed', () => {
  const card = buildCollectionCard({
    ...createInput([]),
    unknownUntilDate: getDate(1),
  });

  expect(card.slice(0, 2).map(day => day.status)).toEqual([
    'unknown',
    'missed',
  ]);
});
