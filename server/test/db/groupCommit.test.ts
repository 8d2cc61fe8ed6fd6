import {expect, onTestFinished, test} from 'vitest';
import {runInGroupCommit} from '../../src/db/groupCommit';
import {connectDatabase} from '../../src/db/openDatabase';
import {runInTransaction} from '../../src/db/transaction';

function createNotesTable() {
  const db = connectDatabase(':memory:');
  const connection = db.$client;
  onTestFinished(() => void connection.close());
  connection.exec(`create table notes (
    body text primary key,
    parent text references notes deferrable initially deferred
  )`);
  const insertStatement = connection.prepare('insert into notes values (?, ?)');
  return {
    connection,
    insertNote: (body, parent = null) => insertStatement.run(body, parent),
    listNotes: () => connection.prepare('select body from notes').pluck().all(),
    queueWrite: operation =>
      runInGroupCommit(db, () => runInTransaction(db, operation)),
  };
}

async function listStatuses(promises) {
  return (await Promise.allSettled(promises)).map(result => result.status);
}

test('a write sees the earlier writes of its group', async () => {
  const {queueWrite, insertNote, listNotes} = createNotesTable();

  const [, notes] = await Promise.all([
    queueWrite(() => insertNote('first')),
    queueWrite(listNotes),
  ]);

  expect(notes).toEqual(['first']);
});

test('a write that throws is rolled back alone', async () => {
  const {queueWrite, insertNote, listNotes} = createNotesTable();

  const statuses = await listStatuses([
    queueWrite(() => insertNote('first')),
    queueWrite(() => {
      insertNote('second');
      throw new Error('The write is refused.');
    }),
    queueWrite(() => insertNote('third')),
  ]);

  expect(statuses).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(listNotes()).toEqual(['first', 'third']);
});

test('a failed commit rejects every write of its group', async () => {
  const {queueWrite, insertNote, listNotes} = createNotesTable();

  const statuses = await listStatuses([
    queueWrite(() => insertNote('first')),
    // The deferred foreign key fails at the commit.
    queueWrite(() => insertNote('second', 'unknown parent')),
  ]);

  expect(statuses).toEqual(['rejected', 'rejected']);
  expect(listNotes()).toEqual([]);
});

test('a full disk that ends the transaction rejects every write of its group', async () => {
  const {connection, queueWrite, insertNote, listNotes} = createNotesTable();
  connection.pragma('max_page_count = 1');

  const statuses = await listStatuses([
    queueWrite(() => insertNote('first')),
    queueWrite(() => insertNote('x'.repeat(100_000))),
    queueWrite(() => insertNote('third')),
  ]);

  expect(statuses).toEqual(['rejected', 'rejected', 'rejected']);
  expect(listNotes()).toEqual([]);
});

test('the group after a failed one commits', async () => {
  const {queueWrite, insertNote, listNotes} = createNotesTable();
  await listStatuses([queueWrite(() => insertNote('first', 'unknown parent'))]);

  await queueWrite(() => insertNote('second'));

  expect(listNotes()).toEqual(['second']);
});
