import panels from '../../assets/data/reference.json';
import { CONDITIONS, conditionRule } from './conditionText';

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
