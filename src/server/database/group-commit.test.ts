import { expect, onTestFinished, test, vi } from 'vitest';
import { Connection } from './connection';
import { GroupCommit } from './group-commit';

function setUp() {
  const connection = new Connection(':memory:');
  connection.sql('CREATE TABLE settings (name, value)').run();
  const commits = new GroupCommit(connection);
  const write = (name, then = () => undefined) =>
    commits.add(() => {
      connection.sql('INSERT INTO settings VALUES (?, ?)').run(name, '');
      then();
    });
  const outcome = async (...writes) => ({
    answers: (await Promise.allSettled(writes)).map(({ status }) => status),
    stored: connection.sql('SELECT name FROM settings').pluck().all(),
  });
  return { connection, write, outcome };
}

test('work that fails is undone without the rest of its group', async () => {
  const { write, outcome } = setUp();
  const fail = () => {
    throw new Error('Failed');
  };
  expect(await outcome(write('a'), write('b', fail), write('c'))).toEqual({
    answers: ['fulfilled', 'rejected', 'fulfilled'],
    stored: ['a', 'c'],
  });
});

test('nothing is confirmed or stored if SQLite abandons the transaction, as it may on a full disk', async () => {
  const { connection, write, outcome } = setUp();
  const abandon = () => connection.sql('ROLLBACK').run();
  expect(await outcome(write('a'), write('b', abandon), write('c'))).toEqual({
    answers: ['rejected', 'rejected', 'rejected'],
    stored: [],
  });
  expect(await outcome(write('d'))).toEqual({ answers: ['fulfilled'], stored: ['d'] });
});

test('work that comes after a slow job waits for the next group, and other requests go first', async () => {
  const { write, outcome } = setUp();
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const turns = [];
  const slow = () => {
    vi.advanceTimersByTime(60);
    setImmediate(() => turns.push('request'));
  };
  expect(
    await outcome(
      write('a', slow),
      write('b', () => turns.push('b')),
      write('c', () => turns.push('c')),
    ),
  ).toEqual({ answers: ['fulfilled', 'fulfilled', 'fulfilled'], stored: ['a', 'b', 'c'] });
  expect(turns).toEqual(['request', 'b', 'c']);
});
