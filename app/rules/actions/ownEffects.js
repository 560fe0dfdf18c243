// What a monster does to itself with no roll: it turns invisible, or raises its AC as a reaction.
import { effectOf } from './clauses';
import { findDuration } from './durations';

const TURNS_INVISIBLE =
  /^(?:(?:if|when|while) [^,]*, )?(it|the [\w' -]{1,40}?)( or a creature it touch(?:es)?| and [\w ]{1,40}?)? (?:magically )?(?:is|becomes?|turns) invisible\b(?! (?:with|to) )(.*)/;
const RAISES_AC = /^when the [\w' -]{1,40} is hit\b[^,]*, it gains? a \+\d bonus to ac \(including against/;

function readInvisibility(plain, { isActor }) {
  const [, subject, also = '', rest] = TURNS_INVISIBLE.exec(plain) ?? [];
  const mayTouch = also.startsWith(' or ');
  const isOwn =
    subject === 'it' ? /^(?:if|when) (?!.*\b(?:target|creature)\b)/.test(plain) : subject && isActor(subject);
  if (!isOwn && !mayTouch) return null;
  const { duration } = findDuration(rest) ?? {};
  const effect = effectOf('Invisible', {
    conditions: ['Invisible'],
    duration: duration?.kind === 'text' ? null : (duration ?? null),
  });
  return mayTouch ? effect : { ...effect, self: true };
}

/** A plain sentence as `{ steps, whole }`, or null. */
export function readOwnEffect(plain, context) {
  const toOwnTurn = { kind: 'turn', edge: 'start', of: 'source', next: true, text: 'until its next turn' };
  const step = RAISES_AC.test(plain)
    ? effectOf(context.name, { self: true, duration: toOwnTurn })
    : readInvisibility(plain, context);
  return step && { steps: [step], whole: false };
}
