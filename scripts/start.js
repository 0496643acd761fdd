import { pathToFileURL } from 'node:url';

import { main } from './lib/commands.js';
import { SERVER_FILE } from './lib/serverBuild.js';
import { setUp } from './lib/setUp.js';

await main(setUp);
// In this process, so that a signal needs no forwarding.
await import(pathToFileURL(SERVER_FILE).href);
