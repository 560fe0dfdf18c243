// What follows from the attacks of a routine: "If both attacks hit a Medium or smaller target, it is grappled."
import { readAction } from '../action';

const OPENS = /^(?:If [^,]*\b(?:hits?|damage)\b|On a hit,)/;
const ASKS_MORE = /\b(?:and(?! deals damage| the \w+ has not swallowed)|that|living|while|small|tiny)\b/;

/** An attack that is made by name, and then a result of its hit. The result means nothing without that attack. */
export const RIDES_ON_ANOTHER =
  /^[^.:]*\b(?:makes (?:one|an?) [^.:]*attack|attacks (?:once )?with)[^.:]*\. (?:On a hit|If [^,]*hits)/;

/** The switch, with the `hits` that turn it on: a `count`, by the attacks that it names or else by any. */
function withHits(when, names) {
  const clause = when.text.toLowerCase();
  const several = /\b(?:(both|two|twice)|three)\b/.exec(clause);
  const count = several ? (several[1] ? 2 : 3) : 1;
  const of = names.filter((name) => clause.includes(name.toLowerCase().replace(/s$/, '')));
  return { ...when, assumed: !ASKS_MORE.test(clause), hits: { count, of } };
}

/** The `sentences` that its `routines` leave over, as `{ steps, unread }`. */
export function readRider(name, sentences, routines, actor) {
  const at = sentences.findIndex((sentence) => OPENS.test(sentence));
  const text = sentences
    .slice(at)
    .join(' ')
    .replace(/^On a hit,/, 'If the attack hits,');
  const { steps = [], unread } = at < 0 ? {} : readAction(name, text, { ...actor, isRider: true });
  if (steps.length === 0 || !steps.every(({ when }) => when)) return { steps: [], unread: sentences };
  const names = routines.flatMap(({ uses }) => uses.flatMap(({ from }) => from.map(({ action }) => action)));
  return {
    steps: steps.map((step) =>
      OPENS.test(step.when.text) ? { ...step, when: withHits(step.when, names) } : step,
    ),
    unread: [...sentences.slice(0, at), ...unread],
  };
}
