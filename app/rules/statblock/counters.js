import { entriesOf, shortName, withUniqueNames } from './entries';

export const USUAL_LEGENDARY_USES = 3;
const KINDS = ['legendary', 'resistance', 'recharge', 'daily'];

const RECHARGE = /\brecharges?:? (?:on (?:a )?)?([1-6])(?!\d|d\d)/i;
const PER_DAY = /\b([1-9]\d?) ?(?:x ?)?(?:\/|per |a |times (?:a|per) ) ?(?:day|(?:short |long )?rest)\b/i;
const AFTER_A_REST = /\brecharges? (?:after|on) [a-z ]*\brest\b/i;
/** A limit typed at the head of the text and not in the name. */
const LEADING_LIMIT = /^[ (]*(?:recharges?\b|\d+ ?\/ ?day\b(?! each|:))[^.):\n]*/i;
const SPELL_LIST = /\b([1-9])e? ?\/ ?day( each)?: ?((?:(?!\b\de? ?\/ ?day|at will:)[^\n.])+)/gi;
const SPELL_NAME = /^[a-z][a-z'’/ -]{1,34}$/i;
const SMALL_WORDS = ['and', 'from', 'of', 'the', 'to', 'with', 'without'];

function readLimit({ name, text }) {
  const limit = `${name} ${LEADING_LIMIT.exec(text)?.[0] ?? ''}`;
  const uses = PER_DAY.exec(limit)?.[1];
  if (/^\s*legendary resistances?\b/i.test(name)) {
    const max = uses ?? /\(([1-9])\)/.exec(name)?.[1] ?? PER_DAY.exec(text)?.[1];
    return max ? [{ kind: 'resistance', name: 'Resist', max: Number(max) }] : [];
  }
  const face = RECHARGE.exec(limit)?.[1];
  if (face) return [{ kind: 'recharge', name: shortName(name), max: 1, rechargeOn: Number(face) }];
  if (!uses && !AFTER_A_REST.test(limit)) return [];
  return [{ kind: 'daily', name: shortName(name), max: Number(uses ?? 1) }];
}

function titleCase(name) {
  const capital = (word) => (SMALL_WORDS.includes(word) ? word : word[0].toUpperCase() + word.slice(1));
  return name.toLowerCase().replace(/[a-z'’]+/g, capital);
}

/** "3/day each: fly, sleep". Several spells without "each" may share their uses, so they get no counter. */
function readSpells({ name, text }) {
  if (!/spellcasting|spells/i.test(name)) return [];
  const plain = text.replace(/\([^()]*\)|[*_]/g, '');
  return [...plain.matchAll(SPELL_LIST)].flatMap(([, uses, each, list]) => {
    const spells = list.split(',').map((spell) => spell.trim().replace(/\s+-$/, ''));
    if (spells.length > 1 && !each) return [];
    return spells
      .filter((spell) => SPELL_NAME.test(spell))
      .map((spell) => ({ kind: 'daily', name: titleCase(spell), max: Number(uses) }));
  });
}

function readLegendary(block) {
  const hasActions = entriesOf(block, ['legendary']).length > 0;
  const max = hasActions ? (block.legendaryUses ?? USUAL_LEGENDARY_USES) : 0;
  return max > 0 ? [{ kind: 'legendary', name: 'Legendary', max }] : [];
}

/**
 * What a creature can run out of, as {kind, name, max, rechargeOn}, with unique names. They come in the
 * order of KINDS, with spells last. Only a 'recharge' has `rechargeOn`: the lowest d6 face that refills it.
 */
export function readCounters(block) {
  const entries = entriesOf(block, ['traits', 'actions', 'bonusActions', 'reactions', 'legendary']);
  const counters = [...readLegendary(block), ...entries.flatMap(readLimit), ...entries.flatMap(readSpells)];
  return withUniqueNames(KINDS.flatMap((kind) => counters.filter((counter) => counter.kind === kind)));
}
