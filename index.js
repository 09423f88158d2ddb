import { registerRootComponent } from 'expo';

import App from './App';
import { defineBackgroundTask } from './src/platform/backgroundTask';
import { getRuntime } from './src/runtime';
import { defineWidgets } from './src/runtime/homeScreen';
import { sendOutbox } from './src/runtime/triggers';

// The database opens while the screens load. A failure is shown when they ask for it.
getRuntime().catch(() => {});
defineBackgroundTask(sendOutbox);
defineWidgets();
registerRootComponent(App);
