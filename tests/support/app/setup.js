// Gives the ios and android presets a phone. Wherever it can, it replaces a library's native half
// and leaves its JavaScript running.
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Registering a loaded module as its own mock keeps it, and its state, across jest.resetModules().
function keep(name, module = require(name)) {
  jest.doMock(name, () => module);
  return module;
}

jest.mock('react-native-webview', () => require('./webview'));

const media = keep('./mediaModules');
jest.doMock('expo-file-system', () => media.fileSystem);
jest.doMock('expo-image-picker', () => media.imagePicker);
jest.doMock('expo-image-manipulator', () => media.imageManipulator);

// In development expo-sqlite opens a socket to the debugger.
jest.mock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');
keep('better-sqlite3');
keep('./sqliteModule');
keep(
  '@react-native-async-storage/async-storage',
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const { drawnWidgets, expoModules } = keep('./expoModules');
const core = keep('expo-modules-core');
for (const lookup of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const presetLookup = core[lookup];
  core[lookup] = (name) => (name in expoModules ? expoModules[name] : presetLookup(name));
}
globalThis.expo.modules.ExpoQuickActions = expoModules.ExpoQuickActions;

const { loopbackFetch, netInfoModule, networkingModule } = keep('./networkModule');
const picker = () => ({ open: jest.fn(async () => ({ action: 'dismissedAction' })), dismiss: jest.fn() });
const bridgeModules = {
  RNCNetInfo: netInfoModule,
  AndroidWidget: {
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1 }],
    drawWidgetById: ({ light }) => drawnWidgets.push(light),
  },
  SettingsManager: { getConstants: () => ({ settings: {} }), setValues() {} },
  RNCDatePicker: picker(),
  RNCTimePicker: picker(),
  RNCMaterialDatePicker: picker(),
  RNCMaterialTimePicker: picker(),
};
const { NativeModules } = require('react-native');
Object.defineProperties(NativeModules, Object.getOwnPropertyDescriptors(bridgeModules));

jest.doMock('react-native/Libraries/Network/RCTNetworking', () => ({ __esModule: true, default: networkingModule }));
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
globalThis.fetch = loopbackFetch;

jest.doMock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: {
    currentState: 'active',
    addEventListener: (type, listener) =>
      require('react-native').DeviceEventEmitter.addListener(`appState.${type}`, listener),
  },
}));

keep('./phone');
