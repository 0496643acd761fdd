import { pathToFileURL } from 'node:url';

import { main } from './lib/commands.js';
import { SERVER_FILE } from './lib/serverBuild.js';
import { setUp } from './lib/setUp.js';

await main(() => setUp({ web: false }));
// With no command it would start serving.
if (process.argv.length === 2) process.argv.push('--help');
await import(pathToFileURL(SERVER_FILE).href);
