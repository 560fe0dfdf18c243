import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppContext } from '../../app/hooks/useApp';
import { launch } from '../../app/launch';
import { Root } from '../../app/Root';
import { webOnlyParts } from './phone/phoneGuards';
import { createTestApp } from './testApp';

/** Lets promises and the writes behind them finish. */
export const settle = (ms = 0) => act(() => new Promise((resolve) => setTimeout(resolve, ms)));

/** Starts the app as `index.js` does, without waiting for it. */
export const launchApp = (boot, storage) =>
  render(<Root launching={launch(boot)} boot={boot} storage={storage} />);

/** Draws the whole app, as the phone would, over `app` or a fresh one. */
export async function renderApp(given) {
  const app = given ?? (await createTestApp());
  launchApp(async () => app);
  await settle();
  return app;
}

/** A `wrapper` for `render`, which gives a component that is drawn alone its app, with the spells listed. */
export async function appWrapper(given) {
  const app = given ?? (await createTestApp());
  await app.library.loadList('spell');
  return function Wrapper({ children }) {
    return <AppContext value={app}>{children}</AppContext>;
  };
}

/** A control, by its short `label` or its whole accessible name. */
export const control = (name) => screen.queryByTestId(name) ?? screen.getByLabelText(name);

/** Presses each control in turn, by its accessible name, and checks that a phone can draw what follows. */
export async function press(...names) {
  for (const name of names) {
    fireEvent.press(await waitFor(() => control(name)));
    await settle();
    expect(webOnlyParts(screen.toJSON())).toEqual([]);
  }
}

/** Types into fields, by their accessible names. */
export async function fill(values) {
  for (const [name, text] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByLabelText(name), String(text));
  }
  await settle();
}

/** Each step is a control to press, or an object of fields to fill. */
export async function perform(steps) {
  for (const step of steps) await (step.constructor === Object ? fill(step) : press(step));
}
