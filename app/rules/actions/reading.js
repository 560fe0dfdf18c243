// What the readers of steps.js and saveSteps.js share.
import { findEffect, isLasting, joinEffect } from './lasting';
import { readOutcomes } from './outcomes';

export const HAS_RULES =
  /\b(?:if|when|whenever|can|can't|must|until|while|provided|for \d+|lasts|damage|hp|moves|teleports|flies|jumps|leaps|obscure[sd]|terrain|trigger|\d*d\d+)\b/;
const SHARES_DURATION =
  /^(?:until (?:the|this) (grapple|poison) ends|while (?:it is )?(\w+)(?: in this way)?)$/;

export const withoutSenses = (plain) => plain.replace(/\bcan (?:see|hear)\b/g, '');

/** Adds the outcomes in `text` to `list`. An effect that lasts as long as an earlier one becomes part of it. */
export function addOutcomes(reading, list, text, more) {
  const read = readOutcomes(text, { ...reading.context, ...more });
  for (const step of read.steps) {
    const shared = SHARES_DURATION.exec(step.duration?.text ?? '');
    const earlier = shared
      ? findEffect(reading.effects, shared[1] ?? shared[2])
      : read.steps.includes(list.at(-1)) && list.at(-1);
    if (shared && earlier) step.duration = earlier.duration;
    const isSame =
      list.includes(earlier) &&
      isLasting(earlier) &&
      (shared || (earlier.duration?.text === step.duration?.text && !step.ongoing));
    if (isSame && earlier.when?.text === step.when?.text && joinEffect(earlier, step, Boolean(shared)))
      continue;
    list.push(step);
    if (step.kind === 'effect') reading.effects.push(step);
  }
  Object.assign(reading, { lastWhen: read.when, aboutTarget: read.aboutTarget });
  return read;
}
