import { sortBy } from './text';

/** A note's text fields, in reading order. `secret` stays off shared images unless it is switched on. */
export const NOTE_SECTIONS = [
  { key: 'summary', title: 'Summary' },
  { key: 'keyEvents', title: 'Key events' },
  { key: 'npcs', title: 'NPCs' },
  { key: 'locations', title: 'Locations' },
  { key: 'plans', title: 'Next-session plans', secret: true },
];

export const isBlank = (text) => !/\S/.test(text);

export const linesOf = (text) => text.split(/\r\n|[\n\r\u2028\u2029]/);

const placeInTime = (note) => `${note.sessionDate} ${note.createdAt ?? ''}`;

export const newestFirst = (notes) => sortBy(notes, placeInTime).reverse();

/** Counts on from the highest "Session n", so a log that begins at session 0 or 14 keeps its own numbers. */
export function nextTitle(notes) {
  let [highest, since] = [0, 0];
  for (const { title } of sortBy(notes, placeInTime)) {
    const number = Number(/^session\s*#?(\d{1,6})\b/i.exec(title)?.[1]);
    if (number >= highest) [highest, since] = [number, 0];
    else if (Number.isNaN(number)) since += 1;
  }
  return `Session ${highest + since + 1}`;
}

/** The newest note that holds plans. Given `before`, only the notes that come before that one count. */
export function latestPlanned(notes, before) {
  const earlier = (note) => !before || (note.id !== before.id && placeInTime(note) <= placeInTime(before));
  return newestFirst(notes.filter((note) => !isBlank(note.plans) && earlier(note)))[0];
}

export const withParagraph = (text, addition) =>
  isBlank(text) ? addition : `${text.trimEnd()}\n\n${addition}`;
