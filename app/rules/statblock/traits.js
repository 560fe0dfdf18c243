// The traits that the tracker acts on, or brings up when they matter.
import { MAX_TEXT, plainOf, unmarked } from '../actions/sentences';
import { ABILITY, pattern, typesIn } from '../actions/words';
import { parseDice } from '../dice';
import { shortName } from './entries';

const MAY_MATTER = /\bturns?\b|\b0 h|\bdies\b|\bround\b|sav|regenerat|fortitude|evasion|magic resistance/i;
const REGAINS = /\b(?:regains|heals|regenerates) (?:\d+ \(([^)]+)\)|(\d[\dd +]*)) ?hp\b|^(\d+) ?hp\b/;
const AT_OWN_START =
  /\bat the start of (?:each of )?(?:its|the [\w' -]{1,30}'s) turns?\b|\bit starts its turn\b/;
const STOPPED_BY = /\b(?:takes|took|has taken|hasn't taken) ([^.]{0,80}?damage)/;
const ONLY_WITH_HP = /(?:if|as long as|while|provided|and) (?:that )?it has at least (?:1|one) hp/;
const DIES_WITHOUT = /\b(?:dies|destroyed) only if|\bif it starts its turn (?:with|at) 0 hp and\b/;
const FORTITUDE = pattern`(${ABILITY}) save (?:with a dc (?:of|equal to) |\(dc )(\d+) ?(?:\+|plus) ?the damage`;
const AT_ZERO =
  /^(?:[^.]*\. )?(?:if|when|the first time)\b[^.]*?\b(?:(?:reduces?|reduced|drops?|falls?|brought)\b(?! an? )[^.,]{0,40}\bto 0 hp|dies\b|is (?:killed|destroyed|slain))/;
const ABOUT_OTHERS =
  /^(?:if|when|the first time) (?:an?|any|another|one) |\b(?:creature|target|humanoid) (?:dies|drops|is (?:reduced|killed))|\b(?:reduces|drops) (?:an?|the target|that)\b/;
const OTHERS_TURN = /\b(?:creature|enemy|humanoid|target)s?\b[^.]{0,100}?\b(start|end)s? (?:its|a) turn/;
const OWN_TURN =
  /\bat the (start|end) of (?:each of )?(its|the [\w' -]{1,30}'s) turns?\b|^(?:if|when) (?:the [\w' -]{1,30}|it) (start|end)s its turn/;

function readRegeneration(name, plain) {
  const [first] = plain.split('. ');
  const [, bracketed, bare, typed] = REGAINS.exec(first) ?? [];
  const dice = parseDice(bracketed ?? bare ?? typed ?? /^regeneration \(?(\d+)\)?$/i.exec(name)?.[1]);
  if (!dice || !(AT_OWN_START.test(first) || /^regenerat/i.test(name)) || OTHERS_TURN.test(first))
    return null;
  const stopped = plain
    .split('. ')
    .find((sentence) => /doesn't function|hasn't taken|unless/.test(sentence) && STOPPED_BY.test(sentence));
  const stoppers = STOPPED_BY.exec(stopped ?? '')?.[1] ?? '';
  return {
    dice,
    stoppedBy: typesIn(stoppers),
    needsAll: stoppers.startsWith('both '),
    worksAtZero: DIES_WITHOUT.test(plain) && !ONLY_WITH_HP.test(first),
    conditional: /\b(?:if|while|when|as long as|provided|unless|and isn't|and is)\b/.test(
      first.replace(ONLY_WITH_HP, ''),
    ),
  };
}

/** How the creature stays at 1 HP, where the tracker can work that out. */
function readSurvival(plain) {
  const [, ability, base] = FORTITUDE.exec(plain) ?? [];
  if (ability && /\b1 hp\b/.test(plain)) {
    const [unless = ''] = /\b(?:unless|isn't|other than)[^.]*/.exec(plain) ?? [];
    return {
      save: {
        ability: ability.slice(0, 3),
        baseDc: Number(base),
        exceptTypes: typesIn(unless),
        exceptCritical: unless.includes('critical'),
      },
    };
  }
  const most =
    /\btakes (\d+) damage or less that would reduce it to 0 hp, it (?:is reduced|drops) to 1 hp/.exec(
      plain,
    )?.[1];
  return most ? { maxDamage: Number(most) } : null;
}

function momentOf(plain) {
  const others = OTHERS_TURN.exec(plain)?.[1];
  if (others) return others === 'start' ? 'othersStart' : 'othersEnd';
  for (const sentence of plain.split('. ').slice(0, 2)) {
    const own = OWN_TURN.exec(sentence);
    // After "the target takes…", "its turn" is the target's.
    const isOwn = own && !(own[2] === 'its' && /\b(?:creature|target)\b/.test(sentence.slice(0, own.index)));
    if (isOwn) return own[1] ?? own[3];
  }
  return null;
}

function readReminder(entry, plain, nameOf) {
  const reminder = { name: shortName(entry.name), text: entry.text };
  const regeneration = readRegeneration(entry.name, plain);
  if (regeneration) return { ...reminder, at: 'start', regeneration };
  const survival = readSurvival(plain);
  if (survival) return { ...reminder, at: 'zeroHp', survival: { ...survival, counter: nameOf(entry) } };
  const falling = AT_ZERO.exec(plain)?.[0];
  const at = falling && !ABOUT_OTHERS.test(falling.split('. ').at(-1)) ? 'zeroHp' : momentOf(plain);
  return at && { ...reminder, at };
}

/** `{ reminders, magicResistance, evasion }`. See docs/stat-blocks.md. */
export function readTraits(entries, nameOf) {
  const traits = entries
    .filter(
      ({ section, name, text }) =>
        section === 'traits' && text.length <= MAX_TEXT && MAY_MATTER.test(`${name} ${text}`),
    )
    .map((entry) => ({ entry, plain: plainOf(unmarked(entry.text).replaceAll('\n', ' ')) }));
  const has = (name, words) => traits.some(({ entry, plain }) => name.test(entry.name) || words?.test(plain));
  const evades = has(/^evasion\.?$/i) ? 'dex' : null;
  return {
    reminders: traits.map(({ entry, plain }) => readReminder(entry, plain, nameOf)).filter(Boolean),
    magicResistance: has(
      /^(?:greater )?magic resistance\.?$/i,
      /(?:^|\. )(?!while|if|when)[^.,]{1,50} has advantage on saves against (?:all other )?spells (?:and|or) (?:other )?magical effects(?:$|\.)/,
    ),
    evasion: has(/^avoidance\.?$/i) ? 'any' : evades,
  };
}
