import fc from 'fast-check';
import { showDate } from '../../../app/rules/dates';
import { matchingLine, opening } from '../../../app/rules/search/excerpt';
import { latestPlanned, newestFirst, nextTitle } from '../../../app/rules/notes';
import { fold } from '../../../app/rules/text';
import { monthAfter, weeksOf } from '../../../app/rules/notes/calendar';
import { readDay } from '../../../app/rules/notes/typedDay';

const EMPTY = { summary: '', keyEvents: '', npcs: '', locations: '', plans: '' };
const notesFrom = (...fields) =>
  fields.map((own, at) => ({
    ...EMPTY,
    id: `n${at}`,
    title: 'Untitled',
    sessionDate: `2027-01-1${at}`,
    ...own,
  }));

describe('the order and titles of notes', () => {
  test.each([
    [[], 'Session 1'],
    [['Session 0'], 'Session 1'],
    [['Prologue', 'session #14: Ice'], 'Session 15'],
    [['Session 1', 'The Broken Bridge'], 'Session 3'],
    [['Session 9', 'Session 2'], 'Session 10'],
    [['The Ford', 'The Keep'], 'Session 3'],
  ])('after %j comes %s', (titles, expected) => {
    expect(nextTitle(notesFrom(...titles.map((title) => ({ title }))))).toBe(expected);
  });

  test('notes of one day go by when they were made, whatever their stored order', () => {
    const notes = notesFrom(
      { sessionDate: '2027-01-10', createdAt: '2027-01-10T21:00:00.000Z' },
      { sessionDate: '2027-01-10', createdAt: '2027-01-10T18:00:00.000Z' },
      { sessionDate: '2027-01-11' },
    );
    expect(newestFirst(notes).map(({ id }) => id)).toEqual(['n2', 'n0', 'n1']);
  });

  test('a copy from another campaign has no say in the numbering or the plans', () => {
    const notes = notesFrom(
      { title: 'Session 3', plans: 'own' },
      { title: 'Session 40', plans: 'b', copiedFrom: 'Keep' },
    );
    expect([nextTitle(notes), latestPlanned(notes).plans]).toEqual(['Session 4', 'own']);
  });

  test('the latest plans skip blank ones, and a note sees only earlier plans', () => {
    const notes = notesFrom({ plans: 'a' }, { plans: 'b' }, { plans: ' \n' });
    expect(latestPlanned(notes).plans).toBe('b');
    expect(latestPlanned(notes, notes[1]).plans).toBe('a');
    expect(latestPlanned(notes, notes[0])).toBeUndefined();
  });
});

describe('typed dates', () => {
  test.each([
    '2027-01-31',
    ' 2027/1/31 ',
    '31 Jan 2027',
    '31jan2027',
    'Sunday, 31st of January 2027',
    'JAN. 31, 2027',
    '31.01.2027',
    '1/31/2027',
    '２０２７－０１－３１',
  ])('“%s” is 31 January', (typed) => expect(readDay(typed)).toEqual({ value: '2027-01-31' }));

  test.each([
    ['3/4/2027', /could be 4 Mar 2027 or 3 Apr 2027/],
    ['31/1/27', /four digits/],
    ['31 Jan', /four digits/],
    ['29 Feb 2027', /not a day in the calendar/],
    ['2027-31-01', /not a day in the calendar/],
    ['3 Ju 2027', /day, month and year/],
    ['Jan 2027', /day, month and year/],
    ['Jan Feb 2027', /day, month and year/],
    ['soon', /day, month and year/],
    ['  ', /required/],
  ])('“%s” is refused with its cause', (typed, cause) => expect(readDay(typed).error).toMatch(cause));

  test('a date that reads the same either way round is taken', () => {
    expect(readDay('4/4/2027').value).toBe('2027-04-04');
  });

  test('every shown date reads back, and is in its month’s calendar once, under its weekday', () => {
    const dates = fc.date({ min: new Date('1000-01-01'), max: new Date('9998-12-31'), noInvalidDate: true });
    fc.assert(
      fc.property(dates, (date) => {
        const day = date.toISOString().slice(0, 10);
        expect(readDay(showDate(day)).value).toBe(day);
        const cells = weeksOf(day.slice(0, 7)).flat();
        expect(cells.filter((cell) => cell === day)).toHaveLength(1);
        expect((cells.indexOf(day) + 1) % 7).toBe(date.getUTCDay());
      }),
    );
    expect([monthAfter('2027-01', -1), monthAfter('2027-12', 1)]).toEqual(['2026-12', '2028-01']);
  });

  test('any text gives a day or a message', () => {
    const part = fc.constantFrom('1', '12', '31', '2027', 'jan', 'may', 'x', '/', ' ', '-', 'th', '😀');
    fc.assert(
      fc.property(fc.array(part), (parts) => {
        const { value, error } = readDay(parts.join(''));
        expect(value ?? error).toMatch(/^(\d{4}-\d\d-\d\d$|Date )/);
      }),
    );
  });
});

describe('the matching line', () => {
  const shown = (lines, query) =>
    matchingLine(lines, fold(query).split(' '))
      ?.map(({ text, hit }) => (hit ? `[${text}]` : text))
      .join('');

  test('is the one with the most words, marked as it was typed', () => {
    expect(shown(['The shard', 'Éowyn’s second SHARD'], 'shard eowyns')).toBe('[Éowyn’s] second [SHARD]');
    expect(shown(['nothing'], 'shard')).toBeUndefined();
  });

  test('is shown without its bullet', () => {
    expect(shown(['- The shard'], 'shard')).toBe('The [shard]');
  });

  test('holds the match, however deep in a line of any characters', () => {
    const filler = fc.string({
      unit: fc.constantFrom('a', ' ', 'é', 'e\u0301', '’', '😀', '한'),
      maxLength: 400,
      size: 'max',
    });
    fc.assert(
      fc.property(filler, filler, (before, after) => {
        const line = shown([`${before} Ford${after}`], 'ford');
        expect(line).toContain('[Ford');
        expect(line.length).toBeLessThan(150);
        expect(line.isWellFormed() && opening(before).isWellFormed()).toBe(true);
      }),
    );
  });
});
