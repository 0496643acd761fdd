import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

import { renderUnicodeCompact } from 'uqr';

import { serve } from '../server';
import type { Environment, Settings } from '../settings';

const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vEthernet)/;

export function lanAddress(): string | undefined {
  return Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

function greeting({ HOST, PUBLIC_URL }: Settings, port: number): string {
  const urlOf = (host: string) => `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
  const everywhere = HOST === undefined || HOST === '0.0.0.0' || HOST === '::';
  const here = urlOf(everywhere ? 'localhost' : HOST);
  const lan = everywhere ? lanAddress() : undefined;
  const forPhones = PUBLIC_URL ?? (lan && urlOf(lan));
  return [
    `Family Organizer is running at ${here}`,
    ...(forPhones ? [`On a phone, open ${forPhones} or scan this code:`] : []),
    '',
    renderUnicodeCompact(forPhones ?? here, { border: 2 }),
  ].join('\n');
}

export async function serveCommand(env: Environment): Promise<void> {
  const server = await serve(env);
  // npm passes a terminal's Ctrl+C on, so the same signal can arrive twice.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (closing ??= server.close()));
  console.log(greeting(server.context.settings, server.port));
}
