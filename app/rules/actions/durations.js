import { NUMBER, VICTIM, numberOf, pattern } from './words';

const ROUNDS = { round: 1, min: 10, minute: 10, hour: 600, day: 14_400 };
const OWNER = String.raw`(its?|is|your|(?:the|that) [^ ,]+(?: [^ ,]+){0,3}?|[^ ,]+'s)`;
const OF_TARGET = pattern`^(?:its?|is)$|\b${VICTIM}'?s$`;

const SPAN = pattern`\b(${NUMBER}|an?) (round|minute|min|hour|day)s?\b`;
const FOR_A_SPAN = pattern`\bfor (?:up to |the next )?${SPAN.source}`;
const UNTIL_A_TURN = pattern`\b(?:until|before(?= the end)) (?:(?:the )?(start|end) of )?(?:${OWNER} )??(next )?turn\b`;
const FOR_THE_SPELL = /\bfor the (?:spell's )?duration(?: of the spell)?|\buntil (?:the|this) spell ends/;
const IN_WORDS = /\b(?:until|while|(?:for )?as long as|for (?=\d)|permanently).*/;
const EACH_TURN = pattern`\bat the (start|end) of (?:each of )?${OWNER} (next )?turns?\b`;

const whose = (owner = 'its') => (OF_TARGET.test(owner) ? 'target' : 'source');

/** A spell's own "Concentration, up to 1 minute". Null for one that is over at once. */
export function readSpan(text) {
  const plain = text.toLowerCase().trim();
  const [words, count, unit] = SPAN.exec(plain) ?? [];
  if (words) return { kind: 'rounds', rounds: (numberOf(count) || 1) * ROUNDS[unit], text: `for ${words}` };
  return /^$|^instant/.test(plain) ? null : { kind: 'text', text: plain };
}

/** The duration that a clause gives, as `{ duration, words }`, or null. `spellDuration` is that of the spell being read. */
export function findDuration(clause, spellDuration) {
  const turn = UNTIL_A_TURN.exec(clause);
  if (turn) {
    const [words, edge = 'start', owner, next] = turn;
    return { words, duration: { kind: 'turn', edge, of: whose(owner), next: Boolean(next), text: words } };
  }
  const span = FOR_A_SPAN.exec(clause)?.[0];
  if (span) return { words: span, duration: readSpan(span) };
  const spell = FOR_THE_SPELL.exec(clause)?.[0];
  const words = spell ?? IN_WORDS.exec(clause)?.[0];
  return words ? { words, duration: (spell && spellDuration) || { kind: 'text', text: words } } : null;
}

/** "at the start of each of its turns" as `{ timing: { edge, of, once }, words }`, or null. */
export function findTiming(clause) {
  const [words, edge, owner, next] = EACH_TURN.exec(clause) ?? [];
  return words ? { words, timing: { edge, of: whose(owner), once: Boolean(next) } } : null;
}
