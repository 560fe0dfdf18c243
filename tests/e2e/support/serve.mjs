import { serveBuild } from '../../../scripts/lib/serve.mjs';

export default async function serve() {
  const { url, close } = await serveBuild();
  process.env.APP_URL = url;
  return close;
}
