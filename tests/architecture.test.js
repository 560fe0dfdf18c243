import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative, sep } from 'node:path';

const sourcesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => /\.jsx?$/.test(name))
    .map((name) => ({ path: join(folder, name), text: readFileSync(join(folder, name), 'utf8') }));

const matching = (folders, pattern) =>
  folders.flatMap(sourcesIn).flatMap(({ path, text }) => (pattern.test(text) ? [path] : []));

test('feature folders do not import each other in a circle', () => {
  const featureOf = (path) => relative('app/Components', path).split(sep)[0];
  let edges = sourcesIn('app/Components').flatMap(({ path, text }) =>
    [...text.matchAll(/from '(\.[^']*)'/g)]
      .map(([, target]) => ({ path, from: featureOf(path), to: featureOf(join(dirname(path), target)) }))
      .filter(({ from, to }) => from !== to),
  );
  expect(edges.length).toBeGreaterThan(0);
  // An edge of a circle has one that leads to it and one that leads on. Dropping the others leaves only circles.
  for (let before; before !== edges.length;) {
    before = edges.length;
    edges = edges.filter(
      (edge, _, all) => all.some(({ to }) => to === edge.from) && all.some(({ from }) => from === edge.to),
    );
  }
  expect(edges).toEqual([]);
});

test('nothing below the stores reaches one through the app object', () => {
  expect(matching(['app/services', 'app/data', 'app/rules'], /\bsingleton\b/)).toEqual([]);
});

test('screens, components and hooks write only through services', () => {
  expect(matching(['app/screens', 'app/Components', 'app/hooks'], /\.(commit|rewrite)\(/)).toEqual([]);
});
