// Every npm script comes through here, so each works on a bare clone. Uses only Node's own modules.
import { ensureInstalled, node, tool } from './lib/tools.mjs';

const [task, ...args] = process.argv.slice(2);

const content = (...flags) => node('scripts/content/build.mjs', ...flags);

function buildWeb(...flags) {
  content();
  tool('expo', 'export', '--platform', 'web', '--output-dir', 'dist', ...flags);
}

function runOnPhone(platform) {
  const release = args.some((arg) => /release/i.test(arg));
  process.env.APP_VARIANT = release ? 'release' : 'debug';
  content(...(release ? ['--release'] : []));
  // The native project is made anew, so that a debug build's permissions never reach a release.
  tool('expo', 'prebuild', '--clean', '--platform', platform);
  tool('expo', `run:${platform}`, ...args);
}

const tasks = {
  start() {
    content();
    process.env.EXPO_UNSTABLE_HEADLESS ??= '1';
    tool('expo', 'start', '--web', '--localhost', ...args);
  },
  phone() {
    content();
    // Production mode is as quick as the installed app, but cannot fetch what `import()` would split off.
    process.env.EXPO_NO_METRO_LAZY = '1';
    tool('expo', 'start', '--go', '--no-dev', '--minify', ...args);
  },
  test() {
    content();
    tool('jest', ...args);
  },
  'test:e2e'() {
    buildWeb();
    tool('playwright', 'test', ...args);
  },
  walk() {
    buildWeb();
    process.env.WALK = 'full';
    tool('playwright', 'test', 'randomWalk', ...args);
  },
  lint() {
    content();
    tool('eslint', '--max-warnings', '0', '.');
    tool('prettier', '--check', '.');
  },
  format: () => tool('prettier', '--write', '--log-level', 'warn', '.'),
  content: () => content(...args),
  'build:web': buildWeb,
  'build:phones'() {
    content();
    const flags = process.arch === 'x64' ? [] : ['--no-bytecode'];
    tool('expo', 'export', '-p', 'android', '-p', 'ios', '--output-dir', '.cache/phones', ...flags);
  },
  preview: () => node('scripts/preview.mjs', ...args),
  android: () => runOnPhone('android'),
  ios: () => runOnPhone('ios'),
  bench() {
    // A profile needs the names of functions and components.
    if (!process.env.DIST) buildWeb(...(process.env.PROFILE ? ['--no-minify'] : []));
    tool('playwright', 'test', '--config', 'scripts/bench/config.mjs', ...args);
  },
  screenshots() {
    // The picture is committed, so it shows only content that is in the repository.
    process.env.CONTENT = 'starter';
    buildWeb();
    tool('playwright', 'test', '--config', 'scripts/screenshots/config.mjs');
  },
  music: () => node('scripts/music/render.mjs', ...args),
};

ensureInstalled();
tasks[task]();
