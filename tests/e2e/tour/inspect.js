import axe from 'axe-core';
import { buttons } from '../../../app/theme/palette';
import { LONG } from './world';

const channels = buttons.primary.face[1].match(/\w\w/g).map((pair) => parseInt(pair, 16));
const GOLD = `rgb(${channels.join(', ')})`;
/** Very long names, and previews that open on the whole text. */
const MAY_BE_CUT = [
  ...Object.values(LONG),
  'Next session · from',
  'objects in the area',
  'Gannet carries it',
];

/** Runs in the page. A fading damage number has too little contrast for axe. */
const isStill = () => document.getAnimations().length === 0;

/** Runs in the page: what overflows, is clipped or is too small for a thumb. */
function layoutFaults() {
  const THUMB = 44;
  /** In a fight's rows, condition chips are lower: `hitSlop`, which the web lacks, makes up the rest. */
  const LOW = 24;
  const CONTROLS = 'input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
  const faults = [];
  const shown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');

  /** What the user can never scroll to. */
  function isCutOff(element) {
    const box = element.getBoundingClientRect();
    const scrolls = { x: false, y: false };
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      scrolls.x ||= /auto|scroll/.test(overflowX);
      scrolls.y ||= /auto|scroll/.test(overflowY);
      const edge = parent.getBoundingClientRect();
      const root = parent.id === 'root';
      const holds = root || parent.matches(CONTROLS);
      const pastSide = box.left < edge.left - 1 || box.right > edge.right + 1;
      const pastEnd = box.top < edge.top - 1 || box.bottom > edge.bottom + 1;
      if (!scrolls.x && (holds || overflowX === 'hidden') && pastSide) return true;
      if (!scrolls.y && (holds || overflowY === 'hidden') && pastEnd) return true;
      if (root) break;
    }
    return false;
  }

  if (document.documentElement.scrollWidth > innerWidth) faults.push('the page scrolls sideways');
  for (const control of [...document.querySelectorAll(CONTROLS)].filter(shown)) {
    const name = control.ariaLabel ?? control.textContent;
    const { width, height } = control.getBoundingClientRect();
    if (isCutOff(control)) faults.push(`“${name}” is clipped`);
    const inSentence = getComputedStyle(control).display.startsWith('inline');
    const lowest = control.closest('[role=listitem]') ? LOW : THUMB;
    if (!inSentence && (width < THUMB - 0.5 || height < lowest - 0.5))
      faults.push(`“${name}” is only ${Math.round(width)}×${Math.round(height)}`);
  }
  for (const text of [...document.querySelectorAll('#root :is(div[dir=auto], h1)')].filter(shown)) {
    if (text.textContent && isCutOff(text)) faults.push(`the text “${text.textContent}” is clipped`);
  }
  return faults;
}

/**
 * Runs in the page: what breaks the rules of LOOK.md. `gold` is the colour under a gold button's face.
 * Text may end in an ellipsis only if it has one of `mayBeCut` in it.
 */
function lookFaults({ gold, mayBeCut }) {
  const faults = [];
  const golden = [];
  for (const element of document.querySelectorAll('#root :is(div, h1):not([aria-hidden=true] *)')) {
    if (!element.checkVisibility()) continue;
    const { backgroundColor, overflowX, textOverflow } = getComputedStyle(element);
    const tooWide = element.scrollWidth > element.clientWidth + 1;
    const tooTall = element.scrollHeight > element.clientHeight + 4;
    if (backgroundColor === gold) golden.push(element.textContent);
    if (tooWide && /auto|scroll/.test(overflowX)) faults.push(`“${element.textContent}” scrolls sideways`);
    if (
      textOverflow === 'ellipsis' &&
      (tooWide || tooTall) &&
      !mayBeCut.some((words) => element.textContent.includes(words))
    )
      faults.push(`“${element.textContent}” is cut short`);
  }
  if (golden.length > 1) faults.push(`${golden.join(' and ')} are all gold`);
  return faults;
}

/** Runs in the page: the words that a line's end cuts in two. Only a very long one may be. */
function brokenWords() {
  const LONGEST = 15;
  const faults = [];
  const range = document.createRange();
  const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { currentNode: text } = texts;
    if (!text.parentElement.checkVisibility() || text.parentElement.closest('[aria-hidden=true]')) continue;
    for (const { 0: word, index } of text.data.matchAll(/[\p{L}\d]{2,}/gu)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
      if (lines.size > 1 && word.length <= LONGEST) faults.push(`“${word}” is broken across lines`);
    }
  }
  return faults;
}

async function accessFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'], elementRef: true });
    // axe reads only the words that show, so a row that is half scrolled away seems to have the wrong name.
    function isWhole(element) {
      const { x, width, top, bottom } = element.getBoundingClientRect();
      return [top + 2, bottom - 2].every((y) =>
        element.contains(document.elementFromPoint(x + width / 2, y)),
      );
    }
    return violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .flatMap(({ id, nodes }) =>
        nodes
          .filter(({ element }) => id !== 'label-content-name-mismatch' || isWhole(element))
          .map(({ html }) => `${id}: ${html.replace(/ class=".*?"/g, '').slice(0, 200)}`),
      );
  });
}

/** Resolves once two frames are drawn and no dialog is still springing in. */
const settle = (page) =>
  page.evaluate(async () => {
    const outline = () =>
      JSON.stringify(
        [...document.querySelectorAll('[role=heading]')].map((each) => each.getBoundingClientRect()),
      );
    for (let before; before !== outline();) {
      before = outline();
      for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
    }
  });

/**
 * Gives `look(name)`, which checks what is on screen at each of `sizes` and adds to `faults`.
 * With TOUR_SHOTS set to a folder, it also saves a picture of each.
 */
export function inspector(app, sizes, faults) {
  const { page } = app;
  return async (name) => {
    await app.saved();
    await page.waitForFunction(isStill);
    for (const { title, width, height, withAxe } of sizes) {
      await page.setViewportSize({ width, height });
      await settle(page);
      const found = [
        ...(await page.evaluate(layoutFaults)),
        ...(await page.evaluate(lookFaults, { gold: GOLD, mayBeCut: MAY_BE_CUT })),
        ...(await page.evaluate(brokenWords)),
        ...(withAxe ? await accessFaults(page) : []),
      ];
      faults.push(...found.map((fault) => `${name}, ${title}: ${fault}`));
      if (process.env.TOUR_SHOTS)
        await page.screenshot({ path: `${process.env.TOUR_SHOTS}/${title}/${name}.png` });
    }
  };
}
