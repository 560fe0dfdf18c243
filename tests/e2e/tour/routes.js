import { CAMPAIGN, PDF_2014 } from '../../support/bringIn/samples';
import { backupOf, openSettings, pickBackup } from '../support/backup';
import { chooseFiles } from '../support/bringIn';
import * as f from '../support/fight';
import { laterWorldOf, LONG } from './world';

const { campaign, party, hero, boss, group, note, item, npc } = LONG;

/** In place of a tap: Android's Back, which closes a dialog or a sheet. */
export const SHUT = Symbol('Escape');

/** Runs in the page: the database says that a later release wrote it. */
function seemNewer() {
  const send = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (message, ...rest) {
    if (message?.data?.source === 'PRAGMA user_version') message.data.source = 'SELECT 999 AS user_version';
    return send.call(this, message, ...rest);
  };
}

/** Each walks one part of the app. `visit(name, ...taps)` taps, and then checks what is on screen. */
export const ROUTES = {
  async campaigns(app, visit) {
    await visit('campaign list');
    await visit('new campaign', 'New campaign');
    await visit('hub', SHUT, campaign);
    await visit('campaign edition', /^Rules edition/);
    await visit('campaign menu', SHUT, `More for ${campaign}`);
    await visit('delete campaign', 'Delete');
    await visit('search', SHUT, 'Search');
    await app.fill({ 'Search everything': 'fro' });
    await visit('search results');
    await visit('all notes', 'Back', 'See all notes');
    await visit('quick note', 'Back', 'Quick note', 'Suggest a name');
    await visit('message', 'Add');
    await visit('wrap up', 'Wrap up');
    await visit('link existing', 'Back', 'Link existing bosses');
    await visit('copy notes', SHUT, 'Link existing notes');
    await visit('item picker', SHUT, 'Link existing items');
    await visit('item holder', SHUT, `More for ${item}`, 'Holder and remark');
    await visit('names', 'Back', 'Names');
    await visit('page', npc);
    await visit('page menu', `More for ${npc}`);
    await visit('merge pages', 'Merge with another');
    await visit('page editor', SHUT, 'Edit');
    await visit('note', 'Back', 'Back', 'Back', note);
    await visit('note editor', 'Edit');
    await visit('calendar', 'Pick from a calendar');
    await visit('share note', SHUT, 'Share as image');
    await visit('party', SHUT, 'Back', 'Back', party);
    await visit('character editor', `Details of ${hero}`);
    await visit('group', 'Back', 'Back', group);
    await visit('group line', boss);
    await visit('suggest', 'Suggest');
    await visit('group picker', SHUT, 'Add monster');
    await visit('boss', SHUT, 'Back', boss);
    await visit('boss card', 'Stat block');
    await visit('empty hub', 'Back', 'Back', 'Salt Road');
  },

  async history(app, visit) {
    await app.tap(campaign, `More for ${campaign}`, 'Rename');
    await app.fill({ 'Campaign name': 'Thaw' });
    await visit('history', 'Save', 'More for Thaw', 'History');
    await app.tap('Restore the name', 'Back', `More for ${campaign}`, 'Delete', 'Delete');
    await app.text(`Deleted ${campaign}`).waitFor();
    await openSettings(app);
    await visit('recently deleted', 'Recently deleted');
    await visit('deleted campaign', campaign);
  },

  async combat(app, visit) {
    await app.tap(campaign, `Run ${group}`);
    await visit('setup');
    await visit('setup options', 'More', 'Setup options');
    await visit('add group', SHUT, 'Add group');
    await visit('manual entry', SHUT, 'Add manual entry');
    await visit('initiative pad', SHUT, f.initiativeOf(boss), '9', '9');
    await visit('fight', 'Set', 'Close the pad', 'Begin combat');
    await f.loadDice(app, 20);
    await visit('attack', 'Use Glaive', `Target ${hero}`);
    await visit('attack line', `Glaive on ${hero}`);
    await visit('crit table', 'Crit table');
    await visit('legendary actions', SHUT, SHUT, /^Legendary of/);
    await visit('cast', SHUT, f.rowOf(hero), /^Cast with/);
    await visit('save DC', 'Acid Splash');
    await visit('cantrip', '15', `Target ${boss}`);
    await visit('typed damage', /^Change \d+ acid/);
    // A short screen keeps the durations in a menu.
    const durations = app.page.viewportSize().height > 700 ? [] : ['Lasts'];
    await visit('condition pad', SHUT, SHUT, SHUT, `Conditions of ${hero}`, ...durations, 'End of turn');
    await visit('condition', 'Concentrating', /^Concentrating/);
    await visit('damage pad', SHUT, f.hpOf(hero), '2');
    await visit('save prompt', 'Damage');
    await visit('death saves', 'Kept', f.hpOf(hero), '9', 'Damage');
    await visit('combatant', f.rowOf(boss));
    await visit('edit combatant', 'Edit');
    await visit('add monster', SHUT, SHUT, 'Add monster');
    await visit('tactics', SHUT, 'Tactics');
    await visit('fight menu', SHUT, 'More');
    await visit('log', 'Log, undo and redo');
    await visit('ended', SHUT, 'End');
    await visit('summary', 'Summary');
    await visit('wrapped up', 'Award and add to note');
    await visit('fights', 'Back', 'More', 'Other fights');
  },

  async mobs(app, visit) {
    await app.tap(campaign, party);
    await visit('character', `Current HP of ${hero}`);
    await visit('short rest', SHUT, 'Short rest');
    await app.tap('Close', 'Start encounter');
    await f.addMonsters(app, { Zombie: 8 });
    await visit('mob offer');
    await app.tap('One roll');
    await f.setInitiatives(app, { 'Zombie ×8': 99 });
    await visit('mob', 'Begin combat', 'Conditions of Zombie ×8', 'Prone');
    await visit('mob targets', f.hpOf('Zombie 1'), f.hpOf('Zombie 1'), '5');
    await visit('damage types', 'More damage types');
    await visit('keypad dice', 'Radiant', 'Roll dice');
    await visit('mob sheet', SHUT, 'Damage', f.rowOf('Zombie ×8'));
  },

  async spellcasters(app, visit) {
    await app.tap(campaign, party, 'Start encounter');
    const [lich] = await f.addMonsters(app, { Lich: 1 });
    await f.setInitiatives(app, { [lich]: 99 });
    await visit('spellcaster', 'Begin combat');
    await visit('spell menu', 'Spells');
    await visit('area spell', 'Fireball', 'Target Party');
    await visit('spell card', /^Read/);
    await visit('after a spell', SHUT, /^Apply/);
    await app.tap(f.rowOf(lich));
    await app.text(/^(At [Ww]ill|Cantrips)/).scrollIntoViewIfNeeded();
    await visit('spell list');
    await visit('uses left', 'Uses left');
  },

  async library(app, visit) {
    await app.tab('Library');
    await visit('library');
    await visit('monsters', 'Monsters');
    await visit('sort', /^Sort:/);
    await visit('filter', SHUT, 'Filter by CR');
    await app.tap('Close');
    await app.fill({ 'Search monsters': 'adult red dragon' });
    await visit('stat block', /^Adult Red Dragon, SRD/);
    await visit('add to group', 'Add to group');
    await visit('spells', SHUT, 'Back', 'Back', 'Spells');
    await visit('spell', /^Acid Arrow, /);
    await visit('items', 'Back', 'Back', 'Magic items');
    await app.fill({ 'Search items': 'ferryman’s lantern of' });
    await visit('item', `${item}, Yours`);
    await visit('share item', 'Share card');
    await visit('link to campaign', SHUT, 'Link to campaign');
    await visit('item editor', SHUT, 'Edit item');
    await visit('bosses', 'Back', 'Back', 'Back', 'Bosses');
    await visit('spell editor', 'Back', 'Custom spells', 'New custom spell');
  },

  async 'bring in'(app, visit) {
    await app.tab('Library');
    await visit('books', 'Books');
    await visit('bring in', 'Bring in');
    await chooseFiles(app, {
      'road.xml': CAMPAIGN,
      'a.pdf': '%PDF',
      'b.txt': PDF_2014.replace(/Challenge.*/, ''),
    });
    await app.button('Add').waitFor();
    await visit('bring in preview');
    await visit('bring in destination', 'Add to');
  },

  async 'tools and settings'(app, visit) {
    await app.tab('Tools');
    await visit('tools');
    await f.loadDice(app, 100);
    await visit('crit tables', 'Crit tables', 'Roll for me');
    await visit('dice', 'Back', 'Dice', '8', 'd6', 'Roll');
    await visit('reference', 'Back', 'Reference', 'Conditions');
    await visit('music', 'Back', 'Music', /^Play Tavern/);
    await openSettings(app);
    await visit('settings');
    await visit('snapshots', 'Snapshots');
    await visit('snapshot', /^Before an import/);
    await visit('about', 'Back', 'Back', 'About');
    await visit('delete all', 'Back', 'Delete all data');
    await app.tap('Cancel');
    await pickBackup(app, backupOf(laterWorldOf(LONG)));
    await app.heading('Import backup').waitFor();
    await visit('import merge');
    await visit('import comparison', `Contents of ${note}`);
    await visit('import replace', 'Replace all');
    await app.tap('Back', 'Delete all data', 'Delete everything');
    await app.tab('Campaigns');
    await visit('no campaigns');
    await visit('sample', 'Try a sample');
  },

  async recovery(app, visit) {
    await app.saved();
    await app.page.addInitScript(seemNewer);
    await app.page.reload();
    await app.heading('Newest good snapshot').waitFor();
    await visit('recovery');
    await pickBackup(app, backupOf(laterWorldOf(LONG)));
    await app.button('Restore this backup').waitFor();
    await visit('recovery backup');
    await visit('start empty', 'Start without my data');
  },
};
