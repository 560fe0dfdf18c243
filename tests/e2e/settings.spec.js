import { expect, test } from './support/app';

test('the default edition survives a restart, and a failed write keeps the old one', async ({ app }) => {
  await app.tab('Settings');
  await expect(app.radio('2024')).toBeChecked();
  await app.failWrites();
  await app.tap('2014');
  await expect(app.text('Couldn’t save')).toBeVisible();
  await expect(app.radio('2024')).toBeChecked();
  await app.failWrites(false);
  await app.tap('2014');
  await app.restart();
  await app.tab('Settings');
  await expect(app.radio('2014')).toBeChecked();
});
