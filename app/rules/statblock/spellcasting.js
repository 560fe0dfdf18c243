import { MAX_TEXT, sentencesOf, unmarked } from '../actions/sentences';
import { ABILITY, pattern } from '../actions/words';
import { crValue } from '../boss/crBands';
import { SIGN, parseBonus } from '../dice';
import { readListedSpell, readSpellList } from '../spells/spellLists';
import { proficiencyBonus } from './layout';
import { abilityModifier } from './rollable';

const NAMES_ABILITY = pattern`\bability(?: score| modifier)? is (${ABILITY})|\b(?:using|uses) (${ABILITY})|\b(${ABILITY}) as (?:its|the)`;
const TO_HIT = pattern`(${SIGN} ?\d+) (?:to hit|(?:to|with|on) spell attack)|attack(?: bonus| modifier)?:? (${SIGN}\d+)`;
const CASTER_LEVEL = /\b(\d+)(?:st|nd|rd|th)[- ]+level (?:spell ?)?caster|\blevel (\d+) (?:spell ?)?caster/;
/** One or a few spells named in a sentence, with no list. */
const CASTS =
  /\bcasts? (?!one of|any|a spell|the following|spells?\b|it\b)(?:the )?((?:\([^()]*\)|[^.(]){3,160}?)(?= spell\b| on \w+self| at will| (?:once|twice|in response|\d|\w+ times)|,? (?:requiring|using|without)|\.|$)/;
const SAYS_MORE = /\b(?:if|while|when|only|until|instead|ends|duration|twice|in addition|also)\b/;

function readNamedSpells(intro) {
  const [, names] = CASTS.exec(intro) ?? [];
  const spells = names?.split(/,? or (?![^(]*\))(?!destroy|plants)|, (?![^(]*\))/i).map(readListedSpell) ?? [
    null,
  ];
  return spells.includes(null) ? [] : spells.map((spell) => ({ ...spell, perDay: null, usesSlot: false }));
}

function readEntry({ name, text }) {
  if (text.length > MAX_TEXT || !(/spellcasting|spells/i.test(name) || /spellcasting ability/i.test(text)))
    return null;
  const { intro, spells, slots, unread } = readSpellList(unmarked(text));
  const isAlsoAtWill = /\bcast [^.:]* at will\b/.test(intro);
  const named =
    spells.length === 0 || isAlsoAtWill
      ? readNamedSpells(
          isAlsoAtWill ? intro.replace(/(?<=cast [\w ]+) and (?!good)(?=[\w ]+ at will)/, ', ') : intro,
        )
      : [];
  if (named.length + spells.length === 0) return null;

  const sentences = sentencesOf(intro.replace(/[•-] ?$/, '').trim());
  const plain = sentences.map((sentence) => sentence.plain).join('. ');
  const captured = (words) => words.exec(plain)?.slice(1).find(Boolean);
  const toHit = captured(TO_HIT);
  return {
    ability: captured(NAMES_ABILITY)?.slice(0, 3) ?? null,
    dc: Number(captured(/\bdc:? ?(\d+)/)) || null,
    toHit: toHit ? parseBonus(toHit) : null,
    casterLevel: Number(captured(CASTER_LEVEL)) || null,
    slots,
    spells: [...named, ...spells],
    unread: [
      ...sentences
        .filter((sentence) => SAYS_MORE.test(sentence.plain.replace(/only \w+ components/, '')))
        .map((sentence) => sentence.text),
      ...unread,
    ],
  };
}

/** What a list leaves out follows from what it prints, or else from the creature's score and proficiency. */
function withFigures(casting, { abilities, cr }) {
  const modifier = casting.ability && abilities ? abilityModifier(abilities[casting.ability]) : null;
  const byRule = modifier === null || !cr ? null : modifier + proficiencyBonus(cr);
  const toHit = casting.toHit ?? (casting.dc ? casting.dc - 8 : byRule);
  return {
    ...casting,
    modifier,
    toHit,
    dc: casting.dc ?? (toHit === null ? null : toHit + 8),
    casterLevel: casting.casterLevel ?? (cr ? Math.max(1, crValue(cr)) : null),
  };
}

/** For each of a block's `entries`, the spells that it casts and with what figures, or null. */
export function readSpellcasting(entries, block) {
  const read = entries.map(readEntry);
  const main = read.find((casting, at) => casting && /spellcasting/i.test(entries[at].name));
  return read.map((casting) => {
    if (!casting) return null;
    const borrows = main && !casting.ability && !casting.dc;
    return withFigures(
      borrows ? { ...casting, ability: main.ability, dc: main.dc, toHit: main.toHit } : casting,
      block,
    );
  });
}
