import { expect } from './app';

const escaped = (name) => name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

export const hpOf = (name) => new RegExp(`^HP of ${escaped(name)}:`);
export const initiativeOf = (name) => new RegExp(`^Initiative of ${escaped(name)}:`);
/** A row's name, with whatever state follows it. */
export const rowOf = (name) => new RegExp(`^${escaped(name)}(,|$)`);

/** A digit key for each digit. */
export const keys = (number) => [...String(number)];

export const PARTY = [
  ['Aria', 15, 38, '+2', 5],
  ['Borin', 18, 49, 0, 5],
  ['Cael', ' 12', 32, 5, 5],
  ['Dara', 16, 35, '−1', 5],
];

/** Types a party into the open editor with the keyboard alone. */
export async function typeParty(app, name, characters) {
  await expect(app.field('Party name')).toBeFocused();
  for (const [at, text] of [name, ...characters.flat()].entries()) {
    if (at) await app.page.keyboard.press('Enter');
    // A row comes with the level of the one above.
    if ((await app.page.locator('input:focus').inputValue()) !== String(text))
      await app.page.keyboard.type(String(text));
  }
}

/** From anywhere to Initiative setup with a new party in it. */
export async function startWithParty(app, characters = PARTY) {
  await app.tab('Combat');
  await app.tap('Add party', 'New party');
  await typeParty(app, 'The Lantern Company', characters);
  await app.tap('Start encounter');
  await expect(app.button(initiativeOf(characters[0][0]))).toBeVisible();
}

/** Adds the best match for each search, `count` times. Resolves to their names. */
export async function addMonsters(app, counts) {
  const names = [];
  await app.tap('Add monster');
  for (const [search, count] of Object.entries(counts)) {
    await app.fill({ 'Search monsters': search });
    const best = app.button(new RegExp(`^${search}( Warrior)?, SRD`));
    names.push((await best.getAttribute('data-testid')).split(',')[0]);
    for (let added = 0; added < count; added += 1) await best.tap();
  }
  await app.tap(/^Add \d+$/);
  await expect(app.button(new RegExp(`^Initiative of ${names[0]}`)).first()).toBeAttached();
  return names;
}

export async function addManual(app, name, { hp = '', initiative = '' } = {}) {
  await app.tap('Add manual entry');
  await app.fill({ Name: name, HP: hp, Initiative: initiative });
  await app.tap('Add');
}

export async function setInitiatives(app, numbers) {
  for (const [name, number] of Object.entries(numbers))
    await app.tap(initiativeOf(name), ...keys(number), 'Set');
  if (await app.button('Close the pad').count()) await app.tap('Close the pad');
}

/** `[name, initiative]` for each drawn row, from the top. */
export async function readOrder(app) {
  const labels = await app
    .button(/^Initiative of /)
    .evaluateAll((discs) => discs.map((disc) => disc.ariaLabel));
  return labels
    .map((label) => /^Initiative of (.*): (.*)$/.exec(label))
    .map(([, name, number]) => [name, Number(number)]);
}

export const expectOrder = (app, names) =>
  expect.poll(async () => (await readOrder(app)).map(([name]) => name)).toEqual(names);

export const expectActive = (app, name) =>
  expect(app.button(new RegExp(`^${escaped(name)}, active`))).toBeInViewport();

export const expectHp = (app, name, text) =>
  expect(app.button(hpOf(name))).toHaveAccessibleName(`HP of ${name}: ${text}`);

export async function centreOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Slides a finger from a point by `{ x, y }`, and lifts it once `hold` has resolved. */
export async function slide(app, from, { x = 0, y = 0 }, hold = () => app.page.waitForTimeout(200)) {
  const touch = await app.page.context().newCDPSession(app.page);
  const send = async (type, ...touchPoints) => {
    await touch.send('Input.dispatchTouchEvent', { type, touchPoints });
    await app.page.waitForTimeout(type === 'touchMove' ? 30 : 300);
  };
  await send('touchStart', from);
  for (let step = 1; step <= 20; step += 1)
    await send('touchMove', { x: from.x + (x * step) / 20, y: from.y + (y * step) / 20 });
  // A finger that lifts while moving starts a fling, and the browser spends the next tap on stopping it.
  await hold();
  await send('touchEnd');
}

/** Drags one row's handle onto another's with a finger. */
export async function dragRow(app, name, onto) {
  const [from, to] = [await centreOf(app.button(`Drag ${name}`)), await centreOf(app.button(`Drag ${onto}`))];
  await slide(app, from, { y: to.y - from.y + Math.sign(to.y - from.y) * 20 });
}

/** Makes the next dice land on these faces. */
export const loadDice = (app, ...faces) =>
  app.page.evaluate((queue) => {
    const fair = Crypto.prototype.getRandomValues;
    crypto.getRandomValues = (words) =>
      words instanceof Uint32Array && queue.length ? words.fill(queue.shift() - 1) : fair.call(crypto, words);
  }, faces);

/** A 2014 campaign, so that it runs on either catalogue, with the party and one group of `{ slug: count }`. */
export function campaignWith(monsters) {
  const createdAt = '2026-12-01T20:00:00.000Z';
  const link = (entityType) => ({ campaignId: 'campaign', entityType, entityId: entityType });
  const entries = Object.entries(monsters).map(([slug, qty]) => ({ monsterId: `srd-2014:${slug}`, qty }));
  return {
    campaigns: [{ id: 'campaign', name: 'Frost Crown', editionOverride: '2014', createdAt }],
    parties: [{ id: 'party', name: 'The Lantern Company', createdAt }],
    characters: PARTY.map(([name, , maxHp], order) => ({
      ...{ id: name, partyId: 'party', name, ac: 15, maxHp, initBonus: 0, level: 5, order },
    })),
    groups: [{ id: 'group', name: 'Ambush', entries, updatedAt: createdAt }],
    links: [link('party'), link('group')],
  };
}
