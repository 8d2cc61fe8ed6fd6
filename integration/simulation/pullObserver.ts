import {createHash} from 'node:crypto';
import {addDays} from '@dinavaravu/domain';
import {expect} from 'vitest';

/** Restates the scope rule in plain SQL, independently of the server's code. */
const ALLOWED_CUSTOMERS_SQL = `
  select customer.id from customers customer
  join lines line on line.id = customer.line_id
  where customer.business_id = :businessId and (
    :role != 'agent'
    or exists (
      select 1 from (select :today as date union select :tomorrow) day
      left join assignments on assignments.line_id = line.id and assignments.date = day.date
      where iif(assignments.id is null, line.default_agent_id, assignments.agent_id) = :staffId)
    or exists (
      select 1 from entries join day_sessions on day_sessions.id = entries.day_session_id
      where entries.customer_id = customer.id and entries.agent_id = :staffId and status != 'approved'))`;

function findCaller(server, request) {
  const token = request.headers.get('Authorization').replace('Bearer ', '');
  return server.selectRows(
    `select staff.id as staffId, staff.business_id as businessId, role
     from tokens join staff on staff.id = tokens.staff_id where token_hash = ?`,
    createHash('sha256').update(token).digest('hex'),
  )[0];
}

function assertPullInScope(server, caller, pull) {
  const {
    customers = [],
    loanAccounts = [],
    daySessions = [],
    entries = [],
    expenses = [],
    cashMovements = [],
    staff = [],
  } = pull;
  const today = server.getDate();
  const allowedIds = server
    .selectRows(ALLOWED_CUSTOMERS_SQL, {
      ...caller,
      today,
      tomorrow: addDays(today, 1),
    })
    .map(({id}) => id);
  const foreignRecords = [
    ...customers.filter(({id}) => !allowedIds.includes(id)),
    ...loanAccounts.filter(({customerId}) => !allowedIds.includes(customerId)),
    ...daySessions.filter(({agentId}) => agentId !== caller.staffId),
    ...[...entries, ...expenses, ...cashMovements].filter(
      ({daySessionId}) => !daySessionId.startsWith(caller.staffId),
    ),
    ...staff.filter(({id, businessId}) =>
      caller.role === 'agent'
        ? id !== caller.staffId
        : businessId !== caller.businessId,
    ),
  ];
  expect(foreignRecords, "records outside the caller's scope").toEqual([]);
}

/** Checks the scope of each pull, and notes which entries the server had when it answered. */
export function observePull({server, pulledEntries}, request, reply) {
  if (request.method !== 'GET' || reply.status !== 200) {
    return;
  }
  const pull = JSON.parse(reply.text);
  const caller = findCaller(server, request);
  assertPullInScope(server, caller, pull);
  pulledEntries.set(
    `${caller.businessId} ${pull.cursor}`,
    server.selectRows('select id, voided_at as voidedAt from entries'),
  );
}
