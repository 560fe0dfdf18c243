import { formatDice } from '../dice';
import { capitalised } from '../text';
import { findParts } from './amounts';
import { findTiming } from './durations';

const LABELS = [
  [/two[- ]hand|both hands|versatile/, 'Two hands'],
  [/target is bloodied/, 'Bloodied target'],
  [/bloodied|half (?:of )?its hp/, 'Bloodied'],
  [/\badvantage/, 'With advantage'],
  [/\b(?:moved|moves|flew)\b.*\btowards?\b/, 'Charge'],
  [/at range|thrown|ranged attack/, 'At range'],
  [/(?<!or )surprised(?! or)/, 'Surprised target'],
  [/within 5 feet of an ally/, 'Ally nearby'],
  [/(?:target|creature) is (?:already )?grappled/, 'Grappled target'],
  [/feet above the target/, 'Dive'],
];

const ADDS =
  '(?:and |plus |\\+ ?|and (?:the target|the creature|it) takes )(?:an (?:additional|extra) |another )?';
/** Between two parts: what qualifies the first, then the word that joins them. */
const JOINT = new RegExp(`^([^;]*?)[,—–-]?? ??(?:(\\bor |\\()|${ADDS}|(, ))$`);
/** What may follow a part without putting a condition on it. */
const HARMLESS = /^(?:$|;|,? ?(?:and|or|plus|the target|the creature)\b|,? (?:reach|range|dc)\b)/;
const ASIDE =
  /^ ?(?:\([^)]*(?:choice|choose|type|included|magical|silvered)[^)]*\)|of (?:the|a|that) (?:[a-z]+ ){0,2}type[^,]*|immediately|to (?:its|the|that) (?:target|creature)|(?:as|from|due to) (?:(?! (?:if|when|at|for|and|each|every) )[^,;])*)/;
const LATER = /\b(?:start|end) of\b|\b(?:each|every|per|ongoing|after|later)\b/;
const CONDITIONAL = /\b(?:if|when|whenever|while|until|unless|only|against|vs|with|in|at|hands?|handed)\b/;
const OPENS_A_CONDITION = /^(?:if|when|while|unless|with|against|in|vs)\b/;
const NEGATED = /\b(?:not|no|unless|without)\b|n't\b/;
/** What may follow dice that no word calls damage: not "1d4 rounds" or "2d6 + Str". */
const ENDS_BARE_DICE = /^(?:$|[,;)]| ?\+ ?\d| \(| (?:if|when|while|with|in|on|two|plus|and|or|dc|half)\b)/;

const sameRoll = (a, b) => a.type === b.type && formatDice(a.dice) === formatDice(b.dice);
const toPart = ({ dice, type, types }) => ({ dice, type, ...(types.length > 1 && { types }) });

/** A name for a condition: a short one where one says it truly. Null if it is no condition on this roll. */
export function labelFor(condition) {
  if (LATER.test(condition)) return null;
  const known = LABELS.find(([words]) => words.test(condition));
  if (known && !NEGATED.test(condition.split(known[0])[0])) return known[1];
  return OPENS_A_CONDITION.test(condition) ? capitalised(condition.replace(/\b(?:the|an?) /g, '')) : null;
}

/** The `condition` that the words after a part put on it, if any, and the `length` of those that belong to it. */
function readQualifier(after) {
  const aside = ASIDE.exec(after)?.[0].length ?? 0;
  const rest = after.slice(aside);
  if (HARMLESS.test(rest)) return { condition: null, length: aside };
  const [words, clause] = /^[ ,(]*(.*?)\)?(?=$|[;,]| and (?:the|it|if|is|must)\b)/.exec(rest);
  const isAnotherEffect = rest.startsWith(',') && !OPENS_A_CONDITION.test(clause);
  return isAnotherEffect
    ? { condition: null, length: aside }
    : { condition: clause, length: aside + words.length };
}

