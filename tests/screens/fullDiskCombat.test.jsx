import { createFightStore } from '../../app/store/fightStore';
import { showFight } from '../support/fightScreen';
import { hit } from '../support/fights';
import { expectRefused } from '../support/fullDisk';
import { perform, press } from '../support/renderApp';

const SETUP = [];
const begun = (...commands) => [{ type: 'beginCombat' }, ...commands];
const next = { type: 'nextTurn' };
const on = (condition, duration) => ({ type: 'addCondition', ids: ['Aria'], condition, duration });
const down = hit('Aria', 20);
const breath = { type: 'spendCounter', id: 'Dragon', name: 'Breath' };

/** How the fight stands, then the taps. The disk fills before the last of them. */
const ACTIONS = {
  'Roll all': [SETUP, 'Roll all'],
  'rolling for one': [SETUP, 'Roll for Goblin'],
  'a typed initiative': [SETUP, /^Initiative of Aria/, '3', 'Set'],
  'a setup option': [SETUP, 'More', 'Setup options', 'Rolled HP'],
  'Begin combat': [SETUP, 'Begin combat'],
  Next: [begun(), 'Next'],
  Previous: [begun(next), 'Previous'],
  damage: [begun(), /^HP of Dragon/, '8', 'Damage'],
  healing: [begun(hit('Dragon', 9)), /^HP of Dragon/, '8', 'Heal'],
  'temporary HP': [begun(), /^HP of Dragon/, '8', 'Temp HP'],
  'a condition': [begun(), 'Conditions of Aria', 'Poisoned'],
  'a custom condition': [begun(), 'Conditions of Aria', 'Custom…', { Condition: 'Hexed' }, 'Add'],
  'removing a condition': [begun(on('Poisoned')), 'Poisoned on Aria', 'Remove condition'],
  'exhaustion, in its sheet': [begun(on('Exhaustion')), /^Exhaustion.* on Aria/, 'More exhaustion'],
  'a concentration save': [begun(on('Concentrating'), hit('Aria', 4)), 'Lost'],
  'a save against a condition': [begun(on('Poisoned', { kind: 'save' }), next), 'Saved'],
  'a death save': [begun(down), 'Natural 1'],
  'a rolled death save': [begun(down), 'Roll a death save'],
  stabilising: [begun(down), /^Aria, /, 'Stabilise'],
  'a legendary action': [begun(), /^Legendary of Dragon/, 'Spend one'],
  'a counter, in its sheet': [begun(), 'Dragon', 'Uses left', 'Fewer Breath'],
  'an action': [begun(), /^HP of Goblin/, '5', 'Roll a save', '13', 'Apply'],
  'a recharge': [begun(breath, next), 'Roll to recharge Breath'],
  'a move, in its sheet': [begun(), 'Goblin', 'Move up'],
  'an edit, over its sheet': [begun(), 'Goblin', 'Edit', { Name: 'Snik' }, 'Save'],
  'marking defeated': [begun(), 'Goblin', 'Mark defeated'],
  removing: [begun(), 'Goblin', 'Remove'],
  'adding a monster': [begun(), 'Add monster', /^Goblin Warrior, /, 'Add 1'],
  'a manual entry': [begun(), 'More', 'Add a manual entry', { Name: 'Trap' }, 'Add'],
  'a lair action': [begun(), 'More', 'Add a lair action'],
  'rolling again': [begun(), 'More', 'Reorder or re-roll', 'Roll all', 'Roll again'],
  Undo: [begun(next), 'Undo'],
  'Undo, in the log': [begun(next), 'More', 'Log, undo and redo', 'Undo'],
  Redo: [begun(next), 'Undo', 'Redo'],
  End: [begun(), 'End'],
  'undoing End': [begun(), 'End', 'Undo'],
  'reopening from the summary': [begun(), 'End', 'Summary', 'Reopen the fight'],
  'a new fight': [begun(), 'More', 'Other fights', 'New fight'],
  'deleting a fight': [begun(), 'More', 'Other fights', /^Delete /],
};

test.each(Object.entries(ACTIONS))(
  'on a full disk, %s says so, and the fight is as it was saved',
  async (_, [commands, ...steps]) => {
    const app = await showFight(commands);
    const { fight } = app.singleton(createFightStore);
    await perform(steps.slice(0, -1));
    const saved = fight();
    await expectRefused(app, () => press(steps.at(-1)));
    expect(fight()).toEqual(saved);
  },
);
