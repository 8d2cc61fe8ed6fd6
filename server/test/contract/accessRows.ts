import {randomUUID} from 'node:crypto';
import {SIGN_IN_CODE} from '../../dev/testLogins';
import {addPhoto, createJpeg} from '../support/photos';
import {createPhone} from '../support/testBusiness';
import {TODAY} from '../support/testServer';
import {
  ACTIVE_STAFF,
  ANYONE,
  FIELD_AGENT,
  hideFromOutsider,
  MANAGERS,
  OWNER,
  TOKEN_HOLDERS,
} from './accessLevels';
import {OFFICE_ACCESS_ROWS} from './officeAccessRows';

const getBusinessRequest = ({business}) => ({id: business.id});
const getStaffRequest = ({agent}) => ({id: agent.staff.id});

function addBody(createRequest, body) {
  return async fixture => ({...(await createRequest(fixture)), body});
}

function createResourceRows(path, name, patch) {
  const getRequest = fixture => ({id: fixture[name].id});
  return {
    [`GET ${path}`]: [hideFromOutsider(ACTIVE_STAFF), getRequest],
    [`PATCH ${path}`]: [hideFromOutsider(MANAGERS), addBody(getRequest, patch)],
    [`DELETE ${path}`]: [hideFromOutsider(MANAGERS), getRequest],
  };
}

function createMoneyRecordRows(path, addRecordName, fields) {
  const body = {voidReason: 'Typed twice', voidedAt: `${TODAY}T04:00:00Z`};
  return {
    [`PUT ${path}`]: [
      FIELD_AGENT,
      ({buildEntry}) => ({body: buildEntry(fields)}),
    ],
    [`PUT ${path}/void`]: [
      // The owner voids another person's record only after approval.
      {...hideFromOutsider(FIELD_AGENT), owner: 409},
      async fixture => ({id: (await fixture[addRecordName]()).id, body}),
    ],
  };
}

/**
 * For each operation: the status by caller, and a function that prepares a valid request in the test
 * business, whose agent has opened the day. It returns `{id, query, body, file}`, all optional;
 * `id` fills the path parameter and defaults to a new UUID.
 */
