import { WEAPON_TYPES, typesIn } from '../actions/words';
import terms from '../terms.json';
import { CONDITIONS } from '../reference/conditionText';

export const DAMAGE_TYPES = terms.damageTypes;

const FIELDS = { immune: 'immunities', resistant: 'resistances', vulnerable: 'vulnerabilities' };
const FILLER = ['and', 'damage'];
const OPENS_A_CONDITION =
  /\b(?:from|while|when|if|with|without|except|unless|only|in|against|by|that|but)\b|\(/;
const NONMAGICAL = /\bnon[- ]?magic(?:al)?\b/;

const wordsOf = (text) => text.match(/[a-z]+/g) ?? [];
const isWeaponType = (type) => WEAPON_TYPES.includes(type);

/** The types that a condition covers when it names none: "damage from nonmagical weapons". */
function impliedTypes(list, condition) {
  if (/\ball\b/.test(list) || /\bspells\b/.test(condition)) {
    const excepted = /^(?:except|but)\b/.test(condition) ? typesIn(condition) : [];
    return DAMAGE_TYPES.filter((type) => !excepted.includes(type));
  }
  return /\b(?:weapons?|attacks?)\b/.test(condition) ? WEAPON_TYPES : [];
}

/** A clause with no condition. An item with words that we don't know is offered in those words. */
function readList(list) {
  if (/^all(?: damage)?$/.test(list)) return DAMAGE_TYPES.map((type) => ({ type, when: null }));
  return list.split(',').flatMap((item) => {
    const plain = wordsOf(item).every((word) => DAMAGE_TYPES.includes(word) || FILLER.includes(word));
    return typesIn(item).map((type) => ({ type, when: plain ? null : item.trim() }));
  });
}

function readClause(clause) {
  const opening = OPENS_A_CONDITION.exec(clause);
  const list = clause.slice(0, opening?.index).trim();
  const condition = opening ? clause.slice(opening.index) : '';
  if (/\b(?:either|or|one of)\b/.test(list)) return typesIn(list).map((type) => ({ type, when: clause }));
  const nonmagical = NONMAGICAL.test(list);
  if (!condition && !nonmagical) return readList(list);

  const aside = condition.replace(/^\((.*)\)$/, '$1');
  const when = nonmagical ? `from nonmagical attacks ${condition}`.trim() : aside;
  const named = typesIn(list);
  if (named.length === 0) return impliedTypes(list, when).map((type) => ({ type, when }));

  // "fire, bludgeoning and slashing from nonmagical attacks" has a comma where a semicolon is meant.
  const weaponsOnly = named.some(isWeaponType) && /\b(?:weapons?|attacks?)\b/.test(when);
  return named.map((type) => ({ type, when: weaponsOnly && !isWeaponType(type) ? null : when }));
}

/**
 * A block's immunities, resistances and vulnerabilities, one row for each effect and type. `when` is
 * null if the row always applies, and otherwise holds the block's own words for when it does.
 */
export function readDefences(block) {
  return Object.entries(FIELDS).flatMap(([effect, field]) => {
    const clauses = (block[field] ?? '').toLowerCase().split(/[;\n]|(?<=\)),/);
    const rows = clauses.flatMap((clause) => readClause(clause.trim().replace(/\.$/, '')));
    return [...new Set(rows.map((row) => row.type))].map((type) => {
      const whens = new Set(rows.filter((row) => row.type === type).map((row) => row.when));
      return { effect, type, when: whens.has(null) ? null : [...whens].join(' or ') };
    });
  });
}

export function readConditionImmunities(block) {
  const text = (block.conditionImmunities ?? '').toLowerCase();
  const words = wordsOf(text.replace('exhausted', 'exhaustion').replace('paralysed', 'paralyzed'));
  return CONDITIONS.filter((name) => words.includes(name.toLowerCase()));
}
