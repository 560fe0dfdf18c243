import { fold } from '../text';
import { weakMemo } from '../weakMemo';

const WORD = /[\p{L}'’]+/gu;
const LONGEST_NAME = 6;
/** The SRDs leave out the wizards' names that other books keep: "Tasha's Hideous Laughter". */
const WIZARD = /^(?:bigby|drawmij|evard|leomund|melf|mordenkainen|nystul|otiluke|otto|rary|tasha|tenser)s/;
const RENAMED = new Map([
  ['bigbyshand', 'arcanehand'],
  ['mordenkainenssword', 'arcanesword'],
  ['nystulsmagicaura', 'arcanistsmagicaura'],
]);

const BETWEEN = /^[*_†]*(?: \([^()]{0,80}\))?(?:,? (?:and|or)|,|;) (?:an? |the )?[*_]*$/;
const CUE_BEFORE =
  /(?:\bcast(?:s|ing)?(?: the| either)?|\bspells?[^.:]{0,80}:|(?:at will|slots?|\/day(?: each)?|cantrips)\)?:?)\s+(?:- )?[*_]*$/i;
const CUE_AFTER = /^[*_]*(?: spells?\b| cantrip\b| \(\d+ charges?)/;
const CUE_REACH = 100;

function keyOf(name) {
  const key = fold(name).replace(/[^\p{L}]/gu, '');
  return RENAMED.get(key) ?? key.replace(WIZARD, '');
}

/**
 * Looks spells up by name. `rows` have an `id`, a `name` and an `edition`, as the catalogue's index has.
 * Gives `find(name, edition)`, which returns that edition's row, or else another's, or undefined.
 */
export function indexSpells(rows) {
  const byKey = new Map();
  const firstWords = new Set();
  for (const row of rows) {
    const key = keyOf(row.name);
    byKey.set(key, [...(byKey.get(key) ?? []), row]);
    firstWords.add(row.name.toLowerCase().match(WORD)?.[0].replace(/['’]/g, ''));
  }
  return {
    find(name, edition) {
      const named = byKey.get(keyOf(name));
      return named?.find((row) => row.edition === edition) ?? named?.[0];
    },
    mayStartWith: (word) => firstWords.has(word.toLowerCase().replace(/['’]/g, '')),
  };
}

/** The same, built once for each list of rows. */
export const spellIndexOf = weakMemo(indexSpells);

/** Every run of words that is a spell's name, the longest where several start together. */
function findCandidates(text, spells, edition) {
  const words = [...text.matchAll(WORD)];
  const found = [];
  for (let at = 0; at < words.length; at += 1) {
    if (!spells.mayStartWith(words[at][0])) continue;
    const start = words[at].index;
    for (let last = Math.min(words.length, at + LONGEST_NAME) - 1; last >= at; last -= 1) {
      const end = words[last].index + words[last][0].length;
      const spell =
        !/[^\p{L}'’/ -]/u.test(text.slice(start, end)) && spells.find(text.slice(start, end), edition);
      if (!spell) continue;
      found.push({ start, end, spellId: spell.id });
      at = last;
      break;
    }
  }
  return found;
}

/** Italics mark a spell, and so do a table's cell of its own and capitals on several words in mid-sentence. */
function standsOut(text, { start, end }) {
  const before = text.slice(Math.max(0, start - 2), start);
  const after = text.slice(end, end + 3);
  const isTitle =
    /^[A-Z].* [A-Z]/.test(text.slice(start, end)) &&
    /[a-z,] /.test(before) &&
    !/^ (?:[A-Z]|trait|action|attack)/.test(after);
  return (
    (/(?<!\*)\*$/.test(before) && /^[.,]?\*(?!\*)/.test(after)) ||
    isTitle ||
    (before === '| ' &&
      after.startsWith(' |') &&
      /\| Spells? \|/.test(text.slice(Math.max(0, start - 1500), start)))
  );
}

/**
 * Where a stat block's or an item's text names spells, as `{ start, end, spellId }`. Many names are plain words
 * too ("light", "a cone of cold air"), so one counts only where the text shows that a spell is meant.
 */
export function findSpellNames(text, spells, edition) {
  const lists = [];
  for (const name of findCandidates(text, spells, edition)) {
    const earlier = lists.at(-1)?.at(-1);
    if (earlier && BETWEEN.test(text.slice(earlier.end, name.start))) lists.at(-1).push(name);
    else lists.push([name]);
  }
  return lists.flatMap((list) => {
    const before = text.slice(Math.max(0, list[0].start - CUE_REACH), list[0].start);
    const line = text
      .slice(Math.max(0, list[0].start - 3 * CUE_REACH), list[0].start)
      .split('\n')
      .at(-1);
    const isListed =
      /^\W*(?:at will|cantrips|\d\/day|\d\w\w[- ]level)[^.]*, $/i.test(line.replace(/\([^()]*\)/g, '')) &&
      !/\([^)]*$/.test(line);
    const isCued =
      isListed ||
      CUE_BEFORE.test(before) ||
      CUE_AFTER.test(text.slice(list.at(-1).end, list.at(-1).end + 20));
    return isCued ? list : list.filter((name) => standsOut(text, name));
  });
}
