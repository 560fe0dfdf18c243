import { LIMITS } from '../../limits';
import { joined } from '../values';
import { SPELL_LIST_LABEL } from './wording';

const SECTIONS = ['traits', 'actions', 'bonusActions', 'reactions', 'legendary', 'lair', 'mythic'];

const SPELL_LINE = new RegExp(`\\n(?:[•*-] ?)?(?=${SPELL_LIST_LABEL})`, 'gi');
const SECTION_MARK = / ?\((bonus|mythic) action\)|^(bonus|mythic) action ?[:–-] ?/i;
const LEGENDARY_INTRO = /^(?:legendary actions?(?: uses)?\b.{0,30})?$/i;
const USES = /(?:uses:? |take |has |\()(\d\d?|one|two|three|four|five)(?= legendary| ?\/| ?\(|[.)]| per|$)/i;
const USES_IN_LAIR = /(\d\d?) (?:while |when )?in (?:its )?lair/i;
const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five'];
/** The sentences that introduce legendary actions in the SRDs. A card writes its own in their place. */
const USUAL_INTRO = new RegExp(
  [
    '^(?:(?:legendary action )?uses: )?\\d+(?: \\(\\d+ in lair\\))?',
    '^.{1,60} can take \\w+ legendary actions?(?:, choosing from the options below)?',
    '^only one legendary action(?: option)? can be used at a time,? and only at the end of another creature.s turn',
    '^immediately after another creature.s turn, .{1,60} can expend a use to take one of the following actions',
    '^.{1,60} regains (?:all )?(?:spent legendary actions|expended uses) at the start of (?:each of )?\\w+ turns?',
  ]
    .map((sentence) => `${sentence}\\.?$`)
    .join('|'),
  'i',
);
const NOT_TRAITS = /^(?:source|treasure|description|habitat)$/i;

function tidyText(text) {
  const trimmed = text.replace(/^[.:]\s+/, '').trim();
  if (!trimmed.includes('\n')) return trimmed;
  const lines = trimmed.split('\n').map((line) => line.trim());
  return joined(lines, '\n').replace(SPELL_LINE, '\n• ');
}

/** What an introduction says beyond the usual, such as a condition. */
const ownWordsOf = (intro) =>
  intro
    .split(/(?<=\.)\s+/)
    .filter((sentence) => !USUAL_INTRO.test(sentence))
    .join(' ');

function readUses(intro) {
  const count = USES.exec(intro)?.[1].toLowerCase();
  const uses = count ? NUMBER_WORDS.indexOf(count) + 1 || Number(count) : null;
  const inLair = Number(USES_IN_LAIR.exec(intro)?.[1]);
  return { legendaryUses: uses <= 10 ? uses : null, legendaryUsesInLair: inLair <= 10 ? inLair : null };
}

/**
 * Sorts `{ name, text }` entries into a card's sections. Tools with fewer sections mark bonus actions in the
 * name, and keep the count of legendary actions, the gear, the source and the treasure as entries.
 * Gives the card's `fields`, and as `remarks` the text that belongs in no section.
 */
export function arrangeSections(given) {
  const fields = { legendaryUses: null, legendaryUsesInLair: null };
  const remarks = [];
  for (const section of SECTIONS) fields[section] = [];

  for (const section of SECTIONS) {
    for (const entry of given[section] ?? []) {
      const name = entry.name.trim().replace(/[.:]$/, '');
      const text = tidyText(entry.text);
      if (!name && !text) continue;

      if (section === 'legendary' && LEGENDARY_INTRO.test(name) && fields.legendary.length === 0) {
        const uses = readUses(joined([name, text], ' '));
        if (uses.legendaryUses !== null) Object.assign(fields, uses);
        const own = ownWordsOf(text);
        if (own) remarks.push(`Legendary actions: ${own}`);
      } else if (section === 'traits' && name === 'Gear' && !fields.gear && text.length <= LIMITS.line) {
        fields.gear = text;
      } else if (section === 'traits' && NOT_TRAITS.test(name)) {
        remarks.push(/^description$/i.test(name) ? text : `${name}: ${text}`);
      } else if (!name && fields[section].length > 0) {
        const last = fields[section].at(-1);
        last.text = joined([last.text, text], '\n');
      } else if (!(name === 'Proficiency Bonus' && /^\+\d$/.test(text))) {
        const mark = SECTION_MARK.exec(name);
        const marked = mark && (/^b/i.test(mark[1] ?? mark[2]) ? 'bonusActions' : 'mythic');
        fields[marked ?? section].push({ name: mark ? name.replace(mark[0], '') : name, text });
      }
    }
  }
  return { fields, remarks };
}

/** An entry's name with its limit, such as "Recharge 5–6", unless the name already gives one. */
export const withLimit = (name, limit) =>
  !limit || /recharge|\d ?\/ ?[a-z]/i.test(name) || name.includes(limit) ? name : `${name} (${limit})`;

export const rechargeText = (face) => (face >= 6 ? 'Recharge 6' : `Recharge ${face}–6`);
