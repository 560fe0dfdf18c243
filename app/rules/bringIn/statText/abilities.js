import { ABILITIES } from '../../abilities';
import { abilityModifier } from '../../statblock/rollable';
import terms from '../../terms.json';
import { bonusText } from '../records/wording';
import { asInteger } from '../values';

/** A scan can space the letters out: "C O N". */
const LABEL = [...Object.values(terms.abilities), ...ABILITIES.map((key) => [...key].join(' ?'))].join('|');
const FILLER = 'mod(?:ifier)?|save|score|stat|ability(?: scores?)?';
const TOKEN = `\\b(${LABEL})(?![a-z])|\\(\\s?[+−–—-]?\\s?\\d{1,2}\\s?\\)|([+−–-] ?)?(\\d{1,2})(?![\\da-z])|\\b(?:${FILLER})\\b`;
const TOKENS = new RegExp(TOKEN, 'gi');
const TABLE = new RegExp(`\\b(?=${LABEL}|${FILLER})(?:(?:${TOKEN})[\\s|:,]{0,9}){2,120}`, 'gi');

/** Each score goes to the first label that has none yet, which suits every layout of the table. */
function readTable(table) {
  const rows = [];
  const extras = [];
  let scored = 0;
  for (const [token, label, sign, digits] of table.matchAll(TOKENS)) {
    if (label) rows.push({ key: label.replaceAll(' ', '').slice(0, 3).toLowerCase(), after: [] });
    else if (digits && !sign && scored < rows.length) rows[scored++].score = Number(digits);
    else if (token[0] === '(' && scored > 0) rows[scored - 1].after[0] = asInteger(token.slice(1));
    else if (digits && scored > 0) {
      rows[scored - 1].after.push(asInteger(token));
      extras.push(asInteger(token));
    }
  }
  // A table with a column for each ability ends in a row of modifiers and a row of saves.
  const inRows = rows.length > 2 && rows.at(-1).after.length >= rows.length;
  return rows.slice(0, scored).map(({ key, score, after }, at) => {
    const [modifier, save] = inRows ? [extras[at], extras[rows.length + at]] : after;
    return { key, score, modifier, save };
  });
}

/** Takes the ability table out of a block's top: `{ abilities, saves, doubts, rest }`. */
export function takeAbilities(text) {
  const rows = {};
  const rest = text.replace(TABLE, (table) => {
    const fresh = readTable(table).filter(({ key }) => !rows[key]);
    for (const row of fresh) rows[row.key] = row;
    return fresh.length > 0 || /^mod\b[^\d]*$/i.test(table) ? '\n\n' : table;
  });
  const given = ABILITIES.map((key) => rows[key]).filter(Boolean);
  return {
    abilities: Object.fromEntries(given.map(({ key, score }) => [key, score])),
    saves: given
      .filter(({ score, save }) => save !== undefined && save !== abilityModifier(score))
      .map(({ key, save }) => bonusText(key, save))
      .join(', '),
    doubts: given
      .filter(({ score, modifier }) => Math.abs(modifier - abilityModifier(score)) > 1)
      .map(
        ({ key, score }) => `${key.toUpperCase()} reads ${score}, which does not fit the modifier beside it.`,
      ),
    rest,
  };
}
