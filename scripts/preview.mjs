import { existsSync } from 'node:fs';
import { serveBuild } from './lib/serve.mjs';

if (!existsSync('dist/index.html')) {
  console.error('There is no web build yet. Run `npm run build:web` first.');
  process.exit(1);
}
const { url } = await serveBuild(Number(process.env.PORT ?? 8080));
console.log(`Serving the web build at ${url}`);
