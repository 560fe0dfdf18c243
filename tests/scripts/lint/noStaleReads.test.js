import { transformFileSync } from '@babel/core';
import { RuleTester } from 'eslint';
import rule from '../../../scripts/lint/noStaleReads';

const drawing = (body) => `function Thing({ id, ids }) { const app = useApp(); ${body} }`;

new RuleTester().run('no-stale-reads', rule, {
  valid: [
    'const onPress = () => app.records.get("notes", id);',
    'const name = useDerived(() => ids.map((each) => nameOf(app, each)));',
    'const store = useSingleton(createStore); const state = useStore(store);',
    'const facets = facetsOf(app.library.sources);',
  ].map(drawing),
  invalid: [
    'const note = app.records.get("notes", id);',
    'const name = nameOf(app, id);',
    'const name = nameOf(useApp(), id);',
    'const names = ids.map((each) => nameOf(app, each));',
    'const name = useMemo(() => nameOf(app, id), [app, id]);',
    'const { now } = useApp(); const time = now();',
    'const store = useSingleton(createStore); const state = store.get();',
  ].map((body) => ({ code: drawing(body), errors: [{ messageId: 'stale' }] })),
});

test('screen tests run what React Compiler makes of the app', () => {
  expect(transformFileSync('app/Components/Kit/Frame.jsx').code).toContain('react/compiler-runtime');
});
