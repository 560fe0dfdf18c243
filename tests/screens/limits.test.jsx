import { screen } from '@testing-library/react-native';
import { LIMITS } from '../../app/rules/limits';
import { grouped } from '../../app/rules/text';
import { createFightStore } from '../../app/store/fightStore';
import { add } from '../support/builders';
import { showFight } from '../support/fightScreen';
import { foe } from '../support/fights';
import { fixtureMonsters } from '../support/content/fixtureContent';
import { everythingStored } from '../support/fullDisk';
import { fill, perform, press, renderApp } from '../support/renderApp';
import { stockedApp } from '../support/stockedApp';

const tooLong = (limit) => new RegExp(`can be at most ${grouped(limit)} characters`);
const holds = (records, text) => JSON.stringify(records).includes(`"${text}"`);

test.each([
  ['a note’s text', LIMITS.text, 'notes', ['The Broken Bridge', 'Edit'], 'Summary'],
  ['a note’s title', LIMITS.noteTitle, 'notes', ['The Broken Bridge', 'Edit'], 'Title'],
  ['a name', LIMITS.name, 'groups', ['Ambush at the ford'], 'Group name'],
  ['a line', LIMITS.line, 'bosses', ['Frost Warden'], 'Senses'],
  ['a remark', LIMITS.text, 'links', ['More for Ferry Token', 'Holder and remark'], 'Private remark'],
])(
  '%s saves at its limit; one more is refused, and both texts are kept',
  async (...[, limit, collection, way, field]) => {
    const app = await renderApp(await stockedApp());
    const [fits, over] = ['x'.repeat(limit), 'x'.repeat(limit + 1)];
    await perform(['Frost Crown', ...way, { [field]: fits }, 'Back']);
    if (way.includes('Edit')) await press('Back');
    const again = screen.queryByTestId(fits) ? [fits, ...way.slice(1)] : way;
    await perform([...again, { [field]: over }]);
    expect(screen.getByText(tooLong(limit))).toBeOnTheScreen();
    await press('Back');
    expect(holds(await app.repository.list(collection), fits)).toBe(true);
    screen.unmount();
    await renderApp(await app.restart());
    await press('Frost Crown', ...again);
    expect(screen.getByLabelText(field).props.value === over).toBe(true);
    expect(screen.getByText(tooLong(limit))).toBeOnTheScreen();
  },
);

describe('a dialog refuses one character too many, keeps the text, and takes it at the limit', () => {
  async function tryBoth(app, field, limit, confirm) {
    await perform([{ [field]: '🐉'.repeat(limit + 1) }, confirm]);
    expect(screen.getByText(tooLong(limit))).toBeOnTheScreen();
    expect(screen.getByLabelText(field)).toHaveDisplayValue('🐉'.repeat(limit + 1));
    await perform([{ [field]: '🐉'.repeat(limit) }, confirm]);
    expect(holds(await everythingStored(app), '🐉'.repeat(limit))).toBe(true);
  }

  test('a campaign’s name', async () => {
    const app = await renderApp();
    await press('New campaign');
    await tryBoth(app, 'Campaign name', LIMITS.campaignName, 'Create');
  });

  test('a custom condition', async () => {
    const app = await showFight();
    await press('Conditions of Aria', 'Custom…');
    await tryBoth(app, 'Condition', LIMITS.condition, 'Add');
  });
});

test('hit points stop at their limit', async () => {
  await showFight([]);
  await perform(['Add manual entry', { Name: 'Titan', HP: LIMITS.hitPoints + 1 }, 'Add']);
  expect(screen.getByText('Max HP must be a whole number from 1 to 9999')).toBeOnTheScreen();
  await perform([{ HP: LIMITS.hitPoints }, 'Add']);
  expect(screen.getByText(/^9999 HP/)).toBeOnTheScreen();
});

test('a full fight refuses more before anything typed or picked is lost', async () => {
  const horde = Array.from({ length: LIMITS.combatants - 1 }, (_, n) => foe(`Rat#${n}`, 1));
  const app = await showFight([], horde);
  const count = () => app.singleton(createFightStore).fight().combatants.length;
  const refusal = 'A fight can hold at most 300 combatants, and this would make 301.';
  await press('Add monster', /^Goblin Warrior, /, 'More Goblin Warrior');
  expect(screen.getByText(refusal)).toBeOnTheScreen();
  expect(screen.getByLabelText('Add 2')).toBeDisabled();
  await press('Fewer Goblin Warrior', 'Add 1');
  expect(count()).toBe(LIMITS.combatants);
  for (const way of [['Add manual entry'], ['More', 'Add a lair action']]) {
    await press(...way);
    expect(screen.getByText(refusal)).toBeOnTheScreen();
    expect(count()).toBe(LIMITS.combatants);
  }
});

describe('a group', () => {
  async function withHorde(monsters) {
    const app = await stockedApp();
    const entries = monsters.map(({ id }) => ({ monsterId: id, qty: LIMITS.quantity }));
    await add(app, 'groups', { name: 'Horde', entries });
    await renderApp(app);
    return { app, before: await everythingStored(app) };
  }

  test('refuses one more of a monster than its limit', async () => {
    const { app, before } = await withHorde(fixtureMonsters.filter(({ name }) => name === 'Goblin Warrior'));
    await press('Library', 'Monsters', 'Add to group: Goblin Warrior', 'Horde');
    expect(screen.getByText('A group holds at most 50 of Goblin Warrior.')).toBeOnTheScreen();
    expect(await everythingStored(app)).toEqual(before);
  });

  test('that is too large for a fight is not run', async () => {
    const { app, before } = await withHorde(fixtureMonsters.slice(0, 7));
    await press('Library', 'Groups', 'Run Horde');
    expect(screen.getByText(/at most 300 combatants, and this would make 350/)).toBeOnTheScreen();
    expect(await everythingStored(app)).toEqual(before);
  });
});

test('a summary that would overfill today’s note is refused', async () => {
  const app = await renderApp(await stockedApp());
  await press('Frost Crown', 'New note');
  await fill({ 'Key events': 'x'.repeat(LIMITS.text) });
  await press('Back', 'Run Frost Warden', 'Begin combat', 'End', 'Summary');
  const before = await everythingStored(app);
  await press('Award and add to note');
  expect(screen.getByText(tooLong(LIMITS.text))).toBeOnTheScreen();
  expect(await everythingStored(app)).toEqual(before);
});

test('a backup file past its limit is refused unread', async () => {
  const app = await renderApp(await stockedApp());
  const before = await everythingStored(app);
  app.files.picked = { length: LIMITS.backupBytes + 1 };
  await press('Settings', 'Import backup');
  expect(await screen.findByText(/A backup can hold at most 100 MB/)).toBeOnTheScreen();
  expect(await everythingStored(app)).toEqual(before);
});
