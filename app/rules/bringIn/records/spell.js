import { capitalised } from '../../text';
import { found, skipped } from '../findings';
import { asInteger, asText, paragraphs, quoted } from '../values';
import { markedEdition, withoutEditionMark } from './wording';

export const SCHOOLS = [
  'Abjuration',
  'Conjuration',
  'Divination',
  'Enchantment',
  'Evocation',
  'Illusion',
  'Necromancy',
  'Transmutation',
];

const HIGHER_LEVEL =
  /^[*_]*(?:at higher levels?|using a higher-level spell slot|cantrip upgrade)[*_.:]+\s*(.+)\n*/im;

function readLevel(given, doubts) {
  const level = /^cantrip/i.test(given) ? 0 : asInteger(given);
  if (level !== null && level >= 0 && level <= 9) return level;
  const outcome = level > 9 ? 'it is set to 9' : 'it is set as a cantrip';
  doubts.push(given ? `Level reads ${quoted(given)}, so ${outcome}.` : `No level is given, so ${outcome}.`);
  return level > 9 ? 9 : 0;
}

/** The finding for a spell. Concentration and the higher-level text are also looked for where books print them. */
export function spellFinding(spell) {
  const name = withoutEditionMark(spell.name);
  if (!spell.description) return skipped(name, 'The file has no text for this spell.');
  const doubts = [...(spell.doubts ?? [])];
  const higher = spell.higherLevel ? null : HIGHER_LEVEL.exec(spell.description);
  const fields = {
    name,
    edition: markedEdition(spell.name),
    level: readLevel(asText(spell.level), doubts),
    school: capitalised(spell.school),
    castingTime: spell.castingTime,
    range: spell.range,
    components: spell.components,
    duration: capitalised(spell.duration),
    concentration: Boolean(spell.concentration) || /concentration/i.test(spell.duration),
    ritual: spell.ritual,
    classes: [...new Set(spell.classes.map((each) => withoutEditionMark(each).trim()).filter(Boolean))],
    description: paragraphs(
      higher ? spell.description.replace(HIGHER_LEVEL, '').trim() : spell.description,
      doubts.length > 0 && `To check: ${doubts.join(' ')}`,
    ),
    higherLevel: higher?.[1] ?? spell.higherLevel ?? '',
  };
  return found('spells', fields, doubts);
}
