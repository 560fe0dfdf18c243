import { errorLog, logError } from '../../app/platform/errorLog';
import { BUG_MESSAGE, Refusal } from '../../app/rules/refusal';
import { reportError } from '../../app/services/errors';
import { importFile } from '../support/backupApp';
import { sample } from '../support/backups';
import { add } from '../support/builders';
import { createMemoryFiles } from '../support/phone/memoryFiles';
import { createTestApp } from '../support/testApp';

const SECRET = 'Ysolde serves lich Vorrak';

function thrownBy(work) {
  try {
    return work();
  } catch (error) {
    return error;
  }
}

beforeEach(errorLog.clear);

test('an entry says what failed and where, and holds none of the user’s words', () => {
  const errors = [
    thrownBy(() => JSON.parse(`{"summary": ${SECRET}}`)),
    thrownBy(() => new RegExp(`(${SECRET}`)),
    thrownBy(() => undefined[SECRET]),
    new Error(`Could not write file:///cache/shared/${SECRET}.png`),
    new Error(`First line\n\n    at ${SECRET} 12:30:45`),
    Object.assign(new Error('failed'), { cause: SECRET }),
    SECRET,
  ];
  errors.forEach((error, at) => logError(error, `step ${at}`));
  const text = errorLog.get().join('\n');
  expect(text).not.toMatch(/ysolde|serves|lich|vorrak/i);
  expect(text).toMatch(
    /step 2\nTypeError: Cannot read properties of undefined reading …\nat .*errorLog\.test\.js:\d+/,
  );
});

test('the log keeps the newest 50, counts a repeat once, and is there at the next launch', async () => {
  const files = createMemoryFiles();
  await errorLog.keepIn(files);
  const error = new Error('no such table '.repeat(10_000));
  for (let at = 0; at < 200; at += 1) logError(error, `step ${Math.min(at, 99)}`);
  await new Promise(setImmediate);
  expect(errorLog.get().map((entry) => Number(/step (\d+)/.exec(entry)[1]))).toEqual(
    Array.from({ length: 50 }, (_, at) => 99 - at),
  );
  expect((await files.list('logs'))[0].size).toBeLessThan(100_000);

  let relaunched;
  jest.isolateModules(() => (relaunched = require('../../app/platform/errorLog').errorLog));
  await relaunched.keepIn(files);
  expect(relaunched.get()).toEqual(errorLog.get());
});

test('a refusal is told and not logged, while a storage failure and a bug are logged and told apart', () => {
  expect(reportError(new Refusal('Name is required.'), 'saving')).toBe('Name is required.');
  expect(errorLog.get()).toEqual([]);
  expect(reportError(new Error('Error finalizing statement'), 'saving')).toMatch(/^Couldn’t save/);
  expect(reportError(new TypeError('database is not a function'), 'saving')).toBe(BUG_MESSAGE);
  expect(errorLog.get()).toHaveLength(2);
});

test('a subscriber that throws fails neither a stored commit nor a stored import, nor the other subscribers', async () => {
  const app = await createTestApp();
  const heard = jest.fn();
  app.records.subscribe(() => undefined.boom);
  app.records.subscribe(heard);
  expect(await add(app, 'campaigns')).toMatchObject({ name: 'Frost Crown' });
  expect(heard).toHaveBeenCalledTimes(1);
  await importFile(app, sample().data, 'replace');
  expect(heard.mock.calls.length).toBeGreaterThan(1);
  expect(errorLog.get()[0]).toMatch(/showing a change\nTypeError/);
});
