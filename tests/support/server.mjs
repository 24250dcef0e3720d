import { createServer } from 'node:http';

import sirv from 'sirv';

/** Serves `dist/` on this machine as a plain static server: no fallback page. */
export async function serveDist() {
  const server = createServer(sirv('dist', { etag: true }));
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
