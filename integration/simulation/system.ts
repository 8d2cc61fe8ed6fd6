import {createBusinessFixture} from '../../server/test/support/businessFixture';
import {startRestorableServer} from '../support/restorableServer';
import {createTestPhone} from '../support/testPhone';
import {observePull} from './pullObserver';

async function addAgentLine(office, agent, lineNumber) {
  const line = lineNumber === 1 ? office.line : await office.addLine();
  await office.owner
    .patch(`/lines/${line.id}`, {defaultAgentId: agent.staff.id})
    .expect(200);
  const customer = await office.addCustomer({
    lineId: line.id,
    name: `Customer ${lineNumber}`,
  });
  // Three payments close this loan, so two phones can overpay it.
  await office.addLoan({
    customerId: customer.id,
    principal: 100_000 + lineNumber,
    totalPayable: 120_050,
  });
  return line;
}

/**
 * Two businesses. The first has an agent with two phones, two agents who share a phone, and an
 * owner with a phone. Each agent is the default agent of one line.
 */
export async function createSystem() {
  const server = await startRestorableServer();
  const office = await createBusinessFixture(server);
  const otherOffice = await createBusinessFixture(server);
  const agents = [
    office.agent,
    await office.addStaff('agent'),
    await office.addStaff('agent'),
  ];
  const system = {
    server,
    office,
    offices: [office, otherOffice],
    agents,
    lines: [
      await addAgentLine(office, agents[0], 1),
      await addAgentLine(office, agents[1], 2),
      await addAgentLine(office, agents[2], 3),
    ],
    phones: [],
    backup: null,
    /** The plain lists of what the app reported as saved. */
    savedRecords: [],
    savedVoids: [],
    /** The voids that the owner made online. A restore loses those made after its backup. */
    ownerVoidIds: [],
    /** The server's entries at each pull, by business and cursor. */
    pulledEntries: new Map(),
  };
  await addAgentLine(otherOffice, otherOffice.agent, 1);
  system.backup = {...server.createBackup(), ownerVoidIds: []};

  const usersByPhone = [
    [agents[0]],
    [agents[0]],
    [agents[1], agents[2]],
    [office.owner],
    [otherOffice.agent],
  ];
  for (const users of usersByPhone) {
    const phone = await createTestPhone(server, {
      onServerReply: (request, reply) => observePull(system, request, reply),
    });
    phone.users = users.map(user => user.staff);
    await phone.signIn(phone.users[0].phone);
    await phone.completeSync();
    system.phones.push(phone);
  }
  system.ownerPhone = system.phones[3];
  return system;
}

/** Maps a generated number onto a list, so that any number is valid in any state. */
export const pickItem = (items, choice) => items[choice % items.length];

export function advanceTime(system, durationMs) {
  system.server.advanceTime(durationMs);
  system.phones.forEach(phone => phone.getClock().advanceTime(durationMs));
}
