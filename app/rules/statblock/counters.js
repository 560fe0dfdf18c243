import { SECTIONS, entriesOf, isHeading, shortName, withUniqueNames } from './entries';
import { readSpellcasting } from './spellcasting';

export const USUAL_LEGENDARY_USES = 3;
const KINDS = ['legendary', 'resistance', 'recharge', 'daily', 'slot'];

const RECHARGE = /\brecharges?:? (?:on (?:a )?)?([1-6])(?!\d|d\d)/i;
const PER_DAY = /\b([1-9]\d?) ?(?:x ?)?(?:\/|per |a |times (?:a|per) ) ?(?:day|(?:short |long )?rest)\b/i;
const AFTER_A_REST = /\brecharges? (?:after|on) [a-z ]*\brest\b/i;
/** A limit typed at the head of the text and not in the name. */
const LEADING_LIMIT = /^[ (]*(?:recharges?\b|\d+ ?\/ ?day\b(?! each|:))[^.):\n]*/i;
const STANDS_APART = /^(?:change shape|shapechange|(?:innate )?spellcasting)/i;
const IN_LAIR = /\b([1-9]\d?)(?: ?\/ ?day)? (?:while )?in (?:its )?lair/i;

const inLair = (max) => max && { lairMax: Number(max) };

function readLimit({ name, text }) {
  const limit = `${name} ${LEADING_LIMIT.exec(text)?.[0] ?? ''}`;
  const uses = PER_DAY.exec(limit)?.[1];
  if (/^\s*legendary resistances?\b/i.test(name)) {
    const max = uses ?? /\(([1-9])\)/.exec(name)?.[1] ?? PER_DAY.exec(text)?.[1];
    return (
      max && { kind: 'resistance', name: 'Resist', max: Number(max), ...inLair(IN_LAIR.exec(name)?.[1]) }
    );
  }
  const face = RECHARGE.exec(limit)?.[1];
  if (face) return { kind: 'recharge', name: shortName(name), max: 1, rechargeOn: Number(face) };
  return (
    (uses || AFTER_A_REST.test(limit)) && { kind: 'daily', name: shortName(name), max: Number(uses ?? 1) }
  );
}

/** A creature with more Legendary Resistance in its lair has one more legendary action there, unless it says otherwise. */
function readLegendary(block, resistsMoreInLair) {
  const hasActions = entriesOf(block, ['legendary', 'mythic']).length > 0;
  const max = hasActions ? (block.legendaryUses ?? USUAL_LEGENDARY_USES) : 0;
  const lairMax = IN_LAIR.exec(block.legendaryIntro ?? '')?.[1] ?? (resistsMoreInLair && max + 1);
  return max > 0 && { kind: 'legendary', name: 'Legendary', max, ...inLair(lairMax) };
}

/**
 * What a creature can run out of. `castings` has the spells of each of its `entries`. Gives `counters`, with unique
 * names, in the order of KINDS and with spells last; and `nameOf(entry or spell)`, which is null if it has none.
 */
export function readLimits(block, entries, castings) {
  const limits = entries.map((entry) => ({ ...readLimit(entry), owner: entry }));
  const spells = castings.flatMap((casting) => casting?.spells ?? []).filter(({ perDay }) => perDay);
  const slots = castings.flatMap((casting) => casting?.slots ?? []);
  const all = [
    readLegendary(
      block,
      limits.some(({ lairMax }) => lairMax),
    ),
    ...limits,
    ...spells.map((spell) => ({ kind: 'daily', name: spell.name, max: spell.perDay, owner: spell })),
    ...slots.map((slot) => ({ kind: 'slot', name: `Level ${slot.level}`, ...slot, owner: slot })),
  ];
  const named = withUniqueNames(KINDS.flatMap((kind) => all.filter((counter) => counter.kind === kind)));
  const names = new Map(named.map(({ owner, name }) => [owner, name]));
  // The entries under a heading, such as a dragon's two breaths, share its limit.
  const listed = new Set();
  entries.forEach((entry, at) => {
    const previous = entries[at - 1];
    const isListed = previous?.section === entry.section && (isHeading(previous) || listed.has(previous));
    if (!isListed || names.has(entry) || STANDS_APART.test(entry.name)) return;
    listed.add(entry);
    names.set(entry, names.get(previous));
  });
  return {
    counters: named.map(({ owner: _owner, ...counter }) => counter),
    nameOf: (owner) => names.get(owner) ?? null,
  };
}

/** The counters that a combatant stores. */
export function readCounters(block) {
  const entries = entriesOf(block, SECTIONS);
  return readLimits(block, entries, readSpellcasting(entries, block)).counters;
}
