import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { config } from 'zod';

import { App } from '@/App';
import { prepareOfflineStart } from '@/platform/offlineStart';
import { startClient } from '@/startClient';

// zod would compile its checks with eval, which the page's security policy forbids.
config({ jitless: true });

const client = startClient();
prepareOfflineStart();
registerRootComponent(() => createElement(App, { client }));
