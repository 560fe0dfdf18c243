import { capitalised } from '../../text';
import { itemFinding } from '../records/item';
import { SCHOOLS, spellFinding } from '../records/spell';
import { asInteger, asList, asObject, asText, joined, lookUp } from '../values';
import { entriesMarkdown, plainText } from './entries';

/** E is enchantment and V evocation. A file can define more in its `_meta`. */
const SCHOOL_CODES = ['A', 'C', 'D', 'E', 'V', 'I', 'N', 'T'];
const DURATIONS = { instant: 'Instantaneous', permanent: 'Until dispelled' };

const amount = (number, unit) =>
  joined([asText(number), `${unit}${asInteger(number) > 1 && !/(?:s|feet)$/.test(unit) ? 's' : ''}`], ' ');

function timeText(time) {
  const { number, unit, condition } = asObject(time);
  const length = amount(number, unit === 'bonus' ? 'bonus action' : asText(unit));
  return asText(time) || joined([length, plainText(condition)], ', ');
}

function rangeText(range) {
  const shape = asText(asObject(range).type);
  const distance = asObject(asObject(range).distance);
  const unit = asText(distance.type);
  if (!unit) return capitalised(shape || asText(range));
  if (shape === 'point') return capitalised(amount(distance.amount, unit));
  return `Self (${asText(distance.amount)}-${unit.replace('feet', 'foot').replace(/s$/, '')} ${shape})`;
}

function componentsText({ v, s, m }) {
  const material = plainText(asObject(m).text ?? m);
  return joined([v && 'V', s && 'S', m && (material ? `M (${material})` : 'M')], ', ');
}

function durationText({ type, duration, concentration }) {
  const { amount: number, type: unit, upTo } = asObject(duration);
  const length = unit ? `${concentration || upTo ? 'up to ' : ''}${amount(number, asText(unit))}` : '';
  return joined(
    [concentration && 'Concentration', length || lookUp(DURATIONS, asText(type)) || asText(type)],
    ', ',
  );
}

export function readSpell(spell, { meta, doubts }) {
  const code = asText(spell.school);
  const ownSchool = asText(asObject(lookUp(asObject(meta.spellSchools), code)).full);
  // The heading "At Higher Levels" is the card's to write.
  const higherLevel = asList(spell.entriesHigherLevel).map((entry) => asObject(entry).entries ?? entry);
  return spellFinding({
    name: plainText(spell.name),
    level: spell.level,
    school: ownSchool || (SCHOOLS[SCHOOL_CODES.indexOf(code)] ?? code),
    castingTime: asList(spell.time).map(timeText).join(' or '),
    range: rangeText(spell.range),
    components: componentsText(asObject(spell.components)),
    duration: asList(spell.duration).map(asObject).map(durationText).join(' or '),
    ritual: asObject(spell.meta).ritual === true,
    classes: asList(asObject(spell.classes).fromClassList).map((each) => asText(asObject(each).name)),
    description: entriesMarkdown(spell.entries),
    higherLevel: entriesMarkdown(higherLevel),
    doubts,
  });
}

/** A magic variant, such as "+4 Weapon", keeps what an item would have in `inherits`. */
export function readItem(given, { doubts }) {
  const item = { ...given, ...asObject(given.inherits) };
  const rarity = asText(item.rarity);
  return itemFinding({
    name: plainText(given.name),
    typeCode: item.staff ? 'ST' : asText(item.type).split('|')[0],
    detail: joined([rarity, item.reqAttune && `requires attunement ${plainText(item.reqAttune)}`], ', '),
    magic: Boolean(item.wondrous) || /magic/i.test(rarity),
    description: entriesMarkdown([item.entries, item.additionalEntries]),
    doubts,
  });
}
