import { NUMBER, numberOf, pattern } from './words';

const FEET = String.raw`(\d+) ?-* ?(?:foot|feet)`;
const BEING = '(?:creature|target|humanoid|enemy|enemie|beast|ally|allie)';
const AREAS = [
  [pattern`${FEET}[- ]long[^.]{0,22}? line\b`, 'line'],
  [pattern`\bline (?:[a-z]+ ){0,6}${FEET} long`, 'line'],
  [pattern`${FEET}[- ](cone|line|cube|emanation|square)`],
  [pattern`${FEET}[- ]+radius`, 'radius'],
];
const NEARBY = pattern`\bwithin (\d+) feet`;
const SEVERAL = pattern`\b(?:up to |targets |choose )?(${NUMBER})(?<!\bone|\d) (?:(?!of |feet )[\w-]+ ){0,3}${BEING}s\b`;
const EVERYONE = pattern`\b(?:each|every|all|any) (?:[\w,-]+ ){0,4}?${BEING}|\b${BEING}s\b(?! (?:an?|one|up|itself)\b)|\beach of\b(?! its| your)`;
const SINGLE = pattern`\b(?:one|an?|another|the|that) (?:[\w-]+ ){0,4}?(?:${BEING}|attacker)\b`;

/** Whom plain words aim at. `count` is null where they give no number, and `area` is as a row would show it. */
export function readTargets(text) {
  const several = SEVERAL.exec(text);
  const everyone = EVERYONE.exec(text);
  const count = several && !/\bother\b/.test(several[0]) ? numberOf(several[1]) : null;
  for (const [words, name] of AREAS) {
    const [, feet, shape = name] = words.exec(text.replace(/\blight (?:in|for) [^.]*/g, '')) ?? [];
    if (feet) return { count, area: `${feet}-foot ${shape}` };
  }
  if (several) return { count, area: null };
  if (!everyone) return { count: SINGLE.test(text) ? 1 : null, area: null };
  const feet = NEARBY.exec(text.slice(everyone.index).split('. ')[0])?.[1];
  return { count: null, area: feet ? `within ${feet} feet` : null };
}

/** The same for several sentences. The last asks for the roll, and an area of its own comes before the others'. */
export function readAim(sentences) {
  const last = readTargets(sentences.at(-1) ?? '');
  return last.area || sentences.length < 2 ? last : readTargets(sentences.join('. '));
}
