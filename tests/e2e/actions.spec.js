import { expect, test } from './support/app';
import { seed } from './support/backup';
import * as f from './support/fight';

/** Does a task, and holds the number of taps that it took. */
async function inTaps(app, count, ...controls) {
  const before = app.taps;
  await app.tap(...controls);
  expect(app.taps - before).toBe(count);
}

/** A fight against `monsters` in which the first row whose name starts with `first` has the turn. */
async function fightWith(app, monsters, first) {
  const world = f.campaignWith(monsters);
  const characters = world.characters.map((character) => ({ ...character, maxHp: 90, spellDc: 15 }));
  await seed(app, { ...world, characters });
  await app.tap(/^Frost Crown/, 'Run Ambush');
  if (Object.values(monsters).some((count) => count > 1))
    await app.tap('More', 'Setup options', 'One roll for identical monsters', 'Close');
  await app.tap('Begin combat');
  await expect(app.heading('Round 1')).toBeVisible();
  const isActive = () => app.button(new RegExp(`^${first}.*, active`)).count();
  while (!(await isActive())) await app.tap('Next');
}

/** Casts a spell that the character has never cast, and takes it back, so that it is recent. */
async function makeRecent(app, spell, target) {
  await app.tap(/^Cast with/);
  await app.fill({ Search: spell });
  // A spell that is resisted changes nothing, and would leave nothing to undo.
  await f.loadDice(app, 1);
  await app.tap(spell, target, 'Apply', 'Undo');
}

const faces = (count, face) => Array(count).fill(face);

test('a dragon’s three attacks take 3 taps, and its breath on four with two saving 5', async ({ app }) => {
  await fightWith(app, { 'adult-red-dragon': 1 }, 'Adult Red Dragon');
  await f.loadDice(app, 10, ...faces(4, 1), 10, 1, 1, 10, 1, 1);
  await inTaps(app, 3, 'Use Multiattack', 'Target Aria', 'Apply');
  await f.expectHp(app, 'Aria', '58 of 90');
  await app.tap('Undo');
  await f.expectHp(app, 'Aria', '90 of 90');

  await f.loadDice(app, ...faces(18, 2));
  await inTaps(app, 5, 'Use Fire Breath', 'Target Party', 'Borin saved', 'Dara saved', 'Apply');
  for (const [name, hp] of Object.entries({ Aria: 54, Borin: 72, Cael: 54, Dara: 72 }))
    await f.expectHp(app, name, `${hp} of 90`);
  await app.restart();
  await app.tab('Combat');
  await expect(app.button('Use Fire Breath')).toHaveAccessibleName(/0 of 1 left/);
});

test('a player’s 28-damage Fireball on 12 zombies takes 8 taps, with saves and Fortitude', async ({
  app,
}) => {
  await fightWith(app, { zombie: 12 }, 'Cael');
  await makeRecent(app, 'Fireball', /^Target Zombie/);
  // The first zombie fails its save and then its Fortitude, and the rest save.
  await f.loadDice(app, ...faces(8, 1), 2, ...faces(11, 20), 2);
  await inTaps(app, 7, /^Cast with/, 'Fireball', /^Target Zombie/, /^Change \d+ fire/, ...f.keys(28), 'Set');
  await expect(app.text(/22 → 0 · Undead Fortitude 5 against DC 33/)).toBeVisible();
  await expect(app.text('8 more: 8 saved')).toBeVisible();
  await inTaps(app, 1, 'Apply');
  await app.tap('Undo');
  await expect(app.text('Undid: Cael: Fireball. 12 targets lost 176 HP, and 1 fell')).toBeVisible();
});

test('20 zombies attack two characters, and the turn passes, in 5 taps', async ({ app }) => {
  await fightWith(app, { zombie: 20 }, 'Zombie');
  await f.loadDice(app, ...faces(20, [15, 1]).flat());
  await inTaps(app, 5, 'Use Slam', 'Target Aria', 'Target Borin', 'Apply', 'Next');
  await expect(app.button('Use Slam')).toHaveCount(0);
  for (const name of ['Aria', 'Borin']) await f.expectHp(app, name, '70 of 90');
});

test('a lich casts Fireball on the party, two saving, in 6 taps', async ({ app }) => {
  await fightWith(app, { lich: 1 }, 'Lich');
  await expect(app.button('Spells')).toHaveAccessibleName(/DC 20 · 20 slots left/);
  await f.loadDice(app, ...faces(8, 3));
  await inTaps(app, 6, 'Spells', 'Fireball', 'Target Party', 'Aria saved', 'Cael saved', 'Apply');
  for (const [name, hp] of Object.entries({ Aria: 78, Borin: 66 }))
    await f.expectHp(app, name, `${hp} of 90`);
  await expect(app.button('Spells')).toHaveAccessibleName(/19 slots left/);
});

test('a recent Hold Person takes 4 taps, with its save rolled and tied to its caster', async ({ app }) => {
  await fightWith(app, { thug: 1 }, 'Cael');
  await makeRecent(app, 'Hold Person', 'Target Thug');
  await f.loadDice(app, 3);
  await inTaps(app, 4, /^Cast with/, 'Hold Person', 'Target Thug', 'Apply');
  await expect(app.button(/^Paralyzed.* on Thug/)).toBeVisible();
  await app.tap(f.hpOf('Cael'), '9', 'Damage', 'Lost');
  await expect(app.button(/^Paralyzed/)).toHaveCount(0);
});

test('the keypad rolls a save for its targets, and offers Fortitude after a plain blow', async ({ app }) => {
  await fightWith(app, { zombie: 1 }, 'Cael');
  await f.loadDice(app, 20);
  await app.tap(f.hpOf('Zombie'), ...f.keys(36), 'Roll a save', 'Apply');
  await f.expectHp(app, 'Zombie', '4 of 22');
  await app.tap(f.hpOf('Zombie'), '5', 'Damage');
  await f.loadDice(app, 19);
  await app.tap('Roll', 'Apply');
  await f.expectHp(app, 'Zombie', '1 of 22');
});

test('one attack’s advantage is set with its d20, and the action’s chips are for all', async ({ app }) => {
  await fightWith(app, { troll: 1 }, 'Troll');
  await app.tap('Use Multiattack', 'Target Aria', 'Bite on Aria');
  await expect(app.checkbox(/^Advantage/)).toHaveCount(1);
  await app.tap('Change the d20 of the attack', app.radio('Advantage'));
  await expect(app.text('advantage: this roll only')).toHaveCount(1);
  await app.tap('Disadvantage');
  await expect(app.button(/disadvantage: you chose it/)).toHaveCount(3);
});

test('a troll at 0 HP gets its turn to regenerate, until it is burned', async ({ app }) => {
  await fightWith(app, { troll: 1 }, 'Troll');
  await app.tap('Next', f.hpOf('Troll'), ...f.keys(99), 'Damage');
  await expect(app.text('Every enemy is down.')).toBeVisible();
  await app.tap('Not dead');
  await expect(app.button('Troll, may regenerate')).toBeVisible();
  await app.restart();
  await app.tab('Combat');
  await app.tap('Next', 'Next', 'Next', 'Next', /^Regeneration/, 'Apply');
  await f.expectHp(app, 'Troll', '10 of 84');
  await app.tap('Next', /^Cast with/);
  await app.fill({ Search: 'Burning Hands' });
  await f.loadDice(app, 6, 6, 6, 1);
  await app.tap('Burning Hands', 'Target Troll', /^Change \d+ fire/, ...f.keys(40), 'Set', 'Apply');
  await expect(app.text('Every enemy is down.')).toBeVisible();
});
