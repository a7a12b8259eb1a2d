import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { PROJECT_DIRECTORY } from '@/scripts/paths';

/** Serves the browser preview that `npm run build:preview` wrote, on a free loopback port. */
export async function startPreviewServer() {
  const server = createServer(sirv(path.join(PROJECT_DIRECTORY, 'dev', 'dist'))).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
