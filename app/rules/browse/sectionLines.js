import { foldedLines, unfold } from './variants';

/** The sections share about one screenful of rows. */
const [ROWS, LEAST_ROWS] = [9, 3];

/**
 * The sections of a search as the lines of one list: a heading, with the `count` of matches if some are left out, and
 * a line for each `match` shown. Sections in `wholeIds` show them all, and families in `openIds` show their members.
 */
export function sectionLines(sections, wholeIds, openIds) {
  const most = Math.max(LEAST_ROWS, Math.floor(ROWS / sections.length));
  return sections.flatMap((section) => {
    const matches = foldedLines(section.type, section.found);
    const isCut = matches.length > most && !wholeIds.includes(section.id);
    const shown = unfold(isCut ? matches.slice(0, most) : matches, openIds);
    return [
      { section, isHeading: true, count: isCut ? matches.length : null },
      ...shown.map((match) => ({ section, match })),
    ];
  });
}
