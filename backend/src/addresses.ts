import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

import type { Settings } from './settings';

const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vEthernet)/;

const interfaceAddresses = (skip?: RegExp) =>
  Object.entries(networkInterfaces()).flatMap(([name, addresses = []]) =>
    skip?.test(name) ? [] : addresses,
  );

/** This machine's address on the home network. */
export const lanAddress = () =>
  interfaceAddresses(VIRTUAL_INTERFACE).find(({ family, internal }) => family === 'IPv4' && !internal)
    ?.address;

/** `::` takes IPv4 too, but fails on a machine that has no IPv6. */
export const everyInterface = () =>
  interfaceAddresses().some(({ family }) => family === 'IPv6') ? '::' : '0.0.0.0';

export const isLoopback = (host: string) => /^(localhost|(::ffff:)?127\.[\d.]+|\[?::1\]?)$/i.test(host);

const urlOf = (host: string, port: number) => `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;

/** Where this machine reaches the server, and where other devices on its network do, if they can. */
export function addressesOf({ HOST }: Settings, port: number): { local: string; lan?: string } {
  if (HOST !== undefined && HOST !== '0.0.0.0' && HOST !== '::') return { local: urlOf(HOST, port) };
  const lan = lanAddress();
  return { local: urlOf('localhost', port), lan: lan && urlOf(lan, port) };
}
