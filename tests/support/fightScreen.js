import { createFightStore } from '../../app/store/fightStore';
import { mixedRoster } from './fights';
import { press, renderApp } from './renderApp';
import { createTestApp } from './testApp';

/** The Combat tab, on a fight of `recruits` that has been through `commands`. Resolves to the app. */
export async function showFight(commands = [{ type: 'beginCombat' }], recruits = mixedRoster()) {
  const app = await createTestApp();
  const store = app.singleton(createFightStore);
  await store.idle();
  for (const command of [{ type: 'addCombatants', recruits }, ...commands]) store.dispatch(command);
  await store.idle();
  await renderApp(app);
  await press('Combat');
  return app;
}
