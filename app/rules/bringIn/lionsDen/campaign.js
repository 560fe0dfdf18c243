import { embedded, skipped } from '../findings';
import { groupFindings } from '../records/group';
import { monsterFinding, readHitDice } from '../records/monster';
import { noteFindings, shortened } from '../records/note';
import { plainToMarkdown, withoutEditionMark } from '../records/wording';
import { asInteger, joined, paragraphs } from '../values';
import { readPlayer } from './characters';
import { readCreature } from './creature';
import { readItem, readSpell } from './spellsAndItems';
import { childrenOf, fieldsOf } from './xml';

const PARTS = ['pc', 'npc', 'encounter', 'note', 'item', 'adventure', 'monster', 'imagedata'];
const WHO_LENGTH = 200;

/** "Wolf" from "Wolf [5.5e] 2". */
const individualName = (label = '') => withoutEditionMark(label).replace(/ \d+$/, '').trim();

function* spellsOf(creature) {
  for (const spell of childrenOf(creature, 'spell')) yield embedded(readSpell(spell));
}

function npcCard(npc) {
  const { label, name } = fieldsOf(npc);
  return embedded(monsterFinding({ ...readCreature(npc), name: label ?? name }));
}

/** An NPC that was only given a name still has the app's default figures, but nothing to do in a fight. */
const hasStatBlock = (npc) => npc.children.some(({ name }) => name === 'action' || name === 'trait');

function npcLine(npc) {
  const { label, name = '', text = '' } = fieldsOf(npc);
  const role = label && individualName(label) !== individualName(name) ? name : '';
  const who = joined([role, shortened(text.replace(/\s+/g, ' '), WHO_LENGTH)], '. ');
  return withoutEditionMark(joined([label ?? name, who], ': '));
}

/** An item's line of loot. The stock text of ordinary gear, which ends in its source, is left out. */
function lootLine(item) {
  const { name = '', quantity, text = '' } = fieldsOf(item);
  const ownText = readItem(item).skipped && !/^Source:/m.test(text) ? text.replace(/\s+/g, ' ') : '';
  return joined(
    [`${asInteger(quantity) > 1 ? `${quantity} × ` : ''}${withoutEditionMark(name)}`, ownText],
    ': ',
  );
}

function* magicItemsOf(element) {
  for (const item of childrenOf(element, 'item').map(readItem)) if (!item.skipped) yield embedded(item);
}

/** An individual with HP of its own is a creature of its own. Any other is one more of its stat block. */
function encounterMonster(element) {
  const { label, name, hd = '', hpmax } = fieldsOf(element);
  const ownName = individualName(label) !== individualName(name) && individualName(label);
  const ownHp = readHitDice(hd)?.average !== asInteger(hpmax);
  return {
    monster: embedded(monsterFinding({ ...readCreature(element), name: (ownHp && ownName) || name })),
    role: ownName && `${ownName}: ${individualName(name)}`,
  };
}

function* readEncounter(encounter, byUid) {
  const creatures = [];
  const roles = new Set();
  const { name = '', text, description } = fieldsOf(encounter);
  const combatants = [encounter, ...childrenOf(encounter, 'combatant')];
  for (const element of combatants.flatMap((combatant) => childrenOf(combatant, 'monster'))) {
    const fields = fieldsOf(element);
    const known = byUid.get(fields.uid);
    if (element.text || (fields.name && !fields.abilities && !fields.hp && !fields.hpmax)) {
      creatures.push({ name: withoutEditionMark(element.text || fields.name) });
    } else if (fields.name) {
      const { monster, role } = encounterMonster(element);
      creatures.push({ monster });
      roles.add(role);
      yield* spellsOf(element);
    } else if (known?.name === 'npc') {
      creatures.push({ monster: npcCard(known) });
    } else if (!known) {
      yield skipped(`A combatant of ${name}`, 'It refers to a creature that is not in the file.');
    }
  }
  const notes = childrenOf(encounter, 'note').map(fieldsOf);
  const texts = notes.map((note) =>
    paragraphs(note.name && `**${note.name}**`, plainToMarkdown(note.text ?? '')),
  );
  yield* magicItemsOf(encounter);
  yield* groupFindings({
    name,
    tactics: paragraphs(plainToMarkdown(joined([text, description, ...roles], '\n')), ...texts),
    loot: childrenOf(encounter, 'item').map(lootLine).join('\n'),
    creatures,
  });
}

/** The note that opens a campaign or an adventure, with its own text, its NPCs and its treasure. */
function overviewOf(part) {
  const { name, text, description } = fieldsOf(part);
  const npcs = childrenOf(part, 'npc');
  const treasure = childrenOf(part, 'item').map((item) => `- ${lootLine(item)}`);
  // An NPC's text is on its card, if it has one.
  const stories = npcs
    .filter((npc) => !hasStatBlock(npc))
    .map(fieldsOf)
    .filter((npc) => npc.text?.length > WHO_LENGTH)
    .map((npc) => paragraphs(`**${npc.label ?? npc.name}**`, plainToMarkdown(npc.text)));
  const summary = paragraphs(
    plainToMarkdown(paragraphs(text, description)),
    ...stories,
    treasure.length > 0 && `**Treasure**\n\n${treasure.join('\n')}`,
  );
  if (!summary && npcs.length === 0) return [];
  return noteFindings({ title: name ?? 'Overview', summary, npcs: npcs.map(npcLine).join('\n') });
}

function* readPart(part, byUid) {
  const heading = part.name === 'adventure' ? fieldsOf(part).name : '';
  yield* overviewOf(part);
  yield* magicItemsOf(part);
  for (const child of part.children) {
    const { name, text = '' } = fieldsOf(child);
    if (child.name === 'pc') yield readPlayer(child);
    else if (child.name === 'encounter') yield* readEncounter(child, byUid);
    else if (child.name === 'note') {
      yield* noteFindings({ title: joined([heading, name], ': ') || 'Note', summary: plainToMarkdown(text) });
    } else if ((child.name === 'npc' || child.name === 'monster') && hasStatBlock(child)) {
      yield npcCard(child);
      yield* spellsOf(child);
    } else if (child.children.length > 0 && !PARTS.includes(child.name)) {
      yield skipped(name ?? child.name, `A campaign’s “${child.name}” is not something that the app keeps.`);
    }
  }
}

const partsOf = (part) => [part, ...childrenOf(part, 'adventure').flatMap(partsOf)];

/** The campaign's finding, then those of all that it holds. */
export function* readCampaign(campaign, fileTitle) {
  const parts = partsOf(campaign);
  const people = parts.flatMap((part) => [...childrenOf(part, 'pc'), ...childrenOf(part, 'npc')]);
  const byUid = new Map(people.map((person) => [fieldsOf(person).uid ?? person, person]));
  yield { campaign: fieldsOf(campaign).name ?? fileTitle };
  for (const part of parts) yield* readPart(part, byUid);
}
