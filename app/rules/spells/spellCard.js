import { dotted } from '../text';

export const levelText = (level) => (level === 0 ? 'Cantrip' : `Level ${level}`);

/** "Level 3 · Evocation · Concentration", from a spell's row. */
export const describeSpell = ({ level, school, concentration, ritual }) =>
  dotted(levelText(level), school, concentration && 'Concentration', ritual && 'Ritual');

/** A whole spell's `[label, text]` lines, less those that are blank. */
export const spellFacts = (spell) =>
  [
    ['Casting time', spell.castingTime],
    ['Range', spell.range],
    ['Components', spell.components],
    ['Duration', spell.duration],
    ['Classes', spell.classes.join(', ')],
  ].filter(([, text]) => text);

/** A whole spell's text as Markdown, with what it does at higher levels. */
export const spellBody = ({ description, higherLevel }) =>
  higherLevel ? `${description}\n\n**At higher levels.** ${higherLevel}` : description;
