import { ABILITIES } from '../../abilities';
import { averageOf, formatDice, parseDice } from '../../dice';
import { LIMITS } from '../../limits';
import { abilityModifier } from '../../statblock/rollable';
import { found } from '../findings';
import { asInteger, asText, joined, paragraphs, quoted } from '../values';
import { noteAfterFigure, readFigure, readRating } from './figures';
import { readHabitats } from './habitats';
import { arrangeSections } from './sections';
import {
  markedEdition,
  plainToMarkdown,
  shortAbilityNames,
  signedBonuses,
  sizeName,
  withoutEditionMark,
} from './wording';

/** What a block with no name is called until the user names it in the preview. */
export const UNNAMED = 'Unnamed monster';

const AC = { min: 1, max: 40, fallback: 10 };
const HP = { min: 1, max: LIMITS.hitPoints, fallback: 0 };
const SCORE = { min: 1, max: 30, fallback: 10 };
const INITIATIVE = { min: -10, max: 20, fallback: null };

function line(value) {
  const text = asText(value);
  if (!text || /^(?:none|n\/a|[—–-]+)$/i.test(text)) return '';
  return text.replace(/\s+/g, ' ');
}

function readAbilities(given, doubts) {
  const none = ABILITIES.every((key) => !asText(given[key]));
  if (none) doubts.push('No ability scores are given, so each is set to 10.');
  const abilities = {};
  for (const key of ABILITIES) {
    abilities[key] = none ? SCORE.fallback : readFigure(key.toUpperCase(), given[key], SCORE, doubts);
  }
  return abilities;
}

/** "4d8+4" as `{ text: '4d8 + 4', average: 22 }`, or null. */
export function readHitDice(text) {
  const dice = parseDice(text.replace(/^\(|\)$/g, ''));
  if (!dice?.count) return null;
  return { text: formatDice(dice).replace(/[+-]/g, ' $& '), average: Math.max(1, averageOf(dice)) };
}

/** "4d8 + 4 (22)" as "22 (4d8 + 4)", and "1.200" or "1 200" as "1200". */
const inUsualForm = (hp) =>
  hp
    .replace(/^(\d+d\d[^()]{0,12}?) ?\((\d+)\)$/i, '$2 ($1)')
    .replace(/^(\d)[. ](?=\d{3}\b)/, '$1')
    .replace(/[,;]$/, '');

function readHitPoints(given, doubts, unread) {
  const text = inUsualForm(given);
  const onlyDice = readHitDice(text);
  if (onlyDice) doubts.push(`HP is given only as dice, so it is set to their average, ${onlyDice.average}.`);
  const hp = readFigure('HP', onlyDice?.average ?? text, HP, doubts);
  const note = noteAfterFigure(text);
  const dice = onlyDice ?? readHitDice(note);
  if (note && !dice) unread.push(`Hit Points: ${given}`);
  // Such as "5 + five times your level", of which the first number is only a part.
  if (hp && !onlyDice && !/^[\d,]+(?: ?\(|$)/.test(text))
    doubts.push(`HP reads ${quoted(given)}, so it is set to ${hp}.`);
  return { hp, hpDice: dice?.text ?? '' };
}

function readChallenge(given, doubts) {
  const rating = readRating(given);
  if (rating) return rating;
  doubts.push(
    given ? `CR reads ${quoted(given)}, so it is left blank.` : 'No CR is given, so it gives no XP.',
  );
  return null;
}

function editionByWording(actions) {
  if (actions.some(({ text }) => text.includes('Attack Roll:') || text.includes('Saving Throw:')))
    return '2024';
  return actions.some(({ text }) => text.includes(' Attack:')) ? '2014' : null;
}

/** Tags stay out of the type, which lists filter by: "undead (vampire, wizard)". */
function readType(given) {
  const [, type = given, subtype = ''] =
    /^([^()]+?) ?\(([^()]+)\)$/.exec(given.slice(0, LIMITS.line + 1)) ?? [];
  return { type, subtype };
}

function sensesOf({ senses, passive }) {
  const listed = line(senses);
  const score = /passive/i.test(listed) ? null : asInteger(passive);
  return joined([listed, score && `passive Perception ${score}`], ', ');
}

/**
 * The finding for a boss card. `block` holds a stat block's lines as they are printed, such as
 * `ac: '15 (hide)'` and `cr: '1/4 (50 XP)'`, under the card's keys, with `sections` of `{ name, text }`,
 * a Markdown `description`, the lines that the reader left `unread`, and its own `doubts`.
 */
export function monsterFinding(block) {
  const doubts = [...(block.doubts ?? [])];
  const unread = [...(block.unread ?? [])];
  const givenName = line(block.name);
  const name = withoutEditionMark(givenName);
  const { fields, remarks } = arrangeSections(block.sections);
  const [ac, initiative, habitat, cr] = [block.ac, block.initBonus, block.habitats, block.cr].map(line);

  const card = Object.assign(fields, readHitPoints(line(block.hp), doubts, unread), {
    name: name || UNNAMED,
    size: sizeName(line(block.size)),
    ...readType(line(block.type).toLowerCase()),
    alignment: line(block.alignment).toLowerCase(),
    ac: readFigure('AC', ac, AC, doubts),
    acNote: noteAfterFigure(ac),
    speed: line(block.speed)
      .toLowerCase()
      .replace(/^walk /, ''),
    abilities: readAbilities(block.abilities, doubts),
    initBonus: initiative ? readFigure('Initiative', initiative, INITIATIVE, doubts) : null,
    saves: shortAbilityNames(signedBonuses(line(block.saves))),
    skills: signedBonuses(line(block.skills)),
    senses: sensesOf(block),
    languages: line(block.languages),
    resistances: line(block.resistances).toLowerCase(),
    immunities: line(block.immunities).toLowerCase(),
    vulnerabilities: line(block.vulnerabilities).toLowerCase(),
    conditionImmunities: line(block.conditionImmunities).toLowerCase(),
    habitats: readHabitats(habitat),
    crOverride: readChallenge(cr, doubts),
    editionOverride: markedEdition(givenName) ?? editionByWording(fields.actions),
  });
  // A card's initiative follows its Dexterity unless it really differs.
  if (card.initBonus === abilityModifier(card.abilities.dex)) card.initBonus = null;
  // More than its XP and proficiency, such as another CR in a coven.
  if (card.crOverride && /[a-z]{4}/i.test(cr)) remarks.push(`Challenge: ${cr}`);
  if (habitat && card.habitats.length === 0) remarks.push(`Habitat: ${habitat}`);

  // The doubts stay on the card, since nobody reads the preview of a thousand monsters.
  card.description = paragraphs(
    block.description,
    plainToMarkdown([...remarks, ...unread].join('\n')),
    doubts.length > 0 && `To check: ${doubts.join(' ')}`,
  );
  if (unread.length > 0)
    doubts.push(`${quoted(unread[0])} was not understood, and is kept in the description.`);
  if (!name) doubts.unshift('It has no name.');
  return found('bosses', card, doubts);
}
