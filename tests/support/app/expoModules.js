import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { sqliteModule } from './sqliteModule';

// The native halves of Expo's modules, by the names that their JavaScript asks for.

const nativeModule = (members) => Object.assign(new globalThis.expo.NativeModule(), members);

/** The keychain: key -> { value, options }. */
export const keychain = new Map();

/** The background tasks that the system knows: name -> options. */
export const registeredTasks = new Map();

/** What the app has given the Home Screen widget to show, oldest first. */
export const drawnWidgets = [];

const TASK_EVENT = 'TaskManager.executeTask';
const runningTasks = new Map();

export const expoModules = {
  ExpoSQLite: nativeModule(sqliteModule),

  ExpoSecureStore: nativeModule({
    AFTER_FIRST_UNLOCK: 0,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    WHEN_UNLOCKED: 5,
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getValueWithKeyAsync: async (key) => keychain.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) => void keychain.set(key, { value, options }),
    deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
  }),

  ExpoCrypto: nativeModule({
    randomUUID: () => randomUUID(),
    getRandomValues: (bytes) => randomFillSync(bytes),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm.replace('-', '')).update(text).digest(encoding),
  }),

  ExpoTaskManager: nativeModule({
    EVENT_NAME: TASK_EVENT,
    __expo_module_name__: 'ExpoTaskManager',
    isAvailableAsync: async () => true,
    isTaskRegisteredAsync: async (name) => registeredTasks.has(name),
    getTaskOptionsAsync: async (name) => registeredTasks.get(name),
    unregisterTaskAsync: async (name) => void registeredTasks.delete(name),
    notifyTaskFinishedAsync: async (_name, { eventId, result }) => runningTasks.get(eventId)(result),
  }),

  ExpoBackgroundTask: nativeModule({
    getStatusAsync: async () => 2, // BackgroundTaskStatus.Available
    registerTaskAsync: async (name, options) => void registeredTasks.set(name, options),
    unregisterTaskAsync: async (name) => void registeredTasks.delete(name),
  }),

  BackgroundTime: nativeModule({ begin: jest.fn(async () => {}), end: jest.fn(async () => {}) }),

  ExpoShareIntentModule: nativeModule({
    getShareIntent: jest.fn(async () => {}),
    clearShareIntent: jest.fn(),
    hasShareIntent: jest.fn(() => false),
  }),

  ExpoQuickActions: nativeModule({ setItems: jest.fn(async () => {}), isSupported: async () => true }),

  ExpoWidgets: nativeModule({
    Widget: class {
      updateTimeline = ([{ props }]) => drawnWidgets.push(props);
    },
  }),

  // This is not the Expo Go app, where background tasks are refused.
  ExpoGo: null,
};

export function runTask(taskName) {
  const eventId = randomUUID();
  return new Promise((resolve) => {
    runningTasks.set(eventId, resolve);
    expoModules.ExpoTaskManager.emit(TASK_EVENT, { data: {}, error: null, executionInfo: { eventId, taskName } });
  });
}
