import { ABILITIES } from '../../abilities';
import { abilityModifier } from '../../statblock/rollable';
import { capitalised, signed } from '../../text';
import { characterFinding } from '../records/character';
import { monsterFinding } from '../records/monster';
import { rechargeText, withLimit } from '../records/sections';
import { bonusText, readKindLine } from '../records/wording';
import { asInteger, asList, asObject, asText, commaList, joined, paragraphs } from '../values';

const SECTIONS = {
  traits: 'Traits',
  actions: 'Actions',
  bonusActions: 'BonusActions',
  reactions: 'Reactions',
  legendary: 'LegendaryActions',
  mythic: 'MythicActions',
};
/** The notes of a new stat block, until someone changes them. */
const BLANK_HIT_DICE = '(1d1+0)';

const unbracketed = (text) => text.replace(/^\(([^()]*)\)$/, '$1');

function noted(figure) {
  const { Value, Notes } = asObject(figure);
  const note = asText(Notes) === BLANK_HIT_DICE ? '' : unbracketed(asText(Notes));
  return joined([asText(Value), note && `(${note})`], ' ');
}

function usageText(usage) {
  const text = unbracketed(asText(usage));
  const face = /^(?:recharge )?([2-5])[-–]6$|^recharge (6)$/i.exec(text);
  if (face) return rechargeText(Number(face[1] ?? face[2]));
  return text.replace(/^(\d+) ?(?:\/|per) ?day$/i, '$1/Day');
}

function readEntry(entry) {
  const { Name, Content, Usage } = asObject(entry);
  // Improved Initiative shows an entry as Markdown, and a card shows it as plain text.
  const text = asText(Content).replace(/(\*{1,3}|\b_)([^*_\n]{1,200})\1/g, '$2');
  return { name: withLimit(asText(Name), usageText(Usage)), text };
}

const bonuses = (list) =>
  commaList(asList(list).map((each) => bonusText(asText(asObject(each).Name), asObject(each).Modifier)));

/** A defence with its own commas or condition is a clause of its own. */
function defences(list) {
  const parts = asList(list).map(asText);
  return joined(parts, parts.some((part) => part.includes(',')) ? '; ' : ', ');
}

const dexterityBonus = (block) => abilityModifier(asInteger(asObject(block.Abilities).Dex) ?? 10);

/** Whether `InitiativeModifier` looks like the whole bonus, which some converters wrongly store there. */
export const repeatsDexterity = (block) =>
  dexterityBonus(block) !== 0 && asInteger(block.InitiativeModifier) === dexterityBonus(block);

/** `{ initBonus, doubts }`. Improved Initiative adds `InitiativeModifier` to the Dexterity modifier. */
function initiativeOf(block, fromConverter) {
  const own = dexterityBonus(block);
  if (!repeatsDexterity(block)) return { initBonus: own + (asInteger(block.InitiativeModifier) ?? 0) };
  if (fromConverter) return { initBonus: own };
  const doubt = `Initiative is ${signed(own * 2)}, as in Improved Initiative, but may be meant as ${signed(own)}.`;
  return { initBonus: own * 2, doubts: [doubt] };
}

export function readMonster(block, { notes, fromConverter }) {
  const scores = asObject(block.Abilities);
  const source = asText(block.Source);
  return monsterFinding({
    ...readKindLine(asText(block.Type)),
    name: block.Name,
    ac: noted(block.AC),
    hp: noted(block.HP),
    speed: commaList(block.Speed),
    abilities: Object.fromEntries(ABILITIES.map((key) => [key, scores[capitalised(key)]])),
    ...initiativeOf(block, fromConverter),
    saves: bonuses(block.Saves),
    skills: bonuses(block.Skills),
    senses: commaList(block.Senses),
    languages: commaList(block.Languages),
    resistances: defences(block.DamageResistances),
    immunities: defences(block.DamageImmunities),
    vulnerabilities: defences(block.DamageVulnerabilities),
    conditionImmunities: commaList(block.ConditionImmunities),
    cr: block.Challenge,
    sections: Object.fromEntries(
      Object.entries(SECTIONS).map(([section, key]) => [section, asList(block[key]).map(readEntry)]),
    ),
    description: paragraphs(asText(block.Description), notes, source && `Source: ${source}`),
  });
}

/** A character's `Challenge` holds its levels, as in "Rogue 3, Bard 2". */
export const readPlayer = (block, { currentHp, notes }) =>
  characterFinding({
    name: asText(block.Name),
    ac: asObject(block.AC).Value,
    maxHp: asObject(block.HP).Value,
    currentHp,
    ...initiativeOf(block),
    level: (asText(block.Challenge).match(/\d+/g) ?? []).reduce((sum, level) => sum + Number(level), 0),
    perception: /passive perception:? (\d+)/i.exec(commaList(block.Senses))?.[1],
    notes: paragraphs(asText(block.Description), notes),
  });
