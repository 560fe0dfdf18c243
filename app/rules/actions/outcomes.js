import { clauseOf, effectOf, readOwnClause, readSwallowing, readTargetClause } from './clauses';
import { findDuration } from './durations';
import { bothWhens, readWhen } from './when';
import { TYPE, VICTIM, pattern } from './words';

const JOINER = /^(?:[,;]? (?:and|plus) |[,;] | )(?:then )?/;
const ADVERBS = '(?:(?:also|then|immediately|magically|instantly) )*';
const TARGET = pattern`^(?:in addition, )?(?:((?:(?:the|a|that|each) ${VICTIM}|(it))(?: |$))?)${ADVERBS}`;
const ACTOR = pattern`^(?:you|the(?: [^ ,]+){1,3}?) ${ADVERBS}(?=(?:re)?gains? )`;
const PROVISO = pattern`^(if .*?),? (?:then )?(?=(?:(?<=, )(?:the|that|it|its|a|each|you)|(?<! and )(?:the target|it)(?:$| (?:must|takes)))\b)(?!an? \w+,? or )`;
const SOMEONE_ELSE = /^(?:the|an?|each|any|all|you|your|this|one)\b(?! speed| (?:target|creature)'s)/;
/** After a clause with one of these, the rest of the sentence may hang on it. */
const BRANCHES =
  /\b(?:if|when|whenever|unless|instead|or|either|otherwise|can(?!'t)|may|choose|chooses|after|at the (?:start|end)|once|must)\b|^(?:until|while|for)\b/;
const NEGATED = /\b(?:no|not|immune|immunity|cured|freed|resistance)\b|n't\b/;
const HAS_VERB = /^(?:is|are|takes?|has|have|be|becomes?|falls?|lands|turns|suffers?|(?:re)?gains?|deals?)\b/;
const ONGOING = new RegExp(String.raw`(?:,? (?:plus|and) )?(\d+(?: \([^)]+\))?) ongoing (${TYPE}) damage`);

/** Ongoing damage as one book prints it, and lost HP, in the words of the others. */
const inUsualWords = (text) =>
  text
    .replace(
      ONGOING,
      (words, amount, type) =>
        `${/^\d/.test(words) ? '' : '; '}${amount} ${type} damage at the end of each of its turns`,
    )
    .replace(/\bloses? (\d+ \([^)]+\)) hp(?= at the)/, 'takes $1 damage');

/**
 * The steps in a plain run of clauses about a target: "takes 7 (2d6) fire damage and is knocked prone".
 * `whole` is false if any clause was passed over. `stopped` says that the rest hung on such a clause and was
 * not read either. `when` is the "if" that still holds at the end, and `aboutTarget` says whether "it" still means the target.
 */
export function readOutcomes(text, context) {
  const result = { steps: [], whole: true, stopped: false, when: context.when ?? null };
  let rest = inUsualWords(text);
  let { aboutTarget = true } = context;
  let negated = false;

  function take(read, from) {
    for (const step of read.steps) {
      const when = bothWhens(result.when, step.when);
      result.steps.push(when ? { ...step, when } : step);
    }
    result.whole &&= read.whole;
    rest = from.slice(read.length).replace(JOINER, '');
  }

  /** A duration on words that are not understood still times the effect before them, or one named for the action. */
  function passOver(clause, from) {
    const { duration } =
      (aboutTarget &&
        !/\b(?:if|when|immune)\b|^until [^,]*, you\b/.test(clause) &&
        findDuration(clause, context.spellDuration)) ||
      {};
    const last = result.steps.at(-1);
    const isOpen =
      last?.kind === 'effect' && !last.duration && !['Prone', 'Grappled', 'Exhaustion'].includes(last.name);
    if (duration && isOpen) last.duration = duration;
    const isMarked = duration && !isOpen && duration.kind !== 'text';
    take(
      {
        steps: isMarked ? [effectOf(context.name, { duration })] : [],
        length: clause.length || from.length,
        whole: false,
      },
      from,
    );
    negated ||= NEGATED.test(clause);
    result.stopped = BRANCHES.test(
      clause.replace(/\([^)]*\)|\bor (?:smaller|larger)|\bcan (?:see|hear)/g, ''),
    );
  }

  while (rest && !result.stopped) {
    const proviso = PROVISO.exec(rest);
    if (proviso) {
      result.when = bothWhens(result.when, readWhen(proviso[1]));
      rest = rest.slice(proviso[0].length);
    }
    const [subject, named, pronoun] = TARGET.exec(rest);
    const predicate = rest.slice(subject.length);
    if (!predicate) break;
    if ((named && !pronoun) || /^the (?:target|creature)'s /.test(rest)) aboutTarget = true;
    const opensHit = context.opensHit && result.steps.length === 0;
    const read =
      readSwallowing(predicate) ??
      (aboutTarget &&
        (!(negated || named) || HAS_VERB.test(predicate)) &&
        readTargetClause(predicate, { ...context, opensHit }));
    const actor = !read && !named && ACTOR.exec(rest)?.[0];
    const own = actor && readOwnClause(rest.slice(actor.length), result.steps.at(-1));
    if (read) take(read, predicate);
    else if (own) take(own, rest.slice(actor.length));
    else {
      if (!named && SOMEONE_ELSE.test(rest)) aboutTarget = false;
      passOver(clauseOf(predicate), predicate);
    }
  }
  return { ...result, aboutTarget };
}
