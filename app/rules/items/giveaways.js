// The words by which an item's text gives away a curse, a trap or a disguise. When in doubt they match, since a
// paragraph that is left off can be switched on, and one that has been shared cannot be taken back.

const anyOf = (patterns, flags) => new RegExp(patterns.map(({ source }) => source).join('|'), flags);

const HEADING =
  '(?:curse[ds]?(?: of [^.:*_]{1,40})?|trap(?:ped)?|drawbacks?|side[ -]effects?|flaws?|catch|corruption|haunted|' +
  'jinx(?:ed)?|true nature|(?:hidden|secret) (?:propert(?:y|ies)|effects?|powers?|costs?))';

/** "Curse." or "Trap:" as a label, with any emphasis, at the start of a line or of a sentence. */
const LABEL = new RegExp(
  `^[\\s>#*_•-]*(?:the )?${HEADING}(?:[*_]{2}|[*_\\s]*(?:[.:!(–—]|- |$))|(?<=[.!?)] )[*_]*(?:the )?${HEADING}[*_]*[.:]`,
  'i',
);

/** The curse is on the item or its bearer, whoever else the paragraph speaks of. */
const ON_BEARER =
  /\b(?:(?:it|this(?: \w+){1,2}) is|it['’]s|(?:you|wearer|wielder|bearer|owner|user)(?: are| is| remains?| becomes?|['’]re))(?: also| \w+ly)? cursed\b|\bcurses (?:you|its|the (?:wearer|wielder|bearer|owner|user))\b|\b(?:result of|frees you from) the curse\b|\bthat (?:attunes|wears|dons|wields)\b.{0,200}curse/i;
