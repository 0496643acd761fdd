import { main } from './lib/commands.js';
import { allowTypeScript, setUp } from './lib/setUp.js';

await main(setUp);
await allowTypeScript();
await import('./demo/serve');
