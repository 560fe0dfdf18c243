/**
 * Runs in the page: about `length` taps from `seed`, as errands from `plan` with random taps after each.
 * `record` holds what earlier legs reached, and is returned with this leg added. It stops at the first fault.
 * Timing also steers the walk, so losing the way is never a fault: it restocks, or ends the leg early.
 */
export async function walkLeg({ seed, length, plan, record }) {
  const { finger, disk, scheduler } = window;
  const { tried, reached, trail } = record;
  let state = seed;
  const word = () => ((state = (Math.imul(state, 1664525) + 1013904223) >>> 0) ^ (state >>> 15)) >>> 0;
  const random = () => word() / 2 ** 32;
  const oneOf = (list) => list[Math.floor(random() * list.length)];
  const fair = Crypto.prototype.getRandomValues;
  crypto.getRandomValues = (words) =>
    words instanceof Uint32Array ? words.fill(word()) : fair.call(crypto, words);
  addEventListener('error', (event) => (record.fault ??= event.error?.stack ?? event.message));
  addEventListener(
    'unhandledrejection',
    (event) => (record.fault ??= event.reason?.stack ?? `${event.reason}`),
  );

  let restocking = false;
  // Stamped now, the stock wins a merge over whatever the walk has done to it.
  const freshStock = () => plan.stock.replace(/(?<="updatedAt":")[^"]+/g, new Date().toISOString());
  finger.answerPickers(() => (restocking ? freshStock() : oneOf(plan.files)));

  const frame = () => new Promise(requestAnimationFrame);
  const pause = () => scheduler.postTask(() => {}, { priority: 'background' });

  /** Waits out the database, and any job that covers the app. */
  async function untilFree() {
    const deadline = Date.now() + 60_000;
    while (!record.fault && (disk.pending || !finger.controls().some(finger.reach))) {
      if (Date.now() > deadline) record.fault = 'The app took no taps for a minute';
      await frame();
    }
  }

  async function note(what) {
    trail.push(what.slice(0, 120));
    trail.splice(0, trail.length - 40);
    await pause();
    // The next tap often comes while a write is under way, but writes do not pile up.
    if (random() < 0.1) await untilFree();
    record.fault ??= finger.fault() || undefined;
  }

  const kindOf = (control) =>
    finger
      .labelOf(control)
      .replace(/\d+/g, '#')
      .replace(/ (of|for|on|with|by) .*/s, '')
      .replace(/.*, (?=[A-Z]).*/s, 'entry');

  async function touch(control, point) {
    const place = finger.routeOf(control) ?? (control.role === 'tab' ? 'Tabs' : 'Overlay');
    const label = finger.labelOf(control);
    tried[kindOf(control)] = (tried[kindOf(control)] ?? 0) + 1;
    reached[place] = true;
    if (finger.isField(control)) {
      const usual = control.inputMode === 'numeric' ? String(1 + (word() % 20)) : oneOf(plan.usualTexts);
      const text = random() < 0.6 ? usual : oneOf(plan.awkwardTexts);
      finger.type(control, text);
      if (random() < 0.2) finger.key('Enter', control);
      reached.typing = true;
      return note(`${place}: typed in ${label}: ${JSON.stringify(text)}`);
    }
    finger.tap(control, point);
    record.taps += 1;
    await note(`${place}: ${label}`);
    const seen = [label, ...[...document.querySelectorAll('[role=heading]')].map((each) => each.textContent)];
    for (const [deed, pattern] of Object.entries(plan.deeds))
      reached[deed] ||= seen.some((text) => pattern.test(text));
    return undefined;
  }

  async function back() {
    finger.key('Escape');
    await note('Back');
  }

  /** Less-tried controls are likelier, and so are those that lead deeper. */
  function weigh(control) {
    if (control.role === 'tab') return 0.01;
    const label = finger.labelOf(control);
    const [, fixed] = plan.weights.find(([pattern]) => pattern.test(label)) ?? [];
    return fixed ?? (finger.isField(control) ? 2 : 1) / Math.sqrt(1 + (tried[kindOf(control)] ?? 0) / 4);
  }

  async function wander() {
    if (random() < 0.02) return back();
    const drawn = finger.controls().map((control) => [random() ** (1 / weigh(control)), control]);
    for (const [, control] of drawn.sort(([a], [b]) => b - a)) {
      const point = finger.reach(control);
      if (point) return touch(control, point);
    }
    return untilFree();
  }

  /** Taps a control by its name, once it shows. A step given as `{ ifShown }` may be missing. */
  async function follow(step) {
    if (step.ifShown) return follow(step.ifShown).then(() => true);
    const fits = (text) => (typeof step === 'string' ? text === step : step.test(text));
    for (let frames = 0; frames < (restocking ? 200 : 20); frames += 1) {
      const found = finger.controls().filter((each) => fits(finger.labelOf(each)));
      const control = found.find(finger.reach);
      if (control) return touch(control).then(() => true);
      await untilFree();
      await frame();
    }
    return false;
  }

  async function run([tab, ...steps]) {
    for (let open = 0; open < 6 && !finger.controls().some(({ role }) => role === 'tab'); open += 1)
      await back();
    // The second tap on a tab returns it to its first screen.
    for (const step of [tab, tab, ...steps]) if (record.fault || !(await follow(step))) return false;
    return true;
  }

  async function restock(way) {
    restocking = true;
    const done = await run(way);
    restocking = false;
    return done;
  }

  const end = record.taps + length;
  for (let turn = 0, lost = 0; record.taps < end && !record.fault; turn += 1) {
    const missing = plan.errands.filter(({ goal }) => !reached[goal]);
    const { goal, steps, stay } = turn % 4 ? oneOf(missing.length ? missing : plan.errands) : plan.fight;
    if (await run(steps)) {
      const failingUntil = random() < 0.1 ? 10 : 0;
      for (let step = 0; step < stay && !record.fault; step += 1) {
        disk.failing = step < failingUntil;
        await wander();
      }
    } else if (!reached[goal] || (lost += 1) % 3 === 0) {
      // A merge keeps what the walk has made, but only a clean start is sure to open the way.
      if (!(await restock(reached[goal] && lost % 6 ? plan.merge : plan.replace))) break;
    }
  }
  return record;
}
