import { expect, test } from './support/app';
import { seed } from './support/backup';
import * as f from './support/fight';

async function manualFight(app, entries) {
  await app.tab('Combat');
  for (const [at, name] of entries.entries()) await f.addManual(app, name, { hp: 20, initiative: 20 - at });
}

test('check 2: Roll all gives each character a d20 plus their bonus, highest first', async ({ app }) => {
  await f.startWithParty(app, f.PARTY.slice(0, 3));
  await app.tap('Roll all');
  await expect(app.button(/not set$/)).toHaveCount(0);
  const order = await f.readOrder(app);
  const bonuses = { Aria: 2, Borin: 0, Cael: 5 };
  expect(order).toHaveLength(3);
  await expect(app.text('AC 18 · 49 HP')).toBeVisible();
  for (const [name, roll] of order)
    expect(roll - bonuses[name] >= 1 && roll - bonuses[name] <= 20).toBe(true);
  const rolls = order.map(([, roll]) => roll);
  expect(rolls).toEqual([...rolls].sort((a, b) => b - a));
});

test('check 3: a dragged order survives a restart, and a drag mid-fight keeps the turn', async ({ app }) => {
  await manualFight(app, ['A', 'B', 'C', 'D']);
  await f.dragRow(app, 'D', 'A');
  await f.expectOrder(app, ['D', 'A', 'B', 'C']);
  await app.restart();
  await app.tab('Combat');
  await f.expectOrder(app, ['D', 'A', 'B', 'C']);

  await app.tap('Begin combat', 'Next', 'More', 'Reorder or re-roll');
  await f.dragRow(app, 'C', 'D');
  await f.expectOrder(app, ['C', 'D', 'A', 'B']);
  await app.tap('Roll all');
  await expect(app.heading('Roll again?')).toBeVisible();
  await app.tap('Cancel', 'Done');
  await f.expectActive(app, 'A');
});

test('a long, rolled list scrolls by touch, and a row can be dragged past its edge and then back', async ({
  app,
}) => {
  await app.tab('Combat');
  await f.addMonsters(app, { Goblin: 16 });
  await app.tap('Roll all');
  await expect(app.button(/not set$/)).toHaveCount(0);
  const names = (await f.readOrder(app)).map(([name]) => name);
  const handle = (at) => app.button(`Drag ${names[at]}`);
  await f.slide(app, { x: 150, y: 400 }, { y: -150 });
  await expect(handle(0)).not.toBeInViewport();

  await f.slide(app, await f.centreOf(handle(6)), { y: 400 }, async () => {
    await expect(handle(15)).toBeInViewport({ ratio: 1 });
    await app.page.waitForTimeout(1000);
  });
  const others = names.filter((_, at) => at !== 6);
  await f.expectOrder(app, [...others, names[6]]);
  await f.dragRow(app, names[6], others[12]);
  await f.expectOrder(app, [...others.slice(0, 12), names[6], ...others.slice(12)]);
});

