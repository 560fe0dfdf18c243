import { capitalised, dotted, signed } from '../../text';
import { CONCENTRATING, effectsGiving, EXHAUSTION, exhaustionOf } from '../conditions';
import { isGrapple, isSwallowing } from '../effects';
import { findIn } from '../fight';
import { isStillToAct } from '../order/playOrder';

export const effectName = ({ name, conditions }) => name || conditions.join(' and ');

/** "DC 14 Wis save", with whichever of the two is known. */
const saveName = ({ ability, dc }) =>
  [dc && `DC ${dc}`, ability && capitalised(ability), 'save'].filter(Boolean).join(' ');

const whenSaved = ({ at = 'end', once, onDamage }) =>
  [at !== 'never' && `at the ${at} of ${once ? 'its next' : 'each'} turn`, onDamage && 'on taking damage']
    .filter(Boolean)
    .join(' or ');

/** "DC 12 Con save against Restrained, or be Petrified". */
export function saveQuestion(effect) {
  const { hurts, onDamage, worsens } = effect.save;
  const asked = `${saveName(effect.save)} against ${effectName(effect)}`;
  if (hurts) return `${asked}, for the damage${onDamage === 'advantage' ? ', with advantage' : ''}`;
  return worsens ? `${asked}, or be ${worsens.conditions.join(' and ')}` : asked;
}

const roundsLeft = (fight, { round, anchorId }) =>
  Math.max(1, round - fight.encounter.round + (isStillToAct(fight, anchorId) ? 1 : 0));

/** More rounds than anyone counts one by one. */
const MANY_ROUNDS = 100;

/** A number of rounds, or for many, "59 min", "8 h" or "10 days". */
function timeText(rounds) {
  if (rounds <= MANY_ROUNDS) return rounds;
  const minutes = Math.ceil(rounds / 10);
  const hours = Math.round(minutes / 60);
  if (minutes < 60) return `${minutes} min`;
  return hours < 48 ? `${hours} h` : `${Math.round(hours / 24)} days`;
}

/** How long the longest of several effects lasts, in a word. */
function longestOf(fight, effects) {
  const endsOnASave = ({ save }) => save && whenSaved(save);
  if (effects.some((effect) => !effect.timer && !endsOnASave(effect))) return null;
  if (effects.some(endsOnASave)) return 'save';
  const counted = effects.filter(({ timer }) => timer.kind === 'rounds');
  return counted.length
    ? timeText(Math.max(...counted.map(({ timer }) => roundsLeft(fight, timer))))
    : 'turn';
}

/** A condition as its chip reads: "Poisoned · 2", "Exhaustion 3", "Concentrating: Bless". */
export function chipText(fight, combatant, condition) {
  const effects = effectsGiving(combatant, condition);
  const spell = condition === CONCENTRATING && effects[0]?.name;
  const name = condition === EXHAUSTION ? `${condition} ${exhaustionOf(combatant)}` : condition;
  return dotted(spell ? `${name}: ${spell}` : name, effects.length > 0 && longestOf(fight, effects));
}

/** Where an effect came from and what ends it. */
export function describeEffect(fight, effect) {
  const { name, byId, tiedTo, timer, save, span, rules = {} } = effect;
  const source = findIn(fight, byId)?.name;
  const origin = [name, source].filter(Boolean).join(', from ');
  const anchor = findIn(fight, timer?.anchorId)?.name ?? 'a combatant';
  const round = Math.max(timer?.round, fight.encounter.round);
  const left = timer && roundsLeft(fight, timer);
  const endings = [
    timer &&
      (left > MANY_ROUNDS
        ? `Ends in about ${timeText(left)}.`
        : `Ends at the ${timer.edge} of the turn of ${anchor}, in round ${round}.`),
    !timer && span === 'hours' && 'Lasts some hours, and no longer than a long rest.',
    save && whenSaved(save) && `A ${saveName(save)} ${whenSaved(save)} ends it.`,
    save?.worsens && `A failure leaves it ${save.worsens.conditions.join(' and ')}.`,
    tiedTo && `Ends when ${source} stops concentrating.`,
    isGrapple(effect) && `Ends on an escape, or when ${source} is incapacitated.`,
    isSwallowing(effect) && `Ends when ${source} dies.`,
    rules.onDamage && (rules.onDamage === 'ends' ? 'Damage ends it.' : 'Damage wakes its bearer.'),
    rules.endsOnAttack && `Attacking ${rules.endsOnSpell ? 'or casting a spell ' : ''}ends it.`,
  ].filter(Boolean);
  const opening = origin && (name ? `${origin}.` : `From ${origin}.`);
  const does = [
    rules.acChange && `${signed(rules.acChange)} AC.`,
    rules.baseAc && `Base AC ${rules.baseAc}.`,
    rules.leastAc && `AC is at least ${rules.leastAc}.`,
    rules.stopsHealing && 'Its bearer can’t regain HP.',
  ];
  return [opening, ...does, ...(endings.length ? endings : ['Lasts until removed.'])]
    .filter(Boolean)
    .join(' ');
}
