import {buildSchedule, sumAmounts, WEEKDAYS} from '@dinavaravu/domain';
import type {StaffContext} from '../../src/context';
import {putCustomer} from '../../src/modules/customers/service';
import {putLine} from '../../src/modules/lines/service';
import {AREAS, type Area} from './areas';
import {generateCustomer, generateLocation} from './customers';
import {generateLoanTerms} from './loans';
import type {Demo, DemoLine, DemoLoan} from './types';

export type DemoLines = Record<
  'market' | 'temple' | 'annaNagar' | 'sellur' | 'villapuram' | 'busStand',
  DemoLine
>;

type LinePlan = {
  name: string;
  area: Area;
  agent: StaffContext;
  customerCount: number;
  dailyShare: number;
};

const REGULAR_PAYER = {skipProbability: 0.03, maxMissedDueCount: 0};
const LATE_PAYERS = [
  {skipProbability: 0.15, maxMissedDueCount: 1},
  {skipProbability: 0.2, maxMissedDueCount: 2},
  {skipProbability: 0.35, maxMissedDueCount: 5},
  {skipProbability: 0.85, maxMissedDueCount: 40},
];

function planLoan(
  {random, today, setupDate, calendar}: Demo,
  customerId: string,
  dailyShare: number,
): Omit<DemoLoan, 'position'> {
  const terms = generateLoanTerms(random, today, calendar, dailyShare);
  const schedule = buildSchedule(terms, calendar);
  const payer = random.getBoolean(0.84)
    ? REGULAR_PAYER
    : random.pickItem(LATE_PAYERS);
  const paidDues = schedule
    .filter(due => due.dueDate <= setupDate)
    .slice(random.getInteger(0, payer.maxMissedDueCount));
  return {
    id: random.createUuid(),
    input: {...terms, customerId, openingPaidAmount: sumAmounts(paidDues)},
    schedule,
    skipProbability: payer.skipProbability,
  };
}

function createCustomers(
  demo: Demo,
  lineId: string,
  plan: LinePlan,
): DemoLoan[] {
  const {random, staff} = demo;
  return Array.from({length: plan.customerCount}).flatMap((_, index) => {
    const routeFraction = index / plan.customerCount;
    const customer = putCustomer(staff.head, random.createUuid(), {
      ...generateCustomer(random, plan.area, routeFraction),
      lineId,
    });
    const position = generateLocation(random, plan.area, routeFraction);
    const loanCount = index % 30 === 11 ? 2 : 1;
    return Array.from({length: loanCount}, () => ({
      ...planLoan(demo, customer.id, plan.dailyShare),
      position,
    }));
  });
}

/** Stores the lines and their customers. The returned loans are planned but not yet stored. */
export function createLines(demo: Demo): DemoLines {
  const {random, staff, calendar} = demo;
  const openWeekdays = WEEKDAYS.filter(
    weekday => !calendar.closedWeekdays.includes(weekday),
  );
  let sortOrder = 0;

  function createLine(plan: LinePlan): DemoLine {
    sortOrder += 1;
    const {id} = putLine(staff.owner, random.createUuid(), {
      name: plan.name,
      area: plan.area.name,
      sortOrder,
      defaultAgentId: plan.agent.staff.id,
      // The test agent keeps a route when the server runs past midnight into a closed weekday.
      collectionWeekdays: plan.agent === staff.murugan ? [] : openWeekdays,
    });
    return {id, loans: createCustomers(demo, id, plan)};
  }

  return {
    market: createLine({
      name: 'Market line',
      area: AREAS.simmakkal,
      agent: staff.murugan,
      customerCount: 46,
      dailyShare: 0.88,
    }),
    temple: createLine({
      name: 'Temple line',
      area: AREAS.vilakkuthoon,
      agent: staff.murugan,
      customerCount: 38,
      dailyShare: 0.88,
    }),
    annaNagar: createLine({
      name: 'Anna Nagar line',
      area: AREAS.annaNagar,
      agent: staff.priya,
      customerCount: 42,
      dailyShare: 1,
    }),
    sellur: createLine({
      name: 'Sellur line',
      area: AREAS.sellur,
      agent: staff.anbu,
      customerCount: 98,
      dailyShare: 0.55,
    }),
    villapuram: createLine({
      name: 'வில்லாபுரம் லைன்',
      area: AREAS.villapuram,
      agent: staff.karthik,
      customerCount: 94,
      dailyShare: 0.5,
    }),
    busStand: createLine({
      name: 'Bus stand line',
      area: AREAS.periyar,
      agent: staff.formerAgent,
      customerCount: 82,
      dailyShare: 0.25,
    }),
  };
}