export const ACCESS_ROWS = {
  ...OFFICE_ACCESS_ROWS,
  'GET /health': [ANYONE],
  'POST /auth/code': [ANYONE, () => ({body: {phone: createPhone()}})],
  'POST /auth/verify': [
    ANYONE,
    async ({server}) => {
      const phone = createPhone();
      await server.anonymous.post('/auth/code', {phone});
      return {body: {phone, code: SIGN_IN_CODE}};
    },
  ],
  'POST /auth/membership': [
    {...hideFromOutsider(ACTIVE_STAFF), owner: 404, head: 404},
    ({agent}) => ({body: {staffId: agent.staff.id}}),
  ],
  'POST /auth/sign-out': [TOKEN_HOLDERS],
  'POST /failed-records': [
    TOKEN_HOLDERS,
    ({buildEntry}) => ({
      body: {
        entityType: 'entry',
        entityId: randomUUID(),
        isVoid: false,
        content: buildEntry(),
      },
    }),
  ],
  'POST /businesses': [
    ACTIVE_STAFF,
    () => ({body: {name: 'Murugan Finance', defaultLang: 'ta'}}),
  ],
  'GET /businesses/{id}': [hideFromOutsider(ACTIVE_STAFF), getBusinessRequest],
  'PATCH /businesses/{id}': [
    hideFromOutsider(OWNER),
    addBody(getBusinessRequest, {name: 'Renamed'}),
  ],
  'PUT /account/language': [ACTIVE_STAFF, () => ({body: {lang: 'ta'}})],
  // Each owner is the only one of their business.
  'DELETE /account': [{...TOKEN_HOLDERS, owner: 409, outsider: 409}],
  'PUT /business-deletion': [
    OWNER,
    ({business}) => ({body: {businessName: business.name}}),
  ],
  'DELETE /business-deletion': [OWNER],
  'GET /subscription': [ACTIVE_STAFF],
  'POST /subscription/renewal-request': [OWNER],
  'GET /staff/{id}': [hideFromOutsider(ACTIVE_STAFF), getStaffRequest],
  'PUT /staff/{id}': [
    OWNER,
    () => ({body: {name: 'Ravi', phone: createPhone(), role: 'agent'}}),
  ],
  'PATCH /staff/{id}': [
    hideFromOutsider(OWNER),
    addBody(getStaffRequest, {name: 'Renamed'}),
  ],

  'PUT /lines/{id}': [MANAGERS, ({line}) => ({body: line})],
  ...createResourceRows('/lines/{id}', 'line', {name: 'Renamed'}),
  'DELETE /lines/{id}': [hideFromOutsider(MANAGERS), ({addLine}) => addLine()],
  'PUT /customers/{id}': [
    hideFromOutsider(MANAGERS),
    ({customer}) => ({body: customer}),
  ],
  ...createResourceRows('/customers/{id}', 'customer', {name: 'Renamed'}),
  'PUT /customers/{id}/pin': [
    hideFromOutsider(ACTIVE_STAFF),
    ({customer}) => ({id: customer.id, body: {lat: 9.9, lng: 78.1}}),
  ],
  'GET /customers/{id}/loan-accounts': [
    hideFromOutsider(MANAGERS),
    ({customer}) => ({id: customer.id}),
  ],
  'PUT /loan-accounts/{id}': [
    hideFromOutsider(MANAGERS),
    ({loan}) => ({body: loan}),
  ],
  ...createResourceRows('/loan-accounts/{id}', 'loan', {accountNumber: '17'}),
  'PUT /adjustments/{id}': [
    hideFromOutsider(OWNER),
    ({loan}) => ({
      body: {
        loanAccountId: loan.id,
        kind: 'discount',
        amount: 100,
        reason: 'Festival',
      },
    }),
  ],
  'GET /assignments/{date}': [MANAGERS, () => ({id: TODAY})],
  'PUT /assignments/{date}': [
    hideFromOutsider(MANAGERS),
    ({line}) => ({
      id: TODAY,
      body: {assignments: [{lineId: line.id, agentId: null}]},
    }),
  ],

  'GET /sync': [ACTIVE_STAFF],
  'GET /day-sessions/{id}': [
    hideFromOutsider(ACTIVE_STAFF),
    ({getSession}) => getSession(),
  ],
  'PUT /day-sessions/{id}': [
    FIELD_AGENT,
    async ({getSessionId, getSession}) => ({
      id: getSessionId(),
      body: await getSession(),
    }),
  ],
  ...createMoneyRecordRows('/entries/{id}', 'addEntry'),
  ...createMoneyRecordRows('/expenses/{id}', 'addExpense', {category: 'fuel'}),
  ...createMoneyRecordRows('/cash-movements/{id}', 'addCashMovement', {
    kind: 'cash_in',
    reason: 'handover',
  }),
  'PUT /entries': [TOKEN_HOLDERS, () => ({body: {entries: []}})],
  'PUT /submissions/{id}': [
    hideFromOutsider(TOKEN_HOLDERS),
    ({getSessionId}) => ({
      body: {daySessionId: getSessionId(), countedCash: 100_000},
    }),
  ],
  'PUT /submissions/{id}/review': [
    hideFromOutsider(MANAGERS),
    addBody(({submitDay}) => submitDay(), {
      decision: 'approved',
      expectedCash: 100_000,
      expectedUpi: 0,
    }),
  ],
  'POST /media': [
    TOKEN_HOLDERS,
    async () => ({file: {name: 'proof.jpg', content: await createJpeg()}}),
  ],
  'GET /media/{key}': [
    hideFromOutsider(ACTIVE_STAFF),
    async ({agent}) => ({id: await addPhoto(agent)}),
  ],
};
