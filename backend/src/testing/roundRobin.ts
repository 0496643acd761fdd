import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A loopback load balancer that hands each connection to the next server, and skips one that is down. */
export async function startRoundRobin(urls: string[]) {
  const ports = urls.map((url) => Number(new URL(url).port));
  const clients = new Set<Socket>();
  let turn = 0;

  function forward(client: Socket, first: number, tried = 0) {
    if (tried === ports.length) return void client.destroy();
    const node = connect({ port: ports[(first + tried) % ports.length]!, host: '127.0.0.1', noDelay: true });
    const tryNext = () => forward(client, first, tried + 1);
    node.once('error', tryNext).once('connect', () => {
      node.off('error', tryNext).on('error', () => client.destroy());
      client
        .on('close', () => node.destroy())
        .pipe(node)
        .pipe(client);
    });
  }

  const balancer = createServer({ noDelay: true }, (client) => {
    clients.add(client);
    client.on('error', () => {}).on('close', () => clients.delete(client));
    forward(client, turn++);
  });
  await once(balancer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(balancer.address() as AddressInfo).port}`,
    close() {
      balancer.close();
      for (const client of clients) client.destroy();
    },
  };
}
