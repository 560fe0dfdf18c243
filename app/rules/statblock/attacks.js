import { labelFor } from '../actions/damage';
import { readEntryAction } from './blockActions';
import { entriesOf, withUniqueNames } from './entries';

const MAX_LABEL = 28;

const toPart = ({ dice, type }) => ({ dice, type });

function toExtra(label, parts, { replaces = false, doubles = true } = {}) {
  return label?.length <= MAX_LABEL && parts.length === 1
    ? [{ label, ...toPart(parts[0]), replaces, doubles }]
    : [];
}

function extrasOf(step) {
  if (step.kind === 'save') {
    const damage = step.fail.find(({ kind, when }) => kind === 'damage' && !when);
    return toExtra('Failed save', damage?.parts ?? [], { doubles: false });
  }
  if (step.kind !== 'damage') return [];
  if (step.when) return toExtra(labelFor(step.when.text.toLowerCase()), step.parts);
  return step.options.flatMap((option) => toExtra(option.label, option.parts, option));
}

function readAttack(entry) {
  const { name, text, steps } = readEntryAction(entry);
  const [{ kind, toHit, hit } = {}] = steps;
  if (kind !== 'attack' || toHit === null) return [];
  const damage = hit
    .filter((step) => step.kind === 'damage' && !step.when)
    .flatMap(({ parts }) => parts.map(toPart));
  return [{ name, toHit, damage, extras: hit.flatMap(extrasOf), text }];
}

/**
 * The attacks' dice alone, as a combatant stores them: {name, toHit, damage, extras, text}; names are unique.
 * `damage` is [{dice, type}]: what every hit deals. `extras` is [{label, dice, type, replaces, doubles}]:
 * what only some hits deal. An extra either `replaces` the first part of `damage` or is added to it, and
 * `doubles` is false where a critical hit leaves its dice alone, as with damage behind a saving throw.
 */
export function readAttacks(block) {
  const entries = entriesOf(block, ['actions', 'bonusActions', 'reactions', 'legendary']);
  return withUniqueNames(entries.flatMap(readAttack));
}
