/** The system's text size that is imitated. Most of the app's text stops growing at 1.6. */
const FONT_SCALE = 2;

/** Runs in the page: grows each text as a phone would, up to its own `maxFontSizeMultiplier`. */
function growText(fontScale) {
  function growthOf(element) {
    const fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    const props = {};
    for (let owner = fiber.return; typeof owner.type !== 'string'; owner = owner.return)
      Object.assign(props, { ...owner.memoizedProps, ...props });
    const { allowFontScaling, maxFontSizeMultiplier } = props;
    return allowFontScaling === false ? 1 : Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
  }
  new MutationObserver(() => {
    for (const text of document.querySelectorAll(
      '#root :is(div[dir=auto], h1, input, textarea):not([data-grown])',
    )) {
      const growth = (text.dataset.grown = growthOf(text));
      if (text.matches('div, h1')) text.style.zoom = growth;
      else Object.assign(text.style, { fontSize: `${16 * growth}px`, lineHeight: 1.45 });
    }
  }).observe(document, { childList: true, subtree: true });
}

/**
 * From the next start, imitates large system text, which react-native-web ignores:
 * `useWindowDimensions` reports the scale, and every text is drawn that much larger.
 */
export async function enlargeText(page) {
  await page.route(/\.js$/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(/\bfontScale:1\b/g, `fontScale:${FONT_SCALE}`);
    await route.fulfill({ response, body });
  });
  await page.addInitScript(growText, FONT_SCALE);
}