const HARMLESS = anyOf(
  [
    // A spell that the item casts.
    /\bcrushing curse\b|\b(?:casts?|spells)\b.{0,400}\bcurse\b/,
    // A curse that it cures or guards against.
    /\bcurse-\w+|\b(?:ends|lifts|breaks|removes|cures|detects?|healed of|immune to|against|afflicted with)\b[^.]{0,30}\bcurses?\b/,
    /\b(?:against (?:being|becoming)|(?:can['’]?t|cannot) (?:be|become)) cursed\b|\bcurses (?:can['’]?t|cannot|have no) (?:affect|effect)/,
    // Some other thing in its story, or a rumour.
    /(?<=\w )(?<!\bis )a cursed \w+|(?<=\w )(?<!\b(?:the|these|are) )cursed \w+s\b|\b(?:say|belief)\b.{0,80} a cursed \w+/,
  ],
  'gi',
);
/** The curse is one that it lays on others. */
const OTHERS =
  /\b(?:bestow curse|targets?|foes?|enem(?:y|ies)|(?:each|a|the|one|that) (?:creature|spellcaster))\b/i;

/** Harm that is never called a curse: it binds its bearer, or works without their knowledge. */
const UNNAMED = anyOf(
  [
    /unwilling to (?:part|give|remove)/,
    /(?:can['’]?t|cannot|unable to|refuses? to) (?:willingly |voluntarily )?(?:part with|unattune|(?:end|break) \w+ attunement|take (?:it|them) off|(?:remove|doff|drop|discard) (?:it|them)\b)/,
    /(?:^|\b(?:worn|donned|attuned|on),? )(?:it|th(?:e|is) (?!reduction|stopper)\w+) (?:can['’]?t|cannot) be (?:removed|taken off)/,
    /unbeknown|unknown to (?:you|its|the)|without (?:your|their|the \w+['’]s) knowledge/,
    /(?:you|wearer|wielder|bearer|owner|players?) (?:is|are) (?:unaware|not (?:told|aware))/,
    /\b(?:is|(?<!while you )are|it|also) secretly\b|^secretly\b/,
    /\b(?:it|this(?: \w+)?) is (?:also )?(?:a trap|booby-trapped|haunted|possessed|jinxed|a mimic)\b/,
    /identify(?: spell)? (?:fails|does not|doesn['’]t|won['’]t|will not)/,
  ],
  'i',
);

/** An unlabelled curse usually opens with the bearer's saving throw. */
const BEARERS_SAVE = /(?<!of )\byou must (?:succeed|make)\b/i;

const plain = (text) => text.replace(/[*_]/g, '');

export const mentionsCurse = (text) => /curse/i.test(text);

export const hasCurseLabel = (line) => LABEL.test(line);

const givesAway = (sentence, isAboutOthers) =>
  ON_BEARER.test(sentence) ||
  UNNAMED.test(sentence) ||
  (!isAboutOthers && /\bcurse/i.test(sentence.replace(HARMLESS, '')));

/** Where a curse or a trap begins in a line, or -1: at its label, or else at the first sentence that belongs to it. */
export function curseStart(line) {
  const label = line.search(LABEL);
  const others = line.search(OTHERS);
  const sentences = [...line.matchAll(/\S.*?(?:[.!?](?= |$)|$)/g)].filter(
    ({ index }) => label < 0 || index < label,
  );
  const telling = sentences.find(({ 0: text, index }) =>
    givesAway(plain(text), others >= 0 && others < index + text.length),
  );
  if (!telling) return label;
  return sentences.find((sentence) => sentence === telling || BEARERS_SAVE.test(sentence[0])).index;
}

const SEEMS =
  '(?:(?:appears?|seems?) to be|(?:looks|tastes|smells) (?:just |exactly )?like|(?<!though it )resembles|mistaken for|' +
  '(?:poses|posing|disguised|identifies|masquerades) as|passes for)';
const ITEM_NAME =
  '(?:potion|elixir|oil|dust|bag|ring|wand|staff|rod|scroll|amulet|cloak|boots|gloves|helm|belt|armou?r|shield|' +
  "sword|mace|dagger|periapt|necklace|robe|stone) of (?!(?:the|an?|some|sorts?)\\b)[\\p{L}’'-]+" +
  "(?: (?!(?:or|and|but|until|to|that|when|even|however|with|in|from)\\b)[\\p{L}’'-]+)?";
const POSES_AS = new RegExp(`${SEEMS} (?:[^.,;]{0,60}? )??(${ITEM_NAME})`, 'iu');
const IS_NOT_WHAT_IT_SEEMS = new RegExp(
  `${SEEMS}[^\\n]{1,160}?\\b(?:is (?:actually|really)|in (?:truth|fact|reality),? it)\\b|` +
    '\\bin (?:truth|reality),? it is an? |' +
    "\\b(?:is|it[’']s) (?:actually|really) (?:an? )?(?:poison|mimic|trap|fake)|tastes like[^\\n]{1,80}\\bidentify\\b",
  'i',
);

/** "A ring of thorns" may only say how a thing looks. A potion, or a name in capitals, is another item. */
const SURELY_AN_ITEM = /^(?:[Pp]otion|[Ee]lixir|[Ss]croll)| of \p{Lu}/u;

/**
 * For an item that may pass for something else, `{ posesAs, isSure }`. `posesAs` is that item's name, if the text
 * gives one. Unless it `isSure`, it is a disguise only if there is such an item.
 */
export function disguiseIn(description) {
  const text = plain(description);
  const posesAs = POSES_AS.exec(text)?.[1];
  const isSure = IS_NOT_WHAT_IT_SEEMS.test(text) || SURELY_AN_ITEM.test(posesAs ?? '');
  return posesAs || isSure ? { posesAs, isSure } : undefined;
}

const CURSED_TAG = /^(?:the |an? )?(?:ac)?cursed,? |\s*[([]cursed?\b[^)\]]*[)\]]|\s*[,:–—-] ?cursed?!*$/gi;
const HARM =
  /curse|vulnerab|berserk|attraction|strangl|murderous|thirsting|hunger|backbit|clumsi|weakness|misfortune|folly|betray|treacher/i;

/** A name without the words that tell of a curse: "Ring" for "Cursed Ring", "Armor" for "Armor of Vulnerability". */
export function innocentName(name) {
  const untagged = name.replace(CURSED_TAG, '').trim();
  const [head] = untagged.split(/,| of /);
  if (!HARM.test(untagged)) return untagged;
  return head
    .split(' ')
    .filter((word) => !HARM.test(word))
    .join(' ');
}

export const isTaggedCursed = (name) => name.search(CURSED_TAG) >= 0;
