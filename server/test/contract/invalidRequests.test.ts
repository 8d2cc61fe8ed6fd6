import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createMemoryMediaStore} from '../../dev/memoryMediaStore';
import {createOpenDay} from '../support/openDay';
import {expectError} from '../support/responses';
import {dumpDatabase} from '../support/storage';
import {startTestServer} from '../support/testServer';
import {createValueArbitrary, listInvalidArbitraries} from './arbitraries';
import {OPERATIONS} from './operations';

fc.configureGlobal({seed: 1, endOnFailure: true});

const UNUSED_ID = '00000000-0000-4000-8000-000000000000';

/** Requests name existing records, so that they get past the lookups. */
async function createTarget(operation) {
  const files = new Map();
  const server = await startTestServer({
    mediaStore: createMemoryMediaStore(files),
  });
  const fixture = await createOpenDay(server);
  const {owner, agent, line, customer, loan} = fixture;
  const session = await fixture.openDay({}, owner);
  const recordsByPath = {
    businesses: fixture.business,
    staff: agent.staff,
    lines: line,
    customers: customer,
    'loan-accounts': loan,
    'day-sessions': session,
    entries: await fixture.addEntry({}, owner),
    expenses: await fixture.addExpense({}, owner),
    'cash-movements': await fixture.addCashMovement({}, owner),
    submissions: await fixture.submitDay(),
  };
  const idsByName = {
    id: [
      recordsByPath[operation.path.split('/')[1]]?.id ?? session.id,
      UNUSED_ID,
    ],
    daySessionId: [session.id],
    loanAccountId: [loan.id],
    customerId: [customer.id],
    lineId: [line.id],
    agentId: [agent.staff.id],
  };
  const parameterArbitraries = operation.parameters.map(
    ({name, schema, required}) => {
      const arbitrary = createValueArbitrary(schema, idsByName, name);
      return required ? arbitrary : fc.option(arbitrary);
    },
  );
  return {
    idsByName,
    urlArbitrary: fc
      .tuple(...parameterArbitraries)
      .map(values => buildUrl(operation, values)),
    startRequest: url => owner[operation.method](url),
    sendJson: (url, body) =>
      owner[operation.method](url).type('json').send(JSON.stringify(body)),
    /** Leaves out the audit rows of refused field records. */
    readState() {
      const {audit_log: auditRows, ...tables} = dumpDatabase(server);
      return {
        tables,
        auditRows: auditRows.filter(row => !row.error_code),
        fileNames: [...files.keys()],
      };
    },
  };
}

function buildUrl({path: template, parameters}, values) {
  let urlPath = template;
  const query = new URLSearchParams();
  parameters.forEach((parameter, index) => {
    if (parameter.in === 'path') {
      urlPath = urlPath.replace(
        `{${parameter.name}}`,
        encodeURIComponent(values[index]),
      );
    } else if (values[index] !== null) {
      query.set(parameter.name, values[index]);
    }
  });
  return `${urlPath}?${query}`;
}

test.each(OPERATIONS.filter(({jsonSchema}) => jsonSchema))(
  '$name refuses each invalid body and writes nothing',
  async operation => {
    const {idsByName, urlArbitrary, sendJson, readState} =
      await createTarget(operation);
    const stateBefore = readState();

    for (const bodyArbitrary of listInvalidArbitraries(
      operation.jsonSchema,
      idsByName,
    )) {
      await fc.assert(
        fc.asyncProperty(urlArbitrary, bodyArbitrary, async (url, body) => {
          await expectError(sendJson(url, body), 400, 'invalid_request');
        }),
        {numRuns: 4},
      );
    }

    expect(readState()).toEqual(stateBefore);
  },
);

test.each(OPERATIONS.filter(({formSchema}) => formSchema))(
  '$name accepts a file of random bytes, or refuses it and writes nothing',
  async operation => {
    const {urlArbitrary, startRequest, readState} =
      await createTarget(operation);
    const signatureArbitrary = fc.constantFrom('', 'ffd8ff', '504b0304');
    const fileNameArbitrary = fc.constantFrom('a.jpg', 'a.csv', 'a.xlsx');

    await fc.assert(
      fc.asyncProperty(
        urlArbitrary,
        signatureArbitrary,
        fc.uint8Array({size: 'medium'}),
        fileNameArbitrary,
        async (url, signature, bytes, fileName) => {
          const stateBefore = readState();
          const content = Buffer.concat([Buffer.from(signature, 'hex'), bytes]);
          const response = await startRequest(url).attach(
            'file',
            content,
            fileName,
          );
          // Bytes that read as text are a CSV file, whose preview succeeds.
          if (!response.ok) {
            expect(response.status).toBe(400);
            expect(readState()).toEqual(stateBefore);
          }
        },
      ),
      {numRuns: 40},
    );
  },
);

test.each(OPERATIONS)(
  '$name answers extreme values of the right type without a 500',
  async operation => {
    const {idsByName, urlArbitrary, sendJson} = await createTarget(operation);
    const bodyArbitrary = createValueArbitrary(
      operation.jsonSchema ?? {type: 'object'},
      idsByName,
    );

    await fc.assert(
      fc.asyncProperty(urlArbitrary, bodyArbitrary, async (url, body) => {
        expect((await sendJson(url, body)).status).toBeLessThan(500);
      }),
      {numRuns: 40},
    );
  },
);