test('the last of forty rows can be dragged to the top', async ({ app, page }) => {
  await app.tab('Combat');
  const [goblin] = await f.addMonsters(app, { Goblin: 40 });
  const last = app.button(`Drag ${goblin} 40`);
  await page.mouse.move(150, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(last).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  const from = await f.centreOf(last);
  await f.slide(app, from, { y: 20 - from.y }, async () => {
    await expect(app.button(`Drag ${goblin} 1`)).toBeInViewport({ timeout: 30_000 });
    await page.waitForTimeout(1000);
  });
  await expect.poll(async () => (await f.readOrder(app))[0][0]).toBe(`${goblin} 40`);
});

test('in a fight of fifty the active row is always in view, also after a restart and another screen', async ({
  app,
}) => {
  await app.tab('Combat');
  await f.addMonsters(app, { Goblin: 50 });
  await app.tap('Begin combat');
  const expectInView = () => expect(app.button(/^Use /).last()).toBeInViewport({ ratio: 1 });
  const expectFewDrawn = async () => expect(await app.button(/^HP of /).count()).toBeLessThan(35);
  await app.unhurried(app.button('Next'));
  for (let turn = 1; turn <= 50; turn += 1) {
    await app.button('Next').tap();
    if (turn % 7 === 0) await expectInView();
  }
  await expect(app.text('Turn 1 of 50')).toBeVisible();
  await expectInView();
  await app.tap('Previous');
  await expectInView();
  await app.tap('More', 'Other fights', 'Back');
  await expectInView();
  await expectFewDrawn();
  await app.restart();
  await app.tab('Combat');
  await expect(app.text('Turn 50 of 50')).toBeVisible();
  await expectInView();
  await expectFewDrawn();
});

test('the active row stays in view among tall rows, after a restart and when many join above it', async ({
  app,
  page,
}) => {
  const row = (order) => ({
    ...{ id: `c${order}`, encounterId: 'fight', sourceType: 'manual', name: `Foe ${order}`, order },
    ...{
      initiative: 5,
      initBonus: 0,
      ac: 12,
      hp: 20,
      maxHp: 20,
      tempHp: 0,
      conditions: ['Prone', 'Poisoned'],
    },
  });
  await seed(app, {
    encounters: [
      { id: 'fight', status: 'active', round: 2, turnIndex: 50, createdAt: '2026-12-01T20:00:00.000Z' },
    ],
    combatants: Array.from({ length: 60 }, (_, order) => row(order)),
  });
  // Chromium holds rows still when those above them change. A phone does not.
  await page.addStyleTag({ content: '* { overflow-anchor: none }' });
  await app.tab('Combat');
  await f.expectActive(app, 'Foe 50');
  await app.tap('Add monster');
  await app.fill({ 'Search monsters': 'wolf' });
  await app.tap(/^Wolf, SRD/, 'Number of Wolf');
  await app.fill({ Number: 12 });
  await app.tap('Set');
  await f.loadDice(app, ...Array(40).fill(20));
  await app.tap('Add 12');
  await expect(app.text('Turn 63 of 72')).toBeVisible();
  await f.expectActive(app, 'Foe 50');
});

test('check 4: Next skips the defeated and counts the round', async ({ app }) => {
  await manualFight(app, ['A', 'B', 'C']);
  await app.tap('Begin combat');
  await expect(app.button('Previous')).toBeDisabled();
  await app.tap(f.hpOf('B'), ...f.keys(20), 'Damage', 'Next');
  await f.expectActive(app, 'C');
  await app.tap('Next');
  await expect(app.heading('Round 2')).toBeVisible();
  await app.tap('Next');
  await f.expectActive(app, 'C');
});

test('check 5: damage takes temporary HP first', async ({ app }) => {
  await manualFight(app, ['A']);
  await app.tap('Begin combat', f.hpOf('A'), '5', 'Temp HP');
  await f.expectHp(app, 'A', '20 of 20, and 5 temporary');
  await app.tap(f.hpOf('A'), '8', 'Damage');
  await f.expectHp(app, 'A', '17 of 20');
});

test('a negative initiative is typed on the keypad, which moves on to the next blank', async ({ app }) => {
  await f.startWithParty(app, f.PARTY.slice(0, 2));
  await app.tap(f.initiativeOf('Aria'), 'Change the sign', '1', 'Set', '0', 'Set');
  expect(await f.readOrder(app)).toEqual([
    ['Borin', 0],
    ['Aria', -1],
  ]);
});

test('a double tap begins once and hits once, whatever moves under the finger', async ({ app, page }) => {
  async function doubleTap(name) {
    await app.unhurried(app.button(name));
    const { x, y } = await f.centreOf(app.button(name));
    await page.mouse.dblclick(x, y);
  }
  await manualFight(app, ['A', 'B']);
  await doubleTap('Begin combat');
  await f.expectActive(app, 'A');
  await doubleTap(f.hpOf('B'));
  await app.tap('3');
  await doubleTap('Damage');
  await f.expectHp(app, 'B', '17 of 20');
  await f.expectActive(app, 'A');
});

test('a failed save is shown, and the fight returns to what was saved', async ({ app }) => {
  await manualFight(app, ['A', 'B']);
  await app.tap('Begin combat');
  await app.saved();
  await app.failWrites();
  await app.tap(f.hpOf('B'), '3', 'Damage');
  await expect(app.text('back at its last saved state')).toBeVisible();
  await f.expectHp(app, 'B', '20 of 20');
});

test('a new fight pauses the one under way, which can be resumed', async ({ app }) => {
  await manualFight(app, ['A', 'B']);
  await app.tap('Begin combat', 'Next', 'More', 'Other fights', 'New fight');
  await expect(app.text('Who is fighting?')).toBeVisible();
  await app.tap('More', 'Other fights', /^A and 1 more, .*Paused$/);
  await f.expectActive(app, 'B');
});

test('four characters fight four goblins and a dragon, across a restart', async ({ app }) => {
  await f.startWithParty(app);
  const [goblin] = await f.addMonsters(app, { Goblin: 4, 'Adult Red Dragon': 1 });
  await app.tap('Roll all', 'Begin combat', f.hpOf('Adult Red Dragon'), ...f.keys(56), 'Damage');
  const order = await f.readOrder(app);
  expect(order.map(([name]) => name).sort()).toEqual(
    [
      'Adult Red Dragon',
      'Aria',
      'Borin',
      'Cael',
      'Dara',
      ...[1, 2, 3, 4].map((n) => `${goblin} ${n}`),
    ].sort(),
  );
  for (let turn = 0; turn < 8; turn += 1) await app.button('Next').tap();
  await app.restart();
  await app.tab('Combat');
  await f.expectActive(app, order[8][0]);
  expect(await f.readOrder(app)).toEqual(order);
  await f.expectHp(app, 'Adult Red Dragon', '200 of 256');
});
