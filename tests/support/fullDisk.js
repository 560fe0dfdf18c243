import { screen } from '@testing-library/react-native';
import { COLLECTIONS } from '../../app/rules/kinds';

export const OUT_OF_SPACE = /the phone is out of space/i;

export const everythingStored = (app) =>
  Promise.all(Object.keys(COLLECTIONS).map((name) => app.repository.list(name)));

/** Runs `action` on a full disk. Its message must show in the top layer, as queries skip what a sheet covers. */
export async function expectRefused(app, action) {
  const before = await everythingStored(app);
  app.disk.full = true;
  await action();
  expect(await screen.findAllByText(OUT_OF_SPACE, {}, { timeout: 20_000 })).toHaveLength(1);
  expect(await everythingStored(app)).toEqual(before);
  app.disk.full = false;
}
