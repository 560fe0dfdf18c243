import { formatDice } from '../dice';
import { findParts } from './damageParts';

const MAX_LABEL = 28;
const LABELS = [
  [/two[- ]hand|both hands|versatile/, 'Two hands'],
  [/target is bloodied/, 'Bloodied target'],
  [/bloodied|half (?:of )?its (?:hit points|hp)/, 'Bloodied'],
  [/\badvantage/, 'With advantage'],
  [/\b(?:moved|moves|flew)\b.*\btowards?\b/, 'Charge'],
  [/at range|thrown|ranged attack/, 'At range'],
  [/surprised/, 'Surprised target'],
  [/within 5 feet of an ally/, 'Ally nearby'],
  [/(?:target|creature) is (?:already )?grappled/, 'Grappled target'],
  [/feet above the target/, 'Dive'],
];

const ADDS = '(?:and |plus |\\+ ?|and (?:the target|the creature|it) takes )(?:an (?:additional|extra) )?';
/** Between two parts: what qualifies the first, then the word that joins them. */
const JOINT = new RegExp(`^([^.;]*?)[,—–-]?? ??(?:(\\bor |\\()|${ADDS}|(, ))$`);
/** What may follow a part without putting a condition on it. */
const HARMLESS = /^(?:$|[.;\n]|,? ?(?:and\b|the target\b|the creature\b)|,? (?:reach|range|dc)\b)/;
const ABOUT_THE_TYPE =
  /^ ?(?:\([^)]*(?:choice|choose|type|included|magical|silvered)[^)]*\)|of (?:the|a) type[^.,]*)/;
const LATER = /\b(?:start|end|beginning) of\b|\b(?:each|every|per|ongoing)\b/;
const SAVE_THEN_DAMAGE =
  /(?:(?:saving throw|save),? (?:taking|or takes?)|failure:|on a (?:failure|failed save),? (?:it|the \w+) takes) (?:an (?:additional|extra) )?$/;
const IF_THEN_EXTRA = /\. (if [^.]*?),? (?:the target|it) takes an (?:extra|additional) $/;
const CONDITIONAL =
  /\b(?:if|when|whenever|while|until|unless|only|against|vs|on|with|in|at|save|saving|dc|must|hands?|handed)\b/;
const NEGATED = /\b(?:not|no|unless|without)\b|n['’]t\b/;

const sameRoll = (a, b) => a.type === b.type && formatDice(a.dice) === formatDice(b.dice);
const firstClause = (text) => text.split(/[.;\n]|,? and (?:the|it|if)\b|,/)[0].trim();

/** Whether the words before the first amount leave it certain: "the target is grappled and takes". */
function leadsToDamage(lead) {
  const plain = lead.replace(/\([^)]*\)/g, '');
  return /^(?:deals |[^.]*\b(?:and|it|target|creature) takes )?$/.test(plain) && !CONDITIONAL.test(plain);
}

/** A short name for a condition, or null if there is none that says it truly. */
function labelFor(condition) {
  if (LATER.test(condition)) return null;
  const known = LABELS.find(([pattern]) => pattern.test(condition));
  if (known && !NEGATED.test(condition.split(known[0])[0])) return known[1];
  const short = condition.replace(/\b(?:the|an?) /g, '');
  const readable = /^(?:if|when|while|with|against|in|vs)\b/.test(short) && short.length <= MAX_LABEL;
  return readable ? short[0].toUpperCase() + short.slice(1) : null;
}

/** The condition that the words after a part put on it, or null. */
function conditionIn(after) {
  const rest = after.replace(ABOUT_THE_TYPE, '');
  // "…, or half damage if bloodied" changes some hits, and leaves this part as the usual one.
  if (HARMLESS.test(rest) || /^,? ?or\b/.test(rest)) return null;
  const clause = firstClause(rest.replace(/^[ ,(]+/, '')).replace(/\)$/, '');
  const isAnotherEffect = rest.startsWith(',') && !CONDITIONAL.test(clause) && !LATER.test(clause);
  return isAnotherEffect ? null : clause;
}

