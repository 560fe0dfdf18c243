// A setup with a party of one, Aria. Call `startWithAria` before each test.
import { asCharacter } from '../../app/rules/combat/characters/state';
import { describeHealth } from '../../app/rules/party';
import { endFight, startFight } from '../../app/store/fightActions';
import { add } from './builders';
import { hit, opened } from './fights';
import { createTestApp } from './testApp';

export let app;
export let store;
export let partyId;
export let ariaId;
export const row = (name = 'Aria') => store.fight().combatants.find((each) => each.name === name);
export const record = () => app.records.get('characters', ariaId);
export const health = () => [describeHealth(asCharacter(row())), describeHealth(record())];
export const inBoth = (text) => [text, text];
export const hurt = (amount, options) => hit(row().id, amount, options);
export const onAria = (type, rest) => ({ type, id: row().id, ids: [row().id], ...rest });
export const BEGIN = { type: 'beginCombat' };

export async function act(...commands) {
  for (const command of commands) store.dispatch(command);
  await store.idle();
}

/** Plays the open fight to its end, and resolves to its id. */
export async function fightWith(...commands) {
  const { id } = store.fight().encounter;
  await act(BEGIN, ...commands);
  await endFight(app);
  return id;
}

export async function startWithAria() {
  app = await createTestApp();
  store = await opened(app);
  partyId = (await add(app, 'parties')).id;
  ariaId = (await add(app, 'characters', { partyId })).id;
  await startFight(app, { partyId });
  await store.idle();
}

/** Closes the app and opens it again, running `whileClosed` before the fight is read. */
export async function restart(whileClosed) {
  app = await app.restart();
  await whileClosed?.();
  store = await opened(app);
}
