import { once } from 'node:events';
import { createServer } from 'node:net';

/**
 * Binds all `ports` on loopback at once, releases them and returns their numbers. Port 0 selects a
 * free port. Rejects with the `listen` error, which has `code` and `port`.
 */
export async function probePorts(ports) {
  const servers = ports.map(port => createServer().listen(port, '127.0.0.1'));
  try {
    await Promise.all(servers.map(server => once(server, 'listening')));
    return servers.map(server => server.address().port);
  } finally {
    await Promise.all(servers.map(server => new Promise(resolve => server.close(resolve))));
  }
}
