import panels from '../../assets/data/reference.json';
import { CONDITIONS, conditionRule } from './reference/conditionText';
import { searchKeys } from './search/match';

function conditionsPanel(edition) {
  const blocks = CONDITIONS.map((name) => `### ${name}\n\n${conditionRule(name, edition)}`);
  return { id: 'conditions', title: 'Conditions', blocks };
}

/**
 * An edition's panels, as {id, edition, title, body} with a markdown body. In the data, a block is one
 * text where the editions agree, and otherwise a text for each edition that has the rule.
 */
export function referencePanels(edition) {
  return [conditionsPanel(edition), ...panels].map(({ id, title, blocks }) => {
    const texts = blocks.map((block) => (typeof block === 'string' ? block : block[edition]));
    return { id, edition, title, body: texts.filter(Boolean).join('\n\n') };
  });
}

/** A condition has a heading, and a rule of another panel may open with its name in bold. */
const RULE_STARTS = { headed: /\n\n(?=### )/, bold: /\n\n(?=\*\*[^*\n]+\.\*\*)/ };
const RULE_NAME = /^(?:### (.+)\n\n|\*\*([^*\n]+)\.\*\* )/;

function entriesOfPanel({ id, title, body }) {
  const parts = body.split(body.startsWith('### ') ? RULE_STARTS.headed : RULE_STARTS.bold);
  const entry = (key, name, shown, text) => ({
    id: key,
    name,
    panel: title,
    body: shown,
    text: text.replace(/[*#|]|-{3,}/g, ''),
    ...searchKeys(name, text),
  });
  const rules = parts.flatMap((part, at) => {
    const [opening, heading, bold] = RULE_NAME.exec(part) ?? [];
    const text = part.slice(opening?.length);
    return opening ? entry(`${id}:${at}`, heading ?? bold, text, text) : [];
  });
  return [entry(id, title, body, parts.filter((part) => !RULE_NAME.test(part)).join('\n')), ...rules];
}

const entriesIn = {};

/** An edition's panels and the named rules in them, for a search: `{ id, name, panel, body, text }` with search keys. */
export const ruleEntries = (edition) =>
  (entriesIn[edition] ??= referencePanels(edition).flatMap(entriesOfPanel));
