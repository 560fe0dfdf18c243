import { CommonActions, StackActions, StackRouter } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { keepStackOrder, recordId } from '../../app/navigation/stackRouter';
import { add } from '../support/builders';
import { press, renderApp } from '../support/renderApp';
import '../support/seedProperties';
import { stockedApp } from '../support/stockedApp';

const routeNames = ['Hub', 'Boss', 'Group'];
const options = {
  routeNames,
  routeParamList: {},
  routeGetIdList: Object.fromEntries(routeNames.map((name) => [name, recordId])),
};
const usual = StackRouter({});
const ours = { ...usual, ...keepStackOrder(usual) };

const OPENERS = {
  navigate: (name, params) => CommonActions.navigate(name, params),
  merge: (name, params) => CommonActions.navigate(name, params, { merge: true }),
  goBackTo: (name, params) => CommonActions.navigate(name, params, { pop: true }),
  push: (name, params) => StackActions.push(name, params),
  replace: (name, params) => StackActions.replace(name, params),
  popTo: (name, params) => StackActions.popTo(name, params),
};
const ACTIONS = {
  ...OPENERS,
  back: () => CommonActions.goBack(),
  top: () => StackActions.popToTop(),
  setParams: (name, params) => CommonActions.setParams(params),
  reverse: (name, params, state) => CommonActions.reset({ ...state, routes: state.routes.toReversed() }),
};
const anySteps = fc.array(
  fc.record({
    kind: fc.oneof(fc.constant('navigate'), fc.constantFrom(...Object.keys(ACTIONS))),
    name: fc.constantFrom(...routeNames),
    id: fc.constantFrom(undefined, 'a', 'b'),
  }),
  { size: 'medium' },
);

const keysOf = ({ routes }) => routes.map(({ key }) => key);

const onlyPushesAndPops = (router) =>
  fc.property(anySteps, (steps) => {
    let state = router.getInitialState(options);
    for (const { kind, name, id } of steps) {
      const before = keysOf(state);
      state = router.getStateForAction(state, ACTIONS[kind](name, { id }, state), options) ?? state;
      const kept = keysOf(state).filter((key) => before.includes(key));
      expect(keysOf(state).slice(0, kept.length)).toEqual(before.slice(0, kept.length));
      if (kind in OPENERS) expect(state.routes.at(-1)).toMatchObject({ name, params: { id } });
    }
  });

test('any navigation only pushes and pops, and ends on the screen that was asked for', () => {
  fc.assert(onlyPushesAndPops(ours));
  expect(fc.check(onlyPushesAndPops(usual), { endOnFailure: true }).failed).toBe(true);
});

test('from a boss to its group and to that boss again, the native stack keeps its order and Back retraces it', async () => {
  const app = await stockedApp();
  await app.records.loadIndex('bosses');
  const [boss] = app.records.all('bosses');
  await add(app, 'groups', { name: 'Honour guard', bosses: [{ bossId: boss.id, qty: 1 }] });
  await renderApp(app);
  const nativeStack = () =>
    screen.UNSAFE_root.findAll(({ type, props }) => type === 'RNSScreen' && props.screenId).map(
      ({ props }) => props.screenId,
    );

  await press('Frost Crown', 'Frost Warden', 'Open the group Honour guard');
  const before = nativeStack();
  expect(before).toHaveLength(4);
  await press('Frost Warden', 'Stat block of Frost Warden');
  expect(nativeStack()).toEqual([...before, expect.stringMatching(/^BossEditor/)]);
  await press('Back');
  expect(nativeStack()).toEqual(before);
  expect(screen.getByDisplayValue('Honour guard')).toBeTruthy();
});
