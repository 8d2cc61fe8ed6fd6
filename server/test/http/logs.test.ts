import {pino} from 'pino';
import {expect, test} from 'vitest';
import {SIGN_IN_CODE} from '../../dev/testLogins';
import {UPI_PAYMENT} from '../support/entryValues';
import {createOpenDay} from '../support/openDay';
import {createJpeg, uploadPhoto} from '../support/photos';
import {expectError} from '../support/responses';
import {startTestServer} from '../support/testServer';

async function createLoggedDay(overrides) {
  const logRecords = [];
  const logger = pino(
    {level: 'trace', base: null, timestamp: false},
    {write: line => logRecords.push(JSON.parse(line))},
  );
  const server = await startTestServer({logger, ...overrides});
  return {...(await createOpenDay(server)), logRecords};
}

test('a request is logged with its method, path and status', async () => {
  const {agent, logRecords} = await createLoggedDay();

  await agent.get('/sync?since=cursor').expect(200);

  expect(logRecords).toContainEqual(
    expect.objectContaining({
      req: {method: 'GET', path: '/sync'},
      res: {status: 200},
    }),
  );
});

test('the log holds no token, code or personal data', async () => {
  const {owner, agent, customer, addEntry, logRecords} =
    await createLoggedDay();
  await addEntry(UPI_PAYMENT);
  await owner.get('/sync?since=Meena').expect(200);
  await owner
    .patch(`/customers/${customer.id}`)
    .type('json')
    .send('{"name": Meena}')
    .expect(400);

  const logText = JSON.stringify(logRecords);

  const privateValues = [
    owner.token,
    agent.token,
    `"${SIGN_IN_CODE}"`,
    agent.staff.phone.slice(3),
    'Meena',
    UPI_PAYMENT.upiRef,
  ];
  expect(privateValues.filter(value => logText.includes(value))).toEqual([]);
});

test('the cause of a 500 goes to the log and not to the client', async () => {
  const mediaStore = {
    writeFile: () => Promise.reject(new Error('Internal detail')),
  };
  const {agent, logRecords} = await createLoggedDay({mediaStore});

  const error = await expectError(
    uploadPhoto(agent, await createJpeg()),
    500,
    'internal_error',
  );

  expect(error.message).not.toContain('Internal detail');
  expect(logRecords.at(-1).err.stack).toContain('Internal detail');
});
