// Damage, healing and conditions that come with no attack roll and no saving throw.
import { capitalised } from '../text';
import { readHealing, readSwallowing } from './clauses';
import { readOutcomes } from './outcomes';
import { readOwnEffect } from './ownEffects';
import { readWhen } from './when';
import { CONDITION, VICTIM, pattern } from './words';

const HEALS = /\b(?:regains?|gains?|heals?) (?=\d|all )/;
const HARMS = /\b(?:takes?|deals?|dealing|suffers?) (?:an (?:extra|additional) )?(?=\d)|^(?=\d+(?:d\d| \())/;
const AFFLICTS = pattern`^(?:(?:you or )?(?:an?|the|one) (?:willing )?${VICTIM}(?: you touch)?|(if [^,]*), it) (?=(?:becomes|is|has the) ${CONDITION})`;
const TRIGGER =
  /\b(?:if|when|whenever|while|until|the (?:first|next) time|each time|for (?:every|each)|that (?:enters|starts|ends|touches|hits)|otherwise)\b/;
const ON_A_HIT = /\b(?:hits?|attacks?|attacker|strikes?)\b/;
const IS_VICTIM = pattern`\b(?:${VICTIM}s?|ally|allies|host)\b`;
const NOT_A_CREATURE = /(?<!with the )\b(?:object|structure|wall|you)s?(?: each| also)? $/;
const SLAYS = /^(if the [\w ]+ has \d+ hp or fewer), it dies$/;
const UNLIKELY = /^otherwise|\bthe spell fails$/;
const EACH_TURN = /\bat the (?:start|end) of\b/;

/** The whole sentence is the switch, since its trigger may stand on either side of the amount. */
const switched = (steps, plain) =>
  steps.map((step) => ({
    ...step,
    when: { text: capitalised(plain), assumed: !UNLIKELY.test(plain) },
  }));

function readUnrolledHealing(plain) {
  const at = plain.search(HEALS);
  const read = at >= 0 && readHealing(plain.slice(at));
  if (!read) return null;
  const head = plain.slice(0, at);
  const subject = head.replace(/^(?:if|when|while) [^,]*, (?!it )/, '');
  const self = Boolean(subject) && !IS_VICTIM.test(subject);
  const steps = read.steps.map((step) => (self ? { ...step, self } : step));
  if (TRIGGER.test(head)) return { steps: switched(steps, plain), whole: false };
  return { steps, whole: read.whole && at + read.length === plain.length && !head.includes(' and ') };
}

function readUnrolledDamage(plain, context) {
  const verb = HARMS.exec(plain);
  if (!verb) return null;
  const head = plain.slice(0, verb.index);
  const isTaken = /^(?:take|suffer)/.test(verb[0]);
  if (isTaken && (NOT_A_CREATURE.test(head) || !(IS_VICTIM.test(head) || head.endsWith('it ')))) return null;
  const rest = plain.slice(verb.index + verb[0].length);
  const [amount] = rest
    .replace(' extra ', ' ')
    .replace(context.isLater ? / (?:to the target )?if .*/ : '', '')
    .split(/ (?=when|each time|for every|for each|on a hit|to (?:each|any|a)\b)(?![^(]*\))/);
  const { steps, whole } = readOutcomes(amount, context);
  if (steps[0]?.kind !== 'damage') return null;
  // What a lasting spell adds to later hits is not dealt as it is cast.
  const ridesOnHits =
    Boolean(context.spellDuration) && ON_A_HIT.test(plain) && !/^(?:the target(?!'s)|as you hit)/.test(plain);
  if (ridesOnHits && !context.isLater) return null;
  if (context.isLater) return { steps, whole: false };
  if (TRIGGER.test(plain)) return { steps: switched(steps, plain), whole: false };
  return { steps, whole: whole && amount === rest && !head.includes(' and ') };
}

function readUnrolledCondition(plain, context) {
  const [subject, proviso] = AFFLICTS.exec(plain) ?? [];
  const read =
    subject && readOutcomes(plain.slice(subject.length), { ...context, when: proviso && readWhen(proviso) });
  return read?.steps.length > 0 ? read : null;
}

function readSlaying(plain) {
  const clause = SLAYS.exec(plain)?.[1];
  return clause && { steps: [{ kind: 'slay', when: readWhen(clause) }], whole: true };
}

/** A plain sentence as `{ steps, whole }`, or null. */
export function readUnrolled(plain, context) {
  if (EACH_TURN.test(plain) && !context.isLater) return null;
  if (context.isRider || readSwallowing(plain)) return readOutcomes(plain, context);
  return (
    readSlaying(plain) ??
    readUnrolledDamage(plain, context) ??
    readUnrolledHealing(plain) ??
    readUnrolledCondition(plain, context) ??
    readOwnEffect(plain, context)
  );
}
