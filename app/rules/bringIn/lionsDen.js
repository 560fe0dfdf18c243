import { Refusal } from '../refusal';
import { grouped } from '../text';
import { skipped } from './findings';
import { readCampaign } from './lionsDen/campaign';
import { readCharacterSheet, readPlayer } from './lionsDen/characters';
import { readCreature } from './lionsDen/creature';
import { readItem, readSpell } from './lionsDen/spellsAndItems';
import { createXmlReader, fieldsOf } from './lionsDen/xml';
import { monsterFinding } from './records/monster';
import { lookUp, quoted } from './values';

const ROOTS = ['compendium', 'data', 'campaign', 'characters', 'pc'];
const LINK_LISTS = ['collection', 'source'];

const readMonster = (element, spellLevelOf) => monsterFinding(readCreature(element, spellLevelOf));
const READERS = {
  monster: readMonster,
  npc: readMonster,
  spell: readSpell,
  item: readItem,
  pc: readPlayer,
  character: readCharacterSheet,
};

function checkRoot(name) {
  if (LINK_LISTS.includes(name)) {
    throw new Refusal(
      'It is a collection, which only lists other files. Choose those files, or the compendium that is built from them.',
    );
  }
  if (!ROOTS.includes(name)) {
    throw new Refusal(
      `It is XML, but not from Fight Club 5 or Game Master 5: it starts with ${quoted(name)}.`,
    );
  }
}

const brokenReason = ({ line, truncated }) =>
  truncated
    ? 'The file ends part-way through. Copy or export it again for the rest.'
    : `Its XML is broken after line ${grouped(line)}.`;

/** Reads the XML of Lion's Den's Fight Club 5 and Game Master 5: a compendium, a campaign or characters. */
export function createLionsDenReader({ title, spellLevelOf }) {
  let root;
  let ready = [];
  const campaignAsRoot = { name: 'campaign', children: [] };
  const xml = createXmlReader({
    onRoot: (name) => checkRoot((root = name)),
    onElement: (element) => (root === 'campaign' ? campaignAsRoot.children : ready).push(element),
    onBroken: (problem) => ready.push(skipped(problem.name || title, brokenReason(problem))),
  });

  function* take() {
    const elements = ready;
    ready = [];
    for (const element of elements) {
      if (element.skipped) yield element;
      else if (element.name === 'campaign') yield* readCampaign(element, title);
      else if (lookUp(READERS, element.name)) yield READERS[element.name](element, spellLevelOf);
      else if (element.children.length > 0 && element.name !== 'imagedata') {
        yield skipped(
          fieldsOf(element).name ?? element.name,
          'The app keeps no classes, races, feats or the like.',
        );
      }
    }
  }

  return {
    write(piece) {
      xml.write(piece);
      return take();
    },
    end() {
      xml.end();
      if (root === 'campaign') ready.push(campaignAsRoot);
      return take();
    },
  };
}
