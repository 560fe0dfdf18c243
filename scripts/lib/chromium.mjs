import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];

function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    NAMES.map((name) => join(folder, name)),
  );
  const found = process.env.CHROME_PATH ?? onPath.find(existsSync);
  if (!found) throw new Error('Chromium was not found. Put it on PATH, or set CHROME_PATH.');
  return found;
}

export const launchOptions = () => ({ executablePath: findChromium(), args: ['--disable-quic'] });

/** The browser as a phone. */
export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
