import { renderUnicodeCompact } from 'uqr';

import { addressesOf } from '../addresses';
import { serve } from '../server';
import type { Environment, Settings } from '../settings';

function greeting(settings: Settings, port: number): string {
  const { local, lan } = addressesOf(settings, port);
  const forPhones = settings.PUBLIC_URL ?? lan;
  return [
    `Family Organizer is running at ${local}`,
    ...(forPhones ? [`On a phone, open ${forPhones} or scan this code:`] : []),
    '',
    renderUnicodeCompact(forPhones ?? local, { border: 2 }),
  ].join('\n');
}

export async function serveCommand(env: Environment): Promise<void> {
  const server = await serve(env);
  // npm passes a terminal's Ctrl+C on, so the same signal can arrive twice.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (closing ??= server.close()));
  console.log(greeting(server.context.settings, server.port));
}
