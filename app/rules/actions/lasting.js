// Sentences that say more about an effect already read: what goes with it, how long it lasts, the save that ends it.
import { capitalised } from '../text';
import { findDuration, findTiming } from './durations';
import { readOutcomes } from './outcomes';
import { findSave } from './saveWords';
import { ABILITY, CONDITION, STATE, VICTIM, abilitiesIn, pattern } from './words';

const NAMED = `(${CONDITION}|${STATE})`;
const NOUNS = { grapple: 'grappled', poison: 'poisoned', curse: 'cursed' };
const LINKS = [
  /^until (?:this|the) (grapple|poison|curse) ends,? /,
  pattern`^while (?:(?:it|(?:the|a) ${VICTIM}) (?:is|has the) )?${NAMED}(?: condition)?(?:(?: in)? this way| by [^,]*(?=,))?,? (?=it|the|a )`,
  pattern`^(?:an?|the|each) ${NAMED} ${VICTIM} `,
  pattern`^(?:an?|the|each) ${VICTIM} ${NAMED}(?:(?: in)? this way| by it) `,
];
const LINK_LAST = /^(the target is \w+) (while (?:it is )?\w+ in this way)$/;
const LASTS = /^(?:this|these|the) (?:effects?|conditions?) lasts? /;

const REPEATS = pattern`\brepeats? (?:the|this|its|that) (${ABILITY} )?save\b`;
const JOINS_A_REPEAT =
  /(?:,? and|, at which point|, when|;) (?:it |the target )?(?:can |must )?(?=repeats? )/;
const TYPED_REPEAT = /[,;]? \(?save ends\)?$/;
const ON_DAMAGE = pattern`\b(?:each time|whenever|when|if) (?:it|(?:the|an?) (?:\w+ )?${VICTIM})
  \s(?:takes (?:any )?damage|is damaged|suffers any harm)(?:$|,| or | and before )`;
const WORSENS = /(?:, |\b(?:and|or) )(becoming (?:(?! on a )[\w ])+) on a failure\b/;
const REPEATER = pattern`\b(?:an?|the) ${NAMED} ${VICTIM}`;
const ENDS_ON_SUCCESS = /\bending\b|\bto end\b|\bsucce[^.]*\bends\b/;
const REPEAT_WORDS = pattern`^(?:,? ?(?:(?:an?|the|each) (?:\w+ )?${VICTIM}|it|can|must|may|then|if it is still \w+|
  repeats? \w+ save|makes? (?:an?|another) (?:dc \d+ )?\w+ save|ending (?:the|both|these|this) (?:\w+ )?(?:effect|condition|spell)s?|
  on (?:itself|it)|early|(?:on|with) a success(?:ful save|ful one)?)\b)*$`;

export const isLasting = (step) => step.kind === 'effect' && !['Prone', 'Exhaustion'].includes(step.name);

export function findEffect(effects, word) {
  const name = capitalised(NOUNS[word] ?? word);
  return effects.findLast((effect) => effect.name === name || effect.conditions.includes(name));
}

/** Whether `step` only adds conditions or ongoing damage to `effect`, which then has them. `isLinked`, they hang on its own. */
export function joinEffect(effect, step, isLinked) {
  if (!isLasting(step) || (step.ongoing && effect.ongoing)) return false;
  if (isLinked && effect.conditions.length === 1 && effect.conditions[0] === effect.name)
    effect.rules = { ...effect.rules, hangsOn: effect.name };
  effect.conditions = [...new Set([...effect.conditions, ...step.conditions])];
  if (step.ongoing) effect.ongoing = step.ongoing;
  if (step.escapeDc) effect.escapeDc = step.escapeDc;
  return true;
}

/** "At the start of each of its turns, X" as "X at the start of each of its turns". */
function timingLast(text) {
  const words = text.startsWith('at the') && findTiming(text)?.words;
  return words && text.endsWith(' damage')
    ? `${text.slice(words.length).replace(/^,? /, '')} ${words}`
    : text;
}

/**
 * Reads "Until this grapple ends, the target is restrained" and its like into one of `effects`. Says whether all
 * of it was read, or gives undefined if the sentence is of another kind.
 */
export function readLink(plain, effects, context) {
  const lasts = LASTS.exec(plain);
  if (lasts) {
    const effect = effects.findLast(isLasting);
    const found = findDuration(plain.replace(/lasts? (?=\d)/, 'for '), context.spellDuration);
    if (!effect || !found || effect.duration) return false;
    effect.duration = found.duration;
    return plain === lasts[0] + found.words;
  }
  const text = timingLast(plain.replace(LINK_LAST, '$2, $1'));
  let link = null;
  for (const words of LINKS) link ??= words.exec(text);
  if (!link) return undefined;
  const effect = findEffect(effects, link[1]);
  if (!effect) return false;
  const { steps, whole } = readOutcomes(timingLast(text.slice(link[0].length)), context);
  const joined = steps.filter((step) => !step.when && !step.duration && joinEffect(effect, step, true));
  return whole && joined.length === steps.length;
}

/**
 * A save that ends an effect, as `{ head, named, save, whole }`, or null. `head` is any outcome that the sentence
 * gives first, and `named` the condition that it says the save is for. `save` is null where no turn brings it up.
 * `following` is the plain text after the sentence.
 */
export function findRepeat(plain, following) {
  const typed = TYPED_REPEAT.exec(plain);
  if (typed) return { head: plain.slice(0, typed.index), save: { edge: 'end', once: false }, whole: true };
  const repeats = REPEATS.test(plain);
  const joint = repeats && !plain.startsWith('at the') ? JOINS_A_REPEAT.exec(plain) : null;
  const head = plain.slice(0, joint?.index ?? 0);
  const clause = joint ? plain.slice(joint.index + joint[0].length) : plain;
  const found =
    findTiming(clause) ??
    (joint && /which point|when/.test(joint[0]) && findTiming(head.replace('until the', 'at the')));
  const onDamage = ON_DAMAGE.test(plain);
  const named = !repeats && (found || onDamage) && findSave(plain);
  if (!repeats && !(named?.asked && ENDS_ON_SUCCESS.test(`${plain}. ${following.split(REPEATS)[0]}`)))
    return null;

  const isCounted = /\bthree (?:times|of)/.test(plain + following);
  const isTimed = found?.timing?.of === 'target' && !/^(?:if|when|after)\b/.test(clause);
  const isPlain = !isCounted && (isTimed || onDamage);
  const timing = isTimed ? found.timing : { edge: null, once: false };
  const ability = REPEATS.exec(plain)?.[1];
  const own = named
    ? { abilities: named.abilities, ...(named.dc && { dc: named.dc }) }
    : ability && { abilities: abilitiesIn(ability) };
  return {
    head,
    named: REPEATER.exec(clause)?.[1],
    save: isPlain
      ? { edge: timing.edge, once: timing.once, ...(onDamage && { onDamage: 'normal' }), ...own }
      : null,
    failure:
      /^,? or (.*)/.exec(named ? named.tail.replace(` ${found?.words}`, '') : '')?.[1] ??
      WORSENS.exec(clause)?.[1],
    whole:
      isPlain &&
      isTimed &&
      REPEAT_WORDS.test(clause.replace(found.words, '').replace(/ +/g, ' ').replace(' ,', ',').trim()),
  };
}