/** The parts joined to the first by "plus" and "or", each with its condition and the place where that ends. */
function readChain(text) {
  const parts = findParts(text);
  const isAmount = (part) => part?.dice && (part.isDamage || ENDS_BARE_DICE.test(text.slice(part.end)));
  if (parts[0]?.start !== 0 || !isAmount(parts[0])) return [];
  const chain = [];
  let isAlternative = false;
  for (const [at, part] of parts.entries()) {
    const next = parts[at + 1];
    const joint = isAmount(next) && JOINT.exec(text.slice(part.end, next.start));
    const between = joint && readQualifier(joint[1]);
    const joined = joint && between.length === joint[1].length;
    const { condition, length } = joined ? between : readQualifier(text.slice(part.end));
    chain.push({ ...part, isAlternative, condition, end: part.end + length });
    if (!joined) break;
    // After a bare comma, the same type again is another way to strike, and a new type is more damage.
    isAlternative = Boolean(joint[2] || (joint[3] && next.type === part.type));
  }
  return chain;
}

/** "or 8 slashing plus 3 fire if…" as an option, where it is clear which of the usual parts it replaces. */
function readAlternative(group, usual) {
  const label = labelFor(group.at(-1).condition ?? '');
  const [first, ...rest] = group;
  const isFirstAlone = rest.length === 0 && first.type === usual[0]?.type && first.type !== usual.at(-1).type;
  if (!label || !(isFirstAlone || group.length === usual.length)) return null;
  const changed = rest.every((part, at) => sameRoll(part, usual[at + 1])) ? [first] : group;
  const parts = changed.map((part, at) => toPart({ ...part, type: part.type ?? usual[at].type }));
  return { label, parts, replaces: true };
}

function sortChain(chain) {
  const parts = [];
  const options = [];
  for (let at = 0; at < chain.length; at += 1) {
    const part = chain[at];
    if (part.isAlternative) {
      const closing = chain.findIndex((other, index) => index >= at && other.condition);
      const group = chain.slice(at, closing < 0 ? undefined : closing + 1);
      const last = parts.at(-1);
      // "3 (1d6) fire or 3 (1d6) cold damage" is one amount with a choice of type.
      if (closing < 0 && last?.type && part.type && last.type !== part.type) {
        Object.assign(last, { type: null, types: [last.type, part.type] });
      }
      options.push(readAlternative(group, parts));
      at += group.length - 1;
    } else if (!part.condition || (at === 0 && chain[1]?.isAlternative)) {
      parts.push(toPart(part));
    } else {
      const label = CONDITIONAL.test(part.condition) && labelFor(part.condition);
      options.push(label && { label, parts: [toPart(part)], replaces: false });
    }
  }
  return { parts, options: options.filter(Boolean), whole: options.every(Boolean) };
}

/**
 * The damage that a plain text opens with, or null. `parts` and `options` are dealt at once, and `ongoing`
 * on later turns. `length` is how much of the text that took, and `whole` is false if some of it was not understood.
 */
export function readDamage(text, { opensHit = false } = {}) {
  const chain = readChain(text);
  if (chain.length === 0) return null;
  const last = chain.at(-1);
  const later = findTiming(last.condition ?? '');
  if (!later || !last.condition.startsWith(later.words)) {
    const read = sortChain(chain);
    const lacksType = read.parts.some(({ type, types }) => !type && !types) && text.includes(' type');
    const isEmpty = read.parts.length + read.options.length === 0;
    return isEmpty ? null : { ...read, whole: read.whole && !lacksType, length: last.end };
  }
  // "4 acid and 2 acid at the end of its turn" delays the last part, and "4 acid plus 2 fire at…" both.
  const now = opensHit || chain[0].type === last.type ? chain.slice(0, -1) : [];
  return {
    ...sortChain(now),
    ongoing: { parts: chain.slice(now.length).map(toPart), ...later.timing },
    length: text.indexOf(later.words, last.start) + later.words.length,
  };
}
