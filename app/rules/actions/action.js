import { LIMITS } from '../limits';
import { readAttackLine } from './attackLine';
import { readEffectRules } from './effectRules';
import { findResult, findSave, splitAtFailure } from './saveWords';
import { MAX_TEXT, sentencesOf, unmarked } from './sentences';
import { readSteps } from './steps';

/** A line that opens with a title, such as "Sleep Breath." or "2. Orange.", is one of several choices. */
const CHOICE =
  /^(?:[•-] )?(?:\d+(?:[-–]\d+)?[.:] )?((?!(?:First |Second )?Fail|Success|Hit\b|Trigger|Response|At Will|Melee|Ranged|\w+ Saving|DC\b)[A-Z][\w'-]*(?: (?:[A-Z\d][\w'–-]*|of|the|and|or|to)){0,4})(?: \([^()\n]{0,40}\))?[.:] (?=\S)/gm;
const PLAIN_TARGETING =
  /^(?:[\s,.;:/|–—-]|reach|range|melee|ranged|damage|dmg|or|and|ft|feet|\d|one|target|creature)*$/i;

/** An action with nothing read. */
export const textOnly = (name, unread) => ({
  name,
  steps: [],
  targets: { count: null, area: null },
  times: 1,
  choices: [],
  routines: [],
  replacements: [],
  unread,
});

/** Every step, with those inside others. */
export const allSteps = (steps) =>
  steps.flatMap((step) => [step, ...allSteps(step.hit ?? step.fail ?? step.repeatSave?.fail ?? [])]);

function opensWithResult(text) {
  const [{ plain } = { plain: '' }] = sentencesOf(text);
  return Boolean(findResult(plain) ?? (!findSave(plain) && splitAtFailure(plain)));
}

function readText(name, text, source, save) {
  const context = { isActor: () => false, ...source, name: name.slice(0, LIMITS.condition).trim() };
  const sentences = (words) => sentencesOf(words).map(source.reword ?? ((sentence) => sentence));
  const line = readAttackLine(text);
  if (!line) return { ...textOnly(name), ...readSteps(sentences(text), context, { save }) };

  const read = readSteps(sentences(line.hit), context, { attack: line.attack });
  // Damage that cannot be rolled, such as "2d6 + Str", must not pass for a hit that deals none.
  if (/^\d/.test(line.hit) && line.attack.hit.length === 0) return textOnly(name, [text]);
  const targeting = PLAIN_TARGETING.test(line.targeting) ? '' : line.targeting.replace(/^[, ]+/, '').trim();
  return { ...textOnly(name), ...read, unread: [line.before, targeting, ...read.unread].filter(Boolean) };
}

/** The action, with what its text says of its effects beyond their conditions. */
export function withEffectRules(action, text) {
  const steps = allSteps(action.steps);
  if (steps.some(({ kind }) => kind === 'effect'))
    readEffectRules(
      steps,
      sentencesOf(text).map(({ plain }) => plain),
    );
  return action;
}

const readBody = (name, text, source, save) => withEffectRules(readText(name, text, source, save), text);

/**
 * The text of an attack, a breath or a spell as an action. See docs/stat-blocks.md for its shape. `source` may give
 * what readSteps takes as its context, and `reword(sentence)` to change each sentence before it is read.
 */
export function readAction(name, text, source = {}) {
  if (text.length > MAX_TEXT) return textOnly(name, [text]);
  const clean = unmarked(text);
  const titles = [...clean.matchAll(CHOICE)].filter(({ index }) => index > 0);
  const intro = clean.slice(0, titles[0]?.index).trim();
  const action = readBody(name, intro, source);
  if (titles.length === 0) return action;

  // A choice that opens with a save's results belongs to the last save that the intro names.
  const named = sentencesOf(intro)
    .map(({ plain }) => findSave(plain))
    .findLast(Boolean);
  const bodies = titles.map((title, at) =>
    clean.slice(title.index + title[0].length, titles[at + 1]?.index).trim(),
  );
  const saves = bodies.map((body) => (opensWithResult(body) ? named : null));
  const undecided = action.steps.find(
    ({ kind, fail }) => kind === 'save' && fail.every(({ conditions }) => conditions?.length === 0),
  );
  const choices = titles.map(([, title], at) => {
    const choice = readBody(title, bodies[at], source, saves[at]);
    if (saves[at]) return { ...choice, targets: action.targets };
    // After "…must save or suffer one of these", a choice that only afflicts is what the failure brings.
    const isFailure =
      undecided && choice.steps.length > 0 && choice.steps.every(({ kind }) => kind === 'effect');
    return isFailure
      ? { ...choice, steps: [{ ...undecided, fail: choice.steps }], targets: action.targets }
      : choice;
  });
  if (choices.every(({ steps }) => steps.length === 0)) {
    return { ...action, unread: [...action.unread, ...titles.map(([words], at) => words + bodies[at])] };
  }
  return {
    ...action,
    steps: action.steps.filter(({ fail }) => !(fail?.length === 0 && saves.some(Boolean))),
    choices,
  };
}
