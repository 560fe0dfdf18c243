import { allSteps, readAction } from '../actions/action';
import { effectOf } from '../actions/clauses';
import { readSpan } from '../actions/durations';
import { findSave } from '../actions/saveWords';
import { MAX_TEXT, sentencesOf, unmarked } from '../actions/sentences';
import { readTargets } from '../actions/targets';
import { NUMBER, TYPE, numberOf, pattern, typesIn } from '../actions/words';
import { LIMITS } from '../limits';
import { scaleSpell } from './scaling';

const MODIFIER = / ?(?:\+|plus) ?your spellcasting(?: ability)? modifier/;
const EQUAL_TO = pattern`(?:a number of )?((?:${TYPE} )?damage|(?:temporary )?hp) equal to (\d+d\d+(?: ?[-+] ?\d+)?)`;
const RESTORES = /\b(?:you restore|restoring) (?:up to )?(?=\d[\dd +]* hp)/;
const MISSILES = pattern`\b(?:create|hurl|launch|fire|shoot) (${NUMBER}) (?:\w+ ){0,2}(?:ray|dart|beam|missile)s\b`;
const FIRST_SENTENCE = /^[^.]*(?:\. (?:choose|until|for the duration)[^.]*)?/;
const AIMS =
  /\b(?:touch|choose|bless|mark|curse|up to \w+)\b[^.]{0,30}\b(?:creature|beast|humanoid)|^an? (?:willing )?creature\b|\bcreature of your choice/;
const RECURS =
  /\b(?:again|(?:later|subsequent) turns|repeat the attack|(?:starts|ends) its turn|enters|moves into|whenever|each of your turns|on any turn|next time|(?:use your|take a magic) action to)\b/;
const TABLE_ROW = /^\| [\d–-]+ \| (\*\*.*) \|$/gm;

/** "Force damage equal to 1d8 plus your modifier" as a stat block would say it. */
function reworder(modifier, description) {
  const bonus = modifier ? ` ${modifier < 0 ? '-' : '+'} ${Math.abs(modifier)}` : '';
  const base = /\bbase damage is (\d+d\d+)/.exec(description)?.[1] ?? '$&';
  return ({ text, plain }) => ({
    text,
    plain: plain
      .replace(MODIFIER, bonus)
      .replace('the total accumulated damage', base)
      .replace(RESTORES, 'a creature regains ')
      .replace(EQUAL_TO, '$2 $1')
      .replace(' points of ', ' '),
  });
}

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
      const read = readAction('Later', text, { ...source, isLater: true });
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
  if (first) return;
  const [opening] = FIRST_SENTENCE.exec(plain);
  const isOwn = /^self/i.test(range);
  if (!isOwn && !AIMS.test(opening)) return;
  action.steps.push(isOwn ? { ...effect, self: true } : effect);
  action.targets = isOwn ? { count: 0, area: null } : readTargets(opening);
}

/**
 * A spell as an action, read from its text. `caster` may give `dc`, `toHit`, `modifier`, `casterLevel` and the
 * `castLevel`; a DC or bonus that it lacks is null in the steps. The action also has `castLevel`, `concentration`,
 * `duration`, and `repeatable` if it can be run again while it lasts.
 */
export function readSpell(spell, caster = {}) {
  const { dc = null, toHit = null, modifier = null, casterLevel = null } = caster;
  const castLevel = spell.level && Math.max(spell.level, caster.castLevel ?? 0);
  const duration = readSpan(spell.duration ?? '');
  const description = spell.description.replace(TABLE_ROW, '$1');
  const plain = description.toLowerCase();
  const isActor = (words) => /(?:^|, |\bthen )you$|^when you cast this spell$/.test(words);
  const source = { dc, toHit, isActor, spellDuration: duration, reword: reworder(modifier, plain) };
  const action = readAction(spell.name, description, source);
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
  const repeatable =
    Boolean(duration) && (action.choices.length > 0 || (RECURS.test(plain) && action.steps.length > 0));
  if (duration) trackOnTargets(action, spell, plain, duration);
  if (action.steps.length > 0 && allSteps(action.steps).every(({ self }) => self))
    action.targets = { count: 0, area: null };
  scaleSpell(action, spell, { castLevel, casterLevel });
  return { ...action, castLevel, concentration: Boolean(spell.concentration), duration, repeatable };
}
