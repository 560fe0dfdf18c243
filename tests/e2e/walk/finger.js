/** Runs in the page. `window.finger` finds, taps and types into only what a person could reach. */
export function installFinger() {
  const ROLES = ['button', 'tab', 'checkbox', 'radio', 'switch'].map((role) => `[role=${role}]`);
  const CONTROLS = [...ROLES, 'input', 'textarea'].join();
  const OUT_OF_REACH = '[aria-hidden=true],[aria-disabled=true]';

  /** Scrolls to a control, and gives the point to touch unless something covers it. */
  function reach(control) {
    control.scrollIntoView({ block: 'nearest', inline: 'nearest' });
    const { x, y, width, height } = control.getClientRects()[0];
    const point = { clientX: x + width / 2, clientY: y + height / 2 };
    const under = document.elementFromPoint(point.clientX, point.clientY);
    return under?.closest(CONTROLS) === control ? point : null;
  }

  window.finger = {
    reach,
    labelOf: (control) => control.dataset.testid ?? control.ariaLabel ?? control.textContent,
    isField: (control) => control.matches('input,textarea'),
    controls: () =>
      [...document.querySelectorAll(CONTROLS)].filter(
        (control) => !control.closest(OUT_OF_REACH) && control.getClientRects().length > 0,
      ),

    /** The route that draws a control, read from React's tree. Tabs and overlays have none. */
    routeOf(control) {
      let fiber = control[Object.keys(control).find((key) => key.startsWith('__reactFiber'))];
      while (fiber && !fiber.memoizedProps?.route) fiber = fiber.return;
      return fiber?.memoizedProps.route.name;
    },

    /** With no `point`, the app cannot take it for half of a double tap. */
    tap: (control, point) => control.dispatchEvent(new MouseEvent('click', { bubbles: true, ...point })),
    type(field, text) {
      field.focus();
      Object.getOwnPropertyDescriptor(Object.getPrototypeOf(field), 'value').set.call(field, text);
      field.dispatchEvent(new Event('input', { bubbles: true }));
    },
    key: (key, target = document.body) =>
      target.dispatchEvent(new KeyboardEvent('keydown', { key, bubbles: true })),

    /** Answers every file picker with the text that `choose` gives. */
    answerPickers: (choose) =>
      document.addEventListener(
        'click',
        (event) => {
          if (event.target.type !== 'file') return;
          event.preventDefault();
          const chosen = new DataTransfer();
          chosen.items.add(new File([choose()], 'backup.json'));
          event.target.files = chosen.files;
          setTimeout(() => event.target.dispatchEvent(new Event('change')));
        },
        true,
      ),

    /** What is wrong with the page as it stands, if anything is. */
    fault() {
      const look = (path) => document.evaluate(path, document, null, XPathResult.STRING_TYPE).stringValue;
      const { textContent } = document.getElementById('root');
      if (textContent.includes('This screen ran into a problem')) return 'A screen crashed';
      if (textContent.includes('This backup has a problem')) return 'An export would not import';
      // A browser draws this, and a phone does not. Only the div of a Text has `dir`.
      const stray = look('//*[@id="root"]//div[not(@dir)]/text()');
      if (stray) return `“${stray}” is outside a Text`;
      const raw = /\bundefined\b|\bNaN\b|\[object /.exec(textContent);
      return raw && `The screen shows “${raw.input.slice(Math.max(0, raw.index - 40), raw.index + 20)}”`;
    },
  };
}
