import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {deactivateStaff, lapseSubscription} from '../support/businessEvents';
import {createOpenDay} from '../support/openDay';
import {listIds} from '../support/responses';
import {dumpDatabase} from '../support/storage';
import {createTestBusiness} from '../support/testBusiness';
import {ACCESS_ROWS} from './accessRows';
import {OPERATIONS} from './operations';

const LAPSE_EXEMPT_PATTERNS = [
  /^GET /,
  / \/(auth|account|business-deletion|subscription|media)/,
  /^POST \/(businesses|failed-records)$/,
  /^PUT \/(day-sessions|entries|expenses|cash-movements|submissions)(\/\{id\}(\/void)?)?$/,
];

const CALLER_FACTORIES = {
  owner: ({owner}) => owner,
  head: ({head}) => head,
  agent: ({agent}) => agent,
  async deactivatedAgent(fixture) {
    await deactivateStaff(fixture, fixture.agent);
    return fixture.agent;
  },
  outsider: async ({server}) => (await createTestBusiness(server)).owner,
  anonymous: ({server}) => server.anonymous,
};

async function prepareRequest(operation, callerName) {
  const fixture = await createOpenDay();
  const [, createRequest] = ACCESS_ROWS[operation.name];
  const {
    id = randomUUID(),
    query,
    body,
    file,
  } = (await createRequest?.(fixture)) ?? {};
  const caller = await CALLER_FACTORIES[callerName](fixture);
  const sendRequest = () => {
    const request = caller[operation.method](
      operation.path.replace(/\{\w+\}/, id),
      body,
    ).query(query);
    return file ? request.attach('file', file.content, file.name) : request;
  };
  return {...fixture, sendRequest};
}

function listBusinessRows({server, business}) {
  return Object.values(dumpDatabase(server))
    .flat()
    .filter(row => (row.business_id ?? row.id) === business.id);
}

test('each operation in openapi.json has a row', () => {
  expect(Object.keys(ACCESS_ROWS).sort()).toEqual(
    OPERATIONS.map(({name}) => name).sort(),
  );
});

describe.each(OPERATIONS.filter(({name}) => name in ACCESS_ROWS))(
  '$name',
  operation => {
    const [statuses] = ACCESS_ROWS[operation.name];
    const isLapseExempt = LAPSE_EXEMPT_PATTERNS.some(pattern =>
      pattern.test(operation.name),
    );

    test.each(Object.entries(statuses))(
      'answers the caller %s with %i',
      async (callerName, status) => {
        const {sendRequest} = await prepareRequest(operation, callerName);

        const response = await sendRequest();

        expect(response.status, response.text).toBe(status);
      },
    );

    test('lets another business neither read nor change the data', async () => {
      const fixture = await prepareRequest(operation, 'outsider');
      const rowsBefore = listBusinessRows(fixture);

      const response = await fixture.sendRequest();

      const {business, line, customer, loan, agent} = fixture;
      const content = response.ok ? String(response.text) : '';
      expect(
        listIds([business, line, customer, loan, agent.staff]).filter(id =>
          content.includes(id),
        ),
      ).toEqual([]);
      expect(listBusinessRows(fixture)).toEqual(rowsBefore);
    });

    test(`${isLapseExempt ? 'works' : 'is refused'} while lapsed`, async () => {
      const callerName = statuses.agent === 200 ? 'agent' : 'owner';
      const fixture = await prepareRequest(operation, callerName);
      lapseSubscription(fixture);

      const {body} = await fixture.sendRequest();

      expect(body.error?.code).toBe(isLapseExempt ? undefined : 'lapsed');
    });
  },
);
