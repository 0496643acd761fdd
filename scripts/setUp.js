import { main } from './lib/commands.js';
import { setUp } from './lib/setUp.js';

await main(setUp);
