import { main } from './lib/commands.js';
import { buildWeb } from './lib/webBuild.js';

await main(buildWeb);
