import { allSteps, readAction, withEffectRules } from '../actions/action';
import { effectOf } from '../actions/clauses';
import { findDuration, readSpan } from '../actions/durations';
import { findSave } from '../actions/saveWords';
import { MAX_TEXT, plainOf, sentencesOf, unmarked } from '../actions/sentences';
import { readTargets } from '../actions/targets';
import { NUMBER, numberOf, pattern, typesIn } from '../actions/words';
import { LIMITS } from '../limits';
import { readHpPool } from './hpPool';
import { scaleSpell } from './scaling';
import { MODIFIER, reworder, withFigures } from './wording';

const MISSILES = pattern`\b(?:create|hurl|launch|fire|shoot) (${NUMBER}) (?:\w+ ){0,2}(?:ray|dart|beam|missile)s\b`;
const FIRST_SENTENCE = /^[^.]*(?:\. (?:choose|until|for the duration)[^.]*)?/;
const AIMS =
  /\b(?:touch|choose|ward|bless|mark|curse|up to \w+)\b[^.]{0,30}\b(?:creature|beast|humanoid)|^an? (?:willing )?creature\b|\bcreature of your choice/;
const RECURS =
  /\b(?:again|(?:later|subsequent) turns|repeat the attack|(?:starts|ends) its turn|enters|moves into|whenever|each of your turns|on any turn|next time|(?:use your|take a magic) action to)\b/;
/** The words before a save that comes up once the spell is cast: an attacker's, or one to throw the spell off. */
const COMES_LATER =
  /\bwho targets the warded\b|\bthe attacker$|^as an action, |^at the start of each of its turns\b/;
const SUMMONS = /\buses the [^.]{1,40} stat block/;
const HAPPENS_AFTERWARDS = /^(?:Later|Mishap)\b/;

/** Damage that a lasting spell deals after it is cast, as when a creature touches a wall or a marked one is hit. */
function readLaterDamage({ steps, unread }, description, source) {
  const sentences = description.length > MAX_TEXT ? [] : sentencesOf(unmarked(description));
  const harmful = sentences.filter(({ plain }) => /\dd\d+[^.]{0,50} damage/.test(plain));
  const later = harmful.slice(allSteps(steps).some(({ parts, ongoing }) => parts || ongoing) ? 1 : 0);
  return later
    .filter(({ text }) => unread.includes(text))
    .map((sentence) => {
      const at = sentences.indexOf(sentence);
      const isResult = !findSave(sentence.plain) && /\bfail/.test(sentence.plain);
      const passage = isResult ? sentences.slice(at - 1, at + 2) : [sentence];
      const text = passage.map((each) => each.text).join(' ');
      const read = readAction('Later', text, { ...source, comesLater: null, isLater: true });
      return { ...read, steps: isResult && read.steps[0]?.kind !== 'save' ? [] : read.steps, unread: [text] };
    })
    .filter((choice) => allSteps(choice.steps).some(({ parts }) => parts?.length > 0))
    .map((choice, at) => ({ ...choice, name: at ? `Later ${at + 1}` : 'Later' }));
}

/** A lasting spell that puts no condition on its targets is still tracked on them, under its own name. */
function trackOnTargets(action, { name, range }, plain, duration) {
  const effect = effectOf(name.slice(0, LIMITS.condition).trim(), { duration });
  const [first] = action.steps;
  if (first?.kind === 'save' && first.fail.length === 0) first.fail.push(effect);
  if (first?.fail && /\bwhile there, the target (?:is|has the) incapacitated/.test(plain))
    first.fail.at(-1).conditions = ['Incapacitated'];
  if (first) return;
  const [opening] = FIRST_SENTENCE.exec(plain);
  const isOwn = /^self/i.test(range);
  if (!isOwn && !AIMS.test(opening)) return;
  // Shield is cast on another's turn, and its one round ends with its caster's next.
  const toOwnTurn = duration.rounds === 1 && /\buntil the start of your next turn/.exec(plain)?.[0];
  if (toOwnTurn) effect.duration = findDuration(toOwnTurn).duration;
  action.steps.push(isOwn ? { ...effect, self: true } : effect);
  action.targets = isOwn ? { count: 0, area: null } : readTargets(opening);
}

/**
 * A spell as an action, read from its text. `caster` may give `dc`, `toHit`, `modifier`, `casterLevel` and the
 * `castLevel`; a DC or bonus that it lacks is null in the steps. The action also has `castLevel`, `concentration`,
 * `duration`, `addsModifier`, `repeatable` if it can be run again while it lasts, and `waits` if casting it runs none of its choices.
 */
export function readSpell(spell, caster = {}) {
  const { dc = null, toHit = null, modifier = null, casterLevel = null } = caster;
  const castLevel = spell.level && Math.max(spell.level, caster.castLevel ?? 0);
  const duration = readSpan(spell.duration ?? '');
  const description = withFigures(spell.description, { toHit, castLevel });
  const plain = description.toLowerCase();
  const isActor = (words) => /(?:^|, |\bthen )you$|^when you cast this spell$/.test(words);
  const comesLater = (words) => COMES_LATER.test(words);
  const source = {
    dc,
    toHit,
    isActor,
    comesLater,
    spellDuration: duration,
    reword: reworder(modifier, plain),
  };
  const action = readAction(spell.name, description, source);
  const text = description.length > MAX_TEXT ? '' : unmarked(description);
  const pool = plain.includes('the total is how many') && readHpPool(sentencesOf(text), duration);
  if (pool) Object.assign(action, pool, { targets: readTargets(plainOf(text)) });
  if (duration) action.choices.push(...readLaterDamage(action, description, source));

  const offered = typesIn(/\bchoose [^.]*/.exec(plain)?.[0] ?? '');
  for (const part of allSteps(action.steps).flatMap(({ parts = [] }) => parts)) {
    if (!part.type && offered.length > 1 && /damage of the (?:chosen type|type you chose)/.test(plain))
      part.types = offered;
  }

  const missiles = MISSILES.exec(plain)?.[1];
  if (missiles && action.steps.length > 0)
    Object.assign(action, { times: numberOf(missiles), targets: { count: 1, area: null } });
  if (modifier === null && MODIFIER.test(plain) && action.steps.length > 0)
    action.unread.push('Add the spellcasting ability modifier.');
  const summons = SUMMONS.test(plain) && action.choices.length > 0;
  const repeatable =
    summons ||
    (Boolean(duration) && (action.choices.length > 0 || (RECURS.test(plain) && action.steps.length > 0)));
  if (duration) trackOnTargets(action, spell, plain, duration);
  // Its effect may have been made only now. What a choice does stays with that choice.
  if (action.choices.every(({ name }) => HAPPENS_AFTERWARDS.test(name))) withEffectRules(action, text);
  if (action.steps.length > 0 && allSteps(action.steps).every(({ self }) => self))
    action.targets = { count: 0, area: null };
  const waits =
    summons || action.choices.every(({ name, steps }) => steps.length === 0 || HAPPENS_AFTERWARDS.test(name));
  const cast = {
    ...action,
    castLevel,
    concentration: Boolean(spell.concentration),
    duration,
    addsModifier: MODIFIER.test(plain) && action.steps.length > 0,
    repeatable,
    waits,
  };
  scaleSpell(cast, spell, { castLevel, casterLevel });
  return cast;
}
