// The readers of a saving throw and its results. See steps.js.
import { findParts } from './amounts';
import { findTiming } from './durations';
import { readLink } from './lasting';
import { readOutcomes } from './outcomes';
import { HAS_RULES, addOutcomes, withoutSenses } from './reading';
import { findResult, findSave, readSuccess, splitAtFailure, splitTail } from './saveWords';
import { readTargets } from './targets';
import { readUnrolled } from './unrolled';
import { readWhen } from './when';
import { typesIn } from './words';

const TRIGGER =
  /\b(?:when|whenever|the first time|each time|until|while|after|at the (?:start|end)|(?:starts|ends) its turn|enters|touches|every \d+)\b/;
/** "An undead creature that takes this damage must…" spares other targets. */
const ONLY_SOME = /^(?:an?|any) (?!creature|target)/;
const BYSTANDERS = /\b(?:each|all|any|every) (?:\w+ )?creatures?\b/;

function addSuccess(save, text) {
  const { half, words, whole } = readSuccess(text);
  if (half) save.half = true;
  const named = typesIn(words);
  const dealt = save.fail.flatMap((step) => step.parts ?? []);
  return whole && (named.length === 0 || dealt.every(({ type }) => named.includes(type)));
}

function addResults(reading, { failure, success }) {
  const { whole } = addOutcomes(reading, reading.save.fail, failure);
  return addSuccess(reading.save, success) && whole;
}

export function openSave(reading, list, { abilities, dc }, fields) {
  const save = {
    kind: 'save',
    abilities,
    dc: dc ?? reading.context.dc ?? null,
    half: false,
    fail: [],
    ...fields,
  };
  list.push(save);
  Object.assign(reading, { save, asked: save, beside: list, list: null });
}

/** A save that the action itself forces. The words before it say who makes it, and perhaps when. */
function placeFirstSave(reading, found) {
  const { head, tail } = found;
  const proviso = /^(if (?!you do|it does).*?), (?!or )/.exec(head)?.[1];
  const later = /^ at the /.test(tail) && findTiming(tail)?.words;
  const when = later ? readWhen(later) : proviso && readWhen(proviso, !reading.context.isRider);
  if (later) {
    readLink(head, reading.effects, reading.context);
    found.tail = tail.slice(later.length + 1);
  }
  const amount = findParts(head).find((part) => part.isDamage);
  const isHalved = amount && /\bhal(?:f|ved|ves)\b/.test(head + tail) && !findParts(tail).length;
  const isAvoided = amount && / unless it$/.test(head);
  const unrolled = amount && found.asked && !isHalved && !isAvoided && readUnrolled(head, reading.context);
  if (unrolled) reading.steps.push(...unrolled.steps);
  reading.targeting.push(head || tail);
  openSave(reading, reading.steps, found, when && { when });
  if (!isHalved && !isAvoided)
    return !later && !HAS_RULES.test(withoutSenses(head.slice(proviso?.length))) && !TRIGGER.test(head);
  reading.save.half = isHalved;
  return addOutcomes(
    reading,
    reading.save.fail,
    head.slice(amount.start).replace(/,? (?:or )?(?:hal(?:f|ved)|unless) .*|[,;(]? ?\(?$/, ''),
  ).whole;
}

/** A save that a hit forces. Undefined if it comes later, or hangs on words that were not understood. */
function placeRider(reading, found, opensHit) {
  const { hit } = reading.attack;
  const head = found.head.replace(/[,;]? $/, '');
  const bystanders = BYSTANDERS.exec(head);
  const own = bystanders
    ? head.slice(0, bystanders.index).replace(/(?:,? and |^)(?:the target and )?$/, '')
    : head;
  const read = addOutcomes(reading, hit, own, { opensHit, when: head ? null : reading.lastWhen });
  if (read.stopped || /^ (?:at|after|every|each|when)\b/.test(found.tail)) return undefined;
  const when = read.when ?? (ONLY_SOME.test(head) && readWhen(`if it is ${head}`));
  const fields = {
    ...(when && { when }),
    ...(bystanders && { targets: readTargets(head.slice(bystanders.index)) }),
  };
  openSave(reading, reading.list === reading.steps ? reading.steps : hit, found, fields);
  return read.whole && !bystanders;
}

/** A save that the action does not force on its targets: the actor's own, or one that a spell brings up later. */
export const isAside = ({ head, tail }, { isActor, comesLater }) =>
  isActor(head) || Boolean(comesLater?.(head)) || /\bregurgitat/.test(tail);

export function readSave(reading, plain, opensHit) {
  const found = !(reading.save && findResult(plain)) && findSave(plain);
  if (!found) return undefined;
  const isOwn = isAside(found, reading.context);
  const isReachable = !reading.attack || reading.list || /^if the /.test(plain);
  const isNew = !isOwn && !reading.asked && isReachable;
  const placed = isNew
    ? reading.attack
      ? placeRider(reading, found, opensHit)
      : placeFirstSave(reading, found)
    : undefined;
  if (placed === undefined) {
    Object.assign(reading, { save: null, list: null, isLost: Boolean(reading.asked) });
    return false;
  }
  // The 2024 layout names the targets after the DC.
  if (/ save: dc/.test(plain)) return placed && !/\(|\bthat (?:is|has|starts|ends|enters)/.test(found.tail);
  const results = splitTail(found.tail);
  return (results ? addResults(reading, results) : /^\)?$/.test(found.tail)) && placed;
}

export function readResult(reading, plain) {
  const always = /^(?:failure or success|hit or miss)[:,] /.exec(plain);
  if (always) {
    reading.list = reading.beside ?? reading.steps;
    return addOutcomes(reading, reading.list, plain.slice(always[0].length)).whole;
  }
  const result = findResult(plain);
  if (!result) {
    const results = reading.save && splitAtFailure(plain);
    return results ? addResults(reading, results) : undefined;
  }
  reading.list = null;
  // A labelled result is the first save's even after words about a later roll, and so is half damage.
  if (/^(?:success|failure by)|^on a succ.* half /.test(plain) && !reading.isLost)
    reading.save = reading.asked;
  const { save } = reading;
  if (!save) return false;
  if (!result.failed)
    return save.kind
      ? addSuccess(save, result.text)
      : /^(?:the|this) \w+ ends(?: on [\w ]+)?$/.test(result.text);
  if (result.when && /\binstead\b/.test(result.text)) return false;
  const text = save.kind ? result.text : result.text.replace(/,? instead of the \w+ condition,?/, '');
  const read = addOutcomes(reading, save.fail, text, { when: result.when });
  const half = save.kind && /,? or half\b.*/.exec(text);
  if (half)
    return addSuccess(save, half[0]) && readOutcomes(text.slice(0, half.index), reading.context).whole;
  if (!result.when && !read.stopped) reading.list = save.fail;
  return read.whole;
}
