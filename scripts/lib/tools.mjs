import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const TOOLS = {
  eslint: 'eslint/bin/eslint.js',
  expo: 'expo/bin/cli',
  jest: 'jest/bin/jest.js',
  playwright: '@playwright/test/cli.js',
  prettier: 'prettier/bin/prettier.cjs',
};
const STAMP = 'node_modules/.installed';

function run(command, args, options) {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };
  const { status, error } = spawnSync(command, args, { stdio: 'inherit', env, ...options });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs a script and ends this process if it fails. */
export const node = (...args) => run(process.execPath, args);

export const tool = (name, ...args) => node(`node_modules/${TOOLS[name]}`, ...args);

/** Installs the dependencies when they are missing or have changed. `npm pack` leaves out the lock file. */
export function ensureInstalled() {
  const locked = existsSync('package-lock.json');
  const wanted = createHash('sha256')
    .update(readFileSync(locked ? 'package-lock.json' : 'package.json'))
    .digest('hex');
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === wanted) return;
  console.error('Installing dependencies…');
  const command = locked ? 'npm ci' : 'npm install --no-package-lock';
  run(`${command} --include=dev`, [], { shell: true, stdio: ['ignore', 2, 2] });
  writeFileSync(STAMP, wanted);
}
