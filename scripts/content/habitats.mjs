import { BOOK_HABITATS } from './facts/bookHabitats.mjs';
import { HABITAT_LABELS } from './facts/habitatLabels.mjs';
import { slug } from './text/plain.mjs';

/** Each of our habitats, and the Open5e environments that fold into it. */
const FOLDS = {
  Arctic: /arctic/,
  Coast: /coast/,
  Desert: /desert|badlands/,
  Forest: /forest/,
  Grassland: /grassland/,
  Hills: /hills/,
  Mountain: /mountain/,
  Planar: /(?<!material-)plane|abyss|hell|elysium|feywild|shadowfell/,
  Ruins: /ruins|tomb/,
  Swamp: /swamp/,
  Underground: /caves|underworld/,
  Urban: /urban|sewer|laboratory|temple/,
  Water: /ocean|lake/,
};
/** A row that lists every environment says nothing. */
const EVERY_ENVIRONMENT = 31;

export const HABITATS = Object.keys(FOLDS);

export function foldHabitats(environments = []) {
  if (environments.length >= EVERY_ENVIRONMENT) return [];
  return HABITATS.filter((habitat) => environments.some((environment) => FOLDS[habitat].test(environment)));
}

const LABELS = Object.entries(HABITAT_LABELS)
  .flatMap(([habitats, names]) => names.split(', ').map((name) => [`-${slug(name)}-`, habitats.split(', ')]))
  .sort(([a], [b]) => b.length - a.length);

const labelled = (name) => LABELS.find(([phrase]) => `-${slug(name)}-`.includes(phrase))?.[1] ?? [];

const BOOK_LABELS = new Map(
  Object.entries(BOOK_HABITATS).flatMap(([habitats, names]) =>
    names.split(';').map((name) => [slug(name), habitats.split(', ')]),
  ),
);

/** Gives a creature without habitats its counterpart's, our label for the SRDs, a namesake's, or our label for its book. */
export function fillHabitats(monsters) {
  const byId = new Map(monsters.map((monster) => [monster.id, monster]));
  const fill = (find) => {
    for (const monster of monsters.filter(({ habitats }) => !habitats.length))
      monster.habitats = find(monster) ?? [];
  };
  const fromCounterpart = ({ counterpartId }) => byId.get(counterpartId)?.habitats;
  fill(fromCounterpart);
  fill(({ source, name }) => (source.startsWith('srd-') ? labelled(name) : []));
  const placed = monsters.filter(({ habitats }) => habitats.length).reverse();
  const byName = new Map(placed.map(({ name, habitats }) => [slug(name), habitats]));
  fill(({ name }) => byName.get(slug(name)) ?? BOOK_LABELS.get(slug(name)));
}
