import { main } from './lib/commands.js';
import { installPackages } from './lib/install.js';
import { buildWeb } from './lib/webBuild.js';

await main(() => installPackages().then(buildWeb));
