import * as v from 'valibot';
import * as f from '../records/fields';

export const SETTINGS_KEY = 'settings';

const volume = 'Music volume must be from 0 to 1';

const schema = f.record({
  defaultEdition: v.nullish(f.edition, '2024'),
  lastExportAt: f.orNull(f.instant('The last export time')),
  musicVolume: v.nullish(v.pipe(v.number(volume), v.minValue(0, volume), v.maxValue(1, volume)), 0.7),
  rollEnemiesOnly: f.flag('Roll enemies only'),
  shareRolls: f.flag('One roll for identical monsters'),
  rollHp: f.flag('Rolled HP'),
  /** The keys of the library's sources that lists and searches leave out. */
  hiddenBooks: f.listOf('Hidden books', f.id('Book')),
  updatedAt: f.updatedAt,
});

export const settingsKind = {
  collection: 'settings',
  schema,
  noun: 'settings',
  plural: 'settings',
  key: () => SETTINGS_KEY,
};
