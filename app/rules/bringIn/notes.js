import { load } from 'js-yaml';
import { LIMITS } from '../limits';
import { fold } from '../text';
import { findDay, hasDate } from './notes/dates';
import { readNoteSections } from './notes/sections';
import { noteFindings, shortened } from './records/note';
import { asObject, asText, joined, paragraphs } from './values';

const SESSION = /\b(?:session|episode|sesión|sitzung|séance)[ _#-]{0,3}\d/i;
const PASTED_TITLE = 50;
const FRONT_MATTER = /^---\n([^]{0,20000}?)\n---(?:\n|$)/;
const OPENING = /^\n{0,9}# (.{1,100})(?:\n{1,9}(\d{4}-\d\d-\d\d))?(?:\n|$)/;
const LOCAL_LINK = /(?<!!)\[([^[\]\n]{1,200})\]\((?!\w+:)(?:[^()\n]{0,300}\/)?([^()/\n]{1,200})\.md\)/g;
/** In a vault, a page in such a folder is about one person or place. */
const FOLDERS = { npcs: /(?:^|\/)(?:npcs?|people)\//i, locations: /(?:^|\/)(?:locations?|places)\//i };

/** "Session 7" from "Vault/Sessions/Session 7.md". */
export const titleOfPath = (path) => path.slice(path.lastIndexOf('/') + 1).replace(/\.[a-z\d]{2,8}$/i, '');

/** Pasted text has no file name, so its first words serve as one. */
export function titleOfText(text) {
  const [first = ''] = /[^\s#*_>-].{0,99}/.exec(text.replace(FRONT_MATTER, '')) ?? [];
  return shortened(first.replace(/\*+/g, '').trim(), PASTED_TITLE);
}

export const isSessionTitle = (title) => SESSION.test(title) || hasDate(title);

/** Whether a text links to other pages or has a note's sections, so that a stat block is only a part of it. */
export const readsAsNote = (text) =>
  /\[\[[^[\]]{1,200}\]\]/.test(text) ||
  (text.length <= LIMITS.text && Object.keys(readNoteSections(text)).some((field) => field !== 'summary'));

/** Sorts files as a person would, with "Session 9" before "Session 10", and sessions last so that they are newest. */
export function orderOfPath(path) {
  const title = titleOfPath(path);
  const key = isSessionTitle(title) ? `1${path}` : `0${path}`;
  return fold(key).replace(/\d+/g, (digits) => digits.padStart(9, '0'));
}

function readFrontMatter(text) {
  const [whole, yaml] = FRONT_MATTER.exec(text) ?? [];
  if (!whole) return { body: text };
  let properties;
  try {
    properties = asObject(load(yaml));
  } catch {
    return { body: text };
  }
  // The lines are kept as they were typed: parsed, an unquoted [[link]] would become a nested list.
  const others = yaml
    .split('\n')
    .filter((line) => !/^date: ['"]?\d{4}-\d\d-\d\d['"]?$/.test(line) || !hasDate(line));
  return {
    date: asText(properties.date),
    body: text.slice(whole.length),
    properties: others.join('\n').trim(),
  };
}

/** The app opens no files, so a link to another page becomes a link by name. */
const withWikilinks = (text) =>
  text.replace(LOCAL_LINK, (_, label, file) => {
    const page = file.replaceAll('%20', ' ');
    return page === label ? `[[${label}]]` : `[[${page}|${label}]]`;
  });

/** A file with a heading for each session, as `{ title, text }` for each, after whatever comes before the first. */
function splitSessions(fileName, text, title) {
  const headings = [...text.matchAll(/^(#{1,3} |(?=Session \d+\b[^.\n]{0,80}$))(.{1,300})$/gim)];
  const sessions = headings.filter(([, , words]) => isSessionTitle(words));
  const marks = ['# ', '## ', '### ', ''].find(
    (each) => sessions.filter((heading) => heading[1] === each).length > 1,
  );
  if (marks === undefined || SESSION.test(fileName)) return [{ title, text }];
  const cuts = headings.filter((heading) => heading[1] === marks);
  const parts = cuts.map((heading, at) => ({
    title: heading[2].replace(/\*+/g, '').trim() || title,
    text: text.slice(heading.index + heading[0].length, cuts[at + 1]?.index),
  }));
  // Some keep the newest session at the top.
  const numbers = parts
    .map((part) => Number(/session\D{0,3}(\d+)/i.exec(part.title)?.[1]))
    .filter((n) => n >= 0);
  const opening = text.slice(0, cuts[0].index);
  return [{ title, text: opening }, ...(numbers[0] > numbers.at(-1) ? parts.reverse() : parts)];
}

const lettersOf = (text) => fold(text).replace(/[^\p{L}\d]/gu, '');

/** A file often opens with its own name as a heading, and its date. Those are the note's title and day. */
function withoutRepeatedTitle({ title, text }, day) {
  const [opening, heading, date] = OPENING.exec(text) ?? [];
  const names = [title, title.replace(day ?? '', '')].map(lettersOf);
  if (!opening || !names.includes(lettersOf(heading))) return { title, text };
  const kept = date && date !== day ? `${date}\n` : '';
  return {
    title: heading.replace(/\\(?=\W)|\*\*/g, '').trim() || title,
    text: kept + text.slice(opening.length),
  };
}

/** Yields the findings for the note, or the notes, in a Markdown or text file. No text is dropped. */
export function* readNotes(document, path, fileTitle = titleOfPath(path)) {
  const { date = '', body, properties } = readFrontMatter(document);
  const parts = splitSessions(titleOfPath(path), withWikilinks(body), fileTitle || 'Note');
  for (const [at, part] of parts.entries()) {
    const extra = at === 0 && properties;
    if (at === 0 && parts.length > 1 && !part.text.trim() && !extra) continue;
    const { day, doubt } = findDay(at === 0 ? [date, part.title] : [part.title], part.text);
    const { title, text } = withoutRepeatedTitle(part, day);
    const sections = text.length > LIMITS.text ? { summary: text.trim() } : readNoteSections(text);
    for (const [field, folder] of Object.entries(FOLDERS)) {
      if (folder.test(path) && parts.length === 1) sections[field] = joined([title, sections[field]], '\n');
    }
    // A page's properties are its writer's own, so they come as a comment, which no recap shows.
    const summary = paragraphs(sections.summary, extra && `%%\n${extra}\n%%`);
    yield* noteFindings({ ...sections, summary, title, day, doubts: doubt ? [doubt] : [] });
  }
}
