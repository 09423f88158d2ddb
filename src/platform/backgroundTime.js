import { requireOptionalNativeModule } from 'expo';
import { AppRegistry, Platform } from 'react-native';

// The app's own native module, in modules/background-time. A browser has none, and needs none.
const NAME = 'BackgroundTime';
const native = requireOptionalNativeModule(NAME);

// The native half ends this task. Settling would end it at once.
if (Platform.OS === 'android') AppRegistry.registerHeadlessTask(NAME, () => () => new Promise(() => {}));

let holders = 0;

/** Runs `work` with the app kept going off screen, for as long as the system allows: about 30 seconds on iOS. */
export async function withBackgroundTime(work) {
  holders += 1;
  try {
    // Asked for every time, since the system may have ended an earlier grant.
    await native?.begin();
    await work();
  } finally {
    holders -= 1;
    if (holders === 0) await native?.end();
  }
}
