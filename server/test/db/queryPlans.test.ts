import {randomUUID} from 'node:crypto';
import Sqlite from 'better-sqlite3';
import {drizzle} from 'drizzle-orm/better-sqlite3';
import {expect, test} from 'vitest';
import {openDatabase} from '../../src/db/openDatabase';
import {getReport} from '../reports/fixtures';
import {UPI_PAYMENT} from '../support/entryValues';
import {createOpenDay} from '../support/openDay';
import {addPhoto} from '../support/photos';
import {pullChanges} from '../support/responses';
import {startTestServer} from '../support/testServer';

const SMALL_TABLE_PATTERN = /^(SCAN|SEARCH) (staff|lines|json_each)\b/;
const WHOLE_BUSINESS_PATTERN = /^SCAN |\(business_id=\?\)$/;

const REQUESTS = {
  'an entry': ({addEntry, photoKey}) =>
    addEntry({...UPI_PAYMENT, proofKey: photoKey, receiptNo: 'SLF-A03-000001'}),
  'an unassigned entry': ({head, openDay, addEntry}) =>
    openDay({}, head).then(() => addEntry({}, head)),
  'a refused entry': ({agent}) =>
    agent.put(`/entries/${randomUUID()}`, {}).expect(400),
  'a void': ({entry, voidEntry}) => voidEntry(entry.id),
  'a close and its review': ({submitDay, reviewDay}) =>
    submitDay().then(() => reviewDay()),
  "a loan's history": ({agent, loan}) =>
    agent.get(`/loan-accounts/${loan.id}/history`).expect(200),
  'the dashboard': ({head}) => head.get('/dashboard').expect(200),
  'a list of closes': ({head}) => head.get('/closes?status=open').expect(200),
  "a close's detail": ({head, getSessionId}) =>
    head.get(`/closes/${getSessionId()}`).expect(200),
  'a list of unchecked entries': ({head}) =>
    head.get('/flagged-entries').expect(200),
  'a list of checked entries': ({head}) =>
    head.get('/flagged-entries?status=checked').expect(200),
  'the day book': ({head}) => getReport(head, 'day-book'),
  'a day book file': ({head, line}) =>
    getReport(head, 'files/day-book.xlsx', {lineId: line.id}),
  'a statement': ({head, customer}) =>
    getReport(head, 'statement', {customerId: customer.id}),
  'an upload': ({agent}) => addPhoto(agent),
  "a customer's photo": ({agent, photoKey}) =>
    agent.get(`/media/${photoKey}`).expect(200),
  "an agent's full pull": ({agent}) => pullChanges(agent),
  "an agent's incremental pull": ({agent, agentCursor}) =>
    pullChanges(agent, agentCursor),
  "a head's incremental pull": ({head, headCursor}) =>
    pullChanges(head, headCursor),
};

test.each(Object.entries(REQUESTS))(
  '%s reads no growing table in full',
  async (_name, sendRequest) => {
    const statements = [];
    const client = new Sqlite(openDatabase(':memory:').$client.serialize(), {
      verbose: statement => statements.push(statement),
    });
    const fixture = await createOpenDay(
      await startTestServer({db: drizzle({client, casing: 'snake_case'})}),
    );
    const {photoKey} = await fixture.addCustomer({
      photoKey: await addPhoto(fixture.head),
    });
    const {cursor: agentCursor} = await pullChanges(fixture.agent);
    const {cursor: headCursor} = await pullChanges(fixture.head);
    const entry = await fixture.addEntry();
    statements.length = 0;

    await sendRequest({...fixture, entry, photoKey, agentCursor, headCursor});

    const planSteps = statements
      .filter(statement => /^(select|update|delete)/.test(statement))
      .flatMap(statement =>
        client.prepare(`explain query plan ${statement}`).all(),
      )
      .map(step => step.detail);
    expect(planSteps).not.toEqual([]);
    expect(
      planSteps.filter(
        step =>
          WHOLE_BUSINESS_PATTERN.test(step) && !SMALL_TABLE_PATTERN.test(step),
      ),
    ).toEqual([]);
  },
);
