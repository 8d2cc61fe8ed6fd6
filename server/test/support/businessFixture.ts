import {randomUUID} from 'node:crypto';
import {buildDaySessionId} from '@dinavaravu/domain';

let phoneCount = 0;

export function createPhone() {
  phoneCount += 1;
  return `+9198${String(phoneCount).padStart(8, '0')}`;
}

async function putResource(client, path, body) {
  const response = await client.put(path, body);
  if (!response.ok) {
    throw new Error(
      `PUT ${path} returned ${response.status}: ${response.text}`,
    );
  }
  return response.body;
}

/**
 * Creates a business with an owner, a head and an agent, and one line that is assigned to the agent
 * today. Its one customer owes ₹5,000 in daily dues of ₹500, the first of them today.
 */
export async function createBusinessFixture(server) {
  const signedInOwner = await server.signIn(createPhone());
  const {body: binding} = await signedInOwner
    .post('/businesses', {
      name: 'Sri Lakshmi Finance',
      ownerName: 'Lakshmi',
      defaultLang: 'en',
    })
    .expect(200);
  const owner = {...signedInOwner, ...binding};

  async function addStaff(role, name = `Test ${role}`) {
    const phone = createPhone();
    await putResource(owner, `/staff/${randomUUID()}`, {name, phone, role});
    return server.signIn(phone);
  }
  const head = await addStaff('head');
  const agent = await addStaff('agent');

  const addLine = values =>
    putResource(owner, `/lines/${randomUUID()}`, {
      name: 'Market line',
      area: 'Simmakkal',
      ...values,
    });
  const line = await addLine();

  const addCustomer = values =>
    putResource(owner, `/customers/${randomUUID()}`, {
      lineId: line.id,
      name: 'Meena Stores',
      ...values,
    });
  const customer = await addCustomer();

  const addLoan = values =>
    putResource(owner, `/loan-accounts/${randomUUID()}`, {
      customerId: customer.id,
      principal: 400_000,
      totalPayable: 500_000,
      instalmentAmount: 50_000,
      scheduleType: 'daily',
      startDate: '2027-01-07',
      ...values,
    });
  const loan = await addLoan();

  const assignLine = (lineId, agentId, date = server.getDate()) =>
    putResource(owner, `/assignments/${date}`, {
      assignments: [{lineId, agentId}],
    });
  await assignLine(line.id, agent.staff.id);

  const getSessionId = (client = agent) =>
    buildDaySessionId(client.staff.id, server.getDate());
  const buildRecord = client => ({
    daySessionId: getSessionId(client),
    recordedAt: server.getTimestamp(),
  });
  const buildEntry = (values, client = agent) => ({
    ...buildRecord(client),
    loanAccountId: loan.id,
    kind: 'full',
    amount: 50_000,
    dueAmount: 50_000,
    outstandingBefore: 500_000,
    method: 'cash',
    lat: 9.9252,
    lng: 78.1198,
    ...values,
  });
  const getSession = async (id = getSessionId()) =>
    (await owner.get(`/day-sessions/${id}`).expect(200)).body;

  return {
    server,
    business: binding.business,
    owner,
    head,
    agent,
    line,
    customer,
    loan,
    addStaff,
    addLine,
    addCustomer,
    addLoan,
    assignLine,
    getSessionId,
    buildEntry,
    getSession,
    getLoan: async (id = loan.id) =>
      (await owner.get(`/loan-accounts/${id}`).expect(200)).body,
    openDay: (values, client = agent) =>
      putResource(client, `/day-sessions/${getSessionId(client)}`, {
        date: server.getDate(),
        openingCash: 100_000,
        openedAt: server.getTimestamp(),
        ...values,
      }),
    addEntry: (values, client = agent) =>
      putResource(
        client,
        `/entries/${randomUUID()}`,
        buildEntry(values, client),
      ),
    addExpense: (values, client = agent) =>
      putResource(client, `/expenses/${randomUUID()}`, {
        ...buildRecord(client),
        category: 'fuel',
        amount: 20_000,
        ...values,
      }),
    addCashMovement: (values, client = agent) =>
      putResource(client, `/cash-movements/${randomUUID()}`, {
        ...buildRecord(client),
        kind: 'cash_out',
        reason: 'handover',
        amount: 30_000,
        ...values,
      }),
    voidEntry: (id, client = agent) =>
      putResource(client, `/entries/${id}/void`, {
        voidReason: 'Wrong customer',
        voidedAt: server.getTimestamp(),
      }),
    submitDay: (values, client = agent) =>
      putResource(client, `/submissions/${randomUUID()}`, {
        daySessionId: getSessionId(client),
        countedCash: 100_000,
        varianceNote: 'Counted twice',
        ...values,
      }),
    async reviewDay(decision = 'approved', sessionId = getSessionId()) {
      const {submissionId, expectedCash, expectedUpi} =
        await getSession(sessionId);
      const rejectReason = decision === 'rejected' ? 'Count again' : null;
      return putResource(owner, `/submissions/${submissionId}/review`, {
        decision,
        rejectReason,
        expectedCash,
        expectedUpi,
      });
    },
  };
}
