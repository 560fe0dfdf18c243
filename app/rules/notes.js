import { isBlank } from './markdown/lines';
import { sortBy } from './text';

export { isBlank, linesOf } from './markdown/lines';

/** A note's text fields, in reading order. One of `names` is a list of them. An `unshared` one is shared only if switched on. */
export const NOTE_SECTIONS = [
  { key: 'summary', title: 'Summary' },
  { key: 'keyEvents', title: 'Key events' },
  { key: 'npcs', title: 'NPCs', names: true },
  { key: 'locations', title: 'Locations', names: true },
  { key: 'plans', title: 'Next-session plans', unshared: true },
];

/** A copy from another campaign tells that one's story, so it has no say in the numbering, the plans or tonight. */
const isOwn = (note) => !note.copiedFrom;

const placeInTime = (note) => `${note.sessionDate} ${note.createdAt ?? ''}`;

export const newestFirst = (notes) => sortBy(notes, placeInTime).reverse();

/** Counts on from the highest "Session n", so a log that begins at session 0 or 14 keeps its own numbers. */
export function nextTitle(notes) {
  let [highest, since] = [0, 0];
  for (const { title } of sortBy(notes.filter(isOwn), placeInTime)) {
    const number = Number(/^session\s*#?(\d{1,6})\b/i.exec(title)?.[1]);
    if (number >= highest) [highest, since] = [number, 0];
    else if (Number.isNaN(number)) since += 1;
  }
  return `Session ${highest + since + 1}`;
}

/** The newest note that holds plans. Given `before`, only the notes that come before that one count. */
export function latestPlanned(notes, before) {
  const earlier = (note) => !before || (note.id !== before.id && placeInTime(note) <= placeInTime(before));
  return newestFirst(notes.filter((note) => isOwn(note) && !isBlank(note.plans) && earlier(note)))[0];
}

/** The newest note that is dated one of these days. */
export const newestOn = (notes, days) =>
  newestFirst(notes.filter((note) => days.includes(note.sessionDate) && isOwn(note)))[0];

export const withParagraph = (text, addition) =>
  isBlank(text) ? addition : `${text.trimEnd()}\n\n${addition}`;

/** Takes out the last place where a paragraph was added. */
export function withoutParagraph(text, paragraph) {
  const at = text.lastIndexOf(paragraph);
  if (at < 0) return text;
  const [before, after] = [text.slice(0, at).trimEnd(), text.slice(at + paragraph.length).trimStart()];
  return after ? withParagraph(before, after) : before;
}

/** Whether a line is `from` with the user's words round it. One that goes on with "Defeated:" is another fight's. */
const isAddedTo = (line, from) => line.includes(from) && !/^ \p{Lu}\p{Ll}+: /u.test(line.split(from)[1]);

/** Adds a paragraph. Its lines that revise one in the text, as `{ from, to }`, go where that stood. */
export function withRevised(text, addition, revised) {
  const [lines, rest] = [text.split('\n'), addition.split('\n')];
  for (const { from, to } of revised) {
    const whole = lines.lastIndexOf(from);
    const at = whole >= 0 ? whole : lines.findLastIndex((line) => isAddedTo(line, from));
    if (at < 0) continue;
    lines[at] = lines[at].replace(from, () => to);
    if (rest.includes(to)) rest.splice(rest.indexOf(to), 1);
  }
  return isBlank(rest.join('')) ? lines.join('\n') : withParagraph(lines.join('\n'), rest.join('\n'));
}
