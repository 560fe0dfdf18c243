import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves the web build on this machine only. Port 0 takes any free one. */
export async function serveBuild(port = 0, folder = 'dist') {
  const server = createServer(sirv(folder, { dev: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  const close = () => server.close().closeAllConnections();
  return { url: `http://localhost:${server.address().port}/`, close };
}
