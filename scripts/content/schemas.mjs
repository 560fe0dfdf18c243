import * as v from 'valibot';
import { HABITATS } from './habitats.mjs';
import { SOURCES } from './sources.mjs';
import {
  ABILITIES,
  CLASSES,
  CR_BANDS,
  ITEM_TYPES,
  MONSTER_TYPES,
  RARITIES,
  SCHOOLS,
  SECTIONS,
  SIZES,
} from './vocabulary.mjs';

const between = (min, max) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
const matching = (pattern) => v.pipe(v.string(), v.regex(pattern));
const filled = v.pipe(v.string(), v.nonEmpty());
const each = (keys, schema) => Object.fromEntries(keys.map((key) => [key, schema]));

const id = matching(/^[a-z\d-]+:[a-z\d]+(-[a-z\d]+)*$/);
const bonuses = matching(/^([A-Z][A-Za-z ]+ [+-]\d{1,2}(, |$))*$/);
const alignment = matching(/^$|^(unaligned|any |(lawful|chaotic|neutral)\b)/);
const entry = v.strictObject({ name: v.pipe(filled, v.maxLength(90)), text: filled });

const identity = {
  id,
  name: filled,
  edition: v.picklist(['2014', '2024']),
  source: v.picklist(SOURCES.map(({ key }) => key)),
  counterpartId: v.nullable(id),
};

export const MonsterSchema = v.strictObject({
  ...identity,
  cr: v.picklist(CR_BANDS.map(({ cr }) => cr)),
  xp: v.number(),
  strongerInLair: v.boolean(),
  size: v.picklist(SIZES),
  type: v.picklist(MONSTER_TYPES),
  alignment,
  habitats: v.array(v.picklist(HABITATS)),
  ac: between(5, 30),
  hp: between(1, 9999),
  hpDice: matching(/^\d+d(4|6|8|10|12|20)( [+-] \d+)?$/),
  initBonus: between(-10, 20),
  speed: matching(/^\d+ ft\.[^?]*$/),
  abilities: v.strictObject(each(Object.keys(ABILITIES), between(1, 30))),
  saves: bonuses,
  skills: bonuses,
  senses: matching(/passive Perception \d+/),
  ...each(['subtype', 'acNote', 'languages', 'gear', 'legendaryIntro'], v.string()),
  ...each(['resistances', 'immunities', 'vulnerabilities', 'conditionImmunities'], v.string()),
  legendaryUses: between(0, 5),
  sections: v.strictObject(each(SECTIONS, v.array(entry))),
});

export const ItemSchema = v.strictObject({
  ...identity,
  type: v.picklist(ITEM_TYPES),
  typeNote: v.string(),
  rarity: v.picklist(RARITIES),
  attunement: v.boolean(),
  attunementNote: v.string(),
  description: filled,
});

export const SpellSchema = v.strictObject({
  ...identity,
  level: between(0, 9),
  school: v.picklist(SCHOOLS),
  castingTime: matching(/^((1 )?(action|bonus action|reaction)|\d+ (minute|hour)s?)\b/i),
  range: matching(/^(Self( \(\d+-[a-z -]+\))?|Touch|Sight|Special|Unlimited|\d+ (feet|miles?))$/),
  components: matching(/^([VS](, |$))*(M \(.+\))?$/),
  duration: matching(
    /^(Instantaneous|Special|Until dispelled( or triggered)?|(Concentration, up to )?\d+ (round|minute|hour|day)s?)$/,
  ),
  concentration: v.boolean(),
  ritual: v.boolean(),
  classes: v.pipe(v.array(v.picklist(CLASSES)), v.nonEmpty()),
  description: filled,
  higherLevel: v.string(),
});
