import { expect, test } from './support/app';
import { exportBackup, replaceWith, seed } from './support/backup';
import * as f from './support/fight';

const DRAGON = 'Adult Red Dragon';
const GOBLINS = [1, 2, 3, 4, 5, 6].map((n) => `Goblin ${n}`);

test('five rounds of four characters against a dragon and six goblins', async ({ app, page }) => {
  test.slow();
  const hit = (name, amount, ...more) => app.tap(f.hpOf(name), ...more, ...f.keys(amount), 'Damage');
  const shows = (text) => expect(app.text(text)).toBeVisible();
  const has = (name, count = 1) => expect(app.button(name)).toHaveCount(count);
  async function nextUntil(name) {
    do await app.tap('Next');
    while (!(await app.button(new RegExp(`^${name}, active`)).count()));
    await f.expectActive(app, name);
  }

  await test.step('setup: options, difficulty and typed initiatives', async () => {
    await seed(app, f.campaignWith({ 'adult-red-dragon': 1, goblin: 6 }));
    await app.tap(/^Frost Crown/, 'Run Ambush');
    await shows('Deadly · 18,300 XP');
    await app.tap(
      'More',
      'Setup options',
      'Roll enemies only',
      'One roll for identical monsters',
      'Rolled HP',
    );
    await expect(app.control('Rolled HP')).toBeChecked();
    await app.tap('Rolled HP', 'Close');
    await f.setInitiatives(app, { [DRAGON]: 30 });
    await f.loadDice(app, 3);
    await app.tap('Roll all', /^Goblin ×6/, 'Split all');
    await has(/^Initiative of Goblin \d: 5$/, 6);
    await has(/not set$/, 4);
    await f.setInitiatives(app, { Aria: 20, Borin: 15, Cael: 12, Dara: 10 });
    await app.tap('Begin combat', 'More', 'Add a lair action');
    await f.expectOrder(app, [DRAGON, 'Aria', 'Lair action', 'Borin', 'Cael', 'Dara', ...GOBLINS]);
  });

  await test.step('round 1: a critical hit with advantage, a breath, and defences', async () => {
    await f.loadDice(app, 4, 5, 5, 3, 3, 20, 5, 5, 3, 3);
    await app.tap('Use Bite');
    await shows('18 to hit');
    await app.tap('Advantage');
    await expect(page.getByTestId('line-figure')).toHaveText('40');
    await has('Crit table');
    await app.tap('Target Borin', 'Apply');
    await f.expectHp(app, 'Borin', '9 of 49');
    await app.tap(
      'Use Fire Breath',
      'Apply',
      'Next',
      f.hpOf(DRAGON),
      f.rowOf('Goblin 1'),
      f.rowOf('Goblin 2'),
      'Goblin 2 saved',
    );
    await app.tap('Fire', '9');
    await shows('256 → 256 · immune to fire');
    await shows('7 → 3');
    await app.tap(
      'Damage',
      /^Legendary of/,
      'Spend one',
      /^Resist of/,
      'Conditions of Cael',
      'Concentrating',
    );
    await has(`Legendary of ${DRAGON}: 2 of 3 left`);
  });

  await test.step('round 2: counters refill, and timers end and come back', async () => {
    await nextUntil(DRAGON);
    await has(`Legendary of ${DRAGON}: 3 of 3 left`);
    await f.loadDice(app, 5);
    await app.tap('Roll to recharge Fire Breath');
    await shows('rolled 5: recharged');
    await app.tap(
      'Conditions of Aria',
      f.rowOf('Borin'),
      'End of turn',
      'Next turn of',
      'Aria',
      'Frightened',
    );
    await app.tap(
      'Conditions of Dara',
      'Until saved',
      'Poisoned',
      'Conditions of Goblin 3',
      'Rounds',
      'Blinded',
    );
    await app.tap('Conditions of Dara', 'Exhaustion', 'Exhaustion 1 on Dara', 'More exhaustion');
    await shows('2014 rules');
    await app.tap('Close', 'Next', 'Next');
    await has('Exhaustion 2 on Dara');
    await has(/^Frightened/, 0);
    await app.tap('Previous');
    await has(/^Frightened/, 2);
    await nextUntil('Goblin 2');
    await shows('Dara: save against Poisoned');
    await app.tap('Saved');
    await has(/^Poisoned/, 0);
  });

  await test.step('round 3: the stat block rolls, concentration, and death saves', async () => {
    await nextUntil(DRAGON);
    await has(/^Blinded/, 0);
    await app.tap(f.rowOf(DRAGON));
    await f.loadDice(app, 10);
    await app.tap('Roll Dex save, +6');
    await expect(page.getByTestId('line-figure')).toHaveText('16');
    await app.tap('Close');
    await f.loadDice(app, ...Array(17).fill(1), 6);
    await app.tap(/^Roll .*18d6.* for Fire Breath/, 'Target Cael', 'Target Borin', 'Apply');
    await shows('Cael: concentration save, DC 11');
    await app.tap('Kept');
    await nextUntil('Borin');
    await app.tap('Death saves made by Borin: 0');
    await hit('Borin', 2, 'Critical hit');
    await has('Death saves failed by Borin: 2');
  });

  await test.step('round 4: a natural 20, massive damage, healing and reinforcements', async () => {
    await nextUntil('Borin');
    await app.tap('Natural 20');
    await f.expectHp(app, 'Borin', '1 of 49');
    await hit('Cael', 50);
    await shows('Massive damage kills Cael');
    await app.tap('Undo', f.hpOf('Borin'), f.rowOf('Cael'), '8', 'Heal');
    await has('Concentrating on Cael');
    await f.addMonsters(app, { Ghost: 1 });
    await app.tap('Conditions of Ghost', 'Prone (immune)');
    await shows('Ghost is immune to Prone');
    await app.tap(f.hpOf('Ghost'), 'Slashing', '9');
    await shows('45 → 36');
    await app.tap(/^From nonmagical/, 'Damage');
    await f.expectHp(app, 'Ghost', '41 of 45');
    await app.tap(f.rowOf('Ghost'), 'Remove');
  });

  await test.step('round 5: undo across a restart, the log, End and its summary', async () => {
    await nextUntil(DRAGON);
    await expect(app.heading('Round 5')).toBeVisible();
    await hit(DRAGON, 300, ...GOBLINS.slice(1).map(f.rowOf));
    await app.restart();
    await app.tab('Combat');
    await app.tap('Undo');
    await f.expectHp(app, 'Goblin 2', '3 of 7');
    await app.tap('Redo', 'More', 'Log, undo and redo');
    await expect(app.heading('Round 4')).toBeVisible();
    await app.tap('Close', 'End the fight');
    await shows('Wounded: Borin, Cael');
    await app.tap('Undo');
    await expect(app.heading('Round 5')).toBeVisible();
    await app.tap('End', 'Summary');
    await expect(app.field('XP each')).toHaveValue('4575');
    await app.tap('Award and add to note');
    await shows('Wrapped up');
    const { data } = (await exportBackup(app)).backup;
    expect(data.notes[0].keyEvents).toContain('5 rounds. Defeated: Adult Red Dragon, 6 Goblins');
    expect(data.characters.map((character) => character.currentHp)).toEqual([null, 9, 17, null]);
  });
});

test('a fight that is exported and imported goes on as it was', async ({ app }) => {
  await seed(app, f.campaignWith({ 'adult-red-dragon': 1 }));
  await app.tap(
    /^Frost Crown/,
    'Run Ambush',
    'Begin combat',
    'Next',
    /^Legendary of/,
    'Spend one',
    'Conditions of Aria',
    'Rounds',
    'Prone',
  );
  const screenOf = () => app.page.getByRole('list').ariaSnapshot();
  const live = await screenOf();
  const { path } = await exportBackup(app);
  await app.tab('Combat');
  await app.tap('End');
  await replaceWith(app, path);
  await app.tab('Combat');
  await expect.poll(screenOf).toBe(live);
});
