import { pathToFileURL } from 'node:url';

import { main } from './lib/commands.js';
import { SERVER_FILE } from './lib/serverBuild.js';
import { setUp } from './lib/setUp.js';

await main(setUp);
// In this process, so that a signal reaches the server. For the same reason package.json starts it with
// `exec`: Debian's shell would swallow the signal. Windows has no `exec` and takes the second half.
await import(pathToFileURL(SERVER_FILE).href);