/** The parts joined to the first by "plus" and "or", each with its condition. */
function readChain(text, parts) {
  const chain = [];
  let isAlternative = false;
  for (const [at, part] of parts.entries()) {
    const next = parts[at + 1];
    const after = text.slice(part.end, next?.start);
    const joint = next && JOINT.exec(after);
    const startsAnEffect = joint && /^,? ?and\b|\b(?:dc|save|saving)\b/.test(joint[1]);
    const joined = joint && !startsAnEffect;
    chain.push({ ...part, isAlternative, condition: conditionIn(joined ? joint[1] : after) });
    if (!joined) break;
    // After a bare comma, the same type again is another way to strike, and a new type is more damage.
    isAlternative = Boolean(joint[2] || (joint[3] && next.type === part.type));
  }
  return chain;
}

function toExtra({ dice, type }, label, { replaces = false, doubles = true } = {}) {
  return label ? [{ label, dice, type, replaces, doubles }] : [];
}

/** "or 8 slashing plus 3 fire if…" is an extra only if it changes the first part and nothing else. */
function readAlternative(group, usual) {
  const { condition } = group.at(-1);
  const [first, ...rest] = group;
  const onlyFirstChanges =
    rest.length === 0
      ? usual.length === 1 || (first.type === usual[0]?.type && first.type !== usual.at(-1)?.type)
      : group.length === usual.length && rest.every((part, at) => sameRoll(part, usual[at + 1]));
  if (!condition || !onlyFirstChanges) return [];
  const part = { dice: first.dice, type: first.type ?? usual[0].type };
  return toExtra(part, labelFor(condition), { replaces: true });
}

function sortChain(chain) {
  const damage = [];
  const extras = [];
  for (let at = 0; at < chain.length; at += 1) {
    const part = chain[at];
    if (part.isAlternative) {
      const closing = chain.findIndex((other, index) => index >= at && other.condition);
      const group = chain.slice(at, closing < 0 ? undefined : closing + 1);
      const last = damage.at(-1);
      // "3 (1d6) fire or 3 (1d6) cold damage" is one amount with a choice of type.
      if (closing < 0 && last && last.type !== part.type) last.type = null;
      extras.push(...readAlternative(group, damage));
      at += group.length - 1;
    } else if (!part.condition || (at === 0 && chain[1]?.isAlternative)) {
      damage.push({ dice: part.dice, type: part.type });
    } else {
      extras.push(...toExtra(part, labelFor(part.condition)));
    }
  }
  return { damage, extras };
}

/** Damage after the opening chain: behind a saving throw, or "If …, the target takes an extra …". */
function readRiders(text, parts, from) {
  return parts.slice(from).flatMap((part, at) => {
    const before = text.slice(parts[from + at - 1]?.end ?? 0, part.start);
    const after = text.slice(part.end).split(/[.;]/)[0];
    const standsAlone = !/^,? ?(?:plus|and|or) \d/.test(after);
    if (!part.isDamage || !standsAlone || LATER.test(firstClause(after))) return [];
    if (SAVE_THEN_DAMAGE.test(before)) {
      const atOnce = !LATER.test(text.slice(0, part.start));
      return toExtra(part, atOnce && 'Failed save', { doubles: false });
    }
    const condition = IF_THEN_EXTRA.exec(before)?.[1];
    return condition ? toExtra(part, labelFor(condition)) : [];
  });
}

/**
 * What a hit deals, from the lower-case text that follows "Hit:". Gives {damage, extras}, or null if
 * the text has damage that can't be read.
 */
export function readHit(text) {
  const parts = findParts(text);
  if (parts.some((part) => !part.dice)) return null;

  const opens = parts.length > 0 && leadsToDamage(text.slice(0, parts[0].start));
  if (!opens) return /^\d/.test(text) ? null : { damage: [], extras: readRiders(text, parts, 0) };

  const chain = readChain(text, parts);
  const { damage, extras } = sortChain(chain);
  if (damage.length + extras.length === 0) return null;
  return { damage, extras: [...extras, ...readRiders(text, parts, chain.length)] };
}
