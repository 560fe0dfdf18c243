// What players get of a note. Every image and every shared text is made from a recap, never from the note.
import { showDate } from '../dates';
import { inCommonMarkdown, isBlank } from '../markdown/lines';
import { paginate } from '../markdown/pages';
import { joinUnits, unitsOf } from '../markdown/units';
import { NOTE_SECTIONS } from '../notes';
import { dotted } from '../text';
import { entriesOf } from './entries';
import { sharedName } from './names/sharedName';
import { withoutSecrets } from './secrets';
import { withoutWikiLinks } from './wikiLinks';

const forPlayers = (text) => inCommonMarkdown(withoutWikiLinks(withoutSecrets(text)));

const namesAlone = (text, field) =>
  [...new Set(entriesOf(text, field).map((entry) => sharedName(entry, field)))].filter(Boolean).join('\n');

/** The sections that hold anything that could be shared. */
export const sharableSections = (note) => NOTE_SECTIONS.filter(({ key }) => !isBlank(forPlayers(note[key])));

/** What every share starts with: no plans, and names without their descriptions. */
export const USUAL_CHOICE = {
  keys: NOTE_SECTIONS.filter(({ unshared }) => !unshared).map(({ key }) => key),
  described: false,
};

/** `{ title, sessionDate, sections }`, where a section is `{ key, title, text }`. No choice puts a secret in it. */
export const recapOf = (note, { keys, described } = USUAL_CHOICE) => ({
  title: forPlayers(note.title) || 'Session recap',
  sessionDate: note.sessionDate,
  sections: NOTE_SECTIONS.filter(({ key }) => keys.includes(key))
    .map(({ key, title, names }) => ({
      key,
      title,
      text: names && !described ? namesAlone(note[key], key) : forPlayers(note[key]),
    }))
    .filter(({ text }) => !isBlank(text)),
});

/** A recap as a message for a chat. */
export const recapText = ({ title, sessionDate, sections }, campaignName) =>
  [
    `${title}\n${dotted(campaignName, showDate(sessionDate))}`,
    ...sections.map((section) => `${section.title}\n${section.text}`),
  ].join('\n\n');

/** A recap as the pages of its images, each a list of `{ key, title, continued, text }`. No page is blank. */
export function recapPages({ sections }) {
  const units = sections.flatMap((section) => unitsOf(section.text).map((unit) => ({ ...unit, section })));
  return paginate(units).map((page, at, pages) =>
    [...new Set(page.map(({ section }) => section))].map((section) => ({
      ...section,
      continued: pages[at - 1]?.at(-1).section === section,
      text: joinUnits(page.filter((unit) => unit.section === section)),
    })),
  );
}
