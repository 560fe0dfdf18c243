import { copyNotes } from '../../../app/services/notes';
import { addQuickNote, keepQuickNote, UNSENT_QUICK_NOTE } from '../../../app/services/notes/quickNote';
import { takeBack } from '../../../app/services/undo';
import { add } from '../../support/builders';
import { appendToTonightsNote } from '../../support/notes';
import { createSqliteApp } from '../../support/testApp';

let app, id;
const notes = async () =>
  (await app.records.load('notes', id)).map(({ sessionDate, keyEvents }) => [sessionDate, keyEvents]);
const at = (localTime) => ({ ...app, now: () => new Date(localTime).toISOString() });

beforeEach(async () => {
  app = await createSqliteApp();
  ({ id } = await add(app, 'campaigns'));
});

test('tonight lasts past midnight, until six', async () => {
  await appendToTonightsNote(at('2027-01-09T21:00'), id, 'Ogre');
  await appendToTonightsNote(at('2027-01-10T00:10'), id, 'Wolves');
  await appendToTonightsNote(at('2027-01-10T19:00'), id, 'Lich');
  expect(await notes()).toEqual([
    ['2027-01-09', 'Ogre\n\nWolves'],
    ['2027-01-10', 'Lich'],
  ]);
});

test('a note begun after midnight takes the evening’s date, and a copy is never tonight’s', async () => {
  const other = await add(app, 'campaigns', { name: 'Salt Road' });
  const note = await add(app, 'notes', { campaignId: other.id, sessionDate: '2027-01-09' });
  await copyNotes(app, [note.id], id);
  await appendToTonightsNote(at('2027-01-10T00:10'), id, 'Wolves');
  expect(await notes()).toEqual([
    ['2027-01-09', ''],
    ['2027-01-09', 'Wolves'],
  ]);
});

test('a quick note lists its stranger unless it is secret, and what is typed outlasts a restart and an Undo', async () => {
  const typed = { text: 'Tamin Oakley sells eels ', secret: false, stranger: 'Tamin Oakley' };
  await keepQuickNote(app, typed);
  app = await app.restart();
  expect(app.records.device(UNSENT_QUICK_NOTE)).toEqual(typed);
  await takeBack(app, await addQuickNote(app, id, typed));
  expect([await notes(), app.records.device(UNSENT_QUICK_NOTE)]).toEqual([[], typed]);

  await addQuickNote(app, id, typed);
  await addQuickNote(app, id, { text: 'Odo Dunby spies', secret: true, stranger: 'Odo Dunby' });
  expect(app.records.device(UNSENT_QUICK_NOTE)).toBeUndefined();
  expect(await app.records.load('notes', id)).toMatchObject([
    { keyEvents: 'Tamin Oakley sells eels\n\nSecret: Odo Dunby spies', npcs: 'Tamin Oakley' },
  ]);
});
