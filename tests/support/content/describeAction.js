// An action's data on one line, so that a test can set it beside the text that it came from.
import { formatDice } from '../../../app/rules/dice';

const words = (...parts) => parts.filter(Boolean).join(' ');
const amounts = (parts) =>
  parts.map(({ dice, type, types }) => words(formatDice(dice), type ?? types?.join('/'))).join(' + ');
const guard = (when) =>
  when &&
  `[${when.assumed ? 'on' : 'off'}${when.hits ? ` after ${when.hits.count} hits` : ''}: ${when.text}]`;
const within = (steps) => `{${describeSteps(steps)}}`;
const save = ({ abilities, dc }) => `${abilities.join('/')} ${dc}`;

function lasting(duration) {
  if (duration?.kind === 'rounds') return `${duration.rounds} rounds`;
  if (duration?.kind === 'turn') return `to ${duration.of}'s ${duration.next ? 'next ' : ''}${duration.edge}`;
  return duration && `"${duration.text}"`;
}

const STEPS = {
  attack: (step) =>
    words(step.range, `+${step.toHit}`, within(step.hit), step.halfOnMiss && 'half on a miss'),
  save: (step) => words(save(step), step.targets?.area, within(step.fail), step.half && 'half'),
  damage: ({ parts, options }) =>
    words(
      amounts(parts),
      ...options.map(
        (option) => `(${option.label}${option.replaces ? ' =' : ' +'} ${amounts(option.parts)})`,
      ),
    ),
  heal: ({ dice }) => `heal ${dice ? formatDice(dice) : 'all'}`,
  tempHp: ({ dice }) => `temp ${formatDice(dice)}`,
  hpPool: ({ dice, fail }) => `${formatDice(dice)} HP of ${within(fail)}`,
  slay: () => 'dies',
  drain: ({ type, half }) => words('drain', half && 'half', type),
  siphon: ({ type, temporary, half }) => words('siphon', half && 'half', type, temporary && 'temp'),
  effect: ({ name, conditions, alternative, duration, escapeDc, ongoing, repeatSave: repeat }) =>
    words(
      [...new Set([name, ...conditions])].join('+'),
      alternative && `or ${alternative}`,
      lasting(duration),
      escapeDc && `escape ${escapeDc}`,
      ongoing &&
        `<${amounts(ongoing.parts)} at ${ongoing.of}'s ${ongoing.once ? 'next ' : ''}${ongoing.edge}>`,
      repeat &&
        `<${words(save(repeat), repeat.edge && `${repeat.once ? 'once at' : 'at'} ${repeat.edge}`, repeat.onDamage && `when hurt (${repeat.onDamage})`, repeat.fail.length && within(repeat.fail))}>`,
    ),
};

export const describeSteps = (steps) =>
  steps.map((step) => words(guard(step.when), step.self && 'self', STEPS[step.kind](step))).join(', ');

const refs = (list) =>
  list.map(({ action, spell, castLevel }) => words(spell ?? action, castLevel)).join('/');

export function describeAction({ steps, times, choices, routines, replacements }) {
  return [
    ...routines.map(({ uses, when }) =>
      words(guard(when), uses.map((use) => words(guard(use.when), use.count, refs(use.from))).join(', ')),
    ),
    ...replacements.map((swap) =>
      words(
        guard(swap.when),
        `swap ${swap.attacks} ${swap.of?.join('/') ?? 'any'} for ${refs(swap.with)} x${swap.times ?? 'any'}`,
      ),
    ),
    words(times > 1 && `${times} x`, describeSteps(steps)),
    ...choices.map((choice) => `${choice.name}: ${describeAction(choice)}`),
  ]
    .filter(Boolean)
    .join(' | ');
}
