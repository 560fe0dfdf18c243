import { itemFinding } from '../records/item';
import { SCHOOLS, spellFinding } from '../records/spell';
import { plainToMarkdown } from '../records/wording';
import { joined, lookUp } from '../values';
import { fieldsOf } from './xml';

// A compendium gives schools and types as letters, and a campaign as their place in these lists.
const SCHOOL_CODES = ['A', 'C', 'D', 'EN', 'EV', 'I', 'N', 'T'];
const TYPE_CODES = ['G', 'LA', 'MA', 'HA', 'S', 'M', 'R', 'A', 'RD', 'ST', 'WD', 'RG', 'P', 'SC', 'W', '$'];

/** Older files have no `detail`, and give these a line each in the text. */
const DETAIL_LINE = /^[ \t]*(?:rarity: .{1,40}|requires attunement.{0,200})$/gim;

const isYes = (value) => /^(?:yes|true|1)$/i.test(value);

export function readSpell(element) {
  const fields = fieldsOf(element);
  const { school = '', v, s, m, materials } = fields;
  const material = materials ? `M (${materials})` : 'M';
  return spellFinding({
    name: fields.name ?? '',
    // The level of a cantrip may be left out.
    level: fields.level ?? 0,
    school: SCHOOLS[Number(school) ? school - 1 : SCHOOL_CODES.indexOf(school.toUpperCase())] ?? school,
    castingTime: fields.time ?? '',
    range: fields.range ?? '',
    components: fields.components ?? joined([isYes(v) && 'V', isYes(s) && 'S', isYes(m) && material], ', '),
    duration: fields.duration ?? '',
    ritual: isYes(fields.ritual),
    classes: (fields.classes ?? fields.sclass ?? '').split(/[,\n]/),
    description: plainToMarkdown(fields.text ?? ''),
  });
}

export function readItem(element) {
  const { name = '', type = '', detail, magic, text = '' } = fieldsOf(element);
  return itemFinding({
    name,
    typeCode: lookUp(TYPE_CODES, Number(type)) ?? type,
    detail: detail ?? text.match(DETAIL_LINE)?.join('\n') ?? '',
    magic: isYes(magic) || (!magic && type === 'W'),
    description: plainToMarkdown(text),
  });
}
