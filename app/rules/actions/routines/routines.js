import { createMentions } from './mentions';
import { MAX_TEXT, plainOf, sentencesOf, unmarked } from '../sentences';
import { attacksOf, readAlternatives, readItem } from './uses';
import { readWhen } from '../when';
import { NUMBER, pattern } from '../words';

const INSTEAD = /^(?:alternatively|alternately|or|otherwise),? /i;
const PROVISO = /^((?:if|when|while|in) (?!place of)[^,]*), /i;
const SUBJECT =
  /^(?:[^ ,:]+ ){1,8}?(?=(?:can|may|then|also|either|makes?|attacks|uses|moves|flies|swims|teleports) )/i;
const IS_A_LIST = pattern`<|\b${NUMBER}`;
/** The engine knows what is available, so these need no switch. */
const AVAILABLE =
  /,? \(?(?:if|when) (?:(?:it is |it's )?(?:available|able)|it can)\)?(?=$|,| and| or)|^(?:if|when) .* is available$/;
const QUALIFIER =
  /,? (?:\(|(?:but|against|each|provided|as long as|while|when|unless|on|at|without|with (?:dis)?advantage)\b).*|,? and (?!.*(?:<|\battack))\w+s an? .*/;
const MOVES =
  /(?:^|,? and (?:then )?)(?:it )?(?:can )?(?:moves?|fly|flies|swims?|teleports?) up to [^<,]*?(?:$|,? and (?:then )?)/;
const ONLY_ONE =
  /, (?:but )?(?:only|no more than) (one|two) of which can be (?:with )?(?:an? |its )?(<[\d|]+>)(?: attacks?)?$/;
const EACH_REPLACED = /, (each|one|any) of which (?:it can replace|can be replaced) (?:with|by) (.*)$/;
const REPLACEMENTS = [
  /^(?:can |may |also )*replace (?<old>.*?) with (?<by>.*)$/,
  /^(?:can |may |also )*substitute (?<by>.*?) for (?<old>.*)$/,
  /^(?<by>.*?) (?:in place|instead) of (?<old>.*)$/,
  /^(?:in place|instead) of (?<old>.*?),? (?:it|the [^<]*) can (?<by>.*)$/,
];

/** `attacks` of the routine are given up for one use, at most `times` times. Null means as often as it likes. */
function readReplacement(old, by, scope) {
  const given = readItem(old.replace(/\b(?:up to|each|those|these)\b/g, '').replace('both', 'two'), scope);
  const gained = readItem(by, scope);
  if (!given || !gained?.named || gained.count > 1) return null;
  const count = given.count ?? 1;
  const isEach = old.includes('up to');
  const isAny = /\b(?:any|each|either)\b/.test(old) && !given.count;
  if (
    !isEach &&
    !isAny &&
    (count > 1 ? !gained.count && !old.includes('both') : !given.count && old.endsWith('attacks'))
  )
    return null;
  const of = given.named ?? (given.range && attacksOf(scope, given.range));
  const times = isEach ? count : 1;
  return {
    of: of?.map(({ action }) => action) ?? null,
    attacks: isEach ? 1 : count,
    times: isAny ? null : times,
    with: gained.named,
  };
}

/** A marked list with what may follow it, as `{ alternatives, replacement, whole }`, or null. */
function readList(marked, scope) {
  const only = ONLY_ONE.exec(marked);
  const each = EACH_REPLACED.exec(marked);
  const list = marked.slice(0, (only ?? each)?.index).replace(MOVES, ' ');
  const qualifier = QUALIFIER.exec(list);
  // What is cut off must not be more attacks.
  if (
    qualifier &&
    /\b(?:and|or|then)\b.*\b(?:makes?|uses|one|two|three|twice)\b.*(?:<|attack)/.test(qualifier[0])
  )
    return null;
  const alternatives = readAlternatives(list.slice(0, qualifier?.index), scope);
  const replacement =
    (only && readReplacement(`up to ${only[1]}`, only[2], scope)) ||
    (each && readReplacement(each[1], each[2], scope));
  if (!alternatives || ((only || each) && !replacement)) return null;
  for (const use of only ? alternatives.flat() : [])
    use.from = use.from.filter((ref) => !replacement.with.includes(ref));
  if (alternatives.flat().some(({ from }) => from.length === 0)) return null;
  return { alternatives, replacement, whole: !qualifier && !MOVES.test(marked) };
}

/** A typed "Two anchor attacks and a bite" has none, though "attacks" looks like its verb. */
function subjectOf(text, scope) {
  const subject = SUBJECT.exec(text)?.[0] ?? '';
  const isSomeone = /^(?:the|an?|it)\b/i.test(subject) || scope.isActor(plainOf(subject.trim()));
  return isSomeone || !IS_A_LIST.test(scope.mark(subject)) ? subject : '';
}

/** Adds a sentence to `result`. Says whether all of it was read, or gives undefined if none was. */
function addSentence(result, text, scope) {
  const instead = INSTEAD.exec(text)?.[0] ?? '';
  const [opening = '', proviso] = PROVISO.exec(text.slice(instead.length)) ?? [];
  const body = text
    .slice(instead.length + opening.length)
    .replace(/\.$/, '')
    .replace(AVAILABLE, '');
  const [, main, closing] = /^(.*?)(?:,? (if (?!.*\b(?:or|and) (?:it |makes|uses)).*))?$/.exec(body);
  const clause = plainOf(proviso ?? closing ?? '').replace(AVAILABLE, '');
  const when = clause ? { when: readWhen(clause) } : null;
  const subject = subjectOf(main, scope);
  const marked = scope.mark(/^in (?:place of)|^instead/i.test(main) ? main : main.slice(subject.length));
  if (
    /\b(?:target|creatures?|mount|each|ally|allies)\b/i.test(subject) &&
    !scope.isActor(plainOf(subject.trim()))
  )
    return undefined;

  const swap = REPLACEMENTS.map((words) => words.exec(marked)?.groups).find(Boolean);
  if (swap) {
    const replacement = result.routines.length > 0 && readReplacement(swap.old, swap.by, scope);
    if (replacement) result.replacements.push({ ...replacement, ...when });
    return replacement ? true : undefined;
  }

  const list = readList(marked.replace(/ instead$|(?<=can )instead /, ''), scope);
  if (!list) return undefined;
  const { alternatives, replacement, whole } = list;
  const follows =
    /^(?:can |may )?(?:then|also) /.test(marked) || /^then/i.test(main) || /\bhits?\b/.test(clause);
  const isAnother = instead || /\binstead\b/.test(main) || /\bform\b/.test(clause);
  if (result.routines.length > 0 && follows && !isAnother) {
    const added = (uses) => uses.map((use) => ({ ...use, ...when }));
    // In "If it is grappling, it uses A. It then makes…", only A hangs on the "if".
    const loosened = (routine) =>
      result.routines.length === 1 && routine.when
        ? { uses: routine.uses.map((use) => ({ ...use, when: routine.when })) }
        : routine;
    result.routines = result.routines
      .map(loosened)
      .flatMap((routine) =>
        alternatives.map((uses) => ({ ...routine, uses: [...routine.uses, ...added(uses)] })),
      );
  } else if (result.routines.length === 0 || isAnother) {
    const applies = (at) => proviso || at === alternatives.length - 1;
    result.routines.push(...alternatives.map((uses, at) => ({ uses, ...(applies(at) && when) })));
  } else return undefined;
  if (replacement) result.replacements.push(replacement);
  return whole && !/ and $/.test(subject);
}

const MAX_ROUTINES = 12;

/**
 * Gives a reader of texts that use a creature's other actions, such as its Multiattack. `menu` lists those as
 * `{ name, attack, isLimited }`. The reader returns `{ routines, replacements, unread, rest }`, where `rest` has
 * the sentences of which nothing was read.
 */
export function createRoutineReader(menu, actor) {
  const scope = { menu, ...actor, ...createMentions(menu) };
  return (text) => {
    const result = { routines: [], replacements: [], unread: [], rest: [] };
    for (const sentence of text.length > MAX_TEXT ? [{ text }] : sentencesOf(unmarked(text))) {
      const isReadable = sentence.plain && result.routines.length <= MAX_ROUTINES;
      const whole = isReadable ? addSentence(result, sentence.text, scope) : undefined;
      if (whole === undefined) result.rest.push(sentence.text);
      if (whole === false) result.unread.push(sentence.text);
    }
    return result;
  };
}
