import { allSteps } from '../actions/action';
import { MAX_TEXT, sentencesOf, unmarked } from '../actions/sentences';
import { NUMBER, numberOf, pattern, typesIn } from '../actions/words';
import { addDice, formatDice, parseDice } from '../dice';

const PER_SLOT =
  /\b(?:for (?:each|every)|per) (two )?(?:(?:spell )?slot levels?|levels?|slots?) (?:above|beyond) (?:the )?(\d)/;
const GROWS =
  /^(?:when [^,]*, )?(.*?) (?:increases?|is increased) by (\d+d\d+|\d+)(?= (?:for|per|when|at)\b|,|$)/;
const MORE_HP =
  /\b(?:gains?|regains?) (?:an additional )?(\d+d\d+|\d+) (?:additional )?(?:temporary )?hp\b|\broll an additional (\d+d\d+) for/;
const MORE = pattern`\b(${NUMBER}|an) (?:additional|more|extra) (?:willing )?(?:(ray|dart|beam|missile)|creature|target|humanoid|beast|bolt)`;
const MORE_BEAMS = /\btwo (?:beams|rays|darts) at\b/;
const LASTS_LONGER = /\b(?:duration|concentration|lasts)\b/;
const FIRST_LEVEL = /\blevel (\d)|\b(\d)(?:nd|rd|th)\b/;
const CANTRIP_TIERS = [5, 11, 17];
const NAMES_THE_TIERS = /\b5(?:th)?\b.*\b11(?:th)?\b.*\b17(?:th)?\b/;

/** Whatever has dice that `subject` can mean, such as "the cold damage". Empty if that is not certain. */
function amountsMeant(action, subject) {
  const named = action.choices.filter(({ name }) =>
    subject.includes(name === 'Later' ? 'passing through' : name.toLowerCase()),
  );
  const steps = allSteps(
    (named.length > 0 ? named : [action, ...action.choices]).flatMap((each) => each.steps),
  );
  if (/\b(?:healing|hp)\b/.test(subject)) return steps.filter(({ dice }) => dice);
  if (!/\bdamage\b/.test(subject)) return [];
  const replacing = (step) => step.options.filter(({ replaces }) => replaces).flatMap(({ parts }) => parts);
  const now = steps.flatMap((step) => (step.parts ? [...step.parts, ...replacing(step)] : []));
  const all = [...now, ...steps.flatMap((step) => step.ongoing?.parts ?? [])];
  const types = typesIn(subject);
  if (/\bor\b/.test(subject)) return all.filter(({ type }) => type === types[0]);
  if (types.length > 0) return all.filter(({ type }) => types.includes(type));
  if (/\b(?:both|all)\b/.test(subject)) return all;
  if (/\b(?:initial|base)\b|when it appears/.test(subject)) return now.slice(0, 1);
  return new Set(all.map(({ dice }) => formatDice(dice))).size === 1 ? all : [];
}

/** "The damage of A increases by 2d8 and the damage of B by…" as a sentence for each. */
const clausesOf = (plain) => plain.split(/(?<=by \d+d\d+),? and (?=the damage)/);

/** Applies one clause `times` times, and says whether all of it was read. */
function grow(action, plain, times) {
  const [, subject, amount] = GROWS.exec(plain) ?? ['', 'hp', MORE_HP.exec(plain)?.slice(1).find(Boolean)];
  const extra = amount && parseDice(amount);
  if (extra) {
    const amounts = amountsMeant(action, subject);
    for (const each of amounts) each.dice = addDice(each.dice, extra, times);
    return amounts.length > 0 && !/\bor\b/.test(subject) && !/\bby \d.*\band (?:the|you)\b/.test(plain);
  }
  const [, count, missile] = MORE.exec(plain) ?? (MORE_BEAMS.test(plain) ? ['', 'one', 'beam'] : []);
  const added = (numberOf(count) || 1) * times;
  if (missile) action.times += added;
  else if (count && action.targets.count)
    action.targets = { ...action.targets, count: action.targets.count + added };
  else return false;
  return true;
}

/** From the first level that such a sentence names, the spell outlasts its usual timer, and perhaps needs no concentration. */
function prolong(action, plain, castLevel) {
  const from = FIRST_LEVEL.exec(plain)?.slice(1).find(Boolean);
  if (!LASTS_LONGER.test(plain) || !from || castLevel < Number(from)) return;
  if (
    /\b(?:doesn't require|without) concentration|concentration isn't|(?:duration is|lasts) (?:\d|until)/.test(
      plain,
    )
  )
    action.concentration = false;
  const steps = allSteps([action, ...action.choices].flatMap((each) => each.steps));
  const usual = action.duration;
  for (const each of [action, ...steps])
    if (usual && each.duration === usual)
      each.duration = { kind: 'text', text: 'for as long as its level says' };
}

/** Raises a spell's action, in place, to the level that it is cast at. What cannot be applied joins `unread`. */
export function scaleSpell(action, spell, { castLevel, casterLevel }) {
  const { level, description } = spell;
  // Some cantrips give their tiers in the body of their text.
  const higherLevel =
    spell.higherLevel ||
    (level === 0 &&
      description
        .slice(0, MAX_TEXT)
        .split(/(?<=\.)\s/)
        .find((text) => NAMES_THE_TIERS.test(text)));
  const tiers = CANTRIP_TIERS.filter((tier) => casterLevel >= tier).length;
  const isBasic = level > 0 ? castLevel === level : casterLevel !== null && tiers === 0;
  if (isBasic || !higherLevel) return;
  const sentences =
    higherLevel.length > MAX_TEXT ? [{ text: higherLevel, plain: '' }] : sentencesOf(unmarked(higherLevel));
  for (const { text, plain } of sentences) {
    if (level > 0) prolong(action, plain, castLevel);
    const [, everyTwo, above] = PER_SLOT.exec(plain) ?? [];
    const bySlot = above && Math.max(0, Math.floor((castLevel - above) / (everyTwo ? 2 : 1)));
    const times = level > 0 ? bySlot : (NAMES_THE_TIERS.test(plain) && tiers) || undefined;
    const isRead =
      times !== undefined &&
      clausesOf(plain)
        .map((clause) => grow(action, clause, times))
        .every(Boolean);
    action.unread = [...action.unread.filter((each) => each !== text), ...(isRead ? [] : [text])];
  }
}
